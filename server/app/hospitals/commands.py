from pathlib import Path
from typing import Annotated

import typer

from app.agencies.commands import AgencyOption
from app.agencies.service import resolve_agency
from app.core.commands import exit_with_error, run_command
from app.core.context import AppContext
from app.core.csv_table import MAX_CSV_BYTES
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
    with path.open("rb") as file:
        content = file.read(MAX_CSV_BYTES + 1)
    options = HospitalImportOptions.model_construct(
        state=state, county=county or [], include=include or [], confirm=confirm
    )

    async def import_file(context: AppContext) -> HospitalImportReport:
        async with context.open_session() as session:
            agency_id = (await resolve_agency(session, agency)).id
            return await service.import_hospitals(session, agency_id, content, options)

    report = run_command(cli_context, import_file)
    print_report(report)
    typer.echo("Imported." if confirm else "Nothing was written. Pass --confirm to import.")
    if report.errors:
        exit_with_error(f"rows skipped because of errors: {report.error_count}")


def print_report(report: HospitalImportReport) -> None:
    for change in report.changes:
        typer.echo(f"row {change.row_number}: {change.action}: {change.title}: {change.detail}")
    for severity, problems in (("warning", report.warnings), ("error", report.errors)):
        for problem in problems:
            typer.echo(f"row {problem.row_number}: {severity}: {problem.message}")
    if report.ignored_headers:
        typer.echo(f"Ignored columns: {', '.join(report.ignored_headers)}")
    for count in report.groups:
        if not count.is_included:
            typer.echo(f"Left out {count.row_count}; to import them pass --include {count.group}")
    typer.echo(
        f"{report.created_count} new, {report.updated_count} updated, "
        f"{report.unchanged_count} unchanged"
    )
