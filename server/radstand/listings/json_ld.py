"""Reads a page whose JSON-LD describes exactly one vehicle."""

import html
import re
from collections import ChainMap
from typing import Any

from lxml.html import HtmlElement

from radstand.listings.documents import get_items, get_text, get_value, parse_json
from radstand.listings.draft import ListingDraft
from radstand.listings.errors import NotForSaleError
from radstand.listings.labelled_text import read_labelled_text
from radstand.listings.quantities import parse_json_number

Node = dict[str, Any]

VEHICLE_TYPES = {"car", "vehicle"}
DATE_KEYS = ("datevehiclefirstregistered", "productiondate", "vehiclemodeldate", "modeldate")
ENDED_PATTERN = re.compile(r"SoldOut|OutOfStock|Discontinued")
OTHER_PRICE_TYPE_PATTERN = re.compile(r"Lease|ListPrice|Strikethrough|MSRP|Installment|Downpayment")
PRICE_TYPE_KEYS = ("businessfunction", "pricetype", "pricecomponenttype")
PERIOD_KEYS = ("unitcode", "unittext", "billingduration", "billingincrement", "leaselength")


def lowercase_keys(value: Any) -> Any:
    if isinstance(value, dict):
        return {key.lower(): lowercase_keys(item) for key, item in value.items()}
    return [lowercase_keys(item) for item in value] if isinstance(value, list) else value


def get_nodes(data: Any, path: str) -> list[Node]:
    return [item for item in get_items(data, path) if isinstance(item, dict)]


def get_types(node: Node) -> set[str]:
    return {str(name).rsplit("/", 1)[-1].lower() for name in get_items(node, "@type")}


def find_product_nodes(value: Any) -> list[Node]:
    """Return the page's own products. Those in an ItemList or isSimilarTo are other adverts."""
    if isinstance(value, list):
        return [node for item in value for node in find_product_nodes(item)]
    if not isinstance(value, dict):
        return []
    if get_types(value) & {*VEHICLE_TYPES, "product"}:
        return [value | next(iter(get_nodes(value, "offers.itemoffered")), {})]
    if "offer" in get_types(value):
        return [node | {"offers": value} for node in find_product_nodes(value.get("itemoffered"))]
    return find_product_nodes([value.get("@graph"), value.get("mainentity")])


def count_distinct_texts(nodes: list[Node], path: str) -> int:
    return len({get_text(node, path) for node in nodes} - {""})


def find_vehicle_node(document: HtmlElement) -> Node | None:
    """Merge the nodes of a page that describes one car twice, as a Product and as a Car."""
    scripts = document.xpath("//script[@type='application/ld+json']/text()")
    try:
        nodes = find_product_nodes([lowercase_keys(parse_json(script)) for script in scripts])
    except RecursionError:
        return None
    vehicle_nodes = [node for node in nodes if get_types(node) & VEHICLE_TYPES]
    has_several_cars = (
        any(node != vehicle_nodes[0] for node in vehicle_nodes)
        or count_distinct_texts([node for node in nodes if node not in vehicle_nodes], "name") > 1
        or count_distinct_texts(nodes, "offers.price") > 1
    )
    node = dict(ChainMap(*vehicle_nodes, *nodes))
    return None if has_several_cars or not get_nodes(node, "offers") else node


def is_cash_price(price: Node) -> bool:
    return (
        bool(get_text(price, "price"))
        and "aggregateoffer" not in get_types(price)
        and not get_text(price, "valueaddedtaxincluded").lower().endswith("false")
        and not any(
            OTHER_PRICE_TYPE_PATTERN.search(get_text(price, key)) for key in PRICE_TYPE_KEYS
        )
        and not any(price.get(key) for key in PERIOD_KEYS)
    )


def list_prices(offer: Node) -> list[Node]:
    """Return the offer's own price first. A specification of the same amount qualifies it."""
    specifications = [offer | item for item in get_nodes(offer, "pricespecification")]
    amount = parse_json_number(get_text(offer, "price"))
    own_prices = [
        item for item in specifications if parse_json_number(get_text(item, "price")) == amount
    ]
    return (own_prices or [offer]) + specifications


def find_cash_price(node: Node) -> Node:
    prices = [price for offer in get_nodes(node, "offers") for price in list_prices(offer)]
    cash_price = next(filter(is_cash_price, prices), None)
    availability = get_text(cash_price, "availability")
    if cash_price is None or ENDED_PATTERN.search(availability):
        raise NotForSaleError(f"No cash price is on offer; availability={availability}")
    return cash_price


def get_name(node: Node, key: str) -> str:
    return html.unescape(get_text(node, key) or get_text(node, f"{key}.name"))


def format_quantities(node: Node, path: str) -> str:
    """Return texts and QuantitativeValue nodes as one text, such as "190 BHP 140 KWT"."""
    return " ".join(
        " ".join(get_text(item, key) for key in ("value", "unittext", "unitcode"))
        if isinstance(item, dict)
        else str(item)
        for item in get_items(node, path)
    )


def read_json_ld(document: HtmlElement) -> ListingDraft | None:
    node = find_vehicle_node(document)
    if node is None:
        return None
    cash_price = find_cash_price(node)
    labelled = read_labelled_text(get_name(node, "name"), get_text(node, "description"))
    dates = [*(get_text(node, key) for key in DATE_KEYS), labelled.first_registration]
    draft = ListingDraft(
        price=parse_json_number(get_text(cash_price, "price")),
        currency=get_text(cash_price, "pricecurrency"),
        make=get_name(node, "brand") or get_name(node, "manufacturer") or labelled.make,
        model=get_name(node, "model") or labelled.model,
        title=labelled.title,
        first_registration=next(filter(None, dates), ""),
        mileage=format_quantities(node, "mileagefromodometer") or labelled.mileage,
        power=format_quantities(node, "vehicleengine.enginepower") or labelled.power,
        fuel=get_name(node, "fueltype")
        or get_name(node, "vehicleengine.fueltype")
        or labelled.fuel,
        gearbox=get_name(node, "vehicletransmission") or labelled.gearbox,
        is_damaged="Damaged" in str(get_value(node | cash_price, "itemcondition")),
    )
    # A Product without a registration or mileage can be a spare part for the named car.
    is_vehicle = get_types(node) & VEHICLE_TYPES or draft.first_registration or draft.mileage
    return draft if is_vehicle else None
