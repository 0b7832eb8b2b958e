from dev.stand_ins.ai.stand_in import AiStandIn
from dev.stand_ins.base import StandIn


def create_stand_ins() -> dict[str, StandIn]:
    """Return a new stand-in for every outside service, by name."""
    stand_ins: dict[str, StandIn] = {}
    stand_ins["ai"] = AiStandIn()
    return stand_ins
