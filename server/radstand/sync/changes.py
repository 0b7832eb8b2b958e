"""The rules for one pushed change that need no database access."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import ValidationError

from radstand.sync.record_type import RecordType
from radstand.sync.registry import RECORD_TYPES
from radstand.sync.schemas import RecordChange, RejectionReason
from radstand.vehicles.models import Vehicle
from radstand.vehicles.schemas import VehicleValues
from radstand.versions.models import SyncedRow
from radstand.versions.schemas import RecordValues, VehicleScopedValues

RECORD_TYPES_BY_NAME = {record_type.name: record_type for record_type in RECORD_TYPES}


class ChangeRejectedError(Exception):
    def __init__(self, reason: RejectionReason) -> None:
        super().__init__(f"The change was rejected with reason={reason}")
        self.reason = reason


@dataclass(frozen=True)
class ValidChange:
    index: int
    request: RecordChange
    record_type: RecordType
    # None for a deletion.
    values: RecordValues | None


def validate_change(index: int, change: RecordChange) -> ValidChange:
    record_type = RECORD_TYPES_BY_NAME.get(change.type)
    if record_type is None:
        raise ChangeRejectedError(RejectionReason.INVALID_VALUES)
    if change.values is None:
        return ValidChange(index, change, record_type, None)
    if record_type.values_schema is None:
        raise ChangeRejectedError(RejectionReason.NOT_PERMITTED)
    try:
        values = record_type.values_schema.model_validate(change.values)
    except ValidationError as error:
        raise ChangeRejectedError(RejectionReason.INVALID_VALUES) from error
    return ValidChange(index, change, record_type, values)


def get_target_space_id(change: ValidChange, user_id: UUID) -> UUID:
    """Return the space into which the change saves its values."""
    if isinstance(change.values, VehicleScopedValues):
        return change.values.vehicle_id
    return change.request.id if isinstance(change.values, VehicleValues) else user_id


def is_already_applied(change: ValidChange, stored_row: SyncedRow, installation_id: UUID) -> bool:
    """Detect a push that is repeated after a lost response, or that a later one has overtaken."""
    applied_number = stored_row.change_numbers.get(str(installation_id))
    return applied_number is not None and change.request.change_number <= applied_number


def has_equal_values(values: RecordValues, stored_row: SyncedRow) -> bool:
    new_values = values.model_dump(by_alias=False, exclude={"created_at"})
    return all(getattr(stored_row, name) == value for name, value in new_values.items())


def has_concurrent_write(change: ValidChange, stored_row: SyncedRow, installation_id: UUID) -> bool:
    return (
        stored_row.version != change.request.base_version
        and stored_row.installation_id != installation_id
    )


def adds_unsold_vehicle(change: ValidChange, stored_row: SyncedRow | None) -> bool:
    was_unsold = isinstance(stored_row, Vehicle) and not stored_row.is_sold
    return isinstance(change.values, VehicleValues) and not change.values.is_sold and not was_unsold
