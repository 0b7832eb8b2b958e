from decimal import ROUND_HALF_UP, Decimal

from radstand.diary.schemas import MAX_AMOUNT_CENTS
from radstand.diary_imports.fill_ups import read_quantity
from radstand.diary_imports.flags import read_flag
from radstand.diary_imports.numbers import (
    Measurement,
    SeparatorRule,
    find_decimal_separators,
    parse_measurement,
)
from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.schemas import ImportAssumption, RowErrorCode
from radstand.diary_imports.tables import Cell, Field, Row, Table
from radstand.diary_imports.units import CURRENCY_UNITS, Unit, find_unit


def detect_separator_rule(table: Table) -> SeparatorRule:
    """Use the first numeric column that shows a decimal separator; None if it shows both."""
    for field in (Field.AMOUNT, Field.QUANTITY, Field.UNIT_PRICE, Field.MILEAGE):
        if separators := find_decimal_separators(table.read_texts(field)):
            return separators.pop() if len(separators) == 1 else None
    return "decimal" if table.has_ungrouped_amounts else None


def calculate_missing_amount(table: Table, row: Row) -> Measurement:
    unit_price_cell = table.read_cell(row, Field.UNIT_PRICE)
    unit_price = parse_measurement(unit_price_cell, CURRENCY_UNITS, "decimal")
    if unit_price and (quantity := read_quantity(table, row)):
        return Measurement(unit_price.value * quantity.value, unit_price.unit)
    if table.is_amount_optional:
        return Measurement(Decimal(0), Unit.EURO)
    field = Field.AMOUNT if Field.AMOUNT in table.columns else Field.UNIT_PRICE
    raise RowError(RowErrorCode.MISSING_VALUE, table.read_cell(row, field))


def read_amount_cents(
    table: Table, row: Row, rule: SeparatorRule, assumptions: set[ImportAssumption]
) -> int:
    cell = table.read_cell(row, Field.AMOUNT)
    amount = parse_measurement(cell, CURRENCY_UNITS, rule) or calculate_missing_amount(table, row)
    currencies = {amount.unit or cell.column_unit}
    if currency_text := table.read_text(row, Field.CURRENCY):
        currencies.add(find_unit(currency_text, CURRENCY_UNITS) or Unit.FOREIGN_CURRENCY)
    if Unit.FOREIGN_CURRENCY in currencies:
        amount_text = f"{cell.text} {currency_text}".strip()
        raise RowError(RowErrorCode.FOREIGN_CURRENCY, Cell(amount_text, cell.column_name))
    if Unit.EURO not in currencies:
        assumptions.add(ImportAssumption.CURRENCY)

    cents = int((amount.value * 100).to_integral_value(ROUND_HALF_UP))
    if abs(cents) > MAX_AMOUNT_CENTS:
        raise RowError(RowErrorCode.OUT_OF_RANGE, cell)
    return -abs(cents) if read_flag(table, row, Field.IS_INCOME) else cents
