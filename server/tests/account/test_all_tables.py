import json
import re

from tests.account.table_rows import list_user_tables, read_user_tables, seed_user_tables
from tests.data_export.support import download_export, export_all_json


async def test_export_contains_every_user_table_except_codes_and_sync_state(client, resources):
    await seed_user_tables(resources, client.account)

    files = await download_export(client)

    missing_table_names = {
        table.name
        for table in list_user_tables()
        if not json.loads(files.get(f"data/{table.name}.json", "[]"))
    }
    assert missing_table_names == {"verification_codes", "version_counters", "tombstones"}


async def test_export_contains_no_row_of_another_account(client, other_client, resources):
    await seed_user_tables(resources, client.account)
    expected_files = await download_export(client)
    await seed_user_tables(resources, other_client.account)

    assert await download_export(client) == expected_files


async def test_export_contains_no_column_named_like_a_secret(client, resources):
    await seed_user_tables(resources, client.account)

    exported_json = await export_all_json(client)

    assert re.findall(r'(?i)"\w*(?:token|hash|secret|password)\w*":', exported_json) == []


async def test_deletion_leaves_only_store_transactions_without_a_user(client, resources):
    await seed_user_tables(resources, client.account)

    await client.delete("/account")

    tables = await read_user_tables(resources)
    assert [name for name, rows in tables.items() if rows] == ["store_transactions"]
    assert [row.user_id for row in tables["store_transactions"]] == [None]


async def test_deletion_keeps_the_data_of_another_account(client, other_client, resources):
    await seed_user_tables(resources, client.account)
    await seed_user_tables(resources, other_client.account)
    expected_files = await download_export(other_client)

    await client.delete("/account")

    assert await download_export(other_client) == expected_files
