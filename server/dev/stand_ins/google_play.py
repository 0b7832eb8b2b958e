from functools import cache
from typing import Any
from urllib.parse import parse_qs
from uuid import UUID, uuid4

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.stand_ins.app_store import PERIOD_DURATION, convert_to_milliseconds
from dev.stand_ins.base import StandIn
from radstand.billing.catalog import get_product
from radstand.billing.google_play.client import TOKEN_URL
from radstand.database import get_current_time
from radstand.store_settings import ServiceAccount

PURCHASES_PATH = "/androidpublisher/v3/applications/de.radstand.app/purchases/"
ACCESS_TOKEN = "sample-access-token"
VOIDED_PAGE_SIZE = 2


@cache
def get_private_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_service_account() -> ServiceAccount:
    pem = get_private_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return ServiceAccount(client_email="billing@example.com", private_key=pem.decode())


def build_paid_line_item(product_id: str) -> dict[str, Any]:
    return {
        "productId": product_id,
        "expiryTime": (get_current_time() + PERIOD_DURATION).isoformat(),
        "latestSuccessfulOrderId": f"GPA.sample-{uuid4().hex}",
        "autoRenewingPlan": {"autoRenewEnabled": True},
    }


def build_purchase(product_id: str, buyer_id: UUID) -> dict[str, Any]:
    buyer = {"obfuscatedExternalAccountId": str(buyer_id)}
    if get_product(product_id).plan:
        return {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [build_paid_line_item(product_id)],
            "externalAccountIdentifiers": buyer,
        }
    offer = {"quantity": 1, "consumptionState": "CONSUMPTION_STATE_YET_TO_BE_CONSUMED"}
    return {
        "purchaseStateContext": {"purchaseState": "PURCHASED"},
        "productLineItem": [{"productId": product_id, "productOfferDetails": offer}],
        **buyer,
    }


def build_deferred_line_items(
    old_product_id: str, new_product_id: str, expiry_time: str
) -> list[dict[str, Any]]:
    """Return the line items of a downgrade that starts at expiry_time."""
    old_item = build_paid_line_item(old_product_id) | {
        "expiryTime": expiry_time,
        "autoRenewingPlan": {},
        "deferredItemReplacement": {"productId": new_product_id},
    }
    return [old_item, {"productId": new_product_id, "autoRenewingPlan": {"autoRenewEnabled": True}}]


def build_error_response(status_code: int) -> httpx.Response:
    error = {"code": status_code, "message": "Sample error"}
    return httpx.Response(status_code, json={"error": error})


class GooglePlayStandIn(StandIn):
    hosts = ("oauth2.googleapis.com", "androidpublisher.googleapis.com")

    def __init__(self) -> None:
        super().__init__()
        self.purchases: dict[str, dict[str, Any]] = {}
        self.voided_purchases: list[dict[str, str]] = []

    def create_purchase(self, product_id: str, buyer_id: UUID, **overrides: Any) -> str:
        """Return the purchase token."""
        token = f"sample.{uuid4().hex}"
        self.purchases[token] = build_purchase(product_id, buyer_id) | overrides
        return token

    def renew_subscription(self, token: str) -> None:
        purchase = self.purchases[token]
        purchase["subscriptionState"] = "SUBSCRIPTION_STATE_ACTIVE"
        purchase["lineItems"] = [build_paid_line_item(purchase["lineItems"][-1]["productId"])]

    def cancel_subscription(self, token: str) -> None:
        self.purchases[token]["subscriptionState"] = "SUBSCRIPTION_STATE_CANCELED"
        self.purchases[token]["lineItems"][-1]["autoRenewingPlan"] = {}

    def void_latest_order(self, token: str) -> None:
        line_items = self.purchases[token].get("lineItems")
        self.voided_purchases.append(
            {
                "purchaseToken": token,
                "orderId": line_items[0]["latestSuccessfulOrderId"] if line_items else "GPA.sample",
                "voidedTimeMillis": str(convert_to_milliseconds(get_current_time())),
            }
        )

    def build_response(self, request: httpx.Request) -> httpx.Response:
        if request.url == TOKEN_URL:
            assertion = parse_qs(request.content.decode())["assertion"][0]
            jwt.decode(assertion, get_private_key().public_key(), ["RS256"], audience=TOKEN_URL)
            return httpx.Response(200, json={"access_token": ACCESS_TOKEN, "expires_in": 3599})
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            return build_error_response(401)
        if request.url.path == f"{PURCHASES_PATH}voidedpurchases":
            return self.build_voided_page(int(request.url.params.get("token", "0")))
        token, _, action = request.url.path.rpartition("/tokens/")[2].partition(":")
        if not request.url.path.startswith(PURCHASES_PATH) or token not in self.purchases:
            return build_error_response(400)
        if request.method == "GET":
            return httpx.Response(200, json=self.purchases[token])
        return self.apply_action(token, action)

    def apply_action(self, token: str, action: str) -> httpx.Response:
        purchase = self.purchases[token]
        match action:
            case "consume":
                offer = purchase["productLineItem"][0]["productOfferDetails"]
                offer["consumptionState"] = "CONSUMPTION_STATE_CONSUMED"
            case "acknowledge":
                purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            case "cancel":
                self.cancel_subscription(token)
            case _:
                return build_error_response(404)
        return httpx.Response(204)

    def build_voided_page(self, start_index: int) -> httpx.Response:
        end_index = start_index + VOIDED_PAGE_SIZE
        page: dict[str, Any] = {"voidedPurchases": self.voided_purchases[start_index:end_index]}
        if end_index < len(self.voided_purchases):
            page["tokenPagination"] = {"nextPageToken": str(end_index)}
        return httpx.Response(200, json=page)
