from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.research.models import Research


async def find_own_research(
    session: AsyncSession, user_id: UUID, research_id: UUID
) -> Research | None:
    query = select(Research).where(Research.id == research_id, Research.user_id == user_id)
    return (await session.scalars(query)).one_or_none()


async def get_own_research(session: AsyncSession, user_id: UUID, research_id: UUID) -> Research:
    research = await find_own_research(session, user_id, research_id)
    if research is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"research_id={research_id} does not exist")
    return research
