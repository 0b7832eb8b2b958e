import asyncio
from collections.abc import Iterable, Sequence
from pathlib import Path

from pydantic_core import to_json
from sqlalchemy import Executable, RowMapping, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.data_export.queries import build_model_filter, build_table_queries
from radstand.data_export.schemas import ExportSummary
from radstand.data_export.texts import README_TEXTS
from radstand.database import Base
from radstand.diary.models import DiaryEntry
from radstand.language import Language
from radstand.photos.files import get_photo_path
from radstand.photos.models import Photo
from radstand.research.models import Research
from radstand.resources import Resources
from radstand.settings import Settings
from radstand.users.models import User
from radstand.vehicles.models import Vehicle

ROW_BATCH_SIZE = 500


async def list_photo_paths(session: AsyncSession, settings: Settings, user: User) -> list[Path]:
    query = select(Photo).where(Photo.is_uploaded, build_model_filter(Photo, user))
    return [get_photo_path(settings, photo) for photo in await session.scalars(query)]


def serialize_rows(rows: Sequence[RowMapping]) -> bytes:
    return b",\n".join(to_json(dict(row), indent=2) for row in rows)


async def write_json_array(session: AsyncSession, query: Executable, path: Path) -> None:
    result = await session.stream(query)
    with await asyncio.to_thread(path.open, "wb") as file:
        file.write(b"[")
        separator = b""
        async for rows in result.mappings().partitions(ROW_BATCH_SIZE):
            await asyncio.to_thread(file.write, separator + serialize_rows(rows))
            separator = b",\n"
        file.write(b"]\n")


async def prepare_export_files(
    resources: Resources, user: User, language: Language, output_directory: Path
) -> dict[str, Path]:
    """Return the paths by their name in the archive.

    Rows are written to output_directory first, so a slow download holds no database connection.
    """
    readme_path = output_directory / "README.txt"
    await asyncio.to_thread(readme_path.write_text, README_TEXTS[language], "utf-8")
    paths_by_name = {readme_path.name: readme_path}
    async with resources.session_factory() as session:
        # All files describe one snapshot.
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        for table_name, query in build_table_queries(user).items():
            path = output_directory / f"{table_name}.json"
            await write_json_array(session, query, path)
            paths_by_name[f"data/{path.name}"] = path
        for path in await list_photo_paths(session, resources.settings, user):
            paths_by_name[f"photos/{path.parent.name}/{path.name}"] = path
    return paths_by_name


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
