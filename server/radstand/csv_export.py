"""Streams a query as CSV for German Excel: UTF-8 with a BOM, semicolons and decimal commas."""

import asyncio
import codecs
import re
from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache
from typing import Any

from fastapi.responses import StreamingResponse

from radstand.batches import BatchQuery, RowQuery, SortColumns
from radstand.german_time import GERMAN_TIME_ZONE
from radstand.resources import Resources

BATCH_SIZE = 5000
FORMULA_PREFIXES = ("=", "+", "-", "@")
SPECIAL_CHARACTER_PATTERN = re.compile(r'[;"\r\n]')

CsvValue = str | int | Decimal | date | datetime | None


@dataclass(frozen=True)
class CsvColumn:
    title: str
    # The text for each enum value.
    labels: Mapping[Any, str] = field(default_factory=dict)


@dataclass(frozen=True)
class CsvTable:
    # One for each column of query.
    columns: Sequence[CsvColumn]
    query: RowQuery
    sort_columns: SortColumns


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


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


def quote_cell(text: str) -> str:
    """Follow RFC 4180. csv.writer would scan every repetition of a value again."""
    return '"' + text.replace('"', '""') + '"' if SPECIAL_CHARACTER_PATTERN.search(text) else text


def format_column(column: CsvColumn, values: Sequence[CsvValue]) -> list[str]:
    """Format each distinct value once, because most values repeat within a batch."""
    cells = {
        value: quote_cell(column.labels.get(value) or format_cell(value)) for value in set(values)
    }
    return [cells[value] for value in values]


def encode_lines(rows: Iterable[Iterable[str]]) -> bytes:
    return "".join(";".join(cells) + "\r\n" for cells in rows).encode()


def encode_rows(columns: Sequence[CsvColumn], rows: Iterable[Iterable[CsvValue]]) -> bytes:
    """Ignore the values after the last of columns, which are the sort key."""
    formatted_columns = map(format_column, columns, zip(*rows, strict=True))
    return encode_lines(zip(*formatted_columns, strict=True))


async def stream_csv(resources: Resources, table: CsvTable) -> AsyncIterator[bytes]:
    header = [quote_cell(column.title) for column in table.columns]
    yield codecs.BOM_UTF8 + encode_lines([header])
    batch_query = BatchQuery(table.query, table.sort_columns, BATCH_SIZE)
    async for rows in batch_query.read_batches(resources):
        yield await asyncio.to_thread(encode_rows, table.columns, rows)


def create_csv_response(resources: Resources, table: CsvTable, file_name: str) -> CsvResponse:
    """file_name must be ASCII and contain no user input."""
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return CsvResponse(stream_csv(resources, table), headers=headers)
