from datetime import datetime
from typing import Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from radstand.error_codes import ErrorCode
from radstand.research.models import ResearchKind, ResearchStatus
from radstand.schemas import ApiModel

MAX_PHOTO_COUNT = 4


class AnalysisForm(ApiModel):
    """The multipart fields of every analysis. A route takes it as Annotated[..., File()]."""

    research_id: UUID
    vehicle_id: UUID | None = None


class PhotoAnalysisForm(AnalysisForm):
    photos: list[UploadFile] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)


class ResearchState(ApiModel):
    """A record without its result. Each analysis subclasses it with a typed kind and result."""

    id: UUID
    vehicle_id: UUID | None
    kind: ResearchKind
    status: ResearchStatus
    input: str
    error_code: ErrorCode | None
    credits_spent: int
    created_at: datetime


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
