"""Values a car as the median of the nearest offers, each adjusted to the car's facts."""

import math
import statistics
from dataclasses import dataclass

from radstand.listings.schemas import CarFacts, Gearbox, Listing
from radstand.listings.vocabulary import mentions_sports_version
from radstand.offers.queries import get_comparison_year
from radstand.offers.schemas import Offer
from radstand.price.schemas import ComparableOffer

MIN_COMPARABLE_COUNT = 5
NEAREST_OFFER_COUNT = 11
# An adjusted price this many times above or below the median is a rate, a wreck or a typo.
OUTLIER_FACTOR = 4
MAX_CONFIDENT_SPREAD = 0.25
MAX_CONFIDENT_ADJUSTMENT = 0.25
MAX_CONFIDENT_POWER_RATIO = 1.4

# The change of ln(price) per unit; docs/price-check.md says how they were fitted.
PRICE_EFFECT_PER_YEAR = 0.075
PRICE_EFFECT_PER_KM = -0.07 / 25_000
PRICE_EFFECT_PER_LOG_POWER = 0.47
PRICE_EFFECT_OF_AUTOMATIC = 0.1

# One unit of distance equals one year of age.
KM_PER_DISTANCE_UNIT = 25_000
LOG_POWER_PER_DISTANCE_UNIT = 0.07


@dataclass(frozen=True)
class Valuation:
    """offers is empty if market_price_cents is the AI's estimate."""

    market_price_cents: int
    offers: list[ComparableOffer]


@dataclass(frozen=True)
class Differences:
    """Car minus offer. A fact that either of them lacks counts as equal."""

    years: int
    mileage_km: int
    log_power: float
    automatic_gearbox: int


def subtract_known(minuend: int | None, subtrahend: int | None) -> int:
    return 0 if minuend is None or subtrahend is None else minuend - subtrahend


def is_automatic(car: CarFacts) -> bool | None:
    return None if car.gearbox is None else car.gearbox is Gearbox.AUTOMATIC


def compute_differences(car: CarFacts, offer: CarFacts) -> Differences:
    return Differences(
        years=subtract_known(get_comparison_year(car), offer.year),
        mileage_km=subtract_known(car.mileage_km, offer.mileage_km),
        log_power=math.log(car.power_kw / offer.power_kw) if car.power_kw and offer.power_kw else 0,
        automatic_gearbox=subtract_known(is_automatic(car), is_automatic(offer)),
    )


def compute_distance(car: CarFacts, offer: Offer) -> float:
    differences = compute_differences(car, offer)
    return (
        abs(differences.years)
        + abs(differences.mileage_km) / KM_PER_DISTANCE_UNIT
        + abs(differences.log_power) / LOG_POWER_PER_DISTANCE_UNIT
        # Without this term, an offer that hides its engine would rank as a perfect match.
        + (car.power_kw is not None and offer.power_kw is None)
        + (car.fuel_type is not None and offer.fuel_type != car.fuel_type)
        + (car.gearbox is not None and offer.gearbox != car.gearbox)
    )


def compute_price_factor(car: CarFacts, offer: CarFacts) -> float:
    """Return the car's expected price as a multiple of the offer's."""
    differences = compute_differences(car, offer)
    return math.exp(
        differences.years * PRICE_EFFECT_PER_YEAR
        + differences.mileage_km * PRICE_EFFECT_PER_KM
        + differences.log_power * PRICE_EFFECT_PER_LOG_POWER
        + differences.automatic_gearbox * PRICE_EFFECT_OF_AUTOMATIC
    )


def adjust_offer(car: CarFacts, offer: Offer) -> ComparableOffer:
    adjusted_euros = max(1, round(offer.price_cents / 100 * compute_price_factor(car, offer)))
    return ComparableOffer.model_validate(dict(offer, adjusted_price_cents=adjusted_euros * 100))


def compute_median_price_cents(offers: list[ComparableOffer]) -> int:
    return round(statistics.median(offer.adjusted_price_cents for offer in offers))


def compute_quartiles_cents(offers: list[ComparableOffer]) -> tuple[int, int]:
    prices_cents = [offer.adjusted_price_cents for offer in offers]
    lower_quartile, _, upper_quartile = statistics.quantiles(prices_cents, method="inclusive")
    return round(lower_quartile), round(upper_quartile)


def remove_outliers(offers: list[ComparableOffer]) -> list[ComparableOffer]:
    median_price_cents = compute_median_price_cents(offers)
    return [
        offer
        for offer in offers
        if 1 / OUTLIER_FACTOR <= offer.adjusted_price_cents / median_price_cents <= OUTLIER_FACTOR
    ]


def value_car(car: CarFacts, offers: list[Offer]) -> Valuation | None:
    """Return None with fewer than MIN_COMPARABLE_COUNT usable offers. The nearest is first."""
    if not offers:
        return None
    comparables = remove_outliers([adjust_offer(car, offer) for offer in offers])
    if len(comparables) < MIN_COMPARABLE_COUNT:
        return None
    comparables.sort(key=lambda offer: compute_distance(car, offer))
    nearest_offers = comparables[:NEAREST_OFFER_COUNT]
    return Valuation(compute_median_price_cents(nearest_offers), nearest_offers)


def has_wide_spread(offers: list[ComparableOffer]) -> bool:
    lower_quartile, upper_quartile = compute_quartiles_cents(offers)
    spread = (upper_quartile - lower_quartile) / compute_median_price_cents(offers)
    return spread > MAX_CONFIDENT_SPREAD


def has_large_adjustments(offers: list[ComparableOffer]) -> bool:
    adjustments = [
        abs(math.log(offer.adjusted_price_cents / offer.price_cents)) for offer in offers
    ]
    return statistics.median(adjustments) > MAX_CONFIDENT_ADJUSTMENT


def is_other_engine(car: Listing, offer: Offer) -> bool:
    if car.fuel_type not in (None, offer.fuel_type):
        return True
    if car.power_kw is None:
        return mentions_sports_version(car.title) and not mentions_sports_version(offer.title)
    return abs(compute_differences(car, offer).log_power) > math.log(MAX_CONFIDENT_POWER_RATIO)


def has_other_engines(car: Listing, offers: list[ComparableOffer]) -> bool:
    """Tell whether most offers have an engine whose price the adjustment does not reflect."""
    return sum(is_other_engine(car, offer) for offer in offers) > len(offers) / 2


def has_missing_facts(car: CarFacts) -> bool:
    return get_comparison_year(car) is None or car.mileage_km is None


def has_low_confidence(car: Listing, valuation: Valuation) -> bool:
    return (
        not valuation.offers
        or has_missing_facts(car)
        or has_wide_spread(valuation.offers)
        or has_large_adjustments(valuation.offers)
        or has_other_engines(car, valuation.offers)
    )
