from lxml.html import HtmlElement

from radstand.listings.documents import get_items, get_page_props, get_text, get_value
from radstand.listings.draft import ListingDraft
from radstand.listings.errors import NotForSaleError
from radstand.listings.quantities import parse_json_number
from radstand.listings.vocabulary import mentions_damage


def read_willhaben_page(document: HtmlElement) -> ListingDraft | None:
    advert = get_value(get_page_props(document), "advertDetails")
    attributes = {
        get_text(attribute, "name"): get_text(attribute, "values")
        for attribute in get_items(advert, "attributes.attribute")
    }
    if not attributes:
        return None
    price = parse_json_number(attributes.get("PRICE", ""))
    if not price:
        raise NotForSaleError(f"The listing has PRICE={price}")
    return ListingDraft(
        price=price,
        make=attributes.get("CAR_MODEL/MAKE", ""),
        model=attributes.get("CAR_MODEL/MODEL", ""),
        title=get_text(advert, "description"),
        first_registration=attributes.get("YEAR_MODEL", ""),
        mileage=attributes.get("MILEAGE", ""),
        power=f"{attributes.get('ENGINE/EFFECT', '')} kW",
        fuel=attributes.get("ENGINE/FUEL", ""),
        gearbox=attributes.get("TRANSMISSION", ""),
        is_damaged=mentions_damage(attributes.get("MOTOR_CONDITION", "")),
    )
