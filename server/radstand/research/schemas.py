from typing import Any, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from radstand.error_codes import ErrorCode
from radstand.research.models import ResearchKind, ResearchStatus
from radstand.schemas import ApiModel
from radstand.vehicles.models import FuelType
from radstand.versions.schemas import SyncedRecord

MAX_PHOTO_COUNT = 4


class AnalysisForm(ApiModel):
    """The multipart fields of every analysis. A route takes it as Annotated[..., File()]."""

    research_id: UUID
    vehicle_id: UUID | None = None


class PhotoAnalysisForm(AnalysisForm):
    photos: list[UploadFile] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)


class ResearchState(SyncedRecord):
    """A record without its result. Each analysis subclasses it with a typed kind and result."""

    vehicle_id: UUID | None
    kind: ResearchKind
    status: ResearchStatus
    input: str
    error_code: ErrorCode | None
    credits_spent: int


class SyncedResearch(ResearchState):
    """The stored result is sent as it is, so that one outdated result cannot fail a sync."""

    result: dict[str, Any] | None


class ModelFacts(ApiModel):
    make: str
    model: str
    year: int
    engine: str | None
    fuel_type: FuelType | None = None
    power_kw: int | None = None

    def to_prompt_text(self) -> str:
        return self.model_dump_json(exclude_none=True)


class CostRange(ApiModel):
    min_cents: int
    max_cents: int

    @classmethod
    def from_euros(cls, min_euros: int | None, max_euros: int | None) -> Self | None:
        """Return None for an incomplete estimate, and put swapped limits in order."""
        if min_euros is None or not max_euros:
            return None
        lower_euros, upper_euros = sorted([min_euros, max_euros])
        return cls(min_cents=lower_euros * 100, max_cents=upper_euros * 100)
