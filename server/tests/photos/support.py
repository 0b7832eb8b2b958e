from io import BytesIO

from PIL import Image

from tests.sync.support import seed_record


def build_jpeg(size=(40, 30), **save_options):
    output = BytesIO()
    Image.new("RGB", size, "blue").save(output, "JPEG", **save_options)
    return output.getvalue()


async def seed_photo(client, vehicle_id, kind="vehicle"):
    return await seed_record(client, "photo", {"vehicleId": vehicle_id, "kind": kind})


async def upload_file(client, photo_id, content=None):
    return await client.put(f"/photos/{photo_id}/file", files={"file": content or build_jpeg()})


async def seed_uploaded_photo(client, vehicle_id, kind="vehicle"):
    photo_id = await seed_photo(client, vehicle_id, kind)
    (await upload_file(client, photo_id)).raise_for_status()
    return photo_id


def list_stored_photo_ids(settings):
    return [path.stem for path in settings.photo_directory.rglob("*.jpg")]
