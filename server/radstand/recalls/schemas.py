import datetime
from enum import StrEnum, auto

from pydantic import Field

from radstand.recalls.categories import RecallCategory
from radstand.schemas import ApiModel, ShortText
from radstand.vehicles.schemas import ModelYear
from radstand.versions.schemas import SyncedRecord, VehicleScopedValues


class RecallSource(StrEnum):
    KBA = "de"
    NHTSA = "us"


class RecallSourceStatus(StrEnum):
    OK = auto()
    MAKE_NOT_LISTED = auto()
    MODEL_NOT_LISTED = auto()
    UNAVAILABLE = auto()


class RecallMatch(StrEnum):
    EXACT = auto()
    PREVIOUS_YEAR = auto()
    RELATED_MODEL = auto()


class RecallQuery(ApiModel):
    make: ShortText
    model: ShortText
    year: ModelYear


class Recall(ApiModel):
    campaign_id: str
    source: RecallSource
    date: datetime.date | None
    component: str
    category: RecallCategory
    summary: str
    remedy: str
    models: list[str]
    match: RecallMatch
    do_not_drive: bool
    park_outside: bool
    has_placeholder_date: bool = False
    consequence: str | None = None
    production_start_year: int | None = None
    production_end_year: int | None = None
    production_start_date: datetime.date | None = None
    production_end_date: datetime.date | None = None
    model_year: int | None = None
    restriction: str | None = None
    manufacturer_code: str | None = None
    hotline: str | None = None
    affected_count_in_germany: int | None = None
    url: str | None = None


class RecallSourceReport(ApiModel):
    source: RecallSource
    status: RecallSourceStatus
    suggestions: list[str] = Field(description="Names similar to the unlisted make or model.")


class RecallCheck(ApiModel):
    recalls: list[Recall]
    sources: list[RecallSourceReport]
    recognized_make: str | None
    recognized_model: str | None
    manufacturer_url: str | None
    checked_at: datetime.datetime


class RecallRepairValues(VehicleScopedValues):
    campaign_id: ShortText


class RecallRepairRecord(RecallRepairValues, SyncedRecord):
    pass
