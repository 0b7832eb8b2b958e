from functools import partial
from typing import Annotated

from fastapi import APIRouter, File

from radstand.auth.dependencies import CurrentUser
from radstand.images.service import read_photos
from radstand.invoices.schemas import InvoiceResearch
from radstand.invoices.service import analyze_invoice
from radstand.language import RequestLanguage
from radstand.research.models import ResearchKind
from radstand.research.paid_analysis import run_paid_analysis
from radstand.research.schemas import PhotoAnalysisForm
from radstand.research.service import describe_vehicle
from radstand.resources import AppResources

router = APIRouter(tags=["analyses"])


@router.post("/ai/invoice")
async def check_invoice(
    form: Annotated[PhotoAnalysisForm, File()],
    user: CurrentUser,
    language: RequestLanguage,
    resources: AppResources,
) -> InvoiceResearch:
    photos = await read_photos(form.photos)
    vehicle_description = await describe_vehicle(resources, user.id, form.vehicle_id)
    analyze = partial(analyze_invoice, resources, language, photos, vehicle_description)
    research = await run_paid_analysis(resources, user, form, ResearchKind.INVOICE, analyze)
    return InvoiceResearch.model_validate(research)
