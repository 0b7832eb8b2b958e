"""Maps a model as owners name it to its family in the catalog: "320d Touring" is a 3er."""

import re
from functools import cache, lru_cache

from radstand.vehicle_names.makes import MAKES_BY_KEY, Make
from radstand.vehicle_names.model_aliases import DESIGNATION_PATTERNS, MODEL_ALIASES, MODEL_CODES
from radstand.vehicle_names.words import find_leading_key, format_name, normalize_name, split_words

DISPLACEMENT_PATTERN = re.compile(r"(?<=\s)\d[.,]\d+")
MAX_MAKE_WORD_COUNT = 3


@lru_cache(maxsize=4096)
def find_model_family(make: Make, model: str) -> str | None:
    """Return the catalog's name for model, ignoring generation, body style, engine and trim."""
    words = split_model_words(make, model)
    for family, codes in MODEL_CODES.get(make.name, {}).items():
        if find_leading_key(words, codes.split()):
            return match_family(make, words[1:]) or family
    return match_family(make, words)


def format_model_name(make: Make | None, model: str) -> str:
    """Return the display form of an upper-case name: T-ROC is T-Roc, and 320D is 320d."""
    key = "".join(split_model_words(make, model))
    for family in make.models if make else []:
        if normalize_name(family) in (key, normalize_name(model)):
            return family
    engine_suffix_pattern = r"(?<=\d{3}) ?(?:D|E|I|H|DE)\b"
    return re.sub(engine_suffix_pattern, lambda match: match[0].lower(), format_name(model))


def split_model_words(make: Make | None, model: str) -> list[str]:
    """Return the words of model without a leading make and without the engine displacement."""
    # Without this step, the words of Mazda "3 2.3" would join to the model 323.
    words = split_words(DISPLACEMENT_PATTERN.sub(" ", model.strip()))
    for word_count in range(MAX_MAKE_WORD_COUNT, 0, -1):
        key = "".join(words[:word_count])
        # "Range Rover" is both an alias of the make and a model.
        if make and MAKES_BY_KEY.get(key) == make and key not in index_families(make):
            return words[word_count:]
    return words


def match_family(make: Make, words: list[str]) -> str | None:
    families_by_key = index_families(make)
    for pattern, template in DESIGNATION_PATTERNS.get(make.name, []):
        if match := re.search(pattern, " ".join(words)):
            return families_by_key[normalize_name(match.expand(template))]
    for start_index in range(len(words)):
        key = find_leading_key(words[start_index:], families_by_key)
        if key and (start_index == 0 or is_distinctive_key(key)):
            return families_by_key[key]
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
