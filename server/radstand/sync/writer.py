from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.service import AccessRole, can_write_row
from radstand.database import get_current_time
from radstand.sync.changes import (
    ChangeRejectedError,
    ValidChange,
    adds_unsold_vehicle,
    get_target_space_id,
    has_concurrent_write,
    has_equal_values,
    is_already_applied,
)
from radstand.sync.record_type import RecordType
from radstand.sync.schemas import ChangeStatus, RejectionReason
from radstand.users.models import User
from radstand.vehicles.models import Vehicle
from radstand.vehicles.service import is_vehicle_limit_reached
from radstand.versions.models import SyncedRow, UserScopedRow, VersionCounter
from radstand.versions.schemas import RecordValues
from radstand.versions.service import add_vehicle_counter, replace_with_tombstone


@dataclass(frozen=True)
class LockedSpace:
    role: AccessRole
    counter: VersionCounter


@dataclass(frozen=True)
class ChangeWriter:
    """Applies the changes of one push. A change that raises ChangeRejectedError writes nothing."""

    session: AsyncSession
    user: User
    installation_id: UUID
    spaces: dict[UUID, LockedSpace]
    # Stored rows that a change left as they are. The device's cursor may already be past them.
    unwritten_rows: list[SyncedRow] = field(default_factory=list)
    deleted_rows: list[tuple[RecordType, SyncedRow]] = field(default_factory=list)

    async def apply_change(
        self, change: ValidChange, stored_row: SyncedRow | None, *, has_tombstone: bool
    ) -> ChangeStatus:
        if change.values is None:
            if stored_row is not None:
                await self.delete_row(change, stored_row)
            return ChangeStatus.ACCEPTED
        if stored_row is not None:
            return await self.update_row(change, change.values, stored_row)
        if has_tombstone:
            raise ChangeRejectedError(RejectionReason.RECORD_DELETED)
        await self.create_row(change, change.values)
        return ChangeStatus.ACCEPTED

    async def create_row(self, change: ValidChange, values: RecordValues) -> None:
        space_id = get_target_space_id(change, self.user.id)
        model = change.record_type.model
        row = model(id=change.request.id, created_by=self.user.id, change_numbers={})
        if isinstance(row, Vehicle):
            await self.check_vehicle_limit(change, None)
            row.owner_id = self.user.id
            counter = add_vehicle_counter(self.session, row.id)
            self.spaces[space_id] = LockedSpace(AccessRole.OWNER, counter)
        else:
            space = self.get_writable_space(change, space_id, None)
            self.check_type_rule(change, space, None)
        if isinstance(row, UserScopedRow):
            row.user_id = self.user.id
        row.created_at = values.created_at
        self.write_values(change, values, row, self.spaces[space_id])
        self.session.add(row)

    async def update_row(
        self, change: ValidChange, values: RecordValues, row: SyncedRow
    ) -> ChangeStatus:
        space = self.get_writable_space(change, row.space_id, row)
        if get_target_space_id(change, self.user.id) != row.space_id:
            raise ChangeRejectedError(RejectionReason.NOT_PERMITTED)
        if is_already_applied(change, row, self.installation_id):
            self.unwritten_rows.append(row)
            return ChangeStatus.ACCEPTED
        if has_equal_values(values, row):
            self.store_change_number(change, row)
            self.unwritten_rows.append(row)
            return ChangeStatus.ACCEPTED
        self.check_type_rule(change, space, row)
        if has_concurrent_write(change, row, self.installation_id):
            # The device stores the losing values first, and pushes again if its edit is the later
            # one. Overwriting here would destroy the stored values if the response were lost.
            self.unwritten_rows.append(row)
            return ChangeStatus.CONFLICT
        if space.role is AccessRole.OWNER:
            await self.check_vehicle_limit(change, row)
        self.write_values(change, values, row, space)
        return ChangeStatus.ACCEPTED

    async def delete_row(self, change: ValidChange, row: SyncedRow) -> None:
        space = self.get_writable_space(change, row.space_id, row)
        self.check_type_rule(change, space, row)
        if isinstance(row, Vehicle):
            # The vehicle's space is deleted with it, so the user's space holds the tombstone.
            del self.spaces[row.id]
            space = self.spaces[self.user.id]
        await replace_with_tombstone(self.session, row, space.counter)
        self.deleted_rows.append((change.record_type, row))

    def get_writable_space(
        self, change: ValidChange, space_id: UUID, row: SyncedRow | None
    ) -> LockedSpace:
        space = self.spaces.get(space_id)
        if space is None:
            raise ChangeRejectedError(RejectionReason.NOT_ACCESSIBLE)
        if not can_write_row(self.user.id, space.role, change.record_type.driver_access, row):
            raise ChangeRejectedError(RejectionReason.NOT_PERMITTED)
        return space

    def check_type_rule(
        self, change: ValidChange, space: LockedSpace, row: SyncedRow | None
    ) -> None:
        if not change.record_type.is_change_allowed(space.role, row, change.values):
            raise ChangeRejectedError(RejectionReason.NOT_PERMITTED)

    async def check_vehicle_limit(self, change: ValidChange, row: SyncedRow | None) -> None:
        if not adds_unsold_vehicle(change, row):
            return
        if await is_vehicle_limit_reached(self.session, self.user):
            raise ChangeRejectedError(RejectionReason.VEHICLE_LIMIT_REACHED)

    def write_values(
        self, change: ValidChange, values: RecordValues, row: SyncedRow, space: LockedSpace
    ) -> None:
        for name, value in values.model_dump(by_alias=False, exclude={"created_at"}).items():
            setattr(row, name, value)
        row.version = space.counter.increment_version()
        row.updated_at = min(change.request.updated_at, get_current_time())
        row.installation_id = self.installation_id
        self.store_change_number(change, row)

    def store_change_number(self, change: ValidChange, row: SyncedRow) -> None:
        change_number = change.request.change_number
        row.change_numbers = {**row.change_numbers, str(self.installation_id): change_number}
