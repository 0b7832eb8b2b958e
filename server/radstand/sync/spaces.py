from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.service import (
    AccessRole,
    find_lapsed_vehicle_ids,
    select_recent_unassignments,
    select_vehicle_roles,
)
from radstand.sync.changes import ChangeRejectedError, ValidChange
from radstand.sync.schemas import RejectionReason
from radstand.versions.models import SyncedRow, VersionCounter
from radstand.versions.service import lock_counters


class Space(NamedTuple):
    id: UUID
    role: AccessRole
    version: int


@dataclass(frozen=True)
class LockedSpace:
    role: AccessRole
    counter: VersionCounter
    # Set for a former driver, who may only add records.
    unassigned_at: datetime | None = None
    is_plan_lapsed: bool = False


async def list_spaces(session: AsyncSession, user_id: UUID) -> list[Space]:
    """Return the spaces that user_id can access, smallest first."""
    spaces = union_all(
        select(literal(user_id).label("space_id"), literal(AccessRole.OWNER.value).label("role")),
        select(select_vehicle_roles(user_id)),
    ).subquery()
    rows = await session.execute(
        select(spaces, func.coalesce(VersionCounter.version, 0).label("version"))
        .outerjoin_from(spaces, VersionCounter, VersionCounter.space_id == spaces.c.space_id)
        .order_by("version", spaces.c.space_id)
    )
    return [Space(space_id, AccessRole(role), version) for space_id, role, version in rows]


async def lock_spaces(
    session: AsyncSession, user_id: UUID, space_ids: set[UUID]
) -> dict[UUID, LockedSpace]:
    """Lock those of space_ids to which user_id can push."""
    roles = {space.id: space.role for space in await list_spaces(session, user_id)}
    rows = await session.execute(select(select_recent_unassignments(user_id)))
    unassignments = {
        row.vehicle_id: row.unassigned_at for row in rows if row.vehicle_id not in roles
    }
    roles |= dict.fromkeys(unassignments, AccessRole.DRIVER)
    counters = await lock_counters(session, space_ids & roles.keys())
    lapsed_ids = await find_lapsed_vehicle_ids(session, counters.keys())
    return {
        space_id: LockedSpace(
            roles[space_id], counter, unassignments.get(space_id), space_id in lapsed_ids
        )
        for space_id, counter in counters.items()
    }


def check_change_rules(change: ValidChange, space: LockedSpace, row: SyncedRow | None) -> None:
    """row is None for a new record."""
    if space.unassigned_at and row is not None:
        raise ChangeRejectedError(RejectionReason.NOT_ACCESSIBLE)
    if not change.record_type.is_change_allowed(space.role, row, change.values):
        raise ChangeRejectedError(RejectionReason.NOT_PERMITTED)
    if space.is_plan_lapsed and change.values is not None:
        raise ChangeRejectedError(RejectionReason.PLAN_LAPSED)
