from uuid import UUID

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.service import AccessRole, select_vehicle_roles
from radstand.sync.schemas import SyncCursor
from radstand.versions.models import VersionCounter


async def list_latest_cursors(session: AsyncSession, user_id: UUID) -> list[SyncCursor]:
    """Return the role and the counter's version for each space that user_id can access."""
    spaces = union_all(
        select(literal(user_id).label("space_id"), literal(AccessRole.OWNER.value).label("role")),
        select(select_vehicle_roles(user_id)),
    ).subquery()
    rows = await session.execute(
        select(spaces, func.coalesce(VersionCounter.version, 0).label("version"))
        .outerjoin_from(spaces, VersionCounter, VersionCounter.space_id == spaces.c.space_id)
        .order_by("version", spaces.c.space_id)
    )
    return [SyncCursor.model_validate(row) for row in rows]
