import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from radstand.versions.models import DriverWritableRow

SEARCH_TEXT_SQL = (
    "lower(coalesce(destination, '') || ' ' || coalesce(reason, '') || ' ' "
    "|| coalesce(partner, '') || ' ' || coalesce(note, ''))"
)


class TripPurpose(StrEnum):
    BUSINESS = auto()
    COMMUTE = auto()
    PRIVATE = auto()


class Trip(DriverWritableRow):
    """One revision of a trip. A correction or cancellation is a further row."""

    __tablename__ = "trips"

    # Deferred: deleting an owner sets two columns to NULL after the vehicle is gone, and the
    # second update would check this key before the cascade has deleted the row.
    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED")
    )
    # The author of revision 0, also if an admin wrote this revision.
    driver_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    date: Mapped[datetime.date]
    start_km: Mapped[int]
    end_km: Mapped[int]
    purpose: Mapped[TripPurpose]
    destination: Mapped[str | None]
    reason: Mapped[str | None]
    partner: Mapped[str | None]
    note: Mapped[str | None]
    # The id of revision 0; None in that row itself.
    original_id: Mapped[UUID | None] = mapped_column(index=True)
    revision: Mapped[int] = mapped_column(default=0)
    revision_reason: Mapped[str | None]
    is_cancellation: Mapped[bool] = mapped_column(default=False)
    # Whether the row counts toward totals: the last revision, unless it is a cancellation.
    # Devices derive it, so changing it needs no new version.
    is_current: Mapped[bool] = mapped_column(default=True)
    received_at: Mapped[datetime.datetime] = mapped_column(server_default=func.now())
    # Stored, because lowering the text of every trip is most of the time of a search.
    search_text: Mapped[str] = mapped_column(
        Computed(SEARCH_TEXT_SQL, persisted=True), deferred=True
    )


Index(None, Trip.vehicle_id, Trip.end_km, postgresql_where=Trip.is_current.expression)
Index(None, Trip.date)
# The next two let the fleet reports sum distances with index-only scans.
Index(
    None,
    Trip.vehicle_id,
    Trip.date,
    postgresql_include=["purpose", "start_km", "end_km"],
    postgresql_where=Trip.is_current.expression,
)
Index(
    None,
    Trip.driver_id,
    Trip.date,
    postgresql_include=["vehicle_id", "start_km", "end_km"],
    postgresql_where=Trip.is_current.expression,
)
