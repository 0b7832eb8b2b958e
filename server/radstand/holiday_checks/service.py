import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from radstand.common_issues.schemas import CommonIssuesResearch
from radstand.common_issues.service import run_common_issues_analysis
from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import ApiError
from radstand.holiday_checks.schemas import HolidayCheckForm, HolidayCheckResult
from radstand.language import Language
from radstand.recalls.cars import identify_car
from radstand.recalls.schemas import RecallCheck
from radstand.recalls.service import check_car
from radstand.research.models import Research, ResearchKind
from radstand.research.paid_analysis import (
    ANALYSIS_TIMEOUT_SECONDS,
    build_pending_research,
    run_analysis,
)
from radstand.research.schemas import AnalysisForm, ModelFacts
from radstand.research.service import get_model_facts
from radstand.resources import Resources
from radstand.users.models import User

MAX_COMMON_ISSUES_AGE = timedelta(days=30)
# Longer than the deadline of the paid part, which refunds its own credit.
HOLIDAY_TIMEOUT_SECONDS = ANALYSIS_TIMEOUT_SECONDS + 15


async def find_recent_common_issues(
    resources: Resources, user_id: UUID, vehicle_id: UUID, facts: ModelFacts
) -> Research | None:
    # A result for an earlier make, model, year or engine of the vehicle no longer applies.
    identity = facts.model_dump(mode="json", include={"make", "model", "year", "engine"})
    query = select(Research).where(
        Research.user_id == user_id,
        Research.vehicle_id == vehicle_id,
        Research.kind == ResearchKind.COMMON_ISSUES,
        Research.created_at > get_current_time() - MAX_COMMON_ISSUES_AGE,
        Research.result.contains({"vehicle": identity}),
    )
    async with resources.session_factory() as session:
        return (await session.scalars(query.order_by(Research.created_at.desc()))).first()


async def load_common_issues(
    resources: Resources, user: User, form: HolidayCheckForm, language: Language, facts: ModelFacts
) -> CommonIssuesResearch | ErrorCode | None:
    research = await find_recent_common_issues(resources, user.id, form.vehicle_id, facts)
    if research is None and form.may_spend_credit:
        paid_form = AnalysisForm(research_id=uuid4(), vehicle_id=form.vehicle_id)
        try:
            research = await run_common_issues_analysis(resources, user, paid_form, language, facts)
        except ApiError as error:
            return error.code
    return CommonIssuesResearch.model_validate(research) if research else None


async def load_recall_check(resources: Resources, facts: ModelFacts) -> RecallCheck | None:
    try:
        return await check_car(resources, identify_car(facts.make, facts.model, facts.year))
    except ApiError:
        return None


async def run_holiday_check(
    resources: Resources, user: User, form: HolidayCheckForm, language: Language
) -> Research:
    """The record itself is free. New common issues are a paid record of their own."""
    facts = await get_model_facts(resources, user.id, form.vehicle_id)

    async def load_parts() -> HolidayCheckResult:
        recall_check, issues = await asyncio.gather(
            load_recall_check(resources, facts),
            load_common_issues(resources, user, form, language, facts),
        )
        return HolidayCheckResult(
            vehicle=facts,
            recall_check=recall_check,
            common_issues=issues if isinstance(issues, CommonIssuesResearch) else None,
            common_issues_error_code=issues if isinstance(issues, ErrorCode) else None,
        )

    research = build_pending_research(user, form, ResearchKind.HOLIDAY, "", credit_cost=0)
    return await run_analysis(resources, research, load_parts, HOLIDAY_TIMEOUT_SECONDS)
