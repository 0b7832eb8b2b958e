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
        ("Mercedes", "SLK R170", ("Mercedes-Benz", "SLK")),
        ("Mercedes", "S210 E320", ("Mercedes-Benz", "E 320")),
        ("BMW", "M340i", ("BMW", "340")),
        ("BMW", "Mini Cooper S", ("Mini", "COOPER S")),
        ("Seat", "Formentor", ("Cupra", "Formentor")),
        ("Austin-Healey", "3000", ("Austin-Healey", "3000")),
    ],
)
def test_search_names_follow_the_portals_spelling(make, model, expected_names):
    assert get_search_names(build_golf_listing(make=make, model=model)) == expected_names


@pytest.mark.parametrize(
    ("make", "model", "title", "expected_model"),
    [
        ("VW", "Golf", "VW Golf Sportsvan 1.4", "Golf Sportsvan"),
        ("Mercedes", "C-Klasse", "Mercedes C 63 AMG", "C 63"),
        ("Fiat", "500", "Fiat 500X Cross", "500X"),
        ("BMW", "X5", "BMW X5 nur 850 € Steuer", "X5"),
        ("BMW", "3er", "BMW 3er 360° Kamera 306 PS 325.000 km", "3er"),
        ("VW", "Golf", "Tausche gegen Polo", "Golf"),
    ],
)
def test_title_refines_but_never_replaces_the_model(make, model, title, expected_model):
    _, search_model = get_search_names(build_golf_listing(make=make, model=model, title=title))

    assert search_model == expected_model


@pytest.mark.parametrize(
    ("names", "expected_result"),
    [
        (("VW", "Golf", "Volkswagen", "Schöner Golf VII 1.4"), True),
        (("BMW", "320", "BMW", "BMW E90 320i Automatik"), True),
        (("Austin-Healey", "3000", "Austin Healey", "Austin Healey 3000 MK III"), True),
        (("BMW", "320", "BMW", "Verkaufe BMW 320d Touring"), True),
        (("Cupra", "Formentor", "Seat", "Seat Formentor VZ"), True),
        (("BMW", "320", "BMW", "BMW 335i"), False),
        (("Mercedes", "C 220", "Mercedes", "Mercedes C-Klasse 63 AMG"), False),
        (("VW", "T6 Multivan", "VW", "VW T6 Transporter Kasten"), False),
        (("VW", "Golf", "VW", "Golf Plus"), False),
        (("Mazda", "3", "BMW", "3"), False),
    ],
)
def test_is_same_model(names, expected_result):
    assert is_same_model(*names) is expected_result
