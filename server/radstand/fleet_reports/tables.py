from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.audits.models import AuditPlan, AuditResult
from radstand.batches import SortColumns
from radstand.damages.models import Damage
from radstand.fleet_reports import columns, recalls
from radstand.fleet_reports.paging import fetch_page, sort_nulls_last
from radstand.fleet_reports.parameters import (
    AuditPlanQuery,
    AuditResultQuery,
    DamageQuery,
    DriverQuery,
    VehicleQuery,
)
from radstand.fleet_reports.schemas import (
    AuditPlanRow,
    AuditResultRow,
    DamageRow,
    DriverRow,
    TablePage,
    VehicleRow,
)
from radstand.fleet_reports.search import (
    match_member,
    match_text,
    match_vehicle,
    match_vehicle_or_author,
)
from radstand.memberships.models import Membership, MemberStatus
from radstand.mileage.service import build_highest_mileage_column
from radstand.vehicles.models import Vehicle

DRIVER_ARRAY = columns.build_object_array(
    columns.ASSIGNED_MEMBERS, id=Membership.id, name=columns.MEMBER_NAME
)
VEHICLE_ARRAY = columns.build_object_array(
    columns.ASSIGNED_VEHICLES, id=Vehicle.id, name=columns.VEHICLE_NAME, plate=Vehicle.plate
)


async def list_vehicles(
    session: AsyncSession, organization_id: UUID, parameters: VehicleQuery
) -> TablePage[VehicleRow]:
    has_matching_driver = columns.ASSIGNED_MEMBERS.where(match_member(parameters.search)).exists()
    mileage_km = build_highest_mileage_column()
    distance_km = columns.sum_vehicle_distance(parameters)
    cost_cents = columns.sum_vehicle_costs(parameters)
    query = select(
        Vehicle.id,
        Vehicle.inspection_due,
        columns.VEHICLE_LABEL,
        mileage_km.label("mileage_km"),
        distance_km.label("distance_km"),
        cost_cents.label("cost_cents"),
        DRIVER_ARRAY.label("drivers"),
        recalls.OPEN_RECALL_ARRAY.label("open_recalls"),
        recalls.IS_RECALL_CHECKED.label("is_recall_checked"),
    ).where(
        Vehicle.organization_id == organization_id,
        match_vehicle(parameters.search) | has_matching_driver,
    )
    sort_options: dict[str, SortColumns] = {
        "vehicle": [func.lower(columns.MODEL_NAME)],
        "plate": sort_nulls_last(Vehicle.plate, parameters),
        "mileage": [func.coalesce(mileage_km, 0)],
        "distance": [distance_km],
        "cost": [cost_cents],
        "recalls": [recalls.OPEN_RECALL_COUNT, ~recalls.IS_RECALL_CHECKED],
        "inspection": sort_nulls_last(Vehicle.inspection_due, parameters),
    }
    sort_columns = [*sort_options[parameters.sort], Vehicle.id]
    return await fetch_page(session, VehicleRow, query, sort_columns, parameters)


async def list_drivers(
    session: AsyncSession, organization_id: UUID, parameters: DriverQuery
) -> TablePage[DriverRow]:
    matching_vehicles = columns.ASSIGNED_VEHICLES.where(match_vehicle(parameters.search))
    distance_km = columns.sum_member_distance(organization_id, parameters)
    query = select(
        Membership.__table__,
        Membership.email.label("email"),
        distance_km.label("distance_km"),
        VEHICLE_ARRAY.label("vehicles"),
    ).where(
        Membership.organization_id == organization_id,
        Membership.status != MemberStatus.REMOVED,
        match_member(parameters.search) | matching_vehicles.exists(),
    )
    sort_options: dict[str, SortColumns] = {
        "name": [],
        "role": [Membership.role],
        "status": [Membership.status],
        "distance": [distance_km],
    }
    sort_columns = [*sort_options[parameters.sort], func.lower(columns.MEMBER_NAME), Membership.id]
    return await fetch_page(session, DriverRow, query, sort_columns, parameters)


async def list_damages(
    session: AsyncSession, organization_id: UUID, parameters: DamageQuery
) -> TablePage[DamageRow]:
    search = parameters.search
    is_match = or_(
        match_text(search, Damage.description),
        match_vehicle_or_author(search, organization_id, Damage.vehicle_id, Damage.created_by),
    )
    query = (
        select(Damage.__table__, columns.VEHICLE_LABEL, columns.AUTHOR_NAME.label("reporter_name"))
        .join_from(Damage, Vehicle)
        .where(Vehicle.organization_id == organization_id, parameters.includes_vehicle(), is_match)
    )
    query = columns.join_author(query, organization_id, Damage.created_by)
    sort_options: dict[str, SortColumns] = {
        "date": [],
        "vehicle": [columns.VEHICLE_NAME],
        "reporter": [columns.AUTHOR_NAME],
        "cost": sort_nulls_last(Damage.cost_cents, parameters),
        "status": [Damage.is_repaired],
    }
    sort_columns = [*sort_options[parameters.sort], Damage.date, Damage.id]
    return await fetch_page(session, DamageRow, query, sort_columns, parameters)


async def list_audit_plans(
    session: AsyncSession, organization_id: UUID, parameters: AuditPlanQuery
) -> TablePage[AuditPlanRow]:
    last_result = (
        select(AuditResult.is_passed)
        .where(AuditResult.plan_id == AuditPlan.id)
        .order_by(AuditResult.date.desc(), AuditResult.version.desc())
        .limit(1)
    )
    query = (
        select(AuditPlan.__table__, columns.VEHICLE_LABEL, last_result.label("is_last_passed"))
        .join_from(AuditPlan, Vehicle)
        .where(Vehicle.organization_id == organization_id, parameters.includes_vehicle())
        .where(match_vehicle(parameters.search) | match_text(parameters.search, AuditPlan.title))
    )
    sort_options: dict[str, SortColumns] = {
        "due": [],
        "title": [AuditPlan.title],
        "vehicle": [columns.VEHICLE_NAME],
        "interval": [AuditPlan.interval_days],
    }
    sort_columns = [*sort_options[parameters.sort], AuditPlan.next_due, AuditPlan.id]
    return await fetch_page(session, AuditPlanRow, query, sort_columns, parameters)


async def list_audit_results(
    session: AsyncSession, organization_id: UUID, parameters: AuditResultQuery
) -> TablePage[AuditResultRow]:
    search = parameters.search
    query = (
        select(AuditResult.__table__, columns.VEHICLE_LABEL)
        .join_from(AuditResult, Vehicle)
        .where(Vehicle.organization_id == organization_id, parameters.includes_vehicle())
        .where(match_vehicle(search) | match_text(search, AuditResult.title, AuditResult.inspector))
    )
    sort_options: dict[str, SortColumns] = {
        "date": [],
        "title": [AuditResult.title],
        "vehicle": [columns.VEHICLE_NAME],
        "inspector": sort_nulls_last(AuditResult.inspector, parameters),
        "result": [AuditResult.is_passed],
    }
    sort_columns = [*sort_options[parameters.sort], AuditResult.date, AuditResult.id]
    return await fetch_page(session, AuditResultRow, query, sort_columns, parameters)
