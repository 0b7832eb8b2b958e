from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.users.models import Plan, User
from radstand.vehicles.models import Vehicle
from radstand.versions.service import add_vehicle_counter, save_rows

FREE_VEHICLE_LIMIT = 3


async def create_vehicle(session: AsyncSession, vehicle: Vehicle) -> Vehicle:
    vehicle.id = vehicle.id or uuid4()
    add_vehicle_counter(session, vehicle.id)
    await session.flush()
    await save_rows(session, [vehicle])
    return vehicle


async def is_vehicle_limit_reached(session: AsyncSession, user: User) -> bool:
    if user.plan is not Plan.FREE:
        return False
    result = await session.execute(
        select(func.count()).where(Vehicle.owner_id == user.id, ~Vehicle.is_sold)
    )
    return result.scalar_one() >= FREE_VEHICLE_LIMIT
