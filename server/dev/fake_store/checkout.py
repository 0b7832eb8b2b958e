"""Issues the receipt that a store returns for a purchase, an upgrade or a downgrade."""

from uuid import UUID

from dev.stand_ins.app_store import build_transaction, sign_notification
from dev.stand_ins.app_store_signer import DEV_SIGNER
from dev.stand_ins.google_play import GooglePlayStandIn, build_deferred_line_items
from radstand.billing.app_store.service import apply_notification
from radstand.billing.models import Store, StoreTransaction
from radstand.resources import Resources
from radstand.schemas import ApiModel


class Order(ApiModel):
    store: Store
    product_id: str
    account_id: UUID
    is_downgrade: bool = False


async def issue_signed_transaction(
    resources: Resources, order: Order, replaced_period: StoreTransaction | None
) -> str:
    transaction = build_transaction(order.product_id, order.account_id)
    if replaced_period and order.is_downgrade:
        # Apple returns the running transaction, and reports the change only to the server.
        transaction = build_transaction(
            replaced_period.product_id,
            order.account_id,
            replaced_period.purchased_at,
            transactionId=replaced_period.transaction_id,
            originalTransactionId=replaced_period.subscription_id,
        )
        notification = sign_notification(
            "DID_CHANGE_RENEWAL_PREF", transaction, autoRenewProductId=order.product_id
        )
        await apply_notification(resources, notification)
    elif replaced_period:
        transaction["originalTransactionId"] = replaced_period.subscription_id
    return DEV_SIGNER.sign_payload(transaction)


def issue_purchase_token(
    google_play: GooglePlayStandIn, order: Order, replaced_period: StoreTransaction | None
) -> str:
    token = google_play.create_purchase(order.product_id, order.account_id)
    purchase = google_play.purchases[token]
    if replaced_period:
        purchase["linkedPurchaseToken"] = replaced_period.subscription_id
        if order.is_downgrade:
            purchase["lineItems"] = build_deferred_line_items(
                replaced_period.product_id, order.product_id, str(replaced_period.expires_at)
            )
    return token
