"""Parses numbers, years, mileage and power in the notations of European portals."""

import re
from decimal import Decimal

KW_PER_PS = Decimal("0.7355")
# "mil" is the Swedish mile; SMI is the UN/CEFACT code of the statute mile.
KM_PER_UNIT = {"mil": Decimal(10)} | dict.fromkeys(
    ["mi", "miles", "meilen", "smi"], Decimal("1.609")
)

# Three digits after a separator are a thousands group; one or two are decimals.
NUMBER = (
    r"(?<!\d)(?P<integer>\d{1,3}(?P<separator>[.,'’´` \xa0\u202f\u2009])\d{3}"
    r"(?:(?P=separator)\d{3})?(?![.,'’]?\d{3})|\d{1,9})(?:[.,](?P<fraction>\d{1,2}))?(?!\d)"
)
NUMBER_PATTERN = re.compile(NUMBER)
# Sellers abbreviate thousands: "12,5k", "12 Tsd.", "98 tkm", "98.xxx km".
AMOUNT_PATTERN = re.compile(
    rf"{NUMBER}(?P<thousands> ?(?:k|tsd|tausend)\b| ?t(?= ?km|€)|\.?xxx)?", re.IGNORECASE
)
JSON_DECIMAL_PATTERN = re.compile(r"\d{1,9}(\.\d+)?")
GROUPED_INTEGER_PATTERN = re.compile(r"\d{1,3}\.\d{3}")
YEAR_PATTERN = re.compile(r"(?<!\d)((?:19|20)\d\d)(?:[01]\d)?(?!\d)")
MILEAGE_UNIT_PATTERN = re.compile(rf"\b({'|'.join(KM_PER_UNIT)})\b")
KILOWATT_PATTERN = re.compile(rf"{NUMBER}\s*kwt?\b", re.IGNORECASE)
# "KM" is the Polish unit of horsepower; N12 and BHP are UN/CEFACT codes.
HORSEPOWER_PATTERN = re.compile(rf"{NUMBER}\s*(?:(?i:ps|b?hp|cv|ch|pk|hk|cp|n12)|KM)\b")


def convert_number_match(match: re.Match[str]) -> Decimal:
    digits = re.sub(r"\D", "", match["integer"])
    return Decimal(f"{digits}.{match['fraction'] or 0}")


def convert_amount_match(match: re.Match[str]) -> Decimal:
    number = convert_number_match(match)
    # "98.000 tkm" is a common way to write 98,000 km.
    return number * 1000 if match["thousands"] and number < 1000 else number


def parse_display_number(text: str) -> Decimal | None:
    """Return the first number of a text for people, such as "CHF 34'900,-"."""
    match = NUMBER_PATTERN.search(text)
    return convert_number_match(match) if match else None


def parse_json_number(text: str) -> Decimal | None:
    """Read "24295.000" as a decimal. Portals also put display text such as "24.295" in JSON."""
    if JSON_DECIMAL_PATTERN.fullmatch(text) and not GROUPED_INTEGER_PATTERN.fullmatch(text):
        return Decimal(text)
    return parse_display_number(text)


def parse_year(text: str) -> int | None:
    match = YEAR_PATTERN.search(text)
    return int(match[1]) if match else None


def parse_mileage_km(text: str) -> int | None:
    """A number without a unit is in kilometres."""
    match = AMOUNT_PATTERN.search(text)
    if match is None:
        return None
    distance = convert_amount_match(match)
    unit = MILEAGE_UNIT_PATTERN.search(text.lower())
    return round(distance * KM_PER_UNIT[unit[1]] if unit else distance)


def parse_power_kw(text: str) -> int | None:
    """A number without a unit gives None, since it can be kW or PS."""
    if match := KILOWATT_PATTERN.search(text):
        return round(convert_number_match(match))
    if match := HORSEPOWER_PATTERN.search(text):
        return round(convert_number_match(match) * KW_PER_PS)
    return None
