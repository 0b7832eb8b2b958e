"""The production job runner: python -m radstand.worker"""

import asyncio

import httpx

from radstand.logging_config import configure_logging
from radstand.mailer import SmtpMailer
from radstand.resources import open_resources
from radstand.scheduler import create_scheduler
from radstand.settings import Settings


async def run_worker(settings: Settings) -> None:
    mailer = SmtpMailer(settings.smtp_url)
    async with open_resources(settings, httpx.AsyncHTTPTransport(), mailer) as resources:
        create_scheduler(resources).start()
        await asyncio.Event().wait()


if __name__ == "__main__":
    configure_logging()
    asyncio.run(run_worker(Settings()))
