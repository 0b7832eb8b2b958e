import re
from collections.abc import Iterable
from datetime import date, timedelta

from babel.dates import get_month_names
from pydantic import TypeAdapter

from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.schemas import DateOrder, RowErrorCode
from radstand.diary_imports.tables import Cell
from radstand.versions.schemas import CalendarDate

WEEKDAY = r"(?:[^\W\d]{2,10}\.?,? )?"
TIME = r"(?:(?:T|,? )\d\d?:\d\d.*)?"
YEAR = r"(?P<year>\d{4}|\d\d)"
MONTH_NAME = r"(?P<month>[^\W\d]{3,9})"

YEAR_LAST_PATTERN = re.compile(
    rf"{WEEKDAY}(?P<first>\d\d?)(?P<separator>[./-]) ?(?P<second>\d\d?)[./-] ?{YEAR}{TIME}"
)
UNAMBIGUOUS_PATTERNS = [
    re.compile(rf"{WEEKDAY}{pattern}{TIME}")
    for pattern in (
        r"(?P<year>\d{4})[./-](?P<month>\d\d?)[./-](?P<day>\d\d?)",
        r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)",
        rf"(?P<day>\d\d?)[ ./-]*{MONTH_NAME}[ .,/-]*{YEAR}",
        rf"{MONTH_NAME}\.? (?P<day>\d\d?),? {YEAR}",
    )
]
# Excel's day numbers for the years 1982 to 2064.
SERIAL_PATTERN = re.compile(r"([345]\d{4})(?:[.,]\d+)?")
SERIAL_EPOCH = date(1899, 12, 30)
MIN_TWO_DIGIT_YEAR = 1960
MONTH_COUNT = 12
MONTHS_BY_PREFIX = {"mrz": 3} | {
    name[:3].lower(): month
    for language in ("de", "en")
    for month, name in get_month_names(locale=language).items()
}
CALENDAR_DATE_ADAPTER: TypeAdapter[date] = TypeAdapter(CalendarDate)


def find_required_order(match: re.Match[str]) -> DateOrder | None:
    if int(match["first"]) > MONTH_COUNT:
        return DateOrder.DAY_FIRST
    return DateOrder.MONTH_FIRST if int(match["second"]) > MONTH_COUNT else None


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return None if the dates allow both orders or contradict each other."""
    matches = [match for match in map(YEAR_LAST_PATTERN.fullmatch, texts) if match]
    orders = {order for order in map(find_required_order, matches) if order}
    if all(match["separator"] == "." for match in matches):
        # 03.14.2026 may be a typing error in a German file.
        return None if orders == {DateOrder.MONTH_FIRST} else DateOrder.DAY_FIRST
    return orders.pop() if len(orders) == 1 else None


def split_date(cell: Cell, order: DateOrder | None) -> tuple[str, str, str]:
    """Return the year, month and day as written."""
    text = " ".join(cell.text.split())
    if match := YEAR_LAST_PATTERN.fullmatch(text):
        year, first, second = match.group("year", "first", "second")
        order = order or find_required_order(match)
        if order is None and int(first) != int(second):
            raise RowError(RowErrorCode.AMBIGUOUS_DATE, cell)
        return (year, first, second) if order is DateOrder.MONTH_FIRST else (year, second, first)
    for pattern in UNAMBIGUOUS_PATTERNS:
        if match := pattern.fullmatch(text):
            return match["year"], match["month"], match["day"]
    raise RowError(RowErrorCode.INVALID_DATE if text else RowErrorCode.MISSING_VALUE, cell)


def parse_year(text: str) -> int:
    if len(text) == 2:
        return MIN_TWO_DIGIT_YEAR + (int(text) - MIN_TWO_DIGIT_YEAR) % 100
    return int(text)


def parse_date(cell: Cell, order: DateOrder | None) -> date:
    """Return the calendar date as written; a time and its zone are ignored."""
    if serial_match := SERIAL_PATTERN.fullmatch(cell.text):
        return SERIAL_EPOCH + timedelta(days=int(serial_match[1]))
    year, month, day = split_date(cell, order)
    try:
        month_number = MONTHS_BY_PREFIX.get(month[:3].lower()) or int(month)
        return CALENDAR_DATE_ADAPTER.validate_python(date(parse_year(year), month_number, int(day)))
    except ValueError as error:
        raise RowError(RowErrorCode.INVALID_DATE, cell) from error
