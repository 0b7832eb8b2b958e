from uuid import UUID

from fastapi import APIRouter

from radstand.auth.dependencies import CurrentUser
from radstand.research.service import get_own_research
from radstand.research_records.schemas import ResearchRecord
from radstand.resources import DatabaseSession

router = APIRouter(tags=["research"])


@router.get("/research/{research_id}")
async def get_research(
    research_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ResearchRecord:
    research = await get_own_research(session, user.id, research_id)
    return ResearchRecord.model_validate(research, from_attributes=True)
