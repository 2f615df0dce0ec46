"""Entry point of `uvicorn --factory app.main:create_release_app`."""

import gc
import logging
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.accounts.router import router as accounts_router
from app.agencies.router import router as agencies_router
from app.assistant.router import router as assistant_router
from app.attachments.router import router as attachments_router
from app.billing.dependencies import require_entitlement
from app.billing.router import router as billing_router
from app.core.access_log import remove_query_string
from app.core.commands import load_settings
from app.core.context import AppContext
from app.core.error_handlers import add_error_handlers
from app.core.middleware import RequestGuardMiddleware
from app.core.router import router as health_router
from app.core.schemas import ErrorResponse
from app.core.settings import Settings
from app.formulary.router import router as formulary_router
from app.hospitals.router import router as hospitals_router
from app.integrations.container import Integrations, create_integrations
from app.live.listener import ChangeListener
from app.live.router import router as live_router
from app.manuals.router import router as manuals_router
from app.narratives.router import router as narratives_router
from app.places.router import router as places_router
from app.protocols.router import router as protocols_router
from app.records.router import router as records_router
from app.registry import import_models_and_tasks
from app.sync.router import router as sync_router

# A route that takes more sets its own max_body_size.
DEFAULT_MAX_BODY_SIZE = 256 * 1024
# The fastest level, since a first sync compresses megabytes of text.
GZIP_LEVEL = 1
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005

ROUTERS = (
    sync_router,
    health_router,
    accounts_router,
    agencies_router,
    records_router,
    live_router,
    protocols_router,
    manuals_router,
    formulary_router,
    hospitals_router,
    places_router,
    attachments_router,
    billing_router,
)
ENTITLED_ROUTERS = (assistant_router, narratives_router)


@asynccontextmanager
async def close_connections_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.change_listener.close()
    await app.state.context.close()


def create_api() -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI export needs."""
    import_models_and_tasks()
    app = FastAPI(
        title="Jumpbag API",
        version="1.0.0",
        lifespan=close_connections_on_shutdown,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        docs=None,
    )
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_SIZE)
    app.add_middleware(RequestGuardMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    for router in ENTITLED_ROUTERS:
        app.include_router(router, dependencies=[Depends(require_entitlement)])
    return app


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(settings, integrations)
    app.state.change_listener = ChangeListener(settings.database_url)
    return app


def reduce_event_loop_pauses() -> None:
    # A full collection would otherwise scan every imported module, for over 100 ms.
    gc.freeze()
    # While a thread computes, the event loop waits this long for the GIL after each system call.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)


def create_release_app() -> FastAPI:
    reduce_event_loop_pauses()
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
    settings = load_settings()
    return create_app(settings, create_integrations(settings))
