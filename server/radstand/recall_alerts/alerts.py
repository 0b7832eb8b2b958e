from datetime import timedelta

from sqlalchemy import select

from radstand.database import get_current_time
from radstand.devices.models import NotificationKind
from radstand.push.service import EventRow, send_notifications
from radstand.push.texts import PushText
from radstand.recall_alerts.models import IS_OPEN_CAMPAIGN, VehicleCampaign
from radstand.recall_alerts.texts import build_alert_text
from radstand.resources import Resources

ALERT_LIFETIME = timedelta(days=14)


def build_text(row: EventRow) -> PushText:
    return build_alert_text(
        row.event_key, row.source, row.do_not_drive, len(row.vehicle_ids), row.language
    )


async def send_recall_alerts(resources: Resources) -> None:
    new_campaigns = (
        select(VehicleCampaign.vehicle_id, VehicleCampaign.campaign_id.label("event_key"))
        .add_columns(VehicleCampaign.source, VehicleCampaign.do_not_drive)
        .where(VehicleCampaign.is_new, IS_OPEN_CAMPAIGN)
        .where(VehicleCampaign.found_at > get_current_time() - ALERT_LIFETIME)
        .subquery()
    )
    await send_notifications(resources, NotificationKind.RECALL, new_campaigns, build_text)
