from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.stand_ins.kba import build_kba_row, serialize_export
from radstand.recalls.cars import identify_car
from radstand.recalls.kba import search_kba_export
from radstand.recalls.kba_export import parse_kba_export
from radstand.recalls.sources import InvalidResponseError

CELLS = {"title": "Brandgefahr", "production_start": "2016", "production_end": "2018"}
EXPORT = serialize_export(
    [
        build_kba_row(reference="1", models="GOLF, POLO", manufacturer_code="23AB", **CELLS),
        build_kba_row(reference="2", make="OPEL", models="CORSA", **CELLS),
        build_kba_row(reference="3", make="FORD", models="KUGA", **CELLS),
    ]
).decode()
EXPORTS_WITH_MALFORMED_FIRST_ROW = [
    pytest.param(EXPORT.replace("Brandgefahr", '"Brandgefahr', 1), id="unmatched quote"),
    pytest.param(EXPORT.replace("Brandgefahr", '"Brandgefahr', 2), id="quote closed in next row"),
    pytest.param(EXPORT.replace("Brandgefahr", "Brand\ngefahr", 1), id="unquoted line break"),
    pytest.param(EXPORT.replace("Brandgefahr", "Brand; Rauch", 1), id="delimiter in title"),
    pytest.param(EXPORT.replace("GOLF, POLO", "GOLF; POLO"), id="delimiter in models"),
    pytest.param(EXPORT.replace("23AB", "23AB; 23AC"), id="delimiter before make"),
    pytest.param(EXPORT.replace("Brandgefahr;", "", 1), id="missing cell"),
]


def find_campaign_ids(export_text, make, model, year=2017):
    result = search_kba_export(parse_kba_export(export_text), identify_car(make, model, year))
    return [recall.campaign_id for recall in result.recalls]


@pytest.mark.parametrize("export_text", EXPORTS_WITH_MALFORMED_FIRST_ROW)
def test_malformed_row_is_still_reported(export_text):
    assert find_campaign_ids(export_text, "VW", "Polo") == ["1"]


@pytest.mark.parametrize("export_text", EXPORTS_WITH_MALFORMED_FIRST_ROW)
def test_malformed_row_does_not_affect_the_next_row(export_text):
    assert find_campaign_ids(export_text, "Opel", "Corsa") == ["2"]


@pytest.mark.parametrize("export_text", EXPORTS_WITH_MALFORMED_FIRST_ROW)
def test_malformed_row_keeps_its_production_period(export_text):
    assert find_campaign_ids(export_text, "VW", "Polo", year=2010) == []


def test_quoted_line_break_before_the_make_does_not_start_a_row():
    rows = [build_kba_row(reference="1"), build_kba_row(reference="2", manufacturer_code="12\n13")]

    assert find_campaign_ids(serialize_export(rows).decode(), "VW", "Golf") == ["1", "2"]


def test_export_with_hundreds_of_malformed_rows_is_rejected():
    export_text = EXPORT.replace("\n", "\n" + "9;AB;2020-01-01;VW;GOLF\n" * 401, 1)

    with pytest.raises(InvalidResponseError, match="malformed_row_count=401"):
        parse_kba_export(export_text)


@given(st.integers(0, len(EXPORT)), st.integers(0, 40), st.text(';"\r\n\x00ü0-'))
def test_mutated_export_is_parsed_or_rejected(start_index, removed_length, inserted_text):
    export_text = EXPORT[:start_index] + inserted_text + EXPORT[start_index + removed_length :]

    with suppress(InvalidResponseError):
        assert len(find_campaign_ids(export_text, "VW", "Polo")) <= 1
