from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import Role, User
from app.accounts.service import publish_account
from app.core.errors import NotFoundError
from app.sync.publishing import lock_scope


async def set_membership(
    session: AsyncSession, user: User, agency_id: UUID | None, role: Role
) -> None:
    await lock_scope(session, user.id)
    # Both columns are always written, so a concurrent promotion cannot follow the user elsewhere.
    await session.execute(
        update(User).where(User.id == user.id).values(agency_id=agency_id, role=role)
    )
    await publish_account(session, user)


async def list_members(session: AsyncSession, agency_id: UUID) -> list[User]:
    statement = select(User).where(User.agency_id == agency_id).order_by(User.role, User.email)
    return list(await session.scalars(statement))


async def lock_member(session: AsyncSession, agency_id: UUID, user_id: UUID) -> User:
    """Read the member again under their scope's lock, since they may be leaving concurrently."""
    statement = select(User).where(User.agency_id == agency_id, User.id == user_id)
    if await session.scalar(statement):
        await lock_scope(session, user_id)
        if member := await session.scalar(statement):
            return member
    raise NotFoundError(f"The agency has no member with the id {user_id}.")


async def set_member_role(
    session: AsyncSession, agency_id: UUID, user_id: UUID, role: Role
) -> User:
    member = await lock_member(session, agency_id, user_id)
    await set_membership(session, member, agency_id, role)
    return member


async def remove_member(session: AsyncSession, agency_id: UUID, user_id: UUID) -> None:
    await set_membership(session, await lock_member(session, agency_id, user_id), None, "provider")


async def is_last_admin(session: AsyncSession, user: User) -> bool:
    other_admin_exists = exists().where(
        User.agency_id == user.agency_id, User.role == "admin", User.id != user.id
    )
    return user.role == "admin" and not await session.scalar(select(other_admin_exists))
