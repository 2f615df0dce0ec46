"""Imports a formulary file as drafts. The file replaces the rules of each vial that it lists."""

import asyncio
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.csv_report import CsvImportReport, RowChange
from app.core.csv_table import CsvFileError, RowProblem
from app.core.database import get_current_time
from app.formulary import service
from app.formulary.csv_import.parser import ParsedFormulary, ParsedMedication, parse_formulary
from app.formulary.identity import get_vial_key, normalize_name
from app.formulary.models import Medication
from app.formulary.records import build_record, has_same_content
from app.formulary.schemas import DoseRuleInput, MedicationInput
from app.formulary.units import format_amount, format_vial
from app.formulary.weight_bands import describe_gaps
from app.protocols.models import Protocol
from app.sync.publishing import lock_scope


@dataclass(frozen=True)
class _PlannedDraft:
    content: MedicationInput
    row_numbers: list[int]
    stored: Medication | None


async def import_formulary(
    session: AsyncSession, agency_id: UUID, content: bytes, *, confirm: bool
) -> CsvImportReport:
    """Writes nothing unless `confirm` is set."""
    protocol_ids = await _load_protocol_ids_by_title(session, agency_id)
    formulary = await asyncio.to_thread(parse_formulary, content, protocol_ids)
    if confirm:
        await lock_scope(session, agency_id)
    medications = await service.list_medications(session, agency_id)
    drafts, conflicts = _plan_drafts(formulary.medications, service.index_by_vial_key(medications))
    report = _build_report(formulary, drafts, conflicts)
    service.check_medication_count(len(medications) + report.created_count, CsvFileError.code)
    if confirm:
        for draft in drafts:
            medication = draft.stored or service.build_medication(agency_id)
            service.set_draft(medication, draft.content)
            session.add(medication)
    return report


async def _load_protocol_ids_by_title(session: AsyncSession, agency_id: UUID) -> dict[str, UUID]:
    """Of two protocols with one title, the verified one wins."""
    rows = await session.execute(
        select(Protocol.title, Protocol.id)
        .where(Protocol.agency_id == agency_id)
        .order_by(Protocol.status == "verified", Protocol.updated_at)
    )
    return {normalize_name(title): protocol_id for title, protocol_id in rows}


def _plan_drafts(
    parsed_medications: list[ParsedMedication], stored_by_key: dict[str, Medication]
) -> tuple[list[_PlannedDraft], list[RowProblem]]:
    """Returns a draft for each new or changed vial, and the conflicts with stored drafts."""
    drafts, conflicts = [], []
    for parsed in parsed_medications:
        content = parsed.medication
        stored = stored_by_key.get(get_vial_key(content))
        if stored is None:
            drafts.append(_PlannedDraft(content, parsed.row_numbers, None))
            continue
        latest = stored.parse_latest()
        # The file has no column for it.
        content = content.model_copy(update={"pubchem_cid": latest.pubchem_cid})
        record = build_record(content, stored.id, stored.agency_id, get_current_time())
        if get_vial_key(latest) != get_vial_key(content):
            message = (
                f"A draft changes {format_vial(content)} to {format_vial(latest)}. "
                "Verify or discard that draft first."
            )
            conflicts.append(RowProblem(row_number=parsed.row_numbers[0], message=message))
        elif not has_same_content(latest, record):
            drafts.append(_PlannedDraft(content, parsed.row_numbers, stored))
    return drafts, conflicts


def _build_report(
    formulary: ParsedFormulary, drafts: list[_PlannedDraft], conflicts: list[RowProblem]
) -> CsvImportReport:
    errors = formulary.errors + conflicts
    warnings = [
        RowProblem(
            row_number=parsed.row_numbers[0],
            message=f"All of {format_vial(parsed.medication)} is left out until "
            "the errors in this drug's rows are fixed.",
        )
        for parsed in formulary.excluded_medications
    ] + [warning for draft in drafts for warning in _find_warnings(draft)]
    created_count = sum(draft.stored is None for draft in drafts)
    return CsvImportReport(
        created_count=created_count,
        updated_count=len(drafts) - created_count,
        unchanged_count=len(formulary.medications) - len(drafts) - len(conflicts),
        error_count=len(errors),
        warning_count=len(warnings),
        changes=[_describe_change(draft) for draft in drafts],
        errors=errors,
        warnings=warnings,
        ignored_headers=formulary.ignored_headers,
    )


def _describe_change(draft: _PlannedDraft) -> RowChange:
    return RowChange(
        row_number=draft.row_numbers[0],
        action="update" if draft.stored else "create",
        title=format_vial(draft.content),
        detail="; ".join(map(_format_rule, draft.content.rules)),
    )


def _find_warnings(draft: _PlannedDraft) -> Iterator[RowProblem]:
    vial = format_vial(draft.content)
    messages = [f"{vial}, {gap}" for gap in describe_gaps(draft.content.rules)]
    if draft.stored and draft.stored.has_draft:
        messages.append(f"This replaces the unverified draft of {vial}.")
    if draft.stored and len(draft.stored.parse_latest().rules) > len(draft.content.rules):
        messages.append(f"{vial} has doses that are not in this file. The draft removes them.")
    for message in messages:
        yield RowProblem(row_number=draft.row_numbers[0], message=message)
    for row_number, rule in zip(draft.row_numbers, draft.content.rules, strict=True):
        if rule.dose_per_kg and not rule.max_single_dose and not rule.is_infusion:
            yield RowProblem(row_number=row_number, message="This dose per kg has no maximum.")


def _format_rule(rule: DoseRuleInput) -> str:
    amounts = (rule.dose_per_kg, rule.fixed_dose, rule.upper_dose)
    dose = " to ".join(format_amount(amount) for amount in amounts if amount)
    unit = f"{rule.unit}{'/kg' if rule.dose_per_kg else ''}{'/min' if rule.is_infusion else ''}"
    maximum = f", max {format_amount(rule.max_single_dose)}" if rule.max_single_dose else ""
    return f"{rule.indication} {rule.route} {dose} {unit}{maximum}"
