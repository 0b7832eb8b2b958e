from sqlalchemy import delete

from radstand.photos.jobs import delete_orphaned_photo_files
from radstand.photos.models import Photo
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


async def test_job_deletes_files_after_cascading_delete(client, vehicle_id, resources):
    await seed_uploaded_photo(client, vehicle_id)
    async with resources.session_factory.begin() as session:
        await session.execute(delete(User))

    await delete_orphaned_photo_files(resources)

    assert list_stored_photo_ids(resources.settings) == []


async def test_job_keeps_only_files_with_row(client, vehicle_id, resources):
    orphaned_id = await seed_uploaded_photo(client, vehicle_id)
    kept_id = await seed_uploaded_photo(client, vehicle_id)
    async with resources.session_factory.begin() as session:
        await session.execute(delete(Photo).where(Photo.id == orphaned_id))

    await delete_orphaned_photo_files(resources)

    assert list_stored_photo_ids(resources.settings) == [kept_id]
