from typing import Self
from uuid import UUID

from pydantic import model_validator

from radstand.schemas import ShortText
from radstand.trips.models import TripPurpose
from radstand.vehicles.schemas import MileageKm
from radstand.versions.schemas import (
    CalendarDate,
    DriverWritableRecord,
    Timestamp,
    VehicleScopedValues,
)


class TripValues(VehicleScopedValues):
    date: CalendarDate
    start_km: MileageKm
    end_km: MileageKm
    purpose: TripPurpose
    destination: ShortText | None = None
    reason: ShortText | None = None
    partner: ShortText | None = None
    note: ShortText | None = None
    original_id: UUID | None = None
    revision_reason: ShortText | None = None
    is_cancellation: bool = False

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.end_km < self.start_km:
            raise ValueError(f"end_km={self.end_km} is less than start_km={self.start_km}")
        if self.is_cancellation and self.original_id is None:
            raise ValueError("is_cancellation=True requires original_id")
        if self.purpose is TripPurpose.BUSINESS:
            if not (self.destination and self.reason):
                raise ValueError("purpose=business requires destination and reason")
        elif self.destination or self.reason or self.partner:
            raise ValueError(f"purpose={self.purpose} takes no destination, reason or partner")
        return self


class TripRecord(TripValues, DriverWritableRecord):
    driver_id: UUID | None
    revision: int
    # Null only on a device, until the record has synced.
    received_at: Timestamp | None
