import pytest

from tests.support import build_wrong_code, get_error

NEW_EMAIL = "new@example.com"


async def request_code(client, mailer, email=NEW_EMAIL, path="/account/email/code"):
    (await client.post(path, json={"email": email})).raise_for_status()
    return mailer.get_latest_code(email.lower())


async def submit_code(client, code, email=NEW_EMAIL):
    return await client.put("/account/email", json={"email": email, "code": code})


async def change_email(client, mailer, email=NEW_EMAIL):
    return await submit_code(client, await request_code(client, mailer, email), email)


async def get_email(client):
    return (await client.post("/auth/renew")).json()["account"]["email"]


async def test_change_stores_the_new_address_in_lower_case(client, mailer):
    await change_email(client, mailer, "New@Example.com")

    assert await get_email(client) == "new@example.com"


async def test_new_address_signs_in_to_the_same_account(client, anonymous_client, mailer):
    await change_email(client, mailer)
    code = await request_code(anonymous_client, mailer, path="/auth/code")

    response = await anonymous_client.post("/auth/verify", json={"email": NEW_EMAIL, "code": code})

    assert response.json()["account"]["id"] == str(client.account.id)


async def test_change_sends_a_notice_to_the_old_address(client, mailer):
    await change_email(client, mailer)

    [notice] = mailer.get_messages(client.account.email)
    assert notice["Subject"] == "Your Radstand e-mail address was changed"
    assert "now uses the address new@example.com" in notice.get_body(["plain"]).get_content()


async def test_change_succeeds_if_the_notice_cannot_be_delivered(client, mailer):
    code = await request_code(client, mailer)
    mailer.error = OSError()

    response = await submit_code(client, code)

    assert response.json()["account"]["email"] == "new@example.com"


async def test_change_signs_out_only_the_other_devices_of_the_account(
    client, other_client, create_signed_in_client, mailer
):
    second_device = await create_signed_in_client(email=client.account.email)

    await change_email(client, mailer)

    responses = [await device.get("/credits") for device in (client, second_device, other_client)]
    assert [response.status_code for response in responses] == [200, 401, 200]


async def test_wrong_code_keeps_the_address(client, mailer):
    code = await request_code(client, mailer)

    response = await submit_code(client, build_wrong_code(code))

    assert get_error(response) == (401, "invalid_code")
    assert await get_email(client) == client.account.email


async def test_code_is_invalid_after_five_wrong_attempts(client, mailer):
    code = await request_code(client, mailer)
    for _ in range(5):
        await submit_code(client, build_wrong_code(code))

    assert get_error(await submit_code(client, code)) == (401, "invalid_code")


async def test_code_is_bound_to_the_requesting_user(client, other_client, mailer):
    code = await request_code(client, mailer)

    assert get_error(await submit_code(other_client, code)) == (401, "invalid_code")


async def test_code_is_bound_to_the_address(client, mailer):
    code = await request_code(client, mailer)

    assert get_error(await submit_code(client, code, "third@example.com")) == (401, "invalid_code")


async def test_sign_in_code_cannot_change_an_address(client, mailer):
    code = await request_code(client, mailer, path="/auth/code")

    assert get_error(await submit_code(client, code)) == (401, "invalid_code")


async def test_change_code_cannot_sign_in(client, anonymous_client, mailer):
    code = await request_code(client, mailer)

    response = await anonymous_client.post("/auth/verify", json={"email": NEW_EMAIL, "code": code})

    assert get_error(response) == (401, "invalid_code")


async def test_address_of_another_account_is_rejected_after_its_code(client, other_client, mailer):
    response = await change_email(client, mailer, other_client.account.email)

    assert get_error(response) == (409, "email_in_use")


async def test_current_address_gets_no_code(client):
    response = await client.post("/account/email/code", json={"email": client.account.email})

    assert get_error(response) == (422, "email_unchanged")


async def test_eleventh_code_within_an_hour_is_rate_limited(client):
    responses = [
        await client.post("/account/email/code", json={"email": f"new-{index}@example.com"})
        for index in range(11)
    ]

    assert [response.status_code for response in responses[-2:]] == [204, 429]


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/account/email/code"), ("PUT", "/account/email")]
)
async def test_change_requires_a_token(anonymous_client, method, path):
    body = {"email": NEW_EMAIL, "code": "123456"}

    response = await anonymous_client.request(method, path, json=body)

    assert get_error(response) == (401, "invalid_token")
