import re

from lxml.html import HtmlElement

from radstand.listings.documents import get_text_lines, parse_html, select_text
from radstand.listings.draft import ListingDraft
from radstand.listings.quantities import KW_PER_PS, parse_display_number
from radstand.listings.schemas import Gearbox
from radstand.offers.cards import build_offer
from radstand.offers.model_names import build_slug
from radstand.offers.queries import OfferQuery
from radstand.offers.schemas import Offer
from radstand.vehicle_names.makes import split_make
from radstand.vehicles.models import FuelType

ORIGIN = "https://www.kleinanzeigen.de"
TITLE_POWER_PATTERN = re.compile(r"\b\d{2,3} ?(?:ps|kw)\b", re.IGNORECASE)
MAKE_NAMES = {"DS Automobiles": "DS"}
FUEL_FILTERS: dict[FuelType | None, str] = {
    FuelType.PETROL: "benzin",
    FuelType.DIESEL: "diesel",
    FuelType.ELECTRIC: "elektro",
    FuelType.HYBRID: "hybrid",
}
GEARBOX_FILTERS: dict[Gearbox | None, str] = {
    Gearbox.MANUAL: "manuell",
    Gearbox.AUTOMATIC: "automatik",
}


def build_search_url(query: OfferQuery) -> str:
    make_slug = build_slug(MAKE_NAMES.get(query.make, query.make))
    filters = {
        "ez_i": "%2C".join(map(str, query.years or [])),
        "fuel_s": FUEL_FILTERS.get(query.fuel_type),
        "km_i": "%2C".join(map(str, query.mileages_km or [])),
        "marke_s": make_slug.replace("-", "_"),
        "power_i": "%2C".join(str(round(kw / KW_PER_PS)) for kw in query.powers_kw or []),
        "schaden_s": "nein",
        "shift_s": GEARBOX_FILTERS.get(query.gearbox),
    }
    filter_text = "".join(f"+autos.{name}:{value}" for name, value in filters.items() if value)
    # k0 makes the model a keyword; c216 is the category of cars.
    path = f"/s-autos/{make_slug}/{build_slug(query.model)}/k0c216"
    return f"{ORIGIN}{path}{filter_text}"


def find_line(pattern: str, lines: list[str]) -> str:
    return next((line for line in lines if re.fullmatch(pattern, line)), "")


def read_card(card: HtmlElement, query: OfferQuery) -> Offer | None:
    """Read by text, since class names differ by layout. A former price follows the current one."""
    lines = get_text_lines(card)
    if "Gesuch" in lines:
        return None
    title = select_text(card, ".//h2 | .//h3")
    title_parts = split_make(title)
    draft = ListingDraft(
        price=parse_display_number(find_line(r"[\d.]+ ?€( VB)?", lines)),
        make=title_parts[0].name if title_parts else query.make,
        model=title,
        title=title,
        first_registration=find_line(r"EZ (\d\d/)?\d{4}", lines),
        mileage=find_line(r"[\d.]+ km", lines),
        power=" ".join(TITLE_POWER_PATTERN.findall(title)),
        # A card shows neither fuel nor gearbox; the search has filtered by them.
        fuel=FUEL_FILTERS.get(query.fuel_type, ""),
        gearbox=GEARBOX_FILTERS.get(query.gearbox, ""),
    )
    return build_offer(draft, ORIGIN, card.get("data-href", ""))


def parse_result_page(html: str, query: OfferQuery) -> list[Offer]:
    cards = parse_html(html).xpath("//article[@data-adid]")
    return [offer for card in cards if (offer := read_card(card, query))]
