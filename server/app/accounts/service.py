from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.accounts.schemas import AccountRecord, AuthResponse, LoginRequest, SignUpRequest
from app.accounts.security import compute_digest, hash_password, verify_password
from app.accounts.sessions import start_session
from app.core.database import get_current_time, release_connection
from app.core.errors import ConflictError, UnauthorizedError
from app.core.quotas import Quota, consume_quota, refund_quota
from app.core.settings import Settings
from app.sync.publishing import create_scope, publish_change

TRIAL_DURATION = timedelta(days=14)

# The limits per client address leave room for a station's phones behind one router.
SIGN_UPS_PER_ADDRESS = Quota("sign-up", 1000, timedelta(hours=1))
FAILED_LOGINS_PER_ADDRESS = Quota("failed login per address", 300, timedelta(minutes=15))
# The low limit includes the address, so that one stranger cannot lock a provider out.
FAILED_LOGINS_PER_CLIENT = Quota("failed login", 10, timedelta(minutes=15))
FAILED_LOGINS_PER_ACCOUNT = Quota("failed login per account", 100, timedelta(minutes=15))


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def publish_account(session: AsyncSession, user: User) -> None:
    await publish_change(session, user.id, "account", user.id, AccountRecord.model_validate(user))


async def create_user(session: AsyncSession, email: str, password_hash: str) -> User:
    """Signing up is the first sign-in, so the trial starts here."""
    trial_ends_at = get_current_time() + TRIAL_DURATION
    user = await session.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash, trial_ends_at=trial_ends_at)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError("An account with this email exists.", code="email_taken")
    await create_scope(session, user.id)
    await publish_account(session, user)
    return user


async def sign_up(
    session: AsyncSession, settings: Settings, request: SignUpRequest, client_address: str
) -> AuthResponse:
    await consume_quota(session, SIGN_UPS_PER_ADDRESS, client_address)
    await release_connection(session)
    user = await create_user(session, request.email, await hash_password(request.password))
    return start_session(session, settings, user)


async def log_in(
    session: AsyncSession, settings: Settings, request: LoginRequest, client_address: str
) -> AuthResponse:
    email_digest = compute_digest(settings, request.email)
    counters = (
        (FAILED_LOGINS_PER_ADDRESS, client_address),
        (FAILED_LOGINS_PER_ACCOUNT, email_digest),
        (FAILED_LOGINS_PER_CLIENT, f"{email_digest}:{client_address}"),
    )
    # Counted before the check and refunded on success, so concurrent guesses cannot pass a limit.
    for quota, subject in counters:
        await consume_quota(session, quota, subject)
    user = await find_user_by_email(session, request.email)
    await release_connection(session)

    is_valid = await verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid or not await lock_unchanged_password(session, user):
        raise UnauthorizedError("The email or password is incorrect.", code="invalid_credentials")
    for quota, subject in counters:
        await refund_quota(session, quota, subject)
    return start_session(session, settings, user)


async def lock_unchanged_password(session: AsyncSession, user: User) -> bool:
    """Return False if the password was replaced, or the user deleted, during the verification."""
    user_id = await session.scalar(
        select(User.id)
        .where(User.id == user.id, User.password_hash == user.password_hash)
        .with_for_update(key_share=True)
    )
    return user_id is not None
