from io import BytesIO
from zipfile import ZipFile

from radstand.fleet_reports.photo_export import build_entry_name
from tests.fleet_reports.support import add_damage
from tests.organizations.support import create_fleet_owner
from tests.photos.support import seed_uploaded_photo
from tests.sync.support import seed_vehicle


async def add_damage_photo(fleet):
    photo_id = await seed_uploaded_photo(fleet.driver, fleet.vehicle_id, "damage")
    await add_damage(fleet, area="rear", photoIds=[photo_id])
    return photo_id


async def export_entry_names(client, **parameters):
    response = await client.get("/fleet/exports/photos", params=parameters)
    return ZipFile(BytesIO(response.raise_for_status().content)).namelist()


async def test_photo_is_named_after_its_damage(fleet):
    photo_id = await add_damage_photo(fleet)

    entry_names = await export_entry_names(fleet.admin)

    assert entry_names == [f"Volkswagen-Golf-2026-03-02-Rear-{photo_id}.jpg"]


async def test_export_omits_damages_outside_the_period(fleet):
    await add_damage_photo(fleet)

    assert await export_entry_names(fleet.admin, startDate="2026-03-03") == []


async def test_export_hides_other_organizations(fleet, create_signed_in_client):
    await add_damage_photo(fleet)

    assert await export_entry_names(await create_fleet_owner(create_signed_in_client)) == []


async def test_export_omits_referenced_photo_of_another_account(fleet, client):
    photo_id = await seed_uploaded_photo(client, await seed_vehicle(client))
    await add_damage(fleet, photoIds=[photo_id])

    assert await export_entry_names(fleet.admin) == []


def test_entry_name_contains_no_path():
    assert build_entry_name("../Büro/1", "Heck") == "Büro-1-Heck.jpg"
