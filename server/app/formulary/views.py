"""Builds what the admin console shows of a medication."""

from sqlalchemy.ext.asyncio import AsyncSession

from app.formulary.identity import normalize_name
from app.formulary.models import Medication
from app.formulary.schemas import MedicationDetail, MedicationSummary
from app.formulary.service import list_tenfold_changes
from app.formulary.units import get_concentration
from app.formulary.weight_bands import describe_gaps


def build_summaries(medications: list[Medication]) -> list[MedicationSummary]:
    return sorted(
        map(_build_summary, medications),
        key=lambda summary: (normalize_name(summary.name), get_concentration(summary) or 0),
    )


async def build_detail(session: AsyncSession, medication: Medication) -> MedicationDetail:
    latest = medication.parse_latest()
    return MedicationDetail(
        id=medication.id,
        status=medication.status,
        revision=medication.revision,
        latest=latest,
        verified=medication.parse_verified(),
        has_draft=medication.has_draft,
        gaps=describe_gaps(latest.rules),
        tenfold_changes=await list_tenfold_changes(session, medication),
    )


def _build_summary(medication: Medication) -> MedicationSummary:
    latest = medication.parse_latest()
    return MedicationSummary(
        **dict(latest),
        status=medication.status,
        has_draft=medication.has_draft,
        rule_count=len(latest.rules),
    )
