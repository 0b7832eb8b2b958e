from enum import StrEnum, auto
from typing import Literal, Self

from fastapi import UploadFile
from pydantic import Field, field_validator, model_validator

from radstand.listings.draft import MAX_MILEAGE_KM, MAX_PRICE, MIN_PRICE, MIN_YEAR, get_max_year
from radstand.listings.schemas import Listing, ListingText
from radstand.offers.schemas import Offer
from radstand.research.models import ResearchKind
from radstand.research.schemas import MAX_PHOTO_COUNT, AnalysisForm, CostRange, ResearchState
from radstand.schemas import ApiModel


class PriceCheckForm(AnalysisForm):
    """listing_text is a link, share text with a link, or an advert. Photos take precedence."""

    listing_text: ListingText = ""
    photos: list[UploadFile] = Field(default=[], max_length=MAX_PHOTO_COUNT)

    @model_validator(mode="after")
    def require_input(self) -> Self:
        if not self.listing_text and not self.photos:
            raise ValueError("listingText and photos are both empty")
        return self


class ListingCorrection(ApiModel):
    asking_price_cents: int = Field(ge=MIN_PRICE * 100, le=MAX_PRICE * 100)
    year: int | None = Field(ge=MIN_YEAR)
    mileage_km: int | None = Field(ge=0, le=MAX_MILEAGE_KM)

    @field_validator("year")
    @classmethod
    def reject_future_year(cls, year: int | None) -> int | None:
        if year is not None and year > get_max_year():
            raise ValueError(f"year={year} exceeds max_year={get_max_year()}")
        return year


class PriceVerdict(StrEnum):
    BARGAIN = auto()
    FAIR = auto()
    TOO_EXPENSIVE = auto()


class PriceBasis(StrEnum):
    OFFERS = auto()
    AI_ESTIMATE = auto()


class ComparableOffer(Offer):
    """adjusted_price_cents is the offer's price at the checked car's age, mileage and power."""

    adjusted_price_cents: int


class Negotiation(ApiModel):
    opening_offer_cents: int
    target_cents: int
    limit_cents: int


class PriceCheckResult(ApiModel):
    """With the basis ai_estimate, median_price_cents is null and offers is empty."""

    listing: Listing
    verdict: PriceVerdict
    basis: PriceBasis
    median_price_cents: int | None
    market_price_cents: int
    fair_range: CostRange
    has_low_confidence: bool
    has_missing_facts: bool
    is_suspiciously_cheap: bool
    offers: list[ComparableOffer]
    reasoning: list[str]
    negotiation: Negotiation
    seller_message: str
    seller_questions: list[str]


class PriceResearch(ResearchState):
    kind: Literal[ResearchKind.PRICE]
    result: PriceCheckResult | None
