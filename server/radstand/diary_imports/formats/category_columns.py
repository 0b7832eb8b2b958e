"""Spreadsheets with an amount column per kind of cost, such as "Tanken" and "Werkstatt"."""

import re
from dataclasses import replace

from radstand.diary_imports.categories import find_category
from radstand.diary_imports.headers import build_column, match_header_rule
from radstand.diary_imports.numbers import split_cell
from radstand.diary_imports.tables import Column, Field, Row, Table

MIN_COLUMN_COUNT = 2
PARTIAL_COST_PATTERN = re.compile(
    r"(?!gesamt|total|netto|net |brutto|gross)\w+(kosten| costs?)\b", re.IGNORECASE
)
# The fields with names that can also denote a kind of cost.
REPLACEABLE_FIELDS = (None, Field.AMOUNT, Field.FUEL_TYPE, Field.LOCATION)


def find_category_columns(header: Row) -> list[Column]:
    return [
        build_column(Field.AMOUNT, index, name)
        for index, name in enumerate(header.cells)
        if find_category(name) or PARTIAL_COST_PATTERN.match(name)
        if match_header_rule(name)[1] in REPLACEABLE_FIELDS
    ]


def has_category_columns(header: Row) -> bool:
    return len(find_category_columns(header)) >= MIN_COLUMN_COUNT


def build_category_table(table: Table, column: Column) -> Table:
    category_column = replace(column, translate=lambda _: column.name)
    return replace(
        table,
        rows=[row for row in table.rows if row.get_text(column.index)],
        columns=table.columns | {Field.AMOUNT: column, Field.CATEGORY: category_column},
    )


def split_by_category(table: Table) -> list[Table]:
    """Return a table per kind of cost, unless table has a common amount column."""
    category_columns = find_category_columns(table.header)
    common_column = table.columns.get(Field.AMOUNT) or table.columns.get(Field.UNIT_PRICE)
    if len(category_columns) < MIN_COLUMN_COUNT or common_column not in (None, *category_columns):
        return [table]
    amount_columns = [
        column
        for column in category_columns
        if any(split_cell(row.get_text(column.index)) for row in table.rows)
    ]
    indexes = {column.index for column in amount_columns}
    table.columns = {
        field: column for field, column in table.columns.items() if column.index not in indexes
    }
    rows_without_amount = [row for row in table.rows if not any(map(row.get_text, indexes))]
    return [
        *(build_category_table(table, column) for column in amount_columns),
        replace(table, rows=rows_without_amount),
    ]
