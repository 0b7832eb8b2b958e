from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.stand_ins.app_store import PERIOD_DURATION
from radstand.billing.catalog import PRODUCTS
from radstand.billing.models import Store, StoreTransaction
from radstand.billing.service import settle_credits
from radstand.database import get_current_time
from radstand.ledger.models import LedgerEntry, LedgerReason
from radstand.research.models import Research
from radstand.users.models import User

# No store renews a demo subscription, so its access outlasts its period.
ACCESS_DURATION = timedelta(days=3650)
ACCOUNT_AGE = timedelta(days=400)


async def create_demo_subscription(session: AsyncSession, user: User) -> None:
    """Add the App Store subscription that pays for user.plan."""
    product = next(product for product in PRODUCTS if product.plan is user.plan)
    now = get_current_time()
    period = StoreTransaction(
        user_id=user.id,
        store=Store.APP_STORE,
        transaction_id=f"sample-{user.id}",
        subscription_id=f"sample-{user.id}",
        product_id=product.id,
        credit_count=product.credit_count,
        plan=product.plan,
        renewal_plan=product.plan,
        purchased_at=now,
        expires_at=now + PERIOD_DURATION,
        access_ends_at=now + ACCESS_DURATION,
    )
    session.add(period)
    await session.flush()
    await settle_credits(session, period)


async def create_demo_ledger(session: AsyncSession, user: User) -> None:
    """Backdate the signup, and charge one credit for each of the user's analyses."""
    await session.execute(
        update(LedgerEntry)
        .filter_by(user_id=user.id, reason=LedgerReason.SIGNUP)
        .values(created_at=get_current_time() - ACCOUNT_AGE)
    )
    analyses = await session.scalars(select(Research).filter_by(user_id=user.id))
    session.add_all(
        LedgerEntry(
            user_id=user.id,
            delta=-1,
            reason=LedgerReason.ANALYSIS,
            reference_id=analysis.id,
            created_at=analysis.created_at,
        )
        for analysis in analyses
    )
