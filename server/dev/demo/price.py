from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.stand_ins.ai.price import QUESTIONS
from dev.stand_ins.portals.cars import SAMPLE_CAR, SampleCar, build_similar_cars
from dev.stand_ins.portals.pages import render_autoscout24_listing, render_autoscout24_results
from dev.stand_ins.portals.stand_in import SAMPLE_LINKS
from radstand.database import get_current_time
from radstand.language import Language
from radstand.listings.parser import parse_listing
from radstand.offers.autoscout24 import parse_result_page
from radstand.offers.queries import OfferQuery
from radstand.price.schemas import PriceCheckResult
from radstand.price.service import build_result
from radstand.price.valuation import value_car
from radstand.research.models import Research, ResearchKind, ResearchStatus
from radstand.research.reservations import insert_research
from radstand.users.models import User

BARGAIN_CAR = SampleCar(10_900, "Mazda", "3", "Skyactiv-G (Sample)", 2019, 58_300, 90)
CARS_BY_AGE_DAYS = {1: SAMPLE_CAR, 7: BARGAIN_CAR}


def build_sample_result(car: SampleCar) -> PriceCheckResult:
    listing = parse_listing(SAMPLE_LINKS["expensive"], render_autoscout24_listing(car))
    result_page = render_autoscout24_results(build_similar_cars(car))
    offers = parse_result_page(result_page, OfferQuery(car.make, car.model))
    valuation = value_car(car.facts, offers)
    if listing is None or valuation is None:
        raise ValueError(f"title={car.title} gives no listing or no valuation")
    questions = [english for english, _ in QUESTIONS]
    return build_result(listing, valuation, questions, Language.ENGLISH)


async def create_demo_price_checks(session: AsyncSession, user: User) -> None:
    for age_days, car in CARS_BY_AGE_DAYS.items():
        research = Research(
            id=uuid4(),
            user_id=user.id,
            kind=ResearchKind.PRICE,
            status=ResearchStatus.SUCCEEDED,
            input=car.title,
            result=build_sample_result(car).model_dump(mode="json"),
            credits_spent=0,
            created_at=get_current_time() - timedelta(days=age_days),
        )
        await insert_research(session, research)
