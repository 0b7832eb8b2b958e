from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.schemas import RowErrorCode
from radstand.diary_imports.tables import Field, Row, Table
from radstand.diary_imports.text import normalize_code

# Drivvo writes yes and no in the language of its user.
FLAG_WORDS = {
    True: "1 x ✓ y j yes ja true wahr full voll sí si sì sim oui tak da ano evet",
    False: "0 - n no nein false falsch partial teil teilweise não nao non nie ne nee nej hayır",
}
FLAGS_BY_WORD = {word: flag for flag, words in FLAG_WORDS.items() for word in words.split()}


def read_flag(table: Table, row: Row, field: Field) -> bool:
    """An empty cell is False."""
    text = table.read_text(row, field)
    flag = FLAGS_BY_WORD.get(normalize_code(text.lower())) if text else False
    if flag is None:
        raise RowError(RowErrorCode.INVALID_VALUE, table.read_cell(row, field))
    return flag
