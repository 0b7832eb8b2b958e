import asyncio
from io import BytesIO
from uuid import uuid4

from PIL import Image


def build_photo(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.linear_gradient("L").resize(size).save(output, image_format, **save_options)
    return output.getvalue()


async def post_analysis(client, path, photos=(), **fields):
    """Send a multipart request, with a new researchId unless fields has one."""
    fields = {"researchId": uuid4(), **fields}
    parts = [(name, (None, str(value))) for name, value in fields.items()]
    parts += [("photos", ("photo.jpg", photo, "image/jpeg")) for photo in photos]
    return await client.post(path, files=parts)


async def post_warning_photo(client, **fields):
    return await post_analysis(client, "/ai/warning", [build_photo()], **fields)


async def get_ledger_deltas(client):
    """Return the deltas, oldest first."""
    response = await client.get("/credits")
    return [entry["delta"] for entry in reversed(response.json()["entries"])]


async def interrupt_analysis(client, ai_stand_in):
    """Cancel a request during its AI call, as a crash does, and return its research id."""
    research_id = uuid4()
    ai_stand_in.delay_seconds = 60
    request_task = asyncio.create_task(post_warning_photo(client, researchId=research_id))
    while not ai_stand_in.requests:
        await asyncio.wait([request_task], timeout=0.01)
    request_task.cancel()
    await asyncio.wait([request_task])
    return research_id
