from radstand.listings.schemas import Listing
from radstand.offers.schemas import Offer

GOLF = {
    "make": "Volkswagen",
    "model": "Golf",
    "title": "VW Golf",
    "year": 2017,
    "mileage_km": 80_000,
    "power_kw": 100,
    "fuel_type": "petrol",
    "gearbox": "manual",
    "is_damaged": False,
    "portal_name": "Kleinanzeigen",
}
LISTING_URL = "https://www.kleinanzeigen.de/s-anzeige/golf/123456-216-99"


def build_golf_listing(**overrides):
    fields = {
        "asking_price_cents": 1_200_000,
        "currency": "EUR",
        "is_negotiable": False,
        "url": LISTING_URL,
        "country": "DE",
    }
    return Listing(**GOLF | fields | overrides)


def build_golf_offer(price_euros=10_000, **overrides):
    fields = {"price_cents": price_euros * 100, "url": "https://www.kleinanzeigen.de/s-anzeige/7"}
    return Offer(**GOLF | fields | overrides)
