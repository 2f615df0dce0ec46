"""Fictional hospitals around Eugene, Oregon."""

from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from app.hospitals.csv_import.schemas import ExcludedGroup, HospitalImportOptions
from app.hospitals.csv_import.service import import_hospitals
from app.hospitals.models import Hospital
from app.hospitals.schemas import Diversion
from app.hospitals.service import select_hospitals, set_diversion
from dev.server.seeding import SampleAgency

CSV_CONTENT = Path(__file__).with_suffix(".csv").read_bytes()


async def seed_samples(session: AsyncSession, sample: SampleAgency) -> None:
    options = HospitalImportOptions(include=list(ExcludedGroup), confirm=True)
    await import_hospitals(session, sample.agency.id, CSV_CONTENT, options)

    statement = select_hospitals(sample.agency.id).where(Hospital.name.startswith("St. Brendan"))
    hospital = (await session.scalars(statement)).one()
    diversion = Diversion(
        revision=hospital.revision,
        note="CT scanner down. No stroke patients.",
        duration_minutes=480,
    )
    await set_diversion(session, hospital, diversion)
