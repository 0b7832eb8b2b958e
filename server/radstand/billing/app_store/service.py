from dataclasses import replace
from datetime import datetime
from uuid import UUID

from radstand.billing.app_store.payloads import (
    AppIdentity,
    NotificationData,
    NotificationPayload,
    RenewalPayload,
    TransactionPayload,
)
from radstand.billing.app_store.signatures import verify_jws
from radstand.billing.catalog import get_product
from radstand.billing.errors import InvalidReceiptError
from radstand.billing.models import Store, StoreRefund
from radstand.billing.purchase import SubscriptionState, VerifiedPurchase
from radstand.billing.service import record_purchase, record_refund
from radstand.resources import Resources
from radstand.settings import Settings

STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4


def validate_app_identity(settings: Settings, identity: AppIdentity) -> None:
    if identity.bundle_id != settings.store_application_id:
        raise InvalidReceiptError(f"bundle_id={identity.bundle_id} belongs to another app")
    is_accepted_sandbox = identity.environment == "Sandbox" and settings.app_store_accept_sandbox
    if identity.environment != "Production" and not is_accepted_sandbox:
        raise InvalidReceiptError(f"environment={identity.environment} is not accepted")


def validate_notification_data(settings: Settings, data: NotificationData) -> None:
    validate_app_identity(settings, data)
    expected_app_id = settings.app_store_app_id
    if data.environment == "Production" and expected_app_id not in (None, data.app_apple_id):
        raise InvalidReceiptError(f"app_apple_id={data.app_apple_id} belongs to another app")


def verify_transaction(settings: Settings, signed_transaction: str) -> TransactionPayload:
    transaction = verify_jws(settings, signed_transaction, TransactionPayload)
    validate_app_identity(settings, transaction)
    return transaction


def build_initial_state(transaction: TransactionPayload) -> SubscriptionState | None:
    """Return the state at the time of purchase, which any notification overrides."""
    if transaction.expires_date is None:
        return None
    return SubscriptionState(
        subscription_id=transaction.original_transaction_id,
        is_active=not transaction.is_upgraded,
        expires_at=transaction.expires_date,
        renewal_plan=get_product(transaction.product_id).plan,
        reported_at=transaction.purchase_date,
    )


def build_notified_state(
    state: SubscriptionState, renewal: RenewalPayload, status: int | None, signed_at: datetime
) -> SubscriptionState:
    renewal_product_id = renewal.auto_renew_product_id if renewal.auto_renew_status else None
    return replace(
        state,
        is_active=state.is_active and status in (STATUS_ACTIVE, STATUS_GRACE_PERIOD),
        expires_at=max(state.expires_at, renewal.grace_period_expires_date or state.expires_at),
        renewal_plan=get_product(renewal_product_id).plan if renewal_product_id else None,
        reported_at=signed_at,
    )


def build_purchase(
    transaction: TransactionPayload, state: SubscriptionState | None
) -> VerifiedPurchase:
    product = get_product(transaction.product_id)
    return VerifiedPurchase(
        store=Store.APP_STORE,
        transaction_id=transaction.transaction_id,
        product=product,
        credit_count=product.credit_count * transaction.quantity,
        purchased_at=transaction.purchase_date,
        buyer_id=transaction.app_account_token,
        subscription=state,
    )


def build_refund(transaction: TransactionPayload, *, is_reversed: bool) -> StoreRefund:
    return StoreRefund(
        store=Store.APP_STORE,
        transaction_id=transaction.transaction_id,
        is_reversed=is_reversed,
        reported_at=transaction.signed_date,
    )


async def redeem_transaction(resources: Resources, signed_transaction: str, sender_id: UUID) -> int:
    """Return the number of credits added."""
    transaction = verify_transaction(resources.settings, signed_transaction)
    if transaction.revocation_date:
        await record_refund(resources, build_refund(transaction, is_reversed=False))
    purchase = build_purchase(transaction, build_initial_state(transaction))
    return await record_purchase(resources, purchase, sender_id)


async def apply_notification(resources: Resources, signed_payload: str) -> None:
    """Store the transaction and the subscription state that every relevant type carries."""
    settings = resources.settings
    notification = verify_jws(settings, signed_payload, NotificationPayload)
    data = notification.data
    if data is None or data.signed_transaction_info is None:
        return
    validate_notification_data(settings, data)
    transaction = verify_transaction(settings, data.signed_transaction_info)
    state = build_initial_state(transaction)
    if state and data.signed_renewal_info:
        renewal = verify_jws(settings, data.signed_renewal_info, RenewalPayload)
        state = build_notified_state(state, renewal, data.status, notification.signed_date)

    is_reversed = notification.notification_type == "REFUND_REVERSED"
    if transaction.revocation_date or is_reversed:
        await record_refund(resources, build_refund(transaction, is_reversed=is_reversed))
    await record_purchase(resources, build_purchase(transaction, state), sender_id=None)
