from fastapi import APIRouter

from radstand.auth.dependencies import CurrentUser
from radstand.resources import AppResources
from radstand.sync.schemas import SyncRequest, SyncResponse
from radstand.sync.service import exchange_changes

router = APIRouter(tags=["sync"])


@router.post("/sync")
async def sync_records(
    request: SyncRequest, user: CurrentUser, resources: AppResources
) -> SyncResponse:
    return await exchange_changes(resources, user, request)
