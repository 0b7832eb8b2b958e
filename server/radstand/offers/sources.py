import asyncio
import logging
from collections.abc import Callable
from dataclasses import dataclass

from radstand.listings.fetcher import PageFetchError, fetch_page
from radstand.offers import autoscout24, kleinanzeigen
from radstand.offers.queries import OfferQuery
from radstand.offers.schemas import Offer
from radstand.resources import Resources
from radstand.settings import OfferSource

logger = logging.getLogger(__name__)

# Three searches in sequence must fit into the analysis deadline.
SEARCH_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class ResultPageFormat:
    build_url: Callable[[OfferQuery], str]
    parse_page: Callable[[str, OfferQuery], list[Offer]]


PAGE_FORMATS: dict[OfferSource, ResultPageFormat] = {
    "autoscout24": ResultPageFormat(autoscout24.build_search_url, autoscout24.parse_result_page),
    "kleinanzeigen": ResultPageFormat(
        kleinanzeigen.build_search_url, kleinanzeigen.parse_result_page
    ),
}


class PortalSearch:
    """Queries the enabled sources for one price check. It skips a source that has failed."""

    def __init__(self, resources: Resources) -> None:
        self.http_client = resources.http_client
        self.sources = list(resources.settings.offer_sources)

    async def fetch_offers(self, query: OfferQuery) -> list[Offer]:
        pages = await asyncio.gather(
            *(self.fetch_source_offers(source, query) for source in self.sources)
        )
        return [offer for page in pages for offer in page]

    async def fetch_source_offers(self, source: OfferSource, query: OfferQuery) -> list[Offer]:
        page_format = PAGE_FORMATS[source]
        url = page_format.build_url(query)
        try:
            page = await fetch_page(self.http_client, url, SEARCH_TIMEOUT_SECONDS)
        except PageFetchError as error:
            logger.warning("The search of source=%s failed: %s", source, error)
            self.sources.remove(source)
            return []
        return await asyncio.to_thread(page_format.parse_page, page.html, query)
