from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import and_, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from app.accounts.models import LoginSession, User
from app.accounts.schemas import AccountRecord, AuthResponse
from app.core.database import get_current_time
from app.core.errors import AccountDeletedError, UnauthorizedError
from app.core.settings import Settings

TOKEN_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=90)
# Renewal is a write, so it happens at most once in this interval.
RENEWAL_INTERVAL = timedelta(days=1)

# With the parameters of TokenClaims: no row if the user is deleted, NULL if the session has ended.
SELECT_SESSION_EXPIRY = (
    select(LoginSession.expires_at)
    .select_from(User)
    .outerjoin(
        LoginSession,
        and_(LoginSession.user_id == User.id, LoginSession.id == bindparam("session_id")),
    )
    .where(User.id == bindparam("user_id"))
)
SELECT_SESSION_USER = SELECT_SESSION_EXPIRY.add_columns(User)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def start_session(session: AsyncSession, settings: Settings, user: User) -> AuthResponse:
    """The token has no expiry of its own: its session row decides."""
    session_id = uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    session.add(LoginSession(id=session_id, user_id=user.id, expires_at=expires_at))
    payload = {"sub": str(user.id), "sid": str(session_id)}
    token = jwt.encode(payload, load_signing_key(settings), TOKEN_ALGORITHM)
    return AuthResponse(token=token, user=AccountRecord.model_validate(user))


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, load_signing_key(settings), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid.") from error
    return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


async def authenticate_user(session: AsyncSession, claims: TokenClaims) -> User:
    row = (await session.execute(SELECT_SESSION_USER, vars(claims))).one_or_none()
    if row is None:
        raise AccountDeletedError
    await check_and_renew_session(session, claims, row.expires_at)
    user: User = row.User
    return user


async def check_and_renew_session(
    database: AsyncSession | AsyncConnection, claims: TokenClaims, expires_at: datetime | None
) -> None:
    now = get_current_time()
    if expires_at is None or expires_at <= now:
        raise UnauthorizedError("The session has ended; sign in again.")
    if expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        await database.execute(
            update(LoginSession)
            .where(LoginSession.id == claims.session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
        await database.commit()


async def end_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.id == session_id))


async def end_user_sessions(
    session: AsyncSession, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(LoginSession).where(
            LoginSession.user_id == user_id, LoginSession.id != kept_session_id
        )
    )
