from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from radstand.database import get_current_time
from radstand.parking.models import ParkingSpot
from radstand.vehicles.models import Vehicle
from radstand.versions.service import save_rows


async def create_demo_parking_spot(session: AsyncSession, vehicle: Vehicle) -> None:
    spot = ParkingSpot(
        user_id=vehicle.owner_id,
        created_by=vehicle.owner_id,
        vehicle_id=vehicle.id,
        latitude=48.1389,
        longitude=11.5778,
        note="Level 2, row F",
        saved_at=get_current_time() - timedelta(minutes=72),
    )
    await save_rows(session, [spot])
