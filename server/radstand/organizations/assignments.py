from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.database import get_current_time
from radstand.memberships.models import IS_CURRENT_ASSIGNMENT, Assignment, Membership
from radstand.organizations.vehicles import check_fleet_vehicles


async def assign_vehicles(
    session: AsyncSession, member: Membership, vehicle_ids: Collection[UUID]
) -> None:
    if not vehicle_ids:
        return
    await check_fleet_vehicles(session, member.organization_id, vehicle_ids)
    rows = [{"membership_id": member.id, "vehicle_id": vehicle_id} for vehicle_id in vehicle_ids]
    await session.execute(insert(Assignment).on_conflict_do_nothing(), rows)


async def end_assignments(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    statement = update(Assignment).where(IS_CURRENT_ASSIGNMENT, *conditions)
    await session.execute(statement.values(ended_at=get_current_time()))


async def unassign_vehicle(session: AsyncSession, member: Membership, vehicle_id: UUID) -> None:
    await end_assignments(
        session, Assignment.membership_id == member.id, Assignment.vehicle_id == vehicle_id
    )
