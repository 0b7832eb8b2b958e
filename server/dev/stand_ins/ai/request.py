import base64
import json
from dataclasses import dataclass

import httpx

from radstand.ai.prompt import LANGUAGE_INSTRUCTIONS
from radstand.language import Language


@dataclass(frozen=True)
class AiRequest:
    prompt_name: str
    language: Language
    text: str
    photos: list[bytes]

    def translate(self, english: str, german: str) -> str:
        return german if self.language == Language.GERMAN else english


def parse_ai_request(request: httpx.Request) -> AiRequest:
    body = json.loads(request.content)
    system_message, user_message = body["messages"]
    is_german = LANGUAGE_INSTRUCTIONS[Language.GERMAN] in system_message["content"]
    parts = user_message["content"]
    return AiRequest(
        prompt_name=body["response_format"]["json_schema"]["name"],
        language=Language.GERMAN if is_german else Language.ENGLISH,
        text="".join(part["text"] for part in parts if part["type"] == "text"),
        photos=[
            base64.b64decode(part["image_url"]["url"].partition(",")[2])
            for part in parts
            if part["type"] == "image_url"
        ],
    )
