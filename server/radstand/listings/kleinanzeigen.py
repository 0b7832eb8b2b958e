"""Reads both layouts of Kleinanzeigen; which one a request gets differs between visitors."""

import re
from decimal import Decimal
from typing import Any

from lxml.html import HtmlElement

from radstand.listings.documents import get_items, get_text, get_value, parse_json, select_text
from radstand.listings.draft import ListingDraft
from radstand.listings.errors import NotForSaleError
from radstand.listings.quantities import parse_display_number, parse_json_number
from radstand.listings.titles import split_title

NOT_FOR_SALE_FLAG_PATTERN = re.compile(r"(showDeletedVeil|adExpired|isWantedAdType)\"?\s*:\s*true")
# Such as "Weitere BMW", which the portal lists for a model outside its catalogue.
CATCH_ALL_NAME_PATTERN = re.compile(r"^(Weitere|Andere|Sonstige)\b.*")


def unwrap_astro_value(value: Any) -> Any:
    """Astro serialises a value as [0, value] and a list as [1, [...]]."""
    match value:
        case [1, list(items)]:
            return [unwrap_astro_value(item) for item in items]
        case [0, content]:
            return unwrap_astro_value(content)
        case [0]:
            return None
        case dict():
            return {key: unwrap_astro_value(item) for key, item in value.items()}
    return value


def build_draft(
    title: str, price: Decimal | None, is_negotiable: bool, attributes: dict[str, str]
) -> ListingDraft:
    if not price:
        raise NotForSaleError(f"The listing has price={price}")
    title_make, title_model = split_title(title)
    return ListingDraft(
        price=price,
        make=CATCH_ALL_NAME_PATTERN.sub("", attributes.get("Marke", "")) or title_make,
        model=CATCH_ALL_NAME_PATTERN.sub("", attributes.get("Modell", "")) or title_model,
        title=title,
        first_registration=attributes.get(
            "Erstzulassung", attributes.get("Erstzulassungsjahr", "")
        ),
        mileage=attributes.get("Kilometerstand", ""),
        power=f"{attributes.get('Leistung', '')} PS",
        fuel=attributes.get("Kraftstoffart", ""),
        gearbox=attributes.get("Getriebe", ""),
        is_damaged=attributes.get("Fahrzeugzustand", "").startswith("Beschädigt"),
        is_negotiable=is_negotiable,
    )


def read_classic_layout(document: HtmlElement) -> ListingDraft | None:
    attributes = {
        select_text(row, "text()"): select_text(row, "span")
        for row in document.find_class("addetailslist--detail")
    }
    if not attributes:
        return None
    price_text = select_text(document, "//*[@id='viewad-price']")
    # The heading's child elements are hidden status labels.
    title = " ".join(document.xpath("//*[@id='viewad-title']/text()"))
    return build_draft(title, parse_display_number(price_text), "VB" in price_text, attributes)


def read_astro_layout(document: HtmlElement) -> ListingDraft | None:
    for props in document.xpath("//astro-island/@props[contains(., 'localizedAttributes')]"):
        advert = get_value(unwrap_astro_value(parse_json(props)), "data")
        attributes = {
            get_text(attribute, "localizedName"): get_text(attribute, "localizedValue")
            for attribute in get_items(advert, "localizedAttributes")
        }
        # A list of adverts is a block of recommendations.
        if attributes and isinstance(advert, dict) and "price" in advert:
            price = parse_json_number(get_text(advert, "price.amount"))
            is_negotiable = get_text(advert, "price.type") == "NEGOTIABLE"
            return build_draft(get_text(advert, "title"), price, is_negotiable, attributes)
    return None


def read_kleinanzeigen_page(document: HtmlElement) -> ListingDraft | None:
    if match := NOT_FOR_SALE_FLAG_PATTERN.search("".join(document.xpath("//script/text()"))):
        raise NotForSaleError(f"The listing has {match[1]}=true")
    return read_astro_layout(document) or read_classic_layout(document)
