"""Input and output shared by the CLI's CSV imports."""

from pathlib import Path

import typer

from app.core.commands import exit_with_error
from app.core.csv_report import CsvImportReport
from app.core.csv_table import MAX_CSV_BYTES


def read_csv_file(path: Path) -> bytes:
    """Reads one byte past the limit, which is enough for the table reader to refuse the file."""
    with path.open("rb") as file:
        return file.read(MAX_CSV_BYTES + 1)


def print_import_report(report: CsvImportReport, *, is_confirmed: bool) -> None:
    """Exits with status 1 if a row has an error."""
    for change in report.changes:
        typer.echo(f"row {change.row_number}: {change.action}: {change.title}: {change.detail}")
    for severity, problems in (("warning", report.warnings), ("error", report.errors)):
        for problem in problems:
            typer.echo(f"row {problem.row_number}: {severity}: {problem.message}")
    if report.ignored_headers:
        typer.echo(f"Ignored columns: {', '.join(report.ignored_headers)}")
    typer.echo(
        f"{report.created_count} new, {report.updated_count} updated, "
        f"{report.unchanged_count} unchanged"
    )
    typer.echo("Imported." if is_confirmed else "Nothing was written. Pass --confirm to import.")
    if report.errors:
        exit_with_error(f"rows skipped because of errors: {report.error_count}")
