from datetime import timedelta

import pytest
import time_machine

from radstand.database import get_current_time
from tests.support import get_error


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-jwt"}])
async def test_request_without_valid_token_returns_401(anonymous_client, headers):
    response = await anonymous_client.get("/credits", headers=headers)

    assert get_error(response) == (401, "invalid_token")


async def test_token_expires_after_90_days(client):
    with time_machine.travel(get_current_time() + timedelta(days=91)):
        response = await client.get("/credits")

    assert response.status_code == 401


async def test_renewed_token_outlives_original_token(client):
    sign_in_time = get_current_time()
    with time_machine.travel(sign_in_time + timedelta(days=80)):
        token = (await client.post("/auth/renew")).json()["token"]

    with time_machine.travel(sign_in_time + timedelta(days=160)):
        response = await client.get("/credits", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_sign_out_revokes_token(client):
    await client.delete("/auth/session")

    response = await client.get("/credits")

    assert response.status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(client, create_signed_in_client):
    second_device = await create_signed_in_client(email=client.account.email)

    await client.delete("/auth/session")

    assert (await second_device.get("/credits")).status_code == 200
