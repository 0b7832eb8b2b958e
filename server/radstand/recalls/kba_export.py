"""Downloads and indexes the KBA export, a CSV file of all German vehicle recalls."""

import asyncio
import csv
import logging
import re
from collections import Counter, defaultdict
from functools import cached_property

import httpx

from radstand.recalls.kba_csv import parse_kba_rows
from radstand.recalls.kba_rows import KbaColumn, KbaRow, parse_models, parse_url
from radstand.recalls.sources import (
    SOURCE_ERRORS,
    InvalidResponseError,
    SingleFlight,
    download_body,
)
from radstand.resources import Resources
from radstand.vehicle_names.makes import find_make
from radstand.vehicle_names.words import format_name, normalize_name

logger = logging.getLogger(__name__)


class KbaMake:
    """One make's rows, which are indexed on first use."""

    def __init__(self, name: str) -> None:
        self.name = name
        self.rows: list[KbaRow] = []

    @cached_property
    def rows_by_model(self) -> dict[str, list[KbaRow]]:
        """Rows that name no model have the empty string as their key."""
        rows_by_model = defaultdict(list)
        for cell, rows in group_by_column(self.rows, KbaColumn.MODELS).items():
            for model in parse_models(cell) or [""]:
                rows_by_model[model].extend(rows)
        return dict(rows_by_model)

    @cached_property
    def most_common_url(self) -> str | None:
        cell_counts = Counter(row.get_cell(KbaColumn.URL) for row in self.rows)
        return next(filter(None, (parse_url(cell) for cell, _ in cell_counts.most_common())), None)


# The key is the make's normalized name.
KbaExport = dict[str, KbaMake]

export_downloads = SingleFlight[KbaExport | None]()


async def fetch_kba_export(resources: Resources) -> KbaExport | None:
    """Return the current export, or None if the source failed."""
    return await export_downloads.run_operation(
        resources.http_client, lambda: download_kba_export(resources)
    )


async def download_kba_export(resources: Resources) -> KbaExport | None:
    url = httpx.URL(str(resources.settings.kba_export_url))
    try:
        async with asyncio.timeout(resources.settings.recall_timeout_seconds):
            status_code, body = await download_body(resources.http_client, url)
        if status_code != httpx.codes.OK:
            raise InvalidResponseError(f"The response has {status_code=}")
        # One invalid byte must not fail the export; another encoding fails the header check.
        text = body.decode("utf-8-sig", errors="replace")
        return await asyncio.to_thread(parse_kba_export, text)
    except (*SOURCE_ERRORS, csv.Error) as error:
        logger.warning("The KBA export is unavailable: %s: %s", type(error).__name__, error)
        return None


def parse_kba_export(text: str) -> KbaExport:
    return group_by_make(parse_kba_rows(text))


def group_by_column(rows: list[KbaRow], column: KbaColumn) -> dict[str, list[KbaRow]]:
    rows_by_cell = defaultdict(list)
    for row in rows:
        rows_by_cell[row.get_cell(column)].append(row)
    return rows_by_cell


def group_by_make(rows: list[KbaRow]) -> KbaExport:
    export: KbaExport = {}
    for cell, make_rows in group_by_column(rows, KbaColumn.MAKE).items():
        for spelling in re.split("[,/]", cell):
            make = find_make(spelling)
            name = make.name if make else format_name(spelling)
            if make_key := normalize_name(name):
                export.setdefault(make_key, KbaMake(name)).rows.extend(make_rows)
    return export
