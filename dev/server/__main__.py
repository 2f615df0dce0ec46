"""The development server: the release app with stand-ins and sample data."""

import os

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.commands import run_in_context
from app.core.tasks import dispatch_due_tasks
from app.main import create_app, reduce_event_loop_pauses
from dev.server.discovery import import_modules
from dev.server.environment import (
    create_dev_context,
    create_dev_integrations,
    create_dev_settings,
    prepare_database,
)
from dev.server.seeding import ADMIN_EMAIL, PROVIDER_EMAIL, SAMPLE_PASSWORD

DEFAULT_PORT = 8000
KEEP_ALIVE_SECONDS = 75


def create_dev_app() -> FastAPI:
    settings = create_dev_settings()
    app = create_app(settings, create_dev_integrations(settings))
    for module in import_modules("routes"):
        app.include_router(module.router)
    # Only the browser preview has an origin; a phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def run_server() -> None:
    prepare_database()
    run_in_context(create_dev_context(), dispatch_due_tasks)
    port = int(os.environ.get("PORT") or DEFAULT_PORT)
    print(f"Jumpbag API: http://localhost:{port}")
    print(f"Sample logins: {PROVIDER_EMAIL}, {ADMIN_EMAIL}; password {SAMPLE_PASSWORD}", flush=True)
    reduce_event_loop_pauses()
    # Every interface, so that a phone on the same network can connect.
    uvicorn.run(
        create_dev_app(),
        host="0.0.0.0",
        port=port,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )


if __name__ == "__main__":
    run_server()
