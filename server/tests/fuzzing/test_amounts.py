from contextlib import suppress

from hypothesis import given
from hypothesis import strategies as st

from radstand.diary_imports.numbers import parse_measurement
from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.tables import Cell
from radstand.diary_imports.units import CURRENCY_UNITS
from radstand.listings.quantities import parse_json_number

AMOUNT_TEXTS = st.text("0199.,' \xa0-e€(²٣", max_size=12) | st.text()


@given(AMOUNT_TEXTS)
def test_listing_amount_is_never_negative(text):
    assert (parse_json_number(text) or 0) >= 0


@given(AMOUNT_TEXTS)
def test_diary_amount_is_finite_or_a_row_error(text):
    with suppress(RowError):
        amount = parse_measurement(Cell(text), CURRENCY_UNITS, "decimal")

        assert amount is None or amount.value.is_finite()
