import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.stand_ins.portals import pages
from dev.stand_ins.portals.cars import SAMPLE_CAR
from radstand.listings.parser import parse_listing
from radstand.offers import autoscout24, kleinanzeigen
from radstand.offers.queries import OfferQuery

# A JSON scalar, or the text of an HTML element.
VALUE_PATTERN = re.compile(r'(?<=": )(?:"[^"]*"|\w+)|(?<=\[)"[^"]*"|(?<=>)[^<{]+')
REPLACEMENTS = st.text(max_size=10) | st.sampled_from(
    ["null", "[[]]", "{}", "true", "-1", "1e999", "NaN", "9" * 5000, r'"\ud800\u0000"', '"٣²"']
)


def mutate_page(html, data):
    match = data.draw(st.sampled_from(list(VALUE_PATTERN.finditer(html))))
    return html[: match.start()] + data.draw(REPLACEMENTS) + html[match.end() :]


@pytest.mark.parametrize(
    ("url", "render_page"),
    [
        (
            "autoscout24.de/angebote/0a1b2c3d-0000-4000-8000-00000000abcd",
            pages.render_autoscout24_listing,
        ),
        ("kleinanzeigen.de/s-anzeige/1", pages.render_kleinanzeigen_listing),
        ("willhaben.at/iad/gebrauchtwagen/d/auto/golf-1", pages.render_willhaben_listing),
        ("autouncle.de/de/d/1", lambda car: pages.render_json_ld(pages.build_json_ld_car(car))),
    ],
)
@given(data=st.data())
def test_mutated_detail_page_gives_printable_names_or_none(url, render_page, data):
    listing = parse_listing(url, mutate_page(render_page(SAMPLE_CAR), data))

    assert listing is None or f"{listing.make}{listing.model}{listing.title}".isprintable()


@pytest.mark.parametrize(
    ("source", "render_page"),
    [
        (autoscout24, pages.render_autoscout24_results),
        (kleinanzeigen, pages.render_kleinanzeigen_results),
    ],
)
@given(data=st.data())
def test_mutated_result_page_gives_only_plausible_prices(source, render_page, data):
    html = mutate_page(render_page([SAMPLE_CAR]), data)

    offers = source.parse_result_page(html, OfferQuery("Volkswagen", "Golf"))

    assert all(10_000 <= offer.price_cents <= 1_000_000_000 for offer in offers)
