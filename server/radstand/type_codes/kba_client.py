"""Reads the data set "FZ Hersteller Handelsnamen Kfz" from the KBA's ArcGIS feature service."""

from typing import Any

import httpx
import stamina
from pydantic import BaseModel, ConfigDict, Field

QUERY_URL = httpx.URL(
    "https://services-eu1.arcgis.com/U09msXRZoxesNntH/arcgis/rest/services"
    "/SP_HSN_TSN_92a1e/FeatureServer/0/query"
)
PAGE_SIZE = 500
MAX_ATTEMPTS = 3


class TypeCodeSourceError(Exception):
    """The service reported an error or returned an incomplete table."""


class SourceRow(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    hsn: str = Field(alias="Herstellerschluessel")
    tsn: str = Field(alias="Typschluessel")
    manufacturer: str = Field(alias="Herstellertext")
    trade_name: str | None = Field(alias="Handelsname")


@stamina.retry(on=httpx.HTTPError, attempts=MAX_ATTEMPTS)
async def send_query(client: httpx.AsyncClient, where: str, **options: str) -> dict[str, Any]:
    response = await client.get(QUERY_URL, params={"f": "json", "where": where, **options})
    body: dict[str, Any] = response.raise_for_status().json()
    # ArcGIS reports a failed query with HTTP 200.
    if "error" in body:
        raise TypeCodeSourceError(f"where={where!r} failed with error={body['error']}")
    return body


def build_edition_filter(edition_year: int) -> str:
    return f"Berichtszeitpunkt = '01.01.{edition_year}'"


async def fetch_row_count(client: httpx.AsyncClient, edition_year: int) -> int:
    body = await send_query(client, build_edition_filter(edition_year), returnCountOnly="true")
    return int(body["count"])


async def fetch_rows(client: httpx.AsyncClient, edition_year: int) -> list[SourceRow]:
    edition_filter = build_edition_filter(edition_year)
    id_body = await send_query(client, edition_filter, returnIdsOnly="true")
    object_ids = sorted(id_body["objectIds"])
    rows: list[SourceRow] = []
    for offset in range(0, len(object_ids), PAGE_SIZE):
        page_ids = object_ids[offset : offset + PAGE_SIZE]
        page_body = await send_query(
            client,
            f"{edition_filter} AND ObjectId >= {page_ids[0]} AND ObjectId <= {page_ids[-1]}",
            outFields="*",
            returnGeometry="false",
            orderByFields="ObjectId ASC",
        )
        rows += [SourceRow.model_validate(item["attributes"]) for item in page_body["features"]]
    return rows
