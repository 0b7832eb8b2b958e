"""Limits that apply whatever the model replied."""

from radstand.language import Language
from radstand.warning_lights.schemas import (
    WarningColor,
    WarningLight,
    WarningSymbol,
    WarningUrgency,
)

# The two oil symbols differ by one line, so a red oil level may be a misread oil pressure.
CRITICAL_SYMBOLS = {
    WarningSymbol.OIL_PRESSURE,
    WarningSymbol.OIL_LEVEL,
    WarningSymbol.BRAKE,
    WarningSymbol.COOLANT,
}

STOP_MEANINGS = {
    Language.GERMAN: "Leuchtet dieses Symbol rot, drohen bei der Weiterfahrt ein Unfall oder "
    "ein schwerer Schaden.",
    Language.ENGLISH: "While this symbol is red, driving on risks an accident or serious damage.",
}

STOP_STEPS = {
    Language.GERMAN: [
        "Halte an der nächsten sicheren Stelle an und stelle den Motor ab.",
        "Schalte den Warnblinker ein und ziehe die Warnweste an.",
        "Fahre nicht weiter, sondern rufe die Pannenhilfe oder deine Werkstatt an.",
    ],
    Language.ENGLISH: [
        "Pull over at the next safe spot and switch off the engine.",
        "Switch on the hazard lights and put on the safety vest.",
        "Don’t drive on. Call roadside assistance or your workshop.",
    ],
}


def apply_minimum_urgency(light: WarningLight, language: Language) -> WarningLight:
    """Raise a critical red light to stop_now, and replace the advice that understated it."""
    is_critical = light.color == WarningColor.RED and light.symbol in CRITICAL_SYMBOLS
    if not is_critical or light.urgency == WarningUrgency.STOP_NOW:
        return light
    return light.model_copy(
        update={
            "urgency": WarningUrgency.STOP_NOW,
            "meaning": STOP_MEANINGS[language],
            "next_steps": STOP_STEPS[language],
        }
    )
