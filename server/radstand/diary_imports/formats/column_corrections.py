"""Reassigns spreadsheet columns whose values contradict their name."""

import re
from dataclasses import replace
from itertools import accumulate

from radstand.diary_imports.headers import find_columns
from radstand.diary_imports.numbers import parse_measurement
from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.tables import Cell, Column, Field, Table
from radstand.diary_imports.units import CURRENCY_UNITS, UNITS_BY_WORD

RUNNING_TOTAL_SAMPLE_SIZE = 3
PRICE_NAMES = ("preis", "price")
UNIT_PRICE_PATTERN = re.compile(r"\D*([0-2][.,]\d\d?|\d[.,]\d{3})\D*")
DISTANCE_NAMES = {"km", "kilometer", "kilometers", "kilometres", "miles", "meilen"}
TRIP_DISTANCE_PATTERN = re.compile(r"(1[.,]?)?\d{1,3}([.,]\d\d?)?\D*")


def assign_adjacent_currency(table: Table) -> None:
    index = table.columns[Field.AMOUNT].index + 1
    texts = {row.get_text(index).lower() for row in table.rows} - {""}
    if texts and all(UNITS_BY_WORD.get(text) in CURRENCY_UNITS for text in texts):
        table.columns = {
            field: column for field, column in table.columns.items() if column.index != index
        }
        table.columns[Field.CURRENCY] = Column(index, table.header.get_text(index))


def read_first_amounts(table: Table, column: Column) -> list[int]:
    """Return the column's first values in cents, or no values if one is unreadable."""
    cells = [Cell(row.get_text(column.index)) for row in table.rows[:RUNNING_TOTAL_SAMPLE_SIZE]]
    try:
        amounts = [parse_measurement(cell, CURRENCY_UNITS, "grouping") for cell in cells]
    except RowError:
        return []
    return [round(amount.value * 100) if amount else 0 for amount in amounts]


def replace_running_total(table: Table) -> None:
    amount_column = table.columns[Field.AMOUNT]
    other_names = ["" if name == amount_column.name else name for name in table.header.cells]
    if other_column := find_columns(other_names).get(Field.AMOUNT):
        running_totals = list(accumulate(read_first_amounts(table, other_column)))
        if len(running_totals) > 1 and running_totals == read_first_amounts(table, amount_column):
            table.columns[Field.AMOUNT] = other_column


def has_only_matches(table: Table, field: Field, pattern: re.Pattern[str]) -> bool:
    texts = table.read_texts(field)
    return bool(texts) and all(map(pattern.fullmatch, texts))


def reassign_unit_price(table: Table) -> None:
    is_price = table.columns[Field.AMOUNT].name.lower().startswith(PRICE_NAMES)
    if (
        is_price
        and Field.QUANTITY in table.columns
        and has_only_matches(table, Field.AMOUNT, UNIT_PRICE_PATTERN)
    ):
        table.columns[Field.UNIT_PRICE] = table.columns.pop(Field.AMOUNT)


def remove_trip_distance(table: Table) -> None:
    is_distance = table.columns[Field.MILEAGE].name.lower() in DISTANCE_NAMES
    if is_distance and has_only_matches(table, Field.MILEAGE, TRIP_DISTANCE_PATTERN):
        del table.columns[Field.MILEAGE]


def replace_unused_columns(table: Table) -> None:
    """Of several columns with one name, read the first that has a value other than 0."""
    for field, column in table.columns.items():
        used_indexes = (
            index
            for index, name in enumerate(table.header.cells)
            if name == column.name and any(row.get_text(index).strip("0.,") for row in table.rows)
        )
        table.columns[field] = replace(column, index=next(used_indexes, column.index))


def correct_columns(table: Table) -> None:
    replace_unused_columns(table)
    if Field.MILEAGE in table.columns:
        remove_trip_distance(table)
    if Field.AMOUNT in table.columns:
        replace_running_total(table)
        assign_adjacent_currency(table)
        reassign_unit_price(table)
