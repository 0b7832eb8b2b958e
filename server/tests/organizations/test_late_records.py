from datetime import timedelta

import pytest
from sqlalchemy import update

from radstand.database import get_current_time
from radstand.memberships.models import Assignment
from tests.organizations.support import COST_VALUES, DAMAGE_VALUES, TRIP_VALUES, invite_member
from tests.photos.support import seed_uploaded_photo
from tests.sync.support import Installation, build_change, pull_records, seed_record


async def test_unassigned_vehicle_is_not_pulled(fleet):
    await fleet.unassign_vehicle()

    assert await pull_records(fleet.driver, "vehicle") == []


@pytest.mark.parametrize(
    ("record_type", "values"),
    [("trip", TRIP_VALUES), ("diaryEntry", COST_VALUES), ("damage", DAMAGE_VALUES)],
)
async def test_late_record_is_flagged_for_admin(fleet, record_type, values):
    await fleet.unassign_vehicle()

    await seed_record(fleet.driver, record_type, fleet.build_values(values))

    (record,) = await pull_records(fleet.admin, record_type)
    assert record["unassignedAt"] is not None


@pytest.mark.parametrize(("day_count", "expected"), [(29, "accepted"), (31, "not_accessible")])
async def test_removed_driver_can_push_for_30_days(fleet, resources, day_count, expected):
    await fleet.admin.delete(f"/fleet/members/{fleet.member_id}")
    async with resources.session_factory.begin() as session:
        ended_at = get_current_time() - timedelta(days=day_count)
        await session.execute(update(Assignment).values(ended_at=ended_at))
    change = build_change("trip", fleet.build_values(TRIP_VALUES))

    assert await Installation(fleet.driver).push_change(change) == expected


async def test_repeated_late_push_is_accepted(fleet):
    await fleet.unassign_vehicle()
    installation = Installation(fleet.driver)
    change = build_change("trip", fleet.build_values(TRIP_VALUES))
    await installation.push_change(change)

    assert await installation.push_change(change) == "accepted"


async def test_unassigned_driver_cannot_delete_own_record(fleet):
    entry_id = await seed_record(fleet.driver, "diaryEntry", fleet.build_values(COST_VALUES))
    await fleet.unassign_vehicle()
    change = build_change("diaryEntry", None, id=entry_id)

    assert await Installation(fleet.driver).push_change(change) == "not_accessible"


async def test_file_of_late_damage_photo_reaches_admin(fleet):
    await fleet.unassign_vehicle()

    photo_id = await seed_uploaded_photo(fleet.driver, fleet.vehicle_id, kind="damage")

    assert (await fleet.admin.get(f"/photos/{photo_id}/file")).status_code == 200


async def test_vehicle_unassigned_before_joining_accepts_no_late_record(fleet, client):
    member_id = await invite_member(
        fleet.admin, client.account.email, vehicleIds=[fleet.vehicle_id]
    )
    await fleet.admin.delete(f"/fleet/members/{member_id}/vehicles/{fleet.vehicle_id}")
    await client.post(f"/fleet/invitations/{member_id}/accept")
    change = build_change("trip", fleet.build_values(TRIP_VALUES))

    assert await Installation(client).push_change(change) == "not_accessible"
