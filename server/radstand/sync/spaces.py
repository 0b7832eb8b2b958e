from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.service import AccessRole, select_vehicle_roles
from radstand.versions.models import VersionCounter


class Space(NamedTuple):
    id: UUID
    role: AccessRole
    version: int


async def list_spaces(session: AsyncSession, user_id: UUID) -> list[Space]:
    """Return the spaces that user_id can access, smallest first."""
    spaces = union_all(
        select(literal(user_id).label("space_id"), literal(AccessRole.OWNER.value).label("role")),
        select(select_vehicle_roles(user_id)),
    ).subquery()
    rows = await session.execute(
        select(spaces, func.coalesce(VersionCounter.version, 0).label("version"))
        .outerjoin_from(spaces, VersionCounter, VersionCounter.space_id == spaces.c.space_id)
        .order_by("version", spaces.c.space_id)
    )
    return [Space(space_id, AccessRole(role), version) for space_id, role, version in rows]
