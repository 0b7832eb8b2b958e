from enum import StrEnum, auto
from typing import Annotated

from pydantic import StringConstraints

from radstand.schemas import NO_NUL_PATTERN, ApiModel
from radstand.vehicles.models import FuelType

MAX_LISTING_TEXT_LENGTH = 20_000

ListingText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_LISTING_TEXT_LENGTH, pattern=NO_NUL_PATTERN
    ),
]


class Gearbox(StrEnum):
    MANUAL = auto()
    AUTOMATIC = auto()


class CarFacts(ApiModel):
    """What determines a car's market price. It holds neither a price nor the seller's text."""

    make: str
    model: str
    year: int | None
    mileage_km: int | None
    power_kw: int | None
    fuel_type: FuelType | None
    gearbox: Gearbox | None


class Listing(CarFacts):
    asking_price_cents: int
    currency: str
    title: str
    is_damaged: bool
    is_negotiable: bool
    url: str | None
    portal_name: str | None
    country: str | None


class LinkStatus(StrEnum):
    READABLE = auto()
    REFUSED = auto()
    NOT_A_LISTING = auto()
    UNKNOWN_PORTAL = auto()
    NO_LINK = auto()


class LinkInspectionRequest(ApiModel):
    text: ListingText


class LinkInspection(ApiModel):
    status: LinkStatus
    portal_name: str | None
