import pytest

from radstand.offers.model_names import get_search_names, is_same_model, refine_model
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
        ("BMW", "Mini Cooper S", ("Mini", "Cooper S")),
        ("Audi", "RS 3 Sportback", ("Audi", "RS3")),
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
        ("Audi", "A3", "Audi RS3 Sportback", "RS3"),
        ("Audi", "A3", "Audi A3 RS3 Sportback", "RS3"),
        ("BMW", "3er", "BMW M3 Competition", "M3"),
        ("Mini", "Cooper", "MINI COOPER S", "Cooper S"),
        ("Audi", "A3", "Audi A3 RS3 Optik", "A3"),
        ("VW", "Golf Variant", "VW Golf Variant 1.4", "Golf Variant"),
        ("BMW", "X5", "BMW X5 nur 850 € Steuer", "X5"),
        ("BMW", "3er", "BMW 3er 360° Kamera 306 PS 325.000 km", "3er"),
        ("VW", "Golf", "Tausche gegen Polo", "Golf"),
    ],
)
def test_title_refines_but_never_replaces_the_model(make, model, title, expected_model):
    listing = refine_model(build_golf_listing(make=make, model=model, title=title))

    assert listing.model == expected_model


def test_title_does_not_extend_a_model_name_of_autoscout24():
    listing = build_golf_listing(
        make="Toyota", model="Aygo", title="Toyota Aygo X Play", portal_name="AutoScout24"
    )

    assert refine_model(listing).model == "Aygo"


@pytest.mark.parametrize(
    ("names", "expected_result"),
    [
        (("VW", "Golf", "Volkswagen", "Schöner Golf VII 1.4"), True),
        (("BMW", "320", "BMW", "BMW E90 320i Automatik"), True),
        (("Austin-Healey", "3000", "Austin Healey", "Austin Healey 3000 MK III"), True),
        (("BMW", "320", "BMW", "Verkaufe BMW 320d Touring"), True),
        (("Cupra", "Formentor", "Seat", "Seat Formentor VZ"), True),
        (("BMW", "320", "BMW", "BMW 335i"), False),
        (("Audi", "A3", "Audi", "Audi A3 RS3"), False),
        (("Mercedes", "C 220", "Mercedes", "Mercedes C-Klasse 63 AMG"), False),
        (("VW", "T6 Multivan", "VW", "VW T6 Transporter Kasten"), False),
        (("VW", "Golf", "VW", "Golf Plus"), False),
        (("Mazda", "3", "BMW", "3"), False),
    ],
)
def test_is_same_model(names, expected_result):
    assert is_same_model(*names) is expected_result
