from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from radstand.batches import RowQuery
from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.fleet_reports import columns, trip_groups
from radstand.fleet_reports.paging import fetch_page, fetch_rows
from radstand.fleet_reports.parameters import PageQuery, TripQuery
from radstand.fleet_reports.schemas import TablePage, TripHistoryRow, TripRow
from radstand.fleet_reports.search import match_vehicle_or_author
from radstand.trips.models import Trip
from radstand.vehicles.models import Vehicle


def build_last_revision_condition() -> ColumnElement[bool]:
    successor = aliased(Trip)
    successors = select(successor.id).where(
        successor.original_id == Trip.original_id, successor.revision > Trip.revision
    )
    final_cancellation_ids = select(Trip.id).where(
        Trip.original_id.is_not(None), Trip.is_cancellation, ~successors.exists()
    )
    return Trip.is_current | Trip.id.in_(final_cancellation_ids.correlate(None))


def build_gap_column() -> ColumnElement[int]:
    earlier = aliased(Trip)
    previous_end_km = (
        select(func.max(earlier.end_km))
        .where(earlier.vehicle_id == Trip.vehicle_id, earlier.is_current)
        .where(
            tuple_(earlier.start_km, earlier.end_km, earlier.id)
            < tuple_(Trip.start_km, Trip.end_km, Trip.id)
        )
        .scalar_subquery()
    )
    # An overlap is at most the trip's own distance.
    covered_km = func.least(func.coalesce(previous_end_km, Trip.start_km), Trip.end_km)
    return case((Trip.is_current, Trip.start_km - covered_km), else_=0)


def build_unassignment_column() -> ColumnElement[datetime | None]:
    """A trip is flagged if any of its revisions is a late record."""
    revision = aliased(Trip)
    original_id = func.coalesce(Trip.original_id, Trip.id)
    return (
        select(func.min(revision.unassigned_at))
        .where((revision.id == original_id) | (revision.original_id == original_id))
        .scalar_subquery()
    )


def select_last_revisions(organization_id: UUID, parameters: TripQuery) -> RowQuery:
    """Select the last revision of each trip, including cancellations."""
    query = (
        select(
            *(column for column in Trip.__table__.c if column.name != "unassigned_at"),
            build_unassignment_column().label("unassigned_at"),
            columns.VEHICLE_LABEL,
            columns.AUTHOR_NAME.label("driver_name"),
            build_gap_column().label("gap_km"),
        )
        .join_from(Trip, Vehicle)
        .where(Vehicle.organization_id == organization_id, parameters.includes_date(Trip.date))
        .where(parameters.includes_vehicle(), build_last_revision_condition())
    )
    if search := parameters.search:
        query = query.where(
            Trip.search_text.contains(search.lower(), autoescape=True)
            | match_vehicle_or_author(search, organization_id, Trip.vehicle_id, Trip.driver_id)
        )
    if parameters.purpose:
        query = query.where(Trip.purpose == parameters.purpose)
    return columns.join_author(query, organization_id, Trip.driver_id)


async def list_trips(
    session: AsyncSession, organization_id: UUID, parameters: TripQuery
) -> TablePage[TripRow]:
    query = select_last_revisions(organization_id, parameters)
    groups = await trip_groups.list_trip_groups(session, organization_id, query, parameters)
    keys, offset = trip_groups.locate_page(groups, parameters)
    rows = await fetch_rows(
        session,
        TripRow,
        query.where(trip_groups.match_keys(parameters.sort, keys)),
        [trip_groups.get_sort_column(parameters.sort), Trip.date, Trip.start_km, Trip.id],
        parameters.model_copy(update={"offset": offset}),
    )
    return TablePage(rows=rows, total_count=sum(group.trip_count for group in groups))


async def list_trip_revisions(
    session: AsyncSession, organization_id: UUID, original_id: UUID, page: PageQuery
) -> TablePage[TripHistoryRow]:
    query = (
        select(Trip.__table__, columns.AUTHOR_NAME.label("author_name"))
        .join_from(Trip, Vehicle)
        .where(Vehicle.organization_id == organization_id)
        .where((Trip.id == original_id) | (Trip.original_id == original_id))
    )
    query = columns.join_author(query, organization_id, Trip.created_by)
    revisions = await fetch_page(session, TripHistoryRow, query, [Trip.revision, Trip.id], page)
    if revisions.total_count == 0:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"trip_id={original_id} does not exist")
    return revisions
