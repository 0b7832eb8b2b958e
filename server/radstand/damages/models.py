import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from radstand.versions.models import DriverWritableRow


class DamageArea(StrEnum):
    FRONT = auto()
    REAR = auto()
    LEFT = auto()
    RIGHT = auto()
    GLASS = auto()
    WHEELS = auto()
    INTERIOR = auto()
    OTHER = auto()


class Damage(DriverWritableRow):
    """created_by is the reporter."""

    __tablename__ = "damages"

    date: Mapped[datetime.date]
    area: Mapped[DamageArea]
    description: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    cost_cents: Mapped[int | None]
    is_repaired: Mapped[bool] = mapped_column(default=False)
