"""Extracts every number in a text, with its unit and, for a dose, its subject."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal

from app.assistant.retrieval.population import Population, find_last_named_population
from app.assistant.retrieval.terms import extract_terms, is_medication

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
_DOSE_UNITS = frozenset({"mg", "mcg", "g", "ml", "meq", "unit"})
_CARDINAL_WORDS = re.findall(
    r"\w+",
    """zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
    fifteen sixteen seventeen eighteen nineteen twenty""",
)
_VALUE_BY_WORD: dict[str, float] = {
    **{word: value for value, word in enumerate(_CARDINAL_WORDS)},
    **{"thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80},
    **{"ninety": 90, "hundred": 100, "thousand": 1000, "once": 1, "twice": 2},
    **{"half": 0.5, "quarter": 0.25, "double": 2, "triple": 3},
}

_NUMBER = (
    r"(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+[/⁄]\d+|\d*\.\d+|\d+"
    rf"|\b(?:{'|'.join(_VALUE_BY_WORD)})\b)"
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
    # Set for a dose: the last population named before it.
    population: Population | None = None

    @property
    def is_dose(self) -> bool:
        return self.unit.split("/")[0] in _DOSE_UNITS and not self.unit.endswith("/dl")


def extract_quantities(text: str) -> list[Quantity]:
    """Both ends of a range take its unit. The number of a step is not a quantity."""
    text = re.sub(r"[*_\\]", "", unicodedata.normalize("NFKC", text).lower())
    text = _STEP_NUMBER_PATTERN.sub("", text)
    quantities = []
    medication: str | None = None
    population: Population | None = None
    scanned_length = 0
    for match in _QUANTITY_PATTERN.finditer(text):
        unit = _normalize_unit(match["unit"] or "")
        for number in filter(None, (match["first"], match["last"])):
            quantity = Quantity(_normalize_number(number), unit)
            if quantity.is_dose:
                preceding_text = text[scanned_length : match.start()]
                scanned_length = match.end()
                medication = next(reversed(find_medications(preceding_text)), medication)
                population = find_last_named_population(preceding_text) or population
                subject = _find_following_medication(text, match.end()) or medication
                quantity = Quantity(quantity.value, unit, subject, population)
            quantities.append(quantity)
    return quantities


def find_medications(text: str) -> list[str]:
    return list(filter(is_medication, extract_terms(text)))


def _find_following_medication(text: str, offset: int) -> str | None:
    match = _FOLLOWING_NAME_PATTERN.match(text, offset)
    first_term = extract_terms(match[1])[0] if match else ""
    return first_term if is_medication(first_term) else None


def _normalize_number(number: str) -> str:
    if "/" in number or "⁄" in number:
        return number.replace("⁄", "/")
    return f"{Decimal(_VALUE_BY_WORD.get(number, number.replace(',', ''))).normalize():f}"


def _normalize_unit(unit: str) -> str:
    return "/".join(
        standard_unit
        for spelling in re.split(_UNIT_SEPARATOR, unit.replace("beats per minute", "bpm"))
        for standard_unit, pattern in _SPELLINGS_BY_UNIT.items()
        if re.fullmatch(pattern, spelling)
    )
