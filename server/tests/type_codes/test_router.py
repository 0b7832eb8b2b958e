import pytest

from radstand.type_codes.jobs import import_type_codes


async def test_lookup_ignores_letter_case(client, resources):
    await import_type_codes(resources)

    response = await client.get("/type-codes/0005/cmg")

    assert response.json() == {"candidates": [{"make": "Mini", "model": "Cooper"}]}


async def test_unknown_pair_has_no_candidates(client, resources):
    await import_type_codes(resources)

    response = await client.get("/type-codes/0603/000")

    assert response.json() == {"candidates": []}


async def test_lookup_is_unavailable_before_first_import(client):
    response = await client.get("/type-codes/0005/CMG")

    assert (response.status_code, response.json()["code"]) == (503, "type_codes_unavailable")


@pytest.mark.parametrize("pair", ["12A/ABC", "0603/AB", "0603/ABCD", "0603/A%00C"])
async def test_malformed_pair_is_rejected(client, pair):
    response = await client.get(f"/type-codes/{pair}")

    assert response.status_code == 422


async def test_lookup_requires_sign_in(anonymous_client):
    response = await anonymous_client.get("/type-codes/0005/CMG")

    assert response.status_code == 401
