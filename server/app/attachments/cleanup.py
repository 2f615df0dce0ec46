from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.certifications.schemas import CeEntryFields


async def handle_ce_entry_change(
    session: AsyncSession, user_id: UUID, entry_id: UUID, entry: CeEntryFields | None
) -> None:
    """Run in the transaction of a winning edit of a CE entry; `entry` is None for a deletion."""
