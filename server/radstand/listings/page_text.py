"""Extracts the text of a detail page for the AI, without the adverts that surround it."""

import re

from lxml.html import HtmlElement

from radstand.listings.documents import get_text_lines, parse_html, select_text
from radstand.listings.links import Link

MAX_PAGE_TEXT_LENGTH = 8000
MAX_CARD_TEXT_LENGTH = 400
IRRELEVANT_ELEMENTS_XPATH = "//nav | //footer | //noscript | //template | //select | //del | //s"


def is_other_listing(href: str, link: Link) -> bool:
    path = re.sub(r"^(https?:)?//[^/]+|[?#].*", "", href)
    listing_id = link.portal.find_listing_id(path) if link.portal else None
    return listing_id not in (None, link.listing_id)


def find_card(anchor: HtmlElement) -> HtmlElement:
    """Return the largest short ancestor without the page's heading; it holds the card's price."""
    card = anchor
    for ancestor in anchor.iterancestors():
        is_page_content = ancestor.tag == "body" or ancestor.find(".//h1") is not None
        if is_page_content or len(select_text(ancestor, ".")) > MAX_CARD_TEXT_LENGTH:
            break
        card = ancestor
    return card


def extract_page_text(link: Link, html: str) -> str:
    document = parse_html(html)
    cards = [
        find_card(anchor)
        for anchor in document.xpath("//a[@href]")
        if is_other_listing(anchor.get("href"), link)
    ]
    for element in cards + document.xpath(IRRELEVANT_ELEMENTS_XPATH):
        element.clear(keep_tail=True)
    return "\n".join(get_text_lines(document))[:MAX_PAGE_TEXT_LENGTH]
