"""Derives User.plan from the stored periods, so the order of their arrival is irrelevant."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from radstand.billing.catalog import get_product_rank
from radstand.billing.models import StoreRefund, StoreTransaction
from radstand.database import get_current_time
from radstand.users.models import Plan, User

Successor = aliased(StoreTransaction)

IS_SUPERSEDED = exists().where(
    Successor.store == StoreTransaction.store,
    or_(
        Successor.replaced_subscription_id == StoreTransaction.subscription_id,
        and_(
            Successor.subscription_id == StoreTransaction.subscription_id,
            Successor.purchased_at > StoreTransaction.purchased_at,
        ),
    ),
)
IS_REFUNDED = exists().where(
    StoreRefund.store == StoreTransaction.store,
    StoreRefund.transaction_id == StoreTransaction.transaction_id,
    ~StoreRefund.is_reversed,
)


def build_active_filter() -> ColumnElement[bool]:
    return and_(StoreTransaction.access_ends_at > get_current_time(), ~IS_SUPERSEDED, ~IS_REFUNDED)


async def list_active_periods(session: AsyncSession, user_id: UUID) -> Sequence[StoreTransaction]:
    query = select(StoreTransaction).where(
        StoreTransaction.user_id == user_id, build_active_filter()
    )
    return (await session.scalars(query)).all()


async def find_current_period(session: AsyncSession, user_id: UUID) -> StoreTransaction | None:
    """Return the active period with the highest plan."""
    return max(
        await list_active_periods(session, user_id),
        key=lambda period: (get_product_rank(period.product_id), period.purchased_at),
        default=None,
    )


async def update_user_plan(session: AsyncSession, user_id: UUID) -> None:
    period = await find_current_period(session, user_id)
    plan = period.plan if period else Plan.FREE
    await session.execute(update(User).where(User.id == user_id).values(plan=plan))
