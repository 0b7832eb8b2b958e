from radstand.vehicle_names.families import find_model_family
from radstand.vehicle_names.makes import LETTERS_PATTERN, split_make
from radstand.vehicle_names.resolution import find_make_by_model

MAX_SEARCHED_LENGTH = 100


def split_title(title: str) -> tuple[str, str]:
    """Return the make and model that a title names, or empty texts if it names no known make."""
    text = title[:MAX_SEARCHED_LENGTH]
    suffixes = (text[match.start() :] for match in LETTERS_PATTERN.finditer(text))
    candidates = [parts for suffix in suffixes if (parts := split_make(suffix))]
    if implied_make := find_make_by_model(text):
        candidates.append((implied_make, text))
    for make, model_text in candidates:
        if family := find_model_family(make, model_text):
            return make.name, family
    if not candidates:
        return "", ""
    make, model_text = candidates[0]
    return make.name, model_text.partition(" ")[0]
