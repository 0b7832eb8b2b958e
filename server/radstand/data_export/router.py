from datetime import timedelta

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from radstand.auth.dependencies import CurrentUser
from radstand.data_export import service
from radstand.data_export.archive import stream_archive
from radstand.data_export.schemas import ExportSummary
from radstand.language import RequestLanguage
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/account/export", tags=["account"])

EXPORTS_PER_USER = RateLimit("exports_per_user", max_requests=10, window=timedelta(hours=1))


@router.get(
    "", response_class=StreamingResponse, responses={200: {"content": {"application/zip": {}}}}
)
async def export_account_data(
    user: CurrentUser,
    language: RequestLanguage,
    resources: AppResources,
) -> StreamingResponse:
    await enforce_rate_limit(resources, EXPORTS_PER_USER, str(user.id))
    return StreamingResponse(
        stream_archive(resources, user, language),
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
