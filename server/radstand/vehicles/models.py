from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from radstand.versions.models import SyncedRow, VehicleScopedRow


class FuelType(StrEnum):
    PETROL = auto()
    DIESEL = auto()
    ELECTRIC = auto()
    HYBRID = auto()
    PLUG_IN_HYBRID = auto()
    LPG = auto()
    CNG = auto()
    HYDROGEN = auto()


class BodyType(StrEnum):
    COUPE = auto()
    ESTATE = auto()
    HATCHBACK = auto()
    SEDAN = auto()
    SUV = auto()
    VAN = auto()


class PaintColor(StrEnum):
    BLACK = auto()
    GRAY = auto()
    SILVER = auto()
    WHITE = auto()
    BLUE = auto()
    RED = auto()
    GREEN = auto()
    YELLOW = auto()
    ORANGE = auto()
    BROWN = auto()
    BEIGE = auto()
    PURPLE = auto()


class CustomFieldType(StrEnum):
    TEXT = auto()
    NUMBER = auto()
    DATE = auto()


class Vehicle(SyncedRow):
    __tablename__ = "vehicles"
    __table_args__ = (CheckConstraint("num_nonnulls(owner_id, organization_id) = 1", "one_owner"),)

    space_attribute = "id"

    # None for a vehicle that belongs to an organization.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    organization_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    nickname: Mapped[str | None]
    make: Mapped[str]
    model: Mapped[str]
    year: Mapped[int]
    engine: Mapped[str | None]
    hsn: Mapped[str | None]
    tsn: Mapped[str | None]
    vin: Mapped[str | None]
    plate: Mapped[str | None]
    mileage_km: Mapped[int | None]
    inspection_due: Mapped[date | None]
    insurance_due: Mapped[date | None]
    fuel_type: Mapped[FuelType | None]
    power_kw: Mapped[int | None]
    body_type: Mapped[BodyType | None]
    paint_color: Mapped[PaintColor | None]
    cover_photo_id: Mapped[UUID | None]
    is_sold: Mapped[bool] = mapped_column(default=False)


class CustomField(VehicleScopedRow):
    __tablename__ = "custom_fields"

    label: Mapped[str]
    type: Mapped[CustomFieldType]
    value: Mapped[str]
