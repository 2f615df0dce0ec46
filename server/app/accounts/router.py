from fastapi import APIRouter

from app.accounts import deletion, passwords, service, sessions
from app.accounts.dependencies import Claims, CurrentUser
from app.accounts.schemas import (
    AccountRecord,
    AuthResponse,
    LoginRequest,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SignUpRequest,
)
from app.core.dependencies import ClientAddress, Context, DatabaseSession

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup")
async def sign_up(
    body: SignUpRequest, session: DatabaseSession, context: Context, address: ClientAddress
) -> AuthResponse:
    return await service.sign_up(session, context.settings, body, address)


@router.post("/auth/login")
async def log_in(
    body: LoginRequest, session: DatabaseSession, context: Context, address: ClientAddress
) -> AuthResponse:
    return await service.log_in(session, context.settings, body, address)


@router.post("/auth/logout", status_code=204)
async def log_out(session: DatabaseSession, claims: Claims) -> None:
    await sessions.end_session(session, claims.session_id)


@router.post("/auth/password-reset", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest, session: DatabaseSession, context: Context, address: ClientAddress
) -> None:
    await passwords.request_password_reset(session, context.settings, body.email, address)


@router.post("/auth/password-reset/confirm")
async def confirm_password_reset(
    body: PasswordResetConfirmation, session: DatabaseSession, context: Context
) -> AuthResponse:
    """Set the new password, end every session and start a new one."""
    return await passwords.confirm_password_reset(session, context.settings, body)


@router.get("/account")
async def get_account(user: CurrentUser) -> AccountRecord:
    return AccountRecord.model_validate(user)


@router.put("/account/password", status_code=204)
async def change_password(
    body: PasswordChange, session: DatabaseSession, user: CurrentUser, claims: Claims
) -> None:
    """Set the new password and end the user's other sessions."""
    await passwords.change_password(session, user, claims, body)


@router.delete("/account", status_code=204)
async def delete_account(session: DatabaseSession, context: Context, user: CurrentUser) -> None:
    await deletion.delete_account(session, context.settings, user)
