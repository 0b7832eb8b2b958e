async def test_response_forbids_caching(create_signed_in_client):
    client = await create_signed_in_client()

    response = await client.get("/credits")

    assert response.headers["Cache-Control"] == "no-store"
