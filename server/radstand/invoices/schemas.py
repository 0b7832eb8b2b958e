from enum import StrEnum, auto
from typing import Literal

from radstand.diary.models import DiaryCategory, FuelUnit
from radstand.research.models import ResearchKind
from radstand.research.schemas import CostRange, ResearchState
from radstand.schemas import ApiModel
from radstand.versions.schemas import CalendarDate


class InvoiceLineType(StrEnum):
    PART = auto()
    LABOR = auto()
    PAINTWORK = auto()
    OTHER = auto()


class WorkshopType(StrEnum):
    INDEPENDENT = auto()
    BRAND = auto()
    UNKNOWN = auto()


class PriceLevel(StrEnum):
    LOW = auto()
    FAIR = auto()
    HIGH = auto()


class InvoiceRating(StrEnum):
    LOW = auto()
    FAIR = auto()
    QUESTIONABLE = auto()
    HIGH = auto()


class SumCheckType(StrEnum):
    LINE_TOTALS = auto()
    SUBTOTAL = auto()
    VAT = auto()
    TOTAL = auto()


class MarketComparison(ApiModel):
    amount_cents: int
    market_range: CostRange
    level: PriceLevel


class InvoiceLine(ApiModel):
    description: str
    type: InvoiceLineType
    gross_cents: int
    comparison: MarketComparison | None


class HourlyRate(ApiModel):
    """The compared amounts exclude VAT."""

    comparison: MarketComparison
    workshop_type: WorkshopType
    assumed_work_units_per_hour: int | None


class SumCheck(ApiModel):
    type: SumCheckType
    stated_cents: int
    expected_cents: int
    is_correct: bool


class FuelPurchase(ApiModel):
    quantity: float
    unit: FuelUnit
    amount_cents: int


class InvoiceResult(ApiModel):
    title: str
    issuer: str | None
    date: CalendarDate | None
    mileage_km: int | None
    category: DiaryCategory
    currency: str
    total_cents: int
    fuel: FuelPurchase | None
    lines: list[InvoiceLine]
    # Covers only the lines that have a market range.
    comparison: MarketComparison | None
    hourly_rate: HourlyRate | None
    sum_checks: list[SumCheck]
    rating: InvoiceRating | None
    questions: list[str]


class InvoiceResearch(ResearchState):
    kind: Literal[ResearchKind.INVOICE]
    result: InvoiceResult | None
