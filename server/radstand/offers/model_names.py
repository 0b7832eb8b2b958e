"""Chooses the model name to search for, and recognises it in the results."""

import re
import unicodedata
from functools import lru_cache

from radstand.listings.portals import AUTOSCOUT24
from radstand.listings.schemas import Listing
from radstand.vehicle_names.families import find_model_family, split_model_words
from radstand.vehicle_names.makes import Make
from radstand.vehicle_names.resolution import resolve_names
from radstand.vehicle_names.words import find_leading_key, format_name, normalize_name, split_words

# Numbers of a title that are not an engine: 184 PS, 150 000 km, a 360° camera.
OTHER_NUMBER_PATTERN = re.compile(r"\b(?:\d+(?: \d{3} ?KM| ?(?:PS|KW|CV|HP|T?KM))\b|360)")
# Portals list these models by designation: 320, C 220 and T6 Multivan, not 3er, C-Klasse and T6.
DESIGNATION_PATTERNS = {
    "BMW": r"\bM?([1-8]\d\d)(?!\d| \d{3})",
    "Mercedes-Benz": r"\b([ABCEGRSV]|ML|[CGS]L[A-Z]?|EQ[A-Z])(?: KLASSE)? ?(\d\d0?)(?!\d)",
    "Mini": r"\b(COOPER) (S|D|SD|SE)\b",
    "VW": r"\b(T[3-7])(?: [12])? (MULTIVAN|CALIFORNIA|CARAVELLE|TRANSPORTER|KOMBI)\b",
}
# Portals and sellers spell Audi's RS 3 as RS3.
SPACED_RS_PATTERN = re.compile(r"^RS (?=\d)")


def find_designation(make: Make, model: str) -> str | None:
    family = find_model_family(make, model)
    if family is None or make.name not in DESIGNATION_PATTERNS:
        return None
    text = OTHER_NUMBER_PATTERN.sub("", " ".join(split_model_words(make, model)))
    for match in re.finditer(DESIGNATION_PATTERNS[make.name], text):
        designation = " ".join(match.groups())
        # The chassis code "R 170" also names the SLK, but has another initial.
        if designation[0] == family[0] and find_model_family(make, designation) == family:
            return format_name(designation)
    return None


def find_portal_model(make: Make, model: str) -> str | None:
    name = find_designation(make, model) or find_model_family(make, model)
    return name and SPACED_RS_PATTERN.sub("RS", name)


def is_refined_by_title(make: Make, model: str, listing: Listing) -> bool:
    family, title_family = find_model_family(make, model), find_model_family(make, listing.title)
    if family is None or title_family is None or find_designation(make, model):
        return False
    # AutoScout24 lists longer names itself, so "Aygo X" in the title of an Aygo is a trim.
    if title_family.startswith(family) and listing.portal_name != AUTOSCOUT24:
        return True
    return find_model_family(make, f"{family} {title_family}") == title_family


def refine_model(listing: Listing) -> Listing:
    """Prefer a title that refines the model: "C 63" for C-Klasse, or "RS3" for A3."""
    make, model = resolve_names(listing.make, listing.model)
    if make is None or not is_refined_by_title(make, model, listing):
        return listing
    title_model = find_portal_model(make, listing.title)
    if title_model == find_portal_model(make, model):
        return listing
    return listing.model_copy(update={"make": make.full_name, "model": title_model})


def get_search_names(listing: Listing) -> tuple[str, str]:
    """Return the make and the model as the portals list them."""
    # AutoScout24's own names are finer than the catalog's families: Cooper SE, Golf Variant.
    if listing.portal_name == AUTOSCOUT24:
        return listing.make, listing.model
    make, model = resolve_names(listing.make, listing.model)
    if make is None:
        return listing.make, listing.model
    return make.full_name, find_portal_model(make, model) or model


def build_slug(name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return "-".join(re.findall(r"[a-z0-9][a-z0-9.!]*", ascii_name.lower()))


@lru_cache(maxsize=4096)
def is_same_model(make_name: str, model: str, offer_make_name: str, offer_model: str) -> bool:
    """offer_model can be an advert's whole title."""
    make, model = resolve_names(make_name, model)
    offer_make, offer_model = resolve_names(offer_make_name, offer_model)
    if (make or normalize_name(make_name)) != (offer_make or normalize_name(offer_make_name)):
        return False
    if make and (family := find_model_family(make, model)):
        designations = {find_designation(make, name) for name in (model, offer_model)} - {None}
        return family == find_model_family(make, offer_model) and len(designations) <= 1
    words = split_words(offer_model)
    keys = {normalize_name(model)}
    return any(find_leading_key(words[index:], keys) for index in range(len(words)))
