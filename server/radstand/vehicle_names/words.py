"""Comparison of names regardless of letter case, diacritics, spaces and punctuation."""

import re
import unicodedata
from collections.abc import Container, Iterable, Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

MIN_NAME_SIMILARITY = 0.6
MAX_SIMILAR_NAMES = 3
# A name written without a space before its suffix: GOLF7, NX300H; I30N, A4AVANT; 206CC.
# A number followed by one letter (500X) is a different model.
UNSPACED_NAME_PATTERNS = [
    re.compile(r"[A-Z]{2,}(?=\d)"),
    re.compile(r"[A-Z]+\d+(?=[A-Z])"),
    re.compile(r"\d{3,}(?=[A-Z]{2})"),
]


def remove_diacritics(text: str) -> str:
    return re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text))


def split_words(text: str) -> list[str]:
    """Return upper-case ASCII words: "Škoda cee'd 1.6" gives SKODA, CEED, 1, 6."""
    return re.findall("[A-Z0-9]+", remove_diacritics(re.sub("['’`´]", "", text)).upper())


def normalize_name(text: str) -> str:
    """Return the key by which names are compared: "T-Roc" and "t roc" give TROC."""
    return "".join(split_words(text))


def find_leading_key(words: Sequence[str], keys: Container[str]) -> str | None:
    """Return the longest of keys that words start with."""
    candidates = ["".join(words[:word_count]) for word_count in range(1, len(words) + 1)]
    if words:
        matches = (pattern.match(words[0]) for pattern in UNSPACED_NAME_PATTERNS)
        candidates += [match[0] for match in matches if match]
    return max((key for key in candidates if key in keys), key=len, default=None)


def find_similar_names(text: str, names: Iterable[str]) -> list[str]:
    """Return the names that text or its first word may be a misspelling of, best first."""
    words = split_words(text)
    keys_by_name = {name: normalize_name(name) for name in names}
    matches = [
        match
        for query in ("".join(words), "".join(words[:1]))
        for match in process.extract(
            query, keys_by_name, scorer=OSA.normalized_similarity, limit=MAX_SIMILAR_NAMES
        )
    ]
    matches.sort(key=lambda match: -match[1])
    similar_names = (name for _, similarity, name in matches if similarity >= MIN_NAME_SIMILARITY)
    return list(dict.fromkeys(similar_names))[:MAX_SIMILAR_NAMES]


def format_name(text: str) -> str:
    """Capitalize the words of an upper-case name, except abbreviations: "GOLF GTI" is Golf GTI."""
    return re.sub(r"\b[^\W\d]{4,}\b", lambda match: match[0].capitalize(), " ".join(text.split()))
