import pytest

from tests.sync.support import (
    Installation,
    build_change,
    get_mileage_km,
    pull_records,
    seed_record,
    seed_vehicle,
)


def build_entry(vehicle_id, **overrides):
    values = {"category": "repair", "date": "2027-03-01", "amountCents": 12000}
    return {"vehicleId": vehicle_id, **values, **overrides}


async def test_fill_up_reaches_another_device_unchanged(client):
    fill_up = build_entry(
        await seed_vehicle(client),
        category="fuel",
        mileageKm=83940,
        note="Super E10",
        fuelUnit="litre",
        fuelQuantity=41.235,
        isFullFillUp=True,
    )

    await seed_record(client, "diaryEntry", fill_up)

    (record,) = await pull_records(client, "diaryEntry")
    assert record.items() >= fill_up.items()


@pytest.mark.parametrize("amount_cents", [0, -5000])
async def test_non_positive_amount_is_accepted(client, amount_cents):
    entry = build_entry(await seed_vehicle(client), amountCents=amount_cents)

    outcome = await Installation(client).push_change(build_change("diaryEntry", entry))

    assert outcome == "accepted"


@pytest.mark.parametrize(
    "overrides",
    [
        {"amountCents": 2**31},
        {"category": "parking"},
        {"currency": "CHF"},
        {"date": "2026-02-31"},
        {"fuelQuantity": 0},
        {"mileageKm": -1},
        {"note": "a\x00"},
    ],
)
async def test_invalid_entry_is_rejected(client, overrides):
    entry = build_entry(await seed_vehicle(client), **overrides)

    outcome = await Installation(client).push_change(build_change("diaryEntry", entry))

    assert outcome == "invalid_values"


@pytest.mark.parametrize(
    ("entry_km", "expected_km"), [(84_500, 84_500), (60_000, 84_000), (None, 84_000)]
)
async def test_vehicle_mileage_is_the_highest_reading(client, entry_km, expected_km):
    vehicle_id = await seed_vehicle(client, mileageKm=84_000)

    await seed_record(client, "diaryEntry", build_entry(vehicle_id, mileageKm=entry_km))

    assert await get_mileage_km(client, vehicle_id) == expected_km


async def test_deleting_an_entry_restores_the_vehicle_mileage(client):
    vehicle_id = await seed_vehicle(client, mileageKm=84_000)
    entry_id = await seed_record(client, "diaryEntry", build_entry(vehicle_id, mileageKm=845_000))

    await Installation(client).push_change(build_change("diaryEntry", None, id=entry_id))

    assert await get_mileage_km(client, vehicle_id) == 84_000


async def test_entry_does_not_raise_the_mileage_of_another_vehicle(client):
    vehicle_id = await seed_vehicle(client, mileageKm=84_000)
    other_vehicle_id = await seed_vehicle(client)

    await seed_record(client, "diaryEntry", build_entry(other_vehicle_id, mileageKm=120_000))

    assert await get_mileage_km(client, vehicle_id) == 84_000
