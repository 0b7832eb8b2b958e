from tests.research.support import interrupt_analysis, post_warning_photo
from tests.sync.support import Installation, build_change, pull_records


async def delete_research(client, research_id):
    change = build_change("research", None, id=str(research_id))
    return await Installation(client).push_change(change)


async def test_result_is_pulled(client):
    record = (await post_warning_photo(client)).json()

    assert await pull_records(client, "research") == [record]


async def test_result_of_another_account_is_not_pulled(client, other_client):
    await post_warning_photo(other_client)

    assert await pull_records(client, "research") == []


async def test_result_can_be_deleted(client):
    research_id = (await post_warning_photo(client)).json()["id"]

    await delete_research(client, research_id)

    assert await pull_records(client, "research") == []


async def test_deleted_id_cannot_be_reused(client):
    research_id = (await post_warning_photo(client)).json()["id"]
    await delete_research(client, research_id)

    response = await post_warning_photo(client, researchId=research_id)

    assert response.status_code == 404


async def test_pending_record_cannot_be_deleted(client, stand_ins):
    research_id = await interrupt_analysis(client, stand_ins["ai"])

    assert await delete_research(client, research_id) == "not_permitted"
