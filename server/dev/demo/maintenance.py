from datetime import date, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from radstand.database import get_current_time
from radstand.maintenance.models import (
    MaintenanceItem,
    MaintenanceStatus,
    MaintenanceTemplate,
    VisitStatus,
    WorkshopVisit,
)
from radstand.vehicles.models import Vehicle
from radstand.versions.models import VehicleScopedRow
from radstand.versions.service import save_rows

# The title, the interval in months and the interval in km.
TEMPLATE_VALUES = {
    MaintenanceTemplate.OIL: ("Oil change", 12, 15_000),
    MaintenanceTemplate.SERVICE: ("Service", 24, 30_000),
    MaintenanceTemplate.BRAKE_FLUID: ("Brake fluid", 24, None),
    MaintenanceTemplate.TYRES: ("Tyre change", 6, None),
    MaintenanceTemplate.CABIN_FILTER: ("Cabin filter", 12, 15_000),
    MaintenanceTemplate.SPARK_PLUGS: ("Spark plugs", 48, 60_000),
}


def get_date_in(day_count: int) -> date:
    return get_current_time().date() + timedelta(days=day_count)


def build_item(
    template: MaintenanceTemplate, due_in_days: int, **values: object
) -> MaintenanceItem:
    title, interval_months, interval_km = TEMPLATE_VALUES[template]
    return MaintenanceItem(
        title=title,
        template=template,
        due_date=get_date_in(due_in_days),
        interval_months=interval_months,
        interval_km=interval_km,
        **values,
    )


def build_rows_by_nickname() -> dict[str, list[VehicleScopedRow]]:
    visit = WorkshopVisit(
        id=uuid4(),
        status=VisitStatus.BOOKED,
        planned_date=get_date_in(9),
        workshop_name="Autohaus Muster",
    )
    planned = {"status": MaintenanceStatus.PLANNED, "visit_id": visit.id}
    done = {"status": MaintenanceStatus.DONE, "completed_date": get_date_in(-2)}
    return {
        "Daily": [
            build_item(MaintenanceTemplate.OIL, 3, completed_km=84_120, **done),
            build_item(MaintenanceTemplate.BRAKE_FLUID, 41),
            build_item(MaintenanceTemplate.CABIN_FILTER, 55, due_km=86_500),
            build_item(MaintenanceTemplate.TYRES, 124),
            build_item(MaintenanceTemplate.OIL, 363, due_km=99_120),
        ],
        "Family": [
            visit,
            build_item(MaintenanceTemplate.BRAKE_FLUID, 34, **planned),
            build_item(MaintenanceTemplate.CABIN_FILTER, 48, due_km=64_000, **planned),
            build_item(MaintenanceTemplate.OIL, 190, due_km=70_850),
        ],
        "Sunday": [
            build_item(MaintenanceTemplate.OIL, -21, due_km=123_650),
            build_item(MaintenanceTemplate.SPARK_PLUGS, 160, due_km=113_700),
        ],
        "Camper": [build_item(MaintenanceTemplate.SERVICE, 490, due_km=121_070)],
    }


async def create_demo_maintenance(session: AsyncSession, vehicles: list[Vehicle]) -> None:
    vehicles_by_nickname = {vehicle.nickname: vehicle for vehicle in vehicles}
    for nickname, rows in build_rows_by_nickname().items():
        for row in rows:
            row.vehicle_id = vehicles_by_nickname[nickname].id
            row.created_by = vehicles_by_nickname[nickname].created_by
        await save_rows(session, rows)
