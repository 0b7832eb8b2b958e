import pytest

from radstand.type_codes.manufacturers import MAKE_NAMES_BY_LABEL_PATTERN
from radstand.type_codes.trade_names import resolve_candidates
from radstand.vehicle_names.makes import MAKES


def resolve_names(manufacturer, trade_name):
    return [(item.make, item.model) for item in resolve_candidates(manufacturer, trade_name)]


@pytest.mark.parametrize(
    ("manufacturer", "trade_name", "expected_names"),
    [
        ("VOLKSWAGEN-VW", "T-ROC", ("VW", "T-Roc")),
        ("BAYER.MOT.WERKE-BMW", "320D", ("BMW", "320d")),
        ("BAYER.MOT.WERKE-BMW", "3ER REIHE", ("BMW", "3er")),
        ("BAYER.MOT.WERKE-BMW", "X3 XDRIVE20D", ("BMW", "X3 xDrive20d")),
        ("BAYER.MOT.WERKE-BMW", "MINI", ("Mini", "Mini")),
        ("STELLANTIS (F)", "DS 3", ("DS", "DS 3")),
        ("BAYER.MOT.WERKE-BMW", "COOPER", ("Mini", "Cooper")),
        ("DAIMLER (D)", "FORTWO COUPE", ("Smart", "Fortwo Coupe")),
        ("SEAT (E)", "LEON", ("Seat", "Leon")),
        ("SEAT (E)", "CUPRA LEON", ("Cupra", "Leon")),
        ("SEAT (E)", "FORMENTOR", ("Cupra", "Formentor")),
        ("PSA AUTOMOBILES (F)", "CORSA", ("Opel", "Corsa")),
        ("STELLANTIS (F)", "C5 AIRCROSS", ("Citroën", "C5 Aircross")),
        ("RENAULT (F)", "DUSTER", ("Dacia", "Duster")),
        ("FIAT (I)", "ALFA GIULIETTA", ("Alfa Romeo", "Giulietta")),
        ("TOYOTA EUROPE (B)", "TOYOTA AYGO", ("Toyota", "Aygo")),
    ],
)
def test_trade_name_selects_make_of_manufacturer(manufacturer, trade_name, expected_names):
    assert resolve_names(manufacturer, trade_name) == [expected_names]


def test_list_gives_one_candidate_per_name():
    names = resolve_names("VOLKSWAGEN-VW", "GOLF;GOLF PLUS")

    assert names == [("VW", "Golf"), ("VW", "Golf Plus")]


@pytest.mark.parametrize("trade_name", ["SANDERO,XXXXX", "SANDERO,-"])
def test_placeholder_is_dropped(trade_name):
    assert resolve_names("DACIA (RO)", trade_name) == [("Dacia", "Sandero")]


def test_duplicate_name_is_dropped():
    assert resolve_names("DACIA (RO)", "DACIA SANDERO,SANDERO") == [("Dacia", "Sandero")]


def test_truncated_last_name_is_dropped():
    names = resolve_names("PSA AUTOMOBILES (F)", "RIFTER,BERLINGO,PARTNER,D")

    assert names == [("Peugeot", "Rifter"), ("Citroën", "Berlingo"), ("Peugeot", "Partner")]


@pytest.mark.parametrize("trade_name", [None, "UNBEKANNT"])
def test_missing_name_gives_only_make(trade_name):
    assert resolve_names("FORD (D)", trade_name) == [("Ford", None)]


def test_trailer_keeps_manufacturer_label():
    assert resolve_names("SARIS (NL)", "KL 60") == [("Saris", "KL 60")]


def test_every_mapped_make_is_in_catalog():
    mapped_names = {name for names in MAKE_NAMES_BY_LABEL_PATTERN.values() for name in names}

    assert mapped_names <= {make.name for make in MAKES}
