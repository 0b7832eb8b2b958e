"""Reads HTML and the JSON embedded in it. Missing or malformed content gives an empty value."""

import json
from typing import Any

import lxml.html
from lxml.etree import ParserError
from lxml.html import HtmlElement


def parse_html(html: str) -> HtmlElement:
    # lxml rejects a str with an XML encoding declaration, and a parser is not thread-safe.
    parser = lxml.html.HTMLParser(encoding="utf-8")
    try:
        return lxml.html.document_fromstring(html.encode(errors="replace"), parser)
    except ParserError:
        return lxml.html.Element("html")


def parse_json(text: str) -> Any:
    try:
        # Portals leave raw line breaks inside strings.
        return json.loads(text, strict=False)
    except (ValueError, RecursionError):
        return None


def get_value(data: Any, path: str) -> Any:
    """Return the value at a dotted path. A list along the path stands for its first item."""
    for key in path.split("."):
        data = get_first_item(data)
        data = data.get(key) if isinstance(data, dict) else None
    return data


def get_first_item(value: Any) -> Any:
    return next(iter(value), None) if isinstance(value, list) else value


def get_items(data: Any, path: str) -> list[Any]:
    value = get_value(data, path)
    if value is None:
        return []
    return value if isinstance(value, list) else [value]


def get_text(data: Any, path: str) -> str:
    value = get_first_item(get_value(data, path))
    return str(value) if isinstance(value, str | int | float) else ""


def select_text(element: HtmlElement, xpath: str) -> str:
    """Return the text of the first match, with its white space collapsed."""
    return " ".join(element.xpath(f"string({xpath})").split())


def get_text_lines(element: HtmlElement) -> list[str]:
    texts = element.xpath(".//text()[not(parent::script or parent::style)]")
    return [" ".join(text.split()) for text in texts if text.strip()]


def get_page_props(document: HtmlElement) -> Any:
    """Return the data of a Next.js page."""
    script = document.xpath("string(//script[@id='__NEXT_DATA__'])")
    return get_value(parse_json(script), "props.pageProps")
