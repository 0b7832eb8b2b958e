from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.error_codes import ErrorCode
from radstand.errors import ServiceUnavailableError
from radstand.type_codes.models import TypeCode
from radstand.type_codes.schemas import TypeCandidate
from radstand.type_codes.trade_names import resolve_candidates


async def find_candidates(session: AsyncSession, hsn: str, tsn: str) -> list[TypeCandidate]:
    if type_code := await session.get(TypeCode, (hsn, tsn.upper())):
        return resolve_candidates(type_code.manufacturer, type_code.trade_name)
    if await session.scalar(select(TypeCode.hsn).limit(1)) is None:
        raise ServiceUnavailableError(
            ErrorCode.TYPE_CODES_UNAVAILABLE, "The type_codes table has not been imported yet"
        )
    return []
