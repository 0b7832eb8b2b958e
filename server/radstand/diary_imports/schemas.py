import datetime
from enum import StrEnum, auto
from typing import Literal

from fastapi import UploadFile
from pydantic import Field

from radstand.diary.models import DiaryCategory, FuelUnit
from radstand.schemas import ApiModel

# Applies to every cell that the response quotes.
MAX_VALUE_LENGTH = 100


class ImportFormat(StrEnum):
    SPRITMONITOR = auto()
    FUELIO = auto()
    DRIVVO = auto()
    LUBELOGGER = auto()
    RADSTAND = auto()
    SPREADSHEET = auto()


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class DecimalSeparator(StrEnum):
    COMMA = ","
    POINT = "."


class ImportAssumption(StrEnum):
    """What at least one entry needed, but the file did not state."""

    CURRENCY = auto()
    CATEGORY = auto()
    DISTANCE_UNIT = auto()
    QUANTITY_UNIT = auto()
    GALLON_SIZE = auto()


class RowErrorCode(StrEnum):
    MISSING_VALUE = auto()
    INVALID_DATE = auto()
    AMBIGUOUS_DATE = auto()
    INVALID_NUMBER = auto()
    AMBIGUOUS_NUMBER = auto()
    INVALID_VALUE = auto()
    OUT_OF_RANGE = auto()
    TEXT_TOO_LONG = auto()
    FOREIGN_CURRENCY = auto()
    TOO_MANY_CELLS = auto()
    TOTAL_ROW = auto()
    TEMPLATE_ROW = auto()
    UNSUPPORTED_SECTION = auto()
    MOVED_COLUMNS = auto()


class ImportOptions(ApiModel):
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    distance_unit: Literal["km", "mile"] = "km"
    quantity_unit: Literal["litre", "us_gallon", "uk_gallon", "kwh"] = "litre"
    gallon_size: Literal["us_gallon", "uk_gallon"] = "us_gallon"
    # For rows without a category. None derives it from each row's text.
    category: DiaryCategory | None = None
    # None selects the rows of all vehicles.
    vehicle_name: str | None = Field(default=None, max_length=MAX_VALUE_LENGTH)


class ImportForm(ImportOptions):
    file: UploadFile


class ImportedEntry(ApiModel):
    row_number: int
    date: datetime.date
    category: DiaryCategory
    amount_cents: int
    mileage_km: int | None
    note: str
    fuel_unit: FuelUnit | None
    fuel_quantity: float | None
    is_full_fill_up: bool
    is_previous_fill_up_missed: bool


class ImportRowError(ApiModel):
    row_number: int
    # Empty if the error concerns the whole row.
    column_name: str
    value: str
    code: RowErrorCode


class ImportPreview(ApiModel):
    format: ImportFormat
    entries: list[ImportedEntry]
    errors: list[ImportRowError]
    assumptions: list[ImportAssumption]
    vehicle_names: list[str]
    # Only for the format spreadsheet.
    unread_column_names: list[str]
