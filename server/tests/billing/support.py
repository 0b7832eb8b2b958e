from datetime import timedelta

from dev.stand_ins.app_store import build_transaction, sign_notification
from dev.stand_ins.app_store_signer import DEV_SIGNER
from radstand.database import get_current_time


def get_relative_time(**offset):
    return get_current_time() + timedelta(**offset)


async def get_balance(client):
    return (await client.get("/credits")).json()["balance"]


async def get_plan(client):
    return (await client.post("/auth/renew")).json()["account"]["plan"]


async def get_renewal_plan(client):
    return (await client.get("/billing")).json()["subscription"]["renewalPlan"]


async def post_receipt(client, store, receipt, product_id="credits_5"):
    body = {"store": store, "productId": product_id, "receipt": receipt}
    return await client.post("/billing/receipt", json=body)


async def post_transaction(client, transaction, signer=DEV_SIGNER):
    return await post_receipt(client, "app_store", signer.sign_payload(transaction))


async def post_signed_notification(client, signed_payload):
    body = {"signedPayload": signed_payload}
    return await client.post("/billing/app-store/notifications", json=body)


async def post_notification(client, *arguments, **options):
    response = await post_signed_notification(client, sign_notification(*arguments, **options))
    response.raise_for_status()


async def buy_from_apple(client, product_id, purchased_at=None):
    purchased_at = purchased_at or get_relative_time(hours=-1)
    transaction = build_transaction(product_id, client.account.id, purchased_at)
    (await post_transaction(client, transaction)).raise_for_status()
    return transaction


def build_next_period(transaction, product_id=None):
    return build_transaction(
        product_id or transaction["productId"],
        transaction["appAccountToken"],
        get_relative_time(minutes=-30),
        originalTransactionId=transaction["originalTransactionId"],
    )


async def buy_from_google(client, google_play, product_id, **overrides):
    token = google_play.create_purchase(product_id, client.account.id, **overrides)
    (await post_receipt(client, "google_play", token, product_id)).raise_for_status()
    return token
