"""The query parameters of the report routes."""

from datetime import date
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator
from sqlalchemy import ColumnElement, SQLColumnExpression, between, true

from radstand.diary.models import DiaryCategory
from radstand.pagination import DEFAULT_PAGE_SIZE, MAX_OFFSET, MAX_PAGE_SIZE
from radstand.schemas import NO_NUL_PATTERN, ApiModel
from radstand.trips.models import TripPurpose
from radstand.vehicles.models import Vehicle


class DateRange(ApiModel):
    """Both limits are inclusive."""

    start_date: date = date.min
    end_date: date = date.max

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError(f"end_date={self.end_date} is before start_date={self.start_date}")
        return self

    def includes_date(self, column: SQLColumnExpression[date]) -> ColumnElement[bool]:
        return between(column, self.start_date, self.end_date)


class PageQuery(ApiModel):
    is_descending: bool = False
    offset: int = Field(default=0, ge=0, le=MAX_OFFSET)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class TableQuery(PageQuery):
    search: str = Field(default="", max_length=100, pattern=NO_NUL_PATTERN)

    @field_validator("search")
    @classmethod
    def collapse_whitespace(cls, search: str) -> str:
        return " ".join(search.split())


class RecordQuery(TableQuery):
    vehicle_id: UUID | None = None

    def includes_vehicle(self) -> ColumnElement[bool]:
        return true() if self.vehicle_id is None else Vehicle.id == self.vehicle_id


class DueDateQuery(PageQuery):
    due_by: date


class VehicleCostQuery(PageQuery, DateRange):
    category: DiaryCategory | None = None


class VehicleQuery(TableQuery, DateRange):
    sort: Literal["vehicle", "plate", "mileage", "distance", "cost", "inspection", "recalls"] = (
        "plate"
    )


class DriverQuery(TableQuery, DateRange):
    sort: Literal["name", "role", "status", "distance"] = "name"


class TripQuery(RecordQuery, DateRange):
    sort: Literal["date", "vehicle", "driver", "purpose", "distance"] = "date"
    purpose: TripPurpose | None = None


class DamageQuery(RecordQuery):
    sort: Literal["date", "vehicle", "reporter", "cost", "status"] = "date"


class AuditPlanQuery(RecordQuery):
    sort: Literal["title", "vehicle", "interval", "due"] = "due"


class AuditResultQuery(RecordQuery):
    sort: Literal["date", "title", "vehicle", "inspector", "result"] = "date"
