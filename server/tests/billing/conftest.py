import pytest


@pytest.fixture
def google_play(stand_ins):
    return stand_ins["google-play"]
