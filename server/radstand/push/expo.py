"""The client of Expo's push service."""

from typing import Literal

import httpx
import stamina
from pydantic import BaseModel

from radstand.resources import Resources
from radstand.schemas import ApiModel

BASE_URL = "https://exp.host/--/api/v2/push"
MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 300
MAX_ATTEMPTS = 3

DEVICE_NOT_REGISTERED = "DeviceNotRegistered"
MESSAGE_RATE_EXCEEDED = "MessageRateExceeded"
MIXED_PROJECTS = "PUSH_TOO_MANY_EXPERIENCE_IDS"


class PushMessage(ApiModel):
    to: str
    title: str
    body: str
    data: dict[str, str]
    channel_id: str
    sound: str = "default"
    # Android can delay a normal-priority message until the night.
    priority: str = "high"


class ErrorDetails(BaseModel):
    error: str | None = None


class PushResult(BaseModel):
    """A ticket or a receipt. Its message field is omitted, since it contains the push token."""

    status: Literal["ok", "error"]
    id: str | None = None
    details: ErrorDetails | None = None

    @property
    def error_code(self) -> str | None:
        return self.details.error if self.details else None


class TicketResponse(BaseModel):
    data: list[PushResult]


class ReceiptResponse(BaseModel):
    data: dict[str, PushResult]


class RejectedRequestError(Exception):
    """A client error, which repeating the request would not resolve."""

    def __init__(self, response: httpx.Response) -> None:
        super().__init__(f"Expo rejected a request with status_code={response.status_code}")
        self.has_mixed_projects = MIXED_PROJECTS in response.text


async def post_json(resources: Resources, path: str, body: object) -> bytes:
    access_token = resources.settings.expo_access_token
    headers = {"Authorization": f"Bearer {access_token.get_secret_value()}"} if access_token else {}
    # stamina's decorator would log the arguments, which contain push tokens.
    async for attempt in stamina.retry_context(
        on=httpx.HTTPError, attempts=MAX_ATTEMPTS, wait_initial=1
    ):
        with attempt:
            response = await resources.http_client.post(BASE_URL + path, json=body, headers=headers)
            if response.is_client_error and response.status_code != httpx.codes.TOO_MANY_REQUESTS:
                raise RejectedRequestError(response)
            response.raise_for_status()
    return response.content


async def send_messages(resources: Resources, messages: list[PushMessage]) -> list[PushResult]:
    """Return one ticket per message, in the same order."""
    content = await post_json(resources, "/send", [message.model_dump() for message in messages])
    return TicketResponse.model_validate_json(content).data


async def fetch_receipts(resources: Resources, ticket_ids: list[str]) -> dict[str, PushResult]:
    """Return the receipts that are available, by ticket id."""
    content = await post_json(resources, "/getReceipts", {"ids": ticket_ids})
    return ReceiptResponse.model_validate_json(content).data
