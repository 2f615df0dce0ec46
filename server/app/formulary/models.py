from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base
from app.formulary.schemas import MedicationFields, MedicationRecord, MedicationStatus


class Medication(Base):
    """A vial and its rules are verified and synced as one unit, so each version is one document."""

    __tablename__ = "medications"
    __table_args__ = (
        CheckConstraint(
            "verified_json IS NOT NULL OR draft_json IS NOT NULL", name="ck_medications_has_record"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    status: Mapped[MedicationStatus] = mapped_column(Text)
    # Incremented by every write; an admin's stale copy is detected by it.
    revision: Mapped[int]
    # Kept after retirement, as the baseline of the tenfold check.
    verified_json: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    draft_json: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    @property
    def has_draft(self) -> bool:
        return self.draft_json is not None

    def parse_verified(self) -> MedicationRecord | None:
        return MedicationRecord.model_validate(self.verified_json) if self.verified_json else None

    def parse_latest(self) -> MedicationRecord:
        return MedicationRecord.model_validate(self.draft_json or self.verified_json)

    def parse_fields(self) -> list[MedicationFields]:
        """Returns each stored version without its rules, the latest first."""
        documents = (self.draft_json, self.verified_json)
        return [MedicationFields.model_validate(document) for document in documents if document]
