"""PostgreSQL's locks and isolation levels. Each lasts until the session's transaction ends."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_advisory_lock(session: AsyncSession, lock_name: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(lock_name))))


async def begin_snapshot(session: AsyncSession) -> None:
    """Must precede the session's first statement."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
