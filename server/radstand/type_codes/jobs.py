import json

from sqlalchemy import delete, func, select, text

from radstand.database import get_current_time
from radstand.resources import Resources
from radstand.type_codes.kba_client import (
    SourceRow,
    TypeCodeSourceError,
    fetch_row_count,
    fetch_rows,
)
from radstand.type_codes.models import TypeCode

FIRST_EDITION_YEAR = 2023
# One statement for the whole table; executemany would run one per row.
INSERT_STATEMENT = text(
    "INSERT INTO type_codes SELECT * FROM json_populate_recordset(NULL::type_codes, :rows)"
)


async def replace_type_codes(
    resources: Resources, rows: list[SourceRow], edition_year: int
) -> None:
    """Replace the table in one transaction; lookups see the old edition until it commits."""
    values = [{**row.model_dump(), "edition_year": edition_year} for row in rows]
    async with resources.session_factory.begin() as session:
        # This mode blocks a second worker's import, but no reader.
        await session.execute(text("LOCK TABLE type_codes IN EXCLUSIVE MODE"))
        await session.execute(delete(TypeCode))
        await session.execute(INSERT_STATEMENT, {"rows": json.dumps(values)})


async def import_type_codes(resources: Resources) -> None:
    """Load the KBA's newest yearly edition, unless the table already holds it."""
    async with resources.session_factory() as session:
        stored_year = await session.scalar(select(func.max(TypeCode.edition_year)))
    first_year = stored_year + 1 if stored_year else FIRST_EDITION_YEAR

    for edition_year in reversed(range(first_year, get_current_time().year + 1)):
        expected_count = await fetch_row_count(resources.http_client, edition_year)
        if expected_count == 0:
            continue
        rows = await fetch_rows(resources.http_client, edition_year)
        if len(rows) != expected_count:
            raise TypeCodeSourceError(
                f"edition_year={edition_year} has row_count={len(rows)},"
                f" expected_count={expected_count}"
            )
        await replace_type_codes(resources, rows, edition_year)
        return
