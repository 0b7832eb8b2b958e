from lxml.html import HtmlElement

from radstand.listings.documents import get_page_props, get_text, get_value
from radstand.listings.draft import ListingDraft
from radstand.listings.errors import NotForSaleError
from radstand.listings.quantities import parse_json_number


def read_autoscout24_page(document: HtmlElement) -> ListingDraft | None:
    details = get_value(get_page_props(document), "listingDetails")
    if not details:
        return None
    status = get_text(details, "status")
    prices = get_value(details, "prices.public")
    is_on_request = bool(get_value(prices, "onRequestOnly"))
    if status not in ("", "Active") or is_on_request:
        raise NotForSaleError(f"The listing has status={status} and onRequestOnly={is_on_request}")
    vehicle = get_value(details, "vehicle")
    return ListingDraft(
        price=parse_json_number(get_text(prices, "priceRaw")),
        make=get_text(vehicle, "make"),
        model=get_text(vehicle, "model"),
        title=build_title(vehicle),
        first_registration=get_text(vehicle, "firstRegistrationDateRaw"),
        mileage=get_text(vehicle, "mileageInKmRaw"),
        power=f"{get_text(vehicle, 'rawPowerInKw')} kW",
        fuel=get_text(vehicle, "fuelCategory.formatted"),
        gearbox=get_text(vehicle, "transmissionType"),
        country=get_text(details, "location.countryCode"),
        is_damaged=bool(
            get_value(vehicle, "hadAccident")
            or get_value(vehicle, "rawData.condition.damage.isCurrentlyDamaged")
        ),
        is_negotiable=bool(get_value(prices, "negotiable")),
    )


def build_title(vehicle: object) -> str:
    """Join make, model and the seller's version text, which often repeats them."""
    title = get_text(vehicle, "modelVersionInput")
    for name in (get_text(vehicle, "model"), get_text(vehicle, "make")):
        if f" {name}".lower() not in f" {title}".lower():
            title = f"{name} {title}"
    return title
