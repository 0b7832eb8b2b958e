import asyncio
from pathlib import Path
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.error_codes import ErrorCode
from radstand.errors import ConflictError, NotFoundError
from radstand.images.service import read_photo
from radstand.photos.access import get_accessible_photo, get_uploadable_photo
from radstand.photos.files import get_photo_path, write_photo_file
from radstand.photos.models import Photo
from radstand.resources import Resources
from radstand.versions.service import lock_counters, save_rows

MAX_PHOTOS_PER_VEHICLE = 300


async def check_photo_limit(session: AsyncSession, vehicle_id: UUID) -> None:
    result = await session.execute(
        select(func.count()).where(Photo.vehicle_id == vehicle_id, Photo.is_uploaded)
    )
    if result.scalar_one() >= MAX_PHOTOS_PER_VEHICLE:
        raise ConflictError(
            ErrorCode.PHOTO_LIMIT_REACHED,
            f"vehicle_id={vehicle_id} has max_photo_count={MAX_PHOTOS_PER_VEHICLE}",
        )


async def store_photo_file(
    resources: Resources, user_id: UUID, photo_id: UUID, upload: UploadFile
) -> None:
    """Store the file of a photo that user_id has created. A repeated upload changes nothing."""
    async with resources.session_factory() as session:
        photo = await get_uploadable_photo(session, user_id, photo_id)
    content = await read_photo(upload)

    async with resources.session_factory.begin() as session:
        # The lock keeps the row from being deleted while its file is written.
        await lock_counters(session, [photo.vehicle_id])
        photo = await get_uploadable_photo(session, user_id, photo_id)
        if photo.is_uploaded:
            return
        await check_photo_limit(session, photo.vehicle_id)
        await asyncio.to_thread(
            write_photo_file, get_photo_path(resources.settings, photo), content
        )
        photo.is_uploaded = True
        await save_rows(session, [photo])


async def find_photo_file(resources: Resources, user_id: UUID, photo_id: UUID) -> Path:
    async with resources.session_factory() as session:
        photo = await get_accessible_photo(session, user_id, photo_id)
    path = get_photo_path(resources.settings, photo)
    if not photo.is_uploaded or not await asyncio.to_thread(path.is_file):
        raise NotFoundError(ErrorCode.NOT_FOUND, f"photo_id={photo_id} has no file")
    return path
