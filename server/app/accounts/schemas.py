from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from app.accounts.models import Role
from app.core.schemas import ApiModel

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=256)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]


class AccountRecord(ApiModel):
    id: UUID
    email: str
    agency_id: UUID | None
    role: Role
    created_at: datetime
    trial_ends_at: datetime


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Password


class AuthResponse(ApiModel):
    token: str
    user: AccountRecord


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(max_length=32)]
    new_password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword
