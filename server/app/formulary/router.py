from uuid import UUID

from fastapi import APIRouter

from app.accounts.dependencies import AgencyAdmin
from app.core.csv_report import CsvImportReport, CsvTemplate
from app.core.csv_table import MAX_CSV_BYTES
from app.core.csv_upload import CSV_REQUEST_BODY, CsvContent
from app.core.dependencies import DatabaseSession
from app.formulary import service
from app.formulary.csv_import import service as import_service
from app.formulary.csv_import.columns import format_template
from app.formulary.schemas import (
    MedicationDetail,
    MedicationEdit,
    MedicationInput,
    MedicationRevision,
    MedicationSummary,
    MedicationVerification,
)
from app.formulary.views import build_detail, build_summaries

MAX_BODY_SIZE = 1024 * 1024

router = APIRouter(prefix="/medications", tags=["formulary"], max_body_size=MAX_BODY_SIZE)


@router.get("")
async def list_medications(session: DatabaseSession, admin: AgencyAdmin) -> list[MedicationSummary]:
    return build_summaries(await service.list_medications(session, admin.agency_id))


@router.post("")
async def create_medication(
    body: MedicationInput, session: DatabaseSession, admin: AgencyAdmin
) -> MedicationDetail:
    """Create a draft. Providers do not see it until it is verified."""
    medication = await service.create_medication(session, admin.agency_id, body)
    return await build_detail(session, medication)


@router.get("/import/template")
async def get_formulary_template(_admin: AgencyAdmin) -> CsvTemplate:
    return CsvTemplate(file_name="formulary.csv", text=format_template())


@router.post("/import", max_body_size=MAX_CSV_BYTES, openapi_extra=CSV_REQUEST_BODY)
async def import_formulary(
    session: DatabaseSession, admin: AgencyAdmin, content: CsvContent, confirm: bool = False
) -> CsvImportReport:
    """Preview an import, or with `confirm` save a draft of each drug that has no error."""
    return await import_service.import_formulary(session, admin.agency_id, content, confirm=confirm)


@router.get("/{medication_id}")
async def get_medication(
    medication_id: UUID, session: DatabaseSession, admin: AgencyAdmin
) -> MedicationDetail:
    medication = await service.get_medication(session, admin.agency_id, medication_id)
    return await build_detail(session, medication)


@router.put("/{medication_id}")
async def edit_medication(
    medication_id: UUID, body: MedicationEdit, session: DatabaseSession, admin: AgencyAdmin
) -> MedicationDetail:
    """Save a draft. Providers keep the verified doses until the draft is verified."""
    medication = await service.lock_medication(
        session, admin.agency_id, medication_id, body.revision
    )
    await service.save_draft(session, medication, body)
    return await build_detail(session, medication)


@router.delete("/{medication_id}/draft", status_code=204)
async def discard_medication_draft(
    medication_id: UUID, revision: int, session: DatabaseSession, admin: AgencyAdmin
) -> None:
    """Delete a medication with the status draft, or the draft of any other."""
    medication = await service.lock_medication(session, admin.agency_id, medication_id, revision)
    await service.discard_draft(session, medication)


@router.post("/{medication_id}/verify")
async def verify_medication(
    medication_id: UUID, body: MedicationVerification, session: DatabaseSession, admin: AgencyAdmin
) -> MedicationDetail:
    """An unconfirmed tenfold change gets 409 with the code tenfold_change."""
    medication = await service.lock_medication(
        session, admin.agency_id, medication_id, body.revision
    )
    await service.verify_medication(
        session, medication, is_tenfold_change_confirmed=body.is_tenfold_change_confirmed
    )
    return await build_detail(session, medication)


@router.post("/{medication_id}/retire")
async def retire_medication(
    medication_id: UUID, body: MedicationRevision, session: DatabaseSession, admin: AgencyAdmin
) -> MedicationDetail:
    medication = await service.lock_medication(
        session, admin.agency_id, medication_id, body.revision
    )
    await service.retire_medication(session, medication)
    return await build_detail(session, medication)
