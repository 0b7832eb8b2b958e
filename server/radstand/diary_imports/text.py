import re

UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
WORD_PATTERN = re.compile(r"[^\W_]+|[/$£¥\u20a0-\u20bf]")


def normalize_words(text: str) -> str:
    """Return the lowercase words, slashes and currency signs of text, separated by spaces."""
    return " ".join(WORD_PATTERN.findall(text.casefold().translate(UMLAUT_SPELLINGS)))
