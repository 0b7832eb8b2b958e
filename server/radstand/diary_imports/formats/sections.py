import re
from collections.abc import Iterable
from itertools import takewhile

from radstand.diary_imports.headers import build_table
from radstand.diary_imports.tables import Row, Table

MARKER_PATTERN = re.compile(r"#+ ?(\w[\w ]{0,40})")


def skip_title_rows(rows: list[Row]) -> list[Row]:
    """The header is the row with the most values above the first row with a number."""
    text_rows = takewhile(lambda row: not row.has_numbers(), rows)
    header = max(text_rows, key=lambda row: sum(map(bool, row.cells)), default=rows[0])
    return rows[rows.index(header) :]


def split_sections(rows: Iterable[Row]) -> list[tuple[str, Table]]:
    """Return the lowercase name and the table that follow each marker such as "## Log"."""
    sections: list[tuple[str, list[Row]]] = []
    for row in rows:
        marker = MARKER_PATTERN.fullmatch(row.cells[0])
        if marker and not any(row.cells[1:]):
            sections.append((marker[1].lower(), []))
        elif sections:
            _, section_rows = sections[-1]
            section_rows.append(row)
    return [
        (name, build_table(skip_title_rows(section_rows)))
        for name, section_rows in sections
        if section_rows
    ]
