import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.schemas import DecimalSeparator, RowErrorCode
from radstand.diary_imports.tables import Cell
from radstand.diary_imports.units import Unit, find_unit

# How to read the separator in a number such as 1.234. None reports the number as ambiguous.
SeparatorRule = DecimalSeparator | Literal["decimal", "grouping"] | None

EMPTY_TEXTS = {"", "-", "–", "—", "?", "n/a", "k.a.", "k. a."}
CHARACTER_REPLACEMENTS = str.maketrans("−–’", "--'")
CELL_PATTERN = re.compile(
    r"(\D{0,12}?)((?:(?<![a-z])[.,])?\d(?:[\d.,' ]{0,24}\d)?)(e[+-]?\d\d?)?(?:[.,]-+)?(\D{0,20})",
    re.ASCII | re.IGNORECASE,
)
# Most cells have this form, which needs none of the slower rules.
PLAIN_PATTERN = re.compile(r"([0-9]{1,9}(?:[.,][0-9]{1,2})?)(?: ?(€|EUR|km|l))?")
AMBIGUOUS_PATTERN = re.compile(r"[1-9]\d{0,2}([.,])\d{3}")
NUMBER_PATTERNS = {
    DecimalSeparator.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?"),
    DecimalSeparator.POINT: re.compile(r"(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d+))?"),
}
GROUP_SEPARATORS = str.maketrans("", "", ".,' ")
NONZERO_DIGITS_TO_ONE = str.maketrans("23456789", "11111111")
MULTIPLIER_PATTERN = re.compile(r"\b(k|t|tsd|tausend|mio)\b", re.IGNORECASE)


@dataclass(slots=True)
class Measurement:
    value: Decimal
    # From the cell, otherwise from the column name.
    unit: Unit | None


def split_cell(text: str) -> re.Match[str] | None:
    """Match the groups prefix, digits, exponent and suffix."""
    normalized_text = unicodedata.normalize("NFKC", text).translate(CHARACTER_REPLACEMENTS)
    return CELL_PATTERN.fullmatch(normalized_text)


def list_readings(digits: str) -> dict[DecimalSeparator, str]:
    """Return digits in Python's notation, for each decimal separator under which it is valid."""
    return {
        separator: f"{match[1].translate(GROUP_SEPARATORS)}.{match[2] or ''}"
        for separator, pattern in NUMBER_PATTERNS.items()
        if (match := pattern.fullmatch(digits))
    }


def find_decimal_separators(texts: Iterable[str]) -> set[DecimalSeparator]:
    """Return the separators of the numbers that have only one reading."""
    # Numbers that differ only in their nonzero digits allow the same separators.
    notations = {text.translate(NONZERO_DIGITS_TO_ONE) for text in texts}
    all_readings = (list_readings(match[2]) for match in map(split_cell, notations) if match)
    return {separator for readings in all_readings if len(readings) == 1 for separator in readings}


def select_reading(cell: Cell, digits: str, rule: SeparatorRule) -> str:
    if ambiguous_match := AMBIGUOUS_PATTERN.fullmatch(digits):
        if rule is None:
            raise RowError(RowErrorCode.AMBIGUOUS_NUMBER, cell)
        separator = ambiguous_match[1]
        return digits.replace(separator, "." if rule in ("decimal", separator) else "")
    readings = list(list_readings(digits).values())
    if not readings:
        raise RowError(RowErrorCode.INVALID_NUMBER, cell)
    return readings[0]


def parse_unit(cell: Cell, unit_text: str, units: frozenset[Unit]) -> Unit:
    if unit := find_unit(unit_text, units):
        return unit
    raise RowError(RowErrorCode.INVALID_NUMBER, cell)


def parse_measurement(
    cell: Cell, units: frozenset[Unit], rule: SeparatorRule
) -> Measurement | None:
    """Return None for an empty cell. Text beside the number must name one of units."""
    if plain_match := PLAIN_PATTERN.fullmatch(cell.text):
        digits, unit_text = plain_match.groups()
        unit = parse_unit(cell, unit_text, units) if unit_text else cell.column_unit
        return Measurement(Decimal(digits.replace(",", ".")), unit)
    if cell.text.lower() in EMPTY_TEXTS:
        return None
    match = split_cell(cell.text)
    if match is None:
        raise RowError(RowErrorCode.INVALID_NUMBER, cell)
    prefix, digits, exponent, suffix = match.groups("")
    unit_text = f"{prefix} {suffix}".strip("+-()' ")
    unit = parse_unit(cell, unit_text, units) if unit_text else cell.column_unit
    if MULTIPLIER_PATTERN.search(unit_text):
        raise RowError(RowErrorCode.INVALID_NUMBER, cell)
    value = Decimal(select_reading(cell, digits, rule) + exponent)
    is_negative = "-" in prefix or "(" in prefix or suffix.startswith("-") or suffix.endswith("-")
    return Measurement(-value if is_negative else value, unit)
