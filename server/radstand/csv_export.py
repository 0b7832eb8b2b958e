"""Streams a query as CSV for German Excel: UTF-8 with a BOM, semicolons and decimal commas.

PostgreSQL formats and joins the lines; loading each value into Python takes twice as long.
"""

import codecs
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Numeric,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    desc,
    func,
    literal,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from radstand.batches import RowQuery, SortColumns
from radstand.german_time import GERMAN_TIME_ZONE
from radstand.resources import Resources

BATCH_SIZE = 5000
DELIMITER = ";"
LINE_END = "\r\n"
FORMULA_PATTERN = r"^\s*[-=+@]"


@dataclass(frozen=True)
class CsvTable:
    # One for each column of query. Titles are not escaped.
    titles: Sequence[str]
    query: RowQuery
    sort_columns: SortColumns


def escape_text(column: ColumnElement[str]) -> ColumnElement[str]:
    """Prefix a formula with an apostrophe. Quoting all text is faster than scanning it."""
    prefix = case((column.regexp_match(FORMULA_PATTERN), "\"'"), else_='"')
    return prefix + func.replace(column, '"', '""') + '"'


def format_column(column: ColumnElement[Any]) -> ColumnElement[str]:
    match column.type:
        case Integer() | Uuid():
            return cast(column, Text)
        case Numeric():
            return func.replace(cast(column, Text), ".", ",")
        case Date():
            return func.to_char(column, "DD.MM.YYYY")
        case DateTime():
            return func.to_char(func.timezone(GERMAN_TIME_ZONE.key, column), "DD.MM.YYYY HH24:MI")
        case _:
            return escape_text(cast(column, Text))


def select_batch(table: CsvTable, *conditions: ColumnElement[bool]) -> RowQuery:
    """Select one row: the text of the first BATCH_SIZE lines, and the key of the last one."""
    cells = [func.coalesce(format_column(column), "") for column in table.query.selected_columns]
    query = table.query.where(*conditions).with_only_columns(
        func.concat_ws(DELIMITER, *cells), *(column.label(None) for column in table.sort_columns)
    )
    batch = query.order_by(*table.sort_columns).limit(BATCH_SIZE).cte()
    line, *key_columns = batch.c
    text = select(func.string_agg(line, aggregate_order_by(literal(LINE_END), *key_columns)))
    last_key = select(*key_columns).order_by(*map(desc, key_columns)).limit(1)
    return select(text.scalar_subquery(), last_key.subquery())


async def stream_csv(resources: Resources, table: CsvTable) -> AsyncIterator[bytes]:
    """Each batch has its own session, so a slow download holds no database connection."""
    yield codecs.BOM_UTF8 + f"{DELIMITER.join(table.titles)}{LINE_END}".encode()
    sort_key = tuple_(*table.sort_columns)
    parameters = [
        bindparam(f"key_{index}", type_=column.type)
        for index, column in enumerate(sort_key.clauses)
    ]
    first_query = select_batch(table)
    next_query = select_batch(table, sort_key > tuple_(*parameters))
    key: dict[str, Any] = {}
    while True:
        async with resources.session_factory() as session:
            batch = (await session.execute(next_query if key else first_query, key)).first()
        if batch is None:
            return
        text, *key_values = batch
        key = {f"key_{index}": value for index, value in enumerate(key_values)}
        yield f"{text}{LINE_END}".encode()
