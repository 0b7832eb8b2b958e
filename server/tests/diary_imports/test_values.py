import pytest

from tests.diary_imports.support import list_error_codes, list_values, preview_lines


def preview_amounts(*amounts, **options):
    return preview_lines("Datum;Betrag", *(f"01.02.2026;{amount}" for amount in amounts), **options)


def preview_dates(*dates):
    return preview_lines("Datum;Betrag", *(f"{date};10" for date in dates))


@pytest.mark.parametrize(
    ("amount", "expected_cents"),
    [
        ("1.187,40\xa0€", 118740),
        ("EUR 1,187.40", 118740),
        ("1 187,4", 118740),
        ("50,- €", 5000),
        ("0,125", 13),
        ("−42,10", -4210),
        ("(42.10)", -4210),
        ("42,10-", -4210),
    ],
)
def test_amount_notation(amount, expected_cents):
    assert list_values(preview_amounts(amount), "amountCents") == [expected_cents]


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [
        ("", "missing_value"),
        ("#DIV/0!", "invalid_number"),
        ("1,2,3", "invalid_number"),
        ("12k €", "invalid_number"),
        ("1.200", "ambiguous_number"),
        ("99999999999", "out_of_range"),
        ("79,80 CHF", "foreign_currency"),
        ("$12.50", "foreign_currency"),
    ],
)
def test_unusable_amount_is_reported(amount, expected_code):
    assert list_error_codes(preview_amounts(amount)) == [expected_code]


def test_other_rows_determine_decimal_separator():
    assert list_values(preview_amounts("1.200", "9,50"), "amountCents") == [120000, 950]


def test_option_determines_decimal_separator():
    assert list_values(preview_amounts("1.200", decimal_separator="."), "amountCents") == [120]


@pytest.mark.parametrize(("amount", "is_assumed"), [("10", True), ("10 €", False)])
def test_currency_is_assumed_only_if_not_stated(amount, is_assumed):
    assert ("currency" in preview_amounts(amount).assumptions) is is_assumed


@pytest.mark.parametrize(
    "date",
    [
        "4.3.26",
        "04.03.2026 16:01",
        "2026-03-04T23:30:00-08:00",
        "2026/3/4",
        "Mi., 4. März 2026",
        "04-Mar-26",
        "March 4, 2026",
        "46085",
    ],
)
def test_date_notation(date):
    assert list_values(preview_dates(date), "date") == ["2026-03-04"]


def test_date_with_slashes_is_ambiguous():
    assert list_error_codes(preview_dates("03/04/2026")) == ["ambiguous_date"]


def test_other_rows_determine_date_order():
    preview = preview_dates("03/04/2026", "03/14/2026")

    assert list_values(preview, "date") == ["2026-03-04", "2026-03-14"]


def test_contradicting_rows_leave_date_order_ambiguous():
    preview = preview_dates("03/04/2026", "03/14/2026", "14/03/2026")

    assert list_error_codes(preview) == ["ambiguous_date"]


@pytest.mark.parametrize(
    ("column_name", "mileage", "expected_km"),
    [
        ("Tacho", "84.200", 84200),
        ("Odometer (mi)", "1,000", 1609),
        ("Odo", "10 miles", 16),
        ("Odo", "0", None),
    ],
)
def test_mileage_is_converted_to_km(column_name, mileage, expected_km):
    preview = preview_lines(f"Date;Amount;{column_name}", f"2026-02-01;10;{mileage}")

    assert list_values(preview, "mileageKm") == [expected_km]


@pytest.mark.parametrize(
    ("column_name", "expected_litres"), [("Liter", 10), ("Gallons", 37.854), ("UK gal", 45.461)]
)
def test_quantity_is_converted_to_litres(column_name, expected_litres):
    preview = preview_lines(f"Date;Amount;{column_name}", "2026-02-01;70;10")

    assert list_values(preview, "fuelQuantity") == [expected_litres]


@pytest.mark.parametrize(
    ("text", "expected_category"),
    [
        ("TÜV", "inspection"),
        ("Inspektion", "service"),
        ("Kfz-Steuer", "tax"),
        ("Steuerkette", "repair"),
        ("Parking tax", "other"),
        ("Fuel filter", "service"),
        ("Winterreifen", "tyres"),
        ("Kauf Winterreifen", "tyres"),
        ("Kaufpreis inkl. TÜV", "purchase"),
        ("Purchase price", "purchase"),
        ("Fahrzeugkauf", "purchase"),
        ("Anschaffung", "purchase"),
    ],
)
def test_category_is_derived_from_text(text, expected_category):
    preview = preview_lines("Datum;Betrag;Beschreibung", f"01.02.2026;10;{text}")

    assert list_values(preview, "category") == [expected_category]
