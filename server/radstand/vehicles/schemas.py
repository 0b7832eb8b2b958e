from typing import Annotated
from uuid import UUID

from pydantic import Field

from radstand.schemas import LongText, ShortText
from radstand.vehicles.models import BodyType, CustomFieldType, FuelType, PaintColor
from radstand.versions.schemas import CalendarDate, RecordValues, SyncedRecord, VehicleScopedValues

FIRST_MODEL_YEAR = 1886
LAST_MODEL_YEAR = 2199
MAX_MILEAGE_KM = 9_999_999

ModelYear = Annotated[int, Field(ge=FIRST_MODEL_YEAR, le=LAST_MODEL_YEAR)]
MileageKm = Annotated[int, Field(ge=0, le=MAX_MILEAGE_KM)]


class VehicleValues(RecordValues):
    nickname: ShortText | None = None
    make: ShortText
    model: ShortText
    year: ModelYear
    engine: ShortText | None = None
    hsn: str | None = Field(default=None, pattern=r"^[0-9]{4}$")
    tsn: str | None = Field(default=None, pattern=r"^[0-9A-Z]{3}$")
    vin: str | None = Field(default=None, pattern=r"^[0-9A-HJ-NPR-Z]{17}$")
    plate: ShortText | None = None
    mileage_km: MileageKm | None = None
    inspection_due: CalendarDate | None = None
    insurance_due: CalendarDate | None = None
    fuel_type: FuelType | None = None
    power_kw: int | None = Field(default=None, ge=0, le=9999)
    body_type: BodyType | None = None
    paint_color: PaintColor | None = None
    cover_photo_id: UUID | None = None
    is_sold: bool = False


class VehicleRecord(VehicleValues, SyncedRecord):
    owner_id: UUID | None
    organization_id: UUID | None


class CustomFieldValues(VehicleScopedValues):
    label: ShortText
    type: CustomFieldType
    value: LongText


class CustomFieldRecord(CustomFieldValues, SyncedRecord):
    pass
