from collections.abc import Iterable, Mapping, Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import get_current_time
from app.core.errors import ConflictError, InvalidInputError, NotFoundError
from app.hospitals.coordinates import describe_coordinate_error
from app.hospitals.models import Hospital
from app.hospitals.schemas import Diversion, HospitalFields, HospitalRecord
from app.sync.publishing import lock_scope, publish_change, publish_changes


def select_hospitals(agency_id: UUID) -> Select[Hospital]:
    return select(Hospital).where(Hospital.agency_id == agency_id)


def build_hospital(
    agency_id: UUID, fields: HospitalFields, admin_fields: Iterable[str]
) -> Hospital:
    return Hospital(
        **dict(fields),
        id=uuid4(),
        agency_id=agency_id,
        diversion_note="",
        diversion_expires_at=None,
        admin_fields=sorted(admin_fields),
        revision=1,
        updated_at=get_current_time(),
    )


def apply_changes(
    hospital: Hospital, changes: Mapping[str, object], admin_fields: Iterable[str] = ()
) -> None:
    hospital.admin_fields = sorted({*hospital.admin_fields, *admin_fields})
    for field_name, value in changes.items():
        setattr(hospital, field_name, value)
    hospital.revision += 1
    hospital.updated_at = get_current_time()


async def save_hospitals(
    session: AsyncSession, agency_id: UUID, hospitals: Sequence[Hospital]
) -> None:
    session.add_all(hospitals)
    records = {hospital.id: HospitalRecord.model_validate(hospital) for hospital in hospitals}
    await publish_changes(session, agency_id, "hospital", records)


async def lock_hospital(
    session: AsyncSession, agency_id: UUID, hospital_id: UUID, revision: int
) -> Hospital:
    await lock_scope(session, agency_id)
    hospital = await session.scalar(select_hospitals(agency_id).where(Hospital.id == hospital_id))
    if hospital is None:
        raise NotFoundError(f"Hospital {hospital_id} does not exist.")
    if hospital.revision != revision:
        raise ConflictError(
            f"revision is {revision}, but the hospital is at {hospital.revision}.",
            code="stale_write",
        )
    return hospital


def _validate_coordinates(fields: HospitalFields) -> None:
    if message := describe_coordinate_error(fields.lat, fields.lng):
        raise InvalidInputError(message, code="invalid_position")


async def create_hospital(
    session: AsyncSession, agency_id: UUID, fields: HospitalFields
) -> Hospital:
    _validate_coordinates(fields)
    admin_fields = fields.model_dump(by_alias=False, exclude_defaults=True)
    hospital = build_hospital(agency_id, fields, admin_fields)
    await save_hospitals(session, agency_id, [hospital])
    return hospital


async def edit_hospital(session: AsyncSession, hospital: Hospital, fields: HospitalFields) -> None:
    _validate_coordinates(fields)
    changes = {
        name: getattr(fields, name)
        for name in HospitalFields.model_fields
        if name in fields.model_fields_set and getattr(fields, name) != getattr(hospital, name)
    }
    apply_changes(hospital, changes, admin_fields=changes)
    await save_hospitals(session, hospital.agency_id, [hospital])


async def set_diversion(
    session: AsyncSession, hospital: Hospital, diversion: Diversion | None
) -> None:
    """Starts or replaces the hospital's diversion; None ends it."""
    note, expires_at = "", None
    if diversion:
        note = diversion.note
        expires_at = get_current_time() + timedelta(minutes=diversion.duration_minutes)
    apply_changes(hospital, {"diversion_note": note, "diversion_expires_at": expires_at})
    await save_hospitals(session, hospital.agency_id, [hospital])


async def delete_hospital(session: AsyncSession, hospital: Hospital) -> None:
    await session.delete(hospital)
    await publish_change(session, hospital.agency_id, "hospital", hospital.id, None)
