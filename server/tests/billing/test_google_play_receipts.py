import asyncio

import pytest

from dev.stand_ins.google_play import build_deferred_line_items
from tests.billing.support import (
    buy_from_apple,
    buy_from_google,
    get_balance,
    get_plan,
    get_relative_time,
    get_renewal_plan,
    post_receipt,
)
from tests.support import get_error


@pytest.fixture
def pack_token(client, google_play):
    return google_play.create_purchase("credits_5", client.account.id)


async def test_concurrent_replays_credit_once(client, pack_token):
    await asyncio.gather(*(post_receipt(client, "google_play", pack_token) for _ in range(3)))

    assert await get_balance(client) == 15


async def test_credits_follow_product_that_google_reports(client, pack_token):
    await post_receipt(client, "google_play", pack_token, "credits_50")

    assert await get_balance(client) == 15


@pytest.mark.parametrize(
    ("product_id", "expected_path"),
    [
        ("credits_5", "/products/credits_5/tokens/{}:consume"),
        ("business_monthly", "/subscriptions/business_monthly/tokens/{}:acknowledge"),
    ],
)
async def test_purchase_is_acknowledged(client, google_play, product_id, expected_path):
    token = await buy_from_google(client, google_play, product_id)

    assert google_play.requests[-1].url.path.endswith(expected_path.format(token))


async def test_unknown_token_is_rejected(client):
    response = await post_receipt(client, "google_play", "forged-token")

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("suffix", ["?copy=1", "#copy", "/", "%20"])
async def test_token_with_url_syntax_is_rejected(client, pack_token, suffix):
    response = await post_receipt(client, "google_play", pack_token + suffix)

    assert get_error(response) == (422, "invalid_request")


async def test_token_of_other_app_is_rejected(client, settings, pack_token):
    settings.store_application_id = "com.example.other"

    response = await post_receipt(client, "google_play", pack_token)

    assert get_error(response) == (422, "invalid_receipt")


async def test_token_of_other_user_is_rejected(other_client, pack_token):
    response = await post_receipt(other_client, "google_play", pack_token)

    assert get_error(response) == (403, "purchase_of_other_account")


@pytest.mark.parametrize(
    ("state", "expected_code"),
    [("PENDING", "purchase_pending"), ("CANCELLED", "purchase_refunded")],
)
async def test_unpaid_pack_is_rejected(client, google_play, pack_token, state, expected_code):
    google_play.purchases[pack_token]["purchaseStateContext"] = {"purchaseState": state}

    response = await post_receipt(client, "google_play", pack_token)

    assert get_error(response) == (409, expected_code)


@pytest.mark.parametrize("status_code", [200, 403, 503])
async def test_store_failure_is_retryable(client, google_play, pack_token, status_code):
    google_play.failure_status_code = status_code

    response = await post_receipt(client, "google_play", pack_token)

    assert get_error(response) == (503, "store_unavailable")


async def test_upgrade_replaces_subscription(client, google_play):
    old_token = await buy_from_google(client, google_play, "personal_pro_monthly")

    await buy_from_google(client, google_play, "business_monthly", linkedPurchaseToken=old_token)

    assert (await get_balance(client), await get_plan(client)) == (40, "business")


async def test_downgrade_changes_only_renewal_plan(client, google_play):
    old_token = await buy_from_google(client, google_play, "business_monthly")
    product_id = "personal_pro_monthly"
    expiry_time = get_relative_time(days=30).isoformat()
    line_items = build_deferred_line_items("business_monthly", product_id, expiry_time)

    await buy_from_google(
        client, google_play, product_id, linkedPurchaseToken=old_token, lineItems=line_items
    )

    assert await get_balance(client) == 30
    assert (await get_plan(client), await get_renewal_plan(client)) == ("business", "personal_pro")


async def test_subscription_in_second_store_is_refused_unacknowledged(client, google_play):
    await buy_from_apple(client, "personal_pro_monthly")
    token = google_play.create_purchase("business_monthly", client.account.id)

    response = await post_receipt(client, "google_play", token, "business_monthly")

    assert get_error(response) == (409, "already_subscribed")
    assert google_play.purchases[token]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING"


@pytest.mark.parametrize(
    ("product_id", "test_fields"),
    [
        ("credits_5", {"testPurchaseContext": {"fopType": "TEST"}}),
        ("business_monthly", {"testPurchase": {}}),
    ],
)
async def test_unpaid_test_purchase_is_rejected(client, google_play, product_id, test_fields):
    token = google_play.create_purchase(product_id, client.account.id, **test_fields)

    response = await post_receipt(client, "google_play", token, product_id)

    assert get_error(response) == (422, "invalid_receipt")


async def test_unpaid_test_purchase_is_credited_when_enabled(client, google_play, settings):
    settings.google_play_accept_test_purchases = True
    token = google_play.create_purchase("credits_5", client.account.id, testPurchaseContext={})

    await post_receipt(client, "google_play", token)

    assert await get_balance(client) == 15
