"""The two transactions of a paid analysis: reserve a credit, then keep or refund it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.credits.models import LedgerEntry, LedgerReason
from radstand.credits.service import get_balance
from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError, PaymentRequiredError, RateLimitError
from radstand.research.models import Research, ResearchStatus
from radstand.research.service import find_own_research, get_own_research
from radstand.resources import Resources
from radstand.schemas import ApiModel
from radstand.users.models import User

ANALYSIS_COST = 1
# A refunded analysis still costs the operator an AI call.
MAX_REFUNDS_PER_HOUR = 60


def build_ledger_entry(research: Research, delta: int, reason: LedgerReason) -> LedgerEntry:
    return LedgerEntry(
        user_id=research.user_id, delta=delta, reason=reason, reference_id=str(research.id)
    )


async def require_spendable_credit(session: AsyncSession, user_id: UUID) -> None:
    balance = await get_balance(session, user_id)
    if balance < ANALYSIS_COST:
        raise PaymentRequiredError(
            ErrorCode.INSUFFICIENT_CREDITS, f"balance={balance} is less than cost={ANALYSIS_COST}"
        )
    refund_count_query = select(func.count()).where(
        LedgerEntry.user_id == user_id,
        LedgerEntry.reason == LedgerReason.REFUND,
        LedgerEntry.created_at > get_current_time() - timedelta(hours=1),
    )
    if (await session.scalars(refund_count_query)).one() >= MAX_REFUNDS_PER_HOUR:
        raise RateLimitError(
            ErrorCode.RATE_LIMITED, f"max_refunds_per_hour={MAX_REFUNDS_PER_HOUR} is reached"
        )


async def reserve_credit(session: AsyncSession, research: Research) -> Research | None:
    """Charge for research and insert it. If its id is in use, return that record instead."""
    await session.execute(
        select(User.id).where(User.id == research.user_id).with_for_update(key_share=True)
    )
    if existing_research := await find_own_research(session, research.user_id, research.id):
        return existing_research
    await require_spendable_credit(session, research.user_id)
    session.add_all([research, build_ledger_entry(research, -ANALYSIS_COST, LedgerReason.ANALYSIS)])
    try:
        await session.flush()
    except IntegrityError as error:
        detail = f"research_id={research.id} is not available to this account"
        raise NotFoundError(ErrorCode.NOT_FOUND, detail) from error
    return None


async def settle_research(
    resources: Resources, research: Research, outcome: ApiModel | ErrorCode
) -> Research:
    """Store a result, or an error code with the refund. Only the first call has an effect."""
    statement = update(Research).where(
        Research.id == research.id, Research.status == ResearchStatus.PENDING
    )
    if isinstance(outcome, ErrorCode):
        statement = statement.values(
            status=ResearchStatus.FAILED, error_code=outcome, credits_spent=0
        )
    else:
        statement = statement.values(
            status=ResearchStatus.SUCCEEDED, result=outcome.model_dump(mode="json")
        )
    async with resources.session_factory.begin() as session:
        was_pending = await session.scalar(statement.returning(Research.id)) is not None
        if was_pending and isinstance(outcome, ErrorCode):
            session.add(build_ledger_entry(research, ANALYSIS_COST, LedgerReason.REFUND))
        return await get_own_research(session, research.user_id, research.id)
