"""Assigns a campaign to a component group, whose name the app translates."""

import re
from enum import StrEnum, auto


class RecallCategory(StrEnum):
    AIRBAGS = auto()
    SEAT_BELTS = auto()
    SEATS = auto()
    TRACTION_BATTERY = auto()
    EMERGENCY_CALL = auto()
    TOW_BAR = auto()
    FUEL_SYSTEM = auto()
    BRAKES = auto()
    STEERING = auto()
    DRIVETRAIN = auto()
    SUSPENSION = auto()
    WHEELS = auto()
    EXHAUST = auto()
    LIGHTS = auto()
    DRIVER_ASSISTANCE = auto()
    VISIBILITY = auto()
    LOCKS = auto()
    ENGINE = auto()
    ELECTRICAL_SYSTEM = auto()
    BODY = auto()
    LABELS = auto()
    FIRE_RISK = auto()
    OTHER = auto()


# In both tables the first match wins, so specific components precede general ones.
KBA_PATTERNS = {
    RecallCategory.AIRBAGS: r"(air|side|window)bag|gasgenerator|luftsack",
    RecallCategory.SEAT_BELTS: r"gurt",
    RecallCategory.SEATS: r"(?<!fest)(?<!\bbe)sitz(?!t)|kopfstütze|lehne|isofix",
    RecallCategory.TRACTION_BATTERY: r"hochvolt|\bhv-|batteriezell|zellmodul|ladekabel",
    RecallCategory.EMERGENCY_CALL: r"notruf|\be-?call",
    RecallCategory.TOW_BAR: r"anhänge",
    RecallCategory.FUEL_SYSTEM: r"kraftstoff|tank|einspritz|gasflasche",
    RecallCategory.BRAKES: r"brems|\b(abs|esp|dsc)\b|stabilitäts",
    RecallCategory.STEERING: r"lenkung|\blenk(?!er)|spurstange",
    RecallCategory.DRIVETRAIN: (
        r"getriebe|kupplung|differen[tz]ial|(antriebs|gelenk|kardan)(welle|scheibe)"
    ),
    RecallCategory.SUSPENSION: (
        r"(quer|längs)lenker|fahrwerk|federbein|schraubenfeder|stoßdämpfer|(\b|er)achs"
        r"|rad(führung|lager|träger|nabe|aufhängung)"
    ),
    RecallCategory.WHEELS: r"\breifen|felge|\bräder|\brad((ver)?schraub|bolzen|mutter)",
    RecallCategory.EXHAUST: r"abgas(?!turbo|teil)|emission|abschalteinrichtung|\bagr\b",
    RecallCategory.LIGHTS: r"scheinwerfer|beleuchtung|(heck|rück)leuchte|blinker|(fahr|nd)licht",
    RecallCategory.DRIVER_ASSISTANCE: r"kamera|assisten",
    RecallCategory.VISIBILITY: r"wischer|(schutz|front|heck|seiten)scheibe|spiegel|fenster",
    RecallCategory.LOCKS: r"tür(en|schl|griff|\b)|kindersicherung|haubenschloss",
    RecallCategory.ENGINE: (
        r"\bmotor(?!raum|haube)|turbo|zylinderkopf|kette|kühlmittel|(kurbel|nocken)welle"
    ),
    RecallCategory.ELECTRICAL_SYSTEM: (
        r"elektr|kurzschluss|batterie|software|steuergerät|kabel|strom|anlasser|starter"
    ),
    RecallCategory.BODY: r"karosserie|spoiler|dach|(längs|quer)träger|-säule|heckklappe|haube",
    RecallCategory.LABELS: r"typ(en)?schild|fabrikschild|aufkleber|anleitung",
    RecallCategory.FIRE_RISK: r"brand",
}

NHTSA_PATTERNS = {
    RecallCategory.AIRBAGS: r"^air bag",
    RecallCategory.SEAT_BELTS: r"^seat belt",
    RecallCategory.SEATS: r"^(child )?seat",
    RecallCategory.TRACTION_BATTERY: r"propulsion system",
    RecallCategory.EMERGENCY_CALL: r"^communication",
    RecallCategory.TOW_BAR: r"^trailer hitch",
    RecallCategory.FUEL_SYSTEM: r"^fuel",
    RecallCategory.BRAKES: r"^(service|parking) brake|(stability|traction) control",
    RecallCategory.STEERING: r"^steering",
    RecallCategory.DRIVETRAIN: r"^power train",
    RecallCategory.SUSPENSION: r"^suspension",
    RecallCategory.WHEELS: r"^(tire|wheel)",
    RecallCategory.EXHAUST: r"exhaust",
    RecallCategory.LIGHTS: r"lighting",
    RecallCategory.DRIVER_ASSISTANCE: r"^(back over|forward collision|lane departure)|adas|cruise",
    RecallCategory.VISIBILITY: r"^visibility",
    RecallCategory.LOCKS: r"^latches",
    RecallCategory.ENGINE: r"^(engine|vehicle speed control)",
    RecallCategory.ELECTRICAL_SYSTEM: r"electrical",
    RecallCategory.BODY: r"^structure",
    RecallCategory.LABELS: r"label|manual",
}


def classify_component(text: str, patterns: dict[RecallCategory, str]) -> RecallCategory:
    lowercase_text = text.lower()
    for category, pattern in patterns.items():
        if re.search(pattern, lowercase_text):
            return category
    return RecallCategory.OTHER
