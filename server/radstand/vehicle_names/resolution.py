"""Finds the make if the make and model texts are not split as the catalog splits them."""

from collections import Counter
from collections.abc import Iterator

from radstand.vehicle_names.families import find_model_family, split_model_words
from radstand.vehicle_names.makes import MAKES, Make, find_make, find_related_make, split_make
from radstand.vehicle_names.words import find_leading_key, normalize_name, split_words

MIN_MODEL_KEY_LENGTH = 3
BODY_STYLE_KEYS = {"CABRIO", "SPIDER"}


def index_makes_by_model() -> dict[str, Make]:
    """Return the make by each model key that identifies it."""
    pairs = [(normalize_name(model), make) for make in MAKES for model in make.models]
    make_counts = Counter(key for key, _ in pairs)
    return {
        key: make
        for key, make in pairs
        if make_counts[key] == 1 and len(key) >= MIN_MODEL_KEY_LENGTH and key not in BODY_STYLE_KEYS
    }


MAKES_BY_MODEL_KEY = index_makes_by_model()


def find_make_by_model(text: str) -> Make | None:
    """Return the only make that sells the model which text starts with: VW for "Golf 7"."""
    key = find_leading_key(split_words(text), MAKES_BY_MODEL_KEY)
    return MAKES_BY_MODEL_KEY[key] if key else None


def generate_candidates(make_text: str, model_text: str) -> Iterator[tuple[Make | None, str]]:
    if make := find_make(make_text):
        # Citroën sold the DS3 before DS became a make.
        if (parts := split_make(model_text)) and parts[0].name != "DS":
            yield parts[0], model_text  # "BMW", "Mini One"
        if make.name == "Fiat" and "ABARTH" in split_words(model_text):
            yield find_make("Abarth"), model_text  # "Fiat", "500 Abarth"
        yield make, model_text
        model_make = find_make_by_model(" ".join(split_model_words(make, model_text)))
        if model_make and find_related_make(model_make) == make:
            yield model_make, model_text  # "BMW", "Cooper S"
    else:
        text = f"{make_text} {model_text}"
        if parts := split_make(text):
            yield parts  # "MG4", "Luxury"
        yield find_make_by_model(text), text  # "Golf", "7"


def resolve_names(make_text: str, model_text: str) -> tuple[Make | None, str]:
    """Return the first make and model text that name a catalog model, or else those given."""
    for make, model in generate_candidates(make_text, model_text):
        if make and find_model_family(make, model):
            return make, model
    return find_make(make_text), model_text
