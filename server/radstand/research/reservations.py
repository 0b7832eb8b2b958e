"""The two transactions of an analysis: reserve its credit, then keep or refund it."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.service import get_accessible_vehicle
from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError, PaymentRequiredError, RateLimitError
from radstand.ledger.models import LedgerEntry, LedgerReason
from radstand.ledger.service import get_balance
from radstand.research.models import Research, ResearchStatus
from radstand.research.service import find_own_research, lock_own_research
from radstand.resources import Resources
from radstand.schemas import ApiModel
from radstand.users.service import lock_user
from radstand.versions.models import Tombstone
from radstand.versions.service import save_rows

# A refunded analysis still costs the operator an AI call.
MAX_REFUNDS_PER_HOUR = 60


def build_ledger_entry(research: Research, reason: LedgerReason) -> LedgerEntry:
    delta = research.credits_spent if reason == LedgerReason.REFUND else -research.credits_spent
    return LedgerEntry(
        user_id=research.user_id, delta=delta, reason=reason, reference_id=research.id
    )


async def charge_credits(session: AsyncSession, research: Research) -> None:
    balance = await get_balance(session, research.user_id)
    if balance < research.credits_spent:
        detail = f"balance={balance} is less than cost={research.credits_spent}"
        raise PaymentRequiredError(ErrorCode.INSUFFICIENT_CREDITS, detail)
    refund_count_query = select(func.count()).where(
        LedgerEntry.user_id == research.user_id,
        LedgerEntry.reason == LedgerReason.REFUND,
        LedgerEntry.created_at > get_current_time() - timedelta(hours=1),
    )
    if (await session.scalars(refund_count_query)).one() >= MAX_REFUNDS_PER_HOUR:
        detail = f"max_refunds_per_hour={MAX_REFUNDS_PER_HOUR} is reached"
        raise RateLimitError(ErrorCode.RATE_LIMITED, detail)
    session.add(build_ledger_entry(research, LedgerReason.ANALYSIS))


async def insert_research(session: AsyncSession, research: Research) -> None:
    detail = f"research_id={research.id} is deleted or belongs to another account"
    if await session.get(Tombstone, (Research.__tablename__, research.id)):
        raise NotFoundError(ErrorCode.NOT_FOUND, detail)
    try:
        await save_rows(session, [research])
    except IntegrityError as error:
        raise NotFoundError(ErrorCode.NOT_FOUND, detail) from error


async def reserve_research(resources: Resources, research: Research) -> Research | None:
    """Charge for research and insert it. If its id is in use, return that record instead."""
    async with resources.session_factory.begin() as session:
        await lock_user(session, research.user_id)
        if existing_research := await find_own_research(session, research.user_id, research.id):
            return existing_research
        if research.vehicle_id:
            await get_accessible_vehicle(session, research.user_id, research.vehicle_id)
        if research.credits_spent:
            await charge_credits(session, research)
        await insert_research(session, research)
        return None


async def settle_research(
    resources: Resources, reserved: Research, outcome: ApiModel | ErrorCode
) -> Research:
    """Store a result, or an error code with the refund. Only the first call has an effect."""
    async with resources.session_factory.begin() as session:
        # The same lock order as in reserve_research prevents a deadlock.
        await lock_user(session, reserved.user_id)
        research = await lock_own_research(session, reserved.user_id, reserved.id)
        if research.status != ResearchStatus.PENDING:
            return research
        if isinstance(outcome, ErrorCode):
            if research.credits_spent:
                session.add(build_ledger_entry(research, LedgerReason.REFUND))
            research.status = ResearchStatus.FAILED
            research.error_code = outcome
            research.credits_spent = 0
        else:
            research.status = ResearchStatus.SUCCEEDED
            research.result = outcome.model_dump(mode="json")
        await save_rows(session, [research])
        return research
