import pytest

from tests.diary_imports.support import list_error_codes, list_values, preview_lines


@pytest.mark.parametrize(
    ("header", "line"),
    [
        ("DATUM;KOSTEN IN €", "1.2.26;70,36"),
        ("amount paid;invoice date", "70.36;2026-02-01"),
        ("Datum;Netto;MwSt;Brutto", "1.2.26;59,13;11,23;70,36"),
        ("Tankdatum;Liter;Preis;Gesamt", "1.2.26;40;1,759;70,36"),
        ("Datum;Liter;Preis", "1.2.26;40;1,759"),
        ("Datum;Liter;€/l", "1.2.26;40;1,759"),
        ("Datum;Betrag CHF;Betrag EUR", "1.2.26;66,00;70,36"),
        ("Datum;Betrag;Betrag", "1.2.26;0;70,36"),
    ],
)
def test_amount_is_the_total_paid_in_euros(header, line):
    assert list_values(preview_lines(header, line), "amountCents") == [7036]


def test_title_and_empty_rows_are_skipped():
    preview = preview_lines("Kosten, Golf;", "", "Datum;Betrag", ";", "-;-", "1.2.26;10", "  ")

    assert (len(preview.entries), preview.errors) == (1, [])


@pytest.mark.parametrize(
    "lines",
    [
        ["Datum;Betrag;Währung", "1.2.26;10;CHF"],
        ["Datum;Betrag;", "1.2.26;10;CHF"],
        ["Datum;Betrag (CHF)", "1.2.26;10"],
        ["Datum;Betrag", ";CHF", "1.2.26;10"],
        ["Alle Beträge in CHF", "Datum;Betrag", "1.2.26;10"],
    ],
)
def test_foreign_currency_is_reported(lines):
    assert list_error_codes(preview_lines(*lines)) == ["foreign_currency"]


@pytest.mark.parametrize("line", ["Summe 2026;;10", ";Total;10", "31.12.26;Summe;10"])
def test_total_row_is_reported(line):
    preview = preview_lines("Datum;Beschreibung;Betrag", "1.2.26;Total;10", line)

    assert list_error_codes(preview) == ["total_row"]


def test_running_total_is_not_the_amount():
    preview = preview_lines("Datum;Preis;Summe", "1.2.26;10;10", "2.2.26;20;30")

    assert list_values(preview, "amountCents") == [1000, 2000]


def test_trip_distance_is_not_the_mileage():
    preview = preview_lines("Datum;km;Betrag", "1.2.26;640;70", "9.2.26;580;65")

    assert preview.unread_column_names == ["km"]


def test_second_column_with_the_same_name_is_listed_as_unread():
    preview = preview_lines("Datum;Betrag;Betrag", "1.2.26;70;20")

    assert preview.unread_column_names == ["Betrag"]


def test_repeated_header_may_reorder_columns():
    preview = preview_lines(
        "Datum;Betrag;Tacho", "1.2.25;10;5000", "Datum;Tacho;Betrag", "1.2.26;9000;20"
    )

    assert list_values(preview, "amountCents") == [1000, 2000]


def test_each_category_column_yields_an_entry():
    preview = preview_lines("Datum;Tanken;Werkstatt;Steuer", "1.2.26;50;;", "2.2.26;;100;90")

    assert [(entry.category, entry.amount_cents) for entry in preview.entries] == [
        ("fuel", 5000),
        ("repair", 10000),
        ("tax", 9000),
    ]


def test_identical_rows_are_two_entries():
    assert len(preview_lines("Datum;Betrag", "1.2.26;10", "1.2.26;10").entries) == 2


def test_vehicle_name_selects_rows():
    lines = ["Fahrzeug;Datum;Betrag", "Golf;1.2.26;10", "Polo;1.2.26;20"]

    assert list_values(preview_lines(*lines, vehicle_name="Polo"), "amountCents") == [2000]
