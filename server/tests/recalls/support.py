async def request_check(client, make="VW", model="Golf 7", year=2017):
    return await client.get("/recalls", params={"make": make, "model": model, "year": year})


def get_statuses(response):
    return {source["source"]: source["status"] for source in response.json()["sources"]}


def get_campaign_ids(response):
    return [recall["campaignId"] for recall in response.json()["recalls"]]
