from typing import Annotated

from fastapi import APIRouter, File

from radstand.auth.dependencies import CurrentUser
from radstand.holiday_checks.schemas import HolidayCheckForm, HolidayCheckResearch
from radstand.holiday_checks.service import run_holiday_check
from radstand.language import RequestLanguage
from radstand.rate_limits.service import enforce_rate_limit
from radstand.recalls.service import RECALL_CHECKS_PER_USER
from radstand.resources import AppResources

router = APIRouter(tags=["analyses"])


@router.post("/ai/holiday")
async def check_holiday_readiness(
    form: Annotated[HolidayCheckForm, File()],
    user: CurrentUser,
    language: RequestLanguage,
    resources: AppResources,
) -> HolidayCheckResearch:
    await enforce_rate_limit(resources, RECALL_CHECKS_PER_USER, str(user.id))
    research = await run_holiday_check(resources, user, form, language)
    return HolidayCheckResearch.model_validate(research)
