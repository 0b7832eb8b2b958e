"""Photo files are stored as PHOTO_DIRECTORY/<vehicle_id>/<photo_id>.jpg."""

import asyncio
import os
import shutil
from contextlib import suppress
from pathlib import Path

from radstand.photos.models import Photo
from radstand.resources import Resources
from radstand.settings import Settings
from radstand.vehicles.models import Vehicle


def get_photo_path(settings: Settings, photo: Photo) -> Path:
    return settings.photo_directory / str(photo.vehicle_id) / f"{photo.id}.jpg"


def write_photo_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # The content must be durable before is_uploaded is committed.
        file.flush()
        os.fsync(file.fileno())


def delete_directory(path: Path) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(path)


async def delete_photo_file(resources: Resources, photo: Photo) -> None:
    await asyncio.to_thread(get_photo_path(resources.settings, photo).unlink, missing_ok=True)


async def delete_vehicle_files(resources: Resources, vehicle: Vehicle) -> None:
    await asyncio.to_thread(delete_directory, resources.settings.photo_directory / str(vehicle.id))
