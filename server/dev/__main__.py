"""The development server: the API and the jobs in one process, with stand-ins."""

import argparse
import asyncio
import logging
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import (
    SERVER_DIRECTORY,
    create_temporary_database,
    get_database_url,
    prepare_database,
)
from dev.demo.accounts import DEMO_EMAILS, FLEET_ADMIN_EMAIL, create_demo_accounts
from dev.fake_store.router import create_fake_store_router
from dev.live import apply_live_settings, create_live_transport
from dev.mailer import ConsoleMailer
from dev.router import create_dev_router
from dev.settings import build_dev_settings
from dev.stand_ins.portals.stand_in import SAMPLE_LINKS
from dev.stand_ins.registry import create_stand_ins
from dev.stand_ins.transport import StandInTransport
from radstand.app import create_app
from radstand.logging_config import LOG_FORMAT
from radstand.resources import open_resources
from radstand.scheduler import create_scheduler
from radstand.settings import Settings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="the default lets phones connect")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--live", action="store_true", help="use the real public sources")
    parser.add_argument("--temporary", action="store_true", help="discard all data on exit")
    return parser.parse_args()


def print_banner(port: int, is_live: bool) -> None:
    lines = [
        f"Radstand API:   http://localhost:{port}",
        f"Web dashboard:  http://localhost:5173/dashboard/ (as {FLEET_ADMIN_EMAIL})",
        f"Demo accounts:  {', '.join(DEMO_EMAILS)}; any other address signs up",
        "Sign-in codes:  printed here",
        "Push messages:  printed here",
    ]
    if not is_live:
        lines.append("Sample links for the price check:")
        lines += [f"  {name:<14}{link}" for name, link in SAMPLE_LINKS.items()]
    print("", *lines, "", sep="\n", flush=True)


async def run_server(settings: Settings, arguments: argparse.Namespace) -> None:
    stand_ins = create_stand_ins()
    mailer = ConsoleMailer()
    transport = StandInTransport(stand_ins.values())
    if arguments.live:
        settings = apply_live_settings(settings)
        transport = create_live_transport(stand_ins)

    app = create_app(settings, transport, mailer)
    app.include_router(create_fake_store_router(stand_ins))
    app.include_router(create_dev_router(stand_ins, mailer))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    async with open_resources(settings, transport, mailer) as resources:
        await create_demo_accounts(resources)
        create_scheduler(resources).start()
        print_banner(arguments.port, arguments.live)
        config = uvicorn.Config(app, arguments.host, arguments.port, log_level="warning")
        await uvicorn.Server(config).serve()


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(format=LOG_FORMAT)
    logging.getLogger("radstand").setLevel(logging.INFO)
    logging.getLogger("dev").setLevel(logging.INFO)
    if arguments.temporary:
        with create_temporary_database() as database_url, TemporaryDirectory() as photo_directory:
            settings = build_dev_settings(database_url, Path(photo_directory))
            asyncio.run(run_server(settings, arguments))
    else:
        prepare_database(get_database_url())
        settings = build_dev_settings(get_database_url(), SERVER_DIRECTORY / ".photos")
        asyncio.run(run_server(settings, arguments))


with suppress(KeyboardInterrupt):
    main()
