"""Decides who may read and write which vehicle and record."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, false, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.vehicles.models import Vehicle
from radstand.versions.models import SyncedRow


class AccessRole(StrEnum):
    OWNER = auto()
    ADMIN = auto()
    DRIVER = auto()


@dataclass(frozen=True)
class DriverAccess:
    """What a driver may do with one record type. Owners and admins have no restriction."""

    # Takes the driver's user id and returns the condition for the rows that they receive.
    build_read_filter: Callable[[UUID], ColumnElement[bool]] = lambda _: false()
    can_write_own: bool = False


def select_vehicle_roles(user_id: UUID) -> Subquery:
    """Return one (vehicle_id, role) row for each vehicle that user_id can access."""
    return (
        select(Vehicle.id.label("vehicle_id"), literal(AccessRole.OWNER.value).label("role"))
        .where(Vehicle.owner_id == user_id)
        .subquery()
    )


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
