import re
from enum import StrEnum
from typing import Annotated

from fastapi import Depends, Request


class Language(StrEnum):
    GERMAN = "de"
    ENGLISH = "en"


async def get_request_language(request: Request) -> Language:
    """Return the first supported language in Accept-Language, or German."""
    match = re.search(r"(?:^|,)\s*(de|en)\b", request.headers.get("Accept-Language", "").lower())
    return Language(match[1]) if match else Language.GERMAN


RequestLanguage = Annotated[Language, Depends(get_request_language)]
