"""Writes openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.databases import DEFAULT_DATABASE_URL, SERVER_DIRECTORY
from dev.mailer import FakeMailer
from dev.settings import build_dev_settings
from dev.stand_ins.transport import StandInTransport
from radstand.app import create_app

settings = build_dev_settings(DEFAULT_DATABASE_URL, Path())
schema = create_app(settings, StandInTransport([]), FakeMailer()).openapi()
(SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(schema, indent=2) + "\n")
