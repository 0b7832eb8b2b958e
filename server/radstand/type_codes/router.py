from typing import Annotated

from fastapi import APIRouter, Path

from radstand.auth.dependencies import CurrentUser
from radstand.resources import DatabaseSession
from radstand.type_codes.schemas import TypeCodeLookup
from radstand.type_codes.service import find_candidates

router = APIRouter(tags=["type-codes"])


@router.get("/type-codes/{hsn}/{tsn}")
async def look_up_type_code(
    hsn: Annotated[str, Path(pattern=r"^[0-9]{4}$")],
    tsn: Annotated[str, Path(pattern=r"^[0-9A-Za-z]{3}$")],
    _: CurrentUser,
    session: DatabaseSession,
) -> TypeCodeLookup:
    return TypeCodeLookup(candidates=await find_candidates(session, hsn, tsn))
