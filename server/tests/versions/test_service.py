import asyncio
from uuid import UUID, uuid4

import pytest

from radstand.errors import NotFoundError
from radstand.vehicles.models import CustomField, CustomFieldType
from radstand.versions.service import save_rows
from tests.sync.support import Installation, build_field_values, seed_record, seed_vehicle


def build_field(vehicle_id):
    return CustomField(vehicle_id=vehicle_id, label="Tyres", type=CustomFieldType.TEXT, value="")


async def test_cursor_does_not_pass_uncommitted_version(client, resources):
    vehicle_id = await seed_vehicle(client)
    reader = Installation(client)

    async with resources.session_factory.begin() as session:
        await save_rows(session, [build_field(UUID(vehicle_id))])
        push = asyncio.create_task(
            seed_record(client, "customField", build_field_values(vehicle_id))
        )
        await asyncio.wait([push], timeout=0.2)
        await reader.sync_changes()
    await push
    page = await reader.sync_changes()

    assert {field["label"] for field in page["records"]["customField"]} == {"Tyres", "Oil"}


async def test_save_rows_raises_for_deleted_vehicle(resources):
    async with resources.session_factory() as session:
        with pytest.raises(NotFoundError):
            await save_rows(session, [build_field(uuid4())])
