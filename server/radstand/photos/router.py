from uuid import UUID

from fastapi import APIRouter, UploadFile, status
from fastapi.responses import FileResponse

from radstand.auth.dependencies import CurrentUser
from radstand.photos.service import find_photo_file, store_photo_file
from radstand.resources import AppResources

router = APIRouter(tags=["photos"])


@router.put("/photos/{photo_id}/file", status_code=status.HTTP_204_NO_CONTENT)
async def upload_photo_file(
    photo_id: UUID, file: UploadFile, user: CurrentUser, resources: AppResources
) -> None:
    await store_photo_file(resources, user.id, photo_id, file)


@router.get("/photos/{photo_id}/file", response_class=FileResponse)
async def download_photo_file(
    photo_id: UUID, user: CurrentUser, resources: AppResources
) -> FileResponse:
    path = await find_photo_file(resources, user.id, photo_id)
    # An HTTP cache would keep a copy after the photo has been deleted.
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": "no-store"})
