from dev.stand_ins.ai.request import AiRequest
from radstand.warning_lights.prompt import CauseReply, LightReply, WarningLightReply
from radstand.warning_lights.schemas import WarningColor, WarningSymbol, WarningUrgency

CAUSES = [
    ("Worn spark plug or ignition coil", "Zündkerze oder Zündspule verschlissen", 90, 280),
    ("Faulty oxygen sensor", "Lambdasonde defekt", 180, 420),
    ("Leak in the intake system", "Ansaugsystem undicht", 80, 350),
]
NEXT_STEPS = [
    ("Drive gently and avoid full throttle.", "Fahre schonend und vermeide Vollgas."),
    (
        "Have the fault memory read in the next few days.",
        "Lass in den nächsten Tagen den Fehlerspeicher auslesen.",
    ),
    (
        "Stop if the light flashes or the engine shakes.",
        "Halte an, wenn die Leuchte blinkt oder der Motor ruckelt.",
    ),
]


def build_warning_light_reply(request: AiRequest) -> WarningLightReply:
    light = LightReply(
        name=request.translate("Check engine light", "Motorkontrollleuchte"),
        symbol=WarningSymbol.ENGINE,
        color=WarningColor.YELLOW,
        urgency=WarningUrgency.WORKSHOP_SOON,
        meaning=request.translate(
            "Sample: the engine control unit has stored a fault. Ignoring it can damage the "
            "catalytic converter.",
            "Beispiel: Das Motorsteuergerät hat einen Fehler gespeichert. Auf Dauer kann der "
            "Katalysator Schaden nehmen.",
        ),
        causes=[
            CauseReply(
                description=request.translate(english, german),
                min_cost_euros=min_cost_euros,
                max_cost_euros=max_cost_euros,
            )
            for english, german, min_cost_euros, max_cost_euros in CAUSES
        ],
        next_steps=[request.translate(*step) for step in NEXT_STEPS],
    )
    return WarningLightReply(lights=[light])
