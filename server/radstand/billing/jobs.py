from sqlalchemy import and_, func, select

from radstand.billing.models import StoreTransaction
from radstand.billing.plans import build_active_filter, update_user_plan
from radstand.billing.service import lock_billing
from radstand.resources import Resources
from radstand.users.models import Plan, User


async def expire_plans(resources: Resources) -> None:
    """End the plans whose last period has run out, also if the store never reported it."""
    grants_current_plan = and_(build_active_filter(), StoreTransaction.plan == User.plan)
    query = (
        select(User.id)
        .join(StoreTransaction)
        .where(User.plan != Plan.FREE, StoreTransaction.plan.is_not(None))
        .group_by(User.id)
        .having(func.count().filter(grants_current_plan) == 0)
    )
    async with resources.session_factory.begin() as session:
        await lock_billing(session)
        for user_id in await session.scalars(query):
            await update_user_plan(session, user_id)
