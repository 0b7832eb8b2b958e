"""Normalises each value that the model has read, and decides whether it is plausible."""

import calendar
import re
from datetime import date
from typing import NamedTuple

from radstand.vehicle_names.families import format_model_name
from radstand.vehicle_names.makes import find_make
from radstand.vehicle_names.words import format_name
from radstand.vehicle_scans.prompt import ScanReply
from radstand.vehicle_scans.schemas import ScanField
from radstand.vehicles.schemas import FIRST_MODEL_YEAR

MAX_POWER_KW = 1500
MAX_INSPECTION_INTERVAL_YEARS = 3
VIN_LENGTH = 17
MAX_PLATE_LENGTH = 12
PLATE_PATTERN = re.compile(r"([A-ZÄÖÜ]{1,3})[\s:-]+([A-Z]{1,2})[\s-]*([1-9][0-9]{0,3})\s*([EH]?)")
MONTH_PATTERN = re.compile(r"(0?[1-9]|1[0-2])\s*[./-]\s*(?:20)?([0-9]{2})")

LETTERS_TO_DIGITS = str.maketrans("OQI", "001")
DIGITS_TO_LETTERS = str.maketrans("01", "OI")


class CheckedValue(NamedTuple):
    value: str | int | date | None
    is_plausible: bool = True


def compact_code(text: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", text.upper())


def check_make(text: str) -> CheckedValue:
    make = find_make(text)
    return CheckedValue(make.name) if make else CheckedValue(format_name(text), False)


def check_range(value: int, min_value: int, max_value: int) -> CheckedValue:
    return CheckedValue(value) if min_value <= value <= max_value else CheckedValue(None, False)


def check_hsn(text: str) -> CheckedValue:
    hsn = compact_code(text).translate(LETTERS_TO_DIGITS)
    if not re.fullmatch(r"[0-9]{1,4}", hsn):
        return CheckedValue(None, False)
    return CheckedValue(hsn.zfill(4), len(hsn) == 4)


def check_tsn(type_code: str) -> CheckedValue:
    """A TSN is three letters or three digits, so a mix indicates a misread character."""
    tsn = compact_code(type_code)[:3]
    if len(tsn) < 3:
        return CheckedValue(None, False)
    for reading in (tsn, tsn.translate(DIGITS_TO_LETTERS), tsn.translate(LETTERS_TO_DIGITS)):
        if reading.isalpha() or reading.isdigit():
            return CheckedValue(reading, reading == tsn)
    return CheckedValue(tsn, False)


def check_vin(text: str) -> CheckedValue:
    """A VIN has no I, O or Q. Most European ones have no check digit, so none is tested."""
    reading = compact_code(text)
    vin = reading.translate(LETTERS_TO_DIGITS)[:VIN_LENGTH]
    return CheckedValue(vin or None, vin == reading and len(vin) == VIN_LENGTH)


def check_plate(text: str) -> CheckedValue:
    if match := PLATE_PATTERN.fullmatch(text.upper()):
        return CheckedValue(match.expand(r"\1 \2 \3\4"))
    return CheckedValue(text.upper() if len(text) <= MAX_PLATE_LENGTH else None, False)


def check_inspection_month(text: str, current_year: int) -> CheckedValue:
    """The inspection is due on the last day of its month."""
    match = MONTH_PATTERN.fullmatch(text)
    if not match:
        return CheckedValue(None, False)
    month, year = int(match[1]), 2000 + int(match[2])
    due_date = date(year, month, calendar.monthrange(year, month)[1])
    # A past date usually means that a later stamp is on the back of the document.
    return CheckedValue(due_date, 0 <= year - current_year <= MAX_INSPECTION_INTERVAL_YEARS)


def check_document_fields(reply: ScanReply, current_year: int) -> dict[ScanField, CheckedValue]:
    fields = {}
    if reply.hsn:
        fields[ScanField.HSN] = check_hsn(reply.hsn)
    if reply.type_code:
        fields[ScanField.TSN] = check_tsn(reply.type_code)
    if reply.vin:
        fields[ScanField.VIN] = check_vin(reply.vin)
    if reply.plate:
        fields[ScanField.PLATE] = check_plate(reply.plate)
    if month := reply.inspection_month:
        fields[ScanField.INSPECTION_DUE] = check_inspection_month(month, current_year)
    return fields


def check_fields(reply: ScanReply, current_year: int) -> dict[ScanField, CheckedValue]:
    """Return an entry for every ScanField."""
    fields = dict.fromkeys(ScanField, CheckedValue(None)) | {
        ScanField.ENGINE: CheckedValue(reply.engine),
        ScanField.FUEL_TYPE: CheckedValue(reply.fuel_type),
        ScanField.BODY_TYPE: CheckedValue(reply.body_type),
        ScanField.PAINT_COLOR: CheckedValue(reply.paint_color),
    }
    if reply.make:
        fields[ScanField.MAKE] = check_make(reply.make)
    if reply.model:
        model = format_model_name(find_make(reply.make or ""), reply.model)
        fields[ScanField.MODEL] = CheckedValue(model or None)
    if reply.year:
        fields[ScanField.YEAR] = check_range(reply.year, FIRST_MODEL_YEAR, current_year)
    if reply.power_kw:
        fields[ScanField.POWER_KW] = check_range(reply.power_kw, 1, MAX_POWER_KW)
    if reply.source == "registration_document":
        return fields | check_document_fields(reply, current_year)
    # A car's appearance gives only its generation.
    return fields | {ScanField.YEAR: CheckedValue(fields[ScanField.YEAR].value, False)}
