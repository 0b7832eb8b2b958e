"""Maps the KBA's manufacturer label, which names a company, to the makes that it sells."""

import re
from functools import cache

from radstand.vehicle_names.makes import MAKES_BY_KEY, Make, split_make
from radstand.vehicle_names.words import format_name, normalize_name

COUNTRY_PATTERN = re.compile(r"\s*\(.*")
NON_CAR_LABEL_PATTERN = re.compile(
    r"CYCL|MOTORRAD|TRATT|CONSTR|\bBUS|TRUCK|^MAN\b|HOLLAND|HITACHI|FUSO|MAGIRUS|RVI|^VOLVO [^(]"
)

# The first matching pattern applies. Its first make is the default for an unknown trade name.
MAKE_NAMES_BY_LABEL_PATTERN = {
    r"^BAYER.MOT": ["BMW", "Mini"],
    r"^DAIMLER(CHRYSLER)? \(D|^MERCEDES": ["Mercedes-Benz", "Smart"],
    r"^MCC SMART": ["Smart"],
    r"^SEAT\b": ["Seat", "Cupra"],
    r"^QUATTRO$": ["Audi"],
    r"^RENAULT \(": ["Renault", "Dacia", "Mitsubishi"],
    r"^CITROEN": ["Citroën", "DS"],
    r"^PEUGEOT \(": ["Peugeot", "Opel"],
    r"^PSA |^STELLANTIS \(F": ["Peugeot", "Opel", "DS", "Citroën", "Fiat", "Jeep", "Lancia"],
    r"^FIAT \(|^FCA ITALY|^STELLANTIS": ["Fiat", "Alfa Romeo", "Jeep", "Lancia", "Abarth"],
    r"^ALFA LANCIA": ["Alfa Romeo", "Lancia"],
    r"^CHRYSLER|^DAIMLERCHRYSLER|^FCA ": ["Chrysler", "Jeep", "Dodge", "Fiat"],
    r"^JAGUAR LAND ROVER": ["Land Rover", "Jaguar"],
    r"^GM DAEWOO|^GM KOREA|^GENERAL MOT": ["Chevrolet", "Opel", "Cadillac"],
    r"^HYUNDAI MOTOR \(CZ": ["Hyundai", "Kia"],
    r"^FUJI HEAVY": ["Subaru"],
    r"^MAGYAR SUZUKI": ["Suzuki"],
    r"^SAIC \(": ["MG"],
    r"^TOYOTA": ["Toyota", "Lexus"],
    r"^TOYO KOGYO|^CHANGAN MAZDA": ["Mazda"],
    r"^WOLGA": ["Lada"],
}


def format_manufacturer(label: str) -> str:
    return format_name(COUNTRY_PATTERN.sub("", label))


@cache
def find_car_makes(label: str) -> tuple[Make, ...]:
    """Return no make for a manufacturer of trailers, tractors, trucks or motorcycles."""
    if NON_CAR_LABEL_PATTERN.search(label):
        return ()
    for pattern, make_names in MAKE_NAMES_BY_LABEL_PATTERN.items():
        if re.search(pattern, label):
            return tuple(MAKES_BY_KEY[normalize_name(name)] for name in make_names)
    make_and_suffix = split_make(COUNTRY_PATTERN.sub("", label).replace("-", " "))
    return (make_and_suffix[0],) if make_and_suffix else ()
