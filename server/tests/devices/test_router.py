import pytest

from radstand.reminders.jobs import send_reminders
from tests.push.support import PHONE_TOKEN, TABLET_TOKEN, list_sent_values, register_device, run_job
from tests.sync.support import seed_vehicle


@pytest.fixture
async def send_due_reminders(client, resources):
    await seed_vehicle(client, inspectionDue="2027-03-31")
    await register_device(client)
    return lambda: run_job(send_reminders, resources, "2027-03-17 10:00")


@pytest.mark.parametrize(
    "push_token", ["", "abc", "ExponentPushToken[a\x00]", f"ExpoPushToken[{'a' * 201}]"]
)
async def test_malformed_token_is_rejected(client, push_token):
    response = await register_device(client, push_token)

    assert response.status_code == 422


async def test_registration_requires_a_session(anonymous_client):
    response = await register_device(anonymous_client)

    assert response.status_code == 401


async def test_sign_out_unregisters_the_device(client, send_due_reminders, stand_ins):
    await client.delete("/auth/session")

    await send_due_reminders()

    assert list_sent_values(stand_ins, "to") == []


async def test_new_token_replaces_the_previous_one(client, send_due_reminders, stand_ins):
    await register_device(client, TABLET_TOKEN)

    await send_due_reminders()

    assert list_sent_values(stand_ins, "to") == [TABLET_TOKEN]


async def test_token_moves_to_the_last_account(other_client, send_due_reminders, stand_ins):
    await register_device(other_client, PHONE_TOKEN)

    await send_due_reminders()

    assert list_sent_values(stand_ins, "to") == []


async def test_registration_updates_the_language(client, send_due_reminders, stand_ins):
    await register_device(client, language="de")

    await send_due_reminders()

    assert list_sent_values(stand_ins, "title") == ["Volkswagen Golf: HU in 14 Tagen fällig"]


async def test_only_enabled_kinds_are_sent(client, send_due_reminders, stand_ins):
    await seed_vehicle(client, insuranceDue="2027-03-31")
    await client.put("/notification-settings/inspection", json={"isEnabled": False})

    await send_due_reminders()

    assert list_sent_values(stand_ins, "channelId") == ["insurance"]


async def test_settings_return_the_last_value_of_each_kind(client):
    await client.put("/notification-settings/recall", json={"isEnabled": False})
    await client.put("/notification-settings/insurance", json={"isEnabled": False})
    await client.put("/notification-settings/recall", json={"isEnabled": True})

    response = await client.get("/notification-settings")

    assert response.json() == {"inspection": True, "insurance": False, "recall": True}


async def test_settings_do_not_affect_another_account(client, other_client):
    await client.put("/notification-settings/recall", json={"isEnabled": False})

    response = await other_client.get("/notification-settings")

    assert response.json() == {"inspection": True, "insurance": True, "recall": True}
