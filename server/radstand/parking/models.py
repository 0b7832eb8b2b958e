from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from radstand.versions.models import UserScopedRow


class ParkingSpot(UserScopedRow):
    """Every stored spot is active: the app deletes a spot that is found or replaced."""

    __tablename__ = "parking_spots"

    # No foreign key: the vehicle may be deleted, or not synced yet.
    vehicle_id: Mapped[UUID | None]
    # Both are None for a note-only spot.
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    # True if the GPS fix was weak or stale.
    is_approximate: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str] = mapped_column(default="")
    saved_at: Mapped[datetime]
