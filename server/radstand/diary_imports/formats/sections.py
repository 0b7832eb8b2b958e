import re
from collections.abc import Iterable

from radstand.diary_imports.headers import build_table
from radstand.diary_imports.tables import Row, Table

MARKER_PATTERN = re.compile(r"#+ ?(\w[\w ]{0,40})")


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
    return [(name, build_table(section_rows)) for name, section_rows in sections if section_rows]
