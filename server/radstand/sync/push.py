from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.sync.changes import (
    ChangeRejectedError,
    ValidChange,
    adds_unsold_vehicle,
    get_target_space_id,
    validate_change,
)
from radstand.sync.record_type import RecordType
from radstand.sync.registry import RECORD_TYPES
from radstand.sync.schemas import ChangeResult, ChangeStatus, RejectionReason, SyncRequest
from radstand.sync.spaces import LockedSpace, lock_spaces
from radstand.sync.statements import find_deleted_ids, load_rows
from radstand.sync.writer import ChangeWriter
from radstand.users.models import User
from radstand.versions.models import SyncedRow
from radstand.versions.service import ensure_user_counter

ChangesByType = dict[RecordType, list[ValidChange]]


@dataclass(frozen=True)
class PushOutcome:
    results: list[ChangeResult] = field(default_factory=list)
    unwritten_rows: list[SyncedRow] = field(default_factory=list)


def build_rejection(reason: RejectionReason) -> ChangeResult:
    return ChangeResult(status=ChangeStatus.REJECTED, rejection_reason=reason)


async def lock_affected_spaces(
    session: AsyncSession, user_id: UUID, changes_by_type: ChangesByType
) -> dict[UUID, LockedSpace]:
    """Always lock the user's own space too, which serializes the check of the vehicle limit."""
    space_ids = {user_id}
    for record_type, changes in changes_by_type.items():
        space_ids.update(get_target_space_id(change, user_id) for change in changes)
        if deleted_ids := [change.request.id for change in changes if change.values is None]:
            model = record_type.model
            query = select(model.get_space_column()).where(model.id.in_(deleted_ids))
            space_ids.update(await session.scalars(query))
    await ensure_user_counter(session, user_id)
    return await lock_spaces(session, user_id, space_ids)


async def apply_changes(
    writer: ChangeWriter, model: type[SyncedRow], changes: list[ValidChange]
) -> dict[int, ChangeResult]:
    record_ids = [change.request.id for change in changes]
    stored_rows = await load_rows(writer.session, model, record_ids)
    deleted_ids = await find_deleted_ids(writer.session, model, record_ids)
    # Vehicles are sold and deleted first, so that they no longer count toward the limit.
    changes.sort(key=lambda change: adds_unsold_vehicle(change, stored_rows.get(change.request.id)))
    results = {}
    for change in changes:
        record_id = change.request.id
        try:
            status = await writer.apply_change(
                change, stored_rows.get(record_id), has_tombstone=record_id in deleted_ids
            )
            results[change.index] = ChangeResult(status=status, rejection_reason=None)
        except ChangeRejectedError as error:
            results[change.index] = build_rejection(error.reason)
    await writer.flush_rows(model)
    return results


async def push_changes(session: AsyncSession, user: User, request: SyncRequest) -> PushOutcome:
    results: dict[int, ChangeResult] = {}
    changes_by_type: ChangesByType = {record_type: [] for record_type in RECORD_TYPES}
    for index, change in enumerate(request.changes):
        try:
            valid_change = validate_change(index, change)
            changes_by_type[valid_change.record_type].append(valid_change)
        except ChangeRejectedError as error:
            results[index] = build_rejection(error.reason)

    spaces = await lock_affected_spaces(session, user.id, changes_by_type)
    writer = ChangeWriter(session, user, request.installation_id, spaces)
    for record_type, changes in changes_by_type.items():
        if changes:
            results |= await apply_changes(writer, record_type.model, changes)
    ordered_results = [results[index] for index in range(len(request.changes))]
    return PushOutcome(ordered_results, writer.unwritten_rows)
