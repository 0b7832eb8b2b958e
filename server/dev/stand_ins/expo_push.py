import json
import logging
from collections import deque
from typing import Any
from uuid import uuid4

import httpx

from dev.stand_ins.base import StandIn

MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 1000
MAX_STORED_MESSAGES = 1000

Json = dict[str, Any]

logger = logging.getLogger(__name__)


def build_rejection(code: str) -> httpx.Response:
    errors = [{"code": code, "message": "Sample: the request is invalid."}]
    return httpx.Response(httpx.codes.BAD_REQUEST, json={"errors": errors})


def build_error_result(push_token: str, code: str) -> Json:
    message = f'Sample: sending to "{push_token}" failed.'
    return {"status": "error", "message": message, "details": {"error": code}}


class ExpoPushStandIn(StandIn):
    """Logs each accepted message and keeps it in messages, with its ticketId."""

    hosts = ("exp.host",)

    def reset_state(self) -> None:
        super().reset_state()
        self.messages: deque[Json] = deque(maxlen=MAX_STORED_MESSAGES)
        self.ticket_errors_by_token: dict[str, str] = {}
        self.receipt_errors_by_token: dict[str, str] = {}
        self.other_project_tokens: set[str] = set()

    def build_response(self, request: httpx.Request) -> httpx.Response:
        body = json.loads(request.content)
        if request.url.path == "/--/api/v2/push/send":
            return self.build_ticket_response(body)
        if request.url.path == "/--/api/v2/push/getReceipts":
            return self.build_receipt_response(set(body["ids"]))
        return httpx.Response(httpx.codes.NOT_FOUND)

    def build_ticket_response(self, messages: list[Json]) -> httpx.Response:
        if len(messages) > MAX_MESSAGES_PER_REQUEST:
            return build_rejection("PUSH_TOO_MANY_NOTIFICATIONS")
        if len({message["to"] in self.other_project_tokens for message in messages}) > 1:
            return build_rejection("PUSH_TOO_MANY_EXPERIENCE_IDS")
        tickets = [self.create_ticket(message) for message in messages]
        return httpx.Response(httpx.codes.OK, json={"data": tickets})

    def create_ticket(self, message: Json) -> Json:
        if code := self.ticket_errors_by_token.get(message["to"]):
            return build_error_result(message["to"], code)
        logger.info("Sample push: %s | %s", message["title"], message["body"])
        ticket_id = str(uuid4())
        self.messages.append(message | {"ticketId": ticket_id})
        return {"status": "ok", "id": ticket_id}

    def build_receipt_response(self, ticket_ids: set[str]) -> httpx.Response:
        if len(ticket_ids) > MAX_RECEIPTS_PER_REQUEST:
            return build_rejection("PUSH_TOO_MANY_RECEIPTS")
        receipts = {
            message["ticketId"]: self.build_receipt(message["to"])
            for message in self.messages
            if message["ticketId"] in ticket_ids
        }
        return httpx.Response(httpx.codes.OK, json={"data": receipts})

    def build_receipt(self, push_token: str) -> Json:
        code = self.receipt_errors_by_token.get(push_token)
        return build_error_result(push_token, code) if code else {"status": "ok"}
