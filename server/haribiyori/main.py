import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from haribiyori.body_limit import BodyLimitMiddleware
from haribiyori.cache_control import NoStoreMiddleware
from haribiyori.error_handlers import register_error_handlers
from haribiyori.logs import configure_logging
from haribiyori.openapi import HaribiyoriApi
from haribiyori.realtime.lifespan import serve_sockets
from haribiyori.request_log import RequestLogMiddleware
from haribiyori.resources import open_resources
from haribiyori.routes import register_routes
from haribiyori.settings import get_settings
from haribiyori.startup import check_database_connection, check_media_store, exit_on_operator_error

# Migrations, jobs and operator commands have no such limit.
QUERY_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with (
        open_resources(query_timeout_seconds=QUERY_TIMEOUT_SECONDS) as resources,
        serve_sockets(app, resources),
    ):
        app.state.resources = resources
        yield


def create_api() -> FastAPI:
    """Create the routes alone. This needs no settings, so the OpenAPI export can call it."""
    app = HaribiyoriApi(
        title="Haribiyori API",
        version=version("haribiyori"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        # FastAPI's documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    register_routes(app)
    register_error_handlers(app)
    return app


def create_app() -> FastAPI:
    with exit_on_operator_error():
        settings = get_settings()
        configure_logging(settings.log_level)
        check_database_connection()
        check_media_store()

    app = create_api()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    if cors_origins := settings.cors_origins:
        app.add_middleware(
            CORSMiddleware, allow_origins=cors_origins, allow_methods=["*"], allow_headers=["*"]
        )
    app.add_middleware(RequestLogMiddleware, api=app)
    # Otherwise each full garbage collection pauses the event loop to scan every imported module.
    gc.freeze()
    # At the default of 700 allocations, collections scan the objects of requests in progress.
    gc.set_threshold(20_000)
    return app
