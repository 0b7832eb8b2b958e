import asyncio

import pytest

from radstand.users.models import Plan
from tests.sync.support import GOLF_VALUES, Installation, build_change, seed_vehicle


async def seed_vehicles(client, vehicle_count):
    return [await seed_vehicle(client) for _ in range(vehicle_count)]


async def push_vehicle(client, values=GOLF_VALUES, **fields):
    return await Installation(client).push_change(build_change("vehicle", values, **fields))


@pytest.mark.parametrize(
    ("plan", "expected_outcome"),
    [(Plan.FREE, "vehicle_limit_reached"), (Plan.PERSONAL_PRO, "accepted")],
)
async def test_fourth_vehicle_needs_paid_plan(create_signed_in_client, plan, expected_outcome):
    client = await create_signed_in_client(plan=plan)
    await seed_vehicles(client, 3)

    assert await push_vehicle(client) == expected_outcome


async def test_sold_vehicle_does_not_count(client):
    await seed_vehicle(client, isSold=True)
    await seed_vehicles(client, 2)

    assert await push_vehicle(client) == "accepted"


async def test_sold_status_cannot_be_removed_over_limit(client):
    await seed_vehicles(client, 3)
    vehicle_id = await seed_vehicle(client, isSold=True)

    assert await push_vehicle(client, id=vehicle_id, baseVersion=1) == "vehicle_limit_reached"


async def test_limit_applies_within_one_push(client):
    changes = [build_change("vehicle", GOLF_VALUES) for _ in range(4)]

    page = await Installation(client).sync_changes(*changes)

    assert [result["status"] for result in page["results"]] == ["accepted"] * 3 + ["rejected"]


async def test_deletion_later_in_same_push_is_counted_first(client):
    vehicle_ids = await seed_vehicles(client, 3)

    page = await Installation(client).sync_changes(
        build_change("vehicle", GOLF_VALUES), build_change("vehicle", None, id=vehicle_ids[0])
    )

    assert [result["status"] for result in page["results"]] == ["accepted", "accepted"]


async def test_concurrent_pushes_do_not_exceed_limit(client):
    outcomes = await asyncio.gather(*(push_vehicle(client) for _ in range(8)))

    assert outcomes.count("accepted") == 3


async def test_vehicles_stay_editable_after_downgrade(create_signed_in_client):
    client = await create_signed_in_client(plan=Plan.PERSONAL_PRO)
    vehicle_ids = await seed_vehicles(client, 4)
    await create_signed_in_client(email=client.account.email, plan=Plan.FREE)

    outcome = await push_vehicle(
        client, GOLF_VALUES | {"year": 2020}, id=vehicle_ids[3], baseVersion=1
    )

    assert outcome == "accepted"
