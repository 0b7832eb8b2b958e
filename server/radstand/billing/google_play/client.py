from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Any, TypeVar, cast

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, ValidationError

from radstand.billing.errors import InvalidReceiptError, StoreUnavailableError
from radstand.billing.google_play.payloads import TokenResponse
from radstand.database import get_current_time
from radstand.resources import Resources

TOKEN_URL = "https://oauth2.googleapis.com/token"
API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
INVALID_TOKEN_STATUS_CODES = {400, 404, 410}

Payload = TypeVar("Payload", bound=BaseModel)


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except httpx.HTTPStatusError as error:
        # The original message contains the URL, and with it the purchase token.
        detail = f"Google Play responded with status_code={error.response.status_code}"
        raise StoreUnavailableError(detail) from None
    except (httpx.HTTPError, ValidationError) as error:
        detail = f"The request to Google Play failed with {type(error).__name__}"
        raise StoreUnavailableError(detail) from None


@dataclass(frozen=True)
class GooglePlayClient:
    """Calls the app's purchases resource. Paths are relative to it."""

    resources: Resources
    access_token: str

    async def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        package_name = self.resources.settings.store_application_id
        with translate_errors():
            response = await self.resources.http_client.request(
                method,
                f"{API_URL}/applications/{package_name}/purchases/{path}",
                headers={"Authorization": f"Bearer {self.access_token}"},
                **options,
            )
            if response.status_code in INVALID_TOKEN_STATUS_CODES:
                detail = f"Google Play rejected the token with status_code={response.status_code}"
                raise InvalidReceiptError(detail)
            return response.raise_for_status()

    async def fetch_payload(
        self, path: str, payload_class: type[Payload], params: dict[str, str] | None = None
    ) -> Payload:
        response = await self.send_request("GET", path, params=params)
        with translate_errors():
            return payload_class.model_validate_json(response.content)


@cache
def load_private_key(pem: str) -> RSAPrivateKey:
    """Loading validates the key, which blocks far longer than signing with it."""
    return cast(RSAPrivateKey, load_pem_private_key(pem.encode(), password=None))


async def create_client(resources: Resources) -> GooglePlayClient:
    """Sign in as the service account. The client is valid for one hour."""
    service_account = resources.settings.google_play_service_account
    if service_account is None:
        raise StoreUnavailableError("GOOGLE_PLAY_SERVICE_ACCOUNT is not set")
    now = get_current_time()
    claims = {
        "iss": service_account.client_email,
        "scope": SCOPE,
        "aud": TOKEN_URL,
        "iat": now,
        "exp": now + ASSERTION_LIFETIME,
    }
    private_key = load_private_key(service_account.private_key.get_secret_value())
    assertion = jwt.encode(claims, private_key, "RS256")
    with translate_errors():
        response = await resources.http_client.post(
            TOKEN_URL, data={"grant_type": GRANT_TYPE, "assertion": assertion}
        )
        token = TokenResponse.model_validate_json(response.raise_for_status().content)
    return GooglePlayClient(resources, token.access_token)
