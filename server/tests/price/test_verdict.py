import pytest
from hypothesis import given
from hypothesis.strategies import integers

from radstand.price.verdict import (
    classify_price,
    compute_fair_range,
    is_suspiciously_cheap,
    suggest_negotiation,
)

PRICES_CENTS = integers(10_000, 1_000_000_000)


@pytest.mark.parametrize(
    ("asking_price_cents", "expected_verdict"),
    [(899_999, "bargain"), (900_000, "fair"), (1_100_000, "fair"), (1_100_001, "too_expensive")],
)
def test_both_limits_of_the_fair_range_are_inclusive(asking_price_cents, expected_verdict):
    assert classify_price(asking_price_cents, 1_000_000) == expected_verdict


@pytest.mark.parametrize(
    ("asking_price_cents", "expected_result"), [(749_999, True), (750_000, False)]
)
def test_a_price_below_three_quarters_is_suspicious(asking_price_cents, expected_result):
    assert is_suspiciously_cheap(asking_price_cents, 1_000_000) is expected_result


def test_fair_range_is_rounded_inwards_to_whole_euros():
    assert dict(compute_fair_range(1_000_700)) == {"min_cents": 900_700, "max_cents": 1_100_700}


def test_negotiation_for_an_expensive_car_aims_at_the_market_price():
    negotiation = suggest_negotiation(1_200_000, 1_000_000)

    assert dict(negotiation) == {
        "opening_offer_cents": 950_000,
        "target_cents": 1_000_000,
        "limit_cents": 1_100_000,
    }


@given(PRICES_CENTS, PRICES_CENTS)
def test_negotiation_ascends_and_never_exceeds_the_asking_price(asking_cents, market_cents):
    negotiation = suggest_negotiation(asking_cents, market_cents)

    assert 0 < negotiation.opening_offer_cents < negotiation.target_cents
    assert negotiation.target_cents <= negotiation.limit_cents <= asking_cents
