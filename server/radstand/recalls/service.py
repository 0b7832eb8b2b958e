import asyncio
from collections.abc import Iterable
from datetime import date, timedelta

from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import ServiceUnavailableError
from radstand.rate_limits.service import RateLimit
from radstand.recalls.cars import Car
from radstand.recalls.kba import search_kba_export
from radstand.recalls.kba_export import fetch_kba_export
from radstand.recalls.nhtsa import build_lookup_key, fetch_nhtsa_result
from radstand.recalls.schemas import RecallCheck, RecallSourceReport, RecallSourceStatus
from radstand.recalls.sources import SourceResult
from radstand.resources import Resources

MAX_CONCURRENT_NHTSA_LOOKUPS = 5
RECALL_CHECKS_PER_USER = RateLimit(
    "recall_checks_per_user", max_requests=120, window=timedelta(minutes=10)
)


async def check_cars(resources: Resources, cars: Iterable[Car]) -> dict[Car, list[SourceResult]]:
    """Return each car's KBA and NHTSA result, from one download and one lookup per distinct car."""
    distinct_cars = set(cars)
    if not distinct_cars:
        return {}
    cars_by_key = {build_lookup_key(car): car for car in distinct_cars}
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_NHTSA_LOOKUPS)

    async def fetch_us_result(car: Car) -> SourceResult:
        async with semaphore:
            return await fetch_nhtsa_result(resources, car)

    export, us_results = await asyncio.gather(
        fetch_kba_export(resources), asyncio.gather(*map(fetch_us_result, cars_by_key.values()))
    )
    us_results_by_key = dict(zip(cars_by_key, us_results, strict=True))
    return {
        car: [search_kba_export(export, car), us_results_by_key[build_lookup_key(car)]]
        for car in distinct_cars
    }


async def check_car(resources: Resources, car: Car) -> RecallCheck:
    results = (await check_cars(resources, [car]))[car]
    if all(result.status is RecallSourceStatus.UNAVAILABLE for result in results):
        raise ServiceUnavailableError(
            ErrorCode.RECALL_SOURCES_UNAVAILABLE, "source=de and source=us are unavailable"
        )
    kba_result, nhtsa_result = results
    return RecallCheck(
        recalls=sorted(
            kba_result.recalls + nhtsa_result.recalls,
            key=lambda recall: (recall.date or date.min, recall.campaign_id),
            reverse=True,
        ),
        sources=[RecallSourceReport.model_validate(result) for result in results],
        recognized_make=car.make.full_name if car.make else None,
        recognized_model=car.family,
        manufacturer_url=kba_result.manufacturer_url,
        checked_at=get_current_time(),
    )
