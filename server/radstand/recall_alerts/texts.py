from radstand.language import Language
from radstand.push.texts import PushText
from radstand.recalls.schemas import RecallSource

TEMPLATES = {
    Language.GERMAN: PushText(
        title="Neuer Rückruf",
        body="{authority} meldet den Rückruf {campaign_id}, der {vehicles} betreffen kann. "
        "Details findest du im Rückruf-Check.",
    ),
    Language.ENGLISH: PushText(
        title="New recall",
        body="{authority} has published recall {campaign_id}, which may affect {vehicles}. "
        "See the recall check for details.",
    ),
}
DO_NOT_DRIVE_TEMPLATES = {
    Language.GERMAN: PushText(
        title="Dringender Rückruf",
        body="{authority} rät, vom Rückruf {campaign_id} betroffene Fahrzeuge nicht zu fahren. "
        "Prüfe jetzt, ob er {vehicles} betrifft.",
    ),
    Language.ENGLISH: PushText(
        title="Urgent recall",
        body="{authority} advises against driving vehicles affected by recall {campaign_id}. "
        "Check now whether it applies to {vehicles}.",
    ),
}
AUTHORITY_NAMES = {
    (RecallSource.KBA, Language.GERMAN): "Das KBA",
    (RecallSource.KBA, Language.ENGLISH): "Germany's KBA",
    (RecallSource.NHTSA, Language.GERMAN): "Die US-Behörde NHTSA",
    (RecallSource.NHTSA, Language.ENGLISH): "The US authority NHTSA",
}
ONE_VEHICLE_TEXTS = {Language.GERMAN: "dein Fahrzeug", Language.ENGLISH: "your vehicle"}
VEHICLE_COUNT_TEXTS = {
    Language.GERMAN: "{} deiner Fahrzeuge",
    Language.ENGLISH: "{} of your vehicles",
}


def build_alert_text(
    campaign_id: str,
    source: RecallSource,
    do_not_drive: bool,
    vehicle_count: int,
    language: Language,
) -> PushText:
    template = (DO_NOT_DRIVE_TEMPLATES if do_not_drive else TEMPLATES)[language]
    vehicle_texts = ONE_VEHICLE_TEXTS if vehicle_count == 1 else VEHICLE_COUNT_TEXTS
    body = template.body.format(
        authority=AUTHORITY_NAMES[source, language],
        campaign_id=campaign_id,
        vehicles=vehicle_texts[language].format(vehicle_count),
    )
    return PushText(template.title, body)
