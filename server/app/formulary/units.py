from decimal import Decimal

from app.formulary.schemas import DoseUnit, MedicationFields

MG_PER_MASS_UNIT: dict[DoseUnit, Decimal] = {
    "mcg": Decimal("0.001"),
    "mg": Decimal(1),
    "g": Decimal(1000),
}


def to_decimal(value: float) -> Decimal:
    """Returns the decimal that was written in JSON, not the float's binary expansion."""
    return Decimal(str(value))


def format_amount(value: float | Decimal) -> str:
    return f"{Decimal(str(value)).normalize():f}"


def get_base_unit(unit: DoseUnit) -> DoseUnit:
    return "mg" if unit in MG_PER_MASS_UNIT else unit


def get_base_factor(unit: DoseUnit) -> Decimal:
    """Returns the amount of `get_base_unit(unit)` in one `unit`."""
    return MG_PER_MASS_UNIT.get(unit, Decimal(1))


def get_concentration(medication: MedicationFields) -> Decimal | None:
    """Returns base units per mL."""
    concentration = medication.concentration_mg_per_ml or medication.concentration_units_per_ml
    return None if concentration is None else to_decimal(concentration)


def format_concentration(medication: MedicationFields) -> str:
    concentration = get_concentration(medication)
    if concentration is None:
        return ""
    amount = format_amount(concentration / get_base_factor(medication.unit))
    return f"{amount} {medication.unit}/mL"


def format_vial(medication: MedicationFields) -> str:
    return f"{medication.name} {format_concentration(medication)}".strip()
