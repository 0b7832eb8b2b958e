"""The search filters for a listing. None of them depends on its price."""

from dataclasses import dataclass
from typing import NamedTuple

from radstand.listings.draft import resolve_year
from radstand.listings.schemas import CarFacts, Gearbox, Listing
from radstand.offers.model_names import get_search_names
from radstand.vehicles.models import FuelType

MAX_YEAR_DIFFERENCE = 5


class ValueRange(NamedTuple):
    minimum: int
    maximum: int


@dataclass(frozen=True)
class OfferQuery:
    """None leaves a filter unset."""

    make: str
    model: str
    years: ValueRange | None = None
    mileages_km: ValueRange | None = None
    powers_kw: ValueRange | None = None
    fuel_type: FuelType | None = None
    gearbox: Gearbox | None = None


def get_comparison_year(car: CarFacts) -> int | None:
    return resolve_year(car.year, car.mileage_km)


def build_range(value: int | None, min_margin: int, margin_share: float = 0) -> ValueRange | None:
    if value is None:
        return None
    margin = max(min_margin, round(value * margin_share))
    return ValueRange(max(0, value - margin), value + margin)


def build_queries(listing: Listing) -> list[OfferQuery]:
    """Return the distinct queries, from the narrowest to the widest."""
    make, model = get_search_names(listing)
    year = get_comparison_year(listing)
    narrow_query = OfferQuery(
        make,
        model,
        years=build_range(year, min_margin=1),
        mileages_km=build_range(listing.mileage_km, min_margin=20_000, margin_share=0.3),
        powers_kw=build_range(listing.power_kw, min_margin=0, margin_share=0.15),
        fuel_type=listing.fuel_type,
        gearbox=listing.gearbox,
    )
    wider_query = OfferQuery(
        make,
        model,
        years=build_range(year, min_margin=2),
        mileages_km=build_range(listing.mileage_km, min_margin=40_000, margin_share=0.5),
        powers_kw=build_range(listing.power_kw, min_margin=0, margin_share=0.3),
        fuel_type=listing.fuel_type,
    )
    widest_query = OfferQuery(
        make,
        model,
        years=build_range(year, MAX_YEAR_DIFFERENCE),
        fuel_type=FuelType.ELECTRIC if listing.fuel_type is FuelType.ELECTRIC else None,
    )
    return list(dict.fromkeys([narrow_query, wider_query, widest_query]))
