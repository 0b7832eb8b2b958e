from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Subquery, Uuid, any_, bindparam, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.models import AccessRole
from radstand.access.service import (
    find_lapsed_vehicle_ids,
    find_recent_unassignments,
    select_vehicle_users,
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


def select_spaces() -> Subquery:
    """Return (space_id, role, version) for each space that the parameter user_id can access."""
    user_id = bindparam("user_id", type_=Uuid)
    users = select_vehicle_users()
    roles = union_all(
        select(user_id.label("space_id"), literal(AccessRole.OWNER.value).label("role")),
        select(users.c.vehicle_id, users.c.role).where(users.c.user_id == user_id),
    ).subquery()
    return (
        select(roles, func.coalesce(VersionCounter.version, 0).label("version"))
        .outerjoin_from(roles, VersionCounter, VersionCounter.space_id == roles.c.space_id)
        .subquery()
    )


# Building these statements takes longer than running them, so they are built once.
SPACES = select_spaces()
SELECT_SPACES = select(SPACES).order_by(SPACES.c.version, SPACES.c.space_id)
SELECT_SPACES_BY_ID = SELECT_SPACES.where(
    SPACES.c.space_id == any_(bindparam("space_ids", type_=ARRAY(Uuid)))
)
SELECT_CURSOR_TEXT = select(
    func.string_agg(
        func.concat_ws(":", SPACES.c.space_id, SPACES.c.role, SPACES.c.version),
        aggregate_order_by(literal(","), SPACES.c.space_id),
    )
)


async def list_spaces(
    session: AsyncSession, user_id: UUID, space_ids: list[UUID] | None
) -> list[Space]:
    """Return those of space_ids that user_id can access, or all for None, smallest first."""
    query = SELECT_SPACES if space_ids is None else SELECT_SPACES_BY_ID
    rows = await session.execute(query, {"user_id": user_id, "space_ids": space_ids})
    return [Space(space_id, AccessRole(role), version) for space_id, role, version in rows]


async def compute_cursor_digest(session: AsyncSession, user_id: UUID) -> str:
    """Must hash the same text as computeCursorDigest in the app."""
    result = await session.execute(SELECT_CURSOR_TEXT, {"user_id": user_id})
    return sha256(result.scalar_one().encode()).hexdigest()


async def lock_spaces(
    session: AsyncSession, user_id: UUID, space_ids: set[UUID]
) -> dict[UUID, LockedSpace]:
    """Lock those of space_ids to which user_id can push."""
    roles = {space.id: space.role for space in await list_spaces(session, user_id, list(space_ids))}
    unassignments = await find_recent_unassignments(session, user_id, space_ids - roles.keys())
    roles |= dict.fromkeys(unassignments, AccessRole.DRIVER)
    counters = await lock_counters(session, roles.keys())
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
