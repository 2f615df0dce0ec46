from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from app.core.schemas import ApiModel

MIN_AMOUNT = 0.000001
MAX_AMOUNT = 1_000_000
MIN_WEIGHT_KG = 0.5
MAX_WEIGHT_KG = 300
MAX_MEDICATION_COUNT = 1000
MAX_RULE_COUNT = 100
MAX_LABEL_LENGTH = 120
MAX_INSTRUCTIONS_LENGTH = 2000

MedicationStatus = Literal["draft", "verified", "retired"]
DoseUnit = Literal["mg", "mcg", "g", "mEq", "units", "mL", "J"]
Amount = Annotated[float, Field(ge=MIN_AMOUNT, le=MAX_AMOUNT)]
WeightKg = Annotated[float, Field(ge=0, le=MAX_WEIGHT_KG)]
Label = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LABEL_LENGTH)
]
OptionalLabel = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_LABEL_LENGTH)
]
Instructions = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_INSTRUCTIONS_LENGTH)
]


class DoseRuleFields(ApiModel):
    indication: Label
    route: Label
    population: OptionalLabel = Field("", description="Required for a fixed dose, e.g. 'Adult'.")
    dose_per_kg: Amount | None = None
    fixed_dose: Amount | None = None
    upper_dose: Amount | None = Field(
        None, description="Upper end of a range that starts at dosePerKg or fixedDose."
    )
    min_single_dose: Amount | None = None
    max_single_dose: Amount | None = None
    is_infusion: bool = Field(False, description="Every amount of the rule is per minute.")
    min_weight_kg: WeightKg | None = None
    max_weight_kg: WeightKg | None = None
    is_min_weight_inclusive: bool = True
    is_max_weight_inclusive: bool = True
    instructions: Instructions = ""
    requires_medical_control: bool = False
    protocol_id: UUID | None = None


class DoseRuleInput(DoseRuleFields):
    unit: DoseUnit | None = Field(None, description="Defaults to the unit of the medication.")


class DoseRuleRecord(DoseRuleFields):
    id: UUID
    medication_id: UUID
    unit: DoseUnit


class MedicationFields(ApiModel):
    name: Label
    unit: DoseUnit = Field(description="The unit on the label of the vial.")
    concentration_mg_per_ml: Amount | None = Field(
        None, description="For the units mg, mcg and g. Null for a tablet."
    )
    concentration_units_per_ml: Amount | None = Field(
        None, description="For the units mEq and units."
    )
    presentation: OptionalLabel = Field("", description="E.g. '10 mL prefilled syringe'.")
    pubchem_cid: Annotated[int, Field(ge=1, lt=2**31)] | None = None


class MedicationInput(MedicationFields):
    rules: list[DoseRuleInput] = Field(min_length=1, max_length=MAX_RULE_COUNT)


class MedicationRecord(MedicationFields):
    """One drug at one concentration, with its dose rules."""

    id: UUID
    agency_id: UUID
    rules: list[DoseRuleRecord]
    updated_at: datetime


class MedicationRevision(ApiModel):
    revision: int = Field(description="The revision that the admin saw. A stale one gets 409.")


class MedicationEdit(MedicationInput, MedicationRevision):
    pass


class MedicationVerification(MedicationRevision):
    is_tenfold_change_confirmed: bool = False


class MedicationSummary(MedicationFields):
    """The fields are those of the draft, if there is one."""

    id: UUID
    status: MedicationStatus
    has_draft: bool
    rule_count: int


class MedicationDetail(ApiModel):
    id: UUID
    status: MedicationStatus
    revision: int
    latest: MedicationRecord = Field(description="The draft, or else the last verified record.")
    verified: MedicationRecord | None
    has_draft: bool
    gaps: list[str]
    tenfold_changes: list[str]
