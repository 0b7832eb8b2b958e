from dataclasses import replace

import pytest

from radstand.diary_imports import router


async def post_file(client, content, **fields):
    files = {"file": ("diary.csv", content)}
    return await client.post("/diary-imports/preview", files=files, data=fields)


async def test_preview_reports_row_column_and_value_of_invalid_date(client):
    content = b"Datum;Betrag\n15.01.2026;10,00\n31.02.2026;20,00\n15.03.2026;30,00"

    preview = (await post_file(client, content)).json()

    assert [entry["amountCents"] for entry in preview["entries"]] == [1000, 3000]
    assert preview["errors"] == [
        {"rowNumber": 3, "columnName": "Datum", "value": "31.02.2026", "code": "invalid_date"}
    ]


async def test_preview_applies_date_order_field(client):
    response = await post_file(client, b"Date,Amount\n03/04/2026,10", dateOrder="month_first")

    assert response.json()["entries"][0]["date"] == "2026-03-04"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"x" * (10 * 1024 * 1024 + 1), "import_file_too_large", id="over 10 MB"),
        pytest.param(b"\n" * 200_001, "import_file_too_large", id="too many lines"),
        pytest.param(b"PK\x03\x04\x81\x8d\x90", "import_file_unreadable", id="binary"),
        pytest.param(b"", "import_header_not_found", id="empty"),
        pytest.param(b"01.02.2026;10,00", "import_header_not_found", id="no header"),
    ],
)
async def test_preview_rejects_file(client, content, expected_code):
    response = await post_file(client, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_preview_requires_sign_in(anonymous_client):
    response = await post_file(anonymous_client, b"Datum;Betrag")

    assert response.status_code == 401


async def test_previews_are_rate_limited(client, monkeypatch):
    monkeypatch.setattr(
        router, "PREVIEWS_PER_USER", replace(router.PREVIEWS_PER_USER, max_requests=1)
    )
    await post_file(client, b"Datum;Betrag")

    response = await post_file(client, b"Datum;Betrag")

    assert response.status_code == 429
