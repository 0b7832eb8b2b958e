from urllib.parse import quote

import pytest

from radstand.listings.links import find_link, inspect_text
from radstand.listings.portals import READABLE_PORTALS

UUID = "0a1b2c3d-0000-4000-8000-00000000abcd"
LISTING_URL = "https://www.kleinanzeigen.de/s-anzeige/golf/123456-216-99"
DETAIL_LINKS = [
    f"autoscout24.de/angebote/vw-golf-{UUID}",
    f"autoscout24.at/angebote/vw-golf-{UUID}",
    f"autoscout24.be/nl/aanbod/vw-golf-{UUID}",
    f"autoscout24.com/offers/{UUID}",
    f"autoscout24.es/anuncios/vw-golf-{UUID}",
    f"autoscout24.fr/offres/vw-golf-{UUID}",
    f"autoscout24.it/annunci/vw-golf-{UUID}",
    f"autoscout24.lu/offres/vw-golf-{UUID}",
    f"autoscout24.nl/aanbod/vw-golf-{UUID}",
    "kleinanzeigen.de/s-anzeige/golf/123456-216-99",
    "willhaben.at/iad/gebrauchtwagen/d/auto/vw-golf-7-123456/",
    f"autohero.com/de/vw-golf/id/{UUID}/",
    "suche.pkw.de/fahrzeuge/details/123456",
    "autouncle.de/de/d/123456-vw-golf",
    "autouncle.at/de-at/d/123456-vw-golf",
    "autouncle.ch/de-ch/d/123456-vw-golf",
    "autoboerse.de/fahrzeugsuche/vw-golf/aB3x",
    "meinauto.de/fahrzeugsuche/detail/123456",
    "instamotion.com/de/auto/123456/vw-golf",
    "angebote.carwow.de/deals/0af3",
    "quoka.de/anzeigen/auto-motorrad/automarkt/anzeige/vw-golf/12ab.html",
    "markt.de/vw-golf/a/12ab/",
    f"auto.de/search/vehicle/{UUID}",
    "ebay.de/itm/123456",
    "autolina.ch/auto/vw-golf/123456",
    "marktplaats.nl/v/auto-s/volkswagen/m123456-golf",
    "2dehands.be/v/auto-s/volkswagen/m123456-golf",
    "2ememain.be/v/autos/volkswagen/m123456-golf",
    "viabovag.nl/auto/aanbod/vw-golf-ab12",
    "luxauto.lu/fr/voiture/vw-golf-2017-1234567",
    "automobile.it/roma-vw-golf/123456789",
    "otomoto.pl/osobowe/oferta/vw-golf-ID6Hab1.html",
    "autovit.ro/autoturisme/anunt/vw-golf-ID6Hab1.html",
    "standvirtual.com/carros/anuncio/vw-golf-ID6Hab1.html",
    "autocasion.com/coches-segunda-mano/vw-golf/golf-tsi-ref123456",
    "bilbasen.dk/brugt/bil/vw/golf/14-tsi/123456",
    "bytbil.com/skane-lan/personbil-golf-1-123456",
]


def test_each_of_the_37_readable_portals_recognizes_its_detail_link():
    links = [find_link(text) for text in DETAIL_LINKS]

    assert [link.portal for link in links if link.listing_id] == list(READABLE_PORTALS)
    assert len(READABLE_PORTALS) == 37


@pytest.mark.parametrize(
    "text",
    [
        f"Schau mal, was ich gefunden habe: {LISTING_URL}.",
        f"Golf ({LISTING_URL})",
        f"\u200e{LISTING_URL}\u200e",
        f"{LISTING_URL}👍",
        f"{LISTING_URL}?utm_source=share&utm_medium=app#photos",
        "www.kleinanzeigen.de/s-anzeige/golf/123456-216-99",
        "HTTP://WWW.Kleinanzeigen.de/s-anzeige/golf/123456-216-99",
        f"{LISTING_URL},was meinst du?",
        f"_{LISTING_URL}_",
        f"[{LISTING_URL}]({LISTING_URL})",
        f"{LISTING_URL}{LISTING_URL}",
        f"https://example.com/url?sa=t&url={LISTING_URL}&ved=2",
        f"https://l.facebook.com/l.php?u={quote(LISTING_URL, safe='')}&h=AT0",
        f"Hol dir die App: https://example.com/app\n{LISTING_URL}",
    ],
)
def test_find_link_extracts_the_clean_url_from_share_text(text):
    assert find_link(text).url == LISTING_URL


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [
        ("https://suchen.mobile.de/fahrzeuge/details.html?id=123456789", "refused"),
        ("https://link.mobile.de/aB3x", "refused"),
        ("https://de-de.facebook.com/marketplace/item/1/", "refused"),
        ("https://www.willhaben.at/iad/object?adId=123456", "readable"),
        (f"https://m.autoscout24.de/angebote/{UUID}", "readable"),
        ("https://www.autoscout24.de/lst/bmw/320", "not_a_listing"),
        ("https://www.kleinanzeigen.de/s-anzeige/felgen/123456-223-99", "not_a_listing"),
        ("https://www.kleinanzeigen.de.example.com/s-anzeige/golf/1-216-9", "unknown_portal"),
        ("https://www.kleinanzeigen.de@example.com/s-anzeige/golf/1-216-9", "unknown_portal"),
        ("https://[broken", "unknown_portal"),
        ("https://xn--/", "unknown_portal"),
        ("VW Golf, gesehen auf mobile.de", "no_link"),
    ],
)
def test_inspect_text_classifies_the_link(text, expected_status):
    assert inspect_text(text).status == expected_status


async def test_inspect_link_names_a_refusing_portal_without_a_fetch(client, stand_ins):
    response = await client.post("/listings/inspect-link", json={"text": "link.mobile.de/aB3x"})

    assert response.json() == {"status": "refused", "portalName": "mobile.de"}
    assert not stand_ins["portals"].requests
