"""Finds the offers that a listing can be compared with."""

import re
from collections.abc import Awaitable, Callable

from radstand.listings.links import parse_link
from radstand.listings.schemas import Listing
from radstand.offers.model_names import get_search_names, is_same_model
from radstand.offers.queries import (
    MAX_YEAR_DIFFERENCE,
    OfferQuery,
    build_queries,
    get_comparison_year,
)
from radstand.offers.schemas import Offer
from radstand.vehicles.models import FuelType

SUFFICIENT_OFFER_COUNT = 8
# 9,999 and 22,222 euros are real prices.
PLACEHOLDER_EUROS_PATTERN = re.compile(r"1{3,}|123|1234|12345|123456|1234567|9{6,}")

FetchOffers = Callable[[OfferQuery], Awaitable[list[Offer]]]


def is_same_powertrain(listing: Listing, offer: Offer) -> bool:
    """An e-Golf and a petrol Golf share a name, but not a market."""
    fuel_types = {listing.fuel_type, offer.fuel_type} - {None}
    return FuelType.ELECTRIC not in fuel_types or len(fuel_types) == 1


def is_comparable(listing: Listing, offer: Offer) -> bool:
    year = get_comparison_year(listing)
    return (
        not offer.is_damaged
        and not PLACEHOLDER_EUROS_PATTERN.fullmatch(str(offer.price_cents // 100))
        and (year is None or abs(offer.year - year) <= MAX_YEAR_DIFFERENCE)
        and is_same_powertrain(listing, offer)
    )


def filter_offers(listing: Listing, offers: list[Offer]) -> list[Offer]:
    """Keep each comparable car once. Adverts with equal price, year and mileage are one car."""
    listing_id = parse_link(listing.url).listing_id if listing.url else None
    seen_cars = {(listing.asking_price_cents, get_comparison_year(listing), listing.mileage_km)}
    make, model = get_search_names(listing)
    comparable_offers = []
    for offer in offers:
        car = (offer.price_cents, offer.year, offer.mileage_km)
        is_checked_listing = listing_id is not None and listing_id in offer.url
        if car in seen_cars or is_checked_listing:
            continue
        if is_comparable(listing, offer) and is_same_model(make, model, offer.make, offer.model):
            seen_cars.add(car)
            comparable_offers.append(offer)
    return comparable_offers


async def find_offers(listing: Listing, fetch_offers: FetchOffers) -> list[Offer]:
    """Widen the search until it has given SUFFICIENT_OFFER_COUNT comparable offers."""
    offers: list[Offer] = []
    for query in build_queries(listing):
        offers = filter_offers(listing, offers + await fetch_offers(query))
        if len(offers) >= SUFFICIENT_OFFER_COUNT:
            break
    return offers
