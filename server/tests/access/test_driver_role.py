import pytest
from sqlalchemy import case, select

from radstand.vehicles.models import Vehicle
from tests.sync.support import (
    GOLF_VALUES,
    Installation,
    build_change,
    pull_records,
    seed_record,
    seed_vehicle,
)


@pytest.fixture(autouse=True)
def assign_every_vehicle_to_other_accounts(monkeypatch):
    def select_vehicle_roles(user_id):
        role = case((Vehicle.owner_id == user_id, "owner"), else_="driver")
        return select(Vehicle.id, role).subquery()

    monkeypatch.setattr("radstand.sync.spaces.select_vehicle_roles", select_vehicle_roles)


@pytest.fixture
async def entry_values(client):
    vehicle_id = await seed_vehicle(client)
    return {"vehicleId": vehicle_id, "category": "fuel", "date": "2027-01-04", "amountCents": 4000}


async def test_driver_receives_only_own_entries(client, other_client, entry_values):
    await seed_record(client, "diaryEntry", entry_values)
    own_entry_id = await seed_record(other_client, "diaryEntry", entry_values)

    entries = await pull_records(other_client, "diaryEntry")

    assert [entry["id"] for entry in entries] == [own_entry_id]


async def test_driver_receives_mileage_of_hidden_entry(client, other_client, entry_values):
    await seed_record(client, "diaryEntry", entry_values | {"mileageKm": 91_000})

    page = await Installation(other_client).sync_changes()

    assert page["mileages"][0]["highestMileageKm"] == 91_000


async def test_driver_cannot_delete_entry_of_other_author(client, other_client, entry_values):
    change = build_change(
        "diaryEntry", None, id=await seed_record(client, "diaryEntry", entry_values)
    )

    assert await Installation(other_client).push_change(change) == "not_permitted"


async def test_driver_cannot_edit_vehicle(client, other_client):
    change = build_change("vehicle", GOLF_VALUES, id=await seed_vehicle(client), baseVersion=1)

    assert await Installation(other_client).push_change(change) == "not_permitted"
