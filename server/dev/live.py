"""The --live mode: real public sources, with stand-ins only for the stores and push."""

import httpx
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings

from dev.stand_ins.base import StandIn
from dev.stand_ins.transport import StandInTransport
from radstand.settings import Settings

# These services contribute no data to a recall, price or analysis result.
ACCOUNT_BOUND_SERVICES = {"google-play", "expo-push"}


class LiveAiSettings(BaseSettings):
    # The reserved .invalid domain never resolves, so an unconfigured AI call fails and refunds.
    ai_base_url: HttpUrl = HttpUrl("https://ai.invalid/v1")
    ai_api_key: SecretStr = SecretStr("unconfigured")
    ai_model: str = "unconfigured"


def apply_live_settings(settings: Settings) -> Settings:
    return settings.model_copy(update=dict(LiveAiSettings()))


def create_live_transport(stand_ins: dict[str, StandIn]) -> StandInTransport:
    return StandInTransport(
        [stand_in for name, stand_in in stand_ins.items() if name in ACCOUNT_BOUND_SERVICES],
        network_transport=httpx.AsyncHTTPTransport(),
    )
