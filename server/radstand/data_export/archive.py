from collections.abc import AsyncIterator
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json

from radstand.batches import BatchQuery
from radstand.data_export.queries import build_table_queries
from radstand.data_export.service import list_photo_paths
from radstand.data_export.texts import README_TEXTS
from radstand.language import Language
from radstand.resources import Resources
from radstand.users.models import User
from radstand.zip_stream import ChunkBuffer, add_photo_file


async def stream_json_array(resources: Resources, batch_query: BatchQuery) -> AsyncIterator[bytes]:
    column_names = batch_query.query.selected_columns.keys()
    separator = b""
    yield b"["
    async for rows in batch_query.read_batches(resources):
        # zip drops the trailing sort columns, which can be secret.
        records = (dict(zip(column_names, row, strict=False)) for row in rows)
        yield separator + b",\n".join(to_json(record, indent=2) for record in records)
        separator = b",\n"
    yield b"]\n"


async def stream_archive(
    resources: Resources, user: User, language: Language
) -> AsyncIterator[bytes]:
    """Yield each part once it is read: Android aborts a download after 10 s without data."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("README.txt", README_TEXTS[language])
        for table_name, batch_query in build_table_queries(user).items():
            with archive.open(f"data/{table_name}.json", "w") as file:
                async for chunk in stream_json_array(resources, batch_query):
                    file.write(chunk)
                    yield buffer.pop_bytes()
        async with resources.session_factory() as session:
            photo_paths = await list_photo_paths(session, resources.settings, user)
        for path in photo_paths:
            await add_photo_file(archive, path, f"photos/{path.parent.name}/{path.name}")
            yield buffer.pop_bytes()
    yield buffer.pop_bytes()
