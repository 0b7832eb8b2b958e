import json
import re

from dev.stand_ins.ai.request import AiRequest
from dev.stand_ins.portals.cars import compute_market_price_euros
from radstand.listings.extraction import ListingReply
from radstand.listings.price_mentions import is_cash_price_in_text
from radstand.listings.quantities import NUMBER, convert_number_match, parse_power_kw, parse_year
from radstand.listings.schemas import CarFacts
from radstand.listings.titles import split_title
from radstand.listings.vocabulary import (
    mentions_damage,
    parse_currency,
    parse_fuel_type,
    parse_gearbox,
)
from radstand.price.advice import AdviceReply

# The stand-in cannot see, so every photo shows this advert.
PHOTO_ADVERT = "VW Golf 1.4 TSI, EZ 05/2017, 84.200 km, 92 kW, Benzin, Schaltgetriebe, 12.000 €"
QUESTIONS = [
    ("When was the timing belt last changed?", "Wann wurde der Zahnriemen zuletzt gewechselt?"),
    ("Is the service history complete?", "Ist das Serviceheft lückenlos?"),
    ("Has the car ever lost coolant?", "Hat das Auto schon einmal Kühlwasser verloren?"),
    ("Sample: is it on its original clutch?", "Beispiel: Ist noch die erste Kupplung drin?"),
]


def find_price(text: str) -> int | None:
    matches = [
        *re.finditer(rf"{NUMBER}[,.\-\s]*(?:€|eur|chf|vb)", text, re.IGNORECASE),
        *re.finditer(rf"(?:€|eur|chf|preis:?|price:?)\s*{NUMBER}", text, re.IGNORECASE),
    ]
    amounts = map(convert_number_match, matches)
    return next((int(amount) for amount in amounts if is_cash_price_in_text(amount, text)), None)


def build_listing_reply(request: AiRequest) -> ListingReply:
    """Read the text with regular expressions, so that a pasted advert shows its own facts."""
    text = PHOTO_ADVERT if request.photos else request.text
    make, model = split_title(text)
    mileage = re.search(rf"{NUMBER}\s*km", text)
    power_kw = parse_power_kw(text)
    return ListingReply(
        is_single_car_offer=bool(make),
        price=find_price(text),
        price_kind="cash",
        currency=parse_currency(text),
        make=make,
        model=model,
        title=f"{make} {model} ({request.translate('Sample', 'Beispiel')})",
        first_registration_year=parse_year(text),
        mileage=mileage[0] if mileage else None,
        power=f"{power_kw} kW" if power_kw else None,
        fuel_type=parse_fuel_type(text),
        gearbox=parse_gearbox(text),
        is_damaged=mentions_damage(text),
        is_negotiable="VB" in text,
    )


def build_advice_reply(request: AiRequest) -> AdviceReply:
    facts = CarFacts.model_validate(json.loads(request.text))
    return AdviceReply(
        market_price=round(compute_market_price_euros(facts), -2),
        seller_questions=[request.translate(*question) for question in QUESTIONS],
    )
