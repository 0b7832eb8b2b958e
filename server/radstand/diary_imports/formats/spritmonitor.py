from dataclasses import replace

from radstand.diary_imports.headers import has_column_names
from radstand.diary_imports.tables import Field, Row, Table

FUELING_NAME_SETS = [{"spritmenge", "tankart"}, {"quantity", "total price", "type", "tires"}]
COST_NAME_SETS = [
    {"odometer", "cost type", "total price", "currency"},
    {"km-stand", "kostenart", "währung", "bemerkung"},
]
FILL_UP_TYPE_NAMES = ("tankart", "type")
# The fill-up types are 0 (invalid for consumption), 1 (full), 2 (partial) and 3 (first).
IS_FULL_BY_TYPE = {"0": "yes", "1": "yes", "2": "no", "3": "yes"}
IS_MISSED_BY_TYPE = {"0": "yes", "3": "yes"}
FUEL_TYPES_BY_CODE = {
    "12": "LPG",
    "13": "CNG",
    "14": "CNG",
    "19": "Strom",
    "21": "AdBlue",
    "23": "Wasserstoff",
    "24": "Strom",
}
COST_TYPES_BY_CODE = {
    "1": "Wartung",
    "2": "Reparatur",
    "3": "Reifenwechsel",
    "4": "Ölwechsel",
    "5": "Versicherung",
    "6": "Steuer",
    "7": "HU",
    "8": "Tuning",
    "9": "Zubehör",
    "10": "Kaufpreis",
    "11": "Sonstiges",
    "12": "Pflege",
    "13": "Rate",
    "14": "Zulassung",
    "15": "Finanzierung",
    "16": "Erstattung",
    "17": "Bußgeld",
    "18": "Parkgebühr",
    "19": "Maut",
    "20": "Ersatzteile",
    "21": "Ladegrundgebühr",
    "22": "Digitale Dienste",
    "23": "THG-Prämie",
}


def is_header(row: Row) -> bool:
    return has_column_names(row, FUELING_NAME_SETS + COST_NAME_SETS)


def convert_escapes(lines: list[str]) -> list[str]:
    """Spritmonitor escapes a quote with a backslash instead of doubling it."""
    return [line.replace('\\"', '""') for line in lines]


def adapt_fuelings(table: Table) -> Table:
    table.columns.pop(Field.CATEGORY, None)
    table.assign_column(
        Field.IS_FULL, *FILL_UP_TYPE_NAMES, translate=lambda code: IS_FULL_BY_TYPE.get(code, code)
    )
    table.assign_column(
        Field.IS_MISSED, *FILL_UP_TYPE_NAMES, translate=lambda code: IS_MISSED_BY_TYPE.get(code, "")
    )
    table.assign_column(
        Field.FUEL_TYPE,
        "kraftstoff",
        "fuel",
        translate=lambda code: FUEL_TYPES_BY_CODE.get(code, ""),
    )
    return replace(table, is_fuel_log=True, is_amount_optional=True)


def adapt_table(table: Table) -> Table:
    if has_column_names(table.header, FUELING_NAME_SETS):
        return adapt_fuelings(table)
    table.assign_column(
        Field.CATEGORY,
        "kostenart",
        "cost type",
        translate=lambda text: COST_TYPES_BY_CODE.get(text, text),
    )
    return table
