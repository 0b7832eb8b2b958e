import pytest
from pydantic import ValidationError

from radstand.settings import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///radstand",
    "JWT_SECRET": "0123456789abcdef0123456789abcdef",
    "SMTP_URL": "smtp://localhost",
    "MAIL_FROM": "hello@example.com",
    "AI_BASE_URL": "https://ai.example.com/v1",
    "AI_API_KEY": "key",
    "AI_MODEL": "model",
    "PHOTO_DIRECTORY": "photos",
    "OFFER_SOURCES": "",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_sandbox_purchases_are_rejected_by_default():
    assert Settings().app_store_accept_sandbox is False


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()
