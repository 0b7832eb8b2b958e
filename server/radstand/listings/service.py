"""Reads a Listing from a link, photos or an advert's text."""

import asyncio
import re

from radstand.error_codes import ErrorCode
from radstand.errors import ApiError, InvalidInputError
from radstand.language import Language
from radstand.listings.extraction import extract_listing_from_photos, extract_listing_from_text
from radstand.listings.fetcher import PageFetchError, fetch_page
from radstand.listings.links import LINK_PATTERN, Link, find_link, parse_link
from radstand.listings.page_text import extract_page_text
from radstand.listings.parser import lacks_structured_data, parse_listing
from radstand.listings.schemas import LinkStatus, Listing
from radstand.resources import Resources

MAX_SHARE_TEXT_LENGTH = 200
MILEAGE_PATTERN = re.compile(r"\d\s?t?km\b|kilometer", re.IGNORECASE)


def build_unreadable_error(detail: str) -> InvalidInputError:
    return InvalidInputError(ErrorCode.LISTING_UNREADABLE, detail)


def is_share_text(text: str) -> bool:
    """Tell a sentence around a link from an advert that mentions the seller's website."""
    remaining_text = LINK_PATTERN.sub("", text)
    return len(remaining_text) <= MAX_SHARE_TEXT_LENGTH and not MILEAGE_PATTERN.search(
        remaining_text
    )


async def read_page(
    resources: Resources, language: Language, link: Link, html: str
) -> Listing | None:
    if listing := await asyncio.to_thread(parse_listing, link.url, html):
        return listing
    if not await asyncio.to_thread(lacks_structured_data, link, html):
        return None
    page_text = await asyncio.to_thread(extract_page_text, link, html)
    return await extract_listing_from_text(resources, language, page_text, link)


async def read_link(resources: Resources, language: Language, link: Link) -> Listing | None:
    if link.status is not LinkStatus.READABLE:
        raise build_unreadable_error(f"The link has status={link.status}")
    try:
        page = await fetch_page(resources.http_client, link.url)
        final_link = parse_link(page.url)
        # An ended listing redirects to a result page or to the home page.
        if final_link.listing_id != link.listing_id:
            return None
        return await read_page(resources, language, final_link, page.html)
    except (PageFetchError, ApiError) as error:
        raise build_unreadable_error(str(error)) from error


async def read_listing(
    resources: Resources, language: Language, text: str, photos: list[bytes]
) -> Listing:
    link = find_link(text)
    if photos:
        portal_link = link if link and link.portal else None
        listing = await extract_listing_from_photos(resources, language, photos, portal_link)
    elif link and (link.status is LinkStatus.READABLE or is_share_text(text)):
        listing = await read_link(resources, language, link)
    else:
        listing = await extract_listing_from_text(resources, language, text)
    if listing is None:
        raise build_unreadable_error(
            "The input has no single car with a make, model and cash price"
        )
    return listing
