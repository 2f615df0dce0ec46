from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.accounts.models import User
from app.accounts.sessions import TokenClaims, authenticate_user, decode_token
from app.core.dependencies import Context, DatabaseSession
from app.core.errors import ForbiddenError, UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Membership:
    user: User
    agency_id: UUID


async def get_token_claims(context: Context, credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a bearer token.")
    return decode_token(context.settings, credentials.credentials)


Claims = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_current_user(session: DatabaseSession, claims: Claims) -> User:
    return await authenticate_user(session, claims)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_member(user: CurrentUser) -> Membership:
    if user.agency_id is None:
        raise ForbiddenError("The caller belongs to no agency.")
    return Membership(user, user.agency_id)


AgencyMember = Annotated[Membership, Depends(require_member)]


async def require_admin(member: AgencyMember) -> Membership:
    if member.user.role != "admin":
        raise ForbiddenError("The caller is not an admin of the agency.")
    return member


AgencyAdmin = Annotated[Membership, Depends(require_admin)]
