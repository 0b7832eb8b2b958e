import pytest

from radstand.data_export import queries
from tests.billing.support import buy_from_google
from tests.data_export.support import download_export, export_all_json, export_rows
from tests.organizations.support import COST_VALUES
from tests.photos.support import seed_photo, seed_uploaded_photo
from tests.sync.support import seed_record, seed_vehicle


@pytest.mark.parametrize("path", ["/account/export", "/account/export/summary"])
async def test_export_requires_a_token(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert response.status_code == 401


async def test_export_writes_values_in_the_format_of_the_api(client):
    await seed_vehicle(client, make="Škoda", mileageKm=61450, inspectionDue="2028-05-31")

    [vehicle] = await export_rows(client, "vehicles")

    assert vehicle["make"] == "Škoda"
    assert vehicle["mileageKm"] == 61450
    assert vehicle["inspectionDue"] == "2028-05-31"


async def test_export_joins_batches_in_order_of_creation(client, monkeypatch):
    monkeypatch.setattr(queries, "BATCH_SIZE", 2)
    for model in ["Golf", "Polo", "Caddy"]:
        await seed_vehicle(client, model=model)

    vehicles = await export_rows(client, "vehicles")

    assert [vehicle["model"] for vehicle in vehicles] == ["Golf", "Polo", "Caddy"]


async def test_export_contains_the_stored_photo_file(client):
    vehicle_id = await seed_vehicle(client)
    photo_id = await seed_uploaded_photo(client, vehicle_id)
    stored_file = await client.get(f"/photos/{photo_id}/file")

    files = await download_export(client)

    assert files[f"photos/{vehicle_id}/{photo_id}.jpg"] == stored_file.content


async def test_export_omits_the_photo_files_of_another_account(client, other_client):
    await seed_uploaded_photo(other_client, await seed_vehicle(other_client))

    files = await download_export(client)

    assert [name for name in files if name.endswith(".jpg")] == []


async def test_export_skips_a_photo_file_that_has_been_deleted(client, settings):
    vehicle_id = await seed_vehicle(client)
    photo_id = await seed_uploaded_photo(client, vehicle_id)
    (settings.photo_directory / vehicle_id / f"{photo_id}.jpg").unlink()

    files = await download_export(client)

    assert [name for name in files if name.endswith(".jpg")] == []


@pytest.mark.parametrize("product_id", ["credits_5", "business_monthly"])
async def test_export_lists_a_purchase_without_its_token(client, stand_ins, product_id):
    purchase_token = await buy_from_google(client, stand_ins["google-play"], product_id)

    exported_json = await export_all_json(client)

    assert product_id in exported_json
    assert purchase_token not in exported_json


async def test_readme_follows_the_request_language(client):
    client.headers["Accept-Language"] = "de"

    files = await download_export(client)

    assert files["README.txt"].startswith(b"Deine Daten bei Radstand")


async def test_eleventh_export_within_an_hour_is_rate_limited(client):
    responses = [await client.get("/account/export") for _ in range(11)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]


async def test_summary_counts_own_records_and_uploaded_photos(client, other_client):
    await seed_vehicle(other_client)
    vehicle_id = await seed_vehicle(client)
    await seed_record(client, "diaryEntry", COST_VALUES | {"vehicleId": vehicle_id})
    await seed_photo(client, vehicle_id)
    photo_id = await seed_uploaded_photo(client, vehicle_id)
    stored_file = await client.get(f"/photos/{photo_id}/file")

    response = await client.get("/account/export/summary")

    assert response.json() == {
        "vehicleCount": 1,
        "diaryEntryCount": 1,
        "researchCount": 0,
        "photoCount": 1,
        "photoByteCount": len(stored_file.content),
    }
