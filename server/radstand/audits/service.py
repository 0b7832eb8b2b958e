from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.audits.models import AuditPlan, AuditResult
from radstand.audits.schemas import AuditCompletion, AuditPlanRequest, AuditPlanValues
from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import ConflictError, InvalidInputError, NotFoundError
from radstand.organizations.vehicles import check_fleet_vehicles
from radstand.vehicles.models import Vehicle
from radstand.versions.service import add_tombstone, lock_counters, lock_row_counters, save_rows

# The client's calendar date can be ahead of the date in UTC.
MAX_UTC_OFFSET = timedelta(hours=14)


async def lock_plan(session: AsyncSession, organization_id: UUID, plan_id: UUID) -> AuditPlan:
    query = (
        select(AuditPlan)
        .join(Vehicle)
        .where(AuditPlan.id == plan_id, Vehicle.organization_id == organization_id)
    )
    vehicle_ids = await session.scalars(query.with_only_columns(AuditPlan.vehicle_id))
    await lock_counters(session, vehicle_ids.all())
    plan = await session.scalar(query)
    if plan is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"plan_id={plan_id} does not exist")
    return plan


async def create_plans(
    session: AsyncSession, organization_id: UUID, user_id: UUID, request: AuditPlanRequest
) -> list[AuditPlan]:
    """A vehicle that has an equal plan gets no second one, so the request can be repeated."""
    await check_fleet_vehicles(session, organization_id, request.vehicle_ids)
    await lock_counters(session, request.vehicle_ids)
    columns = request.model_dump(by_alias=False, exclude={"vehicle_ids"})
    query = select(AuditPlan).where(AuditPlan.vehicle_id.in_(request.vehicle_ids))
    equal_plans = await session.scalars(query.filter_by(**columns))
    plans_by_vehicle_id = {plan.vehicle_id: plan for plan in equal_plans}
    new_plans = [
        AuditPlan(vehicle_id=vehicle_id, created_by=user_id, **columns)
        for vehicle_id in dict.fromkeys(request.vehicle_ids)
        if vehicle_id not in plans_by_vehicle_id
    ]
    await save_rows(session, new_plans)
    return [*plans_by_vehicle_id.values(), *new_plans]


async def update_plan(session: AsyncSession, plan: AuditPlan, values: AuditPlanValues) -> None:
    for name, value in values.model_dump(by_alias=False).items():
        setattr(plan, name, value)
    await save_rows(session, [plan])


async def delete_plan(session: AsyncSession, plan: AuditPlan) -> None:
    counters = await lock_row_counters(session, [plan])
    await session.delete(plan)
    add_tombstone(session, AuditPlan, plan.id, counters[plan.vehicle_id])


def check_completion(plan: AuditPlan, completion: AuditCompletion) -> None:
    if completion.date > (get_current_time() + MAX_UTC_OFFSET).date():
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, f"date={completion.date} is in the future"
        )
    if [item.label for item in completion.items] != plan.checklist:
        raise ConflictError(
            ErrorCode.CHECKLIST_CHANGED, f"items differ from the checklist of plan_id={plan.id}"
        )


async def complete_plan(
    session: AsyncSession, plan: AuditPlan, user_id: UUID, completion: AuditCompletion
) -> AuditResult:
    """Record the result, and move next_due to one interval after the latest result."""
    if stored_result := await session.get(AuditResult, completion.id):
        if stored_result.plan_id != plan.id:
            raise InvalidInputError(ErrorCode.INVALID_REQUEST, f"id={completion.id} is in use")
        return stored_result
    check_completion(plan, completion)
    result = AuditResult(
        vehicle_id=plan.vehicle_id,
        created_by=user_id,
        plan_id=plan.id,
        title=plan.title,
        is_passed=all(item.is_passed for item in completion.items),
        **completion.model_dump(by_alias=False),
    )
    await save_rows(session, [result])
    latest_dates = await session.scalars(
        select(func.max(AuditResult.date)).where(AuditResult.plan_id == plan.id)
    )
    plan.next_due = latest_dates.one() + timedelta(days=plan.interval_days)
    await save_rows(session, [plan])
    return result
