import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import String, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.agencies.members import set_membership
from app.agencies.models import Agency
from app.agencies.schemas import AgencyChoice, AgencyCreation, AgencyRecord, AgencyUpdate
from app.core.database import release_connection
from app.core.errors import ConflictError, ForbiddenError, NotFoundError
from app.core.quotas import Quota, consume_quota, refund_quota
from app.sync.publishing import create_scope, lock_scope, publish_change

# No 0, 1, I, L or O, which are confused when a code is read aloud or copied by hand.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
JOIN_CODE_LENGTH = 8
MAX_SEARCH_RESULT_COUNT = 50

AGENCY_CREATIONS = Quota("agency creation", 20, timedelta(days=1))
FAILED_JOINS = Quota("join code attempt", 20, timedelta(hours=1))


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


async def publish_agency(session: AsyncSession, agency: Agency) -> None:
    record = AgencyRecord.model_validate(agency)
    await publish_change(session, agency.id, "agency", agency.id, record)


async def search_agencies(session: AsyncSession, query: str) -> list[Agency]:
    searched_text = Agency.name + " " + Agency.region
    word_matches = [searched_text.icontains(word, autoescape=True) for word in query.split()]
    agencies = await session.scalars(
        select(Agency)
        .where(Agency.is_listed, *word_matches)
        .order_by(Agency.name, Agency.id)
        .limit(MAX_SEARCH_RESULT_COUNT)
    )
    return list(agencies)


async def resolve_agency(session: AsyncSession, id_or_name: str) -> Agency:
    """Find the one agency that a CLI argument names."""
    key = id_or_name.strip().lower()
    is_match = or_(cast(Agency.id, String) == key, func.lower(Agency.name) == func.lower(key))
    agencies = list(await session.scalars(select(Agency).where(is_match)))
    if not agencies:
        raise NotFoundError(f"No agency has the id or name {id_or_name!r}.")
    if len(agencies) > 1:
        ids = ", ".join(str(agency.id) for agency in agencies)
        raise ConflictError(f"Several agencies are named {id_or_name!r}; pass one id: {ids}.")
    return agencies[0]


async def create_agency(session: AsyncSession, user: User, creation: AgencyCreation) -> Agency:
    await consume_quota(session, AGENCY_CREATIONS, user.id)
    agency = Agency(name=creation.name, region=creation.region, join_code=generate_join_code())
    session.add(agency)
    await session.flush()
    await create_scope(session, agency.id)
    await publish_agency(session, agency)
    await set_membership(session, user, agency.id, "admin")
    return agency


async def update_agency(session: AsyncSession, agency_id: UUID, update: AgencyUpdate) -> Agency:
    await lock_scope(session, agency_id)
    agency = await session.get_one(Agency, agency_id)
    for field_name in update.model_fields_set:
        value = getattr(update, field_name)
        if value is not None or field_name == "medical_control_phone":
            setattr(agency, field_name, value)
    await publish_agency(session, agency)
    return agency


async def rotate_join_code(session: AsyncSession, agency_id: UUID) -> Agency:
    agency = await session.get_one(Agency, agency_id)
    agency.join_code = generate_join_code()
    return agency


async def choose_agency(session: AsyncSession, user: User, choice: AgencyChoice) -> None:
    agency_id = choice.agency_id
    if choice.join_code is not None:
        agency_id = await redeem_join_code(session, user, choice.join_code)
    elif agency_id not in (None, user.agency_id):
        agency = await session.get(Agency, agency_id)
        if agency is None or not agency.is_listed:
            raise NotFoundError(f"No listed agency has the id {agency_id}.")
        if agency.requires_join_code:
            raise ForbiddenError("The agency requires joinCode.", code="join_code_required")
    if agency_id != user.agency_id:
        await set_membership(session, user, agency_id, "provider")


async def redeem_join_code(session: AsyncSession, user: User, typed_code: str) -> UUID:
    await consume_quota(session, FAILED_JOINS, user.id)
    await release_connection(session)
    join_code = "".join(filter(str.isalnum, typed_code)).upper()
    agency_id = await session.scalar(select(Agency.id).where(Agency.join_code == join_code))
    if agency_id is None:
        raise NotFoundError("No agency has this joinCode.", code="invalid_join_code")
    await refund_quota(session, FAILED_JOINS, user.id)
    return agency_id
