import pytest

from radstand.vehicle_names.families import find_model_family
from radstand.vehicle_names.resolution import resolve_names


@pytest.mark.parametrize(
    ("make_text", "model_text", "expected_names"),
    [
        ("MG4", "Luxury", ("MG", "MG4")),
        ("Mazda6", "Kombi", ("Mazda", "6")),
        ("VW-Golf", "7", ("VW", "Golf")),
        ("VW Bus", "T5", ("VW", "T5")),
        ("Land", "Rover Defender", ("Land Rover", "Defender")),
        ("Octavia", "Combi", ("Škoda", "Octavia")),
        ("Golf", "VW", ("VW", "Golf")),
        ("BMW", "Mini", ("Mini", "Cooper")),
        ("Fiat", "500 Abarth", ("Abarth", "500")),
        ("BMW", "Cooper S", ("Mini", "Cooper")),
        ("Volvo", "Polestar 2", ("Polestar", "2")),
        ("Citroën", "DS3", ("Citroën", "DS3")),
        ("Citroën", "DS7", ("DS", "DS 7")),
    ],
)
def test_resolves_names_in_the_other_field(make_text, model_text, expected_names):
    make, model = resolve_names(make_text, model_text)

    assert (make.name, find_model_family(make, model)) == expected_names


@pytest.mark.parametrize("model_text", ["Cabrio", "Golf"])
def test_keeps_the_make_for_a_model_that_no_related_make_owns(model_text):
    make, _ = resolve_names("BMW", model_text)

    assert make.name == "BMW"


def test_does_not_guess_an_unknown_make_from_the_model():
    assert resolve_names("Hymer", "Ducato") == (None, "Ducato")
