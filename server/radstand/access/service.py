"""Decides who may read and write which vehicle and record."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, false, func, literal, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.models import AccessRole
from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.memberships.models import (
    FLEET_PLANS,
    IS_ACTIVE_MEMBER,
    IS_CURRENT_ASSIGNMENT,
    Assignment,
    MemberRole,
    Membership,
    Organization,
)
from radstand.vehicles.models import Vehicle
from radstand.versions.models import SyncedRow

LATE_RECORD_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class DriverAccess:
    """What a driver may do with one record type. Owners and admins have no restriction."""

    # Takes the driver's user id and returns the condition for the rows that they receive.
    build_read_filter: Callable[[UUID], ColumnElement[bool]] = lambda _: false()
    can_write_own: bool = False


def select_vehicle_users() -> Subquery:
    """Return (vehicle_id, user_id, role) for each owner, admin and assigned driver.

    These users can access the vehicle, and they receive its notifications.
    """
    owners = select(
        Vehicle.id.label("vehicle_id"),
        Vehicle.owner_id.label("user_id"),
        literal(AccessRole.OWNER.value).label("role"),
    ).where(Vehicle.owner_id.is_not(None))
    admins = (
        select(Vehicle.id, Membership.user_id, literal(AccessRole.ADMIN.value))
        .join_from(Vehicle, Membership, Membership.organization_id == Vehicle.organization_id)
        .where(IS_ACTIVE_MEMBER, Membership.role == MemberRole.ADMIN)
    )
    drivers = (
        select(Assignment.vehicle_id, Membership.user_id, literal(AccessRole.DRIVER.value))
        .join_from(Assignment, Membership)
        .where(IS_ACTIVE_MEMBER, Membership.role == MemberRole.DRIVER, IS_CURRENT_ASSIGNMENT)
    )
    return union_all(owners, admins, drivers).subquery()


def select_vehicle_roles(user_id: UUID) -> Subquery:
    """Return one (vehicle_id, role) row for each vehicle that user_id can access."""
    users = select_vehicle_users()
    return select(users.c.vehicle_id, users.c.role).where(users.c.user_id == user_id).subquery()


def select_recent_unassignments(user_id: UUID) -> Subquery:
    """Return (vehicle_id, unassigned_at) for each vehicle that still accepts late records."""
    return (
        select(Assignment.vehicle_id, func.max(Assignment.ended_at).label("unassigned_at"))
        .join_from(Assignment, Membership)
        .where(Membership.user_id == user_id)
        .where(Assignment.ended_at > get_current_time() - LATE_RECORD_PERIOD)
        .group_by(Assignment.vehicle_id)
        .subquery()
    )


async def find_recent_unassignments(
    session: AsyncSession, user_id: UUID, vehicle_ids: Collection[UUID]
) -> dict[UUID, datetime]:
    """Return unassigned_at for those of vehicle_ids that still accept late records."""
    if not vehicle_ids:
        return {}
    unassignments = select_recent_unassignments(user_id)
    query = select(unassignments).where(unassignments.c.vehicle_id.in_(vehicle_ids))
    return {row.vehicle_id: row.unassigned_at for row in await session.execute(query)}


async def find_lapsed_vehicle_ids(
    session: AsyncSession, vehicle_ids: Collection[UUID]
) -> set[UUID]:
    """Return those of vehicle_ids whose organization has no Business plan."""
    query = (
        select(Vehicle.id)
        .join(Organization)
        .where(Vehicle.id.in_(vehicle_ids), Organization.plan.not_in(FLEET_PLANS))
    )
    return set(await session.scalars(query))


async def get_accessible_vehicle(session: AsyncSession, user_id: UUID, vehicle_id: UUID) -> Vehicle:
    roles = select_vehicle_roles(user_id)
    vehicle = await session.scalar(
        select(Vehicle)
        .join(roles, roles.c.vehicle_id == Vehicle.id)
        .where(Vehicle.id == vehicle_id)
    )
    if vehicle is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"vehicle_id={vehicle_id} does not exist")
    return vehicle


def build_read_condition(
    user_id: UUID, role: ColumnElement[str], driver_access: DriverAccess
) -> ColumnElement[bool]:
    return or_(role != AccessRole.DRIVER.value, driver_access.build_read_filter(user_id))


def can_write_row(
    user_id: UUID, role: AccessRole, driver_access: DriverAccess, stored_row: SyncedRow | None
) -> bool:
    """stored_row is None for a new record."""
    if role is not AccessRole.DRIVER:
        return True
    return driver_access.can_write_own and (stored_row is None or stored_row.created_by == user_id)
