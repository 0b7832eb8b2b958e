"""Recognises the words that portals and sellers use, in the languages of the portal table."""

import re
from typing import TypeVar

from radstand.listings.schemas import Gearbox
from radstand.vehicles.models import FuelType

Value = TypeVar("Value")

# In each table the first match wins. Portals file plug-in hybrids under hybrids.
FUEL_PATTERNS = {
    FuelType.HYBRID: r"h[yi]br[iy]d|ibrid|híbrid|ele[ck]tr\w* ?/|/ ?ele[ck]tr",
    FuelType.LPG: r"\b(lpg|gpl|glp|autogas)\b",
    FuelType.CNG: r"\b(cng|erdgas|metano|aardgas)\b",
    FuelType.DIESEL: r"di[eé]sel|gas[oó](lio|leo|il)|gazole|motorin",
    FuelType.PETROL: r"ben[zs][iy]n|petrol|gasolin|essence|super\b",
    FuelType.HYDROGEN: r"wasserstoff|hydrogen",
    FuelType.ELECTRIC: r"[eé]l[eé][ckt]tr|^el$",
}
GEARBOX_PATTERNS = {
    Gearbox.AUTOMATIC: r"autom|dsg|tronic|cvt",
    Gearbox.MANUAL: r"manu[ae]l|schalt|handgeschakeld|mécanique",
}
CURRENCY_PATTERNS = {
    "EUR": r"€|\beuro?\b",
    "CHF": r"\bchf\b|\bs?fr\.",
    "PLN": r"\bpln\b|zł",
    "DKK": r"\bdkk\b",
    "SEK": r"\bsek\b",
    "RON": r"\b(ron|lei)\b",
}
# Portals file a mild hybrid under its combustion fuel.
MILD_HYBRID_PATTERN = re.compile(r"mild[ -]?hybrid", re.IGNORECASE)
DAMAGE_PATTERN = re.compile(
    r"sch[aä]den\b|(?<!un)(?<!nicht )beschädigt|defekt|kaputt|verunfallt|\bdamaged\b"
    r"|\bunfall(wagen|fahrzeug|auto|er)?\b(?![ -]?frei|- (und|u\.|&))"
    r"|bastler|schlacht|ersatzteil|teile(träger|spender)"
    r"|nicht fahr(bereit|tauglich)|springt nicht an|(läuft|startet) nicht"
    r"|kolbenfresser|gerissen|notlauf\b|probleme?\b",
    re.IGNORECASE,
)
# The optional word is an adjective: "keine bekannten Schäden".
NEGATED_WORD_PATTERN = re.compile(r"\b(kein\w*|ohne|not?)\s+(\w+[tr]en?\s+)?\w+", re.IGNORECASE)
# "R-Line" and "AMG Paket" are trim lines of the base version.
SPORTS_VERSION_PATTERN = re.compile(
    r"\b(gt[id]|r|r32|rs|sti?|opc|gsi|amg|cupra|abarth|jcw|n|gr|nismo)\b"
    r"(?!\.|[ -]?(line|paket|optik|sport)\b)",
    re.IGNORECASE,
)
LEASE_TRANSFER_PATTERN = re.compile(r"leasing\w*[ -]?(zur )?(ü|ue)bernahme", re.IGNORECASE)
BUY_REQUEST_PATTERN = re.compile(
    r"^\W*((ich|wir) )?(suchen?|kaufen?|(auto)?ankauf)\b|\bgesucht?\b", re.IGNORECASE
)
# A seller's phrase: "Neuer Besitzer gesucht".
BUYER_PATTERN = re.compile(r"\b(besitzer|käufer|zuhause)\b", re.IGNORECASE)


def find_first_match(patterns: dict[Value, str], text: str) -> Value | None:
    matches = (value for value, pattern in patterns.items() if re.search(pattern, text.lower()))
    return next(matches, None)


def parse_fuel_type(text: str) -> FuelType | None:
    return find_first_match(FUEL_PATTERNS, MILD_HYBRID_PATTERN.sub("", text))


def parse_gearbox(text: str) -> Gearbox | None:
    return find_first_match(GEARBOX_PATTERNS, text)


def parse_currency(text: str) -> str | None:
    return find_first_match(CURRENCY_PATTERNS, text)


def mentions_damage(text: str) -> bool:
    return bool(DAMAGE_PATTERN.search(NEGATED_WORD_PATTERN.sub("", text)))


def mentions_sports_version(title: str) -> bool:
    return bool(SPORTS_VERSION_PATTERN.search(title))


def is_buy_request(title: str) -> bool:
    return bool(BUY_REQUEST_PATTERN.search(title)) and not BUYER_PATTERN.search(title)


def is_lease_transfer(title: str) -> bool:
    return bool(LEASE_TRANSFER_PATTERN.search(title))
