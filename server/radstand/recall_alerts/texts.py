from radstand.language import Language
from radstand.push.texts import PushText
from radstand.recalls.schemas import RecallSource

TEMPLATES = {
    Language.GERMAN: PushText(
        title="Neuer Rückruf",
        body="{authority} meldet den Rückruf {campaign_id}, der dein Fahrzeug betreffen kann. "
        "Details findest du im Rückruf-Check.",
    ),
    Language.ENGLISH: PushText(
        title="New recall",
        body="{authority} has published recall {campaign_id}, which may affect your vehicle. "
        "See the recall check for details.",
    ),
}
DO_NOT_DRIVE_TEMPLATES = {
    Language.GERMAN: PushText(
        title="Dringender Rückruf",
        body="{authority} rät, vom Rückruf {campaign_id} betroffene Fahrzeuge nicht zu fahren. "
        "Prüfe jetzt, ob deins dazugehört.",
    ),
    Language.ENGLISH: PushText(
        title="Urgent recall",
        body="{authority} advises against driving vehicles affected by recall {campaign_id}. "
        "Check now whether yours is one of them.",
    ),
}
AUTHORITY_NAMES = {
    (RecallSource.KBA, Language.GERMAN): "Das KBA",
    (RecallSource.KBA, Language.ENGLISH): "Germany's KBA",
    (RecallSource.NHTSA, Language.GERMAN): "Die US-Behörde NHTSA",
    (RecallSource.NHTSA, Language.ENGLISH): "The US authority NHTSA",
}


def build_alert_text(
    campaign_id: str, source: RecallSource, do_not_drive: bool, language: Language
) -> PushText:
    template = (DO_NOT_DRIVE_TEMPLATES if do_not_drive else TEMPLATES)[language]
    authority = AUTHORITY_NAMES[source, language]
    return PushText(
        template.title, template.body.format(authority=authority, campaign_id=campaign_id)
    )
