"""The listing portals. Only the hosts of READABLE_PORTALS are ever fetched."""

import re
from dataclasses import dataclass


@dataclass(frozen=True)
class Portal:
    name: str
    domain: str
    country: str | None
    # Searched in the URL's path; group 1 is the listing's id. None if the portal refuses servers.
    detail_pattern: str | None = None
    currency: str = "EUR"
    extra_hosts: tuple[str, ...] = ()
    # The query parameter that holds the id in a short link, which redirects to the detail path.
    id_parameter: str | None = None

    @property
    def hosts(self) -> tuple[str, ...]:
        return (self.domain, f"www.{self.domain}", f"m.{self.domain}", *self.extra_hosts)

    def find_listing_id(self, path: str) -> str | None:
        match = re.search(self.detail_pattern, path, re.IGNORECASE) if self.detail_pattern else None
        return match[1].lower() if match else None


AUTOSCOUT24 = "AutoScout24"
KLEINANZEIGEN = "Kleinanzeigen"
WILLHABEN = "willhaben"

UUID = r"([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})"
AUTOSCOUT24_PATH = (
    rf"/(?:angebote|offers|aanbod|offres|annunci|anuncios|smyle/details)/[^/]*?{UUID}"
)
AUTOUNCLE_PATH = r"/d/(\d+)"
MARKTPLAATS_PATH = r"/v/auto-?s/[^/]+/([am]\d+)"
OTOMOTO_PATH = r"/(?:oferta|anunt|anuncio)/[^/]*ID(\w+)\.html"

READABLE_PORTALS = (
    Portal(AUTOSCOUT24, "autoscout24.de", "DE", AUTOSCOUT24_PATH),
    Portal(AUTOSCOUT24, "autoscout24.at", "AT", AUTOSCOUT24_PATH),
    Portal(AUTOSCOUT24, "autoscout24.be", "BE", AUTOSCOUT24_PATH),
    Portal(AUTOSCOUT24, "autoscout24.com", None, AUTOSCOUT24_PATH),
    Portal(AUTOSCOUT24, "autoscout24.es", "ES", AUTOSCOUT24_PATH),
    Portal(AUTOSCOUT24, "autoscout24.fr", "FR", AUTOSCOUT24_PATH),
    Portal(AUTOSCOUT24, "autoscout24.it", "IT", AUTOSCOUT24_PATH),
    Portal(AUTOSCOUT24, "autoscout24.lu", "LU", AUTOSCOUT24_PATH),
    Portal(AUTOSCOUT24, "autoscout24.nl", "NL", AUTOSCOUT24_PATH),
    Portal(
        KLEINANZEIGEN,
        "kleinanzeigen.de",
        "DE",
        # 216 is the category of cars; a short link has no slug and no category.
        r"^/s-anzeige/(?:[^/]+/)?(\d+)(?:-216(?:-\d+)?)?/?$",
        extra_hosts=("ebay-kleinanzeigen.de", "www.ebay-kleinanzeigen.de"),
    ),
    Portal(
        WILLHABEN,
        "willhaben.at",
        "AT",
        r"/gebrauchtwagen/d/auto/(?:[^/]*-)?(\d+)/?$",
        id_parameter="adId",
    ),
    Portal("Autohero", "autohero.com", None, rf"/id/{UUID}"),
    Portal("pkw.de", "pkw.de", "DE", r"/fahrzeuge/details/(\w+)", extra_hosts=("suche.pkw.de",)),
    Portal("AutoUncle", "autouncle.de", "DE", AUTOUNCLE_PATH),
    Portal("AutoUncle", "autouncle.at", "AT", AUTOUNCLE_PATH),
    Portal("AutoUncle", "autouncle.ch", "CH", AUTOUNCLE_PATH, "CHF"),
    Portal("Autobörse", "autoboerse.de", "DE", r"^/fahrzeugsuche/[^/]+/([\w-]+)/?$"),
    Portal("MeinAuto", "meinauto.de", "DE", r"/fahrzeugsuche/detail/([\w-]+)"),
    Portal("instamotion", "instamotion.com", "DE", r"/auto/([\w-]+)/[^/]+"),
    Portal("Carwow", "carwow.de", "DE", r"/deals/([0-9a-f]+)", extra_hosts=("angebote.carwow.de",)),
    Portal("Quoka", "quoka.de", "DE", r"/automarkt/.*anzeige/[^/]+/(\w+)\.html"),
    Portal("markt.de", "markt.de", "DE", r"/a/(\w+)/?$"),
    Portal("auto.de", "auto.de", "DE", rf"/search/vehicle/{UUID}"),
    Portal("eBay", "ebay.de", "DE", r"^/itm/(?:[^/]+/)?(\d+)"),
    Portal("autolina", "autolina.ch", "CH", r"/(?:auto|voiture|car)/[^/]+/(\d+)", "CHF"),
    Portal("Marktplaats", "marktplaats.nl", "NL", MARKTPLAATS_PATH),
    Portal("2dehands", "2dehands.be", "BE", MARKTPLAATS_PATH),
    Portal("2ememain", "2ememain.be", "BE", MARKTPLAATS_PATH),
    Portal("viaBOVAG", "viabovag.nl", "NL", r"^/auto/aanbod/([^/]+)"),
    Portal("Luxauto", "luxauto.lu", "LU", r"/(?:voiture|auto|car|carro)/[^/]*-(\d{6,})/?$"),
    Portal("automobile.it", "automobile.it", "IT", r"^/[^/]+/(\d{6,})/?$"),
    Portal("Otomoto", "otomoto.pl", "PL", OTOMOTO_PATH, "PLN"),
    Portal("Autovit", "autovit.ro", "RO", OTOMOTO_PATH),
    Portal("Standvirtual", "standvirtual.com", "PT", OTOMOTO_PATH),
    Portal("Autocasión", "autocasion.com", "ES", r"^/coches-[^/]+/[^/]+/[^/]*ref(\d+)"),
    Portal("Bilbasen", "bilbasen.dk", "DK", r"^/brugt/bil/[^/]+/[^/]+/[^/]+/(\d+)", "DKK"),
    Portal("Bytbil", "bytbil.com", "SE", r"/personbil-[^/]*-(\d+)/?$", "SEK"),
)

REFUSING_PORTALS = (
    Portal("mobile.de", "mobile.de", "DE"),
    Portal("AutoScout24.ch", "autoscout24.ch", "CH", currency="CHF"),
    Portal("Facebook", "facebook.com", None),
    Portal("tutti.ch", "tutti.ch", "CH", currency="CHF"),
    Portal("Ricardo", "ricardo.ch", "CH", currency="CHF"),
    Portal("Comparis", "comparis.ch", "CH", currency="CHF"),
    Portal("AutoTrack", "autotrack.nl", "NL"),
    Portal("leboncoin", "leboncoin.fr", "FR"),
    Portal("La Centrale", "lacentrale.fr", "FR"),
    Portal("Subito", "subito.it", "IT"),
    Portal("coches.net", "coches.net", "ES"),
)

PORTAL_BY_HOST = {host: portal for portal in READABLE_PORTALS for host in portal.hosts}
READABLE_HOSTS = frozenset(PORTAL_BY_HOST)


def find_portal(host: str) -> Portal | None:
    """A refusing portal is never fetched, so any of its subdomains identifies it."""
    refusing_portals = (
        portal for portal in REFUSING_PORTALS if f".{host}".endswith(f".{portal.domain}")
    )
    return PORTAL_BY_HOST.get(host) or next(refusing_portals, None)
