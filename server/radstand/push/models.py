from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from radstand.database import Base
from radstand.devices.models import NotificationKind
from radstand.users.models import UserForeignKey


class PushDelivery(Base):
    """A message that Expo accepted. It outlives the device row, so a sign-in repeats nothing."""

    __tablename__ = "push_deliveries"

    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    event_key: Mapped[str] = mapped_column(primary_key=True)
    push_token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey]
    sent_at: Mapped[datetime]
    # None once the receipt has been read.
    ticket_id: Mapped[str | None] = mapped_column(index=True)
