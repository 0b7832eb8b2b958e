from typing import Any
from urllib.parse import urlencode

from radstand.listings.autoscout24 import build_title
from radstand.listings.documents import get_items, get_page_props, get_text, get_value, parse_html
from radstand.listings.draft import ListingDraft
from radstand.listings.quantities import parse_json_number
from radstand.listings.schemas import Gearbox
from radstand.offers.cards import build_offer
from radstand.offers.model_names import build_slug
from radstand.offers.queries import OfferQuery
from radstand.offers.schemas import Offer
from radstand.vehicles.models import FuelType

ORIGIN = "https://www.autoscout24.de"
MAKE_NAMES = {"DS": "DS Automobiles"}
FUEL_CODES = {
    FuelType.PETROL: "B",
    FuelType.DIESEL: "D",
    FuelType.ELECTRIC: "E",
    FuelType.HYBRID: "2,3",
    FuelType.LPG: "L",
    FuelType.CNG: "C",
}
GEARBOX_CODES = {Gearbox.MANUAL: "M", Gearbox.AUTOMATIC: "A"}
FIXED_PARAMETERS = {"atype": "C", "cy": "D", "damaged_listing": "exclude", "sort": "standard"}


def build_search_url(query: OfferQuery) -> str:
    parameters: dict[str, str | int] = dict(FIXED_PARAMETERS)
    ranges = {"freg": query.years, "km": query.mileages_km, "power": query.powers_kw}
    for prefix, value_range in ranges.items():
        if value_range:
            parameters[f"{prefix}from"], parameters[f"{prefix}to"] = value_range
    if query.fuel_type in FUEL_CODES:
        parameters["fuel"] = FUEL_CODES[query.fuel_type]
    if query.gearbox:
        parameters["gear"] = GEARBOX_CODES[query.gearbox]
    path = f"/lst/{build_slug(MAKE_NAMES.get(query.make, query.make))}/{build_slug(query.model)}"
    return f"{ORIGIN}{path}?{urlencode(parameters)}"


def read_card(card: Any) -> Offer | None:
    details = {
        get_text(detail, "iconName"): get_text(detail, "data")
        for detail in get_items(card, "vehicleDetails")
    }
    draft = ListingDraft(
        price=parse_json_number(get_text(card, "tracking.price")),
        make=get_text(card, "vehicle.make"),
        model=get_text(card, "vehicle.model"),
        title=build_title(get_value(card, "vehicle")),
        first_registration=get_text(card, "tracking.firstRegistration"),
        mileage=get_text(card, "tracking.mileage"),
        power=details.get("speedometer", ""),
        fuel=get_text(card, "vehicle.fuel"),
        gearbox=get_text(card, "vehicle.transmission"),
        is_damaged=bool(get_value(card, "vehicle.isCurrentlyDamaged")),
    )
    return build_offer(draft, ORIGIN, get_text(card, "url"))


def parse_result_page(html: str, _: OfferQuery) -> list[Offer]:
    cards = get_items(get_page_props(parse_html(html)), "listings")
    return [offer for card in cards if (offer := read_card(card))]
