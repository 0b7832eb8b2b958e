"""Turns a row's trade name, which can be a truncated list, into makes and models."""

import re

from radstand.type_codes.manufacturers import find_car_makes, format_manufacturer
from radstand.type_codes.schemas import TypeCandidate
from radstand.vehicle_names.families import find_model_family, format_model_name
from radstand.vehicle_names.makes import Make
from radstand.vehicle_names.words import normalize_name

# The KBA cuts the column at 25 characters, and then strips a trailing space.
MIN_TRUNCATED_LENGTH = 24
PLACEHOLDER_KEY_PATTERN = re.compile(r"|X{3,}|UNBEKANNT|NA|UW|SIEHEABE|[XZ]REIHE")
BMW_SERIES_PATTERN = re.compile(r"(?<=\dER) REIHE")
BMW_DRIVE_PATTERN = re.compile(r"\b([xse])drive(\w*)", re.IGNORECASE)


def split_trade_name(trade_name: str) -> list[str]:
    names = (name.strip(" -.") for name in re.split(r"[,;]", trade_name))
    return [name for name in names if not PLACEHOLDER_KEY_PATTERN.fullmatch(normalize_name(name))]


def resolve_make(makes: tuple[Make, ...], name: str) -> tuple[Make, str]:
    """Return the one of makes that sells name, and name without a leading make."""
    for make in makes:
        # "MINI" and "DS 3" are complete model names, although they start with their make.
        if name.startswith(make.name.upper()) and format_model(make, name) in (
            make.name,
            *make.models,
        ):
            return make, name
        for prefix in (make.name.upper(), make.full_name.upper(), make.name.split()[0].upper()):
            if name.startswith(f"{prefix} "):
                return make, name.removeprefix(prefix).strip()
    return next((make for make in makes if find_model_family(make, name)), makes[0]), name


def format_model(make: Make | None, name: str) -> str:
    """Also restore BMW's spellings: 3ER REIHE is 3er, and XDRIVE20D is xDrive20d."""
    model = format_model_name(make, BMW_SERIES_PATTERN.sub("", name))
    return BMW_DRIVE_PATTERN.sub(lambda match: f"{match[1].lower()}Drive{match[2].lower()}", model)


def build_candidate(manufacturer: str, name: str) -> TypeCandidate:
    makes = find_car_makes(manufacturer)
    make, model = resolve_make(makes, name) if makes else (None, name)
    return TypeCandidate(
        make=make.name if make else format_manufacturer(manufacturer),
        model=format_model(make, model) or None,
    )


def is_catalog_model(manufacturer: str, candidate: TypeCandidate) -> bool:
    return any(candidate.model in make.models for make in find_car_makes(manufacturer))


def resolve_candidates(manufacturer: str, trade_name: str | None) -> list[TypeCandidate]:
    """Return at least one candidate; its model is None if the row has no usable name."""
    names = split_trade_name(trade_name or "") or [""]
    candidates = [build_candidate(manufacturer, name) for name in names]
    is_truncated_list = len(names) > 1 and len(trade_name or "") >= MIN_TRUNCATED_LENGTH
    if is_truncated_list and not is_catalog_model(manufacturer, candidates[-1]):
        candidates.pop()

    candidates_by_key: dict[str, TypeCandidate] = {}
    for candidate in candidates:
        candidates_by_key.setdefault(
            normalize_name(f"{candidate.make}{candidate.model}"), candidate
        )
    return list(candidates_by_key.values())
