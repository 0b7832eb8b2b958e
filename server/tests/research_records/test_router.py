from tests.research.support import post_warning_photo


async def test_get_research_returns_the_stored_record(client):
    record = (await post_warning_photo(client)).json()

    response = await client.get(f"/research/{record['id']}")

    assert response.json() == record


async def test_get_research_of_another_account_returns_404(client, other_client):
    record = (await post_warning_photo(other_client)).json()

    response = await client.get(f"/research/{record['id']}")

    assert response.status_code == 404
