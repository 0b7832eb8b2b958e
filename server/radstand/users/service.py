from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.users.models import User


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """FOR NO KEY UPDATE still lets other transactions insert rows that refer to the user."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
