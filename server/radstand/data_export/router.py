from collections.abc import Iterator
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from radstand.auth.dependencies import CurrentUser
from radstand.data_export import service
from radstand.data_export.archive import generate_zip
from radstand.data_export.schemas import ExportSummary
from radstand.language import RequestLanguage
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/account/export", tags=["account"])

EXPORTS_PER_USER = RateLimit("exports_per_user", max_requests=10, window=timedelta(hours=1))


def create_temporary_directory() -> Iterator[Path]:
    """The directory is deleted once the response has been sent or aborted."""
    with TemporaryDirectory(prefix="radstand-export-") as directory:
        yield Path(directory)


@router.get(
    "", response_class=StreamingResponse, responses={200: {"content": {"application/zip": {}}}}
)
async def export_account_data(
    user: CurrentUser,
    language: RequestLanguage,
    resources: AppResources,
    output_directory: Annotated[Path, Depends(create_temporary_directory)],
) -> StreamingResponse:
    await enforce_rate_limit(resources, EXPORTS_PER_USER, str(user.id))
    paths_by_name = await service.prepare_export_files(resources, user, language, output_directory)
    return StreamingResponse(
        generate_zip(paths_by_name),
        media_type="application/zip",
        headers={
            "Content-Disposition": 'attachment; filename="radstand-export.zip"',
            "Cache-Control": "no-store",
        },
    )


@router.get("/summary")
async def get_export_summary(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> ExportSummary:
    return await service.summarize_export(session, resources.settings, user)
