import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from app.core.context import AppContext
from app.core.errors import AppError, describe_validation_errors
from app.core.settings import Settings
from app.integrations.container import create_integrations

Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    raise SystemExit(f"error: {message}")


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        exit_with_error(f"invalid settings: {describe_validation_errors(error.errors())}")


def create_release_context() -> AppContext:
    settings = load_settings()
    return AppContext(settings, create_integrations(settings))


def run_in_context(
    context: AppContext, operation: Callable[[AppContext], Awaitable[Result]]
) -> Result:
    """Run `operation` on a new event loop, then close the context's connections."""

    async def run_and_close() -> Result:
        try:
            return await operation(context)
        finally:
            await context.close()

    return asyncio.run(run_and_close())


def run_command(
    cli_context: typer.Context, operation: Callable[[AppContext], Awaitable[Result]]
) -> Result:
    """Run the body of a CLI command. `cli_context.obj` is the entry point's context factory."""
    try:
        return run_in_context(cli_context.obj(), operation)
    except AppError as error:
        exit_with_error(error.message)
    except OperationalError as error:
        exit_with_error(f"database unavailable: {str(error.orig).splitlines()[0]}")
