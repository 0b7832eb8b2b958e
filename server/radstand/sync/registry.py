"""The synced record types. Each has an entry in RECORD_TYPES and a field in RecordsByType."""

from sqlalchemy import true

from radstand.access.service import DriverAccess
from radstand.audits.models import AuditPlan, AuditResult
from radstand.audits.schemas import AuditPlanRecord, AuditResultRecord
from radstand.checklists.models import ChecklistEntry
from radstand.checklists.schemas import ChecklistEntryRecord, ChecklistEntryValues
from radstand.damages.models import Damage
from radstand.damages.schemas import DamageRecord, DamageValues
from radstand.diary.models import DiaryEntry
from radstand.diary.schemas import DiaryEntryRecord, DiaryEntryValues
from radstand.maintenance.models import MaintenanceItem, WorkshopVisit
from radstand.maintenance.schemas import (
    MaintenanceItemRecord,
    MaintenanceItemValues,
    WorkshopVisitRecord,
    WorkshopVisitValues,
)
from radstand.parking.models import ParkingSpot
from radstand.parking.schemas import ParkingSpotRecord, ParkingSpotValues
from radstand.photos.access import PHOTO_DRIVER_ACCESS, is_photo_change_allowed
from radstand.photos.deletion import queue_directory_deletion, queue_file_deletion
from radstand.photos.models import Photo
from radstand.photos.schemas import PhotoRecord, PhotoValues
from radstand.recalls.models import RecallRepair
from radstand.recalls.schemas import RecallRepairRecord, RecallRepairValues
from radstand.research.models import Research, ResearchStatus
from radstand.research.schemas import SyncedResearch
from radstand.schemas import ApiModel
from radstand.sync.record_type import RecordType
from radstand.trips.models import Trip
from radstand.trips.schemas import TripRecord, TripValues
from radstand.trips.service import prepare_trip_insert
from radstand.vehicles.models import CustomField, Vehicle
from radstand.vehicles.schemas import (
    CustomFieldRecord,
    CustomFieldValues,
    VehicleRecord,
    VehicleValues,
)

DRIVER_READS_ALL = DriverAccess(build_read_filter=lambda _: true())

# A push is applied in this order, so a vehicle precedes its records.
RECORD_TYPES = [
    RecordType(
        "vehicle", Vehicle, VehicleValues, DRIVER_READS_ALL, on_delete=queue_directory_deletion
    ),
    RecordType(
        "photo",
        Photo,
        PhotoValues,
        PHOTO_DRIVER_ACCESS,
        is_change_allowed=is_photo_change_allowed,
        on_delete=queue_file_deletion,
    ),
    RecordType("parkingSpot", ParkingSpot, ParkingSpotValues),
    RecordType("checklistEntry", ChecklistEntry, ChecklistEntryValues),
    RecordType("recallRepair", RecallRepair, RecallRepairValues, DRIVER_READS_ALL),
    RecordType("customField", CustomField, CustomFieldValues, DRIVER_READS_ALL),
    RecordType(
        "research",
        Research,
        values_schema=None,
        # A pending record holds a credit that may still be refunded.
        is_change_allowed=lambda _role, row, _values: row.status != ResearchStatus.PENDING,
    ),
    RecordType(
        "diaryEntry",
        DiaryEntry,
        DiaryEntryValues,
        DriverAccess(lambda user_id: DiaryEntry.created_by == user_id, can_write_own=True),
    ),
    RecordType("workshopVisit", WorkshopVisit, WorkshopVisitValues, DRIVER_READS_ALL),
    RecordType("maintenanceItem", MaintenanceItem, MaintenanceItemValues, DRIVER_READS_ALL),
    RecordType(
        "trip",
        Trip,
        TripValues,
        DriverAccess(lambda user_id: Trip.driver_id == user_id, can_write_own=True),
        # Trips are append-only.
        is_change_allowed=lambda _role, row, _values: row is None,
        prepare_insert=prepare_trip_insert,
    ),
    RecordType("damage", Damage, DamageValues, DriverAccess(lambda _: true(), can_write_own=True)),
    RecordType("auditPlan", AuditPlan, values_schema=None, is_change_allowed=lambda *_: False),
    RecordType("auditResult", AuditResult, values_schema=None, is_change_allowed=lambda *_: False),
]


class RecordsByType(ApiModel):
    vehicle: list[VehicleRecord]
    photo: list[PhotoRecord]
    parking_spot: list[ParkingSpotRecord]
    checklist_entry: list[ChecklistEntryRecord]
    recall_repair: list[RecallRepairRecord]
    custom_field: list[CustomFieldRecord]
    research: list[SyncedResearch]
    diary_entry: list[DiaryEntryRecord]
    workshop_visit: list[WorkshopVisitRecord]
    maintenance_item: list[MaintenanceItemRecord]
    trip: list[TripRecord]
    damage: list[DamageRecord]
    audit_plan: list[AuditPlanRecord]
    audit_result: list[AuditResultRecord]
