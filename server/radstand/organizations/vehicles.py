from collections.abc import Collection
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.service import get_accessible_vehicle
from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.memberships.models import Organization
from radstand.organizations.schemas import FleetVehicleRequest
from radstand.vehicles.models import Vehicle
from radstand.vehicles.service import create_vehicle
from radstand.versions.models import Tombstone
from radstand.versions.service import lock_counters, save_rows


async def check_fleet_vehicles(
    session: AsyncSession, organization_id: UUID, vehicle_ids: Collection[UUID]
) -> None:
    found_ids = await session.scalars(
        select(Vehicle.id).where(
            Vehicle.id.in_(vehicle_ids), Vehicle.organization_id == organization_id
        )
    )
    if missing_ids := set(vehicle_ids) - set(found_ids):
        raise NotFoundError(ErrorCode.NOT_FOUND, f"vehicle_id={min(missing_ids)} does not exist")


async def add_vehicle(
    session: AsyncSession, organization_id: UUID, user_id: UUID, request: FleetVehicleRequest
) -> Vehicle:
    # The lock makes a retry wait for the first request.
    await session.get(Organization, organization_id, with_for_update={"key_share": True})
    vehicle_id = uuid5(organization_id, str(request.request_id))
    if await session.get(Tombstone, (Vehicle.__tablename__, vehicle_id)):
        raise NotFoundError(ErrorCode.NOT_FOUND, f"vehicle_id={vehicle_id} is deleted")
    columns = request.model_dump(by_alias=False, exclude={"request_id"})
    vehicle = await session.get(Vehicle, vehicle_id)
    if vehicle is None:
        vehicle = Vehicle(
            id=vehicle_id, organization_id=organization_id, created_by=user_id, **columns
        )
        return await create_vehicle(session, vehicle)
    await check_fleet_vehicles(session, organization_id, [vehicle_id])
    for name, value in columns.items():
        setattr(vehicle, name, value)
    await save_rows(session, [vehicle])
    return vehicle


async def move_vehicle(
    session: AsyncSession, organization_id: UUID, user_id: UUID, vehicle_id: UUID
) -> Vehicle:
    """user_id must be an admin, so each accessible vehicle is their own or already moved."""
    await lock_counters(session, [vehicle_id])
    vehicle = await get_accessible_vehicle(session, user_id, vehicle_id)
    vehicle.owner_id = None
    vehicle.organization_id = organization_id
    await save_rows(session, [vehicle])
    return vehicle
