"""Compares parsed rows with an agency's hospitals. Messages are shown to the admin."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from app.core.csv_table import RowProblem
from app.hospitals.csv_import.descriptions import FIELD_LABELS, describe_value
from app.hospitals.csv_import.matching import HospitalIndex
from app.hospitals.csv_import.rows import HospitalRow
from app.hospitals.csv_import.schemas import ExcludedGroup
from app.hospitals.models import Hospital
from app.hospitals.schemas import HospitalFields


@dataclass(frozen=True)
class Update:
    row: HospitalRow
    hospital: Hospital
    changes: dict[str, object]


@dataclass
class ImportPlan:
    creations: list[HospitalRow] = field(default_factory=list)
    updates: list[Update] = field(default_factory=list)
    """One for each matched hospital; `changes` may be empty."""
    group_counts: Counter[ExcludedGroup] = field(default_factory=Counter)
    errors: list[RowProblem] = field(default_factory=list)
    warnings: list[RowProblem] = field(default_factory=list)

    def add_error(self, row: HospitalRow, message: str) -> None:
        self.errors.append(_create_problem(row, message))

    def add_warnings(self, row: HospitalRow, messages: Sequence[str]) -> None:
        self.warnings += [_create_problem(row, message) for message in messages]


def plan_import(
    rows: Sequence[HospitalRow], hospitals: Sequence[Hospital], include: Collection[ExcludedGroup]
) -> ImportPlan:
    plan = ImportPlan()
    index = HospitalIndex(hospitals)
    row_numbers_by_hospital_id: dict[UUID, int] = {}
    new_rows = []
    for row in rows:
        hospital = _find_hospital(index, row)
        if hospital and hospital.id not in row_numbers_by_hospital_id:
            # A listed hospital is updated in any group, so that a closure reaches the crews.
            row_numbers_by_hospital_id[hospital.id] = row.number
            _plan_update(plan, row, hospital)
        elif hospital:
            plan.add_error(row, f"Same hospital as row {row_numbers_by_hospital_id[hospital.id]}.")
        else:
            new_rows.append(row)
    unmatched = [item for item in hospitals if item.id not in row_numbers_by_hospital_id]
    _plan_creations(plan, new_rows, HospitalIndex(unmatched), include)
    return plan


def _create_problem(row: HospitalRow, message: str) -> RowProblem:
    return RowProblem(row_number=row.number, message=f"{row.fields.name}: {message}")


def _get_excluded_group(fields: HospitalFields) -> ExcludedGroup | None:
    if fields.opening_status == "closed":
        return ExcludedGroup.CLOSED
    return None if fields.facility_kind == "acuteCare" else ExcludedGroup(fields.facility_kind)


def _find_hospital(index: HospitalIndex[Hospital], row: HospitalRow) -> Hospital | None:
    hospital = index.find_match(row.fields)
    # HIFLD's row for a namesake's former building must not close a hospital entered by hand.
    if hospital and not hospital.place_id and row.is_from_hifld and _get_excluded_group(row.fields):
        return None
    return hospital


def _plan_update(plan: ImportPlan, row: HospitalRow, hospital: Hospital) -> None:
    """An empty cell changes nothing, and HIFLD never overrides an admin."""
    changes = {}
    kept_values = []
    for name, value in row.fields.model_dump(by_alias=False, exclude_unset=True).items():
        current_value = getattr(hospital, name)
        if value == current_value:
            continue
        if row.is_from_hifld and name in hospital.admin_fields:
            kept_values.append(
                f"{FIELD_LABELS[name]} {describe_value(current_value)} "
                f"(the file says {describe_value(value)})"
            )
        else:
            changes[name] = value
    if kept_values:
        plan.add_warnings(row, [f"Keeps what your agency entered: {', '.join(kept_values)}."])
    if changes:
        plan.add_warnings(row, row.warnings)
    plan.updates.append(Update(row, hospital, changes))


def _plan_creations(
    plan: ImportPlan,
    rows: Sequence[HospitalRow],
    unmatched_hospitals: HospitalIndex[Hospital],
    include: Collection[ExcludedGroup],
) -> None:
    created = HospitalIndex[HospitalFields]()
    row_numbers_by_identity: dict[int, int] = {}
    for row in rows:
        group = _get_excluded_group(row.fields)
        if group is not ExcludedGroup.CLOSED:
            plan.add_warnings(row, row.warnings)
        if group:
            plan.group_counts[group] += 1
            if group not in include:
                continue
        if duplicate := created.find_match(row.fields):
            plan.add_error(row, f"Same hospital as row {row_numbers_by_identity[id(duplicate)]}.")
            continue
        if similar := unmatched_hospitals.find_similar(row.fields):
            plan.add_warnings(row, [f"May duplicate {similar.name}, which is already listed."])
        created.add(row.fields)
        row_numbers_by_identity[id(row.fields)] = row.number
        plan.creations.append(row)
