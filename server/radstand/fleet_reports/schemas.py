import datetime
from enum import StrEnum, auto
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field

from radstand.audits.schemas import AuditItem, AuditPlanValues
from radstand.damages.models import DamageArea
from radstand.diary.models import DiaryCategory
from radstand.memberships.models import MemberRole, MemberStatus
from radstand.organizations.schemas import FleetContact
from radstand.recalls.categories import RecallCategory
from radstand.recalls.schemas import RecallSource
from radstand.schemas import ApiModel
from radstand.trips.models import TripPurpose
from radstand.vehicles.models import BodyType, PaintColor
from radstand.versions.schemas import Timestamp

RowT = TypeVar("RowT", bound=ApiModel)


class TablePage(ApiModel, Generic[RowT]):
    rows: list[RowT]
    total_count: int


class VehicleLabel(ApiModel):
    id: UUID
    plate: str | None
    nickname: str | None
    make: str
    model: str
    year: int
    body_type: BodyType | None
    paint_color: PaintColor | None
    is_sold: bool


class VehicleScopedTableRow(ApiModel):
    id: UUID
    vehicle: VehicleLabel


class NamedReference(ApiModel):
    id: UUID
    name: str


class VehicleReference(NamedReference):
    plate: str | None


class MonthlyCategoryCost(ApiModel):
    month: str = Field(description="YYYY-MM")
    category: DiaryCategory
    amount_cents: int


class MonthlyDistance(ApiModel):
    month: str = Field(description="YYYY-MM")
    purpose: TripPurpose
    distance_km: int
    trip_count: int


class FleetCounts(ApiModel):
    vehicle_count: int
    member_count: int
    open_damage_count: int
    open_damage_cost_cents: int
    open_recall_count: int
    unchecked_vehicle_count: int = Field(description="Vehicles without a complete recall check.")


class FleetOverview(ApiModel):
    counts: FleetCounts
    costs: list[MonthlyCategoryCost]
    distances: list[MonthlyDistance]


class DueKind(StrEnum):
    INSPECTION = auto()
    INSURANCE = auto()
    MAINTENANCE = auto()
    AUDIT = auto()


class DueDateRow(ApiModel):
    id: str
    vehicle: VehicleLabel
    kind: DueKind
    title: str | None = Field(description="Null for an inspection or insurance.")
    due_date: datetime.date


class OpenRecall(ApiModel):
    campaign_id: str
    source: RecallSource
    category: RecallCategory
    do_not_drive: bool


class VehicleCostRow(VehicleScopedTableRow):
    cost_cents: int
    running_cost_cents: int = Field(description="Without the purchase of the vehicle.")
    distance_km: int


class VehicleRow(VehicleScopedTableRow):
    cost_cents: int
    distance_km: int
    mileage_km: int | None
    inspection_due: datetime.date | None
    drivers: list[NamedReference]
    open_recalls: list[OpenRecall]
    is_recall_checked: bool


class DriverRow(FleetContact):
    id: UUID
    role: MemberRole
    status: MemberStatus
    invited_at: Timestamp
    vehicles: list[VehicleReference]
    distance_km: int


class TripRevision(ApiModel):
    id: UUID
    date: datetime.date
    start_km: int
    end_km: int
    purpose: TripPurpose
    destination: str | None
    reason: str | None
    partner: str | None
    note: str | None
    revision: int
    revision_reason: str | None
    is_cancellation: bool
    original_id: UUID | None
    created_at: Timestamp
    unassigned_at: Timestamp | None


class TripHistoryRow(TripRevision):
    author_name: str | None


class TripRow(TripRevision, VehicleScopedTableRow):
    driver_name: str | None
    gap_km: int = Field(description="Negative for an overlap.")


class DamageRow(VehicleScopedTableRow):
    date: datetime.date
    area: DamageArea
    description: str
    photo_ids: list[UUID]
    cost_cents: int | None
    is_repaired: bool
    reporter_name: str | None
    unassigned_at: Timestamp | None


class AuditPlanRow(AuditPlanValues, VehicleScopedTableRow):
    is_last_passed: bool | None


class AuditResultRow(VehicleScopedTableRow):
    title: str
    date: datetime.date
    inspector: str | None
    items: list[AuditItem]
    is_passed: bool
    note: str
