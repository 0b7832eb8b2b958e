import json
from html import escape

import pytest

from dev.stand_ins.portals import pages
from dev.stand_ins.portals.cars import SAMPLE_CAR, SampleCar
from dev.stand_ins.portals.stand_in import SAMPLE_LINKS
from radstand.listings.parser import parse_listing

AUTOSCOUT24_URL = SAMPLE_LINKS["expensive"]
KLEINANZEIGEN_URL = "https://www.kleinanzeigen.de/s-anzeige/golf/123456-216-99"
WILLHABEN_URL = "https://www.willhaben.at/iad/gebrauchtwagen/d/auto/golf-123456/"
AUTOLINA_URL = "https://www.autolina.ch/auto/vw-golf/123456"

AUTOSCOUT24_PAGE = pages.render_autoscout24_listing(SAMPLE_CAR)
KLEINANZEIGEN_PAGE = pages.render_kleinanzeigen_listing(SAMPLE_CAR)


def render_astro_page():
    values = {
        "Marke": "Volkswagen",
        "Modell": "Golf",
        "Kilometerstand": "84.200 km",
        "Erstzulassung": "Mai 2017",
        "Leistung": "125 PS",
    }
    attributes = [
        [0, {"localizedName": [0, name], "localizedValue": [0, value]}]
        for name, value in values.items()
    ]
    price = {"amount": [0, 12000], "type": [0, "FIXED"]}
    props = {"data": [0, {"price": [0, price], "localizedAttributes": [1, attributes]}]}
    return f'<astro-island props="{escape(json.dumps(props))}"></astro-island>'


def render_open_graph_page(price_text="Preis: CHF 12'000", power_text="125 PS"):
    description = (
        f"Neupreis: CHF 31'000, Kilometer: 84'200 km, Leistung: {power_text}, {price_text}, "
        "Erstzulassung: 16.05.2017"
    )
    return (
        '<meta property="og:title" content="VW GOLF 1.4 TSI gebraucht">'
        f'<meta property="og:description" content="{description}">'
    )


@pytest.mark.parametrize(
    ("url", "html"),
    [
        pytest.param(AUTOSCOUT24_URL, AUTOSCOUT24_PAGE, id="autoscout24 beside a net price"),
        pytest.param(KLEINANZEIGEN_URL, KLEINANZEIGEN_PAGE, id="kleinanzeigen classic"),
        pytest.param(KLEINANZEIGEN_URL, render_astro_page(), id="kleinanzeigen astro"),
        pytest.param(WILLHABEN_URL, pages.render_willhaben_listing(SAMPLE_CAR), id="willhaben"),
        pytest.param(AUTOLINA_URL, render_open_graph_page(), id="open graph"),
    ],
)
def test_reads_price_year_mileage_and_power(url, html):
    listing = parse_listing(url, html)

    facts = (listing.asking_price_cents, listing.year, listing.mileage_km, listing.power_kw)
    assert facts == (1_200_000, 2017, 84_200, 92)


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [('"onRequestOnly": false', '"onRequestOnly": true'), ('"Active"', '"Inactive"')],
)
def test_autoscout24_flags_override_the_price_in_json_ld(old_text, new_text):
    json_ld = pages.render_json_ld(pages.build_json_ld_car(SAMPLE_CAR))
    html = json_ld + AUTOSCOUT24_PAGE.replace(old_text, new_text)

    assert parse_listing(AUTOSCOUT24_URL, html) is None


def test_ignores_a_monthly_rate_in_the_title():
    html = pages.render_autoscout24_listing(SampleCar(version="Navi mtl.149.-"))

    assert parse_listing(AUTOSCOUT24_URL, html).asking_price_cents == 1_200_000


def test_ignores_the_prices_of_neighbouring_adverts():
    html = pages.render_kleinanzeigen_results([SampleCar(price_euros=4500)]) + KLEINANZEIGEN_PAGE

    assert parse_listing(KLEINANZEIGEN_URL, html).asking_price_cents == 1_200_000


def test_vb_after_an_amount_marks_the_price_as_negotiable():
    assert parse_listing(KLEINANZEIGEN_URL, KLEINANZEIGEN_PAGE).is_negotiable


def test_vb_without_an_amount_is_unreadable():
    assert parse_listing(KLEINANZEIGEN_URL, KLEINANZEIGEN_PAGE.replace("12.000 € ", "")) is None


@pytest.mark.parametrize("flag", ["showDeletedVeil", "adExpired", "isWantedAdType"])
def test_a_kleinanzeigen_page_flagged_as_not_for_sale_is_unreadable(flag):
    html = f"<script>init({{{flag}: true}})</script>{KLEINANZEIGEN_PAGE}"

    assert parse_listing(KLEINANZEIGEN_URL, html) is None


@pytest.mark.parametrize(
    "car",
    [
        pytest.param(SampleCar(price_euros=1), id="placeholder"),
        pytest.param(SampleCar(price_euros=299, version="Leasing"), id="leasing rate"),
        pytest.param(SampleCar(price_euros=3000, version="Leasingübernahme"), id="lease transfer"),
        pytest.param(SampleCar(version="12.000 € netto"), id="net price"),
        pytest.param(SampleCar(version="gesucht"), id="buy request"),
    ],
)
def test_a_price_field_without_a_cash_price_is_unreadable(car):
    assert parse_listing(KLEINANZEIGEN_URL, pages.render_kleinanzeigen_listing(car)) is None


def test_a_seller_who_seeks_a_new_owner_is_not_a_buy_request():
    html = pages.render_kleinanzeigen_listing(SampleCar(version="neuer Besitzer gesucht"))

    assert parse_listing(KLEINANZEIGEN_URL, html).asking_price_cents == 1_200_000


def test_a_small_amount_for_a_new_car_is_a_leasing_rate():
    html = pages.render_autoscout24_listing(SampleCar(price_euros=299, mileage_km=10))

    assert parse_listing(AUTOSCOUT24_URL, html.replace('"2017-05-01"', "null")) is None


def test_a_catch_all_model_is_replaced_by_the_model_in_the_title():
    html = KLEINANZEIGEN_PAGE.replace(">Golf<", ">Weitere VW<")

    assert parse_listing(KLEINANZEIGEN_URL, html).model == "Golf"


def test_open_graph_gives_the_currency():
    html = render_open_graph_page(price_text="Preis: 12.000 €")

    assert parse_listing(AUTOLINA_URL, html).currency == "EUR"


def test_zero_horsepower_is_unknown_power():
    assert parse_listing(AUTOLINA_URL, render_open_graph_page(power_text="0 PS")).power_kw is None


@pytest.mark.parametrize("price_text", ["CHF 12'000", "Preis: CHF 349 pro Monat", "Preis: VB"])
def test_open_graph_without_a_labelled_cash_price_is_unreadable(price_text):
    assert parse_listing(AUTOLINA_URL, render_open_graph_page(price_text)) is None


@pytest.mark.parametrize("url", [AUTOSCOUT24_URL, KLEINANZEIGEN_URL, WILLHABEN_URL, AUTOLINA_URL])
@pytest.mark.parametrize(
    "html",
    [
        pytest.param("", id="empty"),
        pytest.param("\x00\ud800", id="binary"),
        pytest.param("<h1>Zugriff verweigert</h1>", id="bot protection"),
        pytest.param(pages.render_json_ld(0).replace("0", "[" * 600 + "]" * 600), id="deep JSON"),
        pytest.param(AUTOSCOUT24_PAGE[:200], id="truncated"),
        pytest.param(pages.render_next_page({"listingDetails": [1]}), id="changed structure"),
        pytest.param(pages.render_autoscout24_results([SAMPLE_CAR]), id="result page"),
    ],
)
def test_another_page_under_a_detail_url_is_not_a_listing(url, html):
    assert parse_listing(url, html) is None
