from enum import StrEnum, auto
from typing import Literal

from radstand.research.models import ResearchKind
from radstand.research.schemas import CostRange, ResearchState
from radstand.schemas import ApiModel


class WarningSymbol(StrEnum):
    OIL_PRESSURE = auto()
    OIL_LEVEL = auto()
    BRAKE = auto()
    COOLANT = auto()
    BATTERY = auto()
    ENGINE = auto()
    ABS = auto()
    AIRBAG = auto()
    TYRE_PRESSURE = auto()
    STEERING = auto()
    GLOW_PLUG = auto()
    SERVICE = auto()
    OTHER = auto()


class WarningColor(StrEnum):
    RED = auto()
    YELLOW = auto()
    GREEN = auto()
    BLUE = auto()
    WHITE = auto()


class WarningUrgency(StrEnum):
    """Ordered from most to least urgent."""

    STOP_NOW = auto()
    WORKSHOP_SOON = auto()
    INFORMATION = auto()


class WarningCause(ApiModel):
    description: str
    repair_cost: CostRange | None


class WarningLight(ApiModel):
    name: str
    symbol: WarningSymbol
    color: WarningColor
    urgency: WarningUrgency
    meaning: str
    causes: list[WarningCause]
    next_steps: list[str]


class WarningLightResult(ApiModel):
    """lights has at least one item, and starts with the most urgent."""

    lights: list[WarningLight]


class WarningLightResearch(ResearchState):
    kind: Literal[ResearchKind.WARNING_LIGHT]
    result: WarningLightResult | None
