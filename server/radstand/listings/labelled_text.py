"""Reads "Label: value" pairs. An amount without a price label is never taken as the price."""

import re
from dataclasses import replace

from lxml.html import HtmlElement

from radstand.listings.documents import select_text
from radstand.listings.draft import ListingDraft
from radstand.listings.price_mentions import is_cash_price_in_text
from radstand.listings.quantities import parse_display_number
from radstand.listings.titles import split_title
from radstand.listings.vocabulary import parse_currency

# A value ends at a separator or before the next label.
VALUE = r"(.{1,60}?)(?=,\s|[;|·•\n]|\s+[^\W\d]{3,}:|$)"
# A preceding word or hyphen makes another label of it, such as "Alter Preis" or "Export-Preis".
PRICE_LABEL = r"(?<!-)(?<!er )(?:(?:kauf|verkaufs|bar|brutto)?preis|price|prix|prijs|prezzo)"


def find_value(label_pattern: str, text: str) -> str:
    match = re.search(rf"\b(?:{label_pattern}) ?:\s*{VALUE}", text, re.IGNORECASE)
    return match[1] if match else ""


def read_labelled_text(title: str, text: str) -> ListingDraft:
    price_text = find_value(PRICE_LABEL, text)
    price = parse_display_number(price_text)
    title_make, title_model = split_title(title)
    return ListingDraft(
        price=price if price and is_cash_price_in_text(price, price_text) else None,
        currency=parse_currency(price_text) or "",
        make=find_value("marke|hersteller|make|marque|merk|marca", text) or title_make,
        model=find_value("modell?o?|modèle", text) or title_model,
        title=title,
        first_registration=find_value(
            "erstzulassung|ez|baujahr|first registration|year|mise en circulation|année|bouwjaar"
            "|immatriculation|immatricolazione",
            text,
        ),
        mileage=find_value(r"kilom[eèé]t\w+|km(?:-stand)?|laufleistung|mileage|chilometr\w+", text),
        power=find_value("leistung|power|puissance|vermogen|potenza", text),
        fuel=find_value(r"kraftstoff\w*|treibstoff|fuel|carburante?|brandstof", text),
        gearbox=find_value(r"getriebe\w*|transmissi\w+|gearbox|boîte|cambio", text),
        is_negotiable="VB" in price_text,
    )


def read_open_graph(document: HtmlElement) -> ListingDraft | None:
    title = select_text(document, "//meta[@property='og:title']/@content")
    description = select_text(document, "//meta[@property='og:description']/@content")
    draft = read_labelled_text(title, description)
    if not draft.first_registration and not draft.mileage:
        return None
    # og:title is advertising text; the description names fuel and gearbox without a label.
    return replace(
        draft, title="", fuel=draft.fuel or description, gearbox=draft.gearbox or description
    )
