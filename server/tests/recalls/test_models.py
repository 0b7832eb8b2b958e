from tests.sync.support import pull_records, seed_record, seed_vehicle


async def seed_repair(client):
    vehicle_id = await seed_vehicle(client)
    await seed_record(client, "recallRepair", {"vehicleId": vehicle_id, "campaignId": "000001"})


async def test_repair_mark_reaches_second_device(client):
    await seed_repair(client)

    repairs = await pull_records(client, "recallRepair")

    assert [repair["campaignId"] for repair in repairs] == ["000001"]


async def test_repair_mark_is_hidden_from_other_account(client, other_client):
    await seed_repair(client)

    assert await pull_records(other_client, "recallRepair") == []
