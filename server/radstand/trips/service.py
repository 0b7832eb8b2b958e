from typing import Any
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.models import AccessRole
from radstand.trips.models import Trip
from radstand.trips.schemas import TripValues


async def find_last_revision(
    session: AsyncSession, vehicle_id: UUID, original_id: UUID
) -> Trip | None:
    is_original = (Trip.id == original_id) & Trip.original_id.is_(None)
    revisions = await session.scalars(
        select(Trip)
        .where(Trip.vehicle_id == vehicle_id, or_(is_original, Trip.original_id == original_id))
        .order_by(Trip.revision.desc())
        .limit(1)
    )
    return revisions.first()


async def prepare_trip_insert(
    session: AsyncSession, user_id: UUID, role: AccessRole, values: TripValues
) -> dict[str, Any] | None:
    """Number the revisions in order of arrival, so that concurrent corrections are both kept."""
    if values.original_id is None:
        return {"driver_id": user_id, "revision": 0, "is_current": True}
    previous = await find_last_revision(session, values.vehicle_id, values.original_id)
    if previous is None or (role is AccessRole.DRIVER and previous.driver_id != user_id):
        return None
    previous.is_current = False
    return {
        "driver_id": previous.driver_id,
        "revision": previous.revision + 1,
        "is_current": not values.is_cancellation,
    }
