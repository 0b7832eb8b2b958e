"""A store's verified statement about a purchase, in a form that both stores share."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from radstand.billing.models import Store
from radstand.billing.schemas import Product
from radstand.users.models import Plan

# Keeps the plan between the end of a period and the store's report of the renewal.
RENEWAL_TOLERANCE = timedelta(days=1)


@dataclass(frozen=True)
class SubscriptionState:
    subscription_id: str
    is_active: bool
    expires_at: datetime
    renewal_plan: Plan | None
    reported_at: datetime
    replaced_subscription_id: str | None = None

    @property
    def access_ends_at(self) -> datetime:
        if not self.is_active:
            return min(self.expires_at, self.reported_at)
        return self.expires_at + RENEWAL_TOLERANCE if self.renewal_plan else self.expires_at


@dataclass(frozen=True)
class VerifiedPurchase:
    store: Store
    transaction_id: str
    product: Product
    credit_count: int
    purchased_at: datetime
    # None for a purchase made outside the app, such as a redeemed code.
    buyer_id: UUID | None
    subscription: SubscriptionState | None = None
    needs_acknowledgement: bool = False
