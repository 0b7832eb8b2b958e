from datetime import date, timedelta

from sqlalchemy import Subquery, case, func, select

from radstand.database import get_current_time
from radstand.devices.models import NotificationKind
from radstand.german_time import get_german_date
from radstand.push.service import EventRow, send_notifications
from radstand.push.texts import PushText
from radstand.reminders.texts import build_reminder_text
from radstand.resources import Resources
from radstand.vehicles.models import Vehicle

FIRST_LEAD_TIME = timedelta(days=14)
FINAL_LEAD_TIME = timedelta(days=1)
DUE_DATE_COLUMNS = {
    NotificationKind.INSPECTION: Vehicle.inspection_due,
    NotificationKind.INSURANCE: Vehicle.insurance_due,
}


def select_due_reminders(kind: NotificationKind, today: date) -> Subquery:
    """The first reminder stays due until the final one is, and the final one until the due date."""
    due_date = DUE_DATE_COLUMNS[kind]
    stage = case((due_date <= today + FINAL_LEAD_TIME, "final"), else_="first")
    return (
        select(
            Vehicle.id.label("vehicle_id"),
            # With the id in the key, each vehicle gets its own notification.
            func.concat_ws(":", due_date, stage, Vehicle.id).label("event_key"),
            due_date.label("due_date"),
        )
        .where(due_date.between(today, today + FIRST_LEAD_TIME))
        .subquery()
    )


async def send_reminders_of_kind(resources: Resources, kind: NotificationKind) -> None:
    today = get_german_date(get_current_time())

    def build_text(row: EventRow) -> PushText:
        return build_reminder_text(kind, row.due_date, today, row.language)

    await send_notifications(resources, kind, select_due_reminders(kind, today), build_text)


async def send_reminders(resources: Resources) -> None:
    for kind in DUE_DATE_COLUMNS:
        await send_reminders_of_kind(resources, kind)
