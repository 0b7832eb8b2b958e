from typing import Literal
from uuid import UUID

from pydantic import Field

from radstand.diary.models import DiaryCategory, FuelUnit
from radstand.schemas import LongText, ShortText
from radstand.vehicles.schemas import MileageKm
from radstand.versions.schemas import CalendarDate, DriverWritableRecord, VehicleScopedValues

MAX_AMOUNT_CENTS = 1_000_000_000
MAX_FUEL_QUANTITY = 100_000


class DiaryEntryValues(VehicleScopedValues):
    category: DiaryCategory
    date: CalendarDate
    # Negative for a refund.
    amount_cents: int = Field(ge=-MAX_AMOUNT_CENTS, le=MAX_AMOUNT_CENTS)
    currency: Literal["EUR"] = "EUR"
    mileage_km: MileageKm | None = None
    note: LongText = ""
    fuel_unit: FuelUnit | None = None
    fuel_quantity: float | None = Field(default=None, gt=0, le=MAX_FUEL_QUANTITY)
    is_full_fill_up: bool = False
    is_previous_fill_up_missed: bool = False
    import_id: UUID | None = None
    import_file_name: ShortText | None = None
    import_key: ShortText | None = None


class DiaryEntryRecord(DiaryEntryValues, DriverWritableRecord):
    pass
