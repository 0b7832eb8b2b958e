from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.diary.models import DiaryCategory, DiaryEntry
from radstand.fleet_reports.columns import VEHICLE_LABEL, sum_vehicle_costs, sum_vehicle_distance
from radstand.fleet_reports.paging import fetch_page
from radstand.fleet_reports.parameters import DateRange, VehicleCostQuery
from radstand.fleet_reports.schemas import MonthlyCategoryCost, TablePage, VehicleCostRow
from radstand.vehicles.models import Vehicle


async def sum_monthly_costs(
    session: AsyncSession, organization_id: UUID, date_range: DateRange
) -> list[MonthlyCategoryCost]:
    days = (
        select(DiaryEntry.date, DiaryEntry.category, func.sum(DiaryEntry.amount_cents))
        .join(Vehicle)
        .where(Vehicle.organization_id == organization_id)
        .where(date_range.includes_date(DiaryEntry.date))
        .group_by(DiaryEntry.date, DiaryEntry.category)
        .subquery()
    )
    month = func.to_char(days.c.date, "YYYY-MM").label("month")
    rows = await session.execute(
        select(month, days.c.category, func.sum(days.c.sum).label("amount_cents"))
        .group_by(month, days.c.category)
        .order_by(month, days.c.category)
    )
    return [MonthlyCategoryCost.model_validate(row) for row in rows]


async def list_vehicle_costs(
    session: AsyncSession, organization_id: UUID, parameters: VehicleCostQuery
) -> TablePage[VehicleCostRow]:
    conditions = [DiaryEntry.category == parameters.category] if parameters.category else []
    cost_cents = sum_vehicle_costs(parameters, *conditions)
    is_running_cost = DiaryEntry.category != DiaryCategory.PURCHASE
    query = select(
        Vehicle.id,
        VEHICLE_LABEL,
        cost_cents.label("cost_cents"),
        sum_vehicle_costs(parameters, *conditions, is_running_cost).label("running_cost_cents"),
        sum_vehicle_distance(parameters).label("distance_km"),
    ).where(Vehicle.organization_id == organization_id, cost_cents != 0)
    return await fetch_page(session, VehicleCostRow, query, [cost_cents, Vehicle.id], parameters)
