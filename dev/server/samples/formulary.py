"""A formulary that matches the sample protocols. Not for clinical use."""

from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from app.formulary.csv_import.service import import_formulary
from app.formulary.service import list_medications, verify_medication
from dev.server.seeding import SampleAgency

CSV_CONTENT = Path(__file__).with_suffix(".csv").read_bytes()


async def seed_samples(session: AsyncSession, sample: SampleAgency) -> None:
    report = await import_formulary(session, sample.agency.id, CSV_CONTENT, confirm=True)
    if report.errors:
        raise ValueError(f"formulary.csv has invalid rows: {report.errors}")
    for medication in await list_medications(session, sample.agency.id):
        await verify_medication(session, medication, is_tenfold_change_confirmed=True)
