from datetime import timedelta

from sqlalchemy import delete, select, update

from radstand.database import get_current_time
from radstand.devices.service import delete_devices
from radstand.push import expo
from radstand.push.deliveries import log_errors
from radstand.push.models import PushDelivery
from radstand.resources import Resources

RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
# Must exceed the time for which a reminder or an alert stays due, or it would be sent again.
DELIVERY_RETENTION = timedelta(days=30)


async def list_unconfirmed_deliveries(
    resources: Resources, after_ticket_id: str
) -> dict[str, PushDelivery]:
    """Return the next page of deliveries whose receipt is due, by ticket id."""
    now = get_current_time()
    query = (
        select(PushDelivery)
        .where(PushDelivery.ticket_id > after_ticket_id)
        .where(PushDelivery.sent_at.between(now - RECEIPT_LIFETIME, now - RECEIPT_DELAY))
        .order_by(PushDelivery.ticket_id)
        .limit(expo.MAX_RECEIPTS_PER_REQUEST)
    )
    async with resources.session_factory() as session:
        return {str(delivery.ticket_id): delivery for delivery in await session.scalars(query)}


async def apply_receipts(resources: Resources, deliveries: dict[str, PushDelivery]) -> None:
    receipts = await expo.fetch_receipts(resources, list(deliveries))
    log_errors(receipts.values())
    async with resources.session_factory.begin() as session:
        for ticket_id, receipt in receipts.items():
            delivery = deliveries[ticket_id]
            if receipt.error_code == expo.DEVICE_NOT_REGISTERED:
                await delete_devices(
                    session, [delivery.push_token], registered_before=delivery.sent_at
                )
            elif receipt.error_code == expo.MESSAGE_RATE_EXCEEDED:
                # Without its row, the next run sends the notification again.
                await session.execute(delete(PushDelivery).filter_by(ticket_id=ticket_id))
        await session.execute(
            update(PushDelivery).where(PushDelivery.ticket_id.in_(receipts)).values(ticket_id=None)
        )


async def check_push_receipts(resources: Resources) -> None:
    last_ticket_id = ""
    while deliveries := await list_unconfirmed_deliveries(resources, last_ticket_id):
        await apply_receipts(resources, deliveries)
        last_ticket_id = list(deliveries)[-1]


async def delete_expired_deliveries(resources: Resources) -> None:
    min_sent_at = get_current_time() - DELIVERY_RETENTION
    async with resources.session_factory.begin() as session:
        await session.execute(delete(PushDelivery).where(PushDelivery.sent_at < min_sent_at))
