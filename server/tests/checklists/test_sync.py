from uuid import uuid4

import pytest

from tests.data_export.support import export_rows
from tests.sync.support import Installation, build_change, pull_records, seed_record

ENTRY_VALUES = {"kind": "inspection", "itemId": "rust", "isChecked": True, "note": "Left sill"}


async def test_push_accepts_entry_of_unsynced_vehicle(client):
    change = build_change("checklistEntry", ENTRY_VALUES | {"vehicleId": str(uuid4())})

    assert await Installation(client).push_change(change) == "accepted"


@pytest.mark.parametrize(
    "values", [{"kind": "unknown"}, {"itemId": ""}, {"note": "x" * 5001}, {"note": "\x00"}]
)
async def test_push_rejects_invalid_entry(client, values):
    change = build_change("checklistEntry", ENTRY_VALUES | values)

    assert await Installation(client).push_change(change) == "invalid_values"


async def test_entry_of_driver_is_hidden_from_fleet_admin(fleet):
    await seed_record(fleet.driver, "checklistEntry", fleet.build_values(ENTRY_VALUES))

    assert await pull_records(fleet.admin, "checklistEntry") == []


async def test_data_export_contains_entry(client):
    await seed_record(client, "checklistEntry", ENTRY_VALUES)

    (row,) = await export_rows(client, "checklist_entries")

    assert (row["itemId"], row["isChecked"], row["note"]) == ("rust", True, "Left sill")
