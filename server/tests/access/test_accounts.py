from uuid import UUID

import pytest

from radstand.access.service import get_accessible_vehicle
from radstand.errors import NotFoundError
from tests.sync.support import (
    GOLF_VALUES,
    Installation,
    build_change,
    build_field_values,
    pull_records,
    seed_record,
    seed_vehicle,
)


@pytest.fixture
async def foreign_changes(client, other_client):
    """Changes by which other_client addresses the records of client."""
    vehicle_id, own_vehicle_id = await seed_vehicle(client), await seed_vehicle(other_client)
    values = build_field_values(vehicle_id)
    field_id = await seed_record(client, "customField", values)
    vehicle_key = {"id": vehicle_id, "baseVersion": 1}
    field_key = {"id": field_id, "baseVersion": 2}
    return {
        "edit_vehicle": build_change("vehicle", GOLF_VALUES | {"year": 2000}, **vehicle_key),
        "repeat_vehicle": build_change("vehicle", GOLF_VALUES, id=vehicle_id),
        "delete_vehicle": build_change("vehicle", None, **vehicle_key),
        "add_field": build_change("customField", values),
        "edit_field": build_change("customField", values | {"value": "0W-20"}, **field_key),
        "move_field": build_change("customField", build_field_values(own_vehicle_id), **field_key),
        "delete_field": build_change("customField", None, **field_key),
    }


@pytest.fixture(
    params=[
        "edit_vehicle",
        "repeat_vehicle",
        "delete_vehicle",
        "add_field",
        "edit_field",
        "move_field",
        "delete_field",
    ]
)
def foreign_change(request, foreign_changes):
    return foreign_changes[request.param]


async def test_other_account_cannot_write_by_id(client, other_client, foreign_change):
    expected_records = (await Installation(client).sync_changes())["records"]

    outcome = await Installation(other_client).push_change(foreign_change)

    assert outcome == "not_accessible"
    assert (await Installation(client).sync_changes())["records"] == expected_records


async def test_other_account_cannot_read_by_id(other_client, foreign_change):
    installation = Installation(other_client)
    await installation.sync_changes()

    page = await installation.sync_changes(foreign_change)

    assert not any(page["records"].values())


async def test_other_account_cannot_read_by_cursor(client, other_client):
    installation = Installation(other_client)
    installation.cursors = [{"spaceId": await seed_vehicle(client), "role": "owner", "version": 0}]

    page = await installation.sync_changes()

    assert (page["records"]["vehicle"], page["mileages"]) == ([], [])


async def test_other_account_cannot_read_by_space_id(client, other_client):
    page = await Installation(other_client).sync_changes(spaceIds=[await seed_vehicle(client)])

    assert (page["records"]["vehicle"], page["cursors"]) == ([], [])


async def test_record_cannot_move_into_vehicle_of_other_account(client, other_client):
    field_id = await seed_record(
        client, "customField", build_field_values(await seed_vehicle(client))
    )
    values = build_field_values(await seed_vehicle(other_client))

    outcome = await Installation(client).push_change(
        build_change("customField", values, id=field_id, baseVersion=2)
    )

    assert outcome == "not_accessible"


async def test_push_cannot_set_owner_or_author(client, other_client):
    other_id = str(other_client.account.id)

    await seed_vehicle(client, ownerId=other_id, createdBy=other_id)

    (vehicle,) = await pull_records(client, "vehicle")
    assert vehicle["ownerId"] == vehicle["createdBy"] == str(client.account.id)


async def test_vehicle_of_other_account_is_not_found(client, other_client, resources):
    vehicle_id = UUID(await seed_vehicle(client))

    async with resources.session_factory() as session:
        with pytest.raises(NotFoundError):
            await get_accessible_vehicle(session, other_client.account.id, vehicle_id)
