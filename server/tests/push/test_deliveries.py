import json
from contextlib import suppress

import httpx
import pytest
import stamina
from pydantic import SecretStr
from sqlalchemy import select

from radstand.devices.models import Device
from radstand.push.jobs import check_push_receipts, delete_expired_deliveries
from radstand.push.models import PushDelivery
from radstand.reminders.jobs import send_reminders
from radstand.users.models import Plan
from tests.push.support import (
    PHONE_TOKEN,
    TABLET_TOKEN,
    list_sent_values,
    register_device,
    run_job,
    set_clock,
)
from tests.sync.support import GOLF_VALUES, Installation, build_change, seed_vehicle


@pytest.fixture(autouse=True)
async def vehicle_id(client):
    with set_clock("2026-03-01 10:00"):
        await register_device(client)
    return await seed_vehicle(client, inspectionDue="2026-03-31")


@pytest.fixture
def expo(stand_ins):
    with stamina.set_testing(True, attempts=3):
        yield stand_ins["expo-push"]


async def list_push_tokens(resources, model):
    async with resources.session_factory() as session:
        return list(await session.scalars(select(model.push_token)))


async def test_request_has_at_most_100_messages(create_signed_in_client, resources, expo):
    collector = await create_signed_in_client(plan=Plan.PERSONAL_PRO)
    await register_device(collector, TABLET_TOKEN)
    values = GOLF_VALUES | {"inspectionDue": "2026-03-31"}
    changes = [build_change("vehicle", values) for _ in range(100)]
    await Installation(collector).sync_changes(*changes)

    await run_job(send_reminders, resources, "2026-03-17 10:00")

    assert [len(json.loads(request.content)) for request in expo.requests] == [100, 1]


async def test_access_token_is_sent_if_configured(resources, expo):
    resources.settings.expo_access_token = SecretStr("sample")

    await run_job(send_reminders, resources, "2026-03-17 10:00")

    assert expo.requests[0].headers["Authorization"] == "Bearer sample"


@pytest.mark.parametrize(("status_code", "expected_count"), [(429, 3), (503, 3), (401, 1)])
async def test_only_temporary_failures_are_retried(resources, expo, status_code, expected_count):
    expo.failure_status_code = status_code

    with suppress(httpx.HTTPStatusError):
        await run_job(send_reminders, resources, "2026-03-17 10:00")

    assert len(expo.requests) == expected_count


async def test_reminder_is_sent_after_an_outage(resources, expo, stand_ins):
    expo.failure_status_code = 503
    with pytest.raises(httpx.HTTPStatusError):
        await run_job(send_reminders, resources, "2026-03-17 10:00")
    expo.failure_status_code = None

    await run_job(send_reminders, resources, "2026-03-18 10:00")

    assert list_sent_values(stand_ins, "title") == ["Volkswagen Golf: Inspection due in 13 days"]


async def test_token_of_another_project_blocks_no_device(other_client, resources, expo, stand_ins):
    await register_device(other_client, TABLET_TOKEN)
    await seed_vehicle(other_client, inspectionDue="2026-03-31")
    expo.other_project_tokens.add(TABLET_TOKEN)

    await run_job(send_reminders, resources, "2026-03-17 10:00")

    assert list_sent_values(stand_ins, "to").count(PHONE_TOKEN) == 1


async def test_deletion_during_a_request_repeats_no_message(vehicle_id, client, resources, expo):
    await seed_vehicle(client, inspectionDue="2026-03-31")

    async def delete_vehicle(_response):
        await Installation(client).push_change(build_change("vehicle", None, id=vehicle_id))

    resources.http_client.event_hooks["response"].append(delete_vehicle)

    await run_job(send_reminders, resources, "2026-03-17 10:00")
    await run_job(send_reminders, resources, "2026-03-17 10:15")

    assert len(expo.messages) == 2


async def test_ticket_removes_an_unregistered_token(resources, expo):
    expo.ticket_errors_by_token[PHONE_TOKEN] = "DeviceNotRegistered"

    await run_job(send_reminders, resources, "2026-03-17 10:00")

    assert await list_push_tokens(resources, Device) == []


async def test_log_names_the_error_without_the_token(resources, expo, caplog):
    expo.ticket_errors_by_token[PHONE_TOKEN] = "InvalidCredentials"

    await run_job(send_reminders, resources, "2026-03-17 10:00")

    assert caplog.messages == ["Expo reported error_counts={'InvalidCredentials': 1}"]


async def test_receipt_removes_an_unregistered_token(resources, expo):
    expo.receipt_errors_by_token[PHONE_TOKEN] = "DeviceNotRegistered"
    await run_job(send_reminders, resources, "2026-03-17 10:00")

    await run_job(check_push_receipts, resources, "2026-03-17 10:20")

    assert await list_push_tokens(resources, Device) == []


async def test_receipt_keeps_a_token_that_was_registered_again(client, resources, expo):
    expo.receipt_errors_by_token[PHONE_TOKEN] = "DeviceNotRegistered"
    await run_job(send_reminders, resources, "2026-03-17 10:00")
    with set_clock("2026-03-17 10:10"):
        await register_device(client)

    await run_job(check_push_receipts, resources, "2026-03-17 10:20")

    assert await list_push_tokens(resources, Device) == [PHONE_TOKEN]


@pytest.mark.parametrize(("times", "expected_count"), [(["10:10"], 0), (["10:20", "10:35"], 1)])
async def test_receipt_is_fetched_once_after_15_minutes(resources, expo, times, expected_count):
    await run_job(send_reminders, resources, "2026-03-17 10:00")
    expo.requests.clear()

    for time in times:
        await run_job(check_push_receipts, resources, f"2026-03-17 {time}")

    assert len(expo.requests) == expected_count


async def test_rate_limited_message_is_sent_again(resources, expo):
    expo.receipt_errors_by_token[PHONE_TOKEN] = "MessageRateExceeded"
    await run_job(send_reminders, resources, "2026-03-17 10:00")
    await run_job(check_push_receipts, resources, "2026-03-17 10:20")

    await run_job(send_reminders, resources, "2026-03-17 10:30")

    assert len(expo.messages) == 2


@pytest.mark.parametrize(("day", "expected_tokens"), [("04-15", [PHONE_TOKEN]), ("04-17", [])])
async def test_delivery_is_kept_for_30_days(resources, day, expected_tokens):
    await run_job(send_reminders, resources, "2026-03-17 10:00")

    await run_job(delete_expired_deliveries, resources, f"2026-{day} 10:00")

    assert await list_push_tokens(resources, PushDelivery) == expected_tokens
