"""Counts the trips per sort value, so that a page sorts only the groups that it overlaps."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.batches import RowQuery
from radstand.fleet_reports import columns
from radstand.fleet_reports.parameters import PageQuery, TripQuery
from radstand.trips.models import Trip
from radstand.vehicles.models import Vehicle

KEY_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "date": Trip.date,
    "vehicle": Trip.vehicle_id,
    "driver": Trip.driver_id,
    "purpose": Trip.purpose,
    "distance": columns.TRIP_DISTANCE,
}
# These sort options order by a name instead of the key.
NAME_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "vehicle": columns.VEHICLE_NAME,
    "driver": columns.AUTHOR_NAME,
}


@dataclass(frozen=True)
class TripGroup:
    # Several if vehicles or drivers share a name.
    keys: list[Any]
    trip_count: int


def get_sort_column(sort: str) -> SQLColumnExpression[Any]:
    return NAME_COLUMNS.get(sort, KEY_COLUMNS[sort])


async def list_trip_groups(
    session: AsyncSession, organization_id: UUID, trips: RowQuery, parameters: TripQuery
) -> list[TripGroup]:
    """Return the groups in the order of the table."""
    key_column: Label[Any] = KEY_COLUMNS[parameters.sort].label("key")
    counts = (
        trips.with_only_columns(key_column, func.count().label("trip_count"))
        .group_by(key_column)
        .subquery()
    )
    query: RowQuery = select(func.array_agg(counts.c.key), func.sum(counts.c.trip_count))
    if parameters.sort == "vehicle":
        query = query.join(Vehicle, Vehicle.id == counts.c.key)
    if parameters.sort == "driver":
        query = columns.join_author(query, organization_id, counts.c.key)
    sort_column = NAME_COLUMNS.get(parameters.sort, counts.c.key)
    sort_order = sort_column.desc() if parameters.is_descending else sort_column.asc()
    rows = await session.execute(query.group_by(sort_column).order_by(sort_order))
    return [TripGroup(keys, int(trip_count)) for keys, trip_count in rows]


def locate_page(groups: Sequence[TripGroup], page: PageQuery) -> tuple[list[Any], int]:
    """Return the keys of the groups that page overlaps, and its offset within those groups."""
    keys = []
    offset = page.offset
    start_index = 0
    for group in groups:
        if start_index + group.trip_count <= page.offset:
            offset -= group.trip_count
        elif start_index < page.offset + page.limit:
            keys += group.keys
        start_index += group.trip_count
    return keys, offset


def match_keys(sort: str, keys: Sequence[Any]) -> ColumnElement[bool]:
    """The key of a deleted driver is NULL, which IN does not match."""
    column = KEY_COLUMNS[sort]
    return column.in_(keys) | column.is_(None) if None in keys else column.in_(keys)
