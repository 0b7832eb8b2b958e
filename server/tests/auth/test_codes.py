import smtplib
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from radstand.auth.jobs import delete_expired_credentials
from radstand.auth.models import VerificationCode
from radstand.database import get_current_time
from tests.support import build_wrong_code, get_error

EMAIL = "anna@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
async def code(anonymous_client, mailer):
    await request_code(anonymous_client)
    return mailer.get_latest_code(EMAIL)


async def test_verify_code_returns_usable_token(anonymous_client, code):
    token = (await verify_code(anonymous_client, code)).json()["token"]

    response = await anonymous_client.get("/credits", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_email_is_trimmed_and_lowercased(anonymous_client, code):
    response = await verify_code(anonymous_client, code, email=" Anna@Example.com ")

    assert response.json()["account"]["email"] == "anna@example.com"


async def test_verify_code_returns_401_for_wrong_code(anonymous_client, code):
    response = await verify_code(anonymous_client, build_wrong_code(code))

    assert get_error(response) == (401, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_10_minutes(anonymous_client, code, age_minutes, expected_status):
    with time_machine.travel(get_current_time() + timedelta(minutes=age_minutes)):
        response = await verify_code(anonymous_client, code)

    assert response.status_code == expected_status


async def test_code_is_single_use(anonymous_client, code):
    await verify_code(anonymous_client, code)

    response = await verify_code(anonymous_client, code)

    assert response.status_code == 401


async def test_code_is_bound_to_its_address(anonymous_client, code):
    response = await verify_code(anonymous_client, code, email="ben@example.com")

    assert response.status_code == 401


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_5_attempts(anonymous_client, code, failure_count, expected_status):
    for _ in range(failure_count):
        await verify_code(anonymous_client, build_wrong_code(code))

    response = await verify_code(anonymous_client, code)

    assert response.status_code == expected_status


async def test_code_is_stored_hashed(resources, code):
    async with resources.session_factory() as session:
        code_hash = await session.scalar(select(VerificationCode.code_hash))

    assert code not in code_hash


@pytest.mark.usefixtures("code")
async def test_job_deletes_expired_code(resources):
    with time_machine.travel(get_current_time() + timedelta(minutes=11)):
        await delete_expired_credentials(resources)

    async with resources.session_factory() as session:
        assert await session.scalar(select(VerificationCode)) is None


async def test_code_requests_are_limited_per_address(anonymous_client):
    status_codes = [(await request_code(anonymous_client)).status_code for _ in range(6)]

    assert status_codes == [204, 204, 204, 204, 204, 429]


async def test_address_limit_resets_after_one_hour(anonymous_client):
    for _ in range(6):
        await request_code(anonymous_client)

    with time_machine.travel(get_current_time() + timedelta(hours=1)):
        response = await request_code(anonymous_client)

    assert response.status_code == 204


async def test_code_requests_are_limited_per_client(anonymous_client):
    for index in range(120):
        await request_code(anonymous_client, f"user{index}@example.com")

    response = await request_code(anonymous_client)

    assert response.status_code == 429


@pytest.mark.parametrize(
    "email",
    ["", "anna", "anna@", "anna@example.com\nBcc: ben@example.com", "=?utf-8?q?anna?=@example.com"],
)
async def test_request_code_rejects_invalid_address(anonymous_client, email):
    response = await request_code(anonymous_client, email)

    assert get_error(response) == (422, "invalid_request")


async def test_request_code_reports_smtp_failure(anonymous_client, mailer):
    mailer.error = smtplib.SMTPServerDisconnected()

    response = await request_code(anonymous_client)

    assert get_error(response) == (503, "mail_not_sent")


@pytest.mark.parametrize(
    ("accept_language", "expected_subject"),
    [
        ("de-DE,en;q=0.8", "Dein Anmeldecode für Radstand"),
        ("fr-FR, en-GB;q=0.8", "Your Radstand sign-in code"),
        ("", "Dein Anmeldecode für Radstand"),
    ],
)
async def test_mail_follows_accept_language(
    anonymous_client, mailer, accept_language, expected_subject
):
    anonymous_client.headers["Accept-Language"] = accept_language

    await request_code(anonymous_client)

    assert mailer.messages[0]["Subject"] == expected_subject
