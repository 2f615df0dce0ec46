import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from app.accounts.models import LoginSession, PasswordResetCode
from app.accounts.security import compute_digest
from app.accounts.service import find_user_by_email
from app.core.context import AppContext
from app.core.database import get_current_time
from app.core.task_runner import register_periodic_task, register_task

RESET_CODE_LENGTH = 6
RESET_CODE_MINUTES = 15


@register_task
async def send_reset_code(context: AppContext, email: str) -> None:
    """The code is created here, so it is never in the outbox or the broker."""
    code = "".join(secrets.choice("0123456789") for _ in range(RESET_CODE_LENGTH))
    values = {
        "code_digest": compute_digest(context.settings, code),
        "expires_at": get_current_time() + timedelta(minutes=RESET_CODE_MINUTES),
    }
    async with context.open_session() as session:
        user = await find_user_by_email(session, email)
        if user is None:
            return
        await session.execute(
            insert(PasswordResetCode)
            .values(user_id=user.id, **values)
            .on_conflict_do_update(index_elements=[PasswordResetCode.user_id], set_=values)
        )
    await context.integrations.mailer.send_mail(
        email,
        "Your Jumpbag reset code",
        f"Enter this code in Jumpbag to choose a new password:\n\n{code}\n\n"
        f"It works once, for {RESET_CODE_MINUTES} minutes. "
        "If you did not ask for it, ignore this message: your password has not changed.\n",
    )


@register_periodic_task(timedelta(hours=1))
async def delete_expired_credentials(context: AppContext) -> None:
    now = get_current_time()
    async with context.open_session() as session:
        await session.execute(delete(LoginSession).where(LoginSession.expires_at <= now))
        await session.execute(delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now))
