from enum import StrEnum, auto
from typing import Literal, Self

from pydantic import model_validator

from radstand.research.models import ResearchKind
from radstand.research.schemas import AnalysisForm, CostRange, ModelFacts, ResearchState
from radstand.schemas import ApiModel, ShortText
from radstand.vehicles.schemas import ModelYear


class CommonIssuesForm(AnalysisForm):
    make: ShortText | None = None
    model: ShortText | None = None
    year: ModelYear | None = None
    engine: ShortText | None = None

    @model_validator(mode="after")
    def check_car_is_named(self) -> Self:
        if self.vehicle_id is None and None in {self.make, self.model, self.year}:
            raise ValueError("either vehicleId or all of make, model and year are required")
        return self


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
