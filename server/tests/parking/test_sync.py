from uuid import uuid4

import pytest

from tests.sync.support import Installation, build_change, pull_records, seed_record

SPOT_VALUES = {"latitude": 48.137412, "longitude": 11.575491, "savedAt": "2026-05-04T08:30:00.000Z"}


async def test_spot_reaches_another_device_with_exact_coordinates(client):
    await seed_record(client, "parkingSpot", SPOT_VALUES)

    (spot,) = await pull_records(client, "parkingSpot")

    assert (spot["latitude"], spot["longitude"]) == (48.137412, 11.575491)


@pytest.mark.parametrize(
    "values",
    [{"latitude": None, "longitude": None, "note": "Level 2"}, {"vehicleId": str(uuid4())}],
    ids=["note_only", "unsynced_vehicle"],
)
async def test_push_accepts_spot(client, values):
    change = build_change("parkingSpot", SPOT_VALUES | values)

    assert await Installation(client).push_change(change) == "accepted"


@pytest.mark.parametrize(
    "values",
    [
        {"latitude": 90.1},
        {"longitude": -180.1},
        {"longitude": None},
        {"note": "x" * 201},
        {"note": "\x00"},
    ],
)
async def test_push_rejects_invalid_spot(client, values):
    change = build_change("parkingSpot", SPOT_VALUES | values)

    assert await Installation(client).push_change(change) == "invalid_values"


async def test_spot_is_hidden_from_another_account(client, other_client):
    await seed_record(client, "parkingSpot", SPOT_VALUES)

    assert await pull_records(other_client, "parkingSpot") == []
