from typing import Annotated

import typer
from sqlalchemy import select

from app.accounts.service import find_user_by_email
from app.agencies.members import set_membership
from app.agencies.models import Agency
from app.agencies.service import resolve_agency
from app.core.commands import run_command
from app.core.context import AppContext
from app.core.errors import NotFoundError

commands = typer.Typer()

AGENCY_HELP = "The agency's id or exact name."
AgencyArgument = Annotated[str, typer.Argument(help=AGENCY_HELP)]
AgencyOption = Annotated[str, typer.Option("--agency", help=AGENCY_HELP)]


@commands.command()
def show_agencies(cli_context: typer.Context) -> None:
    """Print the id, listing state, name and region of every agency."""

    async def print_agencies(context: AppContext) -> None:
        async with context.open_session() as session:
            for agency in await session.scalars(select(Agency).order_by(Agency.name)):
                state = "listed" if agency.is_listed else "unlisted"
                typer.echo(f"{agency.id}  {state:8}  {agency.name!r}  {agency.region!r}")

    run_command(cli_context, print_agencies)


async def set_listed(context: AppContext, id_or_name: str, is_listed: bool) -> None:
    async with context.open_session() as session:
        agency = await resolve_agency(session, id_or_name)
        agency.is_listed = is_listed
    typer.echo(f"{agency.name!r} is {'listed' if is_listed else 'unlisted'}.")


@commands.command()
def list_agency(cli_context: typer.Context, agency: AgencyArgument) -> None:
    """Show an agency in the searchable list."""
    run_command(cli_context, lambda context: set_listed(context, agency, is_listed=True))


@commands.command()
def unlist_agency(cli_context: typer.Context, agency: AgencyArgument) -> None:
    """Remove an agency from the searchable list. Its members stay."""
    run_command(cli_context, lambda context: set_listed(context, agency, is_listed=False))


@commands.command()
def make_admin(cli_context: typer.Context, email: str, agency: AgencyOption) -> None:
    """Move a user to an agency as its admin."""

    async def promote_user(context: AppContext) -> None:
        async with context.open_session() as session:
            user = await find_user_by_email(session, email.strip().lower())
            if user is None:
                raise NotFoundError(f"No user has the email {email!r}.")
            target_agency = await resolve_agency(session, agency)
            await set_membership(session, user, target_agency.id, "admin")
        typer.echo(f"{user.email} is an admin of {target_agency.name!r}.")

    run_command(cli_context, promote_user)
