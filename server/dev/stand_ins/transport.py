from collections.abc import Iterable

import httpx

from dev.stand_ins.base import StandIn


class StandInTransport(httpx.AsyncBaseTransport):
    """Routes a request by host. Other hosts go to network_transport, or fail without one."""

    def __init__(
        self,
        stand_ins: Iterable[StandIn],
        network_transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self.stand_in_by_host = {
            host: stand_in for stand_in in stand_ins for host in stand_in.hosts
        }
        self.network_transport = network_transport

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if stand_in := self.stand_in_by_host.get(request.url.host):
            return await stand_in.handle_request(request)
        if self.network_transport:
            return await self.network_transport.handle_async_request(request)
        raise httpx.ConnectError(f"host={request.url.host} has no stand-in", request=request)
