import pytest

from radstand.rate_limits.dependencies import get_subscriber_address


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2::/64"),
    ],
)
def test_subscriber_address_is_ipv4_address_or_ipv6_prefix(host, expected_address):
    assert get_subscriber_address(host) == expected_address
