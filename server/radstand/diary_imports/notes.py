import re

from radstand.diary_imports.categories import CATEGORIES_BY_LABEL
from radstand.diary_imports.tables import Field, Row, Table

NOTE_FIELDS = [Field.TITLE, Field.FUEL_TYPE, Field.NOTE, Field.LOCATION, Field.TAGS]
# Exports put an apostrophe before text that Excel would evaluate as a formula.
FORMULA_ESCAPE_PATTERN = re.compile(r"'+[=+\-@]")


def join_note_parts(parts: list[str]) -> str:
    """Omit empty and repeated parts."""
    return " · ".join(dict.fromkeys(filter(None, parts)))


def remove_formula_escape(text: str) -> str:
    return text[1:] if FORMULA_ESCAPE_PATTERN.match(text) else text


def read_note(table: Table, row: Row) -> str:
    """Return the row's texts, including a category that is more specific than the diary's."""
    texts = [table.read_text(row, field) for field in NOTE_FIELDS if field in table.columns]
    category_text = table.read_text(row, Field.CATEGORY)
    if category_text.lower() not in CATEGORIES_BY_LABEL:
        texts.insert(0, category_text)
    return join_note_parts([remove_formula_escape(text) for text in texts if text])
