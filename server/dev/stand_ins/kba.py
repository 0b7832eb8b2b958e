import csv
import io
from datetime import timedelta

import httpx

from dev.stand_ins.base import StandIn
from dev.stand_ins.nhtsa import FIRST_SAMPLE_YEAR, has_us_sample
from radstand.database import get_current_time
from radstand.recalls.kba_rows import KbaColumn
from radstand.vehicle_names.makes import MAKES
from radstand.vehicle_names.words import remove_diacritics

AIRBAG_SAMPLE = {
    "reference": "000001",
    "manufacturer_code": "SAMPLE-01",
    "date": "2024-03-14",
    "make": "VW",
    "models": "GOLF",
    "title": "Fehler im Gasgenerator des Fahrerairbags",
    "production_start": str(FIRST_SAMPLE_YEAR),
    "hotline": "030 23125000",
    "url": "https://example.com/rueckrufe",
    "description": "Beispiel (sample): Das Gehäuse des Gasgenerators kann beim Auslösen bersten.",
    "remedy": "Die Werkstatt tauscht den Gasgenerator.",
    "restriction": "N/A",
    "german_count": "12400",
    "monitoring": "überwacht",
}
BRAKE_SAMPLE = {
    "reference": "000002",
    "manufacturer_code": "SAMPLE-02",
    "date": "2023-03-01",
    "title": "Verminderte Bremsleistung",
    "description": "Beispiel (sample): Ein Bremsschlauch kann scheuern und undicht werden.",
    "remedy": "Die Werkstatt ersetzt den Bremsschlauch.",
}
# Models of the invented make "Sample", for long lists.
CAMPAIGN_COUNTS_BY_MODEL = {"S20": 20, "S200": 200}


def build_kba_row(**cells: str) -> dict[str, str]:
    """Return a sample row; each keyword is the lower-case name of a KbaColumn."""
    return {KbaColumn[name.upper()]: text for name, text in (AIRBAG_SAMPLE | cells).items()}


def build_sample_rows() -> list[dict[str, str]]:
    """Give each catalog model one campaign, and a second if the NHTSA stand-in has none."""
    recent_date = (get_current_time() - timedelta(days=20)).date().isoformat()
    rows = []
    for make in MAKES:
        for model in make.models:
            names = {
                "make": remove_diacritics(make.name).upper(),
                "models": remove_diacritics(model).upper(),
            }
            rows.append(build_kba_row(**names, date=recent_date))
            if not has_us_sample(make.name, model):
                rows.append(build_kba_row(**names, **BRAKE_SAMPLE))
    return rows


def build_long_list_rows() -> list[dict[str, str]]:
    return [
        build_kba_row(reference=str(index), make="SAMPLE", models=model)
        for model, campaign_count in CAMPAIGN_COUNTS_BY_MODEL.items()
        for index in range(1, campaign_count + 1)
    ]


def serialize_export(rows: list[dict[str, str]]) -> bytes:
    output = io.StringIO()
    writer = csv.DictWriter(output, [column.value for column in KbaColumn], delimiter=";")
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode()


class KbaStandIn(StandIn):
    """Serves rows as the export, or body unchanged if it is set."""

    hosts = ("www.kba-online.de",)

    def __init__(self) -> None:
        super().__init__()
        self.rows = build_sample_rows() + build_long_list_rows()
        self.body: bytes | None = None

    def build_response(self, request: httpx.Request) -> httpx.Response:
        body = serialize_export(self.rows) if self.body is None else self.body
        return httpx.Response(httpx.codes.OK, headers={"Content-Type": "text/csv"}, content=body)
