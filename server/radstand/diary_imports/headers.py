"""Maps German and English column names to fields."""

import re

from radstand.diary_imports.tables import Column, Field, Row, Table
from radstand.diary_imports.text import normalize_words
from radstand.diary_imports.units import (
    CURRENCY_UNITS,
    DISTANCE_UNITS,
    QUANTITY_UNITS,
    Unit,
    find_unit,
)

MAX_NAME_LENGTH = 60
QUANTITY_UNIT = r"(l|ltr|liter[ns]?|litres?|gal|gallons?|gallonen|kwh|kg)"

# Searched in the output of normalize_words. A name belongs to the first rule that matches, and a
# field to the column with the earliest rule. None marks derived figures that resemble a field.
HEADER_RULES: list[tuple[Field | None, str]] = [
    (None, r"^(bc|teil km|trip|mwst|ust|vat|system|next|naechste\w*|extrafield)\b|\b(ct|cents?)\b"),
    (
        Field.UNIT_PRICE,
        r"(liter|einzel|sprit|benzin|diesel|kraftstoff) ?preis|(unit|volume) ?price",
    ),
    (Field.UNIT_PRICE, rf"(preis|price|kosten|cost|€|euro?|\$) (/|per|pro|je) {QUANTITY_UNIT}\b"),
    (None, r"(/|\bper|\bpro|\bje) (100|km|kilomet|mi\b|mile|l\b|monat|month|jahr|year)"),
    (None, r"verbrauch|consumption|economy|kumul|cumul|running|differen|gefahren|schnitt|average"),
    (Field.DATE, r"^(datum|date|data)$"),
    (Field.DATE, r"datum|\bdate(time)?\b"),
    (Field.DATE, r"^(tag|day|wann|when|zeitpunkt|timestamp|buchungstag|(\w+ )?am)$"),
    (Field.CURRENCY, r"^(waehrung|wahrung|currency|whg|wkz|ccy)"),
    (Field.IS_MISSED, r"missed|\bfehlt\b|vergessen|verpasst"),
    (Field.IS_PARTIAL, r"^(partial|teil(be)?tankung)"),
    (Field.IS_FULL, r"\b(voll|full)\b|voll(ge)?tank|filltofull|^filled tank"),
    (Field.FUEL_TYPE, r"sorte$|^(kraftstoff|treibstoff|sprit|fuel) ?(art|typ|type|grade)$"),
    (Field.CATEGORY, r"kategorie|category|rubrik|^(kosten|ausgaben?|cost|expense) ?(art|type?)$"),
    (Field.CATEGORY, r"^(art|typ|type|kind)\b|\btype$"),
    (
        Field.MILEAGE,
        r"(km|kilometer|meilen|zaehler) ?stand|^tacho|^odo(meter)?\b|mileage|laufleist",
    ),
    (Field.QUANTITY, rf"^(?!.*(kosten|preis|betrag|cost|price)).*\b{QUANTITY_UNIT}\b"),
    (Field.QUANTITY, r"menge|quantity|\bqty\b|volume|fuel ?(consumed|amount)"),
    (Field.MILEAGE, r"^((gesamt|total) )?(km|kilometers?|kilometres|miles|meilen)( gesamt)?$"),
    (Field.AMOUNT, r"brutto|\bgross\b|\b(inkl|incl)\b"),
    (Field.AMOUNT, r"^(gesamt ?(betrag|preis|kosten)|total ?(amount|price|costs?))\b(?! net)"),
    (Field.AMOUNT, r"^(betrag|amount|kosten|costs?)( in)?( (\w{3}|euro|\W))?$(?<! net)"),
    (Field.AMOUNT, r"gesamt|summe|\b(total|sum)\b|(rechnungs|end)(betrag|preis)"),
    (Field.AMOUNT, r"(betrag|kosten)\b|\b(amount|costs?)\b"),
    (Field.AMOUNT, r"^(in )?(€|euro?|chf|usd|gbp|\$|£)$"),
    (Field.AMOUNT, r"preis\b|\bprice\b"),
    (Field.LOCATION, r"\b(station|location|ort|local|shop|wo)\b|^city( optional)?$"),
    (Field.AMOUNT, r"^(ausgaben?|expenses?|bezahlt|gezahlt|paid|spent|wert|value)\b"),
    (Field.UNIT, r"^(einheit|unit)$"),
    (Field.FUEL_TYPE, r"^(kraftstoff|treibstoff|fuel)$"),
    (Field.VEHICLE, r"kennzeichen|\bplate$"),
    (Field.VEHICLE, r"^(fahrzeug|vehicle|auto|car)( ?name)?$"),
    (Field.TITLE, r"beschreibung|bezeichnung|description|titel|title|zweck|\barbeit(en)?\b"),
    (Field.TITLE, r"^(was|what|text|item|posten|position|leistung|vorgang|grund|details?|work)\b"),
    (Field.NOTE, r"notiz|merkung|kommentar|hinweis|\b(notes?|comments?|remarks?|memo|info)\b"),
    (Field.LOCATION, r"^(tankstelle|werkstatt|haendler|firma|company|workshop|garage|vendor)$"),
    (Field.TAGS, r"^tags$"),
]
HEADER_PATTERNS = [(field, re.compile(pattern)) for field, pattern in HEADER_RULES]
UNITS_BY_FIELD = {
    Field.AMOUNT: CURRENCY_UNITS,
    Field.UNIT_PRICE: CURRENCY_UNITS,
    Field.MILEAGE: DISTANCE_UNITS,
    Field.QUANTITY: QUANTITY_UNITS,
}


def build_column(field: Field, index: int, name: str) -> Column:
    return Column(index, name, find_unit(name, UNITS_BY_FIELD.get(field, frozenset())))


def match_header_rule(name: str) -> tuple[int, Field | None]:
    """Return the index and the field of the first rule that matches name."""
    if 0 < len(name) <= MAX_NAME_LENGTH and not name[0].isdigit():
        words = normalize_words(name)
        for rule_index, (field, pattern) in enumerate(HEADER_PATTERNS):
            if pattern.search(words):
                return rule_index, field
    return len(HEADER_PATTERNS), None


def find_columns(names: list[str]) -> dict[Field, Column]:
    candidates = []
    for index, name in enumerate(names):
        rule_index, field = match_header_rule(name)
        if field:
            column = build_column(field, index, name)
            rank = (column.unit is Unit.FOREIGN_CURRENCY, rule_index, index)
            candidates.append((rank, field, column))
    # A later item replaces an earlier one, so the lowest rank wins.
    return {field: column for _, field, column in sorted(candidates, reverse=True)}


def build_table(rows: list[Row]) -> Table:
    """rows[0] is the header."""
    return Table(header=rows[0], rows=rows[1:], columns=find_columns(rows[0].cells))


def has_column_names(header: Row, name_sets: list[set[str]]) -> bool:
    """Return whether header contains all lowercase names of one of name_sets."""
    names = {name.lower() for name in header.cells}
    return any(name_set <= names for name_set in name_sets)
