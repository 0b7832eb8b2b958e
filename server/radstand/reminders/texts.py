from datetime import date
from functools import lru_cache

from babel.dates import format_date

from radstand.devices.models import NotificationKind
from radstand.language import Language
from radstand.push.texts import PushText

TEMPLATES = {
    (NotificationKind.INSPECTION, Language.GERMAN): PushText(
        title="HU {relative_day} fällig",
        body="Die HU-Plakette gilt noch bis zum {date}. Hast du schon einen Termin?",
    ),
    (NotificationKind.INSPECTION, Language.ENGLISH): PushText(
        title="Inspection due {relative_day}",
        body="The inspection sticker is valid until {date}. Have you booked an appointment?",
    ),
    (NotificationKind.INSURANCE, Language.GERMAN): PushText(
        title="Versicherung {relative_day} fällig",
        body="Die Kfz-Versicherung ist am {date} fällig.",
    ),
    (NotificationKind.INSURANCE, Language.ENGLISH): PushText(
        title="Insurance due {relative_day}",
        body="The car insurance is due on {date}.",
    ),
}
DAY_NAMES = {
    Language.GERMAN: {0: "heute", 1: "morgen"},
    Language.ENGLISH: {0: "today", 1: "tomorrow"},
}
DAY_COUNT_TEMPLATES = {Language.GERMAN: "in {} Tagen", Language.ENGLISH: "in {} days"}
DATE_PATTERNS = {Language.GERMAN: "d. MMMM", Language.ENGLISH: "d MMMM"}


@lru_cache
def build_reminder_text(
    kind: NotificationKind, due_date: date, today: date, language: Language
) -> PushText:
    template = TEMPLATES[kind, language]
    day_count = (due_date - today).days
    relative_day = DAY_NAMES[language].get(day_count) or DAY_COUNT_TEMPLATES[language].format(
        day_count
    )
    formatted_date = format_date(due_date, DATE_PATTERNS[language], locale=language.value)
    return PushText(
        template.title.format(relative_day=relative_day), template.body.format(date=formatted_date)
    )
