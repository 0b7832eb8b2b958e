from datetime import date

import httpx
import pytest

from dev.stand_ins.kba import build_kba_row, serialize_export
from radstand.recalls.kba_export import fetch_kba_export, parse_kba_export

EXPORT = serialize_export([build_kba_row(), build_kba_row(reference="2")])


def parse_recall(**cells):
    export = parse_kba_export(serialize_export([build_kba_row(**cells)]).decode())
    return export["VW"].rows_by_model["GOLF"][0].recall


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(serialize_export([]), id="header only"),
        pytest.param(EXPORT.replace(b";Modell;", b";Handelsname;"), id="changed header"),
        pytest.param(EXPORT[:-40], id="truncated row"),
        pytest.param(EXPORT + b"123", id="truncated first cell"),
        pytest.param(EXPORT[:-5], id="truncated last cell"),
        pytest.param(EXPORT.decode().encode("latin-1"), id="other encoding"),
    ],
)
async def test_invalid_export_is_a_failure(resources, stand_ins, body):
    stand_ins["kba"].body = body

    assert await fetch_kba_export(resources) is None


async def test_body_shorter_than_content_length_is_a_failure(resources, stand_ins):
    response = httpx.Response(200, headers={"Content-Length": "3400000"}, content=EXPORT)
    stand_ins["kba"].build_response = lambda request: response

    assert await fetch_kba_export(resources) is None


async def test_invalid_byte_in_a_cell_is_accepted(resources, stand_ins):
    stand_ins["kba"].body = EXPORT.replace(b"GOLF", b"GOLF, K\xc4FER")

    assert list(await fetch_kba_export(resources)) == ["VW"]


async def test_byte_order_mark_is_accepted(resources, stand_ins):
    stand_ins["kba"].body = b"\xef\xbb\xbf" + EXPORT

    assert list(await fetch_kba_export(resources)) == ["VW"]


@pytest.mark.parametrize(
    ("cells", "field", "expected_value"),
    [
        ({"description": 'Stufe "N";\nAusfall'}, "summary", 'Stufe "N";\nAusfall'),
        ({"title": "Brandgefahr", "description": ""}, "summary", "Brandgefahr"),
        ({"title": "Brandgefahr", "description": "Der Tank reißt."}, "category", "fuel_system"),
        ({"production_start": "28.09.2015"}, "production_start_date", date(2015, 9, 28)),
        ({"production_start": "2015"}, "production_start_year", 2015),
        ({"date": "2008-01-01"}, "has_placeholder_date", True),
        ({"hotline": "keine"}, "hotline", None),
        ({"url": "www.example.com/fin\t\t"}, "url", "https://www.example.com/fin"),
        ({"url": "nicht vorhanden"}, "url", None),
        ({"remedy": "Das Fahrzeug darf bis dahin nicht gefahren werden."}, "do_not_drive", True),
        ({"remedy": "Die Klimatisierung soll nicht genutzt werden."}, "do_not_drive", False),
        ({"remedy": "Bitte nur im Freien abstellen."}, "park_outside", True),
    ],
)
def test_row_maps_to_recall_field(cells, field, expected_value):
    assert getattr(parse_recall(**cells), field) == expected_value
