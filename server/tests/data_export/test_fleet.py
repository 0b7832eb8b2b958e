import pytest

from tests.data_export.support import download_export, export_all_json, export_rows
from tests.organizations.support import COST_VALUES, DAMAGE_VALUES, TRIP_VALUES, invite_member
from tests.photos.support import seed_uploaded_photo
from tests.sync.support import seed_record

FLEET_RECORDS = [
    ("trip", "trips", TRIP_VALUES),
    ("diaryEntry", "diary_entries", COST_VALUES),
    ("damage", "damages", DAMAGE_VALUES),
]


async def seed_trip_corrected_by_admin(fleet):
    trip_id = await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES))
    correction = {"originalId": trip_id, "revision": 1, "revisionReason": "Typo"}
    await seed_record(fleet.admin, "trip", fleet.build_values(TRIP_VALUES, **correction))


@pytest.mark.parametrize(("record_type", "table_name", "values"), FLEET_RECORDS)
async def test_each_member_exports_only_their_own_records(fleet, record_type, table_name, values):
    driver_record_id = await seed_record(fleet.driver, record_type, fleet.build_values(values))
    admin_record_id = await seed_record(fleet.admin, record_type, fleet.build_values(values))

    driver_rows = await export_rows(fleet.driver, table_name)
    admin_rows = await export_rows(fleet.admin, table_name)

    assert [row["id"] for row in driver_rows] == [driver_record_id]
    assert [row["id"] for row in admin_rows] == [admin_record_id]


async def test_driver_exports_a_correction_of_their_trip_without_its_author(fleet):
    await seed_trip_corrected_by_admin(fleet)

    trips = await export_rows(fleet.driver, "trips")

    assert [trip["createdBy"] for trip in trips] == [str(fleet.driver.account.id), None]


async def test_admin_does_not_export_their_correction_of_a_drivers_trip(fleet):
    await seed_trip_corrected_by_admin(fleet)

    assert await export_rows(fleet.admin, "trips") == []


async def test_owner_exports_no_name_or_address_of_a_member(fleet):
    exported_json = await export_all_json(fleet.admin)

    assert "Jonas Weber" not in exported_json
    assert fleet.driver.account.email not in exported_json


async def test_driver_exports_only_the_photos_that_they_took(fleet):
    await seed_uploaded_photo(fleet.admin, fleet.vehicle_id, "reg_doc")
    photo_id = await seed_uploaded_photo(fleet.driver, fleet.vehicle_id, "damage")

    files = await download_export(fleet.driver)

    photo_names = [name for name in files if name.endswith(".jpg")]
    assert photo_names == [f"photos/{fleet.vehicle_id}/{photo_id}.jpg"]


async def test_invited_user_exports_their_open_invitation(fleet, client):
    invitation_id = await invite_member(fleet.admin, client.account.email)

    memberships = await export_rows(client, "memberships")

    assert [membership["id"] for membership in memberships] == [invitation_id]
