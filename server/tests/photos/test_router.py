from io import BytesIO

from PIL import ExifTags, Image

from tests.photos.support import (
    build_jpeg,
    list_stored_photo_ids,
    seed_photo,
    seed_uploaded_photo,
    upload_file,
)
from tests.sync.support import Installation, build_change


async def download_image(client, photo_id):
    response = await client.get(f"/photos/{photo_id}/file")
    return Image.open(BytesIO(response.content))


async def test_upload_removes_location(client, vehicle_id):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48, 8, 0)}
    photo_id = await seed_photo(client, vehicle_id)

    await upload_file(client, photo_id, build_jpeg(exif=exif))

    assert dict((await download_image(client, photo_id)).getexif()) == {}


async def test_upload_reaches_device_that_has_the_row(client, vehicle_id):
    photo_id = await seed_photo(client, vehicle_id)
    other_device = Installation(client)
    await other_device.sync_changes()

    await upload_file(client, photo_id)

    page = await other_device.sync_changes()
    assert [photo["isUploaded"] for photo in page["records"]["photo"]] == [True]


async def test_repeated_upload_keeps_first_file(client, vehicle_id):
    photo_id = await seed_photo(client, vehicle_id)
    await upload_file(client, photo_id, build_jpeg((40, 30)))

    await upload_file(client, photo_id, build_jpeg((8, 8)))

    assert (await download_image(client, photo_id)).size == (40, 30)


async def test_upload_rejects_file_that_is_no_image(client, vehicle_id):
    response = await upload_file(client, await seed_photo(client, vehicle_id), b"%PDF-1.7")

    assert response.json()["code"] == "image_unreadable"


async def test_upload_over_limit_is_rejected(client, vehicle_id, monkeypatch):
    monkeypatch.setattr("radstand.photos.service.MAX_PHOTOS_PER_VEHICLE", 1)
    await seed_uploaded_photo(client, vehicle_id)

    response = await upload_file(client, await seed_photo(client, vehicle_id))

    assert response.json()["code"] == "photo_limit_reached"


async def test_other_account_cannot_upload(client, other_client, vehicle_id, settings):
    response = await upload_file(other_client, await seed_photo(client, vehicle_id))

    assert (response.status_code, list_stored_photo_ids(settings)) == (404, [])


async def test_other_account_cannot_download(client, other_client, vehicle_id):
    photo_id = await seed_uploaded_photo(client, vehicle_id)

    response = await other_client.get(f"/photos/{photo_id}/file")

    assert response.status_code == 404


async def test_download_requires_sign_in(client, anonymous_client, vehicle_id):
    photo_id = await seed_uploaded_photo(client, vehicle_id)

    response = await anonymous_client.get(f"/photos/{photo_id}/file")

    assert response.status_code == 401


async def test_download_before_upload_is_404(client, vehicle_id):
    photo_id = await seed_photo(client, vehicle_id)

    response = await client.get(f"/photos/{photo_id}/file")

    assert response.status_code == 404


async def test_photo_cannot_change_kind(client, vehicle_id):
    photo_id = await seed_photo(client, vehicle_id, "reg_doc")
    change = build_change("photo", {"vehicleId": vehicle_id, "kind": "vehicle"}, id=photo_id)

    page = await Installation(client).sync_changes(change)

    assert [photo["kind"] for photo in page["records"]["photo"]] == ["reg_doc"]


async def test_push_cannot_reset_upload_state(client, vehicle_id):
    photo_id = await seed_uploaded_photo(client, vehicle_id)
    values = {"vehicleId": vehicle_id, "kind": "vehicle", "isUploaded": False}

    page = await Installation(client).sync_changes(build_change("photo", values, id=photo_id))

    assert [photo["isUploaded"] for photo in page["records"]["photo"]] == [True]
