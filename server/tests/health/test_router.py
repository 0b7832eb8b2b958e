import httpx

from dev.stand_ins.transport import StandInTransport
from radstand.app import create_app
from tests.support import get_error


async def test_health_reports_reachable_database(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"database": "ok"}


async def test_health_returns_503_for_unreachable_database(settings, mailer):
    settings.database_url += "_missing"
    app = create_app(settings, StandInTransport([]), mailer)
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")

    async with app.router.lifespan_context(app), client:
        response = await client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
