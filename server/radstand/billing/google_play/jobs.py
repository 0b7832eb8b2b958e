import logging
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, or_, select

from radstand.billing.google_play.client import GooglePlayClient, create_client
from radstand.billing.google_play.payloads import VoidedPurchasePage
from radstand.billing.google_play.service import redeem_purchase_token
from radstand.billing.models import Store, StoreRefund, StoreTransaction
from radstand.billing.plans import IS_REFUNDED, IS_SUPERSEDED, build_active_filter
from radstand.billing.service import record_refund
from radstand.database import get_current_time
from radstand.errors import ApiError
from radstand.resources import Resources

logger = logging.getLogger(__name__)

# Google answers for a token until 60 days after its expiry.
TOKEN_RETENTION = timedelta(days=60)
MAX_STATE_AGE = timedelta(hours=6)
CANCELLATION = {"cancellationContext": {"cancellationType": "DEVELOPER_REQUESTED_STOP_PAYMENTS"}}


async def list_transactions(
    resources: Resources, condition: ColumnElement[bool]
) -> Sequence[StoreTransaction]:
    query = select(StoreTransaction).where(StoreTransaction.store == Store.GOOGLE_PLAY, condition)
    async with resources.session_factory() as session:
        return (await session.scalars(query)).all()


def build_refresh_filter() -> ColumnElement[bool]:
    now = get_current_time()
    awaits_renewal = and_(StoreTransaction.expires_at <= now, StoreTransaction.access_ends_at > now)
    return or_(
        and_(StoreTransaction.needs_acknowledgement, ~IS_REFUNDED),
        and_(
            or_(awaits_renewal, StoreTransaction.state_reported_at <= now - MAX_STATE_AGE),
            # A paused subscription can resume later than TOKEN_RETENTION after its last period.
            or_(
                StoreTransaction.expires_at > now - TOKEN_RETENTION,
                StoreTransaction.renewal_plan.is_not(None),
            ),
            ~IS_SUPERSEDED,
        ),
    )


async def refresh_purchases(client: GooglePlayClient) -> None:
    for transaction in await list_transactions(client.resources, build_refresh_filter()):
        token = transaction.subscription_id or transaction.transaction_id
        try:
            await redeem_purchase_token(client, transaction.product_id, token, sender_id=None)
        except ApiError as error:
            logger.warning("Refreshing transaction id=%s failed: %s", transaction.id, error.detail)


async def record_voided_purchases(client: GooglePlayClient) -> None:
    # type=1 includes subscriptions. Without startTime, the list covers the last 30 days.
    params = {"type": "1"}
    while True:
        page = await client.fetch_payload("voidedpurchases", VoidedPurchasePage, params)
        for voided in page.voided_purchases:
            # The entry does not say whether it is a pack or a period, so both ids are stored.
            for transaction_id in filter(None, [voided.purchase_token, voided.order_id]):
                refund = StoreRefund(
                    store=Store.GOOGLE_PLAY,
                    transaction_id=transaction_id,
                    is_reversed=False,
                    reported_at=voided.voided_at,
                )
                await record_refund(client.resources, refund)
        if not page.next_page_token:
            return
        params["token"] = page.next_page_token


def build_duplicate_filter() -> ColumnElement[bool]:
    is_active = build_active_filter()
    is_renewing = and_(StoreTransaction.renewal_plan.is_not(None), ~IS_SUPERSEDED, ~IS_REFUNDED)
    subscriber_ids = select(StoreTransaction.user_id).where(is_active, is_renewing)
    apple_subscriber_ids = subscriber_ids.where(StoreTransaction.store == Store.APP_STORE)
    # A paused or unpaid subscription would resume beside the one that was bought meanwhile.
    is_suspended_duplicate = and_(~is_active, StoreTransaction.user_id.in_(subscriber_ids))
    return and_(
        is_renewing, or_(is_suspended_duplicate, StoreTransaction.user_id.in_(apple_subscriber_ids))
    )


async def cancel_duplicate_subscriptions(client: GooglePlayClient) -> None:
    """Stop Google's renewal for users with a second subscription. Apple has no such call."""
    for period in await list_transactions(client.resources, build_duplicate_filter()):
        token = str(period.subscription_id)
        path = f"subscriptionsv2/tokens/{token}:cancel"
        try:
            await client.send_request("POST", path, json=CANCELLATION)
            await redeem_purchase_token(client, period.product_id, token, sender_id=None)
        except ApiError as error:
            logger.warning("Cancelling transaction id=%s failed: %s", period.id, error.detail)


async def poll_google_play(resources: Resources) -> None:
    if resources.settings.google_play_service_account is None:
        return
    client = await create_client(resources)
    await refresh_purchases(client)
    await record_voided_purchases(client)
    await cancel_duplicate_subscriptions(client)
