import re
from dataclasses import dataclass
from functools import lru_cache

from radstand.diary.models import FuelUnit
from radstand.diary.schemas import MAX_FUEL_QUANTITY
from radstand.diary_imports.flags import read_flag
from radstand.diary_imports.numbers import Measurement, parse_measurement
from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.schemas import ImportAssumption, ImportOptions, RowErrorCode
from radstand.diary_imports.tables import Field, Row, Table
from radstand.diary_imports.units import LITRES_PER_GALLON, QUANTITY_UNITS, Unit, find_unit

ELECTRICITY_PATTERN = re.compile(r"ele[ck]tr|strom|\bladen\b|charging")
GAS_BY_WEIGHT_PATTERN = re.compile(r"cng|erdgas|hydrogen|wasserstoff")
FUEL_UNITS = {
    Unit.LITRE: FuelUnit.LITRE,
    Unit.US_GALLON: FuelUnit.LITRE,
    Unit.UK_GALLON: FuelUnit.LITRE,
    Unit.KWH: FuelUnit.KWH,
}
CONVERTED_FRACTION_DIGITS = 3


@dataclass(slots=True)
class FillUp:
    unit: FuelUnit | None = None
    quantity: float | None = None
    is_full: bool = False
    is_previous_missed: bool = False
    # States a quantity for which the diary has no unit.
    note: str = ""


NO_FILL_UP = FillUp()


def read_quantity(table: Table, row: Row) -> Measurement | None:
    """Return None for an empty cell and for 0."""
    quantity = parse_measurement(table.read_cell(row, Field.QUANTITY), QUANTITY_UNITS, "decimal")
    return quantity if quantity and quantity.value else None


@lru_cache
def find_fuel_unit(lowercase_name: str) -> Unit | None:
    if "adblue" in lowercase_name:
        return Unit.UNCOUNTED
    if ELECTRICITY_PATTERN.search(lowercase_name):
        return Unit.KWH
    return Unit.KG if GAS_BY_WEIGHT_PATTERN.search(lowercase_name) else None


def read_stated_unit(table: Table, row: Row, quantity: Measurement | None) -> Unit | None:
    """The fuel type takes precedence, because one column can hold the quantities of two tanks."""
    fuel_name = table.read_text(row, Field.FUEL_TYPE) or table.read_text(row, Field.CATEGORY)
    if fuel_unit := find_fuel_unit(fuel_name.lower()):
        return fuel_unit
    unit_cell = table.read_cell(row, Field.UNIT)
    if not unit_cell.text:
        return quantity.unit if quantity else table.read_cell(row, Field.QUANTITY).column_unit
    if unit := find_unit(unit_cell.text, QUANTITY_UNITS):
        return unit
    raise RowError(RowErrorCode.INVALID_VALUE, unit_cell)


def resolve_unit(
    stated_unit: Unit | None, options: ImportOptions, assumptions: set[ImportAssumption]
) -> Unit:
    if stated_unit is None:
        assumptions.add(ImportAssumption.QUANTITY_UNIT)
        return Unit(options.quantity_unit)
    if stated_unit is Unit.GALLON:
        assumptions.add(ImportAssumption.GALLON_SIZE)
        return Unit(options.gallon_size)
    return stated_unit


def convert_quantity(quantity: Measurement, unit: Unit) -> float:
    if unit in LITRES_PER_GALLON:
        return round(float(quantity.value * LITRES_PER_GALLON[unit]), CONVERTED_FRACTION_DIGITS)
    return float(quantity.value)


def is_full_fill_up(table: Table, row: Row) -> bool:
    if Field.IS_FULL in table.columns:
        return read_flag(table, row, Field.IS_FULL)
    return not read_flag(table, row, Field.IS_PARTIAL)


def read_fill_up(
    table: Table, row: Row, options: ImportOptions, assumptions: set[ImportAssumption]
) -> FillUp:
    measurement = read_quantity(table, row)
    unit = resolve_unit(read_stated_unit(table, row, measurement), options, assumptions)
    quantity = convert_quantity(measurement, unit) if measurement else None
    if quantity is not None and not 0 < quantity <= MAX_FUEL_QUANTITY:
        raise RowError(RowErrorCode.OUT_OF_RANGE, table.read_cell(row, Field.QUANTITY))
    return FillUp(
        unit=FUEL_UNITS.get(unit),
        quantity=quantity,
        is_full=is_full_fill_up(table, row),
        is_previous_missed=read_flag(table, row, Field.IS_MISSED),
        note=f"{quantity:.2f} kg" if quantity and unit is Unit.KG else "",
    )
