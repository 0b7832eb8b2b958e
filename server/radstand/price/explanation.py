"""Puts the computed figures into sentences."""

import re
import statistics

from babel.lists import format_list
from babel.numbers import format_currency, format_decimal

from radstand.language import Language
from radstand.listings.schemas import Listing
from radstand.price.schemas import PriceVerdict
from radstand.price.texts import PRICE_TEXTS
from radstand.price.valuation import (
    Valuation,
    compute_quartiles_cents,
    has_large_adjustments,
    has_missing_facts,
    has_other_engines,
    has_wide_spread,
)
from radstand.price.verdict import (
    FAIR_MARGIN_PERCENT,
    classify_price,
    compute_fair_range,
    round_down_offer,
)

CURRENCY_FORMATS = {Language.ENGLISH: "¤#,##0", Language.GERMAN: "#,##0\u00a0¤"}
MIN_NOTABLE_MILEAGE_DIFFERENCE_KM = 10_000
MESSAGE_QUESTION_COUNT = 3


class PriceExplainer:
    def __init__(self, listing: Listing, valuation: Valuation, language: Language) -> None:
        self.listing = listing
        self.offers = valuation.offers
        self.market_price_cents = valuation.market_price_cents
        self.language = language
        self.texts = PRICE_TEXTS[language]

    def format_price(self, amount_cents: int) -> str:
        # Rounds half up, as the app does; Babel rounds half to even.
        whole_units = (amount_cents + 50) // 100
        pattern = CURRENCY_FORMATS[self.language]
        price = format_currency(
            whole_units, self.listing.currency, pattern, self.language.value, currency_digits=False
        )
        # Babel does not separate a currency code from the amount.
        return re.sub(r"(?<=[A-Z])(?=\d)", "\u00a0", price)

    def build_reasoning(self) -> list[str]:
        paragraphs = [self.describe_ratio()]
        paragraphs += self.describe_offers() if self.offers else [self.describe_estimate()]
        if has_missing_facts(self.listing):
            paragraphs.append(self.texts.missing_facts)
        if self.listing.is_damaged:
            paragraphs.append(self.texts.damage)
        return paragraphs

    def describe_ratio(self) -> str:
        texts = self.texts
        percent = round(100 * (self.listing.asking_price_cents / self.market_price_cents - 1))
        market_template = texts.median if self.offers else texts.estimate
        market = market_template.format(price=self.format_price(self.market_price_cents))
        template = texts.above_market if percent > 0 else texts.below_market
        position = (template if percent else texts.at_market).format(
            percent=self.format_percent(abs(percent)), market=market
        )
        fair_range = compute_fair_range(self.market_price_cents)
        limits = self.format_range(texts.fair_range, fair_range.min_cents, fair_range.max_cents)
        return f"{position} {limits}"

    def format_percent(self, percent: int) -> str:
        """A price just outside the fair range rounds to a percentage that counts as fair."""
        verdict = classify_price(self.listing.asking_price_cents, self.market_price_cents)
        if percent == FAIR_MARGIN_PERCENT and verdict is not PriceVerdict.FAIR:
            return self.texts.just_over.format(percent=percent)
        return str(percent)

    def format_range(self, template: str, min_cents: int, max_cents: int) -> str:
        return template.format(
            minimum=self.format_price(min_cents), maximum=self.format_price(max_cents)
        )

    def describe_estimate(self) -> str:
        if self.listing.currency == "EUR":
            return self.texts.too_few_offers
        return self.texts.foreign_currency.format(currency=self.listing.currency)

    def describe_offers(self) -> list[str]:
        texts = self.texts
        portal_names = sorted({offer.portal_name for offer in self.offers})
        portals = format_list(portal_names, locale=self.language.value)
        spread = self.format_range(texts.middle_half, *compute_quartiles_cents(self.offers))
        paragraphs = [
            texts.offer_basis.format(count=len(self.offers), portals=portals),
            f"{spread} {texts.wide_spread}" if has_wide_spread(self.offers) else spread,
        ]
        if mileage_paragraph := self.describe_mileage():
            paragraphs.append(mileage_paragraph)
        if has_large_adjustments(self.offers) or has_other_engines(self.listing, self.offers):
            paragraphs.append(texts.large_adjustments)
        if self.listing.country not in (None, "DE"):
            paragraphs.append(texts.foreign_market)
        return paragraphs

    def describe_mileage(self) -> str | None:
        if self.listing.mileage_km is None:
            return None
        typical_mileage_km = statistics.median(offer.mileage_km for offer in self.offers)
        difference_km = round(self.listing.mileage_km - typical_mileage_km, -3)
        if abs(difference_km) < MIN_NOTABLE_MILEAGE_DIFFERENCE_KM:
            return None
        template = self.texts.higher_mileage if difference_km > 0 else self.texts.lower_mileage
        distance = format_decimal(abs(difference_km), locale=self.language.value)
        return template.format(distance=distance)

    def build_seller_message(self, opening_offer_cents: int, questions: list[str]) -> str:
        texts, listing = self.texts, self.listing
        offer = texts.message_offer.format(price=self.format_price(opening_offer_cents))
        # A market price above the asking price would weaken the buyer's position.
        if self.offers and self.market_price_cents < listing.asking_price_cents:
            market_price = self.format_price(round_down_offer(self.market_price_cents))
            offer = f"{texts.message_evidence.format(price=market_price)} {offer}"
        paragraphs = [
            texts.message_greeting.format(car=f"{listing.make} {listing.model}"),
            "\n".join(f"– {question}" for question in questions[:MESSAGE_QUESTION_COUNT]),
            offer,
            texts.message_closing,
        ]
        return "\n\n".join(paragraphs)
