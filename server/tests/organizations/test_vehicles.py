import asyncio
from uuid import uuid4

from tests.organizations.support import create_fleet_owner
from tests.sync.support import GOLF_VALUES, Installation, build_change

REQUEST_BODY = GOLF_VALUES | {"requestId": str(uuid4())}


async def add_vehicle(admin, **overrides):
    response = await admin.post("/fleet/vehicles", json=REQUEST_BODY | overrides)
    return response.raise_for_status().json()


async def test_repeated_request_updates_the_same_vehicle(create_signed_in_client):
    admin = await create_fleet_owner(create_signed_in_client)
    vehicle_id = (await add_vehicle(admin))["id"]

    vehicle = await add_vehicle(admin, nickname="Service 1")

    assert (vehicle["id"], vehicle["nickname"]) == (vehicle_id, "Service 1")


async def test_concurrent_repeated_requests_add_one_vehicle(create_signed_in_client):
    admin = await create_fleet_owner(create_signed_in_client)

    await asyncio.gather(add_vehicle(admin), add_vehicle(admin))

    assert (await admin.get("/fleet/contents")).json()["vehicleCount"] == 1


async def test_request_id_of_another_fleet_adds_a_separate_vehicle(create_signed_in_client):
    other_vehicle = await add_vehicle(await create_fleet_owner(create_signed_in_client))

    vehicle = await add_vehicle(await create_fleet_owner(create_signed_in_client))

    assert vehicle["id"] != other_vehicle["id"]


async def test_repeated_request_does_not_restore_a_deleted_vehicle(create_signed_in_client):
    admin = await create_fleet_owner(create_signed_in_client)
    vehicle_id = (await add_vehicle(admin))["id"]
    await Installation(admin).push_change(build_change("vehicle", None, id=vehicle_id))

    response = await admin.post("/fleet/vehicles", json=REQUEST_BODY)

    assert response.status_code == 404
