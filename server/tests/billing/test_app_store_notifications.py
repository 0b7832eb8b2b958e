from itertools import permutations

import pytest

from dev.stand_ins.app_store import build_transaction, convert_to_milliseconds, sign_notification
from dev.stand_ins.app_store_signer import DEV_SIGNER, AppStoreSigner
from tests.billing.support import (
    build_next_period,
    buy_from_apple,
    get_balance,
    get_plan,
    get_relative_time,
    get_renewal_plan,
    post_notification,
    post_signed_notification,
    post_transaction,
)
from tests.support import get_error

TEST_NOTIFICATION = {"notificationType": "TEST", "signedDate": 1_790_000_000_000}


def revoke_transaction(transaction):
    return transaction | {"revocationDate": transaction["signedDate"]}


async def test_notification_without_transaction_is_accepted(anonymous_client):
    signed_payload = DEV_SIGNER.sign_payload(TEST_NOTIFICATION)

    response = await post_signed_notification(anonymous_client, signed_payload)

    assert response.status_code == 204


async def test_forged_notification_is_rejected(anonymous_client):
    signed_payload = AppStoreSigner().sign_payload(TEST_NOTIFICATION)

    response = await post_signed_notification(anonymous_client, signed_payload)

    assert get_error(response) == (422, "invalid_receipt")


async def test_renewal_credits_once_across_retry_and_receipt(client):
    renewal = build_next_period(await buy_from_apple(client, "personal_pro_monthly"))

    await post_notification(client, "DID_RENEW", renewal)
    await post_notification(client, "DID_RENEW", renewal)
    await post_transaction(client, renewal)

    assert await get_balance(client) == 30


@pytest.mark.parametrize("order", list(permutations(range(3))))
async def test_purchase_upgrade_and_cancellation_apply_in_any_order(client, order):
    first = build_transaction("personal_pro_monthly", client.account.id, get_relative_time(days=-2))
    upgrade = build_next_period(first, "business_monthly")
    notifications = [
        sign_notification("SUBSCRIBED", first, get_relative_time(days=-1)),
        sign_notification("DID_CHANGE_RENEWAL_PREF", upgrade, get_relative_time(minutes=-2)),
        sign_notification("DID_CHANGE_RENEWAL_STATUS", upgrade, autoRenewStatus=0),
    ]

    for index in order:
        await post_signed_notification(client, notifications[index])

    assert await get_balance(client) == 40
    assert (await get_plan(client), await get_renewal_plan(client)) == ("business", None)


async def test_delayed_renewal_does_not_undo_expiry(client):
    period = await buy_from_apple(client, "business_monthly")
    await post_notification(client, "EXPIRED", period, status=2, autoRenewStatus=0)

    await post_notification(client, "DID_RENEW", period, get_relative_time(minutes=-5))

    assert await get_plan(client) == "free"


async def test_downgrade_keeps_plan_until_renewal(client):
    period = await buy_from_apple(client, "business_monthly")

    await post_notification(
        client, "DID_CHANGE_RENEWAL_PREF", period, autoRenewProductId="personal_pro_monthly"
    )

    assert (await get_plan(client), await get_renewal_plan(client)) == ("business", "personal_pro")


@pytest.mark.parametrize(("status", "expected_plan"), [(4, "business"), (3, "free")])
async def test_failed_renewal_keeps_plan_only_in_grace_period(client, status, expected_plan):
    period = await buy_from_apple(client, "business_monthly", get_relative_time(days=-33))
    grace_end = convert_to_milliseconds(get_relative_time(days=10))

    await post_notification(
        client, "DID_FAIL_TO_RENEW", period, status=status, gracePeriodExpiresDate=grace_end
    )

    assert await get_plan(client) == expected_plan


async def test_repeated_refund_removes_plan_and_credits_once(client):
    period = await buy_from_apple(client, "business_monthly")

    await post_notification(client, "REFUND", revoke_transaction(period), status=5)
    await post_notification(client, "REFUND", revoke_transaction(period), status=5)

    assert (await get_balance(client), await get_plan(client)) == (10, "free")


async def test_refund_of_earlier_period_keeps_plan(client):
    first_period = await buy_from_apple(client, "business_monthly")
    await post_notification(client, "DID_RENEW", build_next_period(first_period))

    await post_notification(client, "REFUND", revoke_transaction(first_period))

    assert (await get_balance(client), await get_plan(client)) == (30, "business")


async def test_receipt_signed_before_its_refund_is_rejected(client):
    pack = build_transaction("credits_50", client.account.id)
    await post_notification(client, "REFUND", revoke_transaction(pack))

    response = await post_transaction(client, pack)

    assert get_error(response) == (409, "purchase_refunded")
    assert await get_balance(client) == 10


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
async def test_reversed_refund_restores_credits_in_any_order(client, order):
    pack = await buy_from_apple(client, "credits_50")
    notifications = [
        sign_notification("REFUND", revoke_transaction(pack), get_relative_time(minutes=-5)),
        sign_notification("REFUND_REVERSED", pack),
    ]

    for index in order:
        await post_signed_notification(client, notifications[index])

    assert await get_balance(client) == 60
