from unittest.mock import patch

from sqlalchemy import delete

from radstand.account.deletion import delete_user
from radstand.photos.deletion import delete_queued_files
from radstand.users.models import User
from tests.photos.support import list_stored_photo_ids, seed_uploaded_photo
from tests.sync.support import Installation, build_change


async def test_deleting_photo_deletes_only_its_file(client, vehicle_id, settings):
    deleted_id = await seed_uploaded_photo(client, vehicle_id)
    kept_id = await seed_uploaded_photo(client, vehicle_id)

    await Installation(client).push_change(build_change("photo", None, id=deleted_id))

    assert list_stored_photo_ids(settings) == [kept_id]


async def test_deleting_vehicle_deletes_its_files(client, vehicle_id, settings):
    await seed_uploaded_photo(client, vehicle_id)

    await Installation(client).push_change(build_change("vehicle", None, id=vehicle_id))

    assert list_stored_photo_ids(settings) == []


async def test_job_keeps_all_files_for_empty_database(client, vehicle_id, resources):
    photo_id = await seed_uploaded_photo(client, vehicle_id)
    async with resources.session_factory.begin() as session:
        await session.execute(delete(User))

    await delete_queued_files(resources)

    assert list_stored_photo_ids(resources.settings) == [photo_id]


async def test_job_repeats_failed_deletion(client, vehicle_id, resources):
    await seed_uploaded_photo(client, vehicle_id)
    with patch("radstand.photos.deletion.delete_path", side_effect=PermissionError):
        await Installation(client).push_change(build_change("vehicle", None, id=vehicle_id))

    await delete_queued_files(resources)

    assert list_stored_photo_ids(resources.settings) == []


async def test_job_deletes_files_after_interrupted_account_deletion(client, vehicle_id, resources):
    await seed_uploaded_photo(client, vehicle_id)
    with patch("radstand.account.deletion.delete_queued_files"):
        await delete_user(resources, client.account)

    await delete_queued_files(resources)

    assert list_stored_photo_ids(resources.settings) == []
