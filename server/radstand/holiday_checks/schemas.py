from typing import Literal
from uuid import UUID

from radstand.common_issues.schemas import CommonIssuesResearch
from radstand.error_codes import ErrorCode
from radstand.recalls.schemas import RecallCheck
from radstand.research.models import ResearchKind
from radstand.research.schemas import AnalysisForm, ModelFacts, ResearchState
from radstand.schemas import ApiModel


class HolidayCheckForm(AnalysisForm):
    vehicle_id: UUID
    # False if the user has confirmed a free check, which then never charges.
    may_spend_credit: bool = False


class HolidayCheckResult(ApiModel):
    """The parts that need the server. A part that failed or was not paid for is null."""

    vehicle: ModelFacts
    recall_check: RecallCheck | None
    common_issues: CommonIssuesResearch | None
    common_issues_error_code: ErrorCode | None


class HolidayCheckResearch(ResearchState):
    kind: Literal[ResearchKind.HOLIDAY]
    result: HolidayCheckResult | None
