from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.accounts.dependencies import AgencyAdmin
from app.core.csv_report import CsvTemplate
from app.core.csv_table import MAX_CSV_BYTES
from app.core.csv_upload import CSV_REQUEST_BODY, CsvContent
from app.core.dependencies import DatabaseSession
from app.hospitals import service
from app.hospitals.csv_import import service as import_service
from app.hospitals.csv_import.columns import format_template
from app.hospitals.csv_import.schemas import HospitalImportOptions, HospitalImportReport
from app.hospitals.schemas import Diversion, HospitalEdit, HospitalFields, HospitalRecord

router = APIRouter(prefix="/hospitals", tags=["hospitals"])


@router.post("")
async def create_hospital(
    body: HospitalFields, session: DatabaseSession, admin: AgencyAdmin
) -> HospitalRecord:
    hospital = await service.create_hospital(session, admin.agency_id, body)
    return HospitalRecord.model_validate(hospital)


@router.get("/import/template")
async def get_hospital_template(_admin: AgencyAdmin) -> CsvTemplate:
    return CsvTemplate(file_name="hospitals.csv", text=format_template())


@router.post("/import", max_body_size=MAX_CSV_BYTES, openapi_extra=CSV_REQUEST_BODY)
async def import_hospitals(
    options: Annotated[HospitalImportOptions, Query()],
    session: DatabaseSession,
    admin: AgencyAdmin,
    content: CsvContent,
) -> HospitalImportReport:
    """Preview an import, or with `confirm` write the rows that have no error."""
    return await import_service.import_hospitals(session, admin.agency_id, content, options)


@router.put("/{hospital_id}")
async def edit_hospital(
    hospital_id: UUID, body: HospitalEdit, session: DatabaseSession, admin: AgencyAdmin
) -> HospitalRecord:
    hospital = await service.lock_hospital(session, admin.agency_id, hospital_id, body.revision)
    await service.edit_hospital(session, hospital, body)
    return HospitalRecord.model_validate(hospital)


@router.delete("/{hospital_id}", status_code=204)
async def delete_hospital(
    hospital_id: UUID, revision: int, session: DatabaseSession, admin: AgencyAdmin
) -> None:
    hospital = await service.lock_hospital(session, admin.agency_id, hospital_id, revision)
    await service.delete_hospital(session, hospital)


@router.put("/{hospital_id}/diversion")
async def start_diversion(
    hospital_id: UUID, body: Diversion, session: DatabaseSession, admin: AgencyAdmin
) -> HospitalRecord:
    hospital = await service.lock_hospital(session, admin.agency_id, hospital_id, body.revision)
    await service.set_diversion(session, hospital, body)
    return HospitalRecord.model_validate(hospital)


@router.delete("/{hospital_id}/diversion")
async def end_diversion(
    hospital_id: UUID, revision: int, session: DatabaseSession, admin: AgencyAdmin
) -> HospitalRecord:
    hospital = await service.lock_hospital(session, admin.agency_id, hospital_id, revision)
    await service.set_diversion(session, hospital, None)
    return HospitalRecord.model_validate(hospital)
