import pytest

from radstand.vehicle_names.words import find_similar_names, normalize_name


@pytest.mark.parametrize(
    ("text", "expected_key"), [("t roc", "TROC"), ("cee´d", "CEED"), ("Mégane", "MEGANE")]
)
def test_normalize_name_ignores_case_diacritics_and_punctuation(text, expected_key):
    assert normalize_name(text) == expected_key


@pytest.mark.parametrize(
    ("text", "expected_names"), [("Glof", ["Golf"]), ("Pasat Variant", ["Passat"]), ("Xyz", [])]
)
def test_find_similar_names_corrects_misspelling(text, expected_names):
    assert find_similar_names(text, ["Golf", "Polo", "Passat"]) == expected_names
