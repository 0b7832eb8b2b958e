"""The connections that an API or worker process opens once and passes to its services."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import Annotated

import httpx
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from radstand.database import create_database_engine
from radstand.mailer import Mailer
from radstand.settings import Settings

USER_AGENT = "Radstand/1.0"
HTTP_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Resources:
    settings: Settings
    session_factory: async_sessionmaker[AsyncSession]
    http_client: httpx.AsyncClient
    mailer: Mailer


@asynccontextmanager
async def open_resources(
    settings: Settings, http_transport: httpx.AsyncBaseTransport, mailer: Mailer
) -> AsyncIterator[Resources]:
    engine = create_database_engine(settings.database_url)
    session_factory = async_sessionmaker(engine, expire_on_commit=False)
    http_client = httpx.AsyncClient(
        transport=http_transport,
        headers={"User-Agent": USER_AGENT},
        timeout=HTTP_TIMEOUT_SECONDS,
        # All users share this client, so it accepts cookies from no domain.
        cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
    )
    try:
        yield Resources(settings, session_factory, http_client, mailer)
    finally:
        await http_client.aclose()
        await engine.dispose()


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_database_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns; roll back when it raises."""
    async with resources.session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
