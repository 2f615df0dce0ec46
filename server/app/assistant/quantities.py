"""Extracts every number in a text, with its unit and, for a dose, its subject."""

import re
from dataclasses import dataclass, field, replace
from decimal import Decimal
from functools import lru_cache

from app.assistant.clauses import (
    Clause,
    find_comparison,
    find_routes,
    find_trailing_population,
    flatten_tables,
    split_clauses,
)
from app.assistant.number_words import VALUE_BY_WORD
from app.assistant.retrieval.population import Population, find_last_named_population
from app.assistant.retrieval.terms import extract_terms, is_medication, normalize_text

_SPELLINGS_BY_UNIT = {
    "mg": "mgs?|milligrams?",
    "mcg": "mcgs?|μg|ug|mics?|micrograms?",
    "g": "g|gms?|grams?",
    "kg": "kgs?|kilos?|kilograms?",
    "lb": "lbs?|pounds?",
    "ml": "mls?|ccs?|millilit(?:er|re)s?",
    "dl": "dl",
    "l": "l|lit(?:er|re)s?",
    "l/min": "lpm",
    "meq": "meq|milliequivalents?",
    "mmol": "mmol",
    "unit": "u|iu|units?",
    "j": "j|joules?",
    "ma": "ma|milliamps?",
    "mmhg": "mm ?hg",
    "cmh2o": "cm ?h2o",
    "mm": "mm|millimeters?",
    "cm": "cm|centimeters?",
    "inch": "inch(?:es)?",
    "%": "%|percent",
    "°f": "° ?f|degrees? f(?:ahrenheit)?",
    "°c": "° ?c|degrees? c(?:elsius)?",
    "bpm": "bpm|beats per minute",
    "s": "s|secs?|seconds?",
    "min": "mins?|minutes?",
    "h": "h|hrs?|hours?",
    "day": "days?",
    "week": "wks?|weeks?",
    "month": "mos?|months?",
    "year": "yrs?|years?",
    "dose": "doses?",
    "puff": "puffs?",
    "spray": "sprays?",
    "tablet": "tabs?|tablets?",
    "drop": "gtts?|drops?",
    "ampule": "amps?|amp(?:o)?ules?|vials?",
}
_ENERGY_UNITS = frozenset({"j", "j/kg"})
_DOSE_UNITS = frozenset({"mg", "mcg", "g", "ml", "meq", "unit", "j"})
_PATIENT_UNITS = frozenset({"kg", "lb", "year", "month"})

_NUMBER = (
    r"(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+[/⁄]\d+|\d*\.\d+|\d+"
    rf"|\b(?:{'|'.join(VALUE_BY_WORD)})\b)"
)
_UNIT = rf"(?:{'|'.join(_SPELLINGS_BY_UNIT.values())})(?![a-z0-9])"
_UNIT_SEPARATOR = r"\s*(?:/|\bper\b)\s*"
_QUANTITY_PATTERN = re.compile(
    rf"(?P<first>{_NUMBER})(?:\s*(?:[-–—]|to|or)\s*(?P<last>{_NUMBER}))?"
    rf"(?:[\s-]*(?P<unit>{_UNIT}(?:{_UNIT_SEPARATOR}{_UNIT})*))?"
)
_STEP_NUMBER_PATTERN = re.compile(r"^[ \t]*\d{1,2}[.)](?= )", re.MULTILINE)
# As in `0.3 mg of epinephrine`.
_FOLLOWING_NAME_PATTERN = re.compile(r" +(?:of +)?([a-z][\w-]+(?: [a-z]+)?)")


@dataclass(frozen=True)
class Quantity:
    value: str
    # In its standard spelling, such as `mcg/kg/min`. Empty for a number without a unit.
    unit: str
    # Set for a dose: the medication named right after it, or else the last one named before it.
    medication: str | None = None
    # Set for a dose: the population that labels it, or else the last one named before it.
    population: Population | None = None
    # `<` for an upper bound or a maximum, and `>` for a lower bound.
    comparison: str = field(default="", compare=False)
    # Set for a dose: the routes in its clause, or else those in its sentence.
    routes: frozenset[str] = field(default=frozenset(), compare=False)
    # Set for a dose: the weights and ages in its clause, such as `<25 kg`.
    patient_limits: frozenset[str] = field(default=frozenset(), compare=False)

    @property
    def is_dose(self) -> bool:
        return self.unit.split("/")[0] in _DOSE_UNITS and not self.unit.endswith("/dl")


def extract_quantities(text: str) -> list[Quantity]:
    """Both ends of a range take its unit. The number of a step is not a quantity."""
    text = normalize_text(re.sub(r"[*_\\]", "", text))
    text = flatten_tables(_STEP_NUMBER_PATTERN.sub("", text))
    quantities_by_span = _parse_quantities(text)
    dose_spans = [span for span, quantities in quantities_by_span.items() if quantities[0].is_dose]
    medication: str | None = None
    population: Population | None = None
    scanned_length = 0
    for (start, end), clause in zip(dose_spans, split_clauses(text, dose_spans), strict=True):
        preceding_text = text[scanned_length:start]
        medication = next(reversed(find_medications(preceding_text)), medication)
        population = find_last_named_population(preceding_text) or population
        trailing_population = find_trailing_population(clause)
        # A trailing label, as in `0.3 mg (adult)`, does not apply to later doses.
        scanned_length = end + len(clause.after) if trailing_population else end
        subject = (
            _find_following_medication(text, end)
            or medication
            or next(iter(find_medications(clause.after)), None)
        )
        quantities_by_span[start, end] = [
            replace(
                dose,
                medication=None if dose.unit in _ENERGY_UNITS else subject,
                population=trailing_population or population,
                routes=find_routes(clause),
                patient_limits=_find_patient_limits(clause),
            )
            for dose in quantities_by_span[start, end]
        ]
    return [quantity for quantities in quantities_by_span.values() for quantity in quantities]


def find_medications(text: str) -> list[str]:
    return list(filter(is_medication, extract_terms(text)))


def _parse_quantities(text: str) -> dict[tuple[int, int], list[Quantity]]:
    quantities_by_span = {}
    previous_end = 0
    for match in _QUANTITY_PATTERN.finditer(text):
        unit = _normalize_unit(match["unit"] or "")
        comparison = find_comparison(text, previous_end, match.span(), unit)
        quantities_by_span[match.span()] = [
            Quantity(_normalize_number(number), unit, comparison=comparison)
            for number in filter(None, (match["first"], match["last"]))
        ]
        previous_end = match.end()
    return quantities_by_span


def _find_patient_limits(clause: Clause) -> frozenset[str]:
    return frozenset(
        f"{quantity.comparison}{quantity.value} {quantity.unit}"
        for quantities in _parse_quantities(f"{clause.before};{clause.after}").values()
        for quantity in quantities
        if quantity.unit in _PATIENT_UNITS
    )


def _find_following_medication(text: str, offset: int) -> str | None:
    match = _FOLLOWING_NAME_PATTERN.match(text, offset)
    first_term = extract_terms(match[1])[0] if match else ""
    return first_term if is_medication(first_term) else None


def _normalize_number(number: str) -> str:
    if "/" in number or "⁄" in number:
        return number.replace("⁄", "/")
    return f"{Decimal(VALUE_BY_WORD.get(number, number.replace(',', ''))).normalize():f}"


@lru_cache(maxsize=1000)
def _normalize_unit(unit: str) -> str:
    return "/".join(
        standard_unit
        for spelling in re.split(_UNIT_SEPARATOR, unit.replace("beats per minute", "bpm"))
        for standard_unit, pattern in _SPELLINGS_BY_UNIT.items()
        if re.fullmatch(pattern, spelling)
    )
