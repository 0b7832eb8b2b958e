import asyncio
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Form

from radstand.auth.dependencies import CurrentUser
from radstand.diary_imports.schemas import ImportForm, ImportPreview
from radstand.diary_imports.service import build_preview
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.resources import AppResources

router = APIRouter(tags=["diary-imports"])

# The largest accepted file takes seconds of CPU time.
PREVIEWS_PER_USER = RateLimit("previews_per_user", max_requests=60, window=timedelta(hours=1))


@router.post("/diary-imports/preview")
async def preview_diary_import(
    form: Annotated[ImportForm, Form(media_type="multipart/form-data")],
    user: CurrentUser,
    resources: AppResources,
) -> ImportPreview:
    await enforce_rate_limit(resources, PREVIEWS_PER_USER, str(user.id))
    return await asyncio.to_thread(build_preview, await form.file.read(), form)
