"""Identifies the car to check, and the other names that its recalls may be filed under."""

import re
from dataclasses import dataclass

from radstand.vehicle_names.families import find_model_family, split_model_words
from radstand.vehicle_names.makes import Make
from radstand.vehicle_names.resolution import resolve_names
from radstand.vehicle_names.words import split_words

# A pattern for the whole family name, and the templates of the families that it is built on.
RELATED_FAMILIES = {
    "Abarth": [(r"[56]95|500", ["500", "595", "695"])],
    "Audi": [
        (r"(?:S|RS )(\d)", [r"A\1"]),
        (r"(?:S|RS )(Q\d)", [r"\1"]),
        (r"Q8 e-tron", ["e-tron"]),
    ],
    "BMW": [(r"(X\d) M", [r"\1"])],
    "Citroën": [
        (r"C4 (?:Picasso|SpaceTourer)", ["C4", "C4 Picasso", "C4 SpaceTourer"]),
        (r"C3 Picasso", ["C3"]),
    ],
    "Fiat": [(r"500e", ["500"])],
    "Ford": [
        (r"(?:Transit|Tourneo)(.*)", [r"Transit\1", r"Tourneo\1"]),
        (r"Tourneo .+", ["Tourneo"]),
        (r"Tourneo", ["Tourneo Connect", "Tourneo Courier", "Tourneo Custom"]),
    ],
    "Kia": [(r"(?:X|Pro)Ceed", ["Ceed"])],
    "Mercedes-Benz": [
        (r"Marco Polo", ["V-Klasse", "Viano", "Vito"]),
        (r"SL[CK]", ["SLC", "SLK"]),
        (r"T-Klasse|EQT", ["Citan"]),
    ],
    "Mini": [(r".+", ["Cooper", "One", "John Cooper Works"])],
    "Opel": [(r"Zafira Life", ["Zafira"])],
    "Porsche": [(r"Boxster|Cayman", ["718"]), (r"718", ["Boxster", "Cayman"])],
    "Suzuki": [(r"S-Cross", ["SX4"])],
    "Toyota": [(r"Aygo X", ["Aygo"])],
    "VW": [
        (r"Golf .+", ["Golf"]),
        (r"Grand California", ["Crafter"]),
        (r"CC", ["Passat"]),
        (r"Käfer", ["Beetle"]),
        (r"T\d|Transporter", ["Transporter", "Multivan", "Caravelle", "California"]),
        (r"Transporter|Multivan|Caravelle|California", ["Transporter", "T4", "T5", "T6", "T7"]),
    ],
}


@dataclass(frozen=True)
class Car:
    """make and family are None if the catalog lacks them; the typed words then identify the car."""

    make: Make | None
    family: str | None
    make_words: tuple[str, ...]
    model_words: tuple[str, ...]
    year: int


def identify_car(make_text: str, model_text: str, year: int) -> Car:
    make, model = resolve_names(make_text, model_text)
    return Car(
        make=make,
        family=find_model_family(make, model) if make else None,
        make_words=tuple(split_words(make.name if make else make_text)),
        model_words=tuple(split_model_words(make, model)),
        year=year,
    )


def list_related_families(car: Car) -> list[str]:
    if car.make is None or car.family is None:
        return []
    return [
        match.expand(template)
        for pattern, templates in RELATED_FAMILIES.get(car.make.name, [])
        if (match := re.fullmatch(pattern, car.family))
        for template in templates
    ]
