from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.service import get_accessible_vehicle
from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.research.models import Research
from radstand.research.schemas import ModelFacts
from radstand.resources import Resources
from radstand.versions.service import lock_counters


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


async def lock_own_research(session: AsyncSession, user_id: UUID, research_id: UUID) -> Research:
    """Return the record for save_rows. No other transaction can change or delete it meanwhile."""
    await lock_counters(session, [user_id])
    return await get_own_research(session, user_id, research_id)


async def get_model_facts(resources: Resources, user_id: UUID, vehicle_id: UUID) -> ModelFacts:
    async with resources.session_factory() as session:
        return ModelFacts.model_validate(await get_accessible_vehicle(session, user_id, vehicle_id))


async def describe_vehicle(resources: Resources, user_id: UUID, vehicle_id: UUID | None) -> str:
    """Return the text that tells the AI which car is meant; it has no VIN or plate."""
    if vehicle_id is None:
        return ""
    return (await get_model_facts(resources, user_id, vehicle_id)).to_prompt_text()
