from dev.stand_ins.ai.stand_in import AiStandIn
from dev.stand_ins.base import StandIn
from dev.stand_ins.expo_push import ExpoPushStandIn
from dev.stand_ins.google_play import GooglePlayStandIn
from dev.stand_ins.kba import KbaStandIn
from dev.stand_ins.nhtsa import NhtsaStandIn
from dev.stand_ins.portals.stand_in import PortalsStandIn
from dev.stand_ins.type_codes import TypeCodesStandIn


def create_stand_ins() -> dict[str, StandIn]:
    """Return a new stand-in for every outside service, by name."""
    return {
        "ai": AiStandIn(),
        "expo-push": ExpoPushStandIn(),
        "google-play": GooglePlayStandIn(),
        "kba": KbaStandIn(),
        "nhtsa": NhtsaStandIn(),
        "portals": PortalsStandIn(),
        "type-codes": TypeCodesStandIn(),
    }
