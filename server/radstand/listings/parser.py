from collections.abc import Callable

from lxml.html import HtmlElement

from radstand.listings.autoscout24 import read_autoscout24_page
from radstand.listings.documents import parse_html
from radstand.listings.draft import ListingDraft, build_listing
from radstand.listings.errors import NotForSaleError
from radstand.listings.json_ld import read_json_ld
from radstand.listings.kleinanzeigen import read_kleinanzeigen_page
from radstand.listings.labelled_text import read_open_graph
from radstand.listings.links import Link, parse_link
from radstand.listings.portals import AUTOSCOUT24, KLEINANZEIGEN, WILLHABEN
from radstand.listings.schemas import LinkStatus, Listing
from radstand.listings.willhaben import read_willhaben_page

PageReader = Callable[[HtmlElement], ListingDraft | None]

GENERIC_READERS: list[PageReader] = [read_json_ld, read_open_graph]
READERS_BY_PORTAL_NAME: dict[str, list[PageReader]] = {
    AUTOSCOUT24: [read_autoscout24_page, read_json_ld],
    KLEINANZEIGEN: [read_kleinanzeigen_page],
    WILLHABEN: [read_willhaben_page, read_json_ld],
}


def read_draft(link: Link, html: str) -> ListingDraft | None:
    """Return the first draft with a make, model and price. A reader can raise NotForSaleError."""
    document = parse_html(html)
    portal_name = link.portal.name if link.portal else ""
    for read_page in READERS_BY_PORTAL_NAME.get(portal_name, GENERIC_READERS):
        draft = read_page(document)
        if draft and draft.make and draft.model and draft.price is not None:
            return draft
    return None


def parse_listing(url: str, html: str) -> Listing | None:
    """Return the car that a detail page offers, and None for any other page."""
    link = parse_link(url)
    if link.status is LinkStatus.NOT_A_LISTING:
        return None
    try:
        draft = read_draft(link, html)
    except NotForSaleError:
        return None
    return build_listing(draft, link) if draft else None


def lacks_structured_data(link: Link, html: str) -> bool:
    """Return False for a page whose data shows that it has ended or has no cash price."""
    try:
        return read_draft(link, html) is None
    except NotForSaleError:
        return False
