import datetime
from decimal import ROUND_HALF_UP

from radstand.diary.models import DiaryCategory
from radstand.diary_imports.amounts import detect_separator_rule, read_amount_cents
from radstand.diary_imports.categories import find_category
from radstand.diary_imports.dates import parse_date
from radstand.diary_imports.fill_ups import NO_FILL_UP, read_fill_up, read_quantity
from radstand.diary_imports.notes import join_note_parts, read_note
from radstand.diary_imports.numbers import parse_measurement
from radstand.diary_imports.row_checks import check_row
from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.schemas import (
    ImportAssumption,
    ImportedEntry,
    ImportOptions,
    RowErrorCode,
)
from radstand.diary_imports.tables import Cell, Field, Row, Table
from radstand.diary_imports.units import DISTANCE_UNITS, KILOMETRES_PER_UNIT, Unit
from radstand.schemas import MAX_LONG_TEXT_LENGTH
from radstand.vehicles.schemas import MAX_MILEAGE_KM


class EntryReader:
    """Reads the rows of table, and adds what it had to assume to assumptions."""

    def __init__(
        self, table: Table, options: ImportOptions, assumptions: set[ImportAssumption]
    ) -> None:
        self.table = table
        self.options = options
        self.assumptions = assumptions
        self.distance_unit = Unit(options.distance_unit)
        self.dates_by_text: dict[str, datetime.date] = {}
        self.separator_rule = options.decimal_separator or detect_separator_rule(table)

    def read_entry(self, row: Row) -> ImportedEntry:
        """Raise RowError for the first cell that cannot be read."""
        check_row(self.table, row)
        date = self.read_date(row)
        amount_cents = read_amount_cents(self.table, row, self.separator_rule, self.assumptions)
        note = read_note(self.table, row)
        category = self.read_category(row, note)
        fill_up = NO_FILL_UP
        if category is DiaryCategory.FUEL:
            fill_up = read_fill_up(self.table, row, self.options, self.assumptions)
        if fill_up.note:
            note = join_note_parts([fill_up.note, note])
        if len(note) > MAX_LONG_TEXT_LENGTH:
            raise RowError(RowErrorCode.TEXT_TOO_LONG, Cell(note))
        return ImportedEntry(
            row_number=row.number,
            date=date,
            category=category,
            amount_cents=amount_cents,
            mileage_km=self.read_mileage_km(row),
            note=note,
            fuel_unit=fill_up.unit,
            fuel_quantity=fill_up.quantity,
            is_full_fill_up=fill_up.is_full,
            is_previous_fill_up_missed=fill_up.is_previous_missed,
        )

    def read_date(self, row: Row) -> datetime.date:
        cell = self.table.read_cell(row, Field.DATE)
        if cell.text not in self.dates_by_text:
            self.dates_by_text[cell.text] = parse_date(cell, self.options.date_order)
        return self.dates_by_text[cell.text]

    def read_category(self, row: Row, note: str) -> DiaryCategory:
        if self.table.is_fuel_log:
            return DiaryCategory.FUEL
        if category_text := self.table.read_text(row, Field.CATEGORY):
            return find_category(category_text) or self.infer_category(row, note)
        self.assumptions.add(ImportAssumption.CATEGORY)
        return self.options.category or self.infer_category(row, note)

    def infer_category(self, row: Row, note: str) -> DiaryCategory:
        quantity = read_quantity(self.table, row)
        if quantity is None:
            return find_category(note) or self.table.default_category
        # A quantity without a unit can be a number of parts.
        return DiaryCategory.FUEL if quantity.unit else find_category(note) or DiaryCategory.FUEL

    def read_mileage_km(self, row: Row) -> int | None:
        cell = self.table.read_cell(row, Field.MILEAGE)
        mileage = parse_measurement(cell, DISTANCE_UNITS, "grouping")
        if mileage is None or (mileage.value == 0 and self.table.is_zero_mileage_unknown):
            return None
        if mileage.unit is None:
            self.assumptions.add(ImportAssumption.DISTANCE_UNIT)
        unit = mileage.unit or self.distance_unit
        mileage_km = (mileage.value * KILOMETRES_PER_UNIT[unit]).to_integral_value(ROUND_HALF_UP)
        if not 0 <= mileage_km <= MAX_MILEAGE_KM:
            raise RowError(RowErrorCode.OUT_OF_RANGE, cell)
        return int(mileage_km)
