from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from radstand.database import Base, UuidPrimaryKey
from radstand.users.models import Plan


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()


class StoreTransaction(Base):
    """One payment: a pack, or one period of a subscription.

    The row outlives its user, so that it is never credited again and a running subscription
    can be restored to a new account.
    """

    __tablename__ = "store_transactions"
    __table_args__ = (UniqueConstraint("store", "transaction_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    store: Mapped[Store]
    # Apple: transactionId. Google: the purchase token of a pack, the order id of a period.
    transaction_id: Mapped[str]
    product_id: Mapped[str]
    credit_count: Mapped[int]
    purchased_at: Mapped[datetime]
    was_credited: Mapped[bool] = mapped_column(default=False)
    needs_acknowledgement: Mapped[bool] = mapped_column(default=False)

    # The remaining columns are null for a pack.
    # Apple: originalTransactionId. Google: the purchase token.
    subscription_id: Mapped[str | None] = mapped_column(index=True)
    replaced_subscription_id: Mapped[str | None] = mapped_column(index=True)
    plan: Mapped[Plan | None]
    renewal_plan: Mapped[Plan | None]
    expires_at: Mapped[datetime | None]
    access_ends_at: Mapped[datetime | None]
    state_reported_at: Mapped[datetime | None]


class StoreRefund(Base):
    """Separate from the transaction, because a refund can arrive before its receipt."""

    __tablename__ = "store_refunds"

    store: Mapped[Store] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    is_reversed: Mapped[bool]
    reported_at: Mapped[datetime]
