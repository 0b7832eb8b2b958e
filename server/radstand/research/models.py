from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from radstand.database import Base, CreationTime, UuidPrimaryKey
from radstand.error_codes import ErrorCode
from radstand.users.models import UserForeignKey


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


class Research(Base):
    """One analysis. input holds a link or text, never a photo."""

    __tablename__ = "research"
    __table_args__ = (
        Index("ix_research_pending", "created_at", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    vehicle_id: Mapped[UUID | None]
    kind: Mapped[ResearchKind]
    status: Mapped[ResearchStatus]
    input: Mapped[str]
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    error_code: Mapped[ErrorCode | None]
    credits_spent: Mapped[int]
    created_at: Mapped[CreationTime]
