"""Turns the values that any reader found into a Listing, by one set of plausibility rules."""

import re
from dataclasses import dataclass
from decimal import Decimal

from radstand.database import get_current_time
from radstand.listings.links import Link
from radstand.listings.price_mentions import is_other_price_in_text, mentions_rate
from radstand.listings.quantities import parse_mileage_km, parse_power_kw, parse_year
from radstand.listings.schemas import Listing
from radstand.listings.vocabulary import (
    is_buy_request,
    is_lease_transfer,
    mentions_damage,
    parse_fuel_type,
    parse_gearbox,
)

MIN_PRICE = 100
MAX_PRICE = 10_000_000
MAX_MONTHLY_RATE = 1500
MAX_LEASED_CAR_AGE_YEARS = 4
MAX_NEW_CAR_MILEAGE_KM = 1000
MIN_YEAR = 1900
MAX_MILEAGE_KM = 2_000_000
MIN_POWER_KW = 4
MAX_POWER_KW = 1000
MAX_NAME_LENGTH = 40
MAX_TITLE_LENGTH = 100


@dataclass(frozen=True)
class ListingDraft:
    """Texts are as the source has them, with their units; an empty text is a missing value."""

    price: Decimal | None
    make: str
    model: str
    currency: str = ""
    title: str = ""
    first_registration: str = ""
    mileage: str = ""
    power: str = ""
    fuel: str = ""
    gearbox: str = ""
    country: str = ""
    is_damaged: bool = False
    is_negotiable: bool = False


def get_max_year() -> int:
    return get_current_time().year + 1


def resolve_year(year: int | None, mileage_km: int | None) -> int | None:
    """A new car has no first registration, and counts as a car of the current year."""
    if year is None and mileage_km is not None and mileage_km <= MAX_NEW_CAR_MILEAGE_KM:
        return get_current_time().year
    return year


def clean_text(text: str, max_length: int) -> str:
    printable_text = "".join(filter(str.isprintable, " ".join(text.split())))
    return printable_text[:max_length].strip()


def keep_in_range(value: int | None, minimum: int, maximum: int) -> int | None:
    return value if value is not None and minimum <= value <= maximum else None


def parse_code(text: str, length: int) -> str | None:
    return text.upper() if re.fullmatch(rf"[A-Za-z]{{{length}}}", text) else None


def is_monthly_rate(price: Decimal, draft: ListingDraft) -> bool:
    """Sellers of a leasing contract put its rate in the price field."""
    year = resolve_year(parse_year(draft.first_registration), parse_mileage_km(draft.mileage))
    is_young = year is not None and get_current_time().year - year <= MAX_LEASED_CAR_AGE_YEARS
    is_damaged = draft.is_damaged or mentions_damage(draft.title)
    return price <= MAX_MONTHLY_RATE and (
        mentions_rate(draft.title) or (is_young and not is_damaged)
    )


def is_cash_price(price: Decimal, draft: ListingDraft) -> bool:
    return (
        MIN_PRICE <= price <= MAX_PRICE
        and not is_monthly_rate(price, draft)
        and not is_lease_transfer(draft.title)
        and not is_other_price_in_text(price, draft.title)
    )


def build_listing(draft: ListingDraft, link: Link | None = None) -> Listing | None:
    """Return None unless the draft offers a named car for a cash price."""
    make = clean_text(draft.make, MAX_NAME_LENGTH)
    model = clean_text(draft.model, MAX_NAME_LENGTH)
    if not make or not model or is_buy_request(draft.title):
        return None
    if draft.price is None or not is_cash_price(draft.price, draft):
        return None
    portal = link.portal if link else None
    return Listing(
        asking_price_cents=round(draft.price * 100),
        currency=parse_code(draft.currency, 3) or (portal.currency if portal else "EUR"),
        make=make,
        model=model,
        title=clean_text(draft.title, MAX_TITLE_LENGTH) or f"{make} {model}",
        year=keep_in_range(parse_year(draft.first_registration), MIN_YEAR, get_max_year()),
        mileage_km=keep_in_range(parse_mileage_km(draft.mileage), 0, MAX_MILEAGE_KM),
        power_kw=keep_in_range(parse_power_kw(draft.power), MIN_POWER_KW, MAX_POWER_KW),
        fuel_type=parse_fuel_type(draft.fuel),
        gearbox=parse_gearbox(draft.gearbox),
        is_damaged=draft.is_damaged or mentions_damage(draft.title),
        is_negotiable=draft.is_negotiable,
        url=link.url if link else None,
        portal_name=portal.name if portal else None,
        country=parse_code(draft.country, 2) or (portal.country if portal else None),
    )
