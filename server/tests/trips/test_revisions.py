import pytest

from tests.organizations.support import COST_VALUES, TRIP_VALUES
from tests.sync.support import Installation, build_change, get_mileage_km, pull_records, seed_record


async def seed_trip(fleet, client, **overrides):
    return await seed_record(client, "trip", fleet.build_values(TRIP_VALUES, **overrides))


@pytest.mark.parametrize(
    "overrides",
    [{"endKm": 999}, {"purpose": "business"}, {"destination": "Lake"}, {"isCancellation": True}],
)
async def test_inconsistent_trip_is_rejected(fleet, overrides):
    change = build_change("trip", fleet.build_values(TRIP_VALUES, **overrides))

    assert await Installation(fleet.driver).push_change(change) == "invalid_values"


async def test_trip_cannot_be_edited(fleet):
    trip_id = await seed_trip(fleet, fleet.driver)
    values = fleet.build_values(TRIP_VALUES, endKm=1050)
    change = build_change("trip", values, id=trip_id, baseVersion=2)

    assert await Installation(fleet.driver).push_change(change) == "not_permitted"


async def test_driver_receives_mileage_of_hidden_trip(fleet):
    await seed_trip(fleet, fleet.admin)

    assert await get_mileage_km(fleet.driver, fleet.vehicle_id) == 1040


async def test_driver_receives_mileage_of_hidden_entry(fleet):
    await seed_record(fleet.admin, "diaryEntry", fleet.build_values(COST_VALUES, mileageKm=91_000))

    assert await get_mileage_km(fleet.driver, fleet.vehicle_id) == 91_000


async def test_correction_in_same_push_lowers_mileage(fleet):
    original = build_change("trip", fleet.build_values(TRIP_VALUES, endKm=10_400))
    correction = build_change("trip", fleet.build_values(TRIP_VALUES, originalId=original["id"]))

    await Installation(fleet.driver).sync_changes(original, correction)

    assert await get_mileage_km(fleet.driver, fleet.vehicle_id) == 1040


async def test_cancelled_trip_does_not_count_toward_mileage(fleet):
    trip_id = await seed_trip(fleet, fleet.driver)

    await seed_trip(fleet, fleet.driver, originalId=trip_id, isCancellation=True)

    assert await get_mileage_km(fleet.driver, fleet.vehicle_id) is None


async def test_driver_receives_every_revision_of_own_trip(fleet):
    trip_id = await seed_trip(fleet, fleet.driver)

    await seed_trip(fleet, fleet.admin, originalId=trip_id, endKm=1041)
    await seed_trip(fleet, fleet.driver, originalId=trip_id, endKm=1042)

    trips = await pull_records(fleet.driver, "trip")
    assert {trip["revision"]: trip["endKm"] for trip in trips} == {0: 1040, 1: 1041, 2: 1042}


async def test_driver_cannot_correct_trip_of_colleague(fleet):
    trip_id = await seed_trip(fleet, fleet.admin)
    change = build_change("trip", fleet.build_values(TRIP_VALUES, originalId=trip_id))

    assert await Installation(fleet.driver).push_change(change) == "not_permitted"
