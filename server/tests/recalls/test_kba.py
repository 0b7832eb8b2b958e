import pytest

from dev.stand_ins.kba import build_kba_row, serialize_export
from radstand.recalls.cars import identify_car
from radstand.recalls.kba import search_kba_export
from radstand.recalls.kba_export import parse_kba_export

MODEL_CELLS_BY_MAKE = {
    "AUDI": ["A3", "Q3", "RS Q3"],
    "BMW": ["3", "M3", "X3", "X3M", "I3", "IX1/X1", "MINI", "4ER CABRIO"],
    "BMW MOTORRAD": ["G310R"],
    "CUPRA": ["FORMENTOR"],
    "FIAT": ["500", "500X"],
    "FORD (D)": ["TRANSIT", "TRANSIT CONNECT"],
    "MERCEDES-BENZ": ["C-KLASSE", "CL", "CLA", "GL", "GLC", "ML"],
    "OPEL/VAUXHALL": ["CROSSLAND X", "CORSA"],
    "RENAULT": ["CLIO IV", "CLIO V", "AVANTIME"],
    "SEAT": ["LEON", "IBIZA", "CUPRA BORN"],
    "TOYOTA": ["COROLLA", "COROLLA VERSO", "VERSO"],
    "VW": ["GOLF", "GOLF PLUS", "T5", "MULTIVAN", "ID.3"],
    "WIESMANN": ["MF4", "MF5"],
}
# Each row's reference is its model cell.
NAME_ROWS = [
    build_kba_row(reference=cell, make=make, models=cell)
    for make, cells in MODEL_CELLS_BY_MAKE.items()
    for cell in cells
]


def search_rows(rows, make="VW", model="Golf", year=2017):
    export = parse_kba_export(serialize_export(rows).decode())
    return search_kba_export(export, identify_car(make, model, year))


@pytest.mark.parametrize(
    ("make", "model", "expected_cells"),
    [
        ("Volkswagen", "Golf VII Variant", {"GOLF"}),
        ("VW Golf", "7", {"GOLF"}),
        ("VW", "Golf Plus", {"GOLF PLUS", "GOLF"}),
        ("VW", "T5 Multivan", {"T5", "MULTIVAN"}),
        ("VW", "Bulli", {"T5", "MULTIVAN"}),
        ("vw", "id 3", {"ID.3"}),
        ("BMW", "320d", {"3"}),
        ("BMW", "M3", {"M3"}),
        ("BMW", "X3 M40i", {"X3"}),
        ("BMW", "X1", {"IX1/X1"}),
        ("BMW", "Mini Cabrio", {"MINI"}),
        ("BMW Motorrad", "G 310 R", {"G310R"}),
        ("Mercedes", "C 220 d", {"C-KLASSE"}),
        ("Mercedes", "GL 350", {"GL"}),
        ("Mercedes", "M-Klasse", {"ML"}),
        ("Audi", "Q3 Sportback", {"Q3"}),
        ("Fiat", "500C", {"500"}),
        ("Fiat", "500 X", {"500X"}),
        ("Abarth", "595", {"500"}),
        ("Ford", "Transit Custom", {"TRANSIT"}),
        ("Opel", "Crossland", {"CROSSLAND X"}),
        ("Renault", "Clio", {"CLIO IV", "CLIO V"}),
        ("Renault", "Avantime V6", {"AVANTIME"}),
        ("Cupra", "Born", {"CUPRA BORN"}),
        ("Cupra", "Leon", {"LEON"}),
        ("Seat", "Formentor", {"FORMENTOR"}),
        ("Toyota", "Corolla", {"COROLLA"}),
        ("Wiesmann", "MF 4 Roadster", {"MF4"}),
    ],
)
def test_owner_spelling_matches_listed_names(make, model, expected_cells):
    result = search_rows(NAME_ROWS, make, model)

    assert {recall.campaign_id for recall in result.recalls} == expected_cells


def test_base_model_is_marked_as_related():
    result = search_rows(NAME_ROWS, "Audi", "S3")

    assert [(recall.campaign_id, recall.match) for recall in result.recalls] == [
        ("A3", "related_model")
    ]


@pytest.mark.parametrize("models", ["POLO, U. W.", "", "N/A"])
def test_campaign_for_unspecified_models_is_marked_as_related(models):
    result = search_rows([build_kba_row(models=models)])

    assert [recall.match for recall in result.recalls] == ["related_model"]


@pytest.mark.parametrize(
    ("start", "end", "expected_matches"),
    [
        ("2017", "2017", ["exact"]),
        ("28.09.2015", "07.01.2017", ["exact"]),
        ("", "N/A", ["exact"]),
        ("2019", "2015", ["exact"]),
        ("2014", "2016", ["previous_year"]),
        ("2014", "2015", []),
        ("2018", "", []),
    ],
)
def test_production_period_is_compared_with_2017(start, end, expected_matches):
    result = search_rows([build_kba_row(production_start=start, production_end=end)])

    assert [recall.match for recall in result.recalls] == expected_matches


@pytest.mark.parametrize(
    ("make", "model", "expected_status", "expected_suggestions"),
    [
        ("Opel", "Corssa", "model_not_listed", ["Corsa"]),
        ("Opel", "Zafira", "model_not_listed", []),
        ("Volkswagn", "Golf", "make_not_listed", ["VW"]),
        ("Dacia", "Duster", "make_not_listed", []),
    ],
)
def test_unlisted_name_is_reported(make, model, expected_status, expected_suggestions):
    result = search_rows(NAME_ROWS, make, model)

    assert (result.status, result.suggestions) == (expected_status, expected_suggestions)
