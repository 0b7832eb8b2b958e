import asyncio
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from radstand.photos.files import delete_directory
from radstand.photos.models import Photo
from radstand.resources import Resources
from radstand.vehicles.models import Vehicle

UUID_GLOB = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


async def list_paths(directory: Path, pattern: str) -> list[Path]:
    return await asyncio.to_thread(lambda: list(directory.glob(pattern)))


async def prune_vehicle_directory(resources: Resources, directory: Path) -> None:
    vehicle_id = UUID(directory.name)
    # A row is committed before its file is written, so files are listed before rows are read.
    file_paths = await list_paths(directory, f"{UUID_GLOB}.jpg")
    async with resources.session_factory() as session:
        vehicle = await session.get(Vehicle, vehicle_id)
        photo_ids = set(
            await session.scalars(select(Photo.id).where(Photo.vehicle_id == vehicle_id))
        )
    if vehicle is None:
        await asyncio.to_thread(delete_directory, directory)
        return
    for path in file_paths:
        if UUID(path.stem) not in photo_ids:
            await asyncio.to_thread(path.unlink, missing_ok=True)


async def delete_orphaned_photo_files(resources: Resources) -> None:
    """Delete the files that a cascading delete or a crash has left without a row."""
    for directory in await list_paths(resources.settings.photo_directory, UUID_GLOB):
        await prune_vehicle_directory(resources, directory)
