from sqlalchemy import ColumnElement, func, select

from radstand.diary.models import DiaryEntry
from radstand.maintenance.models import MaintenanceItem
from radstand.trips.models import Trip
from radstand.vehicles.models import Vehicle


def build_highest_mileage_column() -> ColumnElement[int | None]:
    """Return the highest reading of the Vehicle row in the enclosing query, or NULL."""
    return func.greatest(
        Vehicle.mileage_km,
        select(func.max(DiaryEntry.mileage_km))
        .where(DiaryEntry.vehicle_id == Vehicle.id)
        .scalar_subquery(),
        select(func.max(MaintenanceItem.completed_km))
        .where(MaintenanceItem.vehicle_id == Vehicle.id)
        .scalar_subquery(),
        select(func.max(Trip.end_km))
        .where(Trip.vehicle_id == Vehicle.id, Trip.is_current)
        .scalar_subquery(),
    )
