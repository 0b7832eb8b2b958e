from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.credits.schemas import CreditEntry, CreditsPage
from radstand.ledger.models import LedgerEntry
from radstand.ledger.service import get_balance
from radstand.pagination import Page
from radstand.research.models import Research

RESEARCH_KIND = select(Research.kind).where(Research.id == LedgerEntry.reference_id)


async def get_credits_page(session: AsyncSession, user_id: UUID, page: Page) -> CreditsPage:
    """Return the balance and one page of the ledger, newest entry first."""
    belongs_to_user = LedgerEntry.user_id == user_id
    rows = await session.execute(
        select(LedgerEntry.__table__, RESEARCH_KIND.label("research_kind"))
        .where(belongs_to_user)
        .order_by(LedgerEntry.created_at.desc(), LedgerEntry.id)
        .offset(page.offset)
        .limit(page.limit)
    )
    return CreditsPage(
        balance=await get_balance(session, user_id),
        entries=[CreditEntry.model_validate(row) for row in rows],
        total_count=await session.scalar(select(func.count()).where(belongs_to_user)),
    )
