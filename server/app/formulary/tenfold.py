"""Finds changes the size of a misplaced decimal point, a wrong unit or a lost maximum."""

from collections.abc import Iterator
from decimal import Decimal

from app.formulary.schemas import DoseRuleRecord, MedicationRecord
from app.formulary.units import (
    format_amount,
    format_concentration,
    get_base_factor,
    get_concentration,
    to_decimal,
)
from app.formulary.weight_bands import get_group_key, get_interval

_TENFOLD = 10
_REFERENCE_WEIGHT_KG = 70.0


def describe_tenfold_changes(baseline: MedicationRecord, draft: MedicationRecord) -> list[str]:
    """Describes each amount of `draft` that differs from `baseline` by a factor of 10 or more.

    A removed maximum and a changed dose basis count too, because their factor has no bound.
    """
    descriptions = []
    if _is_tenfold(get_concentration(baseline), get_concentration(draft)):
        descriptions.append(
            f"Concentration: {format_concentration(draft)} instead of "
            f"{format_concentration(baseline)}."
        )
    for old_rule, new_rule, weight_kg in _pair_rules(baseline, draft):
        old_amounts = _get_amounts(baseline, old_rule, weight_kg)
        new_amounts = _get_amounts(draft, new_rule, weight_kg)
        prefix = f"{new_rule.indication}, {new_rule.route}"
        has_new_basis = _get_dose_basis(old_rule) != _get_dose_basis(new_rule)
        for label, (new_value, new_text) in new_amounts.items():
            old_value, old_text = old_amounts.get(label, (None, ""))
            if _is_tenfold(old_value, new_value) or (label == "dose" and has_new_basis):
                descriptions.append(f"{prefix}, {label}: {new_text} instead of {old_text}.")
        if "maximum" in old_amounts and "maximum" not in new_amounts:
            _, old_text = old_amounts["maximum"]
            descriptions.append(f"{prefix}: no maximum instead of {old_text}.")
    return list(dict.fromkeys(descriptions))


def _get_dose_basis(rule: DoseRuleRecord) -> tuple[bool, bool]:
    """Returns whether the dose is per kg and whether it is per minute."""
    return rule.dose_per_kg is not None, rule.is_infusion


def _is_tenfold(old: Decimal | None, new: Decimal | None) -> bool:
    return old is not None and new is not None and max(old, new) >= min(old, new) * _TENFOLD


def _pair_rules(
    baseline: MedicationRecord, draft: MedicationRecord
) -> Iterator[tuple[DoseRuleRecord, DoseRuleRecord, Decimal]]:
    """Yields each new rule with every old rule that it replaces, and a weight that both cover.

    A rule that was renamed in the same edit is paired with the rules that disappeared.
    """
    new_ids = {rule.id for rule in draft.rules}
    old_by_id = {rule.id: rule for rule in baseline.rules}
    removed_rules = [rule for rule in baseline.rules if rule.id not in new_ids]
    for new_rule in draft.rules:
        if new_rule.id in old_by_id:
            candidates = [old_by_id[new_rule.id]]
        else:
            key = get_group_key(new_rule)
            candidates = [rule for rule in removed_rules if get_group_key(rule) == key]
        if not candidates and baseline.id == draft.id:
            candidates = removed_rules
        for old_rule in candidates:
            interval = get_interval(old_rule).intersect(get_interval(new_rule))
            if not interval.is_empty:
                weight_kg = min(
                    max(_REFERENCE_WEIGHT_KG, interval.start.weight_kg), interval.end.weight_kg
                )
                yield old_rule, new_rule, to_decimal(weight_kg)


def _get_amounts(
    medication: MedicationRecord, rule: DoseRuleRecord, weight_kg: Decimal
) -> dict[str, tuple[Decimal, str]]:
    """Returns each amount of `rule` by label: in base units at `weight_kg`, and as written."""
    factor = get_base_factor(rule.unit)
    if rule.unit == "mL":
        factor = get_concentration(medication) or factor
    per_minute = "/min" if rule.is_infusion else ""
    dose_factor, per_kg = (factor * weight_kg, "/kg") if rule.dose_per_kg else (factor, "")
    amounts = [
        ("dose", rule.dose_per_kg or rule.fixed_dose, dose_factor, per_kg),
        ("top of range", rule.upper_dose, dose_factor, per_kg),
        ("minimum", rule.min_single_dose, factor, ""),
        ("maximum", rule.max_single_dose, factor, ""),
    ]
    return {
        label: (
            to_decimal(amount) * amount_factor,
            f"{format_amount(amount)} {rule.unit}{suffix}{per_minute}",
        )
        for label, amount, amount_factor, suffix in amounts
        if amount is not None
    }
