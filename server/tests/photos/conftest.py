import pytest

from tests.sync.support import seed_vehicle


@pytest.fixture
async def vehicle_id(client):
    return await seed_vehicle(client)
