from fastapi import APIRouter, status

from radstand.auth.dependencies import CurrentUser, CurrentUserSession
from radstand.devices import service
from radstand.devices.models import NotificationKind
from radstand.devices.schemas import (
    DeviceRegistration,
    NotificationSettings,
    NotificationSettingUpdate,
)
from radstand.language import RequestLanguage
from radstand.resources import DatabaseSession

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=status.HTTP_204_NO_CONTENT)
async def register_device(
    body: DeviceRegistration,
    user_session: CurrentUserSession,
    language: RequestLanguage,
    session: DatabaseSession,
) -> None:
    await service.register_device(session, user_session.id, body, language)


@router.get("/notification-settings")
async def get_notification_settings(
    user: CurrentUser, session: DatabaseSession
) -> NotificationSettings:
    return await service.get_notification_settings(session, user.id)


@router.put("/notification-settings/{kind}", status_code=status.HTTP_204_NO_CONTENT)
async def update_notification_setting(
    kind: NotificationKind,
    body: NotificationSettingUpdate,
    user: CurrentUser,
    session: DatabaseSession,
) -> None:
    await service.update_notification_setting(session, user.id, kind, body.is_enabled)
