from fastapi import APIRouter

from radstand.auth.dependencies import CurrentUser
from radstand.listings.links import inspect_text
from radstand.listings.schemas import LinkInspection, LinkInspectionRequest

router = APIRouter(tags=["listings"])


@router.post("/listings/inspect-link")
async def inspect_link(body: LinkInspectionRequest, _: CurrentUser) -> LinkInspection:
    """Look the text's link up in the portal table. Free, and fetches nothing."""
    return inspect_text(body.text)
