from functools import partial
from typing import Annotated

from fastapi import APIRouter, File

from radstand.auth.dependencies import CurrentUser
from radstand.images.service import read_photos
from radstand.language import RequestLanguage
from radstand.research.models import ResearchKind
from radstand.research.paid_analysis import run_paid_analysis
from radstand.research.schemas import PhotoAnalysisForm
from radstand.research.service import describe_vehicle
from radstand.resources import AppResources
from radstand.warning_lights.schemas import WarningLightResearch
from radstand.warning_lights.service import analyze_warning_lights

router = APIRouter(tags=["analyses"])


@router.post("/ai/warning")
async def check_warning_light(
    form: Annotated[PhotoAnalysisForm, File()],
    user: CurrentUser,
    language: RequestLanguage,
    resources: AppResources,
) -> WarningLightResearch:
    photos = await read_photos(form.photos)
    vehicle_description = await describe_vehicle(resources, user.id, form.vehicle_id)
    analyze = partial(analyze_warning_lights, resources, language, photos, vehicle_description)
    research = await run_paid_analysis(resources, user, form, ResearchKind.WARNING_LIGHT, analyze)
    return WarningLightResearch.model_validate(research)
