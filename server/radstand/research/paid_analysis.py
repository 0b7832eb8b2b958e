"""Runs every analysis: reserve, call out within a deadline, settle."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

from radstand.error_codes import ErrorCode
from radstand.errors import ApiError, ConflictError, ServiceUnavailableError
from radstand.research.models import Research, ResearchKind, ResearchStatus
from radstand.research.reservations import reserve_research, settle_research
from radstand.research.schemas import AnalysisForm
from radstand.resources import Resources
from radstand.schemas import ApiModel
from radstand.users.models import User

logger = logging.getLogger(__name__)

ANALYSIS_COST = 1
ANALYSIS_TIMEOUT_SECONDS = 30

Analysis = Callable[[], Awaitable[ApiModel]]


async def run_with_deadline(analyze: Analysis, timeout_seconds: float) -> ApiModel:
    """Return the result of analyze. Every failure is raised as an ApiError."""
    try:
        async with asyncio.timeout(timeout_seconds):
            return await analyze()
    except ApiError:
        raise
    except TimeoutError as error:
        detail = f"The analysis exceeded timeout_seconds={timeout_seconds}"
        raise ServiceUnavailableError(ErrorCode.ANALYSIS_TIMEOUT, detail) from error
    except Exception as error:
        detail = f"The analysis failed with {type(error).__name__}"
        logger.exception(detail)
        raise ServiceUnavailableError(ErrorCode.ANALYSIS_INTERRUPTED, detail) from error


def build_pending_research(
    user: User, form: AnalysisForm, kind: ResearchKind, input_text: str, credit_cost: int
) -> Research:
    return Research(
        id=form.research_id,
        user_id=user.id,
        created_by=user.id,
        vehicle_id=form.vehicle_id,
        kind=kind,
        status=ResearchStatus.PENDING,
        input=input_text,
        credits_spent=credit_cost,
    )


async def run_analysis(
    resources: Resources, research: Research, analyze: Analysis, timeout_seconds: float
) -> Research:
    """Reserve research and store the result of analyze, or refund it and raise an ApiError.

    A repeated id returns that record in its current state and charges nothing.
    """
    if existing_research := await reserve_research(resources, research):
        if existing_research.kind != research.kind:
            detail = f"research_id={research.id} already has kind={existing_research.kind}"
            raise ConflictError(ErrorCode.INVALID_REQUEST, detail)
        return existing_research
    try:
        result = await run_with_deadline(analyze, timeout_seconds)
    except ApiError as error:
        logger.info("research_id=%s failed with code=%s", research.id, error.code)
        await settle_research(resources, research, error.code)
        raise
    return await settle_research(resources, research, result)


async def run_paid_analysis(
    resources: Resources,
    user: User,
    form: AnalysisForm,
    kind: ResearchKind,
    analyze: Analysis,
    input_text: str = "",
) -> Research:
    research = build_pending_research(user, form, kind, input_text, ANALYSIS_COST)
    return await run_analysis(resources, research, analyze, ANALYSIS_TIMEOUT_SECONDS)
