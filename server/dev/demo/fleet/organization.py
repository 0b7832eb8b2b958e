from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.fleet.audits import build_audits
from dev.demo.fleet.records import LOGGED_DAY_COUNT, build_costs, build_damages, build_trips
from dev.demo.vehicles import get_month_end
from radstand.auth.service import get_or_create_user
from radstand.database import get_current_time
from radstand.organizations.invitations import accept_invitation, insert_invitation
from radstand.organizations.schemas import InvitationRequest
from radstand.organizations.service import create_organization
from radstand.users.models import User
from radstand.vehicles.models import BodyType, FuelType, PaintColor, Vehicle
from radstand.vehicles.service import create_vehicle
from radstand.versions.service import save_rows

VEHICLES = [
    ("Service 1", "VW", "Caddy", 2021, 68_400, BodyType.VAN, PaintColor.WHITE),
    ("Pool", "VW", "Golf", 2020, 54_100, BodyType.HATCHBACK, PaintColor.RED),
    ("Service 2", "Ford", "Transit Custom", 2022, 47_900, BodyType.VAN, PaintColor.ORANGE),
    ("Sales", "Škoda", "Superb Combi", 2023, 39_250, BodyType.ESTATE, PaintColor.BLUE),
    ("Projects", "VW", "Tiguan", 2022, 58_700, BodyType.SUV, PaintColor.GREEN),
    ("Management", "BMW", "520d", 2024, 21_300, BodyType.SEDAN, PaintColor.BLACK),
]


def build_vehicles(owner: User) -> list[Vehicle]:
    return [
        Vehicle(
            created_by=owner.id,
            created_at=get_current_time()
            - timedelta(days=LOGGED_DAY_COUNT + len(VEHICLES) - index),
            nickname=nickname,
            make=make,
            model=model,
            year=year,
            plate=f"M BH {101 + index}",
            mileage_km=mileage_km,
            inspection_due=get_month_end(1 + index * 4),
            fuel_type=FuelType.DIESEL,
            body_type=body_type,
            paint_color=color,
        )
        for index, (nickname, make, model, year, mileage_km, body_type, color) in enumerate(
            VEHICLES
        )
    ]


async def create_demo_fleet(session: AsyncSession, owner: User, driver_email: str) -> None:
    membership = await create_organization(session, owner, "Brandl Haustechnik")
    membership.name = "Katrin Brandl"
    organization_id = membership.organization_id
    vehicles = build_vehicles(owner)
    for vehicle in vehicles:
        vehicle.organization_id = organization_id
        await create_vehicle(session, vehicle)

    driver_ids = dict.fromkeys(vehicles, owner.id)
    for name, email, assigned_vehicles in [
        ("Jonas Weber", driver_email, vehicles[:2]),
        ("Elif Demir", "elif.demir@example.com", vehicles[2:3]),
        ("Markus Huber", "markus.huber@example.com", vehicles[3:5]),
    ]:
        vehicle_ids = [vehicle.id for vehicle in assigned_vehicles]
        request = InvitationRequest(name=name, email=email, vehicle_ids=vehicle_ids)
        invitation = await insert_invitation(session, organization_id, request)
        driver = await get_or_create_user(session, email)
        await accept_invitation(session, driver, invitation.id)
        driver_ids |= dict.fromkeys(assigned_vehicles, driver.id)
    open_request = InvitationRequest(name="Lena Fischer", email="lena.fischer@example.com")
    await insert_invitation(session, organization_id, open_request)

    for index, (vehicle, driver_id) in enumerate(driver_ids.items()):
        trips = build_trips(vehicle, driver_id, index)
        await save_rows(session, trips)
        await save_rows(session, build_costs(trips, owner.id, index))
        await save_rows(session, build_damages(vehicle, driver_id, index))
        await save_rows(session, build_audits(vehicle, index))
