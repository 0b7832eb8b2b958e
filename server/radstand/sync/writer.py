from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.models import AccessRole
from radstand.access.service import can_write_row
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
from radstand.sync.schemas import ChangeStatus, RejectionReason
from radstand.sync.spaces import LockedSpace, check_change_rules
from radstand.sync.statements import insert_rows
from radstand.users.models import User
from radstand.vehicles.models import Vehicle
from radstand.vehicles.service import is_vehicle_limit_reached
from radstand.versions.models import DriverWritableRow, SyncedRow
from radstand.versions.schemas import RecordValues
from radstand.versions.service import add_tombstone, add_vehicle_counter


@dataclass(frozen=True)
class ChangeWriter:
    """Applies the changes of one push. A change that raises ChangeRejectedError writes nothing."""

    session: AsyncSession
    user: User
    installation_id: UUID
    spaces: dict[UUID, LockedSpace]
    new_rows: list[dict[str, Any]] = field(default_factory=list)
    # Stored rows that a change left as they are. The device's cursor may already be past them.
    unwritten_rows: list[SyncedRow] = field(default_factory=list)

    async def apply_change(
        self, change: ValidChange, stored_row: SyncedRow | None, *, has_tombstone: bool
    ) -> ChangeStatus:
        if change.values is None:
            if stored_row is not None:
                await self.delete_row(change, stored_row)
            elif not has_tombstone:
                # The request that creates the record can still be in flight.
                counter = self.spaces[self.user.id].counter
                add_tombstone(self.session, change.record_type.model, change.request.id, counter)
            return ChangeStatus.ACCEPTED
        if stored_row is not None:
            return await self.update_row(change, change.values, stored_row)
        if has_tombstone:
            raise ChangeRejectedError(RejectionReason.RECORD_DELETED)
        await self.create_row(change, change.values)
        return ChangeStatus.ACCEPTED

    async def flush_rows(self, model: type[SyncedRow]) -> None:
        """Must follow the last change of each record type."""
        await self.session.flush()
        await insert_rows(self.session, model, self.new_rows)
        self.new_rows.clear()

    async def create_row(self, change: ValidChange, values: RecordValues) -> None:
        space_id = get_target_space_id(change, self.user.id)
        model = change.record_type.model
        columns = {
            "id": change.request.id,
            "created_at": values.created_at,
            "created_by": self.user.id,
        }
        if model is Vehicle:
            await self.check_vehicle_limit(change, None)
            space = LockedSpace(AccessRole.OWNER, add_vehicle_counter(self.session, space_id))
            self.spaces[space_id] = space
            columns |= self.build_next_version(change, values, space, {})
            # Added to the session at once, so that the next check of the limit counts it.
            self.session.add(Vehicle(owner_id=self.user.id, **columns))
        else:
            space = self.get_writable_space(change, space_id, None)
            check_change_rules(change, space, None)
            columns |= await self.build_server_columns(change, space)
            columns |= self.build_next_version(change, values, space, {})
            self.new_rows.append(columns | {model.space_attribute: space_id})

    async def update_row(
        self, change: ValidChange, values: RecordValues, row: SyncedRow
    ) -> ChangeStatus:
        space = self.get_writable_space(change, row.space_id, row)
        if get_target_space_id(change, self.user.id) != row.space_id:
            raise ChangeRejectedError(RejectionReason.NOT_ACCESSIBLE)
        if is_already_applied(change, row, self.installation_id):
            self.unwritten_rows.append(row)
            return ChangeStatus.ACCEPTED
        if has_equal_values(values, row):
            row.change_numbers = self.add_change_number(change, row.change_numbers)
            self.unwritten_rows.append(row)
            return ChangeStatus.ACCEPTED
        check_change_rules(change, space, row)
        if has_concurrent_write(change, row, self.installation_id):
            # The device stores the losing values first, and pushes again if its edit is the later
            # one. Overwriting here would destroy the stored values if the response were lost.
            self.unwritten_rows.append(row)
            return ChangeStatus.CONFLICT
        if space.role is AccessRole.OWNER:
            await self.check_vehicle_limit(change, row)
        columns = self.build_next_version(change, values, space, row.change_numbers)
        for name, value in columns.items():
            setattr(row, name, value)
        return ChangeStatus.ACCEPTED

    async def delete_row(self, change: ValidChange, row: SyncedRow) -> None:
        space = self.get_writable_space(change, row.space_id, row)
        check_change_rules(change, space, row)
        if isinstance(row, Vehicle):
            # The vehicle's space is deleted with it, so the user's space holds the tombstone.
            del self.spaces[row.id]
            space = self.spaces[self.user.id]
        await self.session.delete(row)
        add_tombstone(self.session, type(row), row.id, space.counter)
        change.record_type.on_delete(self.session, row)

    def get_writable_space(
        self, change: ValidChange, space_id: UUID, row: SyncedRow | None
    ) -> LockedSpace:
        space = self.spaces.get(space_id)
        if space is None:
            raise ChangeRejectedError(RejectionReason.NOT_ACCESSIBLE)
        if not can_write_row(self.user.id, space.role, change.record_type.driver_access, row):
            raise ChangeRejectedError(RejectionReason.NOT_PERMITTED)
        return space

    async def build_server_columns(self, change: ValidChange, space: LockedSpace) -> dict[str, Any]:
        model = change.record_type.model
        is_flaggable = issubclass(model, DriverWritableRow)
        columns = {"unassigned_at": space.unassigned_at} if is_flaggable else {}
        prepare_insert = change.record_type.prepare_insert
        if prepare_insert is None:
            return columns
        # The hook must see the earlier records of this push.
        await self.flush_rows(model)
        hook_columns = await prepare_insert(self.session, self.user.id, space.role, change.values)
        if hook_columns is None:
            raise ChangeRejectedError(RejectionReason.NOT_PERMITTED)
        return columns | hook_columns

    async def check_vehicle_limit(self, change: ValidChange, row: SyncedRow | None) -> None:
        if not adds_unsold_vehicle(change, row):
            return
        if await is_vehicle_limit_reached(self.session, self.user):
            raise ChangeRejectedError(RejectionReason.VEHICLE_LIMIT_REACHED)

    def build_next_version(
        self,
        change: ValidChange,
        values: RecordValues,
        space: LockedSpace,
        change_numbers: dict[str, int],
    ) -> dict[str, Any]:
        return values.model_dump(by_alias=False, exclude={"created_at"}) | {
            "version": space.counter.increment_version(),
            "updated_at": min(change.request.updated_at, get_current_time()),
            "installation_id": self.installation_id,
            "change_numbers": self.add_change_number(change, change_numbers),
        }

    def add_change_number(
        self, change: ValidChange, change_numbers: dict[str, int]
    ) -> dict[str, int]:
        return change_numbers | {str(self.installation_id): change.request.change_number}
