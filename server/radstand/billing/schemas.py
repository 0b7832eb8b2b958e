from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from radstand.billing.models import Store
from radstand.schemas import ApiModel, ShortText
from radstand.users.models import Plan

# The alphabet of a JWS and of a purchase token, which becomes one segment of a URL path.
StoreToken = Annotated[
    str, StringConstraints(max_length=50_000, pattern=r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$")
]


class Product(ApiModel):
    """A monthly plan, or a credit pack if plan is null."""

    id: str
    credit_count: int
    plan: Plan | None


class Subscription(ApiModel):
    """renewal_plan is the plan of the next period, and null after a cancellation."""

    store: Store
    product_id: str
    plan: Plan
    renewal_plan: Plan | None
    expires_at: datetime


class BillingOverview(ApiModel):
    products: list[Product]
    subscription: Subscription | None


class StoreReceipt(ApiModel):
    """receipt is Apple's signed transaction or Google's purchase token."""

    store: Store
    product_id: ShortText
    receipt: StoreToken


class ReceiptConfirmation(ApiModel):
    """added_credit_count is 0 if the purchase had been credited before."""

    added_credit_count: int


class AppStoreNotification(ApiModel):
    signed_payload: StoreToken
