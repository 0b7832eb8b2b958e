import pytest

from radstand.vehicle_names.makes import find_make, split_make


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        (" volkswagen ", "VW"),
        ("VW Nutzfahrzeuge", "VW"),
        ("Mercedes Benz", "Mercedes-Benz"),
        ("SKODA (CZ)", "Škoda"),
        ("citroen", "Citroën"),
        ("HYUNDAI MOTOR (CZ)", "Hyundai"),
        ("BMW M GmbH", "BMW"),
        ("Landrover", "Land Rover"),
        ("Lynk&Co", "Lynk & Co"),
    ],
)
def test_find_make_resolves_spelling(text, expected_name):
    assert find_make(text).name == expected_name


@pytest.mark.parametrize("text", ["BMW Motorrad", "Volvo Trucks", "", "?"])
def test_find_make_returns_none_for_other_text(text):
    assert find_make(text) is None


def test_split_make_takes_longest_leading_make():
    make, remaining_text = split_make("Alfa Romeo Giulia 2.2")

    assert (make.name, remaining_text) == ("Alfa Romeo", "Giulia 2.2")
