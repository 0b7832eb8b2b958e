from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import Depends, FastAPI
from starlette.formparsers import MultiPartParser

from radstand.body_limit import MAX_BODY_BYTES, BodyLimitMiddleware
from radstand.caching import forbid_caching
from radstand.dashboard_files import DASHBOARD_PATH, DashboardFiles
from radstand.error_handlers import ErrorResponse, add_error_handlers
from radstand.mailer import Mailer
from radstand.resources import open_resources
from radstand.routers import ROUTERS
from radstand.settings import Settings

# No accepted upload reaches the rollover threshold, so none is written to a temporary file.
MultiPartParser.spool_max_size = MAX_BODY_BYTES


def create_app(
    settings: Settings, http_transport: httpx.AsyncBaseTransport, mailer: Mailer
) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings, http_transport, mailer) as resources:
            app.state.resources = resources
            yield

    app = FastAPI(
        title="Radstand",
        version="1.0.0",
        lifespan=manage_resources,
        dependencies=[Depends(forbid_caching)],
        # The generated client takes its function names from the operation ids.
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
        openapi_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    if settings.dashboard_directory:
        app.mount(DASHBOARD_PATH, DashboardFiles(directory=settings.dashboard_directory, html=True))
    return app
