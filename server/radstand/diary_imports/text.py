import re

UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
INTEGER_PATTERN = re.compile(r"(\d+)[.,]0+")
WORD_PATTERN = re.compile(r"[^\W_]+|[/$£¥\u20a0-\u20bf]")


def normalize_words(text: str) -> str:
    """Return the lowercase words, slashes and currency signs of text, separated by spaces."""
    return " ".join(WORD_PATTERN.findall(text.casefold().translate(UMLAUT_SPELLINGS)))


def normalize_code(text: str) -> str:
    """Remove the decimals that a spreadsheet adds to a code, as in "1,00"."""
    match = INTEGER_PATTERN.fullmatch(text)
    return match[1] if match else text
