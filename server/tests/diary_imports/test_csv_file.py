import pytest
from hypothesis import given, strategies

from radstand.diary_imports.csv_file import decode_file
from tests.diary_imports.support import list_error_codes, list_values, preview_lines


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("line", ["01.02.2026;72,58;Öl", "01.02.2026;72,58\xa0€;TÜV"])
def test_decode_file_restores_short_text(encoding, line):
    content = f"Datum;Betrag;Notiz\r\n{line}".encode(encoding)

    assert decode_file(content) == ["Datum;Betrag;Notiz\n", line]


@pytest.mark.parametrize("delimiter", [";", ",", "\t", "; "])
def test_delimiter_is_detected(delimiter):
    preview = preview_lines(f"Datum{delimiter}Betrag", f'01.02.2026{delimiter}"72,58"')

    assert list_values(preview, "amountCents") == [7258]


def test_unclosed_quote_does_not_absorb_later_rows():
    preview = preview_lines("Datum;Betrag;Notiz", '01.02.2026;10;"Reifen', "02.02.2026;20;Öl")

    assert list_values(preview, "note") == ["Reifen", "Öl"]


def test_row_number_counts_multiline_cell_once():
    preview = preview_lines("Datum;Betrag;Notiz", '01.02.2026;10;"a', 'b"', "x;20;")

    assert preview.errors[0].row_number == 3


def test_row_number_counts_empty_rows():
    assert preview_lines("Datum;Betrag", "", "x;20").errors[0].row_number == 3


@pytest.mark.parametrize("line", ["2026-02-01,72,58,Super", "2026-02-01,72,58,"])
def test_unquoted_decimal_comma_in_comma_separated_file_is_reported(line):
    preview = preview_lines("Date,Amount,Note", line)

    assert list_error_codes(preview) == ["too_many_cells"]


CELL_TEXTS = strategies.sampled_from(["1.2.2026", "5", ""]) | strategies.text(
    "019.,-e/ €(²٣xl", max_size=12
)


@given(strategies.lists(CELL_TEXTS, min_size=5, max_size=5))
def test_every_row_yields_one_entry_or_one_error(cells):
    preview = preview_lines("Notiz;Datum;Betrag;Tacho;Liter;Voll", ";".join(["A3", *cells]))

    assert len(preview.entries) + len(preview.errors) == 1
