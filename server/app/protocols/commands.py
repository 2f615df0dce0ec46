from pathlib import Path
from typing import Annotated

import typer

from app.accounts.service import find_user_by_email
from app.agencies.commands import AgencyOption
from app.agencies.service import resolve_agency
from app.core.commands import run_command
from app.core.context import AppContext
from app.core.errors import NotFoundError
from app.protocols import jsonl_import

commands = typer.Typer()


@commands.command()
def import_protocols(
    cli_context: typer.Context,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    agency: AgencyOption,
    verified_by: Annotated[
        str | None,
        typer.Option(help="Email of the admin who verifies the texts. Without it they are drafts."),
    ] = None,
) -> None:
    """Import a JSONL file of {category, title, bodyMd}: all of it, or nothing on an error."""
    file_bytes = path.read_bytes()

    async def import_file(context: AppContext) -> None:
        texts = jsonl_import.parse_protocols(file_bytes)
        async with context.open_session() as session:
            agency_id = (await resolve_agency(session, agency)).id
            verifier = None
            if verified_by is not None:
                verifier = await find_user_by_email(session, verified_by.strip().lower())
                if verifier is None or (verifier.agency_id, verifier.role) != (agency_id, "admin"):
                    raise NotFoundError(f"The agency has no admin with the email {verified_by!r}.")
            counts = await jsonl_import.import_protocols(session, agency_id, texts, verifier)
        typer.echo(
            f"{counts['created']} created, {counts['updated']} updated, "
            f"{counts['unchanged']} unchanged."
        )
        if verifier is None:
            typer.echo("Providers see them once they are verified: in the app or by --verified-by.")

    run_command(cli_context, import_file)
