import pytest

from tests.billing.support import (
    build_next_period,
    buy_from_apple,
    buy_from_google,
    get_balance,
    get_plan,
    post_notification,
    post_receipt,
    post_transaction,
)
from tests.support import delete_user, get_error


@pytest.fixture
async def orphaned_period(resources, create_signed_in_client):
    """A running Business period whose buyer has deleted the account."""
    buyer = await create_signed_in_client()
    period = await buy_from_apple(buyer, "business_monthly")
    await delete_user(resources, buyer)
    return period


async def test_restore_moves_plan_without_repeating_credits(client, orphaned_period):
    await post_transaction(client, orphaned_period)

    assert (await get_balance(client), await get_plan(client)) == (10, "business")


async def test_restore_moves_google_subscription(client, other_client, resources, google_play):
    token = await buy_from_google(other_client, google_play, "business_monthly")
    await delete_user(resources, other_client)

    await post_receipt(client, "google_play", token, "business_monthly")

    assert (await get_balance(client), await get_plan(client)) == (10, "business")


async def test_renewal_after_restore_credits_new_account(client, orphaned_period):
    await post_transaction(client, orphaned_period)

    await post_notification(client, "DID_RENEW", build_next_period(orphaned_period))

    assert await get_balance(client) == 30


async def test_restore_credits_renewal_that_had_no_account(client, orphaned_period):
    renewal = build_next_period(orphaned_period)
    await post_notification(client, "DID_RENEW", renewal)

    await post_transaction(client, renewal)

    assert await get_balance(client) == 30


async def test_refund_takes_no_credits_that_new_account_never_got(client, orphaned_period):
    await post_transaction(client, orphaned_period)
    revoked_period = orphaned_period | {"revocationDate": orphaned_period["signedDate"]}

    await post_notification(client, "REFUND", revoked_period, status=5)

    assert await get_balance(client) == 10


async def test_restored_subscription_cannot_move_again(client, other_client, orphaned_period):
    await post_transaction(client, orphaned_period)

    response = await post_transaction(other_client, build_next_period(orphaned_period))

    assert get_error(response) == (403, "purchase_of_other_account")


async def test_pack_of_deleted_account_is_rejected(client, other_client, resources):
    pack = await buy_from_apple(other_client, "credits_50")
    await delete_user(resources, other_client)

    response = await post_transaction(client, pack)

    assert get_error(response) == (403, "purchase_of_other_account")


async def test_upgrade_from_second_account_moves_plan(client, other_client):
    first_period = await buy_from_apple(client, "personal_pro_monthly")
    upgrade = build_next_period(first_period, "business_monthly")
    upgrade["appAccountToken"] = str(other_client.account.id)

    await post_transaction(other_client, upgrade)

    assert (await get_plan(client), await get_plan(other_client)) == ("free", "business")


async def test_overview_excludes_subscription_of_other_account(client, other_client):
    await buy_from_apple(other_client, "business_monthly")

    response = await client.get("/billing")

    assert response.json()["subscription"] is None
