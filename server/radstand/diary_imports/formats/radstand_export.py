"""The file that the app writes in src/lib/diary-import/diary-csv.ts."""

from dataclasses import replace

from radstand.diary_imports.headers import has_column_names
from radstand.diary_imports.tables import Field, Row, Table
from radstand.diary_imports.units import Unit

HEADER_NAME_SETS = [
    {"betrag (eur)", "menge", "einheit", "vorherige tankung fehlt"},
    {"amount (eur)", "quantity", "unit", "previous fill-up missed"},
]


def is_header(row: Row) -> bool:
    return has_column_names(row, HEADER_NAME_SETS)


def adapt_table(table: Table) -> Table:
    if quantity_column := table.columns.get(Field.QUANTITY):
        # Applies to the rows with an empty unit cell.
        table.columns[Field.QUANTITY] = replace(quantity_column, unit=Unit.UNCOUNTED)
    return replace(table, is_zero_mileage_unknown=False)
