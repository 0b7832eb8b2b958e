from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from radstand.error_codes import ErrorCode
from radstand.versions.models import UserScopedRow


class ResearchKind(StrEnum):
    SCAN = auto()
    PRICE = auto()
    INVOICE = auto()
    WARNING_LIGHT = auto()
    COMMON_ISSUES = auto()
    HOLIDAY = auto()


class ResearchStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class Research(UserScopedRow):
    """One analysis. input holds a link or text, never a photo."""

    __tablename__ = "research"

    vehicle_id: Mapped[UUID | None]
    kind: Mapped[ResearchKind]
    status: Mapped[ResearchStatus]
    input: Mapped[str]
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    error_code: Mapped[ErrorCode | None]
    credits_spent: Mapped[int]


Index(None, Research.status, Research.created_at)
