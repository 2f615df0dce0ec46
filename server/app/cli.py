"""The operator's commands: `python -m app.cli --help`."""

import asyncio
import json
from pathlib import Path

import typer

from app.agencies.commands import commands as agency_commands
from app.core.commands import create_release_context, run_command
from app.core.migrations import upgrade_database
from app.formulary.commands import commands as formulary_commands
from app.hospitals.commands import commands as hospital_commands
from app.main import create_api
from app.manuals.commands import commands as manual_commands
from app.protocols.commands import commands as protocol_commands
from app.registry import import_models_and_tasks
from app.sync.commands import commands as sync_commands

import_models_and_tasks()

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
for commands in (
    agency_commands,
    protocol_commands,
    manual_commands,
    formulary_commands,
    hospital_commands,
    sync_commands,
):
    cli.add_typer(commands)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document. Needs no settings and no database."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


@cli.command()
def migrate_database(cli_context: typer.Context) -> None:
    """Apply the pending migrations."""
    run_command(
        cli_context,
        lambda context: asyncio.to_thread(upgrade_database, context.settings.database_url),
    )


if __name__ == "__main__":
    cli(obj=create_release_context)
