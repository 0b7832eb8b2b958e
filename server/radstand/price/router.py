from datetime import timedelta
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from radstand.auth.dependencies import CurrentUser
from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.images.service import read_photos
from radstand.language import RequestLanguage
from radstand.price.schemas import (
    ListingCorrection,
    PriceCheckForm,
    PriceCheckResult,
    PriceResearch,
)
from radstand.price.service import analyze_price, apply_correction
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.research.models import ResearchKind
from radstand.research.paid_analysis import run_paid_analysis
from radstand.research.service import get_own_research, lock_own_research
from radstand.resources import AppResources
from radstand.versions.service import save_rows

router = APIRouter(tags=["price"])

# A correction is free, but can cause a search and an AI call.
CORRECTION_LIMIT = RateLimit("price_corrections", max_requests=20, window=timedelta(hours=1))


@router.post("/ai/price")
async def check_price(
    form: Annotated[PriceCheckForm, File()],
    user: CurrentUser,
    language: RequestLanguage,
    resources: AppResources,
) -> PriceResearch:
    photos = await read_photos(form.photos)
    analyze = partial(analyze_price, resources, language, form.listing_text, photos)
    research = await run_paid_analysis(
        resources, user, form, ResearchKind.PRICE, analyze, form.listing_text
    )
    return PriceResearch.model_validate(research)


@router.put("/research/{research_id}/listing")
async def correct_listing(
    research_id: UUID,
    correction: ListingCorrection,
    user: CurrentUser,
    language: RequestLanguage,
    resources: AppResources,
) -> PriceResearch:
    """Recompute a price check with corrected facts, free of charge."""
    await enforce_rate_limit(resources, CORRECTION_LIMIT, str(user.id))
    async with resources.session_factory.begin() as session:
        research = await get_own_research(session, user.id, research_id)
    if research.kind != ResearchKind.PRICE or research.result is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"research_id={research_id} has no price result")
    stored_result = PriceCheckResult.model_validate(research.result)
    result = await apply_correction(resources, language, stored_result, correction)
    async with resources.session_factory.begin() as session:
        research = await lock_own_research(session, user.id, research_id)
        research.result = result.model_dump(mode="json")
        await save_rows(session, [research])
    return PriceResearch.model_validate(research)
