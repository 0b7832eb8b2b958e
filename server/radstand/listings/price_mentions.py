"""Tells a cash price from the other amounts in an advert's text."""

import re
from decimal import Decimal

from radstand.listings.quantities import NUMBER, convert_number_match

CONTEXT_LENGTH = 40
CURRENCY = r"(?:€|euro?|chf|pln|zł|kr)"
RATE = r"mtl|monatl\w*|(?:/ ?|pro |im |per |a |par )(?:mon\w*|maand|mois)|p\. ?m\b"
NET = r"netto|net\b|(?:zzgl|exkl|excl|ohne|plus|\+)\.? ?(?:\d+ ?% ?)?(?:mwst|ust|vat|btw)"
OTHER_PRICE_LABEL = (
    r"netto\w*|export\w*|neupreis|np|uvp|upe|listenpreis|statt|vorher|anzahlung|sonderzahlung"
    r"|\w*rate|leasing|finanzierung\w*|financiado|mtl|monatl\w*|monthly"
)
AMOUNT_PATTERN = re.compile(rf"{NUMBER}(?P<thousands> ?(?:k|tsd)\b)?", re.IGNORECASE)
# A label that follows another amount belongs to that amount: "9.999 € netto 11.899 €".
LABEL_BEFORE_PATTERN = re.compile(
    rf"(?:(?<![€\d] )\b(?:{OTHER_PRICE_LABEL})\.?|\b(?:(?:{OTHER_PRICE_LABEL})\.?:|statt))"
    rf" *(?:(?:ab|nur|von|from) *)?{CURRENCY}? *\Z",
    re.IGNORECASE,
)
# A label that precedes another amount belongs to that amount: "16.950 € mtl. 149 €".
LABEL_AFTER_PATTERN = re.compile(
    rf"[.,\- ]*{CURRENCY}? *(?:\((?!\w+\.? \d+[.,]?\d{{3}}))?"
    rf"(?:(?:{RATE})\b(?![.: ]*(?:ab )?\d{{2,3}}(?![.,]?\d{{3}}))"
    rf"|(?:{NET})\b(?!:))| ?km\b(?![-:])",
    re.IGNORECASE,
)
RATE_OFFER_PATTERN = re.compile(rf"leasing|\babo\b|\brate\b|{RATE}", re.IGNORECASE)


def is_labelled_as_other_price(match: re.Match[str]) -> bool:
    text_before = match.string[max(0, match.start() - CONTEXT_LENGTH) : match.start()]
    text_after = match.string[match.end() : match.end() + CONTEXT_LENGTH]
    return bool(LABEL_BEFORE_PATTERN.search(text_before) or LABEL_AFTER_PATTERN.match(text_after))


def find_mentions(amount: Decimal, text: str) -> list[re.Match[str]]:
    return [
        match
        for match in AMOUNT_PATTERN.finditer(re.sub(r"[^\S\n]", " ", text))
        if int(convert_number_match(match) * (1000 if match["thousands"] else 1)) == int(amount)
    ]


def is_cash_price_in_text(amount: Decimal, text: str) -> bool:
    """Return whether amount occurs other than as a rate or a net, export or former price."""
    return not all(map(is_labelled_as_other_price, find_mentions(amount, text)))


def is_other_price_in_text(amount: Decimal, text: str) -> bool:
    return any(map(is_labelled_as_other_price, find_mentions(amount, text)))


def mentions_rate(text: str) -> bool:
    return bool(RATE_OFFER_PATTERN.search(text))
