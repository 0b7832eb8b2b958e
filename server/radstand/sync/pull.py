from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    Uuid,
    and_,
    func,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.service import build_read_condition
from radstand.sync.paging import VersionRange, plan_page
from radstand.sync.registry import RECORD_TYPES
from radstand.sync.schemas import RecordKey, SyncCursor, VehicleMileage
from radstand.sync.spaces import list_spaces
from radstand.vehicles.mileage import build_highest_mileage_column
from radstand.vehicles.models import Vehicle
from radstand.versions.models import SyncedRow, Tombstone

TYPE_NAMES = {record_type.model.__tablename__: record_type.name for record_type in RECORD_TYPES}


@dataclass
class PulledPage:
    cursors: list[SyncCursor]
    has_more: bool
    rows: list[SyncedRow] = field(default_factory=list)
    deletions: list[RecordKey] = field(default_factory=list)
    mileages: list[VehicleMileage] = field(default_factory=list)


def build_range_table(ranges: list[VersionRange]) -> TableValuedAlias:
    rows = func.unnest(
        literal([item.end.space_id for item in ranges], ARRAY(Uuid)),
        literal([item.end.role.value for item in ranges], ARRAY(Text)),
        literal([item.start_version for item in ranges], ARRAY(BigInteger)),
        literal([item.end.version for item in ranges], ARRAY(BigInteger)),
    )
    return rows.table_valued("space_id", "role", "start_version", "end_version").render_derived()


def build_range_condition(
    ranges: TableValuedAlias, space_id: SQLColumnExpression[UUID], version: SQLColumnExpression[int]
) -> ColumnElement[bool]:
    return and_(
        space_id == ranges.c.space_id,
        version > ranges.c.start_version,
        version <= ranges.c.end_version,
    )


async def list_rows(
    session: AsyncSession, user_id: UUID, ranges: TableValuedAlias
) -> list[SyncedRow]:
    rows: list[SyncedRow] = []
    for record_type in RECORD_TYPES:
        model = record_type.model
        rows += await session.scalars(
            select(model)
            .join(ranges, build_range_condition(ranges, model.get_space_column(), model.version))
            .where(build_read_condition(user_id, ranges.c.role, record_type.driver_access))
        )
    return rows


async def list_deletions(session: AsyncSession, ranges: TableValuedAlias) -> list[RecordKey]:
    is_in_range = build_range_condition(ranges, Tombstone.space_id, Tombstone.version)
    return [
        RecordKey(type=TYPE_NAMES[tombstone.table_name], id=tombstone.record_id)
        for tombstone in await session.scalars(select(Tombstone).join(ranges, is_in_range))
    ]


async def list_mileages(session: AsyncSession, ranges: TableValuedAlias) -> list[VehicleMileage]:
    rows = await session.execute(
        select(
            Vehicle.id.label("vehicle_id"),
            build_highest_mileage_column().label("highest_mileage_km"),
        ).join_from(Vehicle, ranges, Vehicle.id == ranges.c.space_id)
    )
    return [VehicleMileage.model_validate(row) for row in rows]


async def pull_page(session: AsyncSession, user_id: UUID, cursors: list[SyncCursor]) -> PulledPage:
    # Roles, counters and rows must come from one snapshot.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    plan = plan_page(cursors, await list_spaces(session, user_id))
    page = PulledPage(plan.cursors, plan.has_more)
    if plan.ranges:
        range_table = build_range_table(plan.ranges)
        page.rows = await list_rows(session, user_id, range_table)
        page.deletions = await list_deletions(session, range_table)
        page.mileages = await list_mileages(session, range_table)
    return page
