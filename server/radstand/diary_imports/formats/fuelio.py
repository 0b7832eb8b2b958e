from collections.abc import Iterable
from dataclasses import replace

from radstand.diary_imports.formats.sections import split_sections
from radstand.diary_imports.headers import build_column, has_column_names
from radstand.diary_imports.schemas import RowErrorCode
from radstand.diary_imports.tables import Field, Row, Table
from radstand.diary_imports.text import normalize_code
from radstand.diary_imports.units import Unit

HEADER_NAME_SETS = [{"distunit", "fuelunit"}, {"data", "full"}, {"costtypeid"}]
QUANTITY_COLUMN_INDEX = 2
DISTANCE_UNITS_BY_CODE = {"0": Unit.KM, "1": Unit.MILE}
FUEL_UNITS_BY_CODE = {"0": "l", "1": "US gal", "2": "UK gal", "4": "kg"}
FUEL_TYPES_BY_HUNDREDS = {"4": "LPG", "5": "CNG", "6": "Electricity"}
ADBLUE_CODE = "217"
# The names of these built-in types are translated, but their codes are constant.
CATEGORIES_BY_CODE = {"1": "service", "2": "service", "31": "insurance"}

Record = dict[str, str]


def is_export(first_rows: list[Row]) -> bool:
    sections = split_sections(first_rows)
    return any(has_column_names(table.header, HEADER_NAME_SETS) for _, table in sections)


def build_record(table: Table, row: Row) -> Record:
    cells = zip(table.header.cells, row.cells, strict=False)
    return {name.lower().replace(" ", ""): normalize_code(text) for name, text in cells}


def translate_fuel_type(code: str) -> str:
    return "AdBlue" if code == ADBLUE_CODE else FUEL_TYPES_BY_HUNDREDS.get(code[:-2], "")


def adapt_log(table: Table, vehicle: Record) -> Table:
    def translate_tank_unit(tank_number: str) -> str:
        unit_code = vehicle.get("fuelunittank2" if tank_number == "2" else "fuelunit", "")
        return FUEL_UNITS_BY_CODE.get(unit_code, "")

    quantity_name = table.header.get_text(QUANTITY_COLUMN_INDEX)
    quantity_column = build_column(Field.QUANTITY, QUANTITY_COLUMN_INDEX, quantity_name)
    table.columns.setdefault(Field.QUANTITY, quantity_column)
    table.assign_column(Field.UNIT, "tanknumber", translate=translate_tank_unit)
    table.assign_column(Field.FUEL_TYPE, "fueltype", translate=translate_fuel_type)
    return replace(table, is_fuel_log=True, is_amount_optional=True)


def adapt_costs(table: Table, vehicle: Record, cost_types: list[Record]) -> list[Table]:
    if mileage_column := table.columns.get(Field.MILEAGE):
        unit = DISTANCE_UNITS_BY_CODE.get(vehicle.get("distunit", ""))
        table.columns[Field.MILEAGE] = replace(mileage_column, unit=unit)
    names = {record.get("costtypeid", ""): record.get("name", "") for record in cost_types}
    names |= CATEGORIES_BY_CODE
    table.assign_column(Field.CATEGORY, "costtypeid", translate=lambda code: names.get(code, ""))
    table.assign_column(Field.IS_INCOME, "isincome")
    costs = replace(table, rows=[])
    templates = replace(table, rows=[], rejection_code=RowErrorCode.TEMPLATE_ROW)
    for row in table.rows:
        is_template = build_record(table, row).get("istemplate") == "1"
        (templates if is_template else costs).rows.append(row)
    return [costs, templates]


def read_tables(rows: Iterable[Row]) -> list[Table]:
    """The sections that are not read hold stations, pictures and trips."""
    vehicle: Record = {}
    cost_types: list[Record] = []
    tables = []
    for name, table in split_sections(rows):
        table.has_ungrouped_amounts = True
        if name == "vehicle" and table.rows:
            vehicle = build_record(table, table.rows[0])
        elif name == "costcategories":
            cost_types = [build_record(table, row) for row in table.rows]
        elif name == "log":
            tables.append(adapt_log(table, vehicle))
        elif name == "costs":
            tables += adapt_costs(table, vehicle, cost_types)
    return tables
