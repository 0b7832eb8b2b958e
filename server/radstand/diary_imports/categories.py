import re

from radstand.diary.models import DiaryCategory
from radstand.diary_imports.text import normalize_words

MAX_SEARCH_LENGTH = 200

# The app's own labels, which add no information to an entry's note.
CATEGORIES_BY_LABEL = {category.value: category for category in DiaryCategory} | {
    "tanken": DiaryCategory.FUEL,
    "wartung": DiaryCategory.SERVICE,
    "reparatur": DiaryCategory.REPAIR,
    "reifen": DiaryCategory.TYRES,
    "hu": DiaryCategory.INSPECTION,
    "versicherung": DiaryCategory.INSURANCE,
    "steuer": DiaryCategory.TAX,
    "autokauf": DiaryCategory.PURCHASE,
    "car purchase": DiaryCategory.PURCHASE,
    "sonstiges": DiaryCategory.OTHER,
}

# The first match wins: "Parking tax" is not a tax, and "Fuel filter" is not fuel.
CATEGORY_KEYWORDS = {
    DiaryCategory.PURCHASE: r"^((kauf|verkaufs|anschaffungs)preis|(purchase|sale) price)\b"
    r"|^(auto|fahrzeug|pkw|kfz|\w*wagen) ?(ver)?kauf\b|^(car|vehicle) (purchase|sale)\b"
    r"|^((ver)?kauf|anschaffung(skosten)?|anzahlung|down payment)($| (auto|fahrzeug|pkw|kfz)$)",
    DiaryCategory.INSPECTION: r"\b(hu|au|tuev|tuv|dekra|gtue|mot)\b|(haupt|abgas)untersuchung"
    r"|supervisory board|(technical|vehicle|safety) inspection",
    DiaryCategory.INSURANCE: r"versicherung|insurance|kasko|haftpflicht",
    DiaryCategory.OTHER: r"\bpark(en|ing|haus|platz|geb|schein|ticket)|maut|\btolls?\b|vignette"
    r"|wash\b|waesche|\bwasch(en|anlage|strasse)|pflege|cleaning|\bfines?\b|bussgeld|strafzettel"
    r"|^sonstig|^misc|accessor|zubehoer|tuning|registration|zulassung"
    r"|financing|finanzierung|leasing|charging fee|grundgebuehr|digital services|^care$",
    DiaryCategory.TAX: r"steuern?\b|\btax(es)?\b",
    DiaryCategory.TYRES: r"reifen|\bt[iy]res?\b|raeder|radwechsel|felge|\bwheels\b",
    DiaryCategory.SERVICE: r"wartung|servic|inspe[kc]tion|maintenance|kundendienst|oelwechsel"
    r"|oel\b|\boil\b|filter|fluessigkeit|fluid|zuendkerze|spark plug|wischer|wiper",
    DiaryCategory.REPAIR: r"repar|repair|ersatzteil|spare part|werkstatt|workshop|brems|brake"
    r"|kupplung|clutch|batter|auspuff|exhaust|riemen|\bbelts?\b|pump|scheibe|steuerkette",
    DiaryCategory.FUEL: r"tank(en|ung|stelle|fuellung)|getankt|(kraft|treib)stoff|benzin|fuel"
    r"|\b(sprit(kosten)?|tankkosten|diesel|super|e10|e5|petrol|gas|gasoline)\b"
    r"|\b(lpg|cng|autogas|adblue|strom)\b"
    r"|\b(auf|ge)?laden\b|\blade(strom|vorgang|saeule)|charging|electricity",
}
CATEGORY_PATTERNS = {category: re.compile(words) for category, words in CATEGORY_KEYWORDS.items()}


def find_category(text: str) -> DiaryCategory | None:
    if category := CATEGORIES_BY_LABEL.get(text.lower()):
        return category
    words = normalize_words(text[:MAX_SEARCH_LENGTH])
    matches = (category for category, pattern in CATEGORY_PATTERNS.items() if pattern.search(words))
    return next(matches, None)
