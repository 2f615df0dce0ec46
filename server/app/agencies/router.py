from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.accounts.dependencies import AgencyAdmin, CurrentUser
from app.accounts.schemas import AccountRecord
from app.agencies import members, service
from app.agencies.models import Agency
from app.agencies.schemas import (
    AgencyChoice,
    AgencyCreation,
    AgencyDetail,
    AgencyUpdate,
    ListedAgency,
    Member,
    MembershipStatus,
    RoleChange,
)
from app.core.dependencies import DatabaseSession

router = APIRouter(tags=["agencies"])


@router.get("/agencies")
async def search_agencies(
    session: DatabaseSession, _user: CurrentUser, query: Annotated[str, Query(max_length=120)] = ""
) -> list[ListedAgency]:
    agencies = await service.search_agencies(session, query)
    return [ListedAgency.model_validate(agency) for agency in agencies]


@router.post("/agencies")
async def create_agency(
    body: AgencyCreation, session: DatabaseSession, user: CurrentUser
) -> AgencyDetail:
    """Create an unlisted agency with the caller as its admin."""
    return AgencyDetail.model_validate(await service.create_agency(session, user, body))


@router.put("/account/agency")
async def choose_agency(
    body: AgencyChoice, session: DatabaseSession, user: CurrentUser
) -> AccountRecord:
    await service.choose_agency(session, user, body)
    return AccountRecord.model_validate(user)


@router.get("/account/membership")
async def get_membership_status(session: DatabaseSession, user: CurrentUser) -> MembershipStatus:
    return MembershipStatus(is_last_admin=await members.is_last_admin(session, user))


@router.get("/agency")
async def get_agency(session: DatabaseSession, admin: AgencyAdmin) -> AgencyDetail:
    return AgencyDetail.model_validate(await session.get_one(Agency, admin.agency_id))


@router.patch("/agency")
async def update_agency(
    body: AgencyUpdate, session: DatabaseSession, admin: AgencyAdmin
) -> AgencyDetail:
    return AgencyDetail.model_validate(await service.update_agency(session, admin.agency_id, body))


@router.post("/agency/join-code")
async def rotate_join_code(session: DatabaseSession, admin: AgencyAdmin) -> AgencyDetail:
    return AgencyDetail.model_validate(await service.rotate_join_code(session, admin.agency_id))


@router.get("/agency/members")
async def list_members(session: DatabaseSession, admin: AgencyAdmin) -> list[Member]:
    users = await members.list_members(session, admin.agency_id)
    return [Member.model_validate(user) for user in users]


@router.put("/agency/members/{user_id}")
async def set_member_role(
    user_id: UUID, body: RoleChange, session: DatabaseSession, admin: AgencyAdmin
) -> Member:
    user = await members.set_member_role(session, admin.agency_id, user_id, body.role)
    return Member.model_validate(user)


@router.delete("/agency/members/{user_id}", status_code=204)
async def remove_member(user_id: UUID, session: DatabaseSession, admin: AgencyAdmin) -> None:
    await members.remove_member(session, admin.agency_id, user_id)
