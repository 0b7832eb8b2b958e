"""Reads the current state of a purchase token."""

from radstand.billing.catalog import get_product
from radstand.billing.errors import InvalidReceiptError
from radstand.billing.google_play.client import GooglePlayClient
from radstand.billing.google_play.payloads import (
    ProductPurchase,
    SubscriptionLineItem,
    SubscriptionPurchase,
)
from radstand.billing.models import Store
from radstand.billing.purchase import SubscriptionState, VerifiedPurchase
from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import ConflictError
from radstand.users.models import Plan

ACTIVE_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


def check_test_purchase(client: GooglePlayClient, test_context: dict[str, object] | None) -> None:
    if test_context is not None and not client.resources.settings.google_play_accept_test_purchases:
        raise InvalidReceiptError("A test purchase requires GOOGLE_PLAY_ACCEPT_TEST_PURCHASES=true")


async def fetch_pack(client: GooglePlayClient, token: str) -> VerifiedPurchase:
    payload = await client.fetch_payload(f"productsv2/tokens/{token}", ProductPurchase)
    check_test_purchase(client, payload.test_purchase_context)
    if payload.state != "PURCHASED":
        is_cancelled = payload.state == "CANCELLED"
        code = ErrorCode.PURCHASE_REFUNDED if is_cancelled else ErrorCode.PURCHASE_PENDING
        raise ConflictError(code, f"The pack has purchase_state={payload.state}")
    item = payload.product_line_item[0]
    offer = item.product_offer_details
    product = get_product(item.product_id)
    return VerifiedPurchase(
        store=Store.GOOGLE_PLAY,
        transaction_id=token,
        product=product,
        credit_count=product.credit_count * offer.quantity,
        purchased_at=get_current_time(),
        buyer_id=payload.buyer_id,
        needs_acknowledgement=offer.consumption_state != "CONSUMPTION_STATE_CONSUMED",
    )


def get_renewal_plan(item: SubscriptionLineItem) -> Plan | None:
    if item.deferred_product_id:
        return get_product(item.deferred_product_id).plan
    return get_product(item.product_id).plan if item.is_renewing else None


async def fetch_subscription(client: GooglePlayClient, token: str) -> VerifiedPurchase:
    requested_at = get_current_time()
    payload = await client.fetch_payload(f"subscriptionsv2/tokens/{token}", SubscriptionPurchase)
    check_test_purchase(client, payload.test_purchase)
    state = payload.subscription_state
    if state == "SUBSCRIPTION_STATE_PENDING":
        raise ConflictError(ErrorCode.PURCHASE_PENDING, f"The subscription has state={state}")
    started_items = {item.expiry_time: item for item in payload.line_items if item.expiry_time}
    if not started_items:
        raise InvalidReceiptError(f"The subscription with state={state} never started")
    expires_at = max(started_items)
    item = started_items[expires_at]
    product = get_product(item.product_id)
    # After a downgrade, the new token first continues the period that the old token paid for.
    is_continued_period = len(started_items) < len(payload.line_items) or item.deferred_product_id
    order_id = None if is_continued_period else item.latest_successful_order_id
    return VerifiedPurchase(
        store=Store.GOOGLE_PLAY,
        transaction_id=order_id or token,
        product=product,
        credit_count=product.credit_count if order_id else 0,
        purchased_at=requested_at,
        buyer_id=payload.buyer_id,
        needs_acknowledgement=payload.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        subscription=SubscriptionState(
            subscription_id=token,
            replaced_subscription_id=payload.linked_purchase_token,
            is_active=state in ACTIVE_STATES,
            expires_at=expires_at,
            renewal_plan=None if state == "SUBSCRIPTION_STATE_EXPIRED" else get_renewal_plan(item),
            reported_at=requested_at,
        ),
    )
