import asyncio

from tests.research.support import post_warning_photo


async def get_entries(client, **params):
    response = await client.get("/credits", params=params)
    return [(entry["reason"], entry["delta"]) for entry in response.json()["entries"]]


async def test_concurrent_signups_post_one_ledger_entry(create_signed_in_client):
    clients = await asyncio.gather(
        *(create_signed_in_client(email="anna@example.com") for _ in range(8))
    )

    assert await get_entries(clients[0]) == [("signup", 10)]


async def test_balance_is_sum_of_entries(create_signed_in_client):
    client = await create_signed_in_client(balance=3)

    response = await client.get("/credits")

    assert response.json()["balance"] == 3


async def test_ledger_is_paged_newest_first(create_signed_in_client):
    client = await create_signed_in_client(balance=15)

    pages = [await get_entries(client, limit=1, offset=offset) for offset in (0, 1)]

    assert pages == [[("pack", 5)], [("signup", 10)]]


async def test_ledger_excludes_other_accounts(client, create_signed_in_client):
    await create_signed_in_client(balance=15)

    assert await get_entries(client) == [("signup", 10)]


async def test_entry_names_the_kind_of_its_analysis(client):
    await post_warning_photo(client)

    entries = (await client.get("/credits")).json()["entries"]

    assert [entry["researchKind"] for entry in entries] == ["warning_light", None]
