import pytest

from dev.stand_ins.portals.stand_in import SAMPLE_LINKS
from tests.research.support import get_ledger_deltas, post_analysis, post_warning_photo


@pytest.fixture
async def research_id(client):
    response = await post_analysis(client, "/ai/price", listingText=SAMPLE_LINKS["expensive"])
    return response.json()["id"]


async def put_correction(client, research_id, **changes):
    facts = {"askingPriceCents": 1_200_000, "year": 2017, "mileageKm": 84_200}
    return await client.put(f"/research/{research_id}/listing", json=facts | changes)


async def test_a_corrected_price_changes_the_stored_verdict(client, research_id):
    await put_correction(client, research_id, askingPriceCents=1_020_000)

    response = await client.get(f"/research/{research_id}")
    assert response.json()["result"]["verdict"] == "fair"


async def test_a_corrected_price_needs_no_search(client, research_id, stand_ins):
    stand_ins["portals"].requests.clear()

    await put_correction(client, research_id, askingPriceCents=1_020_000)

    assert not stand_ins["portals"].requests


async def test_a_corrected_year_changes_the_median(client, research_id):
    response = await put_correction(client, research_id, year=2020)

    assert response.json()["result"]["medianPriceCents"] == pytest.approx(1_252_300, abs=100)


async def test_a_correction_is_free(client, research_id):
    await put_correction(client, research_id, year=2020)

    assert await get_ledger_deltas(client) == [10, -1]


async def test_uses_the_stored_offers_while_the_portals_are_down(client, research_id, stand_ins):
    stand_ins["portals"].failure_status_code = 503

    response = await put_correction(client, research_id, mileageKm=90_000)

    assert response.json()["result"]["basis"] == "offers"


async def test_adding_the_missing_mileage_removes_low_confidence(client):
    research = (
        await post_analysis(client, "/ai/price", listingText="VW Golf 2017, 12000 €")
    ).json()

    response = await put_correction(client, research["id"])

    assert research["result"]["hasLowConfidence"]
    assert not response.json()["result"]["hasLowConfidence"]


@pytest.mark.parametrize("changes", [{"askingPriceCents": 0}, {"year": 9999}, {"mileageKm": -1}])
async def test_rejects_an_impossible_value(client, research_id, changes):
    response = await put_correction(client, research_id, **changes)

    assert response.status_code == 422


async def test_another_accounts_result_is_not_found(other_client, research_id):
    response = await put_correction(other_client, research_id)

    assert response.status_code == 404


async def test_another_kind_of_result_is_not_found(client):
    warning_research = (await post_warning_photo(client)).json()

    response = await put_correction(client, warning_research["id"])

    assert response.status_code == 404
