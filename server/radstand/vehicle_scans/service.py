from radstand.ai.client import request_reply
from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import ForbiddenError, InvalidInputError
from radstand.language import Language
from radstand.memberships.service import find_fleet_access
from radstand.resources import Resources
from radstand.users.models import User
from radstand.vehicle_scans.fields import check_fields
from radstand.vehicle_scans.prompt import SCAN_PROMPT, ScanReply
from radstand.vehicle_scans.schemas import ScannedVehicle, ScanResult
from radstand.vehicle_scans.type_code_check import check_type_codes
from radstand.vehicles.service import FREE_VEHICLE_LIMIT, is_vehicle_limit_reached


async def enforce_vehicle_limit(resources: Resources, user: User) -> None:
    async with resources.session_factory() as session:
        access = await find_fleet_access(session, user.id)
        if access and access.can_add_vehicles:
            return
        if await is_vehicle_limit_reached(session, user):
            detail = f"plan={user.plan} allows vehicle_count={FREE_VEHICLE_LIMIT}"
            raise ForbiddenError(ErrorCode.VEHICLE_LIMIT_REACHED, detail)


def get_document_photo_index(reply: ScanReply, photo_count: int) -> int | None:
    if reply.source != "registration_document":
        return None
    return reply.document_photo_index if reply.document_photo_index in range(photo_count) else 0


def build_scan_result(reply: ScanReply, photo_count: int) -> ScanResult:
    fields = check_fields(reply, get_current_time().year)
    values = {field.value: checked.value for field, checked in fields.items()}
    implausible_fields = {field for field, checked in fields.items() if not checked.is_plausible}
    return ScanResult(
        source=reply.source,
        document_photo_index=get_document_photo_index(reply, photo_count),
        vehicle=ScannedVehicle.model_validate(values),
        doubtful_fields=sorted(
            implausible_fields | {field for field in reply.uncertain_fields if values[field]}
        ),
        type_code_status=None,
    )


async def analyze_vehicle_photos(
    resources: Resources, language: Language, photos: list[bytes]
) -> ScanResult:
    reply = await request_reply(resources, SCAN_PROMPT, language, photos=photos)
    if reply.source != "other":
        result = await check_type_codes(resources, build_scan_result(reply, len(photos)))
        if result.vehicle.make:
            return result
    raise InvalidInputError(
        ErrorCode.VEHICLE_NOT_RECOGNIZED, f"No make was identified from source={reply.source}"
    )
