from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from radstand.versions.models import VehicleScopedRow


class MaintenanceTemplate(StrEnum):
    OIL = auto()
    SERVICE = auto()
    BRAKE_FLUID = auto()
    TYRES = auto()
    CABIN_FILTER = auto()
    AIR_CONDITIONING = auto()
    SPARK_PLUGS = auto()
    TIMING_BELT = auto()


class MaintenanceStatus(StrEnum):
    OPEN = auto()
    PLANNED = auto()
    DONE = auto()


class VisitStatus(StrEnum):
    """A proposed visit is not stored: the app derives it from the open items."""

    BOOKED = auto()
    DONE = auto()


class MaintenanceItem(VehicleScopedRow):
    __tablename__ = "maintenance_items"

    title: Mapped[str]
    template: Mapped[MaintenanceTemplate | None]
    due_date: Mapped[date | None]
    due_km: Mapped[int | None]
    interval_months: Mapped[int | None]
    interval_km: Mapped[int | None]
    # Whether interval_months counts from due_date instead of completed_date.
    has_fixed_schedule: Mapped[bool] = mapped_column(default=False)
    status: Mapped[MaintenanceStatus] = mapped_column(default=MaintenanceStatus.OPEN)
    visit_id: Mapped[UUID | None]
    completed_date: Mapped[date | None]
    completed_km: Mapped[int | None]


class WorkshopVisit(VehicleScopedRow):
    __tablename__ = "workshop_visits"

    status: Mapped[VisitStatus]
    planned_date: Mapped[date]
    workshop_name: Mapped[str | None]
