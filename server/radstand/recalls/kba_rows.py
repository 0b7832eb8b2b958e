"""Maps a row of the KBA export to a Recall."""

import re
from datetime import date
from enum import StrEnum
from functools import cached_property

from radstand.recalls.categories import KBA_PATTERNS, classify_component
from radstand.recalls.schemas import Recall, RecallMatch, RecallSource
from radstand.recalls.sources import parse_date

# KBA gives this publication date to hundreds of older campaigns.
PLACEHOLDER_DATE = date(2008, 1, 1)
EMPTY_VALUES = {"", "-", "n/a", "keine", "keine bekannt", "nicht bekannt", "nicht vorhanden"}
MODEL_SEPARATOR_PATTERN = re.compile(r"[,/;\n]| \+ | UND ")
DO_NOT_DRIVE_PATTERN = re.compile(
    r"stop.drive|fahrverbot|nicht (mehr |weiter )+(zu |ge)?fahren"
    r"|fahrzeuge? (darf|dürfen|soll\w*) [^.]{0,60}nicht (mehr )?(gefahren|bewegt|[bg]enutzt)"
)
PARK_OUTSIDE_PATTERN = re.compile(r"im freien (zu |ge)?(park|ab\w*stell)")


class KbaColumn(StrEnum):
    REFERENCE = "KBA-Referenznummer"
    MANUFACTURER_CODE = "Rückrufcode des Herstellers"
    DATE = "Veröffentlichungsdatum"
    MAKE = "Marke"
    MODELS = "Modell"
    TITLE = "Mangelbezeichnung"
    PRODUCTION_START = "Produktionszeitraum von"
    PRODUCTION_END = "Produktionszeitraum bis"
    HOTLINE = "Hotline des Herstellers"
    URL = "Rückrufseite des Herstellers"
    DESCRIPTION = "Mangelbeschreibung"
    REMEDY_TITLE = "Titel der Maßnahme"
    REMEDY = "Beschreibung der Maßnahme"
    RESTRICTION = "Mögliche Eingrenzung der betroffenen Modelle"
    INCIDENTS = "Bekannte Vorfälle mit Sach- und/oder Personenschäden"
    WORLDWIDE_COUNT = "Anzahl potentiell betroffene Fahrzeugteile und Fahrzeugzubehör weltweit"
    GERMAN_COUNT = "Anzahl potentiell betroffene Fahrzeugteile und Fahrzeugzubehör deutschlandweit"
    MONITORING = "Überwachung der Rückrufaktion durch das KBA"


class KbaRow:
    """A record whose cells are parsed on first use, since a check needs only a few rows."""

    def __init__(self, column_indexes: dict[str, int], record: list[str]) -> None:
        self.column_indexes = column_indexes
        self.record = record

    def get_cell(self, column: KbaColumn) -> str:
        return self.record[self.column_indexes[column]].strip()

    def get_text(self, column: KbaColumn) -> str | None:
        return parse_text(self.get_cell(column))

    @cached_property
    def production_years(self) -> tuple[int | None, int | None]:
        start_year = parse_year(self.get_cell(KbaColumn.PRODUCTION_START))
        end_year = parse_year(self.get_cell(KbaColumn.PRODUCTION_END))
        if start_year and end_year and start_year > end_year:
            return end_year, start_year
        return start_year, end_year

    def includes_year(self, year: int) -> bool:
        """A missing bound of the production period is open."""
        start_year, end_year = self.production_years
        return (start_year or year) <= year <= (end_year or year)

    @cached_property
    def recall(self) -> Recall:
        title = self.get_text(KbaColumn.TITLE) or ""
        summary = self.get_text(KbaColumn.DESCRIPTION) or title
        remedy = self.get_text(KbaColumn.REMEDY) or self.get_text(KbaColumn.REMEDY_TITLE) or ""
        defect_text = summary if summary == title else f"{title}. {summary}"
        full_text = f"{defect_text}. {remedy}".lower()
        publication_date = parse_date(self.get_cell(KbaColumn.DATE))
        start_year, end_year = self.production_years
        return Recall(
            campaign_id=self.get_cell(KbaColumn.REFERENCE),
            source=RecallSource.KBA,
            date=publication_date,
            has_placeholder_date=publication_date == PLACEHOLDER_DATE,
            component=title or summary,
            category=classify_component(defect_text, KBA_PATTERNS),
            summary=summary,
            remedy=remedy,
            models=parse_models(self.get_cell(KbaColumn.MODELS)),
            match=RecallMatch.EXACT,
            do_not_drive=bool(DO_NOT_DRIVE_PATTERN.search(full_text)),
            park_outside=bool(PARK_OUTSIDE_PATTERN.search(full_text)),
            production_start_year=start_year,
            production_end_year=end_year,
            production_start_date=parse_date(self.get_cell(KbaColumn.PRODUCTION_START)),
            production_end_date=parse_date(self.get_cell(KbaColumn.PRODUCTION_END)),
            restriction=self.get_text(KbaColumn.RESTRICTION),
            manufacturer_code=self.get_text(KbaColumn.MANUFACTURER_CODE),
            hotline=self.get_text(KbaColumn.HOTLINE),
            affected_count_in_germany=parse_count(self.get_cell(KbaColumn.GERMAN_COUNT)),
            url=parse_url(self.get_cell(KbaColumn.URL)),
        )


def parse_text(cell: str) -> str | None:
    return None if cell.lower().rstrip(".") in EMPTY_VALUES else cell


def parse_models(cell: str) -> list[str]:
    names = MODEL_SEPARATOR_PATTERN.split(parse_text(cell) or "")
    return sorted({name.strip() for name in names} - {""})


def parse_year(cell: str) -> int | None:
    match = re.search(r"\b(19|20)\d\d\b", cell)
    return int(match[0]) if match else None


def parse_count(cell: str) -> int | None:
    return int(cell) if re.fullmatch(r"\d{1,9}", cell) else None


def parse_url(cell: str) -> str | None:
    if match := re.search(r"https?://\S+", cell):
        return match[0]
    match = re.search(r"www\.\S+", cell)
    return f"https://{match[0]}" if match else None
