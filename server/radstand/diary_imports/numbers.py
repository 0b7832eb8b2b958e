import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal
from typing import Literal, NamedTuple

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
PLAIN_PATTERN = re.compile(r"[0-9]{1,9}(?:[.,][0-9]{1,2})?")
AMBIGUOUS_PATTERN = re.compile(r"[1-9]\d{0,2}([.,])\d{3}")
NUMBER_PATTERNS = {
    DecimalSeparator.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?"),
    DecimalSeparator.POINT: re.compile(r"(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d+))?"),
}
GROUP_SEPARATORS = str.maketrans("", "", ".,' ")
MULTIPLIER_PATTERN = re.compile(r"\b(k|t|tsd|tausend|mio)\b", re.IGNORECASE)


class Measurement(NamedTuple):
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
    all_readings = (list_readings(match[2]) for match in map(split_cell, texts) if match)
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


def parse_measurement(cell: Cell, units: set[Unit], rule: SeparatorRule) -> Measurement | None:
    """Return None for an empty cell. Text beside the number must name one of units."""
    if PLAIN_PATTERN.fullmatch(cell.text):
        return Measurement(Decimal(cell.text.replace(",", ".")), cell.column_unit)
    if cell.text.lower() in EMPTY_TEXTS:
        return None
    match = split_cell(cell.text)
    if match is None:
        raise RowError(RowErrorCode.INVALID_NUMBER, cell)
    prefix, digits, exponent, suffix = match.groups("")
    unit_text = f"{prefix} {suffix}".strip("+-()' ")
    unit = find_unit(unit_text, units)
    if unit_text and (unit is None or MULTIPLIER_PATTERN.search(unit_text)):
        raise RowError(RowErrorCode.INVALID_NUMBER, cell)
    value = Decimal(select_reading(cell, digits, rule) + exponent)
    is_negative = "-" in prefix or "(" in prefix or suffix.startswith("-") or suffix.endswith("-")
    return Measurement(-value if is_negative else value, unit or cell.column_unit)
