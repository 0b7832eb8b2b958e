from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, ConfigDict, Field, PlainSerializer

from radstand.database import get_current_time
from radstand.schemas import ApiModel


def format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's toISOString, because the app sorts timestamps as text."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    # PostgreSQL rejects a UTC offset of 16 hours or more.
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
    PlainSerializer(format_timestamp, when_used="json"),
]
CalendarDate = Annotated[date, Field(ge=date(1886, 1, 1), lt=date(2200, 1, 1))]


class RecordValues(ApiModel):
    """The fields of a record that a device may write."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True, allow_inf_nan=False)

    created_at: Timestamp = Field(default_factory=get_current_time)


class VehicleScopedValues(RecordValues):
    vehicle_id: UUID


class SyncedRecord(RecordValues):
    """Adds the fields that the server sets."""

    id: UUID
    version: int
    updated_at: Timestamp
    created_by: UUID | None


class DriverWritableRecord(SyncedRecord):
    unassigned_at: Timestamp | None
