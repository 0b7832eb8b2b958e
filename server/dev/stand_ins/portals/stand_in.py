import re
from dataclasses import replace
from uuid import UUID

import httpx

from dev.stand_ins.base import StandIn
from dev.stand_ins.portals import pages
from dev.stand_ins.portals.cars import SAMPLE_CAR, SampleCar, build_similar_cars
from radstand.listings.links import parse_link
from radstand.listings.portals import (
    AUTOSCOUT24,
    KLEINANZEIGEN,
    PORTAL_BY_HOST,
    READABLE_HOSTS,
    WILLHABEN,
)
from radstand.vehicle_names.words import format_name

SAMPLE_NAMES = ["expensive", "fair", "bargain", "suspicious", "ended", "popular"]
SAMPLE_LINKS = {
    name: f"https://www.autoscout24.de/angebote/sample-{name}-{UUID(int=listing_id)}"
    for listing_id, name in enumerate(SAMPLE_NAMES, 1)
}
# A search for this model gives POPULAR_OFFER_FACTOR times the usual number of offers.
POPULAR_MODEL = "Polo"
POPULAR_OFFER_FACTOR = 10
CARS_BY_LINK = {
    SAMPLE_LINKS["fair"]: SampleCar(price_euros=10_400),
    SAMPLE_LINKS["bargain"]: SampleCar(price_euros=8600),
    SAMPLE_LINKS["suspicious"]: SampleCar(price_euros=5500),
    SAMPLE_LINKS["popular"]: SampleCar(model=POPULAR_MODEL),
}
LISTING_RENDERERS = {
    AUTOSCOUT24: pages.render_autoscout24_listing,
    KLEINANZEIGEN: pages.render_kleinanzeigen_listing,
    WILLHABEN: pages.render_willhaben_listing,
}
SEARCH_PATH_PATTERN = re.compile(r"/(?:lst|s-autos)/([^/]+)/([^/]+)")
AUTOSCOUT24_FUELS = {"D": "Diesel", "E": "Elektro", "2,3": "Elektro/Benzin", "L": "LPG", "C": "CNG"}
KLEINANZEIGEN_OFFERS = slice(7, 11)


def find_range_center(url: httpx.URL, pattern: str, default: int) -> int:
    match = re.search(rf"(?:{pattern})(\d+)(?:&\w+to=|%2C)(\d+)", str(url))
    return (int(match[1]) + int(match[2])) // 2 if match else default


def build_searched_car(url: httpx.URL, make_slug: str, model_slug: str) -> SampleCar:
    """Return the car in the middle of the filters of either portal's search URL."""
    is_automatic = re.search("gear=A|shift_s:automatik", str(url))
    return SampleCar(
        make=format_name(make_slug.upper()),
        model=format_name(model_slug.upper().replace("-", " ")),
        year=find_range_center(url, "fregfrom=|ez_i:", SAMPLE_CAR.year),
        mileage_km=find_range_center(url, "kmfrom=|km_i:", SAMPLE_CAR.mileage_km),
        power_kw=find_range_center(url, "powerfrom=", SAMPLE_CAR.power_kw),
        fuel=AUTOSCOUT24_FUELS.get(url.params.get("fuel"), SAMPLE_CAR.fuel),
        gearbox="Automatik" if is_automatic else SAMPLE_CAR.gearbox,
    )


def build_offered_cars(searched_car: SampleCar) -> list[SampleCar]:
    copy_count = POPULAR_OFFER_FACTOR if searched_car.model == POPULAR_MODEL else 1
    return [
        replace(car, mileage_km=car.mileage_km + copy_index * 100)
        for copy_index in range(copy_count)
        for car in build_similar_cars(searched_car)
    ]


def render_page(url: httpx.URL) -> str | None:
    portal = PORTAL_BY_HOST[url.host]
    if parse_link(str(url)).listing_id:
        car = CARS_BY_LINK.get(str(url), SAMPLE_CAR)
        if render_listing := LISTING_RENDERERS.get(portal.name):
            return render_listing(car)
        return pages.render_json_ld(pages.build_json_ld_car(car, portal.currency))
    if match := SEARCH_PATH_PATTERN.match(url.path):
        cars = build_offered_cars(build_searched_car(url, match[1], match[2]))
        if portal.name == KLEINANZEIGEN:
            return pages.render_kleinanzeigen_results(cars[KLEINANZEIGEN_OFFERS])
        del cars[KLEINANZEIGEN_OFFERS]
        return pages.render_autoscout24_results(cars)
    return None


def build_html_response(html: str) -> httpx.Response:
    headers = {"Content-Type": "text/html; charset=utf-8"}
    return httpx.Response(200, headers=headers, stream=httpx.ByteStream(html.encode()))


class PortalsStandIn(StandIn):
    """Gives a sample listing for every detail link, and sample offers for every search."""

    hosts = READABLE_HOSTS

    def __init__(self) -> None:
        super().__init__()
        # Replaces the page of every URL that starts with the key.
        self.html_by_url_prefix: dict[str, str] = {}

    def build_response(self, request: httpx.Request) -> httpx.Response:
        url = str(request.url)
        for url_prefix, replacement_html in self.html_by_url_prefix.items():
            if url.startswith(url_prefix):
                return build_html_response(replacement_html)
        if url == SAMPLE_LINKS["ended"]:
            return httpx.Response(301, headers={"Location": "/lst/volkswagen/golf"})
        html = render_page(request.url)
        return build_html_response(html) if html else httpx.Response(404)
