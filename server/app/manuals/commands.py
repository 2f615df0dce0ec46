import asyncio
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from app.agencies.commands import AgencyOption
from app.agencies.service import resolve_agency
from app.core.commands import run_command
from app.core.context import AppContext
from app.core.errors import InvalidInputError
from app.manuals import service
from app.manuals.schemas import ManualDraftSummary, ManualImportDetail

POLL_INTERVAL_SECONDS = 0.5

commands = typer.Typer()


def format_draft(draft: ManualDraftSummary) -> str:
    pages = f"{draft.page_numbers[0]}-{draft.page_numbers[-1]}"
    flags = f"  [{', '.join(draft.flags)}]" if draft.flags else ""
    return f"{pages:>9}  {draft.category} / {draft.title}{flags}"


async def import_manual_file(
    context: AppContext, agency_id: UUID, path: Path
) -> ManualImportDetail:
    """Start an import and print its progress until the worker ends it."""
    async with context.open_session() as session:
        import_id = (await service.start_import(context, session, agency_id, path.name, path)).id
    while True:
        async with context.open_session() as session:
            manual = await service.describe_import(session, agency_id, import_id)
        typer.echo(
            f"\rPage {manual.processed_page_count} of {manual.page_count}", nl=False, err=True
        )
        if manual.status != "processing":
            break
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    typer.echo(err=True)
    if manual.status == "failed":
        raise InvalidInputError(f"The import failed: {manual.failure_code}.")
    return manual


@commands.command()
def import_manual(
    cli_context: typer.Context,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    agency: AgencyOption,
) -> None:
    """Split a PDF manual into drafts for an admin to verify. Needs a running worker."""

    async def import_file(context: AppContext) -> ManualImportDetail:
        async with context.open_session() as session:
            agency_id = (await resolve_agency(session, agency)).id
        return await import_manual_file(context, agency_id, path)

    manual = run_command(cli_context, import_file)
    for draft in manual.drafts:
        typer.echo(format_draft(draft))
    typer.echo(f"{len(manual.drafts)} drafts await review in the admin console.")
