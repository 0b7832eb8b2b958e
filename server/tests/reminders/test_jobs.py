import asyncio

import pytest

from radstand.reminders.jobs import send_reminders
from tests.push.support import (
    PHONE_TOKEN,
    TABLET_TOKEN,
    list_sent_values,
    register_device,
    run_job,
    set_clock,
    update_vehicle,
)
from tests.sync.support import seed_vehicle


@pytest.fixture
async def vehicle_id(client):
    await register_device(client)
    return await seed_vehicle(client, nickname="Daily", inspectionDue="2027-03-31")


@pytest.fixture
async def tablet(client, create_signed_in_client):
    await register_device(await create_signed_in_client(email=client.account.email), TABLET_TOKEN)


async def test_reminders_go_out_14_days_and_1_day_before(vehicle_id, resources, stand_ins):
    for day in ["03-16", "03-17", "03-18", "03-29", "03-30", "03-31", "04-01"]:
        await run_job(send_reminders, resources, f"2027-{day} 10:00")

    assert list_sent_values(stand_ins, "title") == [
        "Daily: Inspection due in 14 days",
        "Daily: Inspection due tomorrow",
    ]


async def test_two_runs_send_one_push_per_device(vehicle_id, tablet, resources, stand_ins):
    await run_job(send_reminders, resources, "2027-03-17 10:00")
    await run_job(send_reminders, resources, "2027-03-17 10:15")

    assert sorted(list_sent_values(stand_ins, "to")) == [PHONE_TOKEN, TABLET_TOKEN]


async def test_run_after_downtime_reaches_each_device(vehicle_id, tablet, resources, stand_ins):
    await run_job(send_reminders, resources, "2027-03-18 10:00")

    assert sorted(list_sent_values(stand_ins, "to")) == [PHONE_TOKEN, TABLET_TOKEN]


async def test_downtime_over_both_dates_gives_one_reminder(vehicle_id, resources, stand_ins):
    await run_job(send_reminders, resources, "2027-03-31 10:00")

    assert list_sent_values(stand_ins, "title") == ["Daily: Inspection due today"]


async def test_two_workers_send_one_push(vehicle_id, resources, stand_ins):
    stand_ins["expo-push"].delay_seconds = 0.1

    with set_clock("2027-03-17 10:00"):
        await asyncio.gather(send_reminders(resources), send_reminders(resources))

    assert list_sent_values(stand_ins, "to") == [PHONE_TOKEN]


async def test_second_sign_in_repeats_no_reminder(
    vehicle_id, client, create_signed_in_client, resources, stand_ins
):
    await run_job(send_reminders, resources, "2027-03-17 10:00")
    await client.delete("/auth/session")
    await register_device(await create_signed_in_client(email=client.account.email))

    await run_job(send_reminders, resources, "2027-03-17 10:15")

    assert list_sent_values(stand_ins, "to") == [PHONE_TOKEN]


async def test_sold_vehicle_gets_no_reminder(vehicle_id, client, resources, stand_ins):
    await update_vehicle(client, isSold=True)

    await run_job(send_reminders, resources, "2027-03-17 10:00")
    await run_job(send_reminders, resources, "2027-03-30 10:00")

    assert list_sent_values(stand_ins, "to") == []


async def test_changed_due_date_has_its_own_reminders(vehicle_id, client, resources, stand_ins):
    await run_job(send_reminders, resources, "2027-03-17 10:00")
    await update_vehicle(client, inspectionDue="2027-04-30")

    await run_job(send_reminders, resources, "2027-03-30 10:00")
    await run_job(send_reminders, resources, "2027-04-16 10:00")

    assert list_sent_values(stand_ins, "body") == [
        "The inspection sticker is valid until 31 March. Have you booked an appointment?",
        "The inspection sticker is valid until 30 April. Have you booked an appointment?",
    ]


async def test_nothing_is_sent_at_night(vehicle_id, resources, stand_ins):
    await run_job(send_reminders, resources, "2027-03-17 03:00")

    assert list_sent_values(stand_ins, "to") == []


async def test_message_carries_the_vehicle_id(vehicle_id, resources, stand_ins):
    await run_job(send_reminders, resources, "2027-03-17 10:00")

    assert list_sent_values(stand_ins, "data") == [{"vehicleId": vehicle_id}]


async def test_insurance_reminder_is_in_the_language_of_the_device(client, resources, stand_ins):
    await register_device(client, language="de")
    await seed_vehicle(client, insuranceDue="2027-03-31")

    await run_job(send_reminders, resources, "2027-03-30 10:00")

    assert list_sent_values(stand_ins, "body") == ["Die Kfz-Versicherung ist am 31. März fällig."]


@pytest.fixture
async def due_fleet(fleet):
    await update_vehicle(fleet.admin, inspectionDue="2027-03-31")
    await register_device(fleet.admin, "ExpoPushToken[admin]")
    await register_device(fleet.driver, "ExpoPushToken[driver]")
    return fleet


async def test_fleet_reminder_goes_to_admin_and_driver(due_fleet, resources, stand_ins):
    await run_job(send_reminders, resources, "2027-03-17 10:00")

    push_tokens = sorted(list_sent_values(stand_ins, "to"))
    assert push_tokens == ["ExpoPushToken[admin]", "ExpoPushToken[driver]"]


async def test_unassigned_driver_gets_no_reminder(due_fleet, resources, stand_ins):
    await due_fleet.unassign_vehicle()

    await run_job(send_reminders, resources, "2027-03-17 10:00")

    assert list_sent_values(stand_ins, "to") == ["ExpoPushToken[admin]"]
