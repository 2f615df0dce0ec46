import asyncio

import pytest
from typer.testing import CliRunner

from app.cli import cli
from app.core.context import AppContext


@pytest.fixture
def run_cli(settings, integrations):
    """A command starts its own event loop, so it runs on a thread."""

    def run(*arguments):
        return asyncio.to_thread(
            CliRunner().invoke,
            cli,
            [str(argument) for argument in arguments],
            obj=lambda: AppContext(settings, integrations),
            catch_exceptions=False,
        )

    return run
