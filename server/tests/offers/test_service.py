from unittest.mock import AsyncMock

import pytest

from radstand.offers.model_names import refine_model
from radstand.offers.service import filter_offers, find_offers
from tests.offers.support import LISTING_URL, build_golf_listing, build_golf_offer


@pytest.mark.parametrize(
    "offer",
    [
        pytest.param(build_golf_offer(url=LISTING_URL), id="checked listing"),
        pytest.param(build_golf_offer(12_000), id="checked car on another portal"),
        pytest.param(build_golf_offer(is_damaged=True), id="damaged"),
        pytest.param(build_golf_offer(11_111), id="repeated digit"),
        pytest.param(build_golf_offer(123_456), id="ascending digits"),
        pytest.param(build_golf_offer(model="Polo"), id="other model"),
        pytest.param(build_golf_offer(fuel_type="electric"), id="electric version"),
        pytest.param(build_golf_offer(year=2009), id="other generation"),
    ],
)
def test_filter_drops_an_offer_that_is_not_comparable(offer):
    assert filter_offers(build_golf_listing(), [offer]) == []


def test_filter_keeps_one_of_two_adverts_for_the_same_car():
    offer = build_golf_offer()
    duplicate = build_golf_offer(portal_name="AutoScout24")

    assert filter_offers(build_golf_listing(), [offer, duplicate]) == [offer]


def test_filter_uses_the_model_that_the_title_refines():
    offers = [build_golf_offer(9000), build_golf_offer(model="Golf Sportsvan")]
    listing = refine_model(build_golf_listing(title="VW Golf Sportsvan"))

    assert filter_offers(listing, offers) == offers[1:]


async def test_search_stops_after_a_page_with_enough_offers():
    fetch_offers = AsyncMock(return_value=[build_golf_offer(9000 + index) for index in range(8)])

    await find_offers(build_golf_listing(), fetch_offers)

    assert fetch_offers.await_count == 1


async def test_search_widens_the_years_while_offers_are_few():
    fetch_offers = AsyncMock(return_value=[build_golf_offer()])

    await find_offers(build_golf_listing(), fetch_offers)

    year_ranges = [call.args[0].years for call in fetch_offers.await_args_list]
    assert year_ranges == [(2016, 2018), (2015, 2019), (2012, 2022)]
