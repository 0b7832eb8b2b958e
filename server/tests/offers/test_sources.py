import pytest

from dev.stand_ins.portals.cars import SAMPLE_CAR, SampleCar
from dev.stand_ins.portals.pages import render_autoscout24_results, render_kleinanzeigen_results
from radstand.offers import autoscout24, kleinanzeigen
from radstand.offers.queries import OfferQuery, build_queries
from radstand.offers.sources import PortalSearch
from tests.offers.support import build_golf_listing

QUERY = build_queries(build_golf_listing())[0]
KLEINANZEIGEN_PAGE = render_kleinanzeigen_results([SAMPLE_CAR])


def test_autoscout24_url_filters_by_facts_and_not_by_price():
    assert autoscout24.build_search_url(QUERY) == (
        "https://www.autoscout24.de/lst/volkswagen/golf?atype=C&cy=D&damaged_listing=exclude"
        "&sort=standard&fregfrom=2016&fregto=2018&kmfrom=56000&kmto=104000"
        "&powerfrom=85&powerto=115&fuel=B&gear=M"
    )


def test_kleinanzeigen_url_filters_by_facts_and_not_by_price():
    assert kleinanzeigen.build_search_url(QUERY) == (
        "https://www.kleinanzeigen.de/s-autos/volkswagen/golf/k0c216+autos.ez_i:2016%2C2018"
        "+autos.fuel_s:benzin+autos.km_i:56000%2C104000+autos.marke_s:volkswagen"
        "+autos.power_i:116%2C156+autos.schaden_s:nein+autos.shift_s:manuell"
    )


@pytest.mark.parametrize("make", ["DS", "DS Automobiles"])
@pytest.mark.parametrize(
    ("source", "expected_path"),
    [(autoscout24, "/lst/ds-automobiles/"), (kleinanzeigen, "/s-autos/ds/")],
)
def test_url_has_the_portals_own_name_of_the_make(make, source, expected_path):
    assert expected_path in source.build_search_url(OfferQuery(make, "DS 7"))


def test_autoscout24_card_gives_price_year_mileage_and_power():
    [offer] = autoscout24.parse_result_page(render_autoscout24_results([SAMPLE_CAR]), QUERY)

    facts = (offer.price_cents, offer.year, offer.mileage_km, offer.power_kw)
    assert facts == (1_200_000, 2017, 84_200, 92)


def test_kleinanzeigen_card_reads_the_power_from_the_title():
    html = render_kleinanzeigen_results([SampleCar(version="7 300 PS")])

    [offer] = kleinanzeigen.parse_result_page(html, QUERY)

    assert offer.power_kw == 221


def test_kleinanzeigen_card_ignores_the_former_price():
    html = KLEINANZEIGEN_PAGE.replace("</p>", "</p><p>12.900 €</p>")

    [offer] = kleinanzeigen.parse_result_page(html, QUERY)

    assert offer.price_cents == 1_200_000


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [
        ("12.000 € VB", "VB"),
        ("12.000 € VB", "1 €"),
        ("</p>", "</p><span>Gesuch</span>"),
        ("/s-anzeige/", "https://example.com/"),
        ("/s-anzeige/", "//[broken/"),
    ],
)
def test_kleinanzeigen_skips_an_unusable_card(old_text, new_text):
    html = KLEINANZEIGEN_PAGE.replace(old_text, new_text)

    assert kleinanzeigen.parse_result_page(html, QUERY) == []


@pytest.mark.parametrize(
    ("version", "expected_is_damaged"),
    [
        ("Schlachter", True),
        ("Motorschaden", True),
        ("UNFALL", True),
        ("Getriebedefekt", True),
        ("springt nicht an", True),
        ("unfallbeschädigt", True),
        ("Steuerkette gerissen", True),
        ("nicht beschädigt", False),
        ("ohne Probleme", False),
        ("unfallfrei", False),
        ("unfall- und schadenfrei", False),
        ("unfall- u. schadenfrei", False),
        ("keine bekannten Schäden", False),
        ("kein Unfall", False),
    ],
)
def test_kleinanzeigen_reads_damage_from_the_title(version, expected_is_damaged):
    html = render_kleinanzeigen_results([SampleCar(version=version)])

    [offer] = kleinanzeigen.parse_result_page(html, QUERY)

    assert offer.is_damaged is expected_is_damaged


async def test_search_queries_only_the_enabled_sources(resources, stand_ins):
    resources.settings.offer_sources = ["kleinanzeigen"]

    await PortalSearch(resources).fetch_offers(QUERY)

    hosts = [request.url.host for request in stand_ins["portals"].requests]
    assert hosts == ["www.kleinanzeigen.de"]


async def test_search_does_not_query_a_source_again_after_a_refusal(resources, stand_ins):
    stand_ins["portals"].failure_status_code = 403
    search = PortalSearch(resources)

    await search.fetch_offers(QUERY)
    await search.fetch_offers(QUERY)

    assert len(stand_ins["portals"].requests) == 2
