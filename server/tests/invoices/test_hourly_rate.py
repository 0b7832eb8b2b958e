import pytest

from tests.invoices.support import build_line, evaluate_reply


def build_labor_line(quantity, unit, total_cents):
    return build_line(total_cents, type="labor", quantity=quantity, unit=unit)


@pytest.mark.parametrize(
    ("labor", "fields", "expected_cents"),
    [
        ((1.5, "hour", 150_00), {}, 100_00),
        ((1, "hour", 119_00), {"line_prices_include_vat": True}, 100_00),
        ((2, "work_unit", 33_00), {}, 165_00),
        ((2, "work_unit", 20_00), {"vehicle_make": "Mercedes"}, 120_00),
        ((2, "work_unit", 20_00), {"work_units_per_hour": 12}, 120_00),
        ((50, "time_unit", 92_50), {}, 185_00),
    ],
)
def test_rate_is_net_per_hour(labor, fields, expected_cents):
    result = evaluate_reply(lines=[build_labor_line(*labor)], **fields)

    assert result.hourly_rate.comparison.amount_cents == expected_cents


@pytest.mark.parametrize(("printed_units", "expected_units"), [(None, 10), (12, None)])
def test_undefined_work_unit_is_stated_as_an_assumption(printed_units, expected_units):
    lines = [build_labor_line(2, "work_unit", 20_00)]

    result = evaluate_reply(lines=lines, work_units_per_hour=printed_units)

    assert result.hourly_rate.assumed_work_units_per_hour == expected_units


@pytest.mark.parametrize(
    ("workshop_type", "expected_level"), [("independent", "high"), ("brand", "fair")]
)
def test_reference_depends_on_the_workshop_type(workshop_type, expected_level):
    lines = [build_labor_line(1, "hour", 160_00)]

    result = evaluate_reply(lines=lines, workshop_type=workshop_type)

    assert result.hourly_rate.comparison.level == expected_level


def test_flat_fee_gives_no_rate():
    assert evaluate_reply(lines=[build_labor_line(1, "piece", 100_00)]).hourly_rate is None
