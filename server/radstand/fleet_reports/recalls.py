"""The results of the daily recall check, for the Vehicle row in the enclosing query."""

from sqlalchemy import exists, func, select

from radstand.fleet_reports.columns import build_object_array
from radstand.recall_alerts.models import IS_OPEN_CAMPAIGN, RecallMonitor, VehicleCampaign
from radstand.vehicles.models import Vehicle

# A result for another car is void until the corrected vehicle has been checked.
IS_CURRENT_MONITOR = (
    (RecallMonitor.vehicle_id == Vehicle.id)
    & (RecallMonitor.make == Vehicle.make)
    & (RecallMonitor.model == Vehicle.model)
    & (RecallMonitor.year == Vehicle.year)
)
IS_RECALL_CHECKED = exists().where(IS_CURRENT_MONITOR, RecallMonitor.checked_at.is_not(None))

OPEN_RECALLS = (
    select(VehicleCampaign)
    .join_from(VehicleCampaign, RecallMonitor)
    .where(IS_CURRENT_MONITOR, IS_OPEN_CAMPAIGN, ~Vehicle.is_sold)
)
OPEN_RECALL_COUNT = OPEN_RECALLS.with_only_columns(func.count()).scalar_subquery()
OPEN_RECALL_ARRAY = build_object_array(
    OPEN_RECALLS.order_by(VehicleCampaign.campaign_id),
    campaign_id=VehicleCampaign.campaign_id,
    source=VehicleCampaign.source,
    category=VehicleCampaign.category,
    do_not_drive=VehicleCampaign.do_not_drive,
)
