from radstand.ai.client import request_reply
from radstand.error_codes import ErrorCode
from radstand.errors import InvalidInputError
from radstand.language import Language
from radstand.research.schemas import CostRange
from radstand.resources import Resources
from radstand.warning_lights.prompt import WARNING_LIGHT_PROMPT, LightReply, WarningLightReply
from radstand.warning_lights.safety import apply_minimum_urgency
from radstand.warning_lights.schemas import (
    WarningCause,
    WarningLight,
    WarningLightResult,
    WarningUrgency,
)


def build_light(reply: LightReply) -> WarningLight:
    causes = [
        WarningCause(
            description=cause.description,
            repair_cost=CostRange.from_euros(cause.min_cost_euros, cause.max_cost_euros),
        )
        for cause in reply.causes
    ]
    return WarningLight.model_validate(dict(reply, causes=causes))


def build_warning_light_result(reply: WarningLightReply, language: Language) -> WarningLightResult:
    if not reply.lights:
        raise InvalidInputError(
            ErrorCode.WARNING_LIGHT_NOT_RECOGNIZED, "The photos show no lit warning light"
        )
    lights = [apply_minimum_urgency(build_light(light), language) for light in reply.lights]
    lights.sort(key=lambda light: list(WarningUrgency).index(light.urgency))
    return WarningLightResult(lights=lights)


async def analyze_warning_lights(
    resources: Resources, language: Language, photos: list[bytes], vehicle_description: str
) -> WarningLightResult:
    reply = await request_reply(
        resources, WARNING_LIGHT_PROMPT, language, vehicle_description, photos
    )
    return build_warning_light_result(reply, language)
