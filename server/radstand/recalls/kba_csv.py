"""Splits the KBA export into rows. A malformed row is repaired, and never affects another row."""

import csv
import io
import logging
import re

from radstand.recalls.kba_rows import KbaColumn, KbaRow
from radstand.recalls.sources import InvalidResponseError

DELIMITER = ";"
# More malformed rows than this mean that the format has changed.
MAX_MALFORMED_ROW_COUNT = 400
MONITORING_VALUES = ["überwacht", "nicht überwacht", "in Untersuchung", "N/A"]
OTHER_MODELS = "U. W."
REFERENCE_CELL_PATTERN = re.compile(r'("?)\d+R?\1;')
IDENTIFYING_CELLS_PATTERN = re.compile(
    r";(?P<date>\d{4}-\d\d-\d\d);(?P<make>[^;]+);?(?P<models>[^;]*);?(?P<title>[^;]*)"
)
PRODUCTION_DATE = r"(?:\d\d\.\d\d\.)?(?:19|20)\d\d"
PERIOD_CELLS_PATTERN = re.compile(rf";({PRODUCTION_DATE});({PRODUCTION_DATE});")

logger = logging.getLogger(__name__)


def parse_kba_rows(text: str) -> list[KbaRow]:
    file = io.StringIO(text, newline="")
    header = [name.strip() for name in parse_cells([file.readline()])]
    if missing_columns := [column.value for column in KbaColumn if column not in header]:
        raise InvalidResponseError(f"The header has {missing_columns=}")
    line_groups = group_lines_by_row(file.readlines(), len(header))
    records = [parse_cells(lines) for lines in line_groups]
    validate_records(records, len(header))
    column_indexes = {name: index for index, name in enumerate(header)}
    return [
        KbaRow(column_indexes, cells if len(cells) == len(header) else repair_cells(lines, header))
        for cells, lines in zip(records, line_groups, strict=True)
    ]


def group_lines_by_row(lines: list[str], column_count: int) -> list[list[str]]:
    """Ignore quotes, since an unmatched one would merge the following rows into its cell."""
    line_groups: list[list[str]] = []
    for line in lines:
        has_all_cells = line.count(DELIMITER) >= column_count - 1
        if has_all_cells or not line_groups or REFERENCE_CELL_PATTERN.match(line):
            line_groups.append([])
        line_groups[-1].append(line)
    return line_groups


def parse_cells(lines: list[str]) -> list[str]:
    """Return no cells unless lines are exactly one CSV record."""
    records = [record for record in csv.reader(lines, delimiter=DELIMITER) if record]
    return records[0] if len(records) == 1 else []


def validate_records(records: list[list[str]], column_count: int) -> None:
    if not records or len(records[-1]) != column_count:
        raise InvalidResponseError(f"The export is truncated at row_count={len(records)}")
    last_cell = records[-1][-1]
    if last_cell and any(value[:-1].startswith(last_cell) for value in MONITORING_VALUES):
        raise InvalidResponseError(f"The export is truncated within {last_cell=}")
    malformed_row_count = sum(len(cells) != column_count for cells in records)
    if malformed_row_count > MAX_MALFORMED_ROW_COUNT:
        raise InvalidResponseError(f"The export has {malformed_row_count=}")
    if malformed_row_count:
        logger.warning("The KBA export has malformed_row_count=%d", malformed_row_count)


def repair_cells(lines: list[str], header: list[str]) -> list[str]:
    """Read a row with an unmatched quote, an unquoted line break, or shifted cells."""
    text = "".join(lines).replace('"', "").strip()
    cells = text.split(DELIMITER)
    if len(cells) == len(header):
        return cells
    # Without a publication date to align them with, the leading cells are read by position.
    cells_by_column = find_shifted_cells(text) or dict(
        zip(header[: header.index(KbaColumn.TITLE) + 1], cells, strict=False)
    )
    # The list of models can be incomplete, so the campaign is shown for the whole make.
    cells_by_column[KbaColumn.MODELS] = (
        f"{cells_by_column.get(KbaColumn.MODELS, '')}, {OTHER_MODELS}"
    )
    return [cells_by_column.get(column, "") for column in header]


def find_shifted_cells(text: str) -> dict[str, str] | None:
    match = IDENTIFYING_CELLS_PATTERN.search(text)
    if match is None:
        return None
    period = PERIOD_CELLS_PATTERN.search(text, match.end("make"))
    return {
        KbaColumn.REFERENCE: text.partition(DELIMITER)[0],
        KbaColumn.DATE: match["date"],
        KbaColumn.MAKE: match["make"],
        KbaColumn.MODELS: match["models"],
        KbaColumn.TITLE: match["title"],
        KbaColumn.PRODUCTION_START: period[1] if period else "",
        KbaColumn.PRODUCTION_END: period[2] if period else "",
    }
