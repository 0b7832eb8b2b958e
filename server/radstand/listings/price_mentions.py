"""Tells a cash price from the other amounts in an advert's text."""

import re
from decimal import Decimal

from radstand.listings.quantities import AMOUNT_PATTERN, convert_amount_match

CONTEXT_LENGTH = 50
CURRENCY = r"(?:€|euro?|chf|pln|zł|kr)"
VAT = r"(?:gesetzl\w*\.? )?(?:\d+ ?% ?)?(?:mwst|mehrwertsteuer|ust|vat|btw)"
GROSS = rf"brutto|inkl\.? {VAT}\.?"
NET = rf"netto|net\b|ht\b|(?:zzgl|zuzüglich|ex[ck]l\w*|ohne|o|plus|\+)\.? ?{VAT}"
RATE = r"(?:/ ?)?(?:mtl|monatl\w*)|/m\b|(?:/ ?|pro |im |per |a |par )(?:mon\w*|maand|mois)|p\. ?m\b"
OTHER_PRICE_LABEL = (
    rf"netto\w*\)?|preis (?:{NET})\.?|export\w*|neupreis|np\.?|uvp|upe|listenpreis|statt|vorher"
    r"|anzahlung|sonderzahlung|restwert|\w*raten?|\d\d ?x|leasing|finanzierung\w*|financiado|mtl\.?"
    r"|monatl\w*\.?|monthly|ez|bj\.?|baujahr"
)
FILLER_WORDS = r"(?:(?:ab|à|nur|über|von|from|war|beträgt|liegt bei|lag bei|ca\.?) *)*"
SMALL_AMOUNT = r"\d{2,3}(?![.,]?\d{3})"

LABEL_BEFORE_PATTERN = re.compile(
    rf"\b(?P<label>(?:{OTHER_PRICE_LABEL}):?) *{FILLER_WORDS}{CURRENCY}? *\Z", re.IGNORECASE
)
LABEL_AFTER_PATTERN = re.compile(
    rf"[.,\- ]*{CURRENCY}?[* ]*(?:(?:{GROSS}) )?"
    # Parentheses that hold an amount of their own label that amount: "11.900 € (netto 10.000 €)".
    r"(?:\((?!\w+\.? \d+[.,]?\d{3}))?"
    # A rate label before a small amount belongs to that amount: "16.950 € mtl. 149 €".
    rf"(?:(?:{RATE})\b(?![.: ]*(?:rate:? )?{FILLER_WORDS}{SMALL_AMOUNT})|"
    # "ohne MwSt.-Ausweis" describes a gross price.
    rf"(?:{NET})\b(?!:|[ .-]*ausweis))",
    re.IGNORECASE,
)
OTHER_UNIT_PATTERN = re.compile(r" ?(?:km|kilometer|ps|kw|ccm)\b(?![-:])", re.IGNORECASE)
# No label of 900: "750 € netto 900 €", "kein Export 900 €", "Bastler/Export 900 €".
LABEL_EXCEPTION_PATTERN = re.compile(
    r"(?:(?:[€\d]|\bkeine?|\baus) |(?:bastler|gewerbe|händler)(?: oder | und | ?/ ?))\Z",
    re.IGNORECASE,
)
RATE_OFFER_PATTERN = re.compile(rf"leasing|\babo\b|\brate\b|{RATE}", re.IGNORECASE)


def ends_with_label(text: str) -> bool:
    match = LABEL_BEFORE_PATTERN.search(text)
    if match is None:
        return False
    if match["label"].lower().endswith((":", "statt")):
        return True
    return not LABEL_EXCEPTION_PATTERN.search(text[: match.start()])


def is_labelled_as_other_price(match: re.Match[str]) -> bool:
    text_before = match.string[max(0, match.start() - CONTEXT_LENGTH) : match.start()]
    text_after = match.string[match.end() : match.end() + CONTEXT_LENGTH]
    return ends_with_label(text_before) or bool(
        LABEL_AFTER_PATTERN.match(text_after) or OTHER_UNIT_PATTERN.match(text_after)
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
