from datetime import datetime
from uuid import UUID, uuid5

from app.formulary.identity import normalize_name
from app.formulary.schemas import (
    DoseRuleFields,
    DoseRuleRecord,
    MedicationFields,
    MedicationInput,
    MedicationRecord,
)
from app.formulary.weight_bands import get_group_key


def build_record(
    medication: MedicationInput, medication_id: UUID, agency_id: UUID, updated_at: datetime
) -> MedicationRecord:
    rules = [
        DoseRuleRecord(
            **rule.model_dump(exclude={"unit"}),
            id=_derive_rule_id(rule, medication_id),
            medication_id=medication_id,
            unit=rule.unit or medication.unit,
        )
        for rule in medication.rules
    ]
    return MedicationRecord(
        **medication.model_dump(include=set(MedicationFields.model_fields)),
        id=medication_id,
        agency_id=agency_id,
        rules=rules,
        updated_at=updated_at,
    )


def has_same_content(first: MedicationRecord, second: MedicationRecord) -> bool:
    return first.model_dump(exclude={"updated_at"}) == second.model_dump(exclude={"updated_at"})


def _derive_rule_id(rule: DoseRuleFields, medication_id: UUID) -> UUID:
    """Stable while the rule covers the same patients. Unique because bands do not overlap."""
    band = (
        rule.min_weight_kg,
        rule.is_min_weight_inclusive,
        rule.max_weight_kg,
        rule.is_max_weight_inclusive,
    )
    return uuid5(medication_id, repr((get_group_key(rule), normalize_name(rule.population), band)))
