import asyncio
from abc import ABC, abstractmethod
from collections import deque
from collections.abc import Collection

import httpx

MAX_LOGGED_REQUESTS = 200
ERROR_PAGE = b"<html><body><h1>The service is not available</h1></body></html>"


class StandIn(ABC):
    """Responds as one outside service does, in its wire format."""

    hosts: Collection[str]

    def __init__(self) -> None:
        self.reset_state()

    def reset_state(self) -> None:
        self.requests: deque[httpx.Request] = deque(maxlen=MAX_LOGGED_REQUESTS)
        self.delay_seconds = 0.0
        self.failure_status_code: int | None = None

    async def handle_request(self, request: httpx.Request) -> httpx.Response:
        await request.aread()
        self.requests.append(request)
        await asyncio.sleep(self.delay_seconds)
        if self.failure_status_code is not None:
            return httpx.Response(
                self.failure_status_code,
                headers={"Content-Type": "text/html"},
                stream=httpx.ByteStream(ERROR_PAGE),
            )
        return self.build_response(request)

    @abstractmethod
    def build_response(self, request: httpx.Request) -> httpx.Response: ...
