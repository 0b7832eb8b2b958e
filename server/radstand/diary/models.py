import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from radstand.versions.models import DriverWritableRow


class DiaryCategory(StrEnum):
    FUEL = auto()
    SERVICE = auto()
    REPAIR = auto()
    TYRES = auto()
    INSPECTION = auto()
    INSURANCE = auto()
    TAX = auto()
    # The price of the vehicle itself, which is no running cost. Negative for its sale.
    PURCHASE = auto()
    OTHER = auto()


class FuelUnit(StrEnum):
    LITRE = auto()
    KWH = auto()


class DiaryEntry(DriverWritableRow):
    __tablename__ = "diary_entries"

    category: Mapped[DiaryCategory]
    date: Mapped[datetime.date]
    amount_cents: Mapped[int]
    currency: Mapped[str] = mapped_column(default="EUR")
    mileage_km: Mapped[int | None]
    note: Mapped[str] = mapped_column(default="")
    # None for an entry that does not count toward consumption.
    fuel_unit: Mapped[FuelUnit | None]
    fuel_quantity: Mapped[float | None]
    is_full_fill_up: Mapped[bool] = mapped_column(default=False)
    is_previous_fill_up_missed: Mapped[bool] = mapped_column(default=False)
    # Set by the app for an imported entry.
    import_id: Mapped[UUID | None]
    import_file_name: Mapped[str | None]
    import_key: Mapped[str | None]


Index(None, DiaryEntry.vehicle_id, DiaryEntry.mileage_km)
