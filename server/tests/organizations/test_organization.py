from sqlalchemy import select

from radstand.access.service import select_vehicle_users
from radstand.users.models import Plan
from tests.organizations.support import TRIP_VALUES, join_fleet, set_plan
from tests.support import delete_user
from tests.sync.support import (
    GOLF_VALUES,
    Installation,
    build_change,
    pull_records,
    seed_record,
    seed_vehicle,
)


async def test_organization_requires_business_plan(client):
    response = await client.post("/fleet", json={"name": "Brandl GmbH"})

    assert response.json()["code"] == "business_required"


async def test_owner_cannot_leave(fleet):
    response = await fleet.admin.delete("/fleet/membership")

    assert response.json()["code"] == "owner_is_permanent"


async def test_only_owner_deletes_organization(fleet, client):
    await join_fleet(fleet.admin, client, role="admin")

    response = await client.delete("/fleet")

    assert response.json()["code"] == "owner_required"


async def test_moved_vehicle_no_longer_counts_toward_free_limit(fleet, client):
    await join_fleet(fleet.admin, client, role="admin")
    vehicle_ids = [await seed_vehicle(client) for _ in range(3)]

    await client.put(f"/fleet/vehicles/{vehicle_ids[0]}")

    change = build_change("vehicle", GOLF_VALUES)
    assert await Installation(client).push_change(change) == "accepted"


async def test_admin_cannot_move_personal_vehicle_of_member(fleet):
    vehicle_id = await seed_vehicle(fleet.driver)

    response = await fleet.admin.put(f"/fleet/vehicles/{vehicle_id}")

    assert response.status_code == 404


async def test_personal_vehicle_cannot_be_assigned(fleet):
    vehicle_id = await seed_vehicle(fleet.admin)

    response = await fleet.admin.put(f"/fleet/members/{fleet.member_id}/vehicles/{vehicle_id}")

    assert response.status_code == 404


async def test_admin_syncs_no_personal_space_of_member(fleet):
    await seed_vehicle(fleet.driver)

    page = await Installation(fleet.admin).sync_changes()

    space_ids = {cursor["spaceId"] for cursor in page["cursors"]}
    assert space_ids == {str(fleet.admin.account.id), fleet.vehicle_id}


async def test_vehicle_users_are_admins_and_assigned_drivers(fleet, client, resources):
    await join_fleet(fleet.admin, client)

    async with resources.session_factory() as session:
        user_ids = set(await session.scalars(select(select_vehicle_users().c.user_id)))

    assert user_ids == {fleet.admin.account.id, fleet.driver.account.id}


async def test_lapsed_fleet_stays_readable(fleet, resources):
    await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES))

    await set_plan(resources, fleet.admin, Plan.FREE)

    assert len(await pull_records(fleet.admin, "trip")) == 1


async def test_lapsed_fleet_rejects_new_record(fleet, resources):
    await set_plan(resources, fleet.admin, Plan.FREE)
    change = build_change("trip", fleet.build_values(TRIP_VALUES))

    assert await Installation(fleet.driver).push_change(change) == "plan_lapsed"


async def test_lapsed_fleet_rejects_invitation(fleet, resources):
    await set_plan(resources, fleet.admin, Plan.PERSONAL_PRO)

    response = await fleet.admin.post("/fleet/invitations", json={"email": "lena@example.com"})

    assert response.json()["code"] == "business_required"


async def test_trip_of_deleted_account_stays_without_driver(fleet, resources):
    await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES))

    await delete_user(resources, fleet.driver)

    (trip,) = await pull_records(fleet.admin, "trip")
    assert (trip["driverId"], trip["createdBy"]) == (None, None)


async def test_deleted_account_leaves_member_list(fleet, resources):
    await delete_user(resources, fleet.driver)

    members = (await fleet.admin.get("/fleet/members")).json()

    assert [member["email"] for member in members] == [fleet.admin.account.email]


async def test_organization_is_deleted_with_owner(fleet, resources):
    await seed_record(fleet.admin, "trip", fleet.build_values(TRIP_VALUES))

    await delete_user(resources, fleet.admin)

    assert (await fleet.driver.get("/fleet")).json()["organization"] is None


async def test_contents_count_what_is_deleted_with_owner(fleet):
    await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES))

    response = await fleet.admin.get("/fleet/contents")

    assert response.json() == {
        "vehicleCount": 1,
        "memberCount": 2,
        "tripCount": 1,
        "costCount": 0,
        "damageCount": 0,
    }
