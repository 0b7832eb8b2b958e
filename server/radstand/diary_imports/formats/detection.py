from itertools import islice

from radstand.diary_imports.csv_file import HEADER_SEARCH_ROW_COUNT, detect_delimiter, read_rows
from radstand.diary_imports.formats import (
    drivvo,
    fuelio,
    lubelogger,
    radstand_export,
    spreadsheet,
    spritmonitor,
)
from radstand.diary_imports.schemas import ImportFormat
from radstand.diary_imports.tables import Table
from radstand.error_codes import ErrorCode
from radstand.errors import InvalidInputError


def read_tables(lines: list[str]) -> tuple[ImportFormat, list[Table]]:
    delimiter = detect_delimiter(lines)
    first_rows = list(islice(read_rows(lines, delimiter), HEADER_SEARCH_ROW_COUNT))
    if fuelio.is_export(first_rows):
        return ImportFormat.FUELIO, fuelio.read_tables(read_rows(lines, delimiter))
    if drivvo.is_export(first_rows):
        return ImportFormat.DRIVVO, drivvo.read_tables(read_rows(lines, delimiter))

    if not any(map(spreadsheet.is_header, first_rows)):
        detail = "file has no header row that names a date column and an amount column"
        raise InvalidInputError(ErrorCode.IMPORT_HEADER_NOT_FOUND, detail)
    if any(map(spritmonitor.is_header, first_rows)):
        tables = spreadsheet.read_tables(read_rows(spritmonitor.convert_escapes(lines), delimiter))
        return ImportFormat.SPRITMONITOR, list(map(spritmonitor.adapt_table, tables))
    tables = spreadsheet.read_tables(read_rows(lines, delimiter))
    if any(map(lubelogger.is_header, first_rows)):
        return ImportFormat.LUBELOGGER, list(map(lubelogger.adapt_table, tables))
    if any(map(radstand_export.is_header, first_rows)):
        return ImportFormat.RADSTAND, list(map(radstand_export.adapt_table, tables))
    return ImportFormat.SPREADSHEET, tables
