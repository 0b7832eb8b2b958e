"""Has the AI read an advert's text or photos."""

from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from radstand.ai.client import request_reply
from radstand.ai.prompt import Prompt
from radstand.ai.schemas import AiReply, AiText
from radstand.language import Language
from radstand.listings.draft import ListingDraft, build_listing
from radstand.listings.links import Link
from radstand.listings.price_mentions import is_cash_price_in_text
from radstand.listings.schemas import Gearbox, Listing
from radstand.resources import Resources
from radstand.vehicles.models import FuelType

INSTRUCTIONS = """\
You read one advert for a car, from its text or from photos and screenshots of it. Read only \
the main advert, never a recommended, sponsored or similar one. Report what it states; do not \
judge or estimate anything.

- isSingleCarOffer: false for a list of search results, an error, login or bot-protection page, \
an advert that is marked as sold or ended, a request to buy, and anything but a whole car.
- price: the amount for buying the car outright including VAT, in whole currency units. Ignore \
monthly rates, down payments, net, export, financed, former and list prices, and the portal's \
own valuation. Null for "VB" without an amount and for a price on request.
- priceKind: cash if price is such an amount. If the advert has only another amount, its kind.
- currency: the ISO 4217 code.
- make, model: as a search form lists them, without generation, engine size or trim, such as \
Golf, 320 or C 220.
- title: make, model, engine and trim, in at most eight words.
- firstRegistrationYear: from "EZ" or "Erstzulassung", otherwise the year of construction. \
Never the date of the next inspection ("HU", "TÜV").
- mileage, power: the number in full with the advert's unit, such as "84200 km" and "125 PS".
- isDamaged: true if the advert states accident damage or a major defect.
- isNegotiable: true if the price is marked "VB" or negotiable."""

WholeNumber = Annotated[int, Field(ge=0, le=1_000_000_000)]


class ListingReply(AiReply):
    is_single_car_offer: bool
    price: WholeNumber | None
    price_kind: Literal["cash", "monthly_rate", "net", "other"]
    currency: AiText | None
    make: AiText | None
    model: AiText | None
    title: AiText | None
    first_registration_year: WholeNumber | None
    mileage: AiText | None
    power: AiText | None
    fuel_type: FuelType | None
    gearbox: Gearbox | None
    is_damaged: bool
    is_negotiable: bool


LISTING_PROMPT = Prompt("listing", INSTRUCTIONS, ListingReply)


def convert_reply(reply: ListingReply, link: Link | None) -> Listing | None:
    if not reply.is_single_car_offer or reply.price is None or reply.price_kind != "cash":
        return None
    draft = ListingDraft(
        price=Decimal(reply.price),
        currency=reply.currency or "",
        make=reply.make or "",
        model=reply.model or "",
        title=reply.title or "",
        first_registration=str(reply.first_registration_year or ""),
        mileage=reply.mileage or "",
        power=reply.power or "",
        fuel=reply.fuel_type or "",
        gearbox=reply.gearbox or "",
        is_damaged=reply.is_damaged,
        is_negotiable=reply.is_negotiable,
    )
    return build_listing(draft, link)


async def extract_listing_from_photos(
    resources: Resources, language: Language, photos: list[bytes], link: Link | None
) -> Listing | None:
    reply = await request_reply(resources, LISTING_PROMPT, language, photos=photos)
    return convert_reply(reply, link)


async def extract_listing_from_text(
    resources: Resources, language: Language, text: str, link: Link | None = None
) -> Listing | None:
    """Accept the AI's reading only if its price occurs in text as a cash price."""
    if not any(map(str.isdigit, text)):
        return None
    reply = await request_reply(resources, LISTING_PROMPT, language, text)
    if reply.price is None or not is_cash_price_in_text(Decimal(reply.price), text):
        return None
    return convert_reply(reply, link)
