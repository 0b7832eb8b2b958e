from datetime import date

import pytest

from radstand.vehicle_scans.fields import (
    check_hsn,
    check_inspection_month,
    check_plate,
    check_tsn,
    check_vin,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0603", ("0603", True)),
        ("O6O3", ("0603", True)),
        ("603", ("0603", False)),
        ("VW", (None, False)),
    ],
)
def test_hsn_has_four_digits(text, expected):
    assert check_hsn(text) == expected


@pytest.mark.parametrize(
    ("type_code", "expected"),
    [
        ("AAA000021", ("AAA", True)),
        ("599 0445", ("599", True)),
        ("AG0000123", ("AGO", False)),
        ("5O9 0445", ("509", False)),
        ("A", (None, False)),
    ],
)
def test_tsn_is_the_start_of_field_2_2(type_code, expected):
    assert check_tsn(type_code) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("wvw zzz 1kz aw000001", ("WVWZZZ1KZAW000001", True)),
        ("WVWZZZ1KZAWO00001", ("WVWZZZ1KZAW000001", False)),
        ("WVWZZZ1KZAW0000017", ("WVWZZZ1KZAW000001", False)),
        ("WVWZZZ1KZAW00001", ("WVWZZZ1KZAW00001", False)),
    ],
)
def test_vin_has_17_permitted_characters(text, expected):
    assert check_vin(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ba b12", ("BA B 12", True)),
        ("TÜ-AB 123 E", ("TÜ AB 123E", True)),
        ("BAB12", ("BAB12", False)),
        ("Erika Mustermann, Köln", (None, False)),
    ],
)
def test_plate_keeps_its_district_code(text, expected):
    assert check_plate(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("02/2028", (date(2028, 2, 29), True)),
        ("5.27", (date(2027, 5, 31), True)),
        ("05/2021", (date(2021, 5, 31), False)),
        ("13/2027", (None, False)),
    ],
)
def test_inspection_is_due_on_the_last_day_of_its_month(text, expected):
    assert check_inspection_month(text, current_year=2027) == expected
