from datetime import datetime

import pytest

from radstand.german_time import is_daytime


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-01-15T07:59Z", False),
        ("2027-01-15T08:00Z", True),
        ("2027-01-15T18:59Z", True),
        ("2027-01-15T19:00Z", False),
        ("2027-07-15T07:00Z", True),
        ("2027-07-15T18:00Z", False),
    ],
)
def test_daytime_is_9_to_20_in_germany(timestamp, expected):
    assert is_daytime(datetime.fromisoformat(timestamp)) is expected
