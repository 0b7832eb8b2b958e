import pytest

from dev.stand_ins.portals.cars import SAMPLE_CAR, SampleCar
from dev.stand_ins.portals.pages import build_json_ld_car, render_json_ld
from radstand.listings.parser import parse_listing

LISTING_URL = "https://www.marktplaats.nl/v/auto-s/volkswagen/m123456-golf"
CAR = build_json_ld_car(SAMPLE_CAR)
OFFER = CAR["offers"]
UNPRICED_CAR = {key: value for key, value in CAR.items() if key != "offers"}
OTHER_CAR = build_json_ld_car(SampleCar(price_euros=4500, model="Polo"))
MONTHLY_RATE = {"@type": "UnitPriceSpecification", "price": 1999, "unitCode": "MON"}
NET_PRICE = {"price": 10084, "valueAddedTaxIncluded": False}

READABLE_VARIANTS = {
    "top level": CAR,
    "graph": {"@graph": [{"@type": "Organization"}, CAR | {"@type": ["Product", "Vehicle"]}]},
    "item offered": {"@type": "Product", "offers": OFFER | {"itemOffered": UNPRICED_CAR}},
    "offer at the top": OFFER | {"itemOffered": UNPRICED_CAR},
    "repeated node": [CAR, CAR],
    "product beside its car": [{"@type": "Product", "offers": OFFER}, UNPRICED_CAR],
    "similar car": CAR | {"isSimilarTo": OTHER_CAR},
    "upper-case keys": {key.upper(): value for key, value in CAR.items()},
    "strings": CAR | {"offers": {"price": "12000.00"}, "mileageFromOdometer": "84 200 KMT"},
    "rate and net price first": CAR
    | {"offers": {"priceSpecification": [MONTHLY_RATE, NET_PRICE, {"price": 12000}]}},
    "labelled description": {
        "@type": "Product",
        "name": "Gepflegter VW Golf 7",
        "description": "Erstzulassung: 05/2017\nKilometerstand: 84.200 km",
        "offers": OFFER,
    },
}
UNREADABLE_VARIANTS = {
    "two cars": [CAR, OTHER_CAR],
    "item list": {"@type": "ItemList", "itemListElement": [{"item": CAR}]},
    "aggregate offer": CAR | {"offers": OFFER | {"@type": "AggregateOffer"}},
    "sold": CAR | {"offers": OFFER | {"availability": "https://schema.org/SoldOut"}},
    "leasing": CAR | {"offers": {"price": 1999, "priceSpecification": MONTHLY_RATE}},
    "net price": CAR | {"offers": {"priceSpecification": NET_PRICE}},
    "bid": CAR | {"offers": OFFER | {"price": 0}},
    "spare part": {"@type": "Product", "name": "VW Golf Felgen", "offers": OFFER},
    "unpriced car beside another": [UNPRICED_CAR, OTHER_CAR],
}


@pytest.mark.parametrize("variant", READABLE_VARIANTS)
def test_reads_one_vehicle(variant):
    listing = parse_listing(LISTING_URL, render_json_ld(READABLE_VARIANTS[variant]))

    facts = (listing.asking_price_cents, listing.model, listing.year, listing.mileage_km)
    assert facts == (1_200_000, "Golf", 2017, 84_200)


@pytest.mark.parametrize("variant", UNREADABLE_VARIANTS)
def test_rejects_anything_but_one_vehicle_with_a_cash_price(variant):
    assert parse_listing(LISTING_URL, render_json_ld(UNREADABLE_VARIANTS[variant])) is None


def test_accepts_a_raw_line_break_in_a_string():
    html = render_json_ld(CAR).replace("Golf 1.4", "Golf\n1.4")

    assert parse_listing(LISTING_URL, html).title == "Volkswagen Golf 1.4 TSI (Sample)"


def test_reads_the_currency_of_the_offer():
    html = render_json_ld(build_json_ld_car(SAMPLE_CAR, "CHF"))

    assert parse_listing(LISTING_URL, html).currency == "CHF"
