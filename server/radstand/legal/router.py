from fastapi import APIRouter

from radstand.legal_settings import LegalDetails
from radstand.resources import AppResources

router = APIRouter(tags=["legal"])


@router.get("/legal")
async def get_legal_details(resources: AppResources) -> LegalDetails:
    return resources.settings.legal
