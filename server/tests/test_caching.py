async def test_response_forbids_caching(client):
    response = await client.get("/credits")

    assert response.headers["Cache-Control"] == "no-store"
