"""Decides when two medications or two rules are the same one."""

import unicodedata

from app.formulary.schemas import MedicationFields
from app.formulary.units import format_amount, get_base_unit, get_concentration


def normalize_name(text: str) -> str:
    """Ignores case, spacing and a final period. Other signs count: "<5" differs from ">5"."""
    return "".join(unicodedata.normalize("NFKC", text).lower().split()).removesuffix(".")


def get_vial_key(medication: MedicationFields) -> str:
    """Equal for one drug at one concentration, in whichever mass unit it is labelled."""
    concentration = get_concentration(medication)
    name = normalize_name(medication.name)
    if concentration is None:
        return name
    return f"{name} {format_amount(concentration)} {get_base_unit(medication.unit)}"
