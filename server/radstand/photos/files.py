"""Photo files are stored as PHOTO_DIRECTORY/<vehicle_id>/<photo_id>.jpg."""

import os
import shutil
from pathlib import Path

from radstand.photos.models import Photo
from radstand.settings import Settings


def get_relative_path(photo: Photo) -> str:
    return f"{photo.vehicle_id}/{photo.id}.jpg"


def get_photo_path(settings: Settings, photo: Photo) -> Path:
    return settings.photo_directory / get_relative_path(photo)


def write_photo_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # The content must be durable before is_uploaded is committed.
        file.flush()
        os.fsync(file.fileno())


def delete_path(path: Path) -> None:
    if path.is_dir():
        shutil.rmtree(path)
    else:
        path.unlink(missing_ok=True)
