"""Tells a cash price from the other amounts in an advert's text."""

import re
from decimal import Decimal

from radstand.listings.quantities import AMOUNT_PATTERN, convert_amount_match

CONTEXT_LENGTH = 50
CURRENCY = r"(?:€|euro?|chf|pln|zł|kr)"
VAT = r"(?:gesetzl\w*\.? )?(?:\d+ ?% ?)?(?:mwst|mehrwertsteuer|ust|vat|btw)"
GROSS = rf"brutto|inkl\.? {VAT}\.?"
NET = rf"netto|net\b|(?:zzgl|zuzüglich|exkl|excl|ohne|plus|\+)\.? ?{VAT}"
RATE = r"mtl|monatl\w*|(?:/ ?|pro |im |per |a |par )(?:mon\w*|maand|mois)|p\. ?m\b"
OTHER_PRICE_LABEL = (
    rf"netto\w*\)?|preis (?:{NET})\.?|export\w*|neupreis|np\.?|uvp|upe|listenpreis|statt|vorher"
    r"|anzahlung|sonderzahlung|restwert|\w*rate|leasing|finanzierung\w*|financiado|mtl\.?"
    r"|monatl\w*\.?|monthly"
)
FILLER_WORDS = r"(?:(?:ab|nur|von|from|war|beträgt|liegt bei|lag bei|ca\.?) *)*"
SMALL_AMOUNT = r"\d{2,3}(?![.,]?\d{3})"

LABEL_BEFORE_PATTERN = re.compile(
    rf"\b(?P<label>(?:{OTHER_PRICE_LABEL}):?) *{FILLER_WORDS}{CURRENCY}? *\Z", re.IGNORECASE
)
LABEL_AFTER_PATTERN = re.compile(
    rf"[.,\- ]*{CURRENCY}?[* ]*(?:(?:{GROSS}) )?"
    # Parentheses that hold an amount of their own label that amount: "11.900 € (netto 10.000 €)".
    r"(?:\((?!\w+\.? \d+[.,]?\d{3}))?"
    # A rate label before a small amount belongs to that amount: "16.950 € mtl. 149 €".
    rf"(?:(?:{RATE})\b(?![.: ]*(?:rate:? )?{FILLER_WORDS}{SMALL_AMOUNT})|(?:{NET})\b(?!:))",
    re.IGNORECASE,
)
DISTANCE_UNIT_PATTERN = re.compile(r" ?(?:km|kilometer)\b(?![-:])", re.IGNORECASE)
AMOUNT_OR_NEGATION_PATTERN = re.compile(r"(?:[€\d]|\bkeine?) \Z", re.IGNORECASE)
RATE_OFFER_PATTERN = re.compile(rf"leasing|\babo\b|\brate\b|{RATE}", re.IGNORECASE)


def ends_with_label(text: str) -> bool:
    match = LABEL_BEFORE_PATTERN.search(text)
    if match is None:
        return False
    if match["label"].lower().endswith((":", "statt")):
        return True
    # In "9.999 € netto 11.899 €" and "kein Export 11.899 €", the label is not that of 11.899.
    return not AMOUNT_OR_NEGATION_PATTERN.search(text[: match.start()])


def is_labelled_as_other_price(match: re.Match[str]) -> bool:
    text_before = match.string[max(0, match.start() - CONTEXT_LENGTH) : match.start()]
    text_after = match.string[match.end() : match.end() + CONTEXT_LENGTH]
    return ends_with_label(text_before) or bool(
        LABEL_AFTER_PATTERN.match(text_after) or DISTANCE_UNIT_PATTERN.match(text_after)
    )


def find_mentions(amount: Decimal, text: str) -> list[re.Match[str]]:
    return [
        match
        for match in AMOUNT_PATTERN.finditer(re.sub(r"[^\S\n]", " ", text))
        if int(convert_amount_match(match)) == int(amount)
    ]


def is_cash_price_in_text(amount: Decimal, text: str) -> bool:
    """Return whether amount occurs other than as a rate or a net, export or former price."""
    return not all(map(is_labelled_as_other_price, find_mentions(amount, text)))


def is_other_price_in_text(amount: Decimal, text: str) -> bool:
    return any(map(is_labelled_as_other_price, find_mentions(amount, text)))


def mentions_rate(text: str) -> bool:
    return bool(RATE_OFFER_PATTERN.search(text))
