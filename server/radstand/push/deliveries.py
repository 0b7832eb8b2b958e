"""Sends one batch of notifications and records Expo's tickets."""

import asyncio
import logging
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Insert, bindparam, column, func, insert, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.database import get_current_time
from radstand.devices.models import NotificationKind
from radstand.devices.service import delete_devices
from radstand.push import expo
from radstand.push.models import PushDelivery
from radstand.push.texts import PushText
from radstand.resources import Resources
from radstand.users.models import User
from radstand.vehicles.models import Vehicle

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Notification:
    # The text names the first vehicle, and a tap opens it.
    vehicle_ids: tuple[UUID, ...]
    kind: NotificationKind
    event_key: str
    user_id: UUID
    push_token: str
    text: PushText


def build_message(notification: Notification) -> expo.PushMessage:
    return expo.PushMessage(
        to=notification.push_token,
        title=notification.text.title,
        body=notification.text.body,
        data={"vehicleId": str(notification.vehicle_ids[0])},
        channel_id=notification.kind,
    )


async def deliver_batch(resources: Resources, batch: list[Notification]) -> None:
    sent_at = get_current_time()
    try:
        tickets = await expo.send_messages(resources, list(map(build_message, batch)))
    except expo.RejectedRequestError as error:
        logger.error("%s", error)
        # One token of another Expo project must not block the rest of its batch.
        if error.has_mixed_projects and len(batch) > 1:
            for notification in batch:
                await deliver_batch(resources, [notification])
        return
    log_errors(tickets)
    async with resources.session_factory.begin() as session:
        await record_tickets(session, dict(zip(batch, tickets, strict=True)), sent_at)
    await asyncio.sleep(len(batch) / resources.settings.expo_messages_per_second)


def log_errors(results: Iterable[expo.PushResult]) -> None:
    if counts := Counter(result.error_code for result in results if result.status == "error"):
        logger.warning("Expo reported error_counts=%s", dict(counts))


@cache
def build_delivery_insert() -> Insert:
    """Insert the records parameter, except rows whose user or vehicle was deleted meanwhile."""
    columns = [column(item.name, item.type) for item in PushDelivery.__table__.columns]
    rows = (
        func.jsonb_to_recordset(bindparam("records", type_=JSONB))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    insertable_rows = (
        select(rows)
        .join(User, User.id == rows.c.user_id)
        .join(Vehicle, Vehicle.id == rows.c.vehicle_id)
        .with_for_update(of=[User, Vehicle], read=True, key_share=True)
    )
    return insert(PushDelivery).from_select(rows.c.keys(), insertable_rows)


async def record_tickets(
    session: AsyncSession, tickets: dict[Notification, expo.PushResult], sent_at: datetime
) -> None:
    """A notification whose ticket is an error gets no row, so the next run sends it again."""
    records = [
        {
            "vehicle_id": str(vehicle_id),
            "kind": notification.kind,
            "event_key": notification.event_key,
            "push_token": notification.push_token,
            "user_id": str(notification.user_id),
            "sent_at": sent_at.isoformat(),
            "ticket_id": ticket.id,
        }
        for notification, ticket in tickets.items()
        if ticket.status == "ok"
        for vehicle_id in notification.vehicle_ids
    ]
    connection = await session.connection()
    await connection.execute(build_delivery_insert(), {"records": records})
    unregistered_tokens = [
        notification.push_token
        for notification, ticket in tickets.items()
        if ticket.error_code == expo.DEVICE_NOT_REGISTERED
    ]
    if unregistered_tokens:
        await delete_devices(session, unregistered_tokens, registered_before=sent_at)
