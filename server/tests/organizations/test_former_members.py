import pytest
from sqlalchemy import update

from radstand.users.models import User
from tests.organizations.support import TRIP_VALUES
from tests.sync.support import seed_record


async def set_email(resources, client, email):
    async with resources.session_factory.begin() as session:
        await session.execute(update(User).where(User.id == client.account.id).values(email=email))


@pytest.fixture(autouse=True)
async def change_email_after_leaving(fleet, resources):
    await fleet.admin.put(
        f"/fleet/members/{fleet.member_id}", json={"name": None, "role": "driver"}
    )
    await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES))
    await set_email(resources, fleet.driver, "work@example.com")
    await fleet.driver.delete("/fleet/membership")
    await set_email(resources, fleet.driver, "private@example.com")


@pytest.mark.parametrize(
    "path",
    ["/fleet/members", "/fleet/exports/drivers", "/fleet/exports/trips", "/fleet/dashboard/trips"],
)
async def test_admin_sees_only_the_address_at_the_time_of_leaving(fleet, path):
    response = await fleet.admin.get(path)

    assert "work@example.com" in response.text
    assert "private@example.com" not in response.text


async def test_trip_search_does_not_match_the_later_address(fleet):
    response = await fleet.admin.get("/fleet/dashboard/trips", params={"search": "private@"})

    assert response.json()["rows"] == []
