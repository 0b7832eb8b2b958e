"""Every fleet route and record type, for each relation that an account can have to a fleet."""

from uuid import uuid4

import pytest

from radstand.sync.registry import RECORD_TYPES
from radstand.versions.models import UserScopedRow
from tests.organizations.support import (
    AUDIT_PLAN_VALUES,
    COST_VALUES,
    DAMAGE_VALUES,
    TRIP_VALUES,
    create_fleet_owner,
    invite_member,
    join_fleet,
)
from tests.photos.support import seed_uploaded_photo
from tests.sync.support import GOLF_VALUES, Installation, build_change, pull_records, seed_record

COMPLETION = {
    "id": str(uuid4()),
    "date": "2026-03-02",
    "items": [{"label": "Brakes", "isPassed": True}],
}

# The columns of both tables. Requests run in this order, so an admin's deletion comes last.
ACTOR_NAMES = ["removed_member", "unassigned_driver", "assigned_driver", "other_admin", "admin"]

ROUTES = [
    ("GET /fleet", None, [200, 200, 200, 200, 200]),
    ("POST /fleet", {"name": "New"}, [403, 403, 403, 409, 409]),
    ("PUT /fleet", {"name": "New"}, [404, 403, 403, 204, 204]),
    ("DELETE /fleet", None, [404, 403, 403, 204, 204]),
    ("GET /fleet/contents", None, [404, 403, 403, 200, 200]),
    ("POST /fleet/vehicles", GOLF_VALUES, [404, 403, 403, 201, 201]),
    ("PUT /fleet/vehicles/{vehicle_id}", None, [404, 403, 403, 404, 200]),
    ("POST /fleet/invitations", {"email": "new@example.com"}, [404, 403, 403, 404, 201]),
    ("POST /fleet/invitations/{invitation_id}/resend", None, [404, 403, 403, 404, 204]),
    ("POST /fleet/invitations/{invitation_id}/accept", None, [404, 404, 404, 404, 404]),
    ("POST /fleet/invitations/{invitation_id}/decline", None, [404, 404, 404, 404, 404]),
    ("GET /fleet/members", None, [404, 403, 403, 200, 200]),
    ("PUT /fleet/members/{member_id}", {"name": "J", "role": "admin"}, [404, 403, 403, 404, 204]),
    ("DELETE /fleet/members/{member_id}", None, [404, 403, 403, 404, 204]),
    ("DELETE /fleet/membership", None, [404, 204, 204, 409, 409]),
    ("PUT /fleet/members/{member_id}/vehicles/{vehicle_id}", None, [404, 403, 403, 404, 204]),
    ("DELETE /fleet/members/{member_id}/vehicles/{vehicle_id}", None, [404, 403, 403, 404, 204]),
    ("POST /fleet/audit-plans", AUDIT_PLAN_VALUES, [404, 403, 403, 404, 201]),
    ("PUT /fleet/audit-plans/{plan_id}", AUDIT_PLAN_VALUES, [404, 403, 403, 404, 200]),
    ("DELETE /fleet/audit-plans/{plan_id}", None, [404, 403, 403, 404, 204]),
    ("POST /fleet/audit-plans/{plan_id}/results", COMPLETION, [404, 403, 403, 404, 201]),
    ("GET /fleet/costs/months", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/costs/vehicles", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/exports/photos", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/exports/trips", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/dashboard/overview", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/dashboard/due-dates?dueBy=2026-03-01", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/dashboard/vehicles", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/dashboard/drivers", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/dashboard/trips", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/dashboard/damages", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/dashboard/audit-plans", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/dashboard/audit-results", None, [404, 403, 403, 200, 200]),
    ("GET /fleet/dashboard/trips/{trip_id}/revisions", None, [404, 403, 403, 404, 200]),
    ("GET /photos/{photo_id}/file", None, [404, 404, 200, 404, 200]),
]

# r: receives the admin's record, c: creates a record, d: deletes the admin's record.
RECORDS = [
    ("customField", {"label": "Oil", "type": "text", "value": "5W-30"}, ["", "", "r", "", "rcd"]),
    ("recallRepair", {"campaignId": "23V-123"}, ["", "", "r", "", "rcd"]),
    ("maintenanceItem", {"title": "Oil", "dueKm": 9000}, ["", "", "r", "", "rcd"]),
    ("workshopVisit", {"status": "booked", "plannedDate": "2026-03-02"}, ["", "", "r", "", "rcd"]),
    ("photo", {"kind": "vehicle"}, ["", "", "r", "", "rcd"]),
    ("photo", {"kind": "damage"}, ["", "", "rc", "", "rcd"]),
    ("photo", {"kind": "reg_doc"}, ["", "", "", "", "rcd"]),
    ("diaryEntry", COST_VALUES, ["", "", "c", "", "rcd"]),
    ("damage", DAMAGE_VALUES, ["", "", "rc", "", "rcd"]),
    ("trip", TRIP_VALUES, ["", "", "c", "", "rc"]),
]
ROUTE_CREATED_RECORDS = [
    ("vehicle", ["", "", "r", "", "rd"]),
    ("auditPlan", ["", "", "", "", "r"]),
    ("auditResult", ["", "", "", "", "r"]),
]


@pytest.fixture
async def actors(fleet, create_signed_in_client):
    removed_member = await create_signed_in_client()
    await fleet.admin.delete(f"/fleet/members/{await join_fleet(fleet.admin, removed_member)}")
    unassigned_driver = await create_signed_in_client()
    await join_fleet(fleet.admin, unassigned_driver)
    other_admin = await create_fleet_owner(create_signed_in_client)
    clients = [removed_member, unassigned_driver, fleet.driver, other_admin, fleet.admin]
    return label_columns(clients)


def label_columns(values):
    return dict(zip(ACTOR_NAMES, values, strict=True))


async def get_permissions(client, record_type, record_id, values):
    installation = Installation(client)
    creation = build_change(record_type, values)
    deletion = build_change(record_type, None, id=record_id)
    permissions = {
        "r": record_id in [record["id"] for record in await pull_records(client, record_type)],
        "c": await installation.push_change(creation) == "accepted",
        "d": await installation.push_change(deletion) == "accepted",
    }
    return "".join(letter for letter, is_allowed in permissions.items() if is_allowed)


@pytest.mark.parametrize(("route", "body", "expected_statuses"), ROUTES)
async def test_route_status_by_role(fleet, actors, route, body, expected_statuses):
    method, path = route.format(
        vehicle_id=fleet.vehicle_id,
        member_id=fleet.member_id,
        invitation_id=await invite_member(fleet.admin, "invitee@example.com"),
        plan_id=await fleet.create_audit_plan(),
        trip_id=await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES)),
        photo_id=await seed_uploaded_photo(fleet.admin, fleet.vehicle_id),
    ).split()
    body = body and body | {"vehicleIds": [fleet.vehicle_id]}

    statuses = {
        name: (await client.request(method, path, json=body)).status_code
        for name, client in actors.items()
    }

    assert statuses == label_columns(expected_statuses)


async def test_every_fleet_route_and_sync_require_token(anonymous_client):
    ids = dict.fromkeys(
        ["vehicle_id", "member_id", "invitation_id", "plan_id", "photo_id", "trip_id"], uuid4()
    )
    routes = ["POST /sync", *(route.format(**ids) for route, *_ in ROUTES)]

    statuses = {(await anonymous_client.request(*route.split())).status_code for route in routes}

    assert statuses == {401}


@pytest.mark.parametrize(("record_type", "values", "expected_permissions"), RECORDS)
async def test_record_permissions_by_role(fleet, actors, record_type, values, expected_permissions):
    values = fleet.build_values(values)
    record_id = await seed_record(fleet.admin, record_type, values)

    permissions = {
        name: await get_permissions(client, record_type, record_id, values)
        for name, client in actors.items()
    }

    assert permissions == label_columns(expected_permissions)


@pytest.mark.parametrize(("record_type", "expected_permissions"), ROUTE_CREATED_RECORDS)
async def test_route_created_record_permissions_by_role(
    fleet, actors, record_type, expected_permissions
):
    plan_id = await fleet.create_audit_plan()
    await fleet.admin.post(f"/fleet/audit-plans/{plan_id}/results", json=COMPLETION)
    (record,) = await pull_records(fleet.admin, record_type)
    values = fleet.build_values(AUDIT_PLAN_VALUES)

    permissions = {
        name: await get_permissions(client, record_type, record["id"], values)
        for name, client in actors.items()
    }

    assert permissions == label_columns(expected_permissions)


def test_tables_cover_every_vehicle_record_type():
    covered_names = {name for name, *_ in RECORDS + ROUTE_CREATED_RECORDS}

    assert covered_names == {
        record_type.name
        for record_type in RECORD_TYPES
        if not issubclass(record_type.model, UserScopedRow)
    }
