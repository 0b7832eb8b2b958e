from uuid import uuid4

from tests.organizations.support import COST_VALUES, DAMAGE_VALUES, TRIP_VALUES
from tests.sync.support import GOLF_VALUES, seed_record

BUSINESS_VALUES = {"purpose": "business", "destination": "Münchner Str. 1", "reason": "Montage"}


async def add_vehicle(fleet, **values):
    response = await fleet.admin.post("/fleet/vehicles", json=GOLF_VALUES | values)
    return response.raise_for_status().json()["id"]


async def add_trip(fleet, **values):
    return await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES, **values))


async def add_cost(fleet, **values):
    return await seed_record(fleet.admin, "diaryEntry", fleet.build_values(COST_VALUES, **values))


async def add_damage(fleet, **values):
    return await seed_record(fleet.driver, "damage", fleet.build_values(DAMAGE_VALUES, **values))


async def add_audit_result(fleet):
    """Add a result whose only item, "Brakes", has failed."""
    path = f"/fleet/audit-plans/{await fleet.create_audit_plan()}/results"
    items = [{"label": "Brakes", "isPassed": False}]
    body = {"id": str(uuid4()), "date": "2026-03-02", "items": items}
    (await fleet.admin.post(path, json=body)).raise_for_status()


async def get_report(client, path, **parameters):
    return (await client.get(f"/fleet/{path}", params=parameters)).raise_for_status().json()


async def get_column(fleet, table, column, **parameters):
    page = await get_report(fleet.admin, f"dashboard/{table}", **parameters)
    return [row[column] for row in page["rows"]]
