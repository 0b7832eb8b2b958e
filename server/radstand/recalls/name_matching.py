"""Decides which of the model names that a source lists refer to a car."""

import re
from collections.abc import Collection, Sequence

from radstand.recalls.cars import Car, list_related_families
from radstand.recalls.schemas import RecallMatch
from radstand.vehicle_names.families import (
    find_model_family,
    format_model_name,
    index_families,
    split_model_words,
)
from radstand.vehicle_names.makes import Make
from radstand.vehicle_names.words import find_leading_key, find_similar_names, split_words

# CLIO IV, ASTRA K, KANGOO 2, 208 V2, FOCUS MK3
GENERATION_PATTERN = re.compile(r"[IVX]+|[A-Z]|(MK|[A-Z])?\d")


def match_model_names(car: Car, names: Collection[str]) -> dict[str, RecallMatch]:
    if car.make is None or car.family is None:
        return match_by_words(car.make, car.model_words, names)
    families_by_name = {name: find_model_family(car.make, name) for name in names}
    uncataloged_names = [name for name in names if families_by_name[name] is None]
    matches = match_by_words(car.make, car.model_words, uncataloged_names)
    related_families = list_related_families(car)
    for name, family in families_by_name.items():
        if family == car.family and not is_other_variant(car.make, car.model_words, name):
            matches[name] = RecallMatch.EXACT
        elif family == car.family or family in related_families:
            matches[name] = RecallMatch.RELATED_MODEL
    if matches:
        return matches
    # A source without "Transit Custom" may file its recalls under TRANSIT.
    return {
        name: RecallMatch.RELATED_MODEL
        for name, match in match_by_words(car.make, split_words(car.family), names).items()
        if match is RecallMatch.EXACT
    }


def list_name_keys(words: list[str]) -> set[str]:
    """Return the key of a listed name, with and without its trailing generation."""
    if len(words) > 1 and GENERATION_PATTERN.fullmatch(words[-1]):
        return {"".join(words), "".join(words[:-1])}
    return {"".join(words)}


def is_other_variant(make: Make, model_words: Sequence[str], name: str) -> bool:
    """Tell whether name adds more than a generation to its family and to model_words."""
    words = split_model_words(make, name)
    is_family_name = any(key in index_families(make) for key in list_name_keys(words))
    return not is_family_name and not set(words) <= {*model_words, "KLASSE"}


def match_by_words(
    make: Make | None, model_words: Sequence[str], names: Collection[str]
) -> dict[str, RecallMatch]:
    """Match the longest name that model_words start with, and the names that extend it."""
    words_by_name = {name: split_model_words(make, name) for name in names}
    keys = {key for words in words_by_name.values() for key in list_name_keys(words)}
    base_key = find_leading_key(model_words, keys) or "".join(model_words)
    return {
        name: RecallMatch.EXACT if "".join(words) == base_key else RecallMatch.RELATED_MODEL
        for name, words in words_by_name.items()
        if find_leading_key(words, {base_key})
    }


def suggest_models(car: Car, names: Collection[str]) -> list[str]:
    """Return listed names that resemble the car's model, in the catalog's spelling."""
    display_names = [
        (find_model_family(car.make, name) if car.make else None)
        or format_model_name(car.make, name)
        for name in sorted(names)
    ]
    catalog_names = car.make.models if car.make and car.family is None else []
    return find_similar_names(" ".join(car.model_words), [*catalog_names, *display_names])
