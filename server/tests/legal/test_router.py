from dev.settings import build_dev_settings


async def test_legal_details_need_no_token(anonymous_client):
    response = await anonymous_client.get("/legal")

    assert response.json()["operatorName"] == "Muster Mobil GmbH (sample)"


def test_legal_details_are_read_from_the_environment(monkeypatch, tmp_path):
    monkeypatch.setenv("LEGAL__DATA_PROTECTION_OFFICER", "Dr. Eva Lang")

    settings = build_dev_settings("postgresql:///unused", tmp_path)

    assert settings.legal.data_protection_officer == "Dr. Eva Lang"
