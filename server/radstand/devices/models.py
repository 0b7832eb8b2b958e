from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from radstand.database import Base
from radstand.language import Language


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class NotificationKind(StrEnum):
    """Each value is also the id of an Android notification channel."""

    INSPECTION = auto()
    INSURANCE = auto()
    RECALL = auto()


class Device(Base):
    """A push token belongs to its session, so signing out unregisters the device."""

    __tablename__ = "devices"

    push_token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    language: Mapped[Language]
    registered_at: Mapped[datetime]


class NotificationSetting(Base):
    """A kind without a row is enabled."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    is_enabled: Mapped[bool]
