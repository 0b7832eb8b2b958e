"""The base of the structured replies, and the parts of the chat protocol that are read."""

from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from radstand.schemas import NO_NUL_PATTERN, ApiModel, ShortText
from radstand.versions.schemas import CalendarDate

MAX_ESTIMATE_EUROS = 1_000_000


def discard_invalid_value(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    """Read an unusable optional value, such as "" or "unknown" for a date, as null."""
    try:
        return validate(value)
    except ValidationError:
        return None


def remove_empty_texts(texts: list[str]) -> list[str]:
    return [text for text in texts if text]


AiName = Annotated[ShortText | None, WrapValidator(discard_invalid_value)]
AiDate = Annotated[CalendarDate | None, WrapValidator(discard_invalid_value)]
AiText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=NO_NUL_PATTERN)
]
AiTextList = Annotated[list[AiText], Field(max_length=20), AfterValidator(remove_empty_texts)]
EstimatedEuros = Annotated[int, Field(ge=0, le=MAX_ESTIMATE_EUROS)]


class AiReply(ApiModel):
    """Strict mode requires every field, so a subclass has no defaults: use `X | None`."""

    model_config = ConfigDict(extra="forbid")


class ChatMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)
