from hashlib import sha256

from tests.sync.support import Installation, build_field_values, seed_record, seed_vehicle


async def get_digest(client):
    response = await client.get("/sync")
    return response.raise_for_status().json()["cursorDigest"]


async def test_digest_is_hash_of_latest_cursors(client):
    await seed_vehicle(client)
    page = await Installation(client).sync_changes()
    texts = sorted("{spaceId}:{role}:{version}".format_map(cursor) for cursor in page["cursors"])

    assert await get_digest(client) == sha256(",".join(texts).encode()).hexdigest()


async def test_digest_changes_after_write(client):
    vehicle_id = await seed_vehicle(client)
    previous_digest = await get_digest(client)

    await seed_record(client, "customField", build_field_values(vehicle_id))

    assert await get_digest(client) != previous_digest


async def test_digest_ignores_write_of_other_account(client, other_client):
    previous_digest = await get_digest(client)

    await seed_vehicle(other_client)

    assert await get_digest(client) == previous_digest
