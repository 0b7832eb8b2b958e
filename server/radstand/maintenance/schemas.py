from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from radstand.maintenance.models import MaintenanceStatus, MaintenanceTemplate, VisitStatus
from radstand.schemas import ShortText
from radstand.vehicles.schemas import MileageKm
from radstand.versions.schemas import CalendarDate, SyncedRecord, VehicleScopedValues


class MaintenanceItemValues(VehicleScopedValues):
    title: ShortText
    template: MaintenanceTemplate | None = None
    due_date: CalendarDate | None = None
    due_km: MileageKm | None = None
    interval_months: int | None = Field(default=None, ge=1, le=240)
    interval_km: int | None = Field(default=None, ge=1, le=500_000)
    has_fixed_schedule: bool = False
    status: MaintenanceStatus = MaintenanceStatus.OPEN
    visit_id: UUID | None = None
    completed_date: CalendarDate | None = None
    completed_km: MileageKm | None = None

    @model_validator(mode="after")
    def require_due_limit(self) -> Self:
        if self.due_date is None and self.due_km is None:
            raise ValueError("due_date and due_km are both None")
        return self


class MaintenanceItemRecord(MaintenanceItemValues, SyncedRecord):
    pass


class WorkshopVisitValues(VehicleScopedValues):
    status: VisitStatus
    planned_date: CalendarDate
    workshop_name: ShortText | None = None


class WorkshopVisitRecord(WorkshopVisitValues, SyncedRecord):
    pass
