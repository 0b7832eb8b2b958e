"""Chooses the model name to search for, and recognises it in the results."""

import re
import unicodedata
from functools import lru_cache

from radstand.listings.portals import AUTOSCOUT24
from radstand.listings.schemas import Listing
from radstand.vehicle_names.families import find_model_family, split_model_words
from radstand.vehicle_names.makes import Make, find_make
from radstand.vehicle_names.words import find_leading_key, normalize_name, split_words

# Portals list these makes by engine designation: 320 and C 220, not 3er and C-Klasse.
DESIGNATION_PATTERNS = {
    "BMW": r"\b([1-8]\d\d)(?!\d| ?(?:PS|KW|\d{3}))",
    "Mercedes-Benz": r"\b([ABCEGRSV]|ML|[CGS]L[A-Z]?|EQ[A-Z]) ?(\d\d0?)(?!\d)",
}


def find_designation(make: Make, model: str) -> str | None:
    pattern = DESIGNATION_PATTERNS.get(make.name)
    match = re.search(pattern, " ".join(split_model_words(make, model))) if pattern else None
    return " ".join(match.groups()) if match else None


def get_search_names(listing: Listing) -> tuple[str, str]:
    """Return the make and the model as the portals list them."""
    make = find_make(listing.make)
    if make is None:
        return listing.make, listing.model
    # AutoScout24's own names are finer than the catalog's families: Cooper SE, Golf Variant.
    if listing.portal_name == AUTOSCOUT24:
        return make.full_name, listing.model
    model = find_designation(make, listing.model) or find_model_family(make, listing.model)
    return make.full_name, model or listing.model


def build_slug(name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return "-".join(re.findall(r"[a-z0-9][a-z0-9.!]*", ascii_name.lower()))


@lru_cache(maxsize=4096)
def is_same_model(make_name: str, model: str, offer_make_name: str, offer_model: str) -> bool:
    """offer_model can be an advert's whole title."""
    make = find_make(make_name)
    offer_make = find_make(offer_make_name)
    if (make or normalize_name(make_name)) != (offer_make or normalize_name(offer_make_name)):
        return False
    if make and (family := find_model_family(make, model)):
        designations = {find_designation(make, name) for name in (model, offer_model)} - {None}
        return family == find_model_family(make, offer_model) and len(designations) <= 1
    words = split_words(offer_model)
    keys = {normalize_name(model)}
    return any(find_leading_key(words[index:], keys) for index in range(len(words)))
