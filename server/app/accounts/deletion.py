from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.accounts.security import compute_digest
from app.core.quotas import delete_counters
from app.core.settings import Settings
from app.core.task_runner import enqueue_task
from app.core.tasks import delete_stored_files
from app.integrations.file_storage import get_user_key_prefix
from app.protocols.service import remove_verifier
from app.sync.publishing import delete_scope


async def delete_account(session: AsyncSession, settings: Settings, user: User) -> None:
    """Remove everything of the user. Tables that reference users do so with ON DELETE."""
    await remove_verifier(session, user.id)
    await delete_scope(session, user.id)
    await session.execute(delete(User).where(User.id == user.id))
    await delete_counters(session, user.id)
    await delete_counters(session, compute_digest(settings, user.email))
    enqueue_task(session, delete_stored_files, get_user_key_prefix(user.id))
