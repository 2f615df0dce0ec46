from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import PasswordResetCode, User
from app.accounts.schemas import AuthResponse, PasswordChange, PasswordResetConfirmation
from app.accounts.security import compute_digest, hash_password, verify_password
from app.accounts.service import find_user_by_email, lock_unchanged_password
from app.accounts.sessions import TokenClaims, end_user_sessions, start_session
from app.accounts.tasks import RESET_CODE_MINUTES, send_reset_code
from app.core.database import get_current_time, release_connection
from app.core.errors import InvalidInputError
from app.core.quotas import Quota, consume_quota, delete_counters, refund_quota
from app.core.settings import Settings
from app.core.task_runner import enqueue_task

RESET_REQUESTS_PER_ADDRESS = Quota("reset request per address", 100, timedelta(hours=1))
RESET_REQUESTS_PER_ACCOUNT = Quota("reset request", 5, timedelta(hours=1))
RESET_ATTEMPTS = Quota("reset attempt", 5, timedelta(minutes=RESET_CODE_MINUTES))
DAILY_RESET_ATTEMPTS = Quota("daily reset attempt", 20, timedelta(days=1))
PASSWORD_CHANGE_ATTEMPTS = Quota("password change attempt", 10, timedelta(minutes=15))


async def request_password_reset(
    session: AsyncSession, settings: Settings, email: str, client_address: str
) -> None:
    """The task looks the user up, so reply and timing are the same for an unknown address."""
    await consume_quota(session, RESET_REQUESTS_PER_ADDRESS, client_address)
    await consume_quota(session, RESET_REQUESTS_PER_ACCOUNT, compute_digest(settings, email))
    enqueue_task(session, send_reset_code, email)


async def confirm_password_reset(
    session: AsyncSession, settings: Settings, confirmation: PasswordResetConfirmation
) -> AuthResponse:
    email_digest = compute_digest(settings, confirmation.email)
    for quota in (RESET_ATTEMPTS, DAILY_RESET_ATTEMPTS):
        await consume_quota(session, quota, email_digest)
    await release_connection(session)
    password_hash = await hash_password(confirmation.new_password)

    user = await find_user_by_email(session, confirmation.email)
    code = "".join(confirmation.code.split())
    if user is None or not await redeem_code(session, user, compute_digest(settings, code)):
        raise InvalidInputError("The code is incorrect, expired or used.", code="invalid_code")
    user.password_hash = password_hash
    await end_user_sessions(session, user.id)
    # The owner of the mailbox is not kept out by earlier failed logins.
    await delete_counters(session, email_digest)
    return start_session(session, settings, user)


async def redeem_code(session: AsyncSession, user: User, code_digest: str) -> bool:
    user_id = await session.scalar(
        delete(PasswordResetCode)
        .where(
            PasswordResetCode.user_id == user.id,
            PasswordResetCode.code_digest == code_digest,
            PasswordResetCode.expires_at > get_current_time(),
        )
        .returning(PasswordResetCode.user_id)
    )
    return user_id is not None


async def change_password(
    session: AsyncSession, user: User, claims: TokenClaims, change: PasswordChange
) -> None:
    await consume_quota(session, PASSWORD_CHANGE_ATTEMPTS, user.id)
    await release_connection(session)
    is_valid = await verify_password(change.current_password, user.password_hash)
    password_hash = await hash_password(change.new_password)
    if not is_valid or not await lock_unchanged_password(session, user):
        # Not 401, which would sign the app out.
        raise InvalidInputError("currentPassword is incorrect.", code="incorrect_password")
    user.password_hash = password_hash
    await refund_quota(session, PASSWORD_CHANGE_ATTEMPTS, user.id)
    await session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    await end_user_sessions(session, user.id, kept_session_id=claims.session_id)
