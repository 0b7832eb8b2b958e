import re
from collections.abc import Sequence
from pathlib import Path
from typing import Any

import httpx

from dev.stand_ins.base import StandIn
from radstand.type_codes.jobs import FIRST_EDITION_YEAR
from radstand.type_codes.kba_client import QUERY_URL

SAMPLE_PATH = Path(__file__).with_name("type_codes.tsv")
COLUMN_NAMES = ["Herstellerschluessel", "Typschluessel", "Herstellertext", "Handelsname"]
WHERE_PATTERN = re.compile(
    r"Berichtszeitpunkt = '(?P<date>[\d.]+)'"
    r"( AND ObjectId >= (?P<first_id>\d+) AND ObjectId <= (?P<last_id>\d+))?"
)


def build_edition(edition_year: int, rows: Sequence[Sequence[str]]) -> list[dict[str, Any]]:
    return [
        {
            **dict(zip(COLUMN_NAMES, row, strict=True)),
            "Berichtszeitpunkt": f"01.01.{edition_year}",
            "ObjectId": object_id,
        }
        for object_id, row in enumerate(rows, start=1)
    ]


class TypeCodesStandIn(StandIn):
    """The KBA's ArcGIS feature service, with sample pairs for common cars."""

    hosts = (QUERY_URL.host,)

    def __init__(self) -> None:
        super().__init__()
        _comment, *lines = SAMPLE_PATH.read_text(encoding="utf-8").splitlines()
        # As the oldest edition, the samples are replaced when the real service is reachable.
        self.rows = build_edition(FIRST_EDITION_YEAR, [line.split("\t") for line in lines])
        self.max_page_size = 500

    def build_response(self, request: httpx.Request) -> httpx.Response:
        return httpx.Response(200, json=self.run_query(request.url.params))

    def run_query(self, params: httpx.QueryParams) -> dict[str, Any]:
        where = WHERE_PATTERN.fullmatch(params["where"])
        if where is None:
            return {"error": {"code": 400, "message": "Invalid query parameters"}}
        rows = self.rows
        if where["first_id"]:
            id_range = range(int(where["first_id"]), int(where["last_id"]) + 1)
            rows = [row for row in rows if row["ObjectId"] in id_range]
        rows = [row for row in rows if row["Berichtszeitpunkt"] == where["date"]]
        if "returnCountOnly" in params:
            return {"count": len(rows)}
        if "returnIdsOnly" in params:
            return {"objectIds": [row["ObjectId"] for row in rows]}
        return {
            "features": [{"attributes": row} for row in rows[: self.max_page_size]],
            "exceededTransferLimit": len(rows) > self.max_page_size,
        }
