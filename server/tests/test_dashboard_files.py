import pytest

from dev.stand_ins.transport import StandInTransport
from radstand.app import create_app


@pytest.fixture
def app(settings, mailer, tmp_path):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-1a2b.js").write_text("export {}")
    (tmp_path / "index.html").write_text("<title>Radstand</title>")
    settings.dashboard_directory = tmp_path
    return create_app(settings, StandInTransport([]), mailer)


async def test_dashboard_path_serves_index(anonymous_client):
    response = await anonymous_client.get("/dashboard", follow_redirects=True)

    assert response.text == "<title>Radstand</title>"


async def test_index_allows_only_own_origin(anonymous_client):
    response = await anonymous_client.get("/dashboard/")

    assert response.headers["Content-Security-Policy"].startswith("default-src 'self';")


@pytest.mark.parametrize(
    ("path", "expected_header"),
    [("", "no-cache"), ("assets/index-1a2b.js", "max-age=31536000, immutable")],
)
async def test_only_hashed_files_are_cached(anonymous_client, path, expected_header):
    response = await anonymous_client.get(f"/dashboard/{path}")

    assert response.headers["Cache-Control"] == expected_header
