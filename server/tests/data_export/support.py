import json
from io import BytesIO
from zipfile import ZipFile


async def download_export(client):
    """Return the content of each file in the archive by its name."""
    response = await client.get("/account/export")
    with ZipFile(BytesIO(response.raise_for_status().content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


async def export_rows(client, table_name):
    return json.loads((await download_export(client))[f"data/{table_name}.json"])


async def export_all_json(client):
    files = await download_export(client)
    return "".join(content.decode() for name, content in files.items() if name.endswith(".json"))
