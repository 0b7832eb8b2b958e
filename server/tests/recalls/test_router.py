import asyncio

import pytest

from dev.stand_ins.kba import build_kba_row
from tests.recalls.support import get_campaign_ids, get_statuses, request_check


async def test_check_merges_both_sources_newest_first(client, stand_ins):
    stand_ins["kba"].rows = [
        build_kba_row(reference="1", date="2020-01-01"),
        build_kba_row(reference="2", date="2025-01-01"),
    ]

    response = await request_check(client)

    assert get_campaign_ids(response) == ["2", "23V123000", "1"]


async def test_every_check_downloads_export_again(client, stand_ins):
    await request_check(client)
    await request_check(client)

    assert len(stand_ins["kba"].requests) == 2


async def test_overlapping_checks_share_one_download(client, other_client, stand_ins):
    stand_ins["kba"].delay_seconds = 1

    await asyncio.gather(request_check(client), request_check(other_client, "BMW", "320d"))

    assert len(stand_ins["kba"].requests) == 1


@pytest.mark.parametrize(
    ("failing_source", "expected_statuses", "expected_ids"),
    [
        ("kba", {"de": "unavailable", "us": "ok"}, ["23V123000"]),
        ("nhtsa", {"de": "ok", "us": "unavailable"}, ["000001"]),
    ],
)
async def test_failed_source_leaves_other_results(
    client, stand_ins, failing_source, expected_statuses, expected_ids
):
    stand_ins[failing_source].failure_status_code = 504

    response = await request_check(client)

    assert (get_statuses(response), get_campaign_ids(response)) == (expected_statuses, expected_ids)


@pytest.mark.parametrize("status_code", [200, 302, 400, 503])
async def test_html_from_both_sources_returns_503(client, stand_ins, status_code):
    stand_ins["kba"].failure_status_code = stand_ins["nhtsa"].failure_status_code = status_code

    response = await request_check(client)

    assert (response.status_code, response.json()["code"]) == (503, "recall_sources_unavailable")


async def test_timeout_of_both_sources_returns_503(client, settings, stand_ins):
    settings.recall_timeout_seconds = 0.01
    stand_ins["kba"].delay_seconds = stand_ins["nhtsa"].delay_seconds = 60

    assert (await request_check(client)).status_code == 503


async def test_misspelled_model_returns_suggestions(client):
    response = await request_check(client, model="Glof")

    assert response.json()["sources"] == [
        {"source": "de", "status": "model_not_listed", "suggestions": ["Golf"]},
        {"source": "us", "status": "model_not_listed", "suggestions": ["Golf"]},
    ]


@pytest.mark.parametrize("text", ["?", "丰田", "../%00&a=b", "a " * 50])
async def test_arbitrary_text_is_an_unlisted_make(client, text):
    response = await request_check(client, text, text)

    assert get_statuses(response) == {"de": "make_not_listed", "us": "make_not_listed"}


@pytest.mark.parametrize(
    "query", [{"make": " "}, {"model": "a" * 101}, {"model": "a\0"}, {"year": 10**30}]
)
async def test_invalid_query_returns_422(client, query):
    assert (await request_check(client, **query)).status_code == 422


async def test_check_requires_sign_in(anonymous_client):
    assert (await request_check(anonymous_client)).status_code == 401


@pytest.mark.parametrize(
    ("make", "model"), [("BMW", "320d"), ("Mercedes", "A 180"), ("Škoda", "Octavia Combi")]
)
async def test_stand_ins_give_common_car_two_campaigns(client, make, model):
    assert len(get_campaign_ids(await request_check(client, make, model))) == 2
