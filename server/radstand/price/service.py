import asyncio
from collections.abc import Sequence

from radstand.error_codes import ErrorCode
from radstand.errors import ServiceUnavailableError
from radstand.language import Language
from radstand.listings.draft import MIN_PRICE
from radstand.listings.schemas import Listing
from radstand.listings.service import read_listing
from radstand.offers.model_names import refine_model
from radstand.offers.schemas import Offer
from radstand.offers.service import filter_offers, find_offers
from radstand.offers.sources import PortalSearch
from radstand.price.advice import AdviceReply, request_advice
from radstand.price.explanation import PriceExplainer
from radstand.price.schemas import ListingCorrection, PriceBasis, PriceCheckResult
from radstand.price.texts import PRICE_TEXTS
from radstand.price.valuation import Valuation, has_low_confidence, has_missing_facts, value_car
from radstand.price.verdict import (
    classify_price,
    compute_fair_range,
    is_suspiciously_cheap,
    suggest_negotiation,
)
from radstand.research.paid_analysis import ANALYSIS_TIMEOUT_SECONDS
from radstand.resources import Resources

# A slow AI must not cost a verdict that the offers already support.
ADVICE_TIMEOUT_SECONDS = ANALYSIS_TIMEOUT_SECONDS - 3
MAX_QUESTION_COUNT = 6


def compute_advice_deadline() -> float:
    return asyncio.get_running_loop().time() + ADVICE_TIMEOUT_SECONDS


async def value_by_offers(
    resources: Resources, listing: Listing, known_offers: Sequence[Offer] = ()
) -> Valuation | None:
    if listing.currency != "EUR":
        return None
    offers = await find_offers(listing, PortalSearch(resources).fetch_offers)
    return value_car(listing, filter_offers(listing, [*offers, *known_offers]))


def value_by_estimate(advice: AdviceReply) -> Valuation:
    if advice.market_price is None or advice.market_price < MIN_PRICE:
        raise ServiceUnavailableError(
            ErrorCode.MARKET_PRICE_UNAVAILABLE,
            f"Too few offers are comparable, and the AI gave market_price={advice.market_price}",
        )
    return Valuation(advice.market_price * 100, offers=[])


def build_result(
    listing: Listing, valuation: Valuation, questions: list[str], language: Language
) -> PriceCheckResult:
    asking_price_cents = listing.asking_price_cents
    market_price_cents = valuation.market_price_cents
    negotiation = suggest_negotiation(asking_price_cents, market_price_cents)
    explainer = PriceExplainer(listing, valuation, language)
    return PriceCheckResult(
        listing=listing,
        verdict=classify_price(asking_price_cents, market_price_cents),
        basis=PriceBasis.OFFERS if valuation.offers else PriceBasis.AI_ESTIMATE,
        median_price_cents=market_price_cents if valuation.offers else None,
        market_price_cents=market_price_cents,
        fair_range=compute_fair_range(market_price_cents),
        has_low_confidence=has_low_confidence(listing, valuation),
        has_missing_facts=has_missing_facts(listing),
        is_suspiciously_cheap=is_suspiciously_cheap(asking_price_cents, market_price_cents),
        offers=valuation.offers,
        reasoning=explainer.build_reasoning(),
        negotiation=negotiation,
        seller_message=explainer.build_seller_message(negotiation.opening_offer_cents, questions),
        seller_questions=questions,
    )


async def analyze_price(
    resources: Resources, language: Language, text: str, photos: list[bytes]
) -> PriceCheckResult:
    advice_deadline = compute_advice_deadline()
    listing = refine_model(await read_listing(resources, language, text, photos))
    valuation, advice = await asyncio.gather(
        value_by_offers(resources, listing),
        request_advice(resources, language, listing, advice_deadline),
    )
    ai_questions = [question for question in dict.fromkeys(advice.seller_questions) if question]
    questions = ai_questions[:MAX_QUESTION_COUNT] or PRICE_TEXTS[language].standard_questions
    return build_result(listing, valuation or value_by_estimate(advice), questions, language)


async def revalue_listing(
    resources: Resources, language: Language, listing: Listing, result: PriceCheckResult
) -> Valuation:
    """A corrected price leaves the market price as it is; other facts need a new search."""
    if (listing.year, listing.mileage_km) == (result.listing.year, result.listing.mileage_km):
        # The corrected price can reveal one of the offers as the checked car.
        valuation = value_car(listing, filter_offers(listing, list(result.offers)))
        return valuation or Valuation(result.market_price_cents, result.offers)
    if valuation := await value_by_offers(resources, listing, result.offers):
        return valuation
    advice = await request_advice(resources, language, listing, compute_advice_deadline())
    return value_by_estimate(advice)


async def apply_correction(
    resources: Resources,
    language: Language,
    result: PriceCheckResult,
    correction: ListingCorrection,
) -> PriceCheckResult:
    listing = result.listing.model_copy(update=dict(correction))
    valuation = await revalue_listing(resources, language, listing, result)
    return build_result(listing, valuation, result.seller_questions, language)
