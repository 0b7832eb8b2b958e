"""The synced record types. Each has an entry in RECORD_TYPES and a field in RecordsByType."""

from sqlalchemy import true

from radstand.access.service import DriverAccess
from radstand.recalls.models import RecallRepair
from radstand.recalls.schemas import RecallRepairRecord, RecallRepairValues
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
]


class RecordsByType(ApiModel):
    vehicle: list[VehicleRecord]
    recall_repair: list[RecallRepairRecord]
    custom_field: list[CustomFieldRecord]
