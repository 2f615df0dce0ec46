"""Checks across the fields of a medication. Messages are shown to the admin."""

from collections.abc import Iterator
from dataclasses import dataclass

from app.formulary.schemas import DoseRuleInput, MedicationInput
from app.formulary.units import get_base_unit, get_concentration
from app.formulary.weight_bands import find_overlaps, get_interval


@dataclass(frozen=True)
class MedicationProblem:
    rule_index: int | None
    """None for a problem with the medication itself."""
    message: str


def find_problems(medication: MedicationInput) -> list[MedicationProblem]:
    problems = [MedicationProblem(None, message) for message in _check_concentration(medication)]
    for index, rule in enumerate(medication.rules):
        messages = [*_check_amounts(rule), *_check_unit(rule, medication), *_check_band(rule)]
        problems += [MedicationProblem(index, message) for message in messages]
    overlaps_by_index = {
        overlap.second_index: overlap for overlap in find_overlaps(medication.rules)
    }
    problems += [
        MedicationProblem(
            index,
            f"Two doses for this indication and route apply {overlap.interval.describe()}. "
            "Change the weight bands so that only one does.",
        )
        for index, overlap in overlaps_by_index.items()
    ]
    return problems


def _check_concentration(medication: MedicationInput) -> Iterator[str]:
    unit = get_base_unit(medication.unit)
    if medication.concentration_mg_per_ml is not None and unit != "mg":
        yield f"A medication measured in {unit} cannot have a concentration in mg/mL."
    if medication.concentration_units_per_ml is not None and unit not in ("mEq", "units"):
        yield f"A medication measured in {unit} cannot have a concentration in mEq or units."


def _check_amounts(rule: DoseRuleInput) -> Iterator[str]:
    dose = rule.dose_per_kg or rule.fixed_dose
    if dose is None or (rule.dose_per_kg and rule.fixed_dose):
        yield "Give either a dose per kg or a fixed dose."
        return
    if rule.upper_dose is not None and rule.upper_dose <= dose:
        yield "The top of the dose range must be above its bottom."
    minimum, maximum = rule.min_single_dose, rule.max_single_dose
    if minimum and maximum and minimum > maximum:
        yield "The minimum dose is above the maximum dose."
    if rule.fixed_dose is None:
        return
    if not rule.population:
        yield "A fixed dose must say who it is for, such as Adult or 1 to 5 years."
    if maximum and (rule.upper_dose or dose) > maximum:
        yield "The fixed dose is above the maximum dose."
    if minimum and dose < minimum:
        yield "The fixed dose is below the minimum dose."


def _check_unit(rule: DoseRuleInput, medication: MedicationInput) -> Iterator[str]:
    unit = rule.unit or medication.unit
    is_volume = unit == "mL" and medication.unit != "J"
    if not is_volume and get_base_unit(unit) != get_base_unit(medication.unit):
        yield f"A dose in {unit} does not fit a medication measured in {medication.unit}."
    elif rule.is_infusion and not is_volume and get_concentration(medication) is None:
        yield "An infusion needs the concentration of the bag."


def _check_band(rule: DoseRuleInput) -> Iterator[str]:
    if get_interval(rule).is_empty:
        yield "No weight fits this weight band."
