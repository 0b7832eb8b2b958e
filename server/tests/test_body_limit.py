from radstand.body_limit import MAX_BODY_BYTES
from tests.support import get_error

MEBIBYTE = bytes(1024 * 1024)


class InfiniteBody:
    def __init__(self):
        self.sent_mebibyte_count = 0

    def __aiter__(self):
        return self

    async def __anext__(self):
        self.sent_mebibyte_count += 1
        return MEBIBYTE


async def test_oversized_upload_returns_payload_too_large(client):
    response = await client.post("/ai/scan", files={"photos": bytes(MAX_BODY_BYTES)})

    assert get_error(response) == (413, "payload_too_large")


async def test_body_with_oversized_content_length_is_not_read(anonymous_client):
    body = InfiniteBody()

    await anonymous_client.post("/sync", content=body, headers={"Content-Length": "20000000"})

    assert body.sent_mebibyte_count == 0


async def test_chunked_body_is_read_only_until_it_exceeds_16_mebibytes(anonymous_client):
    body = InfiniteBody()

    await anonymous_client.post("/sync", content=body)

    assert body.sent_mebibyte_count == 17
