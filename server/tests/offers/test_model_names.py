import pytest

from radstand.offers.model_names import get_search_names, is_same_model
from tests.offers.support import build_golf_listing


@pytest.mark.parametrize(
    ("make", "model", "expected_names"),
    [
        ("VW", "Golf 7 1.4 TSI", ("Volkswagen", "Golf")),
        ("bmw", "320d Touring", ("BMW", "320")),
        ("BMW", "Serie 3", ("BMW", "3er")),
        ("Mercedes Benz", "C220d", ("Mercedes-Benz", "C 220")),
        ("Austin-Healey", "3000", ("Austin-Healey", "3000")),
    ],
)
def test_search_names_follow_the_portals_spelling(make, model, expected_names):
    assert get_search_names(build_golf_listing(make=make, model=model)) == expected_names


@pytest.mark.parametrize(
    ("names", "expected_result"),
    [
        (("VW", "Golf", "Volkswagen", "Schöner Golf VII 1.4"), True),
        (("BMW", "320", "BMW", "BMW E90 320i Automatik"), True),
        (("Austin-Healey", "3000", "Austin Healey", "Austin Healey 3000 MK III"), True),
        (("BMW", "320", "BMW", "BMW 335i"), False),
        (("VW", "Golf", "VW", "Golf Plus"), False),
        (("Mazda", "3", "BMW", "3"), False),
    ],
)
def test_is_same_model(names, expected_result):
    assert is_same_model(*names) is expected_result
