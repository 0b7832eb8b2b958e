"""The synced record types. Each has an entry in RECORD_TYPES and a field in RecordsByType."""

from sqlalchemy import true

from radstand.access.service import DriverAccess
from radstand.recalls.models import RecallRepair
from radstand.recalls.schemas import RecallRepairRecord, RecallRepairValues
from radstand.research.models import Research, ResearchStatus
from radstand.research.schemas import SyncedResearch
from radstand.schemas import ApiModel
from radstand.sync.record_type import RecordType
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
    RecordType("vehicle", Vehicle, VehicleValues, DRIVER_READS_ALL),
    RecordType("recallRepair", RecallRepair, RecallRepairValues, DRIVER_READS_ALL),
    RecordType("customField", CustomField, CustomFieldValues, DRIVER_READS_ALL),
    RecordType(
        "research",
        Research,
        values_schema=None,
        # A pending record holds a credit that may still be refunded.
        is_change_allowed=lambda _role, row, _values: row.status != ResearchStatus.PENDING,
    ),
]


class RecordsByType(ApiModel):
    vehicle: list[VehicleRecord]
    recall_repair: list[RecallRepairRecord]
    custom_field: list[CustomFieldRecord]
    research: list[SyncedResearch]
