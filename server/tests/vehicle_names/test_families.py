import pytest

from radstand.vehicle_names.families import find_model_family, format_model_name
from radstand.vehicle_names.makes import MAKES, find_make


@pytest.mark.parametrize(
    ("make", "model", "expected_family"),
    [
        ("VW", "Golf 7 Variant 1.4 TSI", "Golf"),
        ("VW", "golf7", "Golf"),
        ("VW", "VW e-Golf", "Golf"),
        ("VW", "Golf Plus", "Golf Plus"),
        ("VW", "id3 Pro", "ID.3"),
        ("BMW", "320d Touring", "3er"),
        ("BMW", "M340i", "3er"),
        ("BMW", "Seria 3", "3er"),
        ("BMW", "E46", "3er"),
        ("BMW", "E46 M3", "M3"),
        ("BMW", "3er E46 M3", "M3"),
        ("BMW", "E46 M3-Optik", "3er"),
        ("Audi", "A3 RS3", "RS 3"),
        ("Audi", "A4 Avant S4", "S4"),
        ("Audi", "Q5 SQ5", "SQ5"),
        ("Audi", "Q3 RSQ3", "RS Q3"),
        ("Audi", "A3 S line 2.0", "A3"),
        ("Audi", "A3 RS3 Felgen", "A3"),
        ("Porsche", "996 kein Boxster", "911"),
        ("BMW", "X3 M40i", "X3"),
        ("BMW", "X5 M Sport", "X5"),
        ("Mercedes", "C220d T-Modell", "C-Klasse"),
        ("Mercedes", "AMG C 63 S", "C-Klasse"),
        ("Mercedes", "CLA200", "CLA"),
        ("Mercedes", "ML 350", "M-Klasse"),
        ("Mazda", "Mazda3", "3"),
        ("Mazda", "3 2.3 MPS", "3"),
        ("Mazda", "MX-3", None),
        ("Fiat", "500 X Cross", "500X"),
        ("Citroen", "Grand C4 Picasso", "C4 Picasso"),
        ("Mini", "Cooper S Countryman", "Countryman"),
        ("Land Rover", "Range Rover", "Range Rover"),
        ("Range Rover", "Evoque", "Range Rover Evoque"),
        ("Tesla", "Y Long Range", "Model Y"),
        ("VW", "GolfVII", "Golf"),
        ("VW", "CrossPolo", "Polo"),
        ("VW", "Golf 1.4 TSI Sportsvan", "Golf Sportsvan"),
        ("VW", "T 6.1", "T6"),
        ("BMW", "bmw320d", "3er"),
        ("BMW", "Touring 320d", "3er"),
        ("BMW", "F 800 GS", None),
        ("Mercedes", "X 253 GLC 250", "GLC"),
        ("Mercedes", "190 E", None),
        ("Mercedes", "eVito", "Vito"),
        ("Citroen", "ë-C3 Aircross", "C3 Aircross"),
        ("Mini", "Mini", "Cooper"),
        ("Smart", "Hashtag 1", "#1"),
        ("Honda", "e:HEV Jazz", "Jazz"),
        ("VW", "Golf+ 1.6", "Golf Plus"),
        ("VW", "Golf+Navi+AHK", "Golf"),
        ("Porsche", "Carrera GT", "Carrera GT"),
        ("Porsche", "Carrera GTS", "911"),
        ("Porsche", "Carrera GT3", "911"),
        ("Smart", "Brabus #1", "#1"),
        ("Smart", "1.0 mhd", "Fortwo"),
        ("Mazda", "2.0 MX-5", "MX-5"),
        ("BMW", "1. Hand BMW X3", "X3"),
        ("BMW", "BMW M 3", "M3"),
        ("BMW", "3.20d", "3er"),
        ("Saab", "Saab 9.3", "9-3"),
        ("Toyota", "Aygo x-play", "Aygo"),
        ("Mercedes", "316 CDI", "Sprinter"),
        ("BYD", "Sealion", None),
        ("VW", "Glof", None),
    ],
)
def test_find_model_family_resolves_owner_spelling(make, model, expected_family):
    assert find_model_family(find_make(make), model) == expected_family


def test_every_catalog_model_is_its_own_family():
    mismatches = [
        (make.name, model)
        for make in MAKES
        for model in make.models
        if find_model_family(make, model) != model
    ]

    assert mismatches == []


@pytest.mark.parametrize(
    ("make", "model", "expected_name"),
    [
        ("VW", "T-ROC", "T-Roc"),
        ("VW", "GOLF GTI", "Golf GTI"),
        ("Toyota", "TOYOTA AYGO", "Aygo"),
        ("BMW", "320D", "320d"),
        ("Mercedes", "C 220 D", "C 220 d"),
    ],
)
def test_format_model_name_returns_display_form(make, model, expected_name):
    assert format_model_name(find_make(make), model) == expected_name
