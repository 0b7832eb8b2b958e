from pydantic import Field

from radstand.devices.models import DevicePlatform
from radstand.schemas import ApiModel


class DeviceRegistration(ApiModel):
    push_token: str = Field(pattern=r"^Expo(nent)?PushToken\[[!-~]{1,200}\]$")
    platform: DevicePlatform


class NotificationSettings(ApiModel):
    """One field per NotificationKind."""

    inspection: bool
    insurance: bool
    recall: bool


class NotificationSettingUpdate(ApiModel):
    is_enabled: bool
