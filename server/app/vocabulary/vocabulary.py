"""Loads the EMS vocabulary file, which the app imports too. Every entry is lowercase."""

from functools import cache
from pathlib import Path

from app.core.schemas import ApiModel


class MedicationNames(ApiModel):
    name: str
    # Brand names and other full names, such as `adrenaline`.
    brands: list[str]
    abbreviations: list[str]


class Vocabulary(ApiModel):
    medications: list[MedicationNames]
    # Groups of interchangeable phrases, the standard term first.
    synonyms: list[list[str]]
    # A condition or treatment, and the lay or symptom phrases that suggest it, one way only.
    related_phrases: dict[str, list[str]]
    # A condition, and word combinations that suggest it. `nose|nostril + blood` matches a text
    # that has, in any order, one of the alternatives from each side of every `+`.
    related_patterns: dict[str, list[str]]
    # A condition, and the generic names of the medications that are usually given for it.
    medications_by_condition: dict[str, list[str]]


@cache
def load_vocabulary() -> Vocabulary:
    vocabulary_path = Path(__file__).with_name("ems_vocabulary.json")
    return Vocabulary.model_validate_json(vocabulary_path.read_bytes())
