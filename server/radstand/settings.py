from pathlib import Path
from typing import Annotated, Literal

from pydantic import AnyUrl, Field, HttpUrl, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from radstand.legal_settings import LegalDetails
from radstand.store_settings import APPLE_ROOT_CERTIFICATE, ServiceAccount

OfferSource = Literal["autoscout24", "kleinanzeigen"]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class Settings(BaseSettings):
    """Configuration from environment variables; docs/deployment.md describes each one."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_nested_delimiter="__")

    database_url: str
    jwt_secret: SecretStr = Field(min_length=32)
    smtp_url: SmtpUrl
    mail_from: str
    ai_base_url: HttpUrl
    ai_api_key: SecretStr
    ai_model: str
    photo_directory: Path
    offer_sources: Annotated[list[OfferSource], NoDecode]

    # The imprint and the names in the privacy notice: LEGAL__OPERATOR_NAME, LEGAL__ADDRESS etc.
    legal: LegalDetails = LegalDetails()

    # The output of `npm run build:dashboard`. If set, it is served at /dashboard/.
    dashboard_directory: Path | None = None

    # The recall sources, and the time after which one counts as unavailable.
    kba_export_url: HttpUrl = HttpUrl(
        "https://www.kba-online.de/rrdb/buerger/api/rueckruf/export?format=csv&type=cars"
    )
    nhtsa_base_url: HttpUrl = HttpUrl("https://api.nhtsa.gov")
    recall_timeout_seconds: float = Field(default=15, gt=0)

    # Required only if the Expo project has enhanced push security enabled.
    expo_access_token: SecretStr | None = None
    # Expo's rate limit for the project.
    expo_messages_per_second: float = Field(default=600, gt=0)

    # The app's bundle identifier at Apple and its package name at Google.
    store_application_id: str = "de.radstand.app"
    # The numeric Apple ID from App Store Connect. If set, production notifications must carry it.
    app_store_app_id: int | None = None
    # App Review and TestFlight buy in Apple's sandbox, without paying.
    app_store_accept_sandbox: bool = False
    # The root of Apple's signing chain, as base64 of DER.
    app_store_root_certificate: str = APPLE_ROOT_CERTIFICATE
    # The content of the service account's JSON key file. Google Play purchases require it.
    google_play_service_account: ServiceAccount | None = None
    # The Play Console's licence testers buy without paying.
    google_play_accept_test_purchases: bool = False

    @field_validator("offer_sources", mode="before")
    @classmethod
    def split_comma_separated_list(cls, value: str | list[str]) -> list[str]:
        if isinstance(value, list):
            return value
        return [item.strip() for item in value.split(",") if item.strip()]
