from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.models import AccessRole
from radstand.access.service import (
    DriverAccess,
    build_read_condition,
    select_recent_unassignments,
    select_vehicle_roles,
)
from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.photos.models import Photo, PhotoKind
from radstand.photos.schemas import PhotoValues

PHOTO_DRIVER_ACCESS = DriverAccess(
    build_read_filter=lambda _: Photo.kind != PhotoKind.REG_DOC, can_write_own=True
)


def is_photo_change_allowed(
    role: AccessRole, stored_photo: Photo | None, values: PhotoValues | None
) -> bool:
    """A photo never changes its kind, and a driver adds only damage photos."""
    if values is None:
        return True
    if stored_photo is not None:
        return values.kind is stored_photo.kind
    return role is not AccessRole.DRIVER or values.kind is PhotoKind.DAMAGE


async def get_accessible_photo(session: AsyncSession, user_id: UUID, photo_id: UUID) -> Photo:
    roles = select_vehicle_roles(user_id)
    photo = await session.scalar(
        select(Photo)
        .join(roles, roles.c.vehicle_id == Photo.vehicle_id)
        .where(
            Photo.id == photo_id, build_read_condition(user_id, roles.c.role, PHOTO_DRIVER_ACCESS)
        )
    )
    if photo is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"photo_id={photo_id} does not exist")
    return photo


async def get_uploadable_photo(session: AsyncSession, user_id: UUID, photo_id: UUID) -> Photo:
    """Return a photo that user_id has created, also as a late record."""
    vehicle_ids = union_all(
        select(select_vehicle_roles(user_id).c.vehicle_id),
        select(select_recent_unassignments(user_id).c.vehicle_id),
    )
    photo = await session.scalar(
        select(Photo).where(
            Photo.id == photo_id, Photo.created_by == user_id, Photo.vehicle_id.in_(vehicle_ids)
        )
    )
    if photo is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"photo_id={photo_id} does not exist")
    return photo
