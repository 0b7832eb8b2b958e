from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import Field

from radstand.research.models import ResearchKind
from radstand.research.schemas import AnalysisForm, CostRange, ResearchState
from radstand.schemas import ApiModel, ShortText

ModelYear = Annotated[int, Field(ge=1886, le=2100)]


class CommonIssuesForm(AnalysisForm):
    """Names a car by make, model and year, or by vehicle_id."""

    make: ShortText | None = None
    model: ShortText | None = None
    year: ModelYear | None = None
    engine: ShortText | None = None


class ModelFacts(ApiModel):
    make: str
    model: str
    year: int
    engine: str | None


class IssueSeverity(StrEnum):
    """Ordered from most to least severe."""

    HIGH = auto()
    MEDIUM = auto()
    LOW = auto()


class Reliability(StrEnum):
    GOOD = auto()
    AVERAGE = auto()
    POOR = auto()


class MileageRange(ApiModel):
    min_km: int
    max_km: int


class CommonIssue(ApiModel):
    title: str
    severity: IssueSeverity
    symptoms: str
    inspection_tip: str
    typical_mileage: MileageRange | None
    repair_cost: CostRange | None


class CommonIssuesResult(ApiModel):
    vehicle: ModelFacts
    reliability: Reliability
    summary: str
    issues: list[CommonIssue]
    buyer_advice: list[str]


class CommonIssuesResearch(ResearchState):
    kind: Literal[ResearchKind.COMMON_ISSUES]
    result: CommonIssuesResult | None
