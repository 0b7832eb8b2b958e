from decimal import Decimal
from enum import StrEnum, auto
from functools import lru_cache

from babel.numbers import list_currencies

from radstand.diary_imports.text import normalize_words


class Unit(StrEnum):
    EURO = auto()
    FOREIGN_CURRENCY = auto()
    KM = auto()
    MILE = auto()
    LITRE = auto()
    GALLON = auto()
    US_GALLON = auto()
    UK_GALLON = auto()
    KWH = auto()
    KG = auto()
    # A quantity that does not count toward consumption.
    UNCOUNTED = auto()


KILOMETRES_PER_UNIT = {Unit.KM: Decimal(1), Unit.MILE: Decimal("1.609344")}
LITRES_PER_GALLON = {Unit.US_GALLON: Decimal("3.785411784"), Unit.UK_GALLON: Decimal("4.54609")}

CURRENCY_UNITS = frozenset({Unit.EURO, Unit.FOREIGN_CURRENCY})
DISTANCE_UNITS = frozenset(KILOMETRES_PER_UNIT)
QUANTITY_UNITS = frozenset(Unit) - CURRENCY_UNITS - DISTANCE_UNITS

# ALL and TOP are also ordinary words.
FOREIGN_CURRENCY_CODES = " ".join(list_currencies() - {"EUR", "ALL", "TOP"}).lower()
UNIT_WORDS = {
    Unit.EURO: "€ eur euro euros",
    Unit.FOREIGN_CURRENCY: "$ £ ¥ ₹ ₺ ₽ ₴ ₩ ₪ fr sfr franken kr kronen zł kč ft lei dollar dollars "
    f"pfund pounds {FOREIGN_CURRENCY_CODES}",
    Unit.KM: "km kmstand kilometer kilometers kilometres kilometerstand",
    Unit.MILE: "mi mile miles meilen meilenstand",
    Unit.LITRE: "l ltr liter liters litern litre litres",
    Unit.GALLON: "gal gallon gallons gallonen",
    Unit.KWH: "kwh",
    Unit.KG: "kg",
}
UNITS_BY_WORD = {word: unit for unit, words in UNIT_WORDS.items() for word in words.split()}
GALLONS_BY_WORD = {
    "us": Unit.US_GALLON,
    "uk": Unit.UK_GALLON,
    "imp": Unit.UK_GALLON,
    "imperial": Unit.UK_GALLON,
}


@lru_cache
def find_unit(text: str, allowed_units: frozenset[Unit]) -> Unit | None:
    """Return the first of allowed_units that text names."""
    lowercase_text = text.lower()
    words = [lowercase_text] if lowercase_text in UNITS_BY_WORD else normalize_words(text).split()
    unit = next((unit for unit in map(UNITS_BY_WORD.get, words) if unit in allowed_units), None)
    if unit is Unit.GALLON:
        return next((GALLONS_BY_WORD[word] for word in words if word in GALLONS_BY_WORD), unit)
    return unit
