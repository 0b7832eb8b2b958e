from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from radstand.schemas import NO_NUL_PATTERN
from radstand.versions.schemas import RecordValues, SyncedRecord, Timestamp

MAX_NOTE_LENGTH = 200


class ParkingSpotValues(RecordValues):
    vehicle_id: UUID | None = None
    latitude: float | None = Field(default=None, ge=-90, le=90)
    longitude: float | None = Field(default=None, ge=-180, le=180)
    is_approximate: bool = False
    note: str = Field(default="", max_length=MAX_NOTE_LENGTH, pattern=NO_NUL_PATTERN)
    saved_at: Timestamp

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.latitude is None) != (self.longitude is None):
            raise ValueError("latitude and longitude must both be set or both be null")
        return self


class ParkingSpotRecord(ParkingSpotValues, SyncedRecord):
    pass
