from pathlib import Path

from dev.stand_ins.app_store_signer import DEV_SIGNER
from dev.stand_ins.google_play import build_service_account
from radstand.settings import Settings

SAMPLE_LEGAL_DETAILS = {
    "operator_name": "Muster Mobil GmbH (sample)",
    "address": "Musterstraße 12, 80331 München",
    "email": "hello@example.com",
    "phone": "+49 89 99998 100",
    "representative": "Erika Mustermann",
    "register_entry": "Amtsgericht München, HRB 000000",
    "vat_id": "DE000000000",
    "supervisory_authority": "Bayerisches Landesamt für Datenschutzaufsicht",
    "hosting_provider": "Muster Hosting GmbH (sample)",
    "mail_provider": "Muster Mail GmbH (sample)",
    "ai_provider": "Muster KI GmbH (sample)",
}


def build_dev_settings(database_url: str, photo_directory: Path) -> Settings:
    """Return settings that point every outside service at its stand-in."""
    return Settings(
        database_url=database_url,
        jwt_secret="development-only-secret-of-32-bytes-or-more",
        smtp_url="smtp://localhost",
        mail_from="Radstand <hello@example.com>",
        legal=SAMPLE_LEGAL_DETAILS,
        ai_base_url="https://ai.example.com/v1",
        ai_api_key="development-only-key",
        ai_model="stand-in",
        app_store_accept_sandbox=True,
        app_store_root_certificate=DEV_SIGNER.root_certificate,
        google_play_service_account=build_service_account(),
        photo_directory=photo_directory,
        offer_sources=["autoscout24", "kleinanzeigen"],
    )
