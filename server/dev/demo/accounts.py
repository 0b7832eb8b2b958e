from sqlalchemy import select

from dev.demo.billing import create_demo_ledger, create_demo_subscription
from dev.demo.checklists import create_demo_checklist
from dev.demo.diary import create_demo_diaries
from dev.demo.fleet.organization import create_demo_fleet
from dev.demo.maintenance import create_demo_maintenance
from dev.demo.parking import create_demo_parking_spot
from dev.demo.price import create_demo_price_checks
from dev.demo.research import create_demo_research
from dev.demo.vehicles import create_demo_vehicles
from radstand.auth.service import get_or_create_user
from radstand.resources import Resources
from radstand.users.models import Plan, User

OWNER_EMAIL = "owner@example.com"
FLEET_ADMIN_EMAIL = "fleet@example.com"
DRIVER_EMAIL = "driver@example.com"
DEMO_EMAILS = [OWNER_EMAIL, FLEET_ADMIN_EMAIL, DRIVER_EMAIL]


async def create_demo_accounts(resources: Resources) -> None:
    """Add the demo accounts and their data, unless one of them exists."""
    async with resources.session_factory.begin() as session:
        if await session.scalar(select(User.id).where(User.email.in_(DEMO_EMAILS))):
            return
        owner = await get_or_create_user(session, OWNER_EMAIL)
        owner.plan = Plan.PERSONAL_PRO
        await create_demo_price_checks(session, owner)
        await create_demo_subscription(session, owner)
        vehicles = await create_demo_vehicles(session, owner)
        await create_demo_diaries(session, vehicles)
        await create_demo_maintenance(session, vehicles)
        await create_demo_parking_spot(session, vehicles[0])
        await create_demo_checklist(session, vehicles[0])
        await create_demo_research(session, vehicles[0])
        await create_demo_ledger(session, owner)
        fleet_admin = await get_or_create_user(session, FLEET_ADMIN_EMAIL)
        fleet_admin.plan = Plan.BUSINESS_PRO
        await create_demo_subscription(session, fleet_admin)
        await create_demo_fleet(session, fleet_admin, DRIVER_EMAIL)
