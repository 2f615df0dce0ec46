from pathlib import Path
from typing import Annotated

import typer

from app.agencies.commands import AgencyOption
from app.agencies.service import resolve_agency
from app.core.commands import run_command
from app.core.context import AppContext
from app.core.csv_commands import print_import_report, read_csv_file
from app.core.csv_report import CsvImportReport
from app.formulary.csv_import import service
from app.formulary.csv_import.columns import format_template

commands = typer.Typer()


@commands.command()
def print_formulary_template() -> None:
    """Print a CSV file with the columns that import-formulary reads."""
    typer.echo(format_template(), nl=False)


@commands.command()
def import_formulary(
    cli_context: typer.Context,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    agency: AgencyOption,
    confirm: Annotated[bool, typer.Option("--confirm", help="Save the previewed drafts.")] = False,
) -> None:
    """Preview or import medications as drafts, which an admin then verifies in the app."""

    async def import_file(context: AppContext) -> CsvImportReport:
        async with context.open_session() as session:
            agency_id = (await resolve_agency(session, agency)).id
            content = read_csv_file(path)
            return await service.import_formulary(session, agency_id, content, confirm=confirm)

    print_import_report(run_command(cli_context, import_file), is_confirmed=confirm)
