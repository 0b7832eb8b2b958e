"""Every writer holds the counter's row lock until commit, so version order is commit order."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.versions.models import SyncedRow, Tombstone, UserScopedRow, VersionCounter


async def ensure_user_counter(session: AsyncSession, user_id: UUID) -> None:
    statement = insert(VersionCounter).values(space_id=user_id, user_id=user_id, version=0)
    await session.execute(statement.on_conflict_do_nothing())


def add_vehicle_counter(session: AsyncSession, vehicle_id: UUID) -> VersionCounter:
    counter = VersionCounter(space_id=vehicle_id, vehicle_id=vehicle_id, version=0)
    session.add(counter)
    return counter


async def lock_counters(
    session: AsyncSession, space_ids: Collection[UUID]
) -> dict[UUID, VersionCounter]:
    """Lock in id order, which prevents deadlocks. The result omits deleted spaces."""
    counters = await session.scalars(
        select(VersionCounter)
        .where(VersionCounter.space_id.in_(space_ids))
        .order_by(VersionCounter.space_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return {counter.space_id: counter for counter in counters}


async def lock_row_counters(
    session: AsyncSession, rows: Sequence[SyncedRow]
) -> dict[UUID, VersionCounter]:
    space_ids = {row.space_id for row in rows}
    # A modified row must not be written before its counter is locked.
    with session.no_autoflush:
        for user_id in sorted({row.user_id for row in rows if isinstance(row, UserScopedRow)}):
            await ensure_user_counter(session, user_id)
        counters = await lock_counters(session, space_ids)
    if missing_ids := space_ids - counters.keys():
        raise NotFoundError(ErrorCode.NOT_FOUND, f"space_id={min(missing_ids)} does not exist")
    return counters


async def save_rows(session: AsyncSession, rows: Sequence[SyncedRow]) -> None:
    """Write new or modified rows from a route or job, so that devices pull them."""
    counters = await lock_row_counters(session, rows)
    for row in rows:
        row.version = counters[row.space_id].increment_version()
        row.updated_at = get_current_time()
        row.installation_id = None
    session.add_all(rows)
    await session.flush()


def add_tombstone(
    session: AsyncSession, model: type[SyncedRow], record_id: UUID, counter: VersionCounter
) -> None:
    session.add(
        Tombstone(
            table_name=model.__tablename__,
            record_id=record_id,
            space_id=counter.space_id,
            version=counter.increment_version(),
        )
    )
