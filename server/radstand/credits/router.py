from fastapi import APIRouter

from radstand.auth.dependencies import CurrentUser
from radstand.credits.schemas import CreditsPage
from radstand.credits.service import get_credits_page
from radstand.pagination import RequestedPage
from radstand.resources import DatabaseSession

router = APIRouter(tags=["credits"])


@router.get("/credits")
async def get_credits(
    user: CurrentUser, page: RequestedPage, session: DatabaseSession
) -> CreditsPage:
    return await get_credits_page(session, user.id, page)
