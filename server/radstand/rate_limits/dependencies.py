from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_subscriber_address(host: str) -> str:
    """Return the prefix of an IPv6 host, since one subscriber can use every address in it."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def get_client_address(request: Request) -> str:
    """uvicorn takes the peer's IP address from a trusted proxy's X-Forwarded-For."""
    return get_subscriber_address(request.client.host) if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
