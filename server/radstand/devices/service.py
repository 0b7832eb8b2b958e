from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.auth.models import UserSession
from radstand.database import get_current_time
from radstand.devices.models import Device, NotificationKind, NotificationSetting
from radstand.devices.schemas import DeviceRegistration, NotificationSettings
from radstand.error_codes import ErrorCode
from radstand.errors import UnauthorizedError
from radstand.language import Language


async def register_device(
    session: AsyncSession, session_id: UUID, registration: DeviceRegistration, language: Language
) -> None:
    """Replace the push token of session_id, and take the token from any other session."""
    user_session = select(UserSession.id).where(UserSession.id == session_id)
    if await session.scalar(user_session.with_for_update()) is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"session_id={session_id} is revoked")
    await session.execute(delete(Device).where(Device.session_id == session_id))
    values = {
        "session_id": session_id,
        "platform": registration.platform,
        "language": language,
        "registered_at": get_current_time(),
    }
    await session.execute(
        insert(Device)
        .values(push_token=registration.push_token, **values)
        .on_conflict_do_update(index_elements=[Device.push_token], set_=values)
    )


async def delete_devices(
    session: AsyncSession, push_tokens: Collection[str], registered_before: datetime
) -> None:
    await session.execute(
        delete(Device).where(
            Device.push_token.in_(push_tokens), Device.registered_at < registered_before
        )
    )


async def get_notification_settings(session: AsyncSession, user_id: UUID) -> NotificationSettings:
    rows = await session.scalars(select(NotificationSetting).filter_by(user_id=user_id))
    stored_values = {row.kind: row.is_enabled for row in rows}
    return NotificationSettings.model_validate(
        {kind.value: stored_values.get(kind, True) for kind in NotificationKind}
    )


async def update_notification_setting(
    session: AsyncSession, user_id: UUID, kind: NotificationKind, is_enabled: bool
) -> None:
    await session.execute(
        insert(NotificationSetting)
        .values(user_id=user_id, kind=kind, is_enabled=is_enabled)
        .on_conflict_do_update(index_elements=["user_id", "kind"], set_={"is_enabled": is_enabled})
    )
