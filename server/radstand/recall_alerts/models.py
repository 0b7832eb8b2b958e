from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text, and_, exists
from sqlalchemy.orm import Mapped, mapped_column, relationship

from radstand.database import Base, CreationTime
from radstand.recalls.categories import RecallCategory
from radstand.recalls.models import RecallRepair
from radstand.recalls.schemas import RecallSource


class VehicleCampaign(Base):
    """A campaign that a source has listed for a vehicle."""

    __tablename__ = "vehicle_campaigns"

    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("recall_monitors.vehicle_id", ondelete="CASCADE"), primary_key=True
    )
    campaign_id: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[RecallSource]
    category: Mapped[RecallCategory]
    do_not_drive: Mapped[bool]
    # A campaign that is no longer listed keeps its row, so its return causes no alert.
    is_listed: Mapped[bool]
    # False if the campaign existed when monitoring started.
    is_new: Mapped[bool]
    found_at: Mapped[CreationTime]


class RecallMonitor(Base):
    """The state of a vehicle's daily recall check."""

    __tablename__ = "recall_monitors"

    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), primary_key=True
    )
    # The vehicle's values at the last attempt.
    make: Mapped[str]
    model: Mapped[str]
    year: Mapped[int]
    # The date on which the vehicle was added, or corrected to another car.
    start_date: Mapped[date]
    # The sources that have responded since start_date.
    baseline_sources: Mapped[list[str]] = mapped_column(ARRAY(Text))
    attempted_at: Mapped[datetime]
    results_digest: Mapped[str | None]
    # The last attempt in which both sources responded.
    checked_at: Mapped[datetime | None]

    campaigns: Mapped[list[VehicleCampaign]] = relationship(lazy="raise")


IS_OPEN_CAMPAIGN = and_(
    VehicleCampaign.is_listed,
    ~exists().where(
        RecallRepair.vehicle_id == VehicleCampaign.vehicle_id,
        RecallRepair.campaign_id == VehicleCampaign.campaign_id,
    ),
)
