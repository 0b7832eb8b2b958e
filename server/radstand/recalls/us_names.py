"""Expands a car to the make and model names under which NHTSA files its recalls."""

import re
import tomllib
from pathlib import Path

from radstand.recalls.cars import Car
from radstand.vehicle_names.words import remove_diacritics

US_NAMES = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
MAX_TYPED_WORD_COUNT = 3
MODEL_YEARS_PATTERN = re.compile(r" (\d{4})?-(\d{4})?$")
MERCEDES_DESIGNATION_PATTERN = re.compile(r"[A-Z]{1,3} \d{3}E?")


def get_us_make(car: Car) -> str | None:
    """Return None for a make that is not sold in the US. An unknown make is requested as typed."""
    if car.make is None:
        return " ".join(car.make_words) or None
    if car.make.name not in US_NAMES["makes"]:
        return None
    us_make: str = US_NAMES["renamed_makes"].get(car.make.name, car.make.full_name.upper())
    return us_make


def get_table_entries(car: Car) -> list[str] | None:
    entries_by_family = US_NAMES["models"].get(car.make.name, {}) if car.make else {}
    entries: list[str] | None = entries_by_family.get(car.family)
    return entries


def list_us_models(car: Car) -> list[str]:
    entries = get_table_entries(car)
    if entries is not None:
        return [name for entry in entries for name in expand_entry(entry, car.year)]
    if car.family:
        return [remove_diacritics(car.family).upper()]
    words = car.model_words[:MAX_TYPED_WORD_COUNT]
    return [" ".join(words[:word_count]) for word_count in range(1, len(words) + 1)]


def expand_entry(entry: str, year: int) -> list[str]:
    """Return the spellings of a table entry, or none if year is outside its model years."""
    model_years = MODEL_YEARS_PATTERN.search(entry)
    if model_years and not int(model_years[1] or year) <= year <= int(model_years[2] or year):
        return []
    name = MODEL_YEARS_PATTERN.sub("", entry)
    if MERCEDES_DESIGNATION_PATTERN.fullmatch(name):
        return [name, name.replace(" ", ""), f"{name} 4MATIC"]
    return [name]
