"""Types and functions shared by the KBA and NHTSA clients."""

import asyncio
import re
from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass, field
from datetime import date
from typing import Generic, TypeVar

import httpx

from radstand.recalls.schemas import Recall, RecallSource, RecallSourceStatus

MAX_RESPONSE_BYTES = 32 * 1024 * 1024

Result = TypeVar("Result")


class InvalidResponseError(ValueError):
    """A source responded with something other than its complete data."""


# ValueError includes decoding errors and Pydantic's ValidationError.
SOURCE_ERRORS = (httpx.HTTPError, TimeoutError, ValueError)


@dataclass(frozen=True)
class SourceResult:
    source: RecallSource
    status: RecallSourceStatus
    recalls: list[Recall] = field(default_factory=list)
    suggestions: list[str] = field(default_factory=list)
    manufacturer_url: str | None = None


class SingleFlight(Generic[Result]):
    """Lets overlapping calls with one key share an operation. No result outlives its operation."""

    def __init__(self) -> None:
        self.tasks: dict[Hashable, asyncio.Future[Result]] = {}

    async def run_operation(
        self, key: Hashable, operation: Callable[[], Awaitable[Result]]
    ) -> Result:
        if key not in self.tasks:
            self.tasks[key] = asyncio.ensure_future(operation())
            self.tasks[key].add_done_callback(lambda _: self.tasks.pop(key))
        # Cancelling one caller must not cancel the operation for the others.
        return await asyncio.shield(self.tasks[key])


async def download_body(http_client: httpx.AsyncClient, url: httpx.URL) -> tuple[int, bytearray]:
    """Return the status code and the complete body."""
    body = bytearray()
    async with http_client.stream("GET", url) as response:
        async for chunk in response.aiter_bytes():
            body += chunk
            if len(body) > MAX_RESPONSE_BYTES:
                raise InvalidResponseError(f"The body exceeds max_bytes={MAX_RESPONSE_BYTES}")
    content_length = int(response.headers.get("Content-Length", 0))
    if len(body) < content_length and "Content-Encoding" not in response.headers:
        raise InvalidResponseError(f"byte_count={len(body)} is below {content_length=}")
    return response.status_code, body


def parse_date(text: str) -> date | None:
    """Read KBA's YYYY-MM-DD and DD.MM.YYYY, or NHTSA's DD/MM/YYYY."""
    try:
        return date.fromisoformat("-".join(reversed(re.split("[./]", text.strip()))))
    except ValueError:
        return None
