from collections.abc import Sequence
from datetime import MAXYEAR
from functools import cache

import httpx

from dev.stand_ins.base import StandIn
from radstand.recalls.cars import identify_car
from radstand.recalls.us_names import get_us_make, list_us_models
from radstand.vehicle_names.makes import find_make

# Older cars have no sample campaign in either source.
FIRST_SAMPLE_YEAR = 1990
SUCCESS_MESSAGE = "Results returned successfully"


def build_nhtsa_row(**fields: object) -> dict[str, object]:
    return {
        "NHTSACampaignNumber": "23V123000",
        "parkIt": False,
        "parkOutSide": False,
        "ReportReceivedDate": "01/03/2023",
        "Component": "FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP",
        "Summary": "Sample: A seal in the tank's suction pump can leak.",
        "Consequence": "A fuel leak increases the risk of a fire.",
        "Remedy": "Dealers will replace the pump, free of charge.",
    } | fields


@cache
def has_us_sample(make_name: str, model: str) -> bool:
    """Tell whether a check of the model sends NHTSA a request, whatever the year."""
    cars = [identify_car(make_name, model, year) for year in (FIRST_SAMPLE_YEAR, MAXYEAR)]
    return all(get_us_make(car) and list_us_models(car) for car in cars)


@cache
def list_sample_models(make_name: str, year: int) -> list[str]:
    make = find_make(make_name)
    return [
        us_model
        for model in (make.models if make else [])
        if has_us_sample(make_name, model)
        for us_model in list_us_models(identify_car(make_name, model, year))
    ]


class NhtsaStandIn(StandIn):
    """Serves rows for every catalog model, or only rows_by_model if it is set."""

    hosts = ("api.nhtsa.gov",)

    def __init__(self) -> None:
        super().__init__()
        self.rows = [build_nhtsa_row()]
        self.rows_by_model: dict[str, list[dict[str, object]]] | None = None

    def build_response(self, request: httpx.Request) -> httpx.Response:
        make, year = request.url.params["make"].upper(), request.url.params["modelYear"]
        rows_by_model = self.get_rows_by_model(make, int(year))
        if request.url.path == "/products/vehicle/models":
            models = [{"modelYear": year, "make": make, "model": name} for name in rows_by_model]
            return build_results_response("count", models)
        model = request.url.params["model"].upper()
        vehicle = {"Make": make, "Model": model, "ModelYear": year}
        rows = [row | vehicle for row in rows_by_model.get(model, [])]
        return build_results_response("Count", rows)

    def get_rows_by_model(self, make: str, year: int) -> dict[str, list[dict[str, object]]]:
        if self.rows_by_model is not None:
            return self.rows_by_model
        rows = self.rows if year >= FIRST_SAMPLE_YEAR else []
        return dict.fromkeys(list_sample_models(make, year), rows)


def build_results_response(count_key: str, results: Sequence[object]) -> httpx.Response:
    return httpx.Response(
        httpx.codes.OK if results else httpx.codes.BAD_REQUEST,
        json={count_key: len(results), "Message": SUCCESS_MESSAGE, "results": results},
    )
