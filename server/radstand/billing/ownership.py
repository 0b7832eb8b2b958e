"""Decides which account a purchase belongs to."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.billing.models import StoreTransaction
from radstand.billing.purchase import VerifiedPurchase
from radstand.users.models import User


async def list_related_transactions(
    session: AsyncSession, transaction: StoreTransaction
) -> Sequence[StoreTransaction]:
    """Return the pack, or the periods of a subscription and its predecessor, newest first."""
    if transaction.subscription_id is None:
        return [transaction]
    subscription_ids = [transaction.subscription_id, transaction.replaced_subscription_id]
    query = (
        select(StoreTransaction)
        .where(StoreTransaction.store == transaction.store)
        .where(StoreTransaction.subscription_id.in_(subscription_ids))
        .order_by(StoreTransaction.purchased_at.desc())
    )
    return (await session.scalars(query)).all()


async def find_owner_id(
    session: AsyncSession,
    purchase: VerifiedPurchase,
    related_transactions: Sequence[StoreTransaction],
    sender_id: UUID | None,
) -> UUID | None:
    """Return the buyer, else the subscription's owner, else the sender of the receipt."""
    buyer = await session.get(User, purchase.buyer_id) if purchase.buyer_id else None
    if buyer:
        return buyer.id
    # Only a subscription can move from a deleted account to a new one.
    if purchase.buyer_id and purchase.subscription is None:
        return None
    owner_ids = (related.user_id for related in related_transactions if related.user_id)
    return next(owner_ids, sender_id)
