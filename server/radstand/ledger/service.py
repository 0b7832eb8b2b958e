from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.ledger.models import LedgerEntry


async def get_balance(session: AsyncSession, user_id: UUID) -> int:
    query = select(func.sum(LedgerEntry.delta)).where(LedgerEntry.user_id == user_id)
    return await session.scalar(query) or 0
