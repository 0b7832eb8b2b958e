from uuid import uuid4

import pytest

from tests.sync.support import (
    Installation,
    build_change,
    get_mileage_km,
    pull_records,
    seed_record,
    seed_vehicle,
)

OIL_CHANGE = {"title": "Oil change", "template": "oil", "dueKm": 60_000, "intervalKm": 15_000}
BOOKED_VISIT = {"status": "booked", "plannedDate": "2027-03-01", "workshopName": "Auto Huber"}


@pytest.mark.parametrize(
    ("record_type", "values"), [("maintenanceItem", OIL_CHANGE), ("workshopVisit", BOOKED_VISIT)]
)
async def test_record_reaches_another_device_unchanged(client, record_type, values):
    await seed_record(client, record_type, {"vehicleId": await seed_vehicle(client), **values})

    (record,) = await pull_records(client, record_type)

    assert record.items() >= values.items()


async def test_item_is_accepted_if_its_visit_does_not_exist(client):
    item = {"vehicleId": await seed_vehicle(client), **OIL_CHANGE, "visitId": str(uuid4())}

    outcome = await Installation(client).push_change(build_change("maintenanceItem", item))

    assert outcome == "accepted"


@pytest.mark.parametrize(
    "overrides", [{"dueKm": None}, {"title": " "}, {"intervalMonths": 0}, {"intervalKm": 2**31}]
)
async def test_invalid_item_is_rejected(client, overrides):
    item = {"vehicleId": await seed_vehicle(client), **OIL_CHANGE, **overrides}

    outcome = await Installation(client).push_change(build_change("maintenanceItem", item))

    assert outcome == "invalid_values"


async def test_completed_item_raises_the_vehicle_mileage(client):
    vehicle_id = await seed_vehicle(client, mileageKm=56_000)
    item = {"vehicleId": vehicle_id, **OIL_CHANGE, "status": "done", "completedKm": 57_000}

    await seed_record(client, "maintenanceItem", item)

    assert await get_mileage_km(client, vehicle_id) == 57_000
