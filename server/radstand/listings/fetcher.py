"""Downloads a portal's page. A refusal is final: there is no retry and no spoofed User-Agent."""

import asyncio
import zlib
from contextlib import aclosing
from dataclasses import dataclass

import httpx

from radstand.listings.portals import READABLE_HOSTS

FETCH_TIMEOUT_SECONDS = 8
MAX_PAGE_BYTES = 5_000_000
MAX_REDIRECT_COUNT = 5
GZIP_WINDOW_BITS = 31
REQUEST_HEADERS = {"Accept": "text/html", "Accept-Encoding": "gzip", "Accept-Language": "de"}


class PageFetchError(Exception):
    pass


@dataclass(frozen=True)
class FetchedPage:
    url: str
    html: str


def validate_url(url: httpx.URL) -> None:
    is_plain_https = url.scheme == "https" and url.port in (None, 443) and not url.userinfo
    if not is_plain_https or url.host not in READABLE_HOSTS:
        raise PageFetchError(f"scheme={url.scheme} host={url.host} port={url.port} is not allowed")


def decompress_body(body: bytes, content_encoding: str) -> bytes:
    if content_encoding == "identity":
        return body
    if content_encoding != "gzip":
        raise PageFetchError(f"content_encoding={content_encoding} was not requested")
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    content = decompressor.decompress(body, MAX_PAGE_BYTES)
    if not decompressor.eof:
        raise PageFetchError(f"The gzip body is truncated or exceeds max_bytes={MAX_PAGE_BYTES}")
    return content


async def read_html(response: httpx.Response) -> str:
    if response.status_code != httpx.codes.OK:
        raise PageFetchError(f"host={response.url.host} sent status_code={response.status_code}")
    body = bytearray()
    # aiter_bytes() would decompress a chunk of any size before it can be counted.
    async for chunk in response.aiter_raw():
        body += chunk
        if len(body) > MAX_PAGE_BYTES:
            raise PageFetchError(f"The body exceeds max_bytes={MAX_PAGE_BYTES}")
    content_encoding = response.headers.get("Content-Encoding", "identity").lower()
    content = decompress_body(bytes(body), content_encoding)
    return content.decode(response.encoding or "utf-8", errors="replace")


async def follow_redirects(client: httpx.AsyncClient, url: str) -> FetchedPage:
    request = client.build_request("GET", url, headers=REQUEST_HEADERS)
    for _ in range(MAX_REDIRECT_COUNT + 1):
        validate_url(request.url)
        async with aclosing(await client.send(request, stream=True)) as response:
            if response.next_request is None:
                return FetchedPage(str(request.url), await read_html(response))
            request = response.next_request
    raise PageFetchError(f"host={request.url.host} exceeds max_redirects={MAX_REDIRECT_COUNT}")


async def fetch_page(
    client: httpx.AsyncClient, url: str, timeout_seconds: float = FETCH_TIMEOUT_SECONDS
) -> FetchedPage:
    try:
        async with asyncio.timeout(timeout_seconds):
            return await follow_redirects(client, url)
    except (httpx.HTTPError, httpx.InvalidURL, ValueError, TimeoutError, zlib.error) as error:
        raise PageFetchError(f"The download failed with {type(error).__name__}") from error
