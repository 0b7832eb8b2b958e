from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.service import build_read_condition
from radstand.sync.paging import plan_page
from radstand.sync.range_queries import (
    RANGES,
    SELECT_CHANGED_TABLES,
    SELECT_MILEAGES,
    SELECT_TOMBSTONES,
    RangeParameters,
    build_range_condition,
    build_range_parameters,
)
from radstand.sync.record_type import RecordType
from radstand.sync.registry import RECORD_TYPES
from radstand.sync.schemas import RecordKey, SyncCursor, SyncRequest, VehicleMileage
from radstand.sync.spaces import list_spaces
from radstand.versions.models import SyncedRow, Tombstone

TYPE_NAMES = {record_type.model.__tablename__: record_type.name for record_type in RECORD_TYPES}


@dataclass
class PulledPage:
    cursors: list[SyncCursor]
    has_more: bool
    rows: list[SyncedRow] = field(default_factory=list)
    deletions: list[RecordKey] = field(default_factory=list)
    mileages: list[VehicleMileage] = field(default_factory=list)


async def list_rows(
    session: AsyncSession, user_id: UUID, record_type: RecordType, parameters: RangeParameters
) -> list[SyncedRow]:
    model = record_type.model
    query = (
        select(model)
        .join(RANGES, build_range_condition(model.get_space_column(), model.version))
        .where(build_read_condition(user_id, RANGES.c.role, record_type.driver_access))
    )
    return list(await session.scalars(query, parameters))


async def list_deletions(session: AsyncSession, parameters: RangeParameters) -> list[RecordKey]:
    return [
        RecordKey(type=TYPE_NAMES[tombstone.table_name], id=tombstone.record_id)
        for tombstone in await session.scalars(SELECT_TOMBSTONES, parameters)
    ]


async def list_mileages(session: AsyncSession, parameters: RangeParameters) -> list[VehicleMileage]:
    rows = await session.execute(SELECT_MILEAGES, parameters)
    return [VehicleMileage.model_validate(row) for row in rows]


async def pull_page(session: AsyncSession, user_id: UUID, request: SyncRequest) -> PulledPage:
    # Roles, counters and rows must come from one snapshot.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    plan = plan_page(request.cursors, await list_spaces(session, user_id, request.space_ids))
    page = PulledPage(plan.cursors, plan.has_more)
    if not plan.ranges:
        return page
    parameters = build_range_parameters(plan.ranges)
    changed_tables = set(await session.scalars(SELECT_CHANGED_TABLES, parameters))
    for record_type in RECORD_TYPES:
        if record_type.model.__tablename__ in changed_tables:
            page.rows += await list_rows(session, user_id, record_type, parameters)
    if Tombstone.__tablename__ in changed_tables:
        page.deletions = await list_deletions(session, parameters)
    page.mileages = await list_mileages(session, parameters)
    return page
