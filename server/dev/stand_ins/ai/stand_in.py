import json
from collections.abc import Callable
from typing import Any, Literal

import httpx

from dev.stand_ins.ai.common_issues import build_common_issues_reply
from dev.stand_ins.ai.invoice import build_invoice_reply
from dev.stand_ins.ai.price import build_advice_reply, build_listing_reply
from dev.stand_ins.ai.request import AiRequest, parse_ai_request
from dev.stand_ins.ai.vehicle_scan import build_vehicle_scan_reply
from dev.stand_ins.ai.warning_light import build_warning_light_reply
from dev.stand_ins.base import StandIn
from radstand.ai.schemas import AiReply

ReplyFailure = Literal["refusal", "invalid_json", "truncated"]

# The key is the name of the prompt.
REPLY_BUILDERS: dict[str, Callable[[AiRequest], AiReply]] = {
    "common_issues": build_common_issues_reply,
    "invoice": build_invoice_reply,
    "vehicle_scan": build_vehicle_scan_reply,
    "listing": build_listing_reply,
    "price_advice": build_advice_reply,
    "warning_light": build_warning_light_reply,
}


def build_choice(content: str, failure: ReplyFailure | None) -> dict[str, Any]:
    message: dict[str, str | None] = {"role": "assistant", "content": content, "refusal": None}
    if failure == "refusal":
        message |= {"content": None, "refusal": "I can't help with that request."}
    elif failure is not None:
        message["content"] = content[: len(content) // 2]
    finish_reason = "length" if failure == "truncated" else "stop"
    return {"index": 0, "message": message, "finish_reason": finish_reason}


class AiStandIn(StandIn):
    """An OpenAI-compatible chat endpoint that returns each prompt's sample reply."""

    hosts = ("ai.example.com",)

    def reset_state(self) -> None:
        super().reset_state()
        self.reply_failure: ReplyFailure | None = None
        # By prompt name: top-level JSON fields that replace those of the sample reply.
        self.reply_overrides: dict[str, dict[str, Any]] = {}

    def get_ai_requests(self) -> list[AiRequest]:
        return [parse_ai_request(request) for request in self.requests]

    def build_response(self, request: httpx.Request) -> httpx.Response:
        ai_request = parse_ai_request(request)
        reply = REPLY_BUILDERS[ai_request.prompt_name](ai_request).model_dump(mode="json")
        content = json.dumps(reply | self.reply_overrides.get(ai_request.prompt_name, {}))
        choice = build_choice(content, self.reply_failure)
        return httpx.Response(200, json={"object": "chat.completion", "choices": [choice]})
