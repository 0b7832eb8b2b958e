"""The common form into which each format is translated."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum, auto

from radstand.diary.models import DiaryCategory
from radstand.diary_imports.schemas import RowErrorCode
from radstand.diary_imports.text import normalize_code
from radstand.diary_imports.units import Unit


class Field(StrEnum):
    DATE = auto()
    AMOUNT = auto()
    CURRENCY = auto()
    IS_INCOME = auto()
    CATEGORY = auto()
    MILEAGE = auto()
    QUANTITY = auto()
    UNIT = auto()
    UNIT_PRICE = auto()
    FUEL_TYPE = auto()
    IS_FULL = auto()
    IS_PARTIAL = auto()
    IS_MISSED = auto()
    VEHICLE = auto()
    TITLE = auto()
    NOTE = auto()
    LOCATION = auto()
    TAGS = auto()


@dataclass(slots=True)
class Row:
    # As a spreadsheet counts: from 1, including the header and empty rows.
    number: int
    cells: list[str]

    def get_text(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""

    def has_numbers(self) -> bool:
        return any(text[:1].isdigit() for text in self.cells)


@dataclass(slots=True)
class Cell:
    text: str
    column_name: str = ""
    column_unit: Unit | None = None


EMPTY_CELL = Cell("")


@dataclass(frozen=True)
class Column:
    index: int
    name: str
    unit: Unit | None = None
    # Replaces a format's codes with text that a spreadsheet could contain.
    translate: Callable[[str], str] | None = None

    def read_text(self, row: Row) -> str:
        text = row.get_text(self.index)
        return self.translate(normalize_code(text)) if self.translate else text


@dataclass
class Table:
    header: Row
    rows: list[Row]
    columns: dict[Field, Column]
    is_fuel_log: bool = False
    default_category: DiaryCategory = DiaryCategory.OTHER
    # The source app allows entries without a price; their amount is 0.
    is_amount_optional: bool = False
    # The source app never groups thousands, so 61.833 has three decimals.
    has_ungrouped_amounts: bool = False
    is_zero_mileage_unknown: bool = True
    # If set, every row is reported with this code.
    rejection_code: RowErrorCode | None = None

    def read_cell(self, row: Row, field: Field) -> Cell:
        column = self.columns.get(field)
        return Cell(column.read_text(row), column.name, column.unit) if column else EMPTY_CELL

    def read_text(self, row: Row, field: Field) -> str:
        column = self.columns.get(field)
        return column.read_text(row) if column else ""

    def read_texts(self, field: Field) -> set[str]:
        column = self.columns.get(field)
        return set(map(column.read_text, self.rows)) - {""} if column else set()

    def assign_column(
        self, field: Field, *names: str, translate: Callable[[str], str] | None = None
    ) -> None:
        """Read field from the first column that has one of the lowercase names, if any."""
        for index, name in enumerate(self.header.cells):
            if name.lower() in names:
                self.columns[field] = Column(index, name, translate=translate)
                return
