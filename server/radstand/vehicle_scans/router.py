from functools import partial
from typing import Annotated

from fastapi import APIRouter, File

from radstand.auth.dependencies import CurrentUser
from radstand.images.service import read_photos
from radstand.language import RequestLanguage
from radstand.research.models import ResearchKind
from radstand.research.paid_analysis import run_paid_analysis
from radstand.resources import AppResources
from radstand.vehicle_scans.schemas import ScanForm, ScanResearch
from radstand.vehicle_scans.service import analyze_vehicle_photos, enforce_vehicle_limit

router = APIRouter(tags=["analyses"])


@router.post("/ai/scan")
async def scan_vehicle(
    form: Annotated[ScanForm, File()],
    user: CurrentUser,
    language: RequestLanguage,
    resources: AppResources,
) -> ScanResearch:
    if form.adds_vehicle:
        await enforce_vehicle_limit(resources, user)
    photos = await read_photos(form.photos)
    analyze = partial(analyze_vehicle_photos, resources, language, photos)
    research = await run_paid_analysis(resources, user, form, ResearchKind.SCAN, analyze)
    return ScanResearch.model_validate(research)
