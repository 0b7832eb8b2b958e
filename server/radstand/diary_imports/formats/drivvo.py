"""Drivvo translates and repeats its column names, so the leading columns are read by index."""

import re
from collections.abc import Iterable
from dataclasses import replace

from radstand.diary.models import DiaryCategory
from radstand.diary_imports.formats.sections import split_sections
from radstand.diary_imports.headers import (
    build_column,
    find_columns,
    has_column_names,
    match_header_rule,
)
from radstand.diary_imports.schemas import RowErrorCode
from radstand.diary_imports.tables import Field, Row, Table
from radstand.diary_imports.units import QUANTITY_UNITS, Unit, find_unit

VEHICLE_SECTION = re.compile(r"v[eé]h?[ií]c|fahrzeug")
FUEL_SECTION = re.compile(r"refuel|(re)?abastec|(be|auf)?tank|riforn|ravitaill|repostaje")
EXPENSE_SECTION = re.compile(r"expense|ausgabe|kosten|aufwand|gasto|despesa|spes[ae]|dépense")
SERVICE_SECTION = re.compile(r"servi[cçz]|wartung|dienst|entretien|manuten")
ODOMETER_NAME = re.compile(r".*\((km|mi)\)|odometer", re.IGNORECASE)
HEADER_NAME_SETS = [{"total cost", "filled tank completely"}]
NOTE_NAMES = ("notas", "observação", "observações", "observación", "observaciones", "remarques")
ESCAPES_PATTERN = re.compile(r"(?:%u(?!0000)[0-9A-Fa-f]{4})+")

COST_FIELDS = [Field.MILEAGE, Field.DATE, Field.AMOUNT, Field.CATEGORY]
FUEL_FIELDS = [Field.FUEL_TYPE, Field.UNIT_PRICE, Field.AMOUNT, Field.QUANTITY, Field.IS_FULL]
FUEL_AMOUNT_OFFSET = FUEL_FIELDS.index(Field.AMOUNT)
MAX_FUEL_COUNT = 3
CHECKED_FIELDS = {Field.MILEAGE, Field.DATE, Field.AMOUNT, Field.QUANTITY}


def is_export(first_rows: list[Row]) -> bool:
    return any(
        has_column_names(table.header, HEADER_NAME_SETS) or is_translated_section(name, table)
        for name, table in split_sections(first_rows)
    )


def is_translated_section(name: str, table: Table) -> bool:
    patterns = (VEHICLE_SECTION, FUEL_SECTION, EXPENSE_SECTION, SERVICE_SECTION)
    if not any(pattern.match(name) for pattern in patterns) or not has_date_after_odometer(table):
        return False
    return bool(FUEL_SECTION.match(name)) or any(map(ODOMETER_NAME.match, table.header.cells[:2]))


def find_odometer_index(table: Table) -> int:
    """The web export starts each row with the vehicle's name."""
    return 1 if ODOMETER_NAME.match(table.header.get_text(1)) else 0


def has_date_after_odometer(table: Table) -> bool:
    date_name = table.header.get_text(find_odometer_index(table) + 1)
    return date_name.lower().startswith(("dat", "fecha"))


def decode_code_units(match: re.Match[str]) -> str:
    return bytes.fromhex(match[0].replace("%u", "")).decode("utf-16-be", errors="replace")


def decode_escapes(row: Row) -> Row:
    """Decode the web export's %uXXXX escapes."""
    if "%u" not in "".join(row.cells):
        return row
    return Row(row.number, [ESCAPES_PATTERN.sub(decode_code_units, text) for text in row.cells])


def assign_columns(table: Table, first_index: int, fields: list[Field]) -> Table:
    columns = {
        field: build_column(field, index, table.header.get_text(index))
        for index, field in enumerate(fields, first_index)
    }
    return replace(table, columns=table.columns | columns)


def adapt_fuel(table: Table, first_index: int) -> Table:
    table = assign_columns(table, first_index, FUEL_FIELDS)
    columns = table.columns
    unit = find_unit(columns[Field.UNIT_PRICE].name, QUANTITY_UNITS)
    # The web export writes "Price / gal" for metric vehicles too, so the label proves nothing.
    if unit is Unit.GALLON and columns[Field.MILEAGE].unit is Unit.KM:
        unit = None
    columns[Field.QUANTITY] = replace(columns[Field.QUANTITY], unit=unit)
    # The column "Charging type" is not a category.
    columns.pop(Field.CATEGORY, None)
    return replace(table, is_fuel_log=True)


def split_fuels(table: Table, first_index: int) -> list[Table]:
    """Return a table for each fuel of a row. A further fuel repeats the amount column's name."""
    tables = [adapt_fuel(table, first_index)]
    amount_column = tables[0].columns[Field.AMOUNT]
    other_amount_indexes = [
        index
        for index, name in enumerate(table.header.cells)
        if name == amount_column.name and index > amount_column.index
    ]
    for index in other_amount_indexes[: MAX_FUEL_COUNT - 1]:
        rows = [row for row in table.rows if row.get_text(index).strip("0.,")]
        tables.append(adapt_fuel(replace(table, rows=rows), index - FUEL_AMOUNT_OFFSET))
    return tables


def adapt_section(name: str, table: Table) -> list[Table]:
    odometer_index = find_odometer_index(table)
    table = assign_columns(table, 0, [Field.VEHICLE] * odometer_index + COST_FIELDS)
    table.assign_column(Field.NOTE, *NOTE_NAMES)
    table.has_ungrouped_amounts = True
    if FUEL_SECTION.match(name):
        return split_fuels(table, table.columns[Field.DATE].index + 1)
    if SERVICE_SECTION.match(name):
        table.default_category = DiaryCategory.SERVICE
    elif not EXPENSE_SECTION.match(name):
        table.rejection_code = RowErrorCode.UNSUPPORTED_SECTION
    return [table]


def has_moved_columns(table: Table) -> bool:
    """Detect a column whose name contradicts its index. Needs a German or English header."""
    if not {Field.MILEAGE, Field.AMOUNT} <= find_columns(table.header.cells).keys():
        return False
    return any(
        match_header_rule(table.columns[field].name)[1] is not field
        for field in CHECKED_FIELDS & table.columns.keys()
    )


def reject_moved_columns(table: Table) -> Table:
    if table.rejection_code is None and has_moved_columns(table):
        return replace(table, rejection_code=RowErrorCode.MOVED_COLUMNS)
    return table


def read_tables(rows: Iterable[Row]) -> list[Table]:
    return [
        reject_moved_columns(table)
        for name, section in split_sections(map(decode_escapes, rows))
        if not VEHICLE_SECTION.match(name)
        for table in adapt_section(name, section)
    ]
