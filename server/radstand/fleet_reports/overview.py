from uuid import UUID

from sqlalchemy import any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.damages.models import Damage
from radstand.fleet_reports.columns import TRIP_DISTANCE
from radstand.fleet_reports.costs import sum_monthly_costs
from radstand.fleet_reports.parameters import DateRange
from radstand.fleet_reports.recalls import IS_RECALL_CHECKED, OPEN_RECALL_COUNT
from radstand.fleet_reports.schemas import FleetCounts, FleetOverview, MonthlyDistance
from radstand.memberships.models import IS_ACTIVE_MEMBER, Membership
from radstand.trips.models import Trip
from radstand.vehicles.models import Vehicle


async def sum_monthly_distances(
    session: AsyncSession, organization_id: UUID, date_range: DateRange
) -> list[MonthlyDistance]:
    vehicle_ids = select(Vehicle.id).where(Vehicle.organization_id == organization_id)
    # Unlike a join, the array lets PostgreSQL choose an index-only scan.
    is_fleet_trip = Trip.vehicle_id == any_(func.array(vehicle_ids.scalar_subquery()))
    # Grouping by day first formats each date once instead of once for each trip.
    days = (
        select(Trip.date, Trip.purpose, func.sum(TRIP_DISTANCE), func.count().label("trip_count"))
        .where(is_fleet_trip, Trip.is_current, date_range.includes_date(Trip.date))
        .group_by(Trip.date, Trip.purpose)
        .subquery()
    )
    month = func.to_char(days.c.date, "YYYY-MM").label("month")
    rows = await session.execute(
        select(
            month,
            days.c.purpose,
            func.sum(days.c.sum).label("distance_km"),
            func.sum(days.c.trip_count).label("trip_count"),
        )
        .group_by(month, days.c.purpose)
        .order_by(month, days.c.purpose)
    )
    return [MonthlyDistance.model_validate(row) for row in rows]


async def count_fleet_records(session: AsyncSession, organization_id: UUID) -> FleetCounts:
    is_unsold_vehicle = (Vehicle.organization_id == organization_id) & ~Vehicle.is_sold
    is_member = (Membership.organization_id == organization_id) & IS_ACTIVE_MEMBER
    open_damages = select().join_from(Damage, Vehicle).where(is_unsold_vehicle, ~Damage.is_repaired)
    vehicles = select().select_from(Vehicle).where(is_unsold_vehicle)
    recall_count = func.coalesce(func.sum(OPEN_RECALL_COUNT), 0)
    damage_cost = func.coalesce(func.sum(Damage.cost_cents), 0)
    result = await session.execute(
        select(
            vehicles.add_columns(func.count()).label("vehicle_count"),
            select(func.count()).where(is_member).label("member_count"),
            open_damages.add_columns(func.count()).label("open_damage_count"),
            open_damages.add_columns(damage_cost).label("open_damage_cost_cents"),
            vehicles.add_columns(recall_count).label("open_recall_count"),
            vehicles.add_columns(func.count())
            .where(~IS_RECALL_CHECKED)
            .label("unchecked_vehicle_count"),
        )
    )
    return FleetCounts.model_validate(result.one())


async def build_overview(
    session: AsyncSession, organization_id: UUID, date_range: DateRange
) -> FleetOverview:
    return FleetOverview(
        counts=await count_fleet_records(session, organization_id),
        costs=await sum_monthly_costs(session, organization_id, date_range),
        distances=await sum_monthly_distances(session, organization_id, date_range),
    )
