"""Builds the App Store's transactions and server notifications."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from dev.stand_ins.app_store_signer import DEV_SIGNER
from radstand.billing.app_store.service import STATUS_ACTIVE
from radstand.billing.catalog import get_product
from radstand.database import get_current_time

APP_IDENTITY = {"bundleId": "de.radstand.app", "environment": "Sandbox"}
PERIOD_DURATION = timedelta(days=30)


def convert_to_milliseconds(time: datetime) -> int:
    return int(time.timestamp() * 1000)


def build_transaction(
    product_id: str, buyer_id: UUID, purchased_at: datetime | None = None, **overrides: Any
) -> dict[str, Any]:
    purchased_at = purchased_at or get_current_time()
    transaction_id = f"sample-{uuid4().hex}"
    transaction = {
        **APP_IDENTITY,
        "transactionId": transaction_id,
        "originalTransactionId": transaction_id,
        "productId": product_id,
        "type": "Consumable",
        "quantity": 1,
        "appAccountToken": str(buyer_id),
        "purchaseDate": convert_to_milliseconds(purchased_at),
        "signedDate": convert_to_milliseconds(get_current_time()),
    }
    if get_product(product_id).plan:
        transaction["type"] = "Auto-Renewable Subscription"
        transaction["expiresDate"] = convert_to_milliseconds(purchased_at + PERIOD_DURATION)
    return transaction | overrides


def sign_notification(
    notification_type: str,
    transaction: dict[str, Any],
    signed_at: datetime | None = None,
    status: int = STATUS_ACTIVE,
    **renewal_overrides: Any,
) -> str:
    signed_date = {"signedDate": convert_to_milliseconds(signed_at or get_current_time())}
    data: dict[str, Any] = {
        **APP_IDENTITY,
        "signedTransactionInfo": DEV_SIGNER.sign_payload(transaction | signed_date),
    }
    if "expiresDate" in transaction:
        renewal = {"autoRenewStatus": 1, "autoRenewProductId": transaction["productId"]}
        signed_renewal = DEV_SIGNER.sign_payload(renewal | signed_date | renewal_overrides)
        data |= {"status": status, "signedRenewalInfo": signed_renewal}
    return DEV_SIGNER.sign_payload(
        {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "data": data,
            **signed_date,
        }
    )
