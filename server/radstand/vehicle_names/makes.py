"""The makes sold in Germany. The app reads its suggestions from the same catalog.json."""

import json
import re
from dataclasses import dataclass, field
from pathlib import Path

from radstand.vehicle_names.words import normalize_name, split_words

COMPANY_SUFFIX_PATTERN = re.compile(
    r"( (AG|GMBH|INC|LTD|SPA|CORP|CORPORATION|COMPANY|GROUP|MOTORS?|AUTO|AUTOMOBILES?|AUTOMOTIVE"
    r"|CARS?|VANS|PKW|NUTZFAHRZEUGE|EUROPE|DEUTSCHLAND|USA|(?<=BMW )[IM]))+$"
)
MAX_MAKE_WORD_COUNT = 4
LETTERS_PATTERN = re.compile(r"[^\W\d_]+")

# The parent or sister make, under which owners, portals and authorities also file a make's cars.
RELATED_MAKES = {
    "Abarth": "Fiat",
    "Alpina": "BMW",
    "Alpine": "Renault",
    "Chevrolet": "Daewoo",
    "Citroën": "DS",
    "Cupra": "Seat",
    "Dacia": "Renault",
    "Daewoo": "Chevrolet",
    "Dodge": "Ram",
    "DS": "Citroën",
    "Genesis": "Hyundai",
    "Lexus": "Toyota",
    "Mini": "BMW",
    "Ram": "Dodge",
    "Seat": "Cupra",
    "Smart": "Mercedes-Benz",
}


@dataclass(frozen=True)
class Make:
    name: str
    full_name: str = field(compare=False)
    aliases: list[str] = field(compare=False)
    models: list[str] = field(compare=False)


def load_makes() -> list[Make]:
    entries = json.loads(Path(__file__).with_name("catalog.json").read_bytes())
    return [
        Make(entry["name"], entry["fullName"], entry["aliases"], entry["models"])
        for entry in entries
    ]


MAKES = load_makes()
MAKES_BY_KEY = {
    normalize_name(spelling): make
    for make in MAKES
    for spelling in (make.name, make.full_name, *make.aliases)
}


def find_make(text: str) -> Make | None:
    """Return the make that the whole text names: "volkswagen", "HYUNDAI MOTOR (CZ)"."""
    name = " ".join(split_words(re.sub(r"\(.*?\)", " ", text)))
    return MAKES_BY_KEY.get(COMPANY_SUFFIX_PATTERN.sub("", name).replace(" ", ""))


def find_related_make(make: Make) -> Make | None:
    return find_make(RELATED_MAKES.get(make.name, ""))


def split_make(text: str) -> tuple[Make, str] | None:
    """Split "Alfa Romeo Giulia", "VW-Golf" or "MG4" into its leading make and the remainder."""
    for match in reversed(list(LETTERS_PATTERN.finditer(text))[:MAX_MAKE_WORD_COUNT]):
        if make := MAKES_BY_KEY.get(normalize_name(text[: match.end()])):
            return make, text[match.end() :].strip(" -/,:")
    return None
