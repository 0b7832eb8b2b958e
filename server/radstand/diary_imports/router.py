import asyncio
from typing import Annotated

from fastapi import APIRouter, Form

from radstand.auth.dependencies import CurrentUser
from radstand.diary_imports.schemas import ImportForm, ImportPreview
from radstand.diary_imports.service import build_preview

router = APIRouter(tags=["diary-imports"])


@router.post("/diary-imports/preview")
async def preview_diary_import(
    form: Annotated[ImportForm, Form(media_type="multipart/form-data")], _: CurrentUser
) -> ImportPreview:
    return await asyncio.to_thread(build_preview, await form.file.read(), form)
