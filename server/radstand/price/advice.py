"""The AI's seller questions and market estimate. The AI never sees the asking price."""

import asyncio
import json
import logging

from pydantic import Field

from radstand.ai.client import request_reply
from radstand.ai.prompt import Prompt
from radstand.ai.schemas import AiReply, AiTextList
from radstand.database import get_current_time
from radstand.errors import ApiError
from radstand.language import Language
from radstand.listings.draft import MAX_PRICE
from radstand.listings.schemas import CarFacts, Listing
from radstand.resources import Resources

logger = logging.getLogger(__name__)

INSTRUCTIONS = """\
You advise the buyer of a used car. The user message is JSON with the car's facts; year is that \
of its first registration, and null means unknown.

- marketPrice: the typical asking price of this car in good condition on the given date, in the \
given country (Germany if it is null), in whole units of the given currency, including VAT. \
Null if you do not know this car.
- sellerQuestions: four to six questions about the known weak points and the maintenance that \
is due for this model, engine, age and mileage, the most expensive risk first. Each is one \
sentence that the buyer can send to the seller unchanged, so phrase it without addressing \
anyone, and name no price."""

# The title and the URL are left out because a seller can put the price in them.
DISCLOSED_FIELDS = {*CarFacts.model_fields, "currency", "country"}


class AdviceReply(AiReply):
    market_price: int | None = Field(ge=0, le=MAX_PRICE)
    seller_questions: AiTextList


ADVICE_PROMPT = Prompt("price_advice", INSTRUCTIONS, AdviceReply)
NO_ADVICE = AdviceReply(market_price=None, seller_questions=[])


async def request_advice(
    resources: Resources, language: Language, listing: Listing, deadline: float
) -> AdviceReply:
    """Return NO_ADVICE if the AI fails or has not replied at deadline, an event loop time."""
    facts = listing.model_dump(mode="json", include=DISCLOSED_FIELDS)
    text = json.dumps(facts | {"date": get_current_time().date().isoformat()}, ensure_ascii=False)
    try:
        async with asyncio.timeout_at(deadline):
            return await request_reply(resources, ADVICE_PROMPT, language, text)
    except (ApiError, TimeoutError) as error:
        logger.warning("prompt=%s failed: %r", ADVICE_PROMPT.name, error)
        return NO_ADVICE
