"""Streams a query as CSV for German Excel: UTF-8 with a BOM, semicolons and decimal commas."""

import asyncio
import codecs
import csv
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache
from io import StringIO

from fastapi.responses import StreamingResponse

from radstand.batches import BatchQuery, ResultRow, RowQuery, SortColumns
from radstand.german_time import GERMAN_TIME_ZONE
from radstand.resources import Resources

BATCH_SIZE = 5000
FORMULA_PREFIXES = ("=", "+", "-", "@")

CsvValue = str | int | Decimal | date | datetime | None


@dataclass(frozen=True)
class CsvTable:
    header: Sequence[str]
    query: RowQuery
    sort_columns: SortColumns
    build_cells: Callable[[ResultRow], Iterable[CsvValue]]


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def convert_cents_to_euros(cents: int | None) -> Decimal | None:
    return None if cents is None else Decimal(cents).scaleb(-2)


@lru_cache
def format_date(value: date) -> str:
    return f"{value:%d.%m.%Y}"


def format_cell(value: CsvValue) -> str:
    if value is None:
        return ""
    if isinstance(value, str):
        return f"'{value}" if value.lstrip().startswith(FORMULA_PREFIXES) else value
    if isinstance(value, int):
        return str(value)
    if isinstance(value, Decimal):
        return f"{value:f}".replace(".", ",")
    if isinstance(value, datetime):
        local_time = value.astimezone(GERMAN_TIME_ZONE)
        return f"{format_date(local_time.date())} {local_time.time().isoformat('minutes')}"
    return format_date(value)


def encode_rows(rows: Iterable[Iterable[CsvValue]]) -> bytes:
    buffer = StringIO()
    csv.writer(buffer, delimiter=";").writerows(map(format_cell, cells) for cells in rows)
    return buffer.getvalue().encode()


async def stream_csv(resources: Resources, table: CsvTable) -> AsyncIterator[bytes]:
    yield codecs.BOM_UTF8 + encode_rows([table.header])
    batch_query = BatchQuery(table.query, table.sort_columns, BATCH_SIZE)
    async for rows in batch_query.read_batches(resources):
        yield await asyncio.to_thread(encode_rows, map(table.build_cells, rows))


def create_csv_response(resources: Resources, table: CsvTable, file_name: str) -> CsvResponse:
    """file_name must be ASCII and contain no user input."""
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return CsvResponse(stream_csv(resources, table), headers=headers)
