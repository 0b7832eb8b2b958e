import asyncio
from base64 import b64decode
from hashlib import sha256

import jwt
import pytest

from dev.stand_ins.app_store import build_transaction
from dev.stand_ins.app_store_signer import DEV_SIGNER, AppStoreSigner
from radstand.settings import Settings
from tests.billing.support import (
    build_next_period,
    buy_from_apple,
    get_balance,
    get_plan,
    get_relative_time,
    post_receipt,
    post_transaction,
)
from tests.support import get_error

DEFAULT_ROOT = Settings.model_fields["app_store_root_certificate"].default


@pytest.fixture
def pack(client):
    return build_transaction("credits_15", client.account.id)


@pytest.mark.parametrize(
    ("product_id", "expected_balance", "expected_plan"),
    [
        ("credits_5", 15, "free"),
        ("credits_15", 25, "free"),
        ("credits_50", 60, "free"),
        ("personal_pro_monthly", 20, "personal_pro"),
        ("business_monthly", 30, "business"),
        ("business_pro_monthly", 40, "business_pro"),
    ],
)
async def test_receipt_grants_product(client, product_id, expected_balance, expected_plan):
    await buy_from_apple(client, product_id)

    assert (await get_balance(client), await get_plan(client)) == (expected_balance, expected_plan)


async def test_concurrent_replays_credit_once(client, pack):
    responses = await asyncio.gather(*(post_transaction(client, pack) for _ in range(4)))

    assert sorted(response.json()["addedCreditCount"] for response in responses) == [0, 0, 0, 15]
    assert await get_balance(client) == 25


async def test_receipt_of_other_user_is_rejected(other_client, pack):
    response = await post_transaction(other_client, pack)

    assert get_error(response) == (403, "purchase_of_other_account")


async def test_receipt_without_buyer_belongs_to_first_sender(client, other_client, pack):
    del pack["appAccountToken"]

    await post_transaction(client, pack)
    await post_transaction(other_client, pack)

    assert (await get_balance(client), await get_balance(other_client)) == (25, 10)


async def test_chain_of_untrusted_root_is_rejected(client, pack):
    response = await post_transaction(client, pack, AppStoreSigner())

    assert get_error(response) == (422, "invalid_receipt")


async def test_trusted_chain_with_foreign_signature_is_rejected(client, pack):
    signer = AppStoreSigner()
    signer.chain = DEV_SIGNER.chain

    response = await post_transaction(client, pack, signer)

    assert get_error(response) == (422, "invalid_receipt")


async def test_leaf_without_receipt_signing_extension_is_rejected(client, settings, pack):
    signer = AppStoreSigner(leaf_oid=None)
    settings.app_store_root_certificate = signer.root_certificate

    response = await post_transaction(client, pack, signer)

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("chain", [DEV_SIGNER.chain, ["AAAA"] * 3, [], None], ids=range(4))
async def test_unsigned_receipt_is_rejected(client, pack, chain):
    receipt = jwt.encode(pack, None, "none", headers={"x5c": chain})

    response = await post_receipt(client, "app_store", receipt)

    assert get_error(response) == (422, "invalid_receipt")


async def test_default_root_rejects_dev_receipt(client, settings, pack):
    settings.app_store_root_certificate = DEFAULT_ROOT

    response = await post_transaction(client, pack)

    assert get_error(response) == (422, "invalid_receipt")


def test_default_root_has_fingerprint_of_apple_root_ca_g3():
    fingerprint = sha256(b64decode(DEFAULT_ROOT)).hexdigest()

    assert fingerprint == "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"productId": "credits_1000"},
        {"signedDate": 10**30},
        {"signedDate": "0001-01-01T00:00:00+10:00"},
    ],
)
async def test_receipt_with_unacceptable_field_is_rejected(client, pack, overrides):
    response = await post_transaction(client, pack | overrides)

    assert get_error(response) == (422, "invalid_receipt")


async def test_sandbox_receipt_is_rejected_when_disabled(client, settings, pack):
    settings.app_store_accept_sandbox = False

    response = await post_transaction(client, pack)

    assert get_error(response) == (422, "invalid_receipt")


async def test_revoked_receipt_is_rejected(client, pack):
    response = await post_transaction(client, pack | {"revocationDate": pack["signedDate"]})

    assert get_error(response) == (409, "purchase_refunded")
    assert await get_balance(client) == 10


async def test_expired_receipt_grants_no_plan(client):
    await buy_from_apple(client, "business_monthly", get_relative_time(days=-40))

    assert await get_plan(client) == "free"


async def test_replayed_receipt_does_not_undo_plan_change(client):
    first_period = await buy_from_apple(client, "business_pro_monthly")
    await post_transaction(client, build_next_period(first_period, "personal_pro_monthly"))

    await post_transaction(client, first_period)

    assert await get_plan(client) == "personal_pro"
