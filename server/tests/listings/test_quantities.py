from decimal import Decimal

import pytest

from radstand.listings.quantities import (
    parse_display_number,
    parse_json_number,
    parse_mileage_km,
    parse_power_kw,
    parse_year,
)


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("€ 16,950", 16950),
        ("€ 20.000", 20000),
        ("CHF 34'900,-", 34900),
        ("5’500", 5500),
        ("38 900", 38900),
        ("1\u00a0875 €", 1875),
        ("1\u202f875 €", 1875),
        ("1.199.900 €", 1199900),
        ("12.499,50 €", Decimal("12499.5")),
        ("8.900 € VB", 8900),
        ("VB", None),
    ],
)
def test_parse_display_number(text, expected_number):
    assert parse_display_number(text) == expected_number


@pytest.mark.parametrize("text", ["24295", "24295.00", "24295.000", "24.295", "24.295,00 €"])
def test_parse_json_number_accepts_decimals_and_display_text(text):
    assert parse_json_number(text) == 24295


@pytest.mark.parametrize("text", ["März 2009", "2009-03-01", "16.03.2009", "03-2009", "200903"])
def test_parse_year(text):
    assert parse_year(text) == 2009


@pytest.mark.parametrize(
    ("text", "expected_km"),
    [
        ("70.000 km", 70000),
        ("136 278 KMT", 136278),
        ("12 500 mil", 125000),
        ("1000 SMI", 1609),
        ("1.000 Meilen", 1609),
        ("98t km", 98000),
        ("98 tkm", 98000),
        ("98.000 tkm", 98000),
        ("198.xxx km", 198000),
    ],
)
def test_parse_mileage_km(text, expected_km):
    assert parse_mileage_km(text) == expected_km


@pytest.mark.parametrize(
    ("text", "expected_kw"),
    [("170 PS", 125), ("163 KM", 120), ("98 CV / 72 kW", 72), ("163 km", None), ("110", None)],
)
def test_parse_power_kw(text, expected_kw):
    assert parse_power_kw(text) == expected_kw
