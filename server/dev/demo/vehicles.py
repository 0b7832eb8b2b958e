import calendar
from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from radstand.database import get_current_time
from radstand.users.models import User
from radstand.vehicles.models import (
    BodyType,
    CustomField,
    CustomFieldType,
    FuelType,
    PaintColor,
    Vehicle,
)
from radstand.vehicles.service import create_vehicle
from radstand.versions.service import save_rows


def get_month_end(month_offset: int) -> date:
    """Return the last day of the month that is month_offset months after the current one."""
    today = get_current_time().date()
    year, month_index = divmod(today.year * 12 + today.month - 1 + month_offset, 12)
    return date(year, month_index + 1, calendar.monthrange(year, month_index + 1)[1])


def build_demo_vehicles() -> list[Vehicle]:
    insurance_due = get_month_end(2) + timedelta(days=1)
    return [
        Vehicle(
            nickname="Daily",
            make="VW",
            model="Golf",
            engine="1.4 TSI",
            year=2017,
            hsn="0603",
            tsn="BVM",
            plate="M RS 417",
            mileage_km=84_200,
            inspection_due=get_month_end(0),
            insurance_due=insurance_due,
            fuel_type=FuelType.PETROL,
            power_kw=92,
            body_type=BodyType.HATCHBACK,
            paint_color=PaintColor.BLUE,
        ),
        Vehicle(
            nickname="Family",
            make="Škoda",
            model="Octavia Combi",
            year=2020,
            plate="M KL 2081",
            mileage_km=61_450,
            inspection_due=get_month_end(18),
            insurance_due=insurance_due,
            fuel_type=FuelType.DIESEL,
            power_kw=110,
            body_type=BodyType.ESTATE,
            paint_color=PaintColor.GREEN,
        ),
        Vehicle(
            nickname="Sunday",
            make="Audi",
            model="TT",
            engine="2.0 TFSI",
            year=2012,
            plate="STA T 88",
            mileage_km=112_900,
            inspection_due=get_month_end(8),
            fuel_type=FuelType.PETROL,
            power_kw=155,
            body_type=BodyType.COUPE,
            paint_color=PaintColor.RED,
        ),
        Vehicle(
            nickname="Camper",
            make="VW",
            model="T6 Multivan",
            year=2019,
            plate="M BU 600",
            mileage_km=97_310,
            inspection_due=get_month_end(16),
            fuel_type=FuelType.DIESEL,
            power_kw=146,
            body_type=BodyType.VAN,
            paint_color=PaintColor.YELLOW,
        ),
    ]


async def create_demo_vehicles(session: AsyncSession, owner: User) -> list[Vehicle]:
    vehicles = build_demo_vehicles()
    for index, vehicle in enumerate(vehicles):
        vehicle.owner_id = vehicle.created_by = owner.id
        # The garage sorts by created_at.
        vehicle.created_at = get_current_time() - timedelta(days=len(vehicles) - index)
        await create_vehicle(session, vehicle)
    tyre_size = CustomField(
        vehicle_id=vehicles[0].id,
        created_by=owner.id,
        label="Tyre size",
        type=CustomFieldType.TEXT,
        value="205/55 R16",
    )
    await save_rows(session, [tyre_size])
    return vehicles
