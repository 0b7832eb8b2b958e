import pytest
import time_machine

from dev.stand_ins.google_play import build_error_response, build_paid_line_item
from radstand.billing.google_play.jobs import poll_google_play
from radstand.billing.jobs import expire_plans
from tests.billing.support import (
    buy_from_apple,
    buy_from_google,
    get_balance,
    get_plan,
    get_relative_time,
    post_receipt,
)


@pytest.fixture
async def token(client, google_play):
    """The token of a Business subscription whose period ends in one hour."""
    expiry = {"expiryTime": get_relative_time(hours=1).isoformat()}
    line_item = build_paid_line_item("business_monthly") | expiry
    return await buy_from_google(client, google_play, "business_monthly", lineItems=[line_item])


async def test_poll_credits_renewal_once(client, resources, google_play, token):
    google_play.renew_subscription(token)

    for hours in (2, 12):
        with time_machine.travel(get_relative_time(hours=hours)):
            await poll_google_play(resources)

    assert await get_balance(client) == 50


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED"])
async def test_poll_ends_inactive_plan(client, resources, google_play, token, state):
    google_play.purchases[token]["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    with time_machine.travel(get_relative_time(hours=2)):
        await poll_google_play(resources)

    assert await get_plan(client) == "free"


async def test_poll_reverses_voided_period(client, resources, google_play, token):
    google_play.void_latest_order(token)

    await poll_google_play(resources)

    assert (await get_balance(client), await get_plan(client)) == (10, "free")


async def test_poll_reverses_voided_packs_of_all_pages_once(client, resources, google_play):
    for _ in range(3):
        google_play.void_latest_order(await buy_from_google(client, google_play, "credits_5"))

    await poll_google_play(resources)
    await poll_google_play(resources)

    assert await get_balance(client) == 10


async def test_poll_retries_failed_acknowledgement(client, resources, google_play, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(google_play, "apply_action", lambda *_: build_error_response(503))
        token = await buy_from_google(client, google_play, "business_monthly")

    await poll_google_play(resources)

    state = google_play.purchases[token]["acknowledgementState"]
    assert state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


async def test_poll_cancels_renewal_of_apple_subscriber(client, resources, google_play, token):
    await buy_from_apple(client, "personal_pro_monthly")

    await poll_google_play(resources)

    assert google_play.purchases[token]["subscriptionState"] == "SUBSCRIPTION_STATE_CANCELED"


async def test_poll_cancels_paused_duplicate(client, resources, google_play, token):
    google_play.purchases[token]["subscriptionState"] = "SUBSCRIPTION_STATE_PAUSED"
    await post_receipt(client, "google_play", token, "business_monthly")
    await buy_from_google(client, google_play, "personal_pro_monthly")

    await poll_google_play(resources)

    states = [purchase["subscriptionState"] for purchase in google_play.purchases.values()]
    assert states == ["SUBSCRIPTION_STATE_CANCELED", "SUBSCRIPTION_STATE_ACTIVE"]


async def test_poll_keeps_renewal_of_former_apple_subscriber(client, resources, google_play, token):
    await buy_from_apple(client, "personal_pro_monthly", get_relative_time(days=-90))

    await poll_google_play(resources)

    assert google_play.purchases[token]["subscriptionState"] == "SUBSCRIPTION_STATE_ACTIVE"


@pytest.mark.parametrize(("days", "expected_plan"), [(30.5, "business"), (31.5, "free")])
async def test_unreported_renewal_keeps_plan_for_one_day(client, resources, days, expected_plan):
    await buy_from_apple(client, "business_monthly")

    with time_machine.travel(get_relative_time(days=days)):
        await expire_plans(resources)

    assert await get_plan(client) == expected_plan
