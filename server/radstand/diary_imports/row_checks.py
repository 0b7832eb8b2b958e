"""Rejects rows whose cells must not be read as an entry."""

import re

from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.schemas import RowErrorCode
from radstand.diary_imports.tables import Cell, Field, Row, Table

DATE_DIGITS_PATTERN = re.compile(r"^\d|\d\D{1,12}\d")
SUM_LABEL_PATTERN = re.compile(
    r"((zwischen|gesamt|jahres|monats)?summe|(ins)?gesamt|sum|(sub|grand )total)( \d{4})?:?",
    re.IGNORECASE,
)


def is_total_row(table: Table, row: Row) -> bool:
    if DATE_DIGITS_PATTERN.search(table.read_text(row, Field.DATE)):
        category, title = table.read_text(row, Field.CATEGORY), table.read_text(row, Field.TITLE)
        return bool(SUM_LABEL_PATTERN.fullmatch(category) or SUM_LABEL_PATTERN.fullmatch(title))
    # Total is also a brand of petrol stations, so it counts only in a row without a date.
    return any(
        SUM_LABEL_PATTERN.match(text) or text.lower().startswith("total") for text in row.cells
    )


def has_shifted_cells(table: Table, row: Row) -> bool:
    """Detect an unquoted delimiter, such as a decimal comma in a comma-separated file."""
    extra_cells = row.cells[len(table.header.cells) :]
    if not extra_cells:
        return False
    return any(extra_cells) or any(
        re.fullmatch(r"-?[\d.]+,\d{1,2}\D*", ",".join(row.cells[column.index : column.index + 2]))
        for field, column in table.columns.items()
        if field in (Field.AMOUNT, Field.QUANTITY)
    )


def check_row(table: Table, row: Row) -> None:
    if table.rejection_code:
        code = table.rejection_code
    elif is_total_row(table, row):
        code = RowErrorCode.TOTAL_ROW
    elif has_shifted_cells(table, row):
        code = RowErrorCode.TOO_MANY_CELLS
    else:
        return
    raise RowError(code, Cell(" | ".join(filter(None, row.cells))))
