"""Only a queued file is deleted. A missing row proves nothing: the database may be a backup."""

import asyncio
import logging

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.photos.files import delete_path, get_relative_path
from radstand.photos.models import FileDeletion, Photo
from radstand.resources import Resources
from radstand.vehicles.models import Vehicle

logger = logging.getLogger(__name__)


def queue_file_deletion(session: AsyncSession, photo: Photo) -> None:
    session.add(FileDeletion(relative_path=get_relative_path(photo)))


def queue_directory_deletion(session: AsyncSession, vehicle: Vehicle) -> None:
    session.add(FileDeletion(relative_path=str(vehicle.id)))


async def delete_queued_files(resources: Resources) -> None:
    """Runs after each commit that queues a deletion, and as a job in case that run has failed."""
    photo_directory = resources.settings.photo_directory
    async with resources.session_factory.begin() as session:
        deletions = await session.scalars(select(FileDeletion).with_for_update(skip_locked=True))
        for deletion in deletions:
            try:
                await asyncio.to_thread(delete_path, photo_directory / deletion.relative_path)
            except OSError:
                logger.exception("Deleting relative_path=%s failed", deletion.relative_path)
            else:
                await session.delete(deletion)
