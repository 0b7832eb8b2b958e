"""The production API: uvicorn radstand.main:app"""

import gc

import httpx

from radstand.app import create_app
from radstand.logging_config import configure_logging
from radstand.mailer import SmtpMailer
from radstand.settings import Settings

configure_logging()
settings = Settings()
# Slow AI calls must not exhaust a connection limit that recall checks also depend on.
http_transport = httpx.AsyncHTTPTransport(limits=httpx.Limits(max_connections=None))
app = create_app(settings, http_transport, SmtpMailer(settings.smtp_url))
# A full collection blocks all requests, so it must not scan the modules, schemas and routes.
gc.freeze()
