import asyncio
from uuid import UUID

from radstand.vehicles.models import Vehicle
from radstand.versions.service import save_rows
from tests.sync.support import (
    Installation,
    build_change,
    build_field_values,
    seed_record,
    seed_vehicle,
)


async def create_synced_installation(client):
    installation = Installation(client)
    await installation.sync_changes()
    return installation


async def test_sync_without_changes_returns_no_records(client):
    await seed_vehicle(client)
    phone = await create_synced_installation(client)

    page = await phone.sync_changes()

    assert (page["records"]["vehicle"], page["hasMore"]) == ([], False)


async def test_pull_is_paged_by_500_records(client):
    values = build_field_values(await seed_vehicle(client))
    await Installation(client).sync_changes(
        *(build_change("customField", values) for _ in range(500))
    )
    phone = Installation(client)

    pages = [await phone.sync_changes() for _ in range(2)]

    summaries = [(sum(map(len, page["records"].values())), page["hasMore"]) for page in pages]
    assert summaries == [(500, True), (1, False)]


async def test_pull_is_limited_to_space_ids(client):
    vehicle_id = await seed_vehicle(client)
    await seed_vehicle(client)

    page = await Installation(client).sync_changes(spaceIds=[vehicle_id])

    assert [vehicle["id"] for vehicle in page["records"]["vehicle"]] == [vehicle_id]


async def test_pull_reports_deletion(client):
    field_id = await seed_record(
        client, "customField", build_field_values(await seed_vehicle(client))
    )
    phone = await create_synced_installation(client)
    await Installation(client).push_change(build_change("customField", None, id=field_id))

    page = await phone.sync_changes()

    assert page["deletions"] == [{"type": "customField", "id": field_id}]


async def test_pull_includes_highest_mileage(client):
    vehicle_id = await seed_vehicle(client, mileageKm=84_200)

    page = await Installation(client).sync_changes()

    assert page["mileages"] == [{"vehicleId": vehicle_id, "highestMileageKm": 84_200}]


async def test_cursor_beyond_counter_restarts_space(client):
    vehicle_id = await seed_vehicle(client)
    phone = Installation(client)
    phone.cursors = [{"spaceId": vehicle_id, "role": "owner", "version": 99}]

    page = await phone.sync_changes()

    assert len(page["records"]["vehicle"]) == 1


async def test_server_write_reaches_device(client, resources):
    vehicle_id = await seed_vehicle(client)
    phone = await create_synced_installation(client)
    async with resources.session_factory.begin() as session:
        vehicle = await session.get(Vehicle, UUID(vehicle_id))
        vehicle.nickname = "Daily"
        await save_rows(session, [vehicle])

    page = await phone.sync_changes()

    assert [record["nickname"] for record in page["records"]["vehicle"]] == ["Daily"]


async def test_polling_reader_receives_every_row_of_eight_concurrent_writers(client):
    values = build_field_values(await seed_vehicle(client))
    reader, received_ids = Installation(client), set()

    async def write_records():
        writer = Installation(client)
        for _ in range(10):
            await writer.push_change(build_change("customField", values))

    async def poll_records():
        page = await reader.sync_changes()
        received_ids.update(record["id"] for record in page["records"]["customField"])

    writers = asyncio.gather(*(write_records() for _ in range(8)))
    while not writers.done():
        await poll_records()
    await writers
    await poll_records()

    assert len(received_ids) == 80
