import csv
import unicodedata
from collections.abc import Iterator
from io import StringIO

from charset_normalizer import from_bytes

from radstand.diary_imports.headers import find_columns
from radstand.diary_imports.tables import Row
from radstand.error_codes import ErrorCode
from radstand.errors import InvalidInputError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_LINE_COUNT = 200_000
MAX_LINE_LENGTH = 100_000
MAX_LINES_PER_ROW = 200
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 50
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ";,\t"


def decode_file(content: bytes) -> list[str]:
    """Return the lines of content, with every line ending translated to LF."""
    if len(content) > MAX_FILE_BYTES:
        detail = f"file has {len(content)} bytes; the maximum is {MAX_FILE_BYTES} (10 MB)"
        raise InvalidInputError(ErrorCode.IMPORT_FILE_TOO_LARGE, detail)
    # The library's text statistics misjudge tables of numbers with a few umlauts. With a sample of
    # one character, only validity decides, and valid UTF-8 ranks above cp1252.
    match = from_bytes(
        content, cp_isolation=ENCODINGS, steps=1, chunk_size=1, preemptive_behaviour=False
    ).best()
    if match is None:
        detail = f"file is not text in one of the encodings {ENCODINGS}"
        raise InvalidInputError(ErrorCode.IMPORT_FILE_UNREADABLE, detail)
    text = unicodedata.normalize("NFC", str(match)).replace("\x00", "")
    lines = StringIO(text, newline=None).readlines()
    if len(lines) > MAX_LINE_COUNT:
        detail = f"file has {len(lines)} lines; the maximum is {MAX_LINE_COUNT}"
        raise InvalidInputError(ErrorCode.IMPORT_FILE_TOO_LARGE, detail)
    if any(len(line) > MAX_LINE_LENGTH for line in lines):
        detail = f"file has a line of more than {MAX_LINE_LENGTH} characters"
        raise InvalidInputError(ErrorCode.IMPORT_FILE_UNREADABLE, detail)
    return lines


def split_line(line: str, delimiter: str) -> list[str]:
    return next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))[:MAX_COLUMN_COUNT]


def detect_delimiter(lines: list[str]) -> str:
    """Return the delimiter that yields the most known column names, then the most cells."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = [split_line(line, delimiter) for line in lines[:HEADER_SEARCH_ROW_COUNT]]
        scores = [(len(find_columns(cells)), len(cells)) for cells in rows if len(cells) > 1]
        return max(scores, default=(0, 0))

    return max(DELIMITERS, key=score_delimiter)


def split_row(lines: list[str], line_index: int, delimiter: str) -> tuple[list[str], int]:
    """Return the cells and the line count of the row that starts at line_index."""
    first_line = lines[line_index]
    if '"' not in first_line:
        return first_line.split(delimiter)[:MAX_COLUMN_COUNT], 1
    row_lines = lines[line_index : line_index + MAX_LINES_PER_ROW]
    reader = csv.reader(row_lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        return next(reader)[:MAX_COLUMN_COUNT], reader.line_num
    except csv.Error:
        # A row with invalid quoting ends with its line, so that it cannot absorb later rows.
        return split_line(first_line, delimiter), 1


def read_rows(lines: list[str], delimiter: str) -> Iterator[Row]:
    """Yield the rows that hold more than empty cells and dashes."""
    line_index = row_number = 0
    while line_index < len(lines):
        cells, line_count = split_row(lines, line_index, delimiter)
        line_index += line_count
        row_number += 1
        stripped_cells = [cell.strip() for cell in cells]
        if any(cell.strip("-–") for cell in stripped_cells):
            yield Row(row_number, stripped_cells)
