from dataclasses import replace

from radstand.diary.models import DiaryCategory
from radstand.diary_imports.headers import has_column_names
from radstand.diary_imports.tables import Field, Row, Table
from radstand.diary_imports.units import Unit

FUEL_NAMES = {"date", "fuelconsumed", "cost"}
ELECTRIC_NAMES = FUEL_NAMES | {"startingsoc"}
COST_NAMES = {"date", "description", "cost", "notes", "tags"}


def is_header(row: Row) -> bool:
    return has_column_names(row, [FUEL_NAMES, COST_NAMES])


def adapt_table(table: Table) -> Table:
    if has_column_names(table.header, [ELECTRIC_NAMES]) and Field.QUANTITY in table.columns:
        table.columns[Field.QUANTITY] = replace(table.columns[Field.QUANTITY], unit=Unit.KWH)
    if has_column_names(table.header, [FUEL_NAMES]):
        return replace(table, is_fuel_log=True, has_ungrouped_amounts=True)
    # Service, repair and upgrade files share one header. Only the tax file has no odometer.
    category = DiaryCategory.SERVICE if Field.MILEAGE in table.columns else DiaryCategory.TAX
    return replace(table, default_category=category)
