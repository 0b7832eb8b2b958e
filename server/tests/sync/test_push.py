import json
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.sync.support import (
    GOLF_VALUES,
    Installation,
    build_change,
    build_field_values,
    pull_records,
    seed_record,
    seed_vehicle,
)


def build_rename(vehicle_id, nickname, **fields):
    return build_change("vehicle", GOLF_VALUES | {"nickname": nickname}, id=vehicle_id, **fields)


async def get_nicknames(client):
    return [vehicle["nickname"] for vehicle in await pull_records(client, "vehicle")]


async def test_sync_requires_token(anonymous_client):
    response = await anonymous_client.post("/sync", json={})

    assert response.status_code == 401


async def test_record_may_precede_its_vehicle_in_one_push(client):
    vehicle_change = build_change("vehicle", GOLF_VALUES)
    field_change = build_change("customField", build_field_values(vehicle_change["id"]))

    page = await Installation(client).sync_changes(field_change, vehicle_change)

    assert [result["status"] for result in page["results"]] == ["accepted", "accepted"]


async def test_conflict_returns_stored_record_although_cursor_is_past_it(client):
    vehicle_id = await seed_vehicle(client, nickname="Stored")
    phone = Installation(client)
    await phone.sync_changes()

    page = await phone.sync_changes(build_rename(vehicle_id, "Outdated", baseVersion=0))

    assert page["results"][0]["status"] == "conflict"
    assert page["records"]["vehicle"][0]["nickname"] == "Stored"


async def test_concurrent_edit_with_equal_values_is_no_conflict(client):
    vehicle_id = await seed_vehicle(client, nickname="Daily")

    outcome = await Installation(client).push_change(build_rename(vehicle_id, "Daily"))

    assert outcome == "accepted"


async def test_repeated_push_keeps_later_edit_of_other_installation(client):
    vehicle_id = await seed_vehicle(client)
    phone, change = Installation(client), build_rename(vehicle_id, "Phone", baseVersion=1)
    await phone.push_change(change)
    await Installation(client).push_change(build_rename(vehicle_id, "Tablet", baseVersion=2))

    outcome = await phone.push_change(change)

    assert (outcome, await get_nicknames(client)) == ("accepted", ["Tablet"])


async def test_delayed_push_keeps_later_edit_of_same_installation(client):
    vehicle_id = await seed_vehicle(client)
    phone, delayed_change = Installation(client), build_rename(vehicle_id, "First", baseVersion=1)
    await phone.push_change(build_rename(vehicle_id, "Second", baseVersion=1))

    await phone.push_change(delayed_change)

    assert await get_nicknames(client) == ["Second"]


async def test_push_with_outdated_epoch_writes_nothing(client):
    await Installation(client).sync_changes(
        build_change("vehicle", GOLF_VALUES), epoch=str(uuid4())
    )

    assert await pull_records(client, "vehicle") == []


async def test_updated_at_is_capped_at_server_time(client):
    change = build_change("vehicle", GOLF_VALUES, updatedAt="2999-01-01T00:00:00Z")

    page = await Installation(client).sync_changes(change)

    assert datetime.fromisoformat(page["records"]["vehicle"][0]["updatedAt"]) <= datetime.now(UTC)


async def test_edit_of_deleted_record_is_rejected(client):
    vehicle_id = await seed_vehicle(client)
    await Installation(client).push_change(build_change("vehicle", None, id=vehicle_id))

    outcome = await Installation(client).push_change(build_rename(vehicle_id, "Daily"))

    assert outcome == "record_deleted"


async def test_deletion_that_overtakes_creation_is_final(client):
    phone, creation = Installation(client), build_change("vehicle", GOLF_VALUES)
    await phone.push_change(build_change("vehicle", None, id=creation["id"]))

    assert await phone.push_change(creation) == "record_deleted"


async def test_repeated_deletion_is_accepted(client):
    phone = Installation(client)
    deletion = build_change("vehicle", None, id=await seed_vehicle(client))
    await phone.push_change(deletion)

    assert await phone.push_change(deletion) == "accepted"


async def test_vehicle_and_its_record_can_be_deleted_in_one_push(client):
    vehicle_id = await seed_vehicle(client)
    field_id = await seed_record(client, "customField", build_field_values(vehicle_id))

    page = await Installation(client).sync_changes(
        build_change("customField", None, id=field_id), build_change("vehicle", None, id=vehicle_id)
    )

    assert [result["status"] for result in page["results"]] == ["accepted", "accepted"]


@pytest.mark.parametrize(
    "invalid_values",
    [
        {"make": " "},
        {"make": "a\x00b"},
        {"make": "\ud800"},
        {"model": "x" * 101},
        {"year": 10**30},
        {"mileageKm": -1},
        {"hsn": "12A"},
        {"vin": "WVWZZZAUZKW00000O"},
        {"inspectionDue": "2027-02-31"},
        {"createdAt": "0001-01-01T00:00:00+14:00"},
    ],
    ids=ascii,
)
async def test_invalid_record_is_rejected_alone(client, invalid_values):
    changes = [build_change("vehicle", GOLF_VALUES | values) for values in (invalid_values, {})]
    body = {"installationId": Installation(client).id, "cursors": [], "changes": changes}

    response = await client.post(
        "/sync", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    reasons = [result["rejectionReason"] for result in response.json()["results"]]
    assert reasons == ["invalid_values", None]


async def test_unknown_record_type_is_rejected(client):
    assert await Installation(client).push_change(build_change("boat", {})) == "invalid_values"


@pytest.mark.parametrize(
    "changes",
    [[build_change("vehicle", None) for _ in range(501)], [build_change("vehicle", None)] * 2],
    ids=["too_many", "duplicate"],
)
async def test_malformed_change_list_returns_422(client, changes):
    body = {"installationId": Installation(client).id, "cursors": [], "changes": changes}

    response = await client.post("/sync", json=body)

    assert response.status_code == 422
