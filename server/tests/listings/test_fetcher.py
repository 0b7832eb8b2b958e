import asyncio
import gzip

import httpx
import pytest

from radstand.listings.fetcher import MAX_PAGE_BYTES, PageFetchError, fetch_page

PAGE_URL = "https://www.autoscout24.de/angebote/golf"


def build_response(body, status_code=200, headers=None):
    return httpx.Response(status_code, headers=headers, stream=httpx.ByteStream(body))


def build_redirect(location):
    return httpx.Response(302, headers={"Location": location})


async def fetch_from_handler(handle_request, **options):
    async with httpx.AsyncClient(transport=httpx.MockTransport(handle_request)) as client:
        return await fetch_page(client, PAGE_URL, **options)


async def fetch_from_responses(*responses):
    remaining_responses = list(responses)
    return await fetch_from_handler(lambda _: remaining_responses.pop(0))


async def test_follows_a_redirect_to_a_listed_host():
    redirect = build_redirect("https://www.autoscout24.at/angebote/golf")

    page = await fetch_from_responses(redirect, build_response(b"Golf"))

    assert page.url == "https://www.autoscout24.at/angebote/golf"


@pytest.mark.parametrize(
    "location",
    [
        "https://example.com/",
        "http://www.autoscout24.de/",
        "https://www.autoscout24.de:8443/",
        "https://user@www.autoscout24.de/",
        "https://suchen.mobile.de/",
    ],
)
async def test_rejects_a_redirect_outside_the_allow_list(location):
    with pytest.raises(PageFetchError, match="is not allowed"):
        await fetch_from_responses(build_redirect(location))


async def test_stops_a_redirect_loop():
    with pytest.raises(PageFetchError, match="max_redirects=5"):
        await fetch_from_handler(lambda _: build_redirect(PAGE_URL))


async def test_does_not_retry_after_bot_protection():
    with pytest.raises(PageFetchError, match="status_code=403"):
        await fetch_from_responses(build_response(b"Just a moment", 403), build_response(b"Golf"))


async def test_decodes_gzip_and_the_declared_charset():
    headers = {"Content-Encoding": "gzip", "Content-Type": "text/html; charset=iso-8859-1"}
    body = gzip.compress("Citroën".encode("latin-1"))

    page = await fetch_from_responses(build_response(body, headers=headers))

    assert page.html == "Citroën"


async def test_rejects_an_oversized_body():
    with pytest.raises(PageFetchError, match="max_bytes"):
        await fetch_from_responses(build_response(bytes(MAX_PAGE_BYTES + 1)))


async def test_rejects_a_body_that_is_oversized_after_decompression():
    body = gzip.compress(bytes(2 * MAX_PAGE_BYTES))

    with pytest.raises(PageFetchError, match="max_bytes"):
        await fetch_from_responses(build_response(body, headers={"Content-Encoding": "gzip"}))


async def test_times_out_on_a_slow_portal():
    with pytest.raises(PageFetchError, match="TimeoutError"):
        await fetch_from_handler(lambda _: asyncio.sleep(10), timeout_seconds=0.01)
