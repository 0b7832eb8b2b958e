import pytest

from radstand.language import Language
from radstand.price.explanation import PriceExplainer
from radstand.price.valuation import Valuation
from tests.offers.support import build_golf_listing


@pytest.mark.parametrize(
    ("asking_price_cents", "expected_text"),
    [
        (1_100_000, "liegt 10\u00a0% über"),
        (1_100_100, "liegt gut 10\u00a0% über"),
        (897_000, "liegt gut 10\u00a0% unter"),
        (1_200_000, "liegt 20\u00a0% über"),
    ],
)
def test_rounded_percentage_agrees_with_the_verdict(asking_price_cents, expected_text):
    listing = build_golf_listing(asking_price_cents=asking_price_cents)

    explainer = PriceExplainer(listing, Valuation(1_000_000, []), Language.GERMAN)

    assert expected_text in explainer.describe_ratio()
