import pytest

from tests.invoices.support import build_line, evaluate_reply


def get_failed_checks(result):
    return [
        (check.type, check.stated_cents, check.expected_cents)
        for check in result.sum_checks
        if not check.is_correct
    ]


CORRECT_INVOICES = {
    "net_lines": {},
    "gross_lines": {"line_prices_include_vat": True, "lines": [build_line(119_00)]},
    "discount_line": {"lines": [build_line(110_00), build_line(-10_00)]},
    "discount_within_line": {"lines": [build_line(100_00, quantity=2, unit_price_cents=55_00)]},
    "rounded_vat": {"vat_cents": 19_01, "total_cents": 119_01},
    "fee_without_vat": {"added_after_vat_cents": 150_00, "total_cents": 269_00},
    "small_business": {"vat_percent": None, "vat_cents": None, "total_cents": 100_00},
    "rate_of_2020": {"date": "2020-08-03", "vat_cents": 16_00, "total_cents": 116_00},
    "several_rates": {"vat_percent": None, "vat_cents": 13_00, "total_cents": 113_00},
    "austria": {"country_code": "AT", "vat_percent": 20, "vat_cents": 20_00, "total_cents": 120_00},
}


@pytest.mark.parametrize("name", CORRECT_INVOICES)
def test_correct_invoice_fails_no_check(name):
    assert get_failed_checks(evaluate_reply(**CORRECT_INVOICES[name])) == []


def test_line_total_above_quantity_times_price_is_reported():
    result = evaluate_reply(lines=[build_line(100_00, quantity=2, unit_price_cents=45_00)])

    assert get_failed_checks(result) == [("line_totals", 100_00, 90_00)]


def test_subtotal_that_differs_from_the_lines_is_reported():
    result = evaluate_reply(lines=[build_line(80_00)])

    assert get_failed_checks(result) == [("subtotal", 100_00, 80_00)]


def test_vat_above_the_german_rate_is_reported():
    result = evaluate_reply(vat_percent=21, vat_cents=21_00, total_cents=121_00)

    assert get_failed_checks(result) == [("vat", 21_00, 19_00)]


def test_total_that_differs_from_net_plus_vat_is_reported():
    assert get_failed_checks(evaluate_reply(total_cents=191_00)) == [("total", 191_00, 119_00)]
