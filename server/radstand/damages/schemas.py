from uuid import UUID

from pydantic import Field

from radstand.damages.models import DamageArea
from radstand.diary.schemas import MAX_AMOUNT_CENTS
from radstand.schemas import LongText
from radstand.versions.schemas import CalendarDate, DriverWritableRecord, VehicleScopedValues

MAX_PHOTOS_PER_DAMAGE = 8


class DamageValues(VehicleScopedValues):
    date: CalendarDate
    area: DamageArea = DamageArea.OTHER
    description: LongText = Field(min_length=1)
    photo_ids: list[UUID] = Field(default_factory=list, max_length=MAX_PHOTOS_PER_DAMAGE)
    cost_cents: int | None = Field(default=None, ge=0, le=MAX_AMOUNT_CENTS)
    is_repaired: bool = False


class DamageRecord(DamageValues, DriverWritableRecord):
    pass
