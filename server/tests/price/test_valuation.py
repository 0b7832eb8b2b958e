import pytest

from radstand.price.valuation import adjust_offer, has_low_confidence, value_car
from tests.offers.support import build_golf_listing, build_golf_offer

CAR = build_golf_listing()
GTI_WITHOUT_POWER = build_golf_listing(title="VW Golf GTI", power_kw=None)


def build_offers(prices_euros, **overrides):
    return [build_golf_offer(price_euros, **overrides) for price_euros in prices_euros]


@pytest.mark.parametrize(
    ("offer_facts", "expected_price_cents"),
    [
        ({"year": 2016}, 1_077_900),
        ({"mileage_km": 55_000}, 932_400),
        ({"power_kw": 110}, 956_200),
        ({"gearbox": "automatic"}, 904_800),
        ({"power_kw": None, "gearbox": None}, 1_000_000),
    ],
)
def test_adjusts_an_offer_of_10000_euros_to_the_car(offer_facts, expected_price_cents):
    offer = adjust_offer(CAR, build_golf_offer(**offer_facts))

    assert offer.adjusted_price_cents == expected_price_cents


def test_market_price_is_the_median():
    valuation = value_car(CAR, build_offers([9000, 9500, 10_000, 10_500, 19_000]))

    assert valuation.market_price_cents == 1_000_000


def test_four_offers_give_no_valuation():
    assert value_car(CAR, build_offers([9000, 9500, 10_000, 10_500])) is None


def test_a_leasing_rate_does_not_count_as_an_offer():
    assert value_car(CAR, build_offers([299, 9000, 9500, 10_000, 10_500])) is None


def test_only_the_nearest_offers_count():
    offers = build_offers([20_000] * 12, year=2020) + build_offers([10_000] * 11)

    assert value_car(CAR, offers).market_price_cents == 1_000_000


@pytest.mark.parametrize(
    ("car", "offers", "expected_result"),
    [
        pytest.param(CAR, build_offers([9000, 9500, 10_000, 10_500, 11_000]), False, id="narrow"),
        pytest.param(CAR, build_offers([6000, 8000, 10_000, 12_000, 14_000]), True, id="wide"),
        pytest.param(CAR, build_offers([10_000] * 5, year=2012), True, id="distant offers"),
        pytest.param(CAR, build_offers([10_000] * 5, fuel_type=None), True, id="unknown engines"),
        pytest.param(CAR, build_offers([10_000] * 5, power_kw=65), True, id="other power"),
        pytest.param(GTI_WITHOUT_POWER, build_offers([10_000] * 5), True, id="base versions"),
        pytest.param(
            GTI_WITHOUT_POWER,
            build_offers([10_000] * 5, title="Golf GTI"),
            False,
            id="same version",
        ),
        pytest.param(
            build_golf_listing(title="VW Golf R-Line", power_kw=None),
            build_offers([10_000] * 5),
            False,
            id="trim line",
        ),
        pytest.param(build_golf_listing(year=None), build_offers([10_000] * 5), True, id="no year"),
    ],
)
def test_low_confidence(car, offers, expected_result):
    assert has_low_confidence(car, value_car(car, offers)) is expected_result
