from dataclasses import dataclass

import httpx
from sqlalchemy import update

from radstand.users.models import Plan, User
from tests.sync.support import GOLF_VALUES

TRIP_VALUES = {"date": "2026-03-02", "startKm": 1000, "endKm": 1040, "purpose": "private"}
COST_VALUES = {"category": "fuel", "date": "2026-03-02", "amountCents": 4000}
DAMAGE_VALUES = {"date": "2026-03-02", "description": "Dent in the door"}
AUDIT_PLAN_VALUES = {
    "title": "Safety check",
    "checklist": ["Brakes"],
    "intervalDays": 30,
    "nextDue": "2026-03-01",
}


async def invite_member(admin, email, **fields):
    response = await admin.post("/fleet/invitations", json={"email": email, **fields})
    return response.raise_for_status().json()["id"]


async def join_fleet(admin, client, **fields):
    """Return the member id of client."""
    member_id = await invite_member(admin, client.account.email, **fields)
    (await client.post(f"/fleet/invitations/{member_id}/accept")).raise_for_status()
    return member_id


async def create_fleet_owner(create_signed_in_client):
    owner = await create_signed_in_client(plan=Plan.BUSINESS_PRO)
    (await owner.post("/fleet", json={"name": "Brandl GmbH"})).raise_for_status()
    return owner


async def set_plan(resources, client, plan):
    async with resources.session_factory.begin() as session:
        await session.execute(update(User).where(User.id == client.account.id).values(plan=plan))


@dataclass(frozen=True)
class Fleet:
    """An organization with one vehicle, which is assigned to one driver."""

    admin: httpx.AsyncClient
    driver: httpx.AsyncClient
    member_id: str
    vehicle_id: str

    def build_values(self, values, **overrides):
        return {"vehicleId": self.vehicle_id, **values, **overrides}

    async def unassign_vehicle(self):
        path = f"/fleet/members/{self.member_id}/vehicles/{self.vehicle_id}"
        (await self.admin.delete(path)).raise_for_status()

    async def create_audit_plan(self):
        body = AUDIT_PLAN_VALUES | {"vehicleIds": [self.vehicle_id]}
        response = await self.admin.post("/fleet/audit-plans", json=body)
        return response.raise_for_status().json()[0]["id"]


async def create_fleet(create_signed_in_client):
    admin = await create_fleet_owner(create_signed_in_client)
    response = await admin.post("/fleet/vehicles", json=GOLF_VALUES)
    vehicle_id = response.raise_for_status().json()["id"]
    driver = await create_signed_in_client()
    member_id = await join_fleet(admin, driver, name="Jonas Weber", vehicleIds=[vehicle_id])
    return Fleet(admin, driver, member_id, vehicle_id)
