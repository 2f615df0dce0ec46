import time

import typer
from sqlalchemy import text, update

from app.core.commands import run_command
from app.core.context import AppContext
from app.sync.models import SyncChange, SyncScope

commands = typer.Typer()


async def advance_all_revisions(context: AppContext) -> None:
    """Move every scope to the current time in microseconds, which no earlier cursor exceeds."""
    latest_revision = time.time_ns() // 1000
    async with context.open_session() as session:
        await session.execute(text(f"LOCK TABLE {SyncScope.__tablename__} IN EXCLUSIVE MODE"))
        await session.execute(
            update(SyncChange)
            .where(SyncChange.scope_id == SyncScope.id)
            .values(revision=SyncChange.revision - SyncScope.revision + latest_revision)
        )
        await session.execute(update(SyncScope).values(revision=latest_revision))


@commands.command()
def resend_records(cli_context: typer.Context) -> None:
    """Make every device pull every record again. Run it after restoring a backup."""
    run_command(cli_context, advance_all_revisions)
