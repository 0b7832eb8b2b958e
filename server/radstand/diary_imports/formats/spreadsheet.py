import re
from collections.abc import Iterable
from dataclasses import replace

from radstand.diary_imports.formats.category_columns import has_category_columns, split_by_category
from radstand.diary_imports.formats.column_corrections import correct_columns
from radstand.diary_imports.headers import build_table, find_columns
from radstand.diary_imports.schemas import MAX_VALUE_LENGTH
from radstand.diary_imports.tables import Field, Row, Table
from radstand.diary_imports.units import CURRENCY_UNITS, UNITS_BY_WORD, Unit, find_unit

TITLE_CURRENCY_PATTERN = re.compile(r"\b(?:in|Währung|Currency):? ([A-Z]{3}\b|Euro|Franken|[€$£])")


def is_header(row: Row) -> bool:
    fields = find_columns(row.cells).keys()
    return Field.DATE in fields and (
        Field.AMOUNT in fields
        or {Field.QUANTITY, Field.UNIT_PRICE} <= fields
        or has_category_columns(row)
    )


def is_next_header(row: Row, block: list[Row]) -> bool:
    """Below data rows, a header must repeat a column name; other text is an unreadable row."""
    if row.has_numbers():
        return False
    repeats_name = any(name in block[0].cells for name in row.cells if name)
    return (repeats_name or len(block) == 1) and is_header(row)


def split_blocks(rows: Iterable[Row]) -> tuple[str, list[list[Row]]]:
    """Return the text above the first header, and a block of rows for each header."""
    title_texts: list[str] = []
    blocks: list[list[Row]] = []
    for row in rows:
        if is_next_header(row, blocks[-1]) if blocks else is_header(row):
            blocks.append([row])
        elif blocks:
            blocks[-1].append(row)
        else:
            title_texts += row.cells
    return " ".join(title_texts), blocks


def is_unit_row(row: Row) -> bool:
    # The only digits in a unit are those of "l/100 km".
    has_digits = any(map(str.isdigit, "".join(row.cells).replace("/100", "")))
    return not has_digits and any(text.strip("[]()").lower() in UNITS_BY_WORD for text in row.cells)


def merge_unit_row(block: list[Row]) -> list[Row]:
    """Append a row of units directly below the header to the column names."""
    header, *rows = block
    if not rows or not is_unit_row(rows[0]):
        return block
    names = [f"{name} {rows[0].get_text(index)}".strip() for index, name in enumerate(header.cells)]
    return [Row(header.number, names), *rows[1:]]


def apply_title_currency(table: Table, currency: Unit | None) -> None:
    column = table.columns.get(Field.AMOUNT)
    if column and column.unit is None:
        table.columns[Field.AMOUNT] = replace(column, unit=currency)


def read_tables(rows: Iterable[Row]) -> list[Table]:
    title, blocks = split_blocks(rows)
    tables = []
    for block in blocks:
        table = build_table(merge_unit_row(block))
        correct_columns(table)
        tables += split_by_category(table)
    title_currency = find_unit(" ".join(TITLE_CURRENCY_PATTERN.findall(title)), CURRENCY_UNITS)
    for table in tables:
        apply_title_currency(table, title_currency)
    return tables


def list_unread_column_names(tables: list[Table]) -> list[str]:
    """Compare indexes too, because a name can occur twice in a header."""
    read_columns = {
        (column.index, column.name) for table in tables for column in table.columns.values()
    }
    names = [
        name[:MAX_VALUE_LENGTH]
        for table in tables
        if table.rows
        for index, name in enumerate(table.header.cells)
        if name and (index, name) not in read_columns
    ]
    return list(dict.fromkeys(names))
