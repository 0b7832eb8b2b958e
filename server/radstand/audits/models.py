import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from radstand.versions.models import VehicleScopedRow


class AuditTemplate(StrEnum):
    SAFETY_CHECK = auto()
    DRIVER_CHECK = auto()
    LICENCE_CHECK = auto()
    DRIVER_INSTRUCTION = auto()
    TYRE_CHANGE = auto()
    CHARGING_CABLE = auto()


class AuditPlan(VehicleScopedRow):
    __tablename__ = "audit_plans"

    title: Mapped[str]
    template: Mapped[AuditTemplate | None]
    checklist: Mapped[list[str]] = mapped_column(ARRAY(Text))
    interval_days: Mapped[int]
    next_due: Mapped[datetime.date]


class AuditResult(VehicleScopedRow):
    """Copies the title and checklist, because it outlives an edit or deletion of its plan."""

    __tablename__ = "audit_results"

    plan_id: Mapped[UUID] = mapped_column(index=True)
    title: Mapped[str]
    date: Mapped[datetime.date]
    inspector: Mapped[str | None]
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    is_passed: Mapped[bool]
    note: Mapped[str]
