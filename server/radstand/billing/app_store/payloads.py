"""The parts of Apple's signed payloads that the server reads. Dates are epoch milliseconds."""

from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator

from radstand.schemas import ApiModel


class SignedPayload(ApiModel):
    signed_date: AwareDatetime


class AppIdentity(ApiModel):
    bundle_id: str
    environment: str


class TransactionPayload(SignedPayload, AppIdentity):
    transaction_id: str
    original_transaction_id: str
    product_id: str
    purchase_date: AwareDatetime
    quantity: int = 1
    # An empty string also means that the purchase has no token.
    app_account_token: Annotated[UUID | None, BeforeValidator(lambda value: value or None)] = None
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False


class RenewalPayload(SignedPayload):
    auto_renew_status: bool = False
    auto_renew_product_id: str | None = None
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(AppIdentity):
    app_apple_id: int | None = None
    status: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(SignedPayload):
    notification_type: str
    data: NotificationData | None = None
