from sqlalchemy import select

from radstand.auth.models import VerificationCode
from tests.account.table_rows import read_user_tables
from tests.organizations.support import TRIP_VALUES, invite_member
from tests.photos.support import list_stored_photo_ids, seed_uploaded_photo
from tests.sync.support import pull_records, seed_record, seed_vehicle


async def test_deletion_requires_a_token(anonymous_client):
    response = await anonymous_client.delete("/account")

    assert response.status_code == 401


async def test_deletion_revokes_the_tokens_of_all_devices(client, create_signed_in_client):
    second_device = await create_signed_in_client(email=client.account.email)

    await client.delete("/account")

    assert (await client.get("/credits")).status_code == 401
    assert (await second_device.get("/credits")).status_code == 401


async def test_deletion_removes_only_own_photo_files(client, other_client, settings):
    await seed_uploaded_photo(client, await seed_vehicle(client))
    other_photo_id = await seed_uploaded_photo(other_client, await seed_vehicle(other_client))

    await client.delete("/account")

    assert list_stored_photo_ids(settings) == [other_photo_id]


async def test_deletion_removes_an_unused_sign_in_code(client, resources):
    await client.post("/auth/code", json={"email": client.account.email})

    await client.delete("/account")

    async with resources.session_factory() as session:
        assert await session.scalar(select(VerificationCode)) is None


async def test_deletion_removes_an_open_invitation(client, fleet, resources):
    await invite_member(fleet.admin, client.account.email)

    await client.delete("/account")

    assert client.account.email not in str(await read_user_tables(resources))


async def test_deleted_drivers_trip_stays_without_its_driver(fleet):
    await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES))

    await fleet.driver.delete("/account")

    [trip] = await pull_records(fleet.admin, "trip")
    assert (trip["endKm"], trip["driverId"], trip["createdBy"]) == (1040, None, None)


async def test_deleted_drivers_name_is_in_no_table(fleet, resources):
    await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES))

    await fleet.driver.delete("/account")

    assert "Jonas Weber" not in str(await read_user_tables(resources))


async def test_deleted_drivers_damage_photo_stays_with_the_fleet(fleet, settings):
    photo_id = await seed_uploaded_photo(fleet.driver, fleet.vehicle_id, "damage")

    await fleet.driver.delete("/account")

    assert list_stored_photo_ids(settings) == [photo_id]


async def test_deleting_the_owner_removes_the_fleets_photo_files(fleet, settings):
    await seed_uploaded_photo(fleet.driver, fleet.vehicle_id, "damage")

    await fleet.admin.delete("/account")

    assert list_stored_photo_ids(settings) == []


async def test_deleting_the_owner_leaves_a_driver_their_personal_vehicles(fleet):
    personal_vehicle_id = await seed_vehicle(fleet.driver)

    await fleet.admin.delete("/account")

    vehicles = await pull_records(fleet.driver, "vehicle")
    assert [vehicle["id"] for vehicle in vehicles] == [personal_vehicle_id]
