"""The base class and field types that all request and response models share."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store the NUL character.
NO_NUL_PATTERN = r"^[^\x00]*$"
MAX_LONG_TEXT_LENGTH = 5000

ShortText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=NO_NUL_PATTERN),
]
LongText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_LONG_TEXT_LENGTH, pattern=NO_NUL_PATTERN
    ),
]


def normalize_email(email: str) -> str:
    # The email package would decode it in the To header, which changes the recipient.
    if "=?" in email:
        raise ValueError("email contains an RFC 2047 encoded word")
    return email.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email)]


class ApiModel(BaseModel):
    """A model whose JSON keys are camelCase and that can be built from an ORM row."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )
