"""The life cycle of a medication. The messages of 409 and 422 errors are shown to the admin."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import get_current_time
from app.core.errors import ConflictError, InvalidInputError, NotFoundError
from app.formulary.identity import get_vial_key, normalize_name
from app.formulary.models import Medication
from app.formulary.records import build_record, has_same_content
from app.formulary.schemas import MAX_MEDICATION_COUNT, MedicationInput
from app.formulary.tenfold import describe_tenfold_changes
from app.formulary.units import format_vial
from app.formulary.validation import find_problems
from app.protocols.models import Protocol
from app.sync.publishing import lock_scope, publish_change


async def list_medications(session: AsyncSession, agency_id: UUID) -> list[Medication]:
    return list(await session.scalars(select(Medication).where(Medication.agency_id == agency_id)))


async def get_medication(session: AsyncSession, agency_id: UUID, medication_id: UUID) -> Medication:
    medication = await session.scalar(
        select(Medication).where(Medication.agency_id == agency_id, Medication.id == medication_id)
    )
    if medication is None:
        raise NotFoundError(f"The agency has no medication with the id {medication_id}.")
    return medication


async def lock_medication(
    session: AsyncSession, agency_id: UUID, medication_id: UUID, expected_revision: int
) -> Medication:
    """Loads a medication for one of the writes below."""
    await lock_scope(session, agency_id)
    medication = await get_medication(session, agency_id, medication_id)
    if medication.revision != expected_revision:
        raise ConflictError(
            f"revision {expected_revision} is stale; the medication is at {medication.revision}.",
            code="stale_write",
        )
    return medication


def build_medication(agency_id: UUID) -> Medication:
    """The result needs `set_draft` before it can be stored."""
    return Medication(id=uuid4(), agency_id=agency_id, status="draft", revision=0)


def set_draft(medication: Medication, content: MedicationInput) -> None:
    """Devices see no change. Content equal to the verified record clears the draft."""
    draft = build_record(content, medication.id, medication.agency_id, get_current_time())
    verified = medication.parse_verified()
    is_unchanged = verified is not None and has_same_content(verified, draft)
    medication.draft_json = None if is_unchanged else draft.model_dump(mode="json")
    medication.revision += 1


def index_by_vial_key(medications: list[Medication]) -> dict[str, Medication]:
    """A draft that changes the name or the concentration holds both keys until it is verified."""
    return {
        get_vial_key(fields): medication
        for medication in medications
        for fields in medication.parse_fields()
    }


def check_medication_count(medication_count: int, error_code: str) -> None:
    if medication_count > MAX_MEDICATION_COUNT:
        raise InvalidInputError(
            f"A formulary holds at most {MAX_MEDICATION_COUNT:,} medications.", code=error_code
        )


async def create_medication(
    session: AsyncSession, agency_id: UUID, content: MedicationInput
) -> Medication:
    await lock_scope(session, agency_id)
    medication = build_medication(agency_id)
    await save_draft(session, medication, content)
    session.add(medication)
    return medication


async def save_draft(
    session: AsyncSession, medication: Medication, content: MedicationInput
) -> None:
    _check_content(content)
    await _check_protocol_links(session, medication.agency_id, content)
    medications = await list_medications(session, medication.agency_id)
    other_medications = [other for other in medications if other.id != medication.id]
    check_medication_count(len(other_medications) + 1, "invalid_medication")
    if get_vial_key(content) in index_by_vial_key(other_medications):
        raise ConflictError(
            f"{format_vial(content)} is already in the formulary. Edit that one instead.",
            code="duplicate_medication",
        )
    set_draft(medication, content)


async def discard_draft(session: AsyncSession, medication: Medication) -> None:
    """Deletes a medication that was never verified; otherwise drops only its draft."""
    if medication.status == "draft":
        await session.delete(medication)
    else:
        medication.draft_json = None
        medication.revision += 1


async def list_tenfold_changes(session: AsyncSession, medication: Medication) -> list[str]:
    if not medication.has_draft:
        return []
    draft = medication.parse_latest()
    if verified := medication.parse_verified():
        return describe_tenfold_changes(verified, draft)
    # An import turns a mistyped concentration into a new vial of a stocked drug.
    other_vials = [
        record
        for other in await list_medications(session, medication.agency_id)
        if other.verified_json
        and normalize_name(other.verified_json["name"]) == normalize_name(draft.name)
        and (record := other.parse_verified())
    ]
    return [
        f"Compared with {format_vial(vial)}. {description}"
        for vial in other_vials
        for description in describe_tenfold_changes(vial, draft)
    ]


async def verify_medication(
    session: AsyncSession, medication: Medication, *, is_tenfold_change_confirmed: bool
) -> None:
    """Publishes the latest content. Verifying a retired medication restores it."""
    if not is_tenfold_change_confirmed and (
        changes := await list_tenfold_changes(session, medication)
    ):
        raise ConflictError(
            f"Confirm these high-risk changes: {' '.join(changes)}", code="tenfold_change"
        )
    record = medication.parse_latest().model_copy(update={"updated_at": get_current_time()})
    medication.verified_json = record.model_dump(mode="json")
    medication.draft_json = None
    medication.status = "verified"
    medication.revision += 1
    await publish_change(session, medication.agency_id, "medication", medication.id, record)


async def retire_medication(session: AsyncSession, medication: Medication) -> None:
    if medication.status != "verified":
        raise ConflictError(f"status is {medication.status}; only a verified medication retires.")
    medication.status = "retired"
    medication.revision += 1
    await publish_change(session, medication.agency_id, "medication", medication.id, None)


def _check_content(content: MedicationInput) -> None:
    if problems := find_problems(content):
        problem = problems[0]
        prefix = ""
        if problem.rule_index is not None:
            rule = content.rules[problem.rule_index]
            prefix = f"{rule.indication}, {rule.route}: "
        raise InvalidInputError(prefix + problem.message, code="invalid_medication")


async def _check_protocol_links(
    session: AsyncSession, agency_id: UUID, content: MedicationInput
) -> None:
    known_ids = set(
        await session.scalars(select(Protocol.id).where(Protocol.agency_id == agency_id))
    )
    for rule in content.rules:
        if rule.protocol_id is not None and rule.protocol_id not in known_ids:
            raise InvalidInputError(
                f"{rule.indication}, {rule.route}: The linked protocol no longer exists.",
                code="invalid_medication",
            )
