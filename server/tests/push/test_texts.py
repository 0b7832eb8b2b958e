import pytest

from radstand.push.texts import format_vehicle_name


@pytest.mark.parametrize("nickname", ["M RS 417", "Caddy m-rs417", "WVWZZZ1KZAW000001"])
def test_nickname_with_a_plate_or_vin_is_not_used(nickname):
    assert format_vehicle_name(nickname, "VW", "Caddy") == "VW Caddy"


def test_make_is_not_repeated():
    assert format_vehicle_name(None, "Mazda", "Mazda 3") == "Mazda 3"
