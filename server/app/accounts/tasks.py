from datetime import timedelta

from sqlalchemy import delete

from app.accounts.models import LoginSession, PasswordResetCode
from app.core.context import AppContext
from app.core.database import get_current_time
from app.core.task_runner import register_periodic_task


@register_periodic_task(timedelta(hours=1))
async def delete_expired_credentials(context: AppContext) -> None:
    now = get_current_time()
    async with context.open_session() as session:
        await session.execute(delete(LoginSession).where(LoginSession.expires_at <= now))
        await session.execute(delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now))
