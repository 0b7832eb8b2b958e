from datetime import date

import httpx
import pytest

from dev.stand_ins.nhtsa import build_nhtsa_row, build_results_response
from radstand.recalls.cars import identify_car
from radstand.recalls.nhtsa import fetch_nhtsa_result
from radstand.recalls.us_names import US_NAMES, list_us_models

GOLF = identify_car("VW", "Golf GTI", 2018)


@pytest.mark.parametrize(
    ("make", "model", "us_model"),
    [
        ("VW", "Golf GTI", "GTI"),
        ("BMW", "320d", "330I"),
        ("Mercedes", "C 220 d", "C 300"),
        ("Mercedes", "GLC", "GLC350E"),
        ("Honda", "Jazz", "FIT"),
        ("Toyota", "RAV 4", "RAV4 HYBRID"),
        ("Lexus", "NX 300h", "NX300"),
        ("Subaru", "Crosstrek", "CROSSTREK HYBRID"),
        ("Buick", "Encore Premium", "ENCORE"),
    ],
)
async def test_german_name_finds_campaign_under_us_name(
    resources, stand_ins, make, model, us_model
):
    stand_ins["nhtsa"].rows_by_model = {us_model: [build_nhtsa_row()]}

    result = await fetch_nhtsa_result(resources, identify_car(make, model, 2018))

    assert [recall.models for recall in result.recalls] == [[us_model]]


@pytest.mark.parametrize(
    ("fields", "field", "expected_value"),
    [
        ({"ReportReceivedDate": "01/06/2018"}, "date", date(2018, 6, 1)),
        ({"parkIt": True}, "do_not_drive", True),
        ({"parkIt": None}, "do_not_drive", False),
        ({"Summary": None}, "summary", ""),
        ({"Remedy": 'See <a href="x">this</a> &amp;  call.'}, "remedy", "See this & call."),
        ({"Remedy": "VW's number for this recall is 47N8."}, "manufacturer_code", "47N8"),
        ({"Component": "AIR BAGS:FRONTAL"}, "category", "airbags"),
    ],
)
async def test_row_maps_to_recall_field(resources, stand_ins, fields, field, expected_value):
    stand_ins["nhtsa"].rows = [build_nhtsa_row(**fields)]

    result = await fetch_nhtsa_result(resources, GOLF)

    assert [getattr(recall, field) for recall in result.recalls] == [expected_value]


async def test_empty_http_400_for_listed_model_is_ok(resources, stand_ins):
    stand_ins["nhtsa"].rows = []

    result = await fetch_nhtsa_result(resources, GOLF)

    assert (result.status, result.recalls) == ("ok", [])


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (200, {}),
        (200, {"Count": 2, "results": []}),
        (200, {"Count": 1, "results": [{"Id": "1"}]}),
        (400, {"Count": 0, "Message": "Invalid request", "results": []}),
        (403, {"message": "Missing Authentication Token"}),
    ],
)
async def test_malformed_response_is_a_failure(resources, stand_ins, status_code, body):
    stand_ins["nhtsa"].build_response = lambda request: httpx.Response(status_code, json=body)

    assert (await fetch_nhtsa_result(resources, GOLF)).status == "unavailable"


async def test_empty_result_without_model_list_is_a_failure(resources, stand_ins):
    stand_ins["nhtsa"].build_response = lambda request: (
        httpx.Response(504)
        if "products" in request.url.path
        else build_results_response("Count", [])
    )

    assert (await fetch_nhtsa_result(resources, GOLF)).status == "unavailable"


async def test_make_not_sold_in_us_sends_no_request(resources, stand_ins):
    result = await fetch_nhtsa_result(resources, identify_car("Škoda", "Octavia", 2018))

    assert (result.status, len(stand_ins["nhtsa"].requests)) == ("make_not_listed", 0)


async def test_long_model_list_is_limited_to_20_recall_requests(resources, stand_ins):
    stand_ins["nhtsa"].rows_by_model = {f"911 VARIANT {index}": [] for index in range(50)}

    await fetch_nhtsa_result(resources, identify_car("Porsche", "911", 2018))

    assert sum("model" in request.url.params for request in stand_ins["nhtsa"].requests) == 20


def test_name_table_expands_to_at_most_20_names():
    name_counts = [
        len(list_us_models(identify_car(make, family, year)))
        for make, families in US_NAMES["models"].items()
        for family in families
        for year in range(1995, 2030)
    ]

    assert max(name_counts) <= 20
