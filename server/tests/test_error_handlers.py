import httpx
import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from dev.stand_ins.transport import StandInTransport
from radstand.app import create_app
from tests.support import get_error


async def test_unknown_path_returns_not_found(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert get_error(response) == (404, "not_found")


async def test_unsupported_method_returns_invalid_request(anonymous_client):
    response = await anonymous_client.delete("/health")

    assert get_error(response) == (405, "invalid_request")


@pytest.mark.parametrize(
    ("path", "content_type", "content"),
    [
        pytest.param("/sync", "application/json", b"[" * 100_000, id="nested JSON"),
        pytest.param("/sync", "application/json", b'{"\xff"}', id="invalid UTF-8"),
        pytest.param("/ai/scan", "multipart/form-data", b"photo", id="missing boundary"),
    ],
)
async def test_unparsable_body_returns_invalid_request(client, path, content_type, content):
    response = await client.post(path, content=content, headers={"Content-Type": content_type})

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [(RuntimeError(), (500, "unexpected")), (PoolTimeoutError(), (503, "database_unavailable"))],
)
async def test_exception_from_a_library_returns_error_code(settings, mailer, error, expected_error):
    app = create_app(settings, StandInTransport([]), mailer)

    @app.get("/failure")
    async def raise_error():
        raise error

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://test/failure")

    assert get_error(response) == expected_error
