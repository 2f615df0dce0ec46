"""Converts one row of a formulary file. Error messages are shown to the admin."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from app.core.csv_row import Column, CsvRow, CsvRowError, normalize_label
from app.formulary.csv_import import columns
from app.formulary.identity import normalize_name
from app.formulary.schemas import (
    MAX_AMOUNT,
    MAX_INSTRUCTIONS_LENGTH,
    MAX_LABEL_LENGTH,
    MAX_WEIGHT_KG,
    MIN_AMOUNT,
    DoseRuleInput,
    DoseUnit,
    MedicationInput,
)
from app.formulary.units import MG_PER_MASS_UNIT, format_amount, to_decimal


@dataclass(frozen=True)
class _DoseBasis:
    unit: DoseUnit
    is_per_kg: bool
    is_infusion: bool


_RANGE = re.compile(r"[\d.,]+ ?(-|–|to) ?[\d.,]+")
_SYMBOL_BEFORE_GRAMS = re.compile(r"[\W_]+g", re.IGNORECASE)
_SPELLINGS: dict[DoseUnit, tuple[str, ...]] = {
    "mg": ("mg",),
    "mcg": ("mcg", "µg", "ug"),
    "g": ("g", "gm", "gram", "grams"),
    "mEq": ("mEq",),
    "units": ("units", "unit", "IU"),
    "mL": ("mL", "cc"),
    "J": ("J", "joules"),
}
_DOSE_BASES = {
    normalize_label(spelling + per_kg + per_minute): _DoseBasis(
        unit, bool(per_kg), bool(per_minute)
    )
    for unit, spellings in _SPELLINGS.items()
    for spelling in spellings
    for per_kg in ("", "/kg")
    for per_minute in ("", "/min", "/minute")
}
_CONCENTRATION_UNITS = {
    normalize_label(f"{spelling}/mL"): unit
    for unit, spellings in _SPELLINGS.items()
    for spelling in spellings
    if unit not in ("mL", "J")
}


def parse_row(row: CsvRow, protocol_ids_by_title: Mapping[str, UUID]) -> MedicationInput:
    """Returns the row's medication with its one rule. Raises CsvRowError.

    The keys of `protocol_ids_by_title` are in `normalize_name` form.
    """
    name = _parse_text(row, columns.MEDICATION)
    _check_micro_sign(row, columns.CONCENTRATION_UNIT)
    _check_micro_sign(row, columns.DOSE_UNIT)
    basis = row.parse_choice(
        columns.DOSE_UNIT, _DOSE_BASES, "a unit such as mg, mcg/kg, mg/min or mcg/kg/min"
    )
    assert basis is not None, "DOSE_UNIT is a required column"
    medication = MedicationInput(
        name=name,
        unit=basis.unit,
        presentation=_parse_text(row, columns.PRESENTATION),
        rules=[_parse_rule(row, basis, protocol_ids_by_title)],
    )
    return medication.model_copy(update=_parse_concentration(row))


def _check_micro_sign(row: CsvRow, column: Column) -> None:
    """`normalize_label` drops the symbol that replaced a lost "µ", which would leave grams."""
    if _SYMBOL_BEFORE_GRAMS.match(row.get_text(column)):
        raise row.create_error(
            column, "has an unreadable character, probably a micro sign. Write mcg for micrograms."
        )


def _parse_concentration(row: CsvRow) -> dict[str, DoseUnit | float]:
    amount = _parse_amount(row, columns.CONCENTRATION)
    unit = row.parse_choice(
        columns.CONCENTRATION_UNIT, _CONCENTRATION_UNITS, "mg/mL, mcg/mL, g/mL, mEq/mL or units/mL"
    )
    if amount is None and unit is None:
        return {}
    if amount is None or unit is None:
        raise CsvRowError("Fill in both Concentration and Concentration unit, or neither.")
    if unit not in MG_PER_MASS_UNIT:
        return {"unit": unit, "concentration_units_per_ml": amount}
    mg_per_ml = float(to_decimal(amount) * MG_PER_MASS_UNIT[unit])
    if not MIN_AMOUNT <= mg_per_ml <= MAX_AMOUNT:
        raise row.create_error(columns.CONCENTRATION, f"is not a possible amount in {unit}/mL.")
    return {"unit": unit, "concentration_mg_per_ml": mg_per_ml}


def _parse_rule(
    row: CsvRow, basis: _DoseBasis, protocol_ids_by_title: Mapping[str, UUID]
) -> DoseRuleInput:
    if _RANGE.fullmatch(row.get_text(columns.DOSE)):
        raise row.create_error(
            columns.DOSE, f"is a range. Put its top in the column {columns.UPPER_DOSE.name}."
        )
    dose = _parse_amount(row, columns.DOSE)
    protocol_title = normalize_name(row.get_text(columns.PROTOCOL))
    if protocol_title and protocol_title not in protocol_ids_by_title:
        raise row.create_error(
            columns.PROTOCOL, "is not the title of one of your protocols. Correct or clear it."
        )
    return DoseRuleInput(
        indication=_parse_text(row, columns.INDICATION),
        route=_parse_text(row, columns.ROUTE),
        population=_parse_text(row, columns.POPULATION),
        unit=basis.unit,
        dose_per_kg=dose if basis.is_per_kg else None,
        fixed_dose=None if basis.is_per_kg else dose,
        upper_dose=_parse_amount(row, columns.UPPER_DOSE),
        min_single_dose=_parse_amount(row, columns.MIN_DOSE),
        max_single_dose=_parse_amount(row, columns.MAX_DOSE),
        is_infusion=basis.is_infusion,
        min_weight_kg=_parse_weight(row, columns.MIN_WEIGHT),
        max_weight_kg=_parse_weight(row, columns.MAX_WEIGHT),
        is_min_weight_inclusive=row.parse_boolean(columns.INCLUDES_MIN_WEIGHT) is not False,
        is_max_weight_inclusive=row.parse_boolean(columns.INCLUDES_MAX_WEIGHT) is not False,
        instructions=_parse_text(row, columns.INSTRUCTIONS, MAX_INSTRUCTIONS_LENGTH),
        requires_medical_control=bool(row.parse_boolean(columns.MEDICAL_CONTROL)),
        protocol_id=protocol_ids_by_title.get(protocol_title),
    )


def _parse_text(row: CsvRow, column: Column, max_length: int = MAX_LABEL_LENGTH) -> str:
    text = row.get_text(column)
    if len(text) > max_length:
        raise row.create_error(column, f"is longer than {max_length} characters.")
    return text


def _parse_amount(row: CsvRow, column: Column) -> float | None:
    return _check_range(row, column, row.parse_decimal(column), MIN_AMOUNT, MAX_AMOUNT)


def _parse_weight(row: CsvRow, column: Column) -> float | None:
    weight_kg = row.parse_decimal(column, is_below_thousand=True)
    return _check_range(row, column, weight_kg, 0, MAX_WEIGHT_KG)


def _check_range(
    row: CsvRow, column: Column, value: Decimal | None, minimum: float, maximum: float
) -> float | None:
    if value is None:
        return None
    if not minimum <= float(value) <= maximum:
        raise row.create_error(
            column, f"must be from {format_amount(minimum)} to {format_amount(maximum)}."
        )
    return float(value)
