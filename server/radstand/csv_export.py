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
from typing import Any

from fastapi.responses import StreamingResponse
from sqlalchemy import Label, Row, Select, SQLColumnExpression, tuple_

from radstand.german_time import GERMAN_TIME_ZONE
from radstand.resources import Resources

BATCH_SIZE = 5000
FORMULA_PREFIXES = ("=", "+", "-", "@")

CsvValue = str | int | Decimal | date | datetime | None
ResultRow = Row[*tuple[Any, ...]]
RowQuery = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class CsvTable:
    header: Sequence[str]
    query: RowQuery
    # Ascending. No column may be NULL, and together they must be unique.
    sort_columns: Sequence[SQLColumnExpression[Any]]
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


async def read_next_batch(
    resources: Resources, table: CsvTable, previous_row: ResultRow | None
) -> Sequence[ResultRow]:
    """Use keyset pagination, so that a slow download holds no database connection."""
    key_columns: list[Label[Any]] = [column.label(None) for column in table.sort_columns]
    query = table.query.add_columns(*key_columns).order_by(*key_columns).limit(BATCH_SIZE)
    if previous_row is not None:
        previous_key = tuple(previous_row[-len(key_columns) :])
        query = query.where(tuple_(*table.sort_columns) > previous_key)
    async with resources.session_factory() as session:
        return (await session.execute(query)).all()


async def stream_csv(resources: Resources, table: CsvTable) -> AsyncIterator[bytes]:
    yield codecs.BOM_UTF8 + encode_rows([table.header])
    previous_row = None
    while rows := await read_next_batch(resources, table, previous_row):
        yield await asyncio.to_thread(encode_rows, map(table.build_cells, rows))
        previous_row = rows[-1]


def create_csv_response(resources: Resources, table: CsvTable, file_name: str) -> CsvResponse:
    """file_name must be ASCII and contain no user input."""
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return CsvResponse(stream_csv(resources, table), headers=headers)
