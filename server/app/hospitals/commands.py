from pathlib import Path
from typing import Annotated

import typer

from app.agencies.commands import AgencyOption
from app.agencies.service import resolve_agency
from app.core.commands import run_command
from app.core.context import AppContext
from app.core.csv_commands import print_import_report, read_csv_file
from app.hospitals.csv_import import service
from app.hospitals.csv_import.columns import format_template
from app.hospitals.csv_import.schemas import (
    ExcludedGroup,
    HospitalImportOptions,
    HospitalImportReport,
)

commands = typer.Typer()


@commands.command()
def print_hospital_template() -> None:
    """Print a CSV file with the columns that import-hospitals reads."""
    typer.echo(format_template(), nl=False)


@commands.command()
def import_hospitals(
    cli_context: typer.Context,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    agency: AgencyOption,
    state: Annotated[str | None, typer.Option(help="A state's name or code.")] = None,
    county: Annotated[list[str] | None, typer.Option(help="Repeatable.")] = None,
    include: Annotated[
        list[ExcludedGroup] | None, typer.Option(help="Also import this group. Repeatable.")
    ] = None,
    confirm: Annotated[bool, typer.Option("--confirm", help="Write the previewed rows.")] = False,
) -> None:
    """Preview or import hospitals from the CSV template or from HIFLD's file."""
    content = read_csv_file(path)
    options = HospitalImportOptions.model_construct(
        state=state, county=county or [], include=include or [], confirm=confirm
    )

    async def import_file(context: AppContext) -> HospitalImportReport:
        async with context.open_session() as session:
            agency_id = (await resolve_agency(session, agency)).id
            return await service.import_hospitals(session, agency_id, content, options)

    report = run_command(cli_context, import_file)
    for count in report.groups:
        if not count.is_included:
            typer.echo(f"Left out {count.row_count}; to import them pass --include {count.group}")
    print_import_report(report, is_confirmed=confirm)
