from enum import StrEnum, auto
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import Field, model_validator

from radstand.access.models import AccessRole
from radstand.database import get_current_time
from radstand.schemas import ApiModel, ShortText
from radstand.sync.registry import RecordsByType
from radstand.versions.schemas import Timestamp

PAGE_SIZE = 500
MAX_CURSOR_COUNT = 20_000

SafeInteger = Annotated[int, Field(ge=0, lt=2**53)]


class ChangeStatus(StrEnum):
    ACCEPTED = auto()
    CONFLICT = auto()
    REJECTED = auto()


class RejectionReason(StrEnum):
    INVALID_VALUES = auto()
    RECORD_DELETED = auto()
    NOT_ACCESSIBLE = auto()
    NOT_PERMITTED = auto()
    VEHICLE_LIMIT_REACHED = auto()
    PLAN_LAPSED = auto()


class SyncCursor(ApiModel):
    space_id: UUID
    role: AccessRole
    version: SafeInteger


class SyncDigest(ApiModel):
    epoch: UUID = Field(description="Changes when the database is restored from a backup.")
    cursor_digest: str = Field(
        description="The hexadecimal SHA-256 of the latest cursors, each as spaceId:role:version, "
        "sorted and joined with commas."
    )


class RecordKey(ApiModel):
    type: ShortText
    id: UUID


class RecordChange(RecordKey):
    # Increases with each write of an installation.
    change_number: SafeInteger
    base_version: SafeInteger = 0
    updated_at: Timestamp = Field(default_factory=get_current_time)
    # None deletes the record. Validated per record, so that one cannot fail the whole request.
    values: dict[str, Any] | None


class ChangeResult(ApiModel):
    status: ChangeStatus
    rejection_reason: RejectionReason | None


class VehicleMileage(ApiModel):
    vehicle_id: UUID
    highest_mileage_km: int | None


class SyncRequest(ApiModel):
    installation_id: UUID
    epoch: UUID | None = Field(
        default=None, description="That of the last response. An outdated one discards changes."
    )
    space_ids: list[UUID] | None = Field(
        default=None, max_length=MAX_CURSOR_COUNT, description="The spaces to pull; all if null."
    )
    cursors: list[SyncCursor] = Field(max_length=MAX_CURSOR_COUNT)
    changes: list[RecordChange] = Field(max_length=PAGE_SIZE)

    @model_validator(mode="after")
    def check_unique_changes(self) -> Self:
        if len({(change.type, change.id) for change in self.changes}) < len(self.changes):
            raise ValueError("changes contains the same type and id more than once")
        return self


class SyncResponse(SyncDigest):
    results: list[ChangeResult] = Field(description="One for each change, in the same order.")
    records: RecordsByType
    deletions: list[RecordKey]
    cursors: list[SyncCursor] = Field(description="One for each accessible space to pull.")
    mileages: list[VehicleMileage] = Field(description="One for each vehicle in this page.")
    has_more: bool
    server_time: Timestamp
