"""Finds a listing's link in pasted text."""

import re
from dataclasses import dataclass
from urllib.parse import parse_qsl

import httpx

from radstand.listings.portals import Portal, find_portal
from radstand.listings.schemas import LinkInspection, LinkStatus

# Letters, digits and ASCII punctuation except <, >, " and the comma; no emoji or invisible marks.
URL_CHARACTER = r"[\w!#-+\-./:;=?@\[\]{|}~]"
# A host without a scheme needs a path, so that "gesehen auf mobile.de" is not a link.
SCHEMELESS_HOST = r"(?<![\w.@/-])(?:[a-z0-9-]{1,63}\.){1,4}[a-z]{2,10}"
LINK_PATTERN = re.compile(
    rf"(?:https?://|{SCHEMELESS_HOST}/){URL_CHARACTER}*",
    re.IGNORECASE,
)
# Separates a link that was pasted twice. After "=", a link is a query parameter.
LINK_START_PATTERN = re.compile(r"(?<!=)(?=https?://)", re.IGNORECASE)
TRAILING_PUNCTUATION = ".;:!?()]}'*_~"
TRACKING_PREFIXES = ("utm_", "fbclid=", "gclid=")
MAX_LINK_COUNT = 20


@dataclass(frozen=True)
class Link:
    url: str
    portal: Portal | None
    listing_id: str | None

    @property
    def status(self) -> LinkStatus:
        if self.portal is None:
            return LinkStatus.UNKNOWN_PORTAL
        if self.portal.detail_pattern is None:
            return LinkStatus.REFUSED
        return LinkStatus.READABLE if self.listing_id else LinkStatus.NOT_A_LISTING


def normalize_url(link_text: str) -> httpx.URL:
    """Return the https URL without its fragment and tracking parameters."""
    address, _, query = link_text.partition("#")[0].partition("?")
    address = re.sub(r"^https?://", "", address, flags=re.IGNORECASE)
    query = "&".join(item for item in query.split("&") if not item.startswith(TRACKING_PREFIXES))
    return httpx.URL(f"https://{address}?{query}".removesuffix("?"))


def parse_link(link_text: str) -> Link:
    try:
        url = normalize_url(link_text)
        portal = find_portal(url.host)
    except (httpx.InvalidURL, ValueError):
        return Link(link_text, None, None)
    if portal is None:
        return Link(str(url), None, None)
    parameter_id = url.params.get(portal.id_parameter) if portal.id_parameter else None
    return Link(str(url), portal, portal.find_listing_id(url.path) or parameter_id or None)


def list_redirect_targets(link: Link) -> list[str]:
    """Search engines, web mail and messengers wrap a link in a query parameter of their own."""
    parameters = parse_qsl(link.url.partition("?")[2])
    return [value for _, value in parameters if value.startswith("http")]


def find_link(text: str) -> Link | None:
    """Return the first link to a listing, else the first to a portal, else the first link."""
    matches = LINK_PATTERN.findall(LINK_START_PATTERN.sub(" ", text))[:MAX_LINK_COUNT]
    links = [parse_link(match.rstrip(TRAILING_PUNCTUATION)) for match in matches]
    targets = [target for link in links for target in list_redirect_targets(link)]
    links += map(parse_link, targets[:MAX_LINK_COUNT])
    return min(links, key=lambda link: (not link.listing_id, not link.portal), default=None)


def inspect_text(text: str) -> LinkInspection:
    link = find_link(text)
    if link is None:
        return LinkInspection(status=LinkStatus.NO_LINK, portal_name=None)
    return LinkInspection(status=link.status, portal_name=link.portal.name if link.portal else None)
