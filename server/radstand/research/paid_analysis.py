"""The one function that runs every paid analysis."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

from radstand.error_codes import ErrorCode
from radstand.errors import ApiError, ServiceUnavailableError
from radstand.research.models import Research, ResearchKind, ResearchStatus
from radstand.research.reservations import ANALYSIS_COST, reserve_credit, settle_research
from radstand.research.schemas import AnalysisForm
from radstand.resources import Resources
from radstand.schemas import ApiModel
from radstand.users.models import User

logger = logging.getLogger(__name__)

ANALYSIS_TIMEOUT_SECONDS = 30

Analysis = Callable[[], Awaitable[ApiModel]]


async def run_with_deadline(analyze: Analysis) -> ApiModel:
    """Return the result of analyze. Every failure is raised as an ApiError."""
    try:
        async with asyncio.timeout(ANALYSIS_TIMEOUT_SECONDS):
            return await analyze()
    except ApiError:
        raise
    except TimeoutError as error:
        detail = f"The analysis exceeded timeout_seconds={ANALYSIS_TIMEOUT_SECONDS}"
        raise ServiceUnavailableError(ErrorCode.ANALYSIS_TIMEOUT, detail) from error
    except Exception as error:
        detail = f"The analysis failed with {type(error).__name__}"
        logger.exception(detail)
        raise ServiceUnavailableError(ErrorCode.ANALYSIS_INTERRUPTED, detail) from error


async def run_paid_analysis(
    resources: Resources,
    user: User,
    form: AnalysisForm,
    kind: ResearchKind,
    analyze: Analysis,
    input_text: str = "",
) -> Research:
    """Charge one credit and store the result of analyze, or refund it and raise an ApiError.

    A repeated research_id returns that record in its current state and charges nothing.
    """
    research = Research(
        id=form.research_id,
        user_id=user.id,
        vehicle_id=form.vehicle_id,
        kind=kind,
        status=ResearchStatus.PENDING,
        input=input_text,
        credits_spent=ANALYSIS_COST,
    )
    async with resources.session_factory.begin() as session:
        if existing_research := await reserve_credit(session, research):
            return existing_research
    try:
        result = await run_with_deadline(analyze)
    except ApiError as error:
        logger.info("Refunding research_id=%s kind=%s code=%s", research.id, kind, error.code)
        await settle_research(resources, research, error.code)
        raise
    return await settle_research(resources, research, result)
