from functools import partial

from radstand.ai.client import request_reply
from radstand.common_issues.prompt import COMMON_ISSUES_PROMPT, CommonIssuesReply, IssueReply
from radstand.common_issues.schemas import (
    CommonIssue,
    CommonIssuesResult,
    IssueSeverity,
    MileageRange,
)
from radstand.error_codes import ErrorCode
from radstand.errors import InvalidInputError
from radstand.language import Language
from radstand.research.models import Research, ResearchKind
from radstand.research.paid_analysis import run_paid_analysis
from radstand.research.schemas import AnalysisForm, CostRange, ModelFacts
from radstand.resources import Resources
from radstand.users.models import User


def build_mileage_range(reply: IssueReply) -> MileageRange | None:
    if reply.min_mileage_km is None or not reply.max_mileage_km:
        return None
    min_km, max_km = sorted([reply.min_mileage_km, reply.max_mileage_km])
    return MileageRange(min_km=min_km, max_km=max_km)


def build_issue(reply: IssueReply) -> CommonIssue:
    return CommonIssue(
        title=reply.title,
        severity=reply.severity,
        symptoms=reply.symptoms,
        inspection_tip=reply.inspection_tip,
        typical_mileage=build_mileage_range(reply),
        repair_cost=CostRange.from_euros(reply.min_cost_euros, reply.max_cost_euros),
    )


def build_common_issues_result(reply: CommonIssuesReply, facts: ModelFacts) -> CommonIssuesResult:
    if not reply.is_known_model:
        detail = f"make={facts.make} model={facts.model} year={facts.year} is unknown to the AI"
        raise InvalidInputError(ErrorCode.MODEL_NOT_RECOGNIZED, detail)
    issues = sorted(reply.issues, key=lambda issue: list(IssueSeverity).index(issue.severity))
    return CommonIssuesResult(
        vehicle=facts,
        reliability=reply.reliability,
        summary=reply.summary,
        issues=[build_issue(issue) for issue in issues],
        buyer_advice=reply.buyer_advice,
    )


async def analyze_common_issues(
    resources: Resources, language: Language, facts: ModelFacts
) -> CommonIssuesResult:
    reply = await request_reply(resources, COMMON_ISSUES_PROMPT, language, facts.to_prompt_text())
    return build_common_issues_result(reply, facts)


async def run_common_issues_analysis(
    resources: Resources, user: User, form: AnalysisForm, language: Language, facts: ModelFacts
) -> Research:
    return await run_paid_analysis(
        resources,
        user,
        form,
        ResearchKind.COMMON_ISSUES,
        partial(analyze_common_issues, resources, language, facts),
        input_text=f"{facts.make} {facts.model} {facts.year}",
    )
