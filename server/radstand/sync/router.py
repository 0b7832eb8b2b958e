from fastapi import APIRouter, Response

from radstand.auth.dependencies import CurrentUser
from radstand.resources import AppResources, DatabaseSession
from radstand.sync.schemas import SyncDigest, SyncRequest, SyncResponse
from radstand.sync.service import exchange_changes
from radstand.sync.spaces import compute_cursor_digest

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_sync_digest(
    response: Response, user: CurrentUser, session: DatabaseSession
) -> SyncDigest:
    response.headers["Cache-Control"] = "no-store"
    cursor_digest = await compute_cursor_digest(session, user.id)
    return SyncDigest(epoch=user.sync_epoch, cursor_digest=cursor_digest)


@router.post("/sync")
async def sync_records(
    request: SyncRequest, user: CurrentUser, resources: AppResources
) -> SyncResponse:
    return await exchange_changes(resources, user, request)
