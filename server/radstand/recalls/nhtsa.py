"""Looks up a car's US campaigns at NHTSA."""

import asyncio
import logging
from collections import defaultdict

import httpx

from radstand.recalls.cars import Car
from radstand.recalls.name_matching import match_model_names, suggest_models
from radstand.recalls.nhtsa_responses import (
    NhtsaModelRow,
    NhtsaRecallRow,
    NhtsaResponse,
    build_recall,
    parse_rows,
)
from radstand.recalls.schemas import Recall, RecallSource, RecallSourceStatus
from radstand.recalls.sources import (
    SOURCE_ERRORS,
    InvalidResponseError,
    SingleFlight,
    SourceResult,
    download_body,
)
from radstand.recalls.us_names import get_table_entries, get_us_make, list_us_models
from radstand.resources import Resources
from radstand.vehicle_names.families import find_model_family

MAX_US_MODEL_COUNT = 20
MAX_MODEL_LIST_LENGTH = 5000

RowsByModel = dict[str, list[NhtsaRecallRow]]

logger = logging.getLogger(__name__)
lookups = SingleFlight[SourceResult]()


def build_lookup_key(car: Car) -> tuple[object, ...]:
    """Cars with the same key have the same US result: "Golf 7" and "Golf Variant" of one year."""
    return car.make_words, car.family or car.model_words, car.year


async def fetch_nhtsa_result(resources: Resources, car: Car) -> SourceResult:
    return await lookups.run_operation(
        (resources.http_client, build_lookup_key(car)), lambda: look_up_car(resources, car)
    )


async def look_up_car(resources: Resources, car: Car) -> SourceResult:
    make = get_us_make(car)
    if make is None:
        return SourceResult(RecallSource.NHTSA, RecallSourceStatus.MAKE_NOT_LISTED)
    models = list_us_models(car)
    if not models:
        return SourceResult(RecallSource.NHTSA, RecallSourceStatus.MODEL_NOT_LISTED)
    try:
        async with asyncio.timeout(resources.settings.recall_timeout_seconds):
            return await search_models(NhtsaClient(resources, make, car.year), car, models)
    except SOURCE_ERRORS as error:
        logger.warning("NHTSA is unavailable: %s: %s", type(error).__name__, error)
        return SourceResult(RecallSource.NHTSA, RecallSourceStatus.UNAVAILABLE)


class NhtsaClient:
    """Sends the requests for one make and model year."""

    def __init__(self, resources: Resources, make: str, model_year: int) -> None:
        self.http_client = resources.http_client
        self.base_url = str(resources.settings.nhtsa_base_url).rstrip("/")
        self.params = {"make": make, "modelYear": str(model_year)}

    async def send_request(self, path: str, **params: str) -> tuple[int, bytearray]:
        url = httpx.URL(self.base_url + path, params=self.params | params)
        return await download_body(self.http_client, url)

    async def fetch_listed_models(self) -> set[str] | None:
        """Return None on failure, since campaigns that were found need no list."""
        try:
            response = await self.send_request(
                "/products/vehicle/models", issueType="r", max=str(MAX_MODEL_LIST_LENGTH)
            )
            rows = parse_rows(NhtsaResponse[NhtsaModelRow], *response)
        except SOURCE_ERRORS:
            return None
        return {row.model.upper() for row in rows}

    async def fetch_recall_rows(self, models: list[str]) -> RowsByModel:
        responses = await asyncio.gather(
            *(self.send_request("/recalls/recallsByVehicle", model=model) for model in models)
        )
        return {
            model: parse_rows(NhtsaResponse[NhtsaRecallRow], *response)
            for model, response in zip(models, responses, strict=True)
        }


async def search_models(client: NhtsaClient, car: Car, models: list[str]) -> SourceResult:
    listed_models, rows_by_model = await asyncio.gather(
        client.fetch_listed_models(), client.fetch_recall_rows(models)
    )
    family_models = select_family_models(car, listed_models or set())
    # The list adds variants that the table does not know, at the cost of a second round trip.
    if get_table_entries(car) is None or not any(rows_by_model.values()):
        further_models = sorted(family_models - set(models))[: MAX_US_MODEL_COUNT - len(models)]
        rows_by_model |= await client.fetch_recall_rows(further_models)
    if recalls := merge_campaigns(rows_by_model, car.year):
        return SourceResult(RecallSource.NHTSA, RecallSourceStatus.OK, recalls)

    # NHTSA's empty result is the same for a model without recalls and for an unknown name.
    if listed_models is None:
        raise InvalidResponseError("The model list failed, so the empty result is unconfirmed")
    if family_models or not listed_models.isdisjoint(models):
        return SourceResult(RecallSource.NHTSA, RecallSourceStatus.OK)
    if car.make is None and not listed_models:
        return SourceResult(RecallSource.NHTSA, RecallSourceStatus.MAKE_NOT_LISTED)
    suggestions = suggest_models(car, listed_models)
    return SourceResult(RecallSource.NHTSA, RecallSourceStatus.MODEL_NOT_LISTED, [], suggestions)


def select_family_models(car: Car, listed_models: set[str]) -> set[str]:
    if car.make is None or car.family is None:
        return set(match_model_names(car, listed_models))
    return {model for model in listed_models if find_model_family(car.make, model) == car.family}


def merge_campaigns(rows_by_model: RowsByModel, model_year: int) -> list[Recall]:
    rows_by_number: dict[str, NhtsaRecallRow] = {}
    models_by_number = defaultdict(set)
    for model, rows in rows_by_model.items():
        for row in rows:
            first_row = rows_by_number.setdefault(row.campaign_number, row)
            first_row.park_it = first_row.park_it or row.park_it
            first_row.park_outside = first_row.park_outside or row.park_outside
            models_by_number[row.campaign_number].add(model)
    return [
        build_recall(row, sorted(models_by_number[number]), model_year)
        for number, row in rows_by_number.items()
    ]
