"""The makes sold in Germany. The app reads its suggestions from the same catalog.json."""

import json
import re
from dataclasses import dataclass, field
from pathlib import Path

from radstand.vehicle_names.words import normalize_name, split_words

COMPANY_SUFFIX_PATTERN = re.compile(
    r"( (AG|GMBH|INC|LTD|SPA|CORP|CORPORATION|COMPANY|GROUP|MOTORS?|AUTO|AUTOMOBILES?|AUTOMOTIVE"
    r"|CARS?|VANS|PKW|NUTZFAHRZEUGE|EUROPE|DEUTSCHLAND|USA))+$"
)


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


def split_make(title: str) -> tuple[Make, str] | None:
    """Split "Alfa Romeo Giulia 2.2" into the make that it starts with and the remaining text."""
    words = title.split()
    for word_count in range(len(words), 0, -1):
        if make := MAKES_BY_KEY.get(normalize_name("".join(words[:word_count]))):
            return make, " ".join(words[word_count:])
    return None
