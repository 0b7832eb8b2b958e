from radstand.listings.draft import ListingDraft, build_listing
from radstand.listings.links import parse_link
from radstand.listings.schemas import LinkStatus
from radstand.offers.queries import get_comparison_year
from radstand.offers.schemas import Offer


def build_offer(draft: ListingDraft, origin: str, href: str) -> Offer | None:
    """Return None unless the card links to a listing and has a cash price, year and mileage."""
    link = parse_link(origin + href.removeprefix(origin))
    listing = build_listing(draft, link) if link.status is LinkStatus.READABLE else None
    if listing is None or listing.mileage_km is None:
        return None
    year = get_comparison_year(listing)
    if year is None:
        return None
    return Offer.model_validate(dict(listing, year=year, price_cents=listing.asking_price_cents))
