import asyncio
from collections.abc import Iterable
from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.data_export.queries import build_model_filter
from radstand.data_export.schemas import ExportSummary
from radstand.database import Base
from radstand.diary.models import DiaryEntry
from radstand.photos.files import get_photo_path
from radstand.photos.models import Photo
from radstand.research.models import Research
from radstand.settings import Settings
from radstand.users.models import User
from radstand.vehicles.models import Vehicle


async def list_photo_paths(session: AsyncSession, settings: Settings, user: User) -> list[Path]:
    query = select(Photo).where(Photo.is_uploaded, build_model_filter(Photo, user))
    return [get_photo_path(settings, photo) for photo in await session.scalars(query)]


async def count_rows(session: AsyncSession, model: type[Base], user: User) -> int:
    query = select(func.count()).select_from(model).where(build_model_filter(model, user))
    return (await session.execute(query)).scalar_one()


def sum_file_sizes(paths: Iterable[Path]) -> int:
    return sum(path.stat().st_size for path in paths if path.exists())


async def summarize_export(session: AsyncSession, settings: Settings, user: User) -> ExportSummary:
    photo_paths = await list_photo_paths(session, settings, user)
    return ExportSummary(
        vehicle_count=await count_rows(session, Vehicle, user),
        diary_entry_count=await count_rows(session, DiaryEntry, user),
        research_count=await count_rows(session, Research, user),
        photo_count=len(photo_paths),
        photo_byte_count=await asyncio.to_thread(sum_file_sizes, photo_paths),
    )
