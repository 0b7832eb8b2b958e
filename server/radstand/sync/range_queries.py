"""The queries of a pull. Each is built once and takes the result of build_range_parameters."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    bindparam,
    func,
    literal,
    select,
    union,
)

from radstand.mileage.service import build_highest_mileage_column
from radstand.sync.paging import VersionRange
from radstand.sync.registry import RECORD_TYPES
from radstand.vehicles.models import Vehicle
from radstand.versions.models import SyncedRow, Tombstone

RangeParameters = dict[str, Sequence[object]]

RANGES = (
    func.unnest(
        bindparam("space_ids", type_=ARRAY(Uuid)),
        bindparam("roles", type_=ARRAY(Text)),
        bindparam("start_versions", type_=ARRAY(BigInteger)),
        bindparam("end_versions", type_=ARRAY(BigInteger)),
    )
    .table_valued("space_id", "role", "start_version", "end_version")
    .render_derived()
)


def build_range_parameters(ranges: list[VersionRange]) -> RangeParameters:
    return {
        "space_ids": [item.end.space_id for item in ranges],
        "roles": [item.end.role.value for item in ranges],
        "start_versions": [item.start_version for item in ranges],
        "end_versions": [item.end.version for item in ranges],
    }


def build_range_condition(
    space_id: SQLColumnExpression[UUID], version: SQLColumnExpression[int]
) -> ColumnElement[bool]:
    return and_(
        space_id == RANGES.c.space_id,
        version > RANGES.c.start_version,
        version <= RANGES.c.end_version,
    )


def select_table_name(model: type[SyncedRow]) -> Select[str]:
    """Return the table's name once for each of its rows in RANGES."""
    is_in_range = build_range_condition(model.get_space_column(), model.version)
    return select(literal(model.__tablename__)).where(is_in_range)


IS_TOMBSTONE_IN_RANGE = build_range_condition(Tombstone.space_id, Tombstone.version)
SELECT_CHANGED_TABLES = union(
    select(literal(Tombstone.__tablename__)).where(IS_TOMBSTONE_IN_RANGE),
    *(select_table_name(record_type.model) for record_type in RECORD_TYPES),
)
SELECT_TOMBSTONES = select(Tombstone).join(RANGES, IS_TOMBSTONE_IN_RANGE)
SELECT_MILEAGES = select(
    Vehicle.id.label("vehicle_id"), build_highest_mileage_column().label("highest_mileage_km")
).join_from(Vehicle, RANGES, Vehicle.id == RANGES.c.space_id)
