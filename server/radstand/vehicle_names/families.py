"""Maps a model as owners name it to its family in the catalog: "320d Touring" is a 3er."""

import re
from functools import cache, lru_cache

from radstand.vehicle_names.makes import MAKES_BY_KEY, MAX_MAKE_WORD_COUNT, Make, find_make
from radstand.vehicle_names.model_aliases import (
    DEFAULT_MODELS,
    DESIGNATION_PATTERNS,
    MODEL_ALIASES,
    MODEL_CODES,
)
from radstand.vehicle_names.words import find_leading_key, format_name, normalize_name, split_words

# Text that resembles a model name: the words of Mazda "3 2.3" would join to the model 323.
IGNORED_TEXT_PATTERN = re.compile(
    r"""
    ^[0-8][.,]\d(?!\d)                  # A leading displacement; "3.20d" is a 320d.
    | (?<=\s)(?<!\bT\s)[0-8][.,]\d+     # A later one; "T 6.1" is a generation of the VW van.
    | \b\d\.\s?Hand\b                   # The number of owners.
    | (?<=Aygo)\sx-\w+                  # The trims of the Aygo, which is not the Aygo X.
    | \be:?\s?P?HEV\b                   # Honda's hybrid drive, which is not the Honda e.
    | \b(?:kein|gegen)\s\w+             # A model that the car is not, or is to be swapped for.
    | \b(?:RS\s?|S|M)Q?\d[\s-]          # The parts of a sports model on a base model.
      (?:Optik|Look|Umbau|Paket|Felgen|Alus?|Sitze|Lenkrad|Grill|Bremsen?)\b
    """,
    re.IGNORECASE | re.VERBOSE,
)
# After other names, a plus sign marks a trim.
GOLF_PLUS_PATTERN = re.compile(r"Golf\+(?!\S)", re.IGNORECASE)
# Typed without a space before or after the model: CROSSPOLO, ECORSA; GOLFVII, ASTRAJ, FIESTAST.
UNSPACED_PREFIX_PATTERN = re.compile(r"^(CROSS|GRAND|NEW|E)(?=[A-Z]{4})")
UNSPACED_SUFFIX_PATTERN = re.compile(
    r"(?<=[A-Z]{4})([IVX]+|[A-Z]\d?|MK\d|GT[IDE]?|RS|ST|[CK]OMBI|CABRIO|TURNIER|VARIANT)$"
)


@lru_cache(maxsize=4096)
def find_model_family(make: Make, model: str) -> str | None:
    """Return the catalog's name for model, ignoring generation, body style, engine and trim."""
    if make.name in DEFAULT_MODELS and find_make(model) == make:
        return DEFAULT_MODELS[make.name]
    words = split_model_words(make, model)
    for family, codes in MODEL_CODES.get(make.name, {}).items():
        if find_leading_key(words, codes.split()):
            return match_family(make, words[1:]) or family
    return match_family(make, words) or match_unspaced_family(make, words)


def format_model_name(make: Make | None, model: str) -> str:
    """Return the display form of an upper-case name: T-ROC is T-Roc, and 320D is 320d."""
    key = "".join(split_model_words(make, model))
    for family in make.models if make else []:
        if normalize_name(family) in (key, normalize_name(model)):
            return family
    engine_suffix_pattern = r"(?<=\d{3}) ?(?:D|E|I|H|DE)\b"
    return re.sub(engine_suffix_pattern, lambda match: match[0].lower(), format_name(model))


def split_model_words(make: Make | None, model: str) -> list[str]:
    """Return the words of model without a leading make and without IGNORED_TEXT_PATTERN."""
    text = GOLF_PLUS_PATTERN.sub("Golf Plus ", model.strip())
    words = split_words(IGNORED_TEXT_PATTERN.sub(" ", text))
    for word_count in range(MAX_MAKE_WORD_COUNT, 0, -1):
        key = "".join(words[:word_count])
        # "Range Rover" is both an alias of the make and a model.
        if make and MAKES_BY_KEY.get(key) == make and key not in index_families(make):
            return words[word_count:]
    return words


def match_family(make: Make, words: list[str]) -> str | None:
    """Return the first family that words name, by an engine designation or by its name."""
    families_by_key = index_families(make)
    for index in range(len(words)):
        if family := match_designation(make, words, index):
            return families_by_key[normalize_name(family)]
        key = find_leading_key(words[index:], families_by_key)
        if key and (index == 0 or is_distinctive_key(key)):
            return families_by_key[key]
    return None


def match_designation(make: Make, words: list[str], start_index: int) -> str | None:
    # The 800 of "F 800" belongs to the letter before it.
    if start_index > 0 and not is_distinctive_key(words[start_index - 1]):
        return None
    for pattern, template in DESIGNATION_PATTERNS.get(make.name, []):
        match = re.search(pattern, " ".join(words[start_index:]))
        if match and (start_index == 0 or is_distinctive_key(match[0])):
            return match.expand(template)
    return None


def match_unspaced_family(make: Make, words: list[str]) -> str | None:
    first_word = "".join(words[:1]).removeprefix(normalize_name(make.name))
    for affix_pattern in (UNSPACED_PREFIX_PATTERN, UNSPACED_SUFFIX_PATTERN):
        if family := match_family(make, [affix_pattern.sub("", first_word), *words[1:]]):
            return family
    return None


def is_distinctive_key(key: str) -> bool:
    """Tell whether key names a model after a prefix too: GOLF in "e-Golf", but not 3 in "MX-3"."""
    return len(key) > 2 or not (key.isalpha() or key.isdigit())


@cache
def index_families(make: Make) -> dict[str, str]:
    make_key = normalize_name(make.name)
    families_by_key = {}
    for family in make.models:
        for spelling in (family, *MODEL_ALIASES.get(make.name, {}).get(family, [])):
            key = normalize_name(spelling).removeprefix(make_key)
            families_by_key[key] = families_by_key[make_key + key] = family
    return families_by_key
