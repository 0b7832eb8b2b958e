from collections.abc import Sequence

import httpx
import stamina
from pydantic import ValidationError
from pydantic_core import to_json

from radstand.ai.prompt import JsonObject, Prompt, Reply, build_user_message
from radstand.ai.schemas import ChatCompletion
from radstand.error_codes import ErrorCode
from radstand.errors import InvalidInputError, ServiceUnavailableError
from radstand.language import Language
from radstand.resources import Resources

MAX_COMPLETION_TOKENS = 8000
MAX_ATTEMPTS = 3
TRANSIENT_STATUS_CODES = {408, 409, 429, 502, 503, 504}


def get_retry_delay(error: Exception) -> bool | float:
    """Return Retry-After in seconds, True for the default backoff, or False for no retry."""
    if not isinstance(error, httpx.HTTPStatusError):
        return isinstance(error, httpx.NetworkError | httpx.RemoteProtocolError)
    if error.response.status_code not in TRANSIENT_STATUS_CODES:
        return False
    retry_after = error.response.headers.get("Retry-After", "")
    return float(retry_after) if retry_after.isdecimal() else True


async def post_completion(resources: Resources, body: JsonObject) -> httpx.Response:
    settings = resources.settings
    url = f"{str(settings.ai_base_url).rstrip('/')}/chat/completions"
    headers = {
        "Authorization": f"Bearer {settings.ai_api_key.get_secret_value()}",
        "Content-Type": "application/json",
    }
    # stamina's decorator would log the arguments, which contain the photos.
    async for attempt in stamina.retry_context(on=get_retry_delay, attempts=MAX_ATTEMPTS):
        with attempt:
            response = await resources.http_client.post(url, headers=headers, content=to_json(body))
            response.raise_for_status()
    return response


def parse_completion(content: bytes, reply_type: type[Reply]) -> Reply:
    choice = ChatCompletion.model_validate_json(content).choices[0]
    detail = f"The completion ended with finish_reason={choice.finish_reason}"
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise InvalidInputError(ErrorCode.AI_REFUSED, f"{detail} and a refusal")
    if choice.finish_reason != "stop":
        raise ServiceUnavailableError(ErrorCode.AI_REPLY_TRUNCATED, detail)
    return reply_type.model_validate_json(choice.message.content or "")


async def request_reply(
    resources: Resources,
    prompt: Prompt[Reply],
    language: Language,
    text: str = "",
    photos: Sequence[bytes] = (),
) -> Reply:
    """Return the model's validated reply to text and JPEG photos, or raise an ApiError."""
    body = {
        "model": resources.settings.ai_model,
        "messages": [prompt.build_system_message(language), build_user_message(text, photos)],
        "response_format": prompt.build_response_format(),
        "max_completion_tokens": MAX_COMPLETION_TOKENS,
    }
    try:
        response = await post_completion(resources, body)
        return parse_completion(response.content, prompt.reply_type)
    except httpx.HTTPStatusError as error:
        detail = f"The AI endpoint returned status_code={error.response.status_code}"
        raise ServiceUnavailableError(ErrorCode.AI_UNAVAILABLE, detail) from error
    except httpx.HTTPError as error:
        detail = f"The AI request failed with {type(error).__name__}"
        raise ServiceUnavailableError(ErrorCode.AI_UNAVAILABLE, detail) from error
    except ValidationError as error:
        # The error's own message quotes the reply, which can contain personal data.
        detail = f"The reply to prompt={prompt.name} has error_type={error.errors()[0]['type']}"
        raise ServiceUnavailableError(ErrorCode.AI_REPLY_INVALID, detail) from None
