"""Validates NHTSA's responses and maps their rows."""

import html
import re
from typing import Generic, TypeVar

import httpx
from pydantic import AliasChoices, BaseModel, Field

from radstand.recalls.categories import NHTSA_PATTERNS, classify_component
from radstand.recalls.schemas import Recall, RecallMatch, RecallSource
from radstand.recalls.sources import InvalidResponseError, parse_date

CAMPAIGN_PAGE_URL = "https://www.nhtsa.gov/recalls"
MANUFACTURER_CODE_PATTERN = re.compile(r"numbers? for this recall (?:is|are) (.+?)\.(?: |$)")

Row = TypeVar("Row", bound=BaseModel)


class NhtsaModelRow(BaseModel):
    model: str


class NhtsaRecallRow(BaseModel):
    campaign_number: str = Field(alias="NHTSACampaignNumber", min_length=1)
    report_date: str | None = Field(default=None, alias="ReportReceivedDate")
    component: str | None = Field(default=None, alias="Component")
    summary: str | None = Field(default=None, alias="Summary")
    consequence: str | None = Field(default=None, alias="Consequence")
    remedy: str | None = Field(default=None, alias="Remedy")
    park_it: bool | None = Field(default=None, alias="parkIt")
    park_outside: bool | None = Field(default=None, alias="parkOutSide")


class NhtsaResponse(BaseModel, Generic[Row]):
    count: int = Field(validation_alias=AliasChoices("Count", "count"))
    results: list[Row]


def parse_rows(
    response_type: type[NhtsaResponse[Row]], status_code: int, body: bytearray
) -> list[Row]:
    # NHTSA returns HTTP 400 with Count=0 for an empty result.
    is_empty_result = status_code == httpx.codes.BAD_REQUEST and b"returned successfully" in body
    if status_code != httpx.codes.OK and not is_empty_result:
        raise InvalidResponseError(f"The response has {status_code=}")
    response = response_type.model_validate_json(body)
    if len(response.results) < response.count:
        raise InvalidResponseError(f"row_count={len(response.results)} is below {response.count=}")
    return response.results


def build_recall(row: NhtsaRecallRow, models: list[str], model_year: int) -> Recall:
    component = strip_markup(row.component)
    remedy = strip_markup(row.remedy)
    code_match = MANUFACTURER_CODE_PATTERN.search(remedy)
    return Recall(
        campaign_id=row.campaign_number,
        source=RecallSource.NHTSA,
        date=parse_date(row.report_date or ""),
        component=component,
        category=classify_component(component, NHTSA_PATTERNS),
        summary=strip_markup(row.summary),
        consequence=strip_markup(row.consequence) or None,
        remedy=remedy,
        models=models,
        match=RecallMatch.EXACT,
        do_not_drive=bool(row.park_it),
        park_outside=bool(row.park_outside),
        model_year=model_year,
        manufacturer_code=code_match[1] if code_match else None,
        url=str(httpx.URL(CAMPAIGN_PAGE_URL, params={"nhtsaId": row.campaign_number})),
    )


def strip_markup(text: str | None) -> str:
    spaced_text = re.sub(r"</?(br|p|li)\b[^>]*>", " ", text or "", flags=re.IGNORECASE)
    return " ".join(html.unescape(re.sub(r"</?[A-Za-z][^>]*>", "", spaced_text)).split())
