from dataclasses import dataclass

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.accounts.security import hash_password
from app.accounts.service import create_user
from app.agencies.members import set_membership
from app.agencies.models import Agency
from app.agencies.schemas import AgencyCreation, AgencyUpdate
from app.agencies.service import create_agency, update_agency
from app.core.context import AppContext
from dev.server.discovery import import_modules

SAMPLE_AGENCY_NAME = "Sample County EMS"
PROVIDER_EMAIL = "provider@jumpbag.example"
ADMIN_EMAIL = "admin@jumpbag.example"
SAMPLE_PASSWORD = "jumpbag-sample"


@dataclass(frozen=True)
class SampleAgency:
    """What `seed_samples(session, sample)` of each module in samples/ receives."""

    context: AppContext
    agency: Agency
    admin: User
    provider: User


async def create_sample_agency(session: AsyncSession, context: AppContext) -> SampleAgency:
    password_hash = await hash_password(SAMPLE_PASSWORD)
    admin = await create_user(session, ADMIN_EMAIL, password_hash)
    provider = await create_user(session, PROVIDER_EMAIL, password_hash)
    creation = AgencyCreation(name=SAMPLE_AGENCY_NAME, region="Oregon")
    agency = await create_agency(session, admin, creation)
    agency.is_listed = True
    await update_agency(session, agency.id, AgencyUpdate(medical_control_phone="541-555-0100"))
    await set_membership(session, provider, agency.id, "provider")
    return SampleAgency(context, agency, admin, provider)


async def seed_database(context: AppContext) -> None:
    """Seed a database that has no agency yet, in one transaction."""
    async with context.open_session() as session:
        if await session.scalar(select(exists().select_from(Agency))):
            return
        sample = await create_sample_agency(session, context)
        # The sample formulary refers to the sample protocols.
        modules = sorted(
            import_modules("samples"), key=lambda module: not module.__name__.endswith(".protocols")
        )
        for module in modules:
            await module.seed_samples(session, sample)
