from typing import Any

from fastapi import APIRouter, status

from dev.stand_ins.ai.stand_in import AiStandIn, ReplyFailure
from dev.stand_ins.base import StandIn
from radstand.schemas import ApiModel


class ReplyOptions(ApiModel):
    failure: ReplyFailure | None = None
    overrides: dict[str, dict[str, Any]] | None = None


def create_ai_router(stand_in: StandIn) -> APIRouter:
    assert isinstance(stand_in, AiStandIn)
    router = APIRouter()

    @router.put("/stand-ins/ai/reply", status_code=status.HTTP_204_NO_CONTENT)
    async def configure_ai_reply(options: ReplyOptions) -> None:
        stand_in.reply_failure = options.failure
        stand_in.reply_overrides = options.overrides or {}

    return router
