"""Detects whether a question or a heading is about adults or children."""

import re
from enum import StrEnum

from app.assistant.retrieval.ages import Age, extract_ages


class Population(StrEnum):
    ADULT = "adult"
    PEDIATRIC = "pediatric"


# Agencies draw the line between 12 and 18 years, so an age in that range implies neither.
_MAX_PEDIATRIC_AGE_YEARS = 12
_MIN_ADULT_AGE_YEARS = 18
_MAX_INFANT_AGE_YEARS = 2
_MAX_PEDIATRIC_WEIGHT_KG = 36
_POUNDS_PER_KG = 2.2046

_CHILD = (
    r"(?:pa?ediatrics?|pedi|peds?|child(?:ren)?|kid(?:do)?s?|infants?|bab(?:y|ies)|toddlers?"
    r"|newborns?|neonat(?:es?|al)|boys?|girls?|preemies?)\b"
)
_PEDIATRIC_PATTERN = re.compile(rf"\b{_CHILD}(?![ -]?(birth|aspirin|asa))", re.IGNORECASE)
_ADULT_PATTERN = re.compile(
    r"\b(adults?|elderly|geriatric|man|woman|lady|grand(ma|pa|mother|father)|pregnant)\b(?!['’]s)",
    re.IGNORECASE,
)
_WEIGHT_PATTERN = re.compile(
    r"(?<!\d)(\d*\.\d+|\d+)[ -]?(kg|kilo|kilogram|lb|pound)s?\b", re.IGNORECASE
)
# As in `not for children`, which gives no guidance for them.
_EXCLUSION_PATTERN = re.compile(
    rf"\b(?:not|never|avoid|contraindicated|except|excludes?|excluding)\b[a-z ]{{0,40}}?\b{_CHILD}"
    rf"|\b{_CHILD}[a-z :]{{0,20}}\b(?:contraindicated|excluded|not (?:indicated|recommended))",
    re.IGNORECASE,
)
_BOTH_POPULATIONS_PATTERN = re.compile(
    rf"\badults?\W+(?:(?:and|or|vs|versus)\W+){_CHILD}|\b{_CHILD}\W+(?:and|or|vs|versus)\W+adult",
    re.IGNORECASE,
)
# A child whom a question about an adult mentions in passing.
_BYSTANDER_PATTERN = re.compile(
    rf"\b(?:by|as|like|since|holding|carrying|chasing|lifting) (?:(?:an?|his|her|the) )?{_CHILD}"
    rf"|\b{_CHILD} (?:is )?(?:fine|ok|okay|well|coming|crowning)\b",
    re.IGNORECASE,
)
_MATERNAL_PROBLEM_PATTERN = re.compile(
    r"hemorrhag|bleeding|eclampsi|contractions|\b(labor|pph|pregnant)\b", re.IGNORECASE
)
_CHILD_IN_DISTRESS_PATTERN = re.compile(
    rf"\b{_CHILD}(?:\W+\w+){{0,3}}?\W+"
    r"(?:arrest|not breathing|apneic|pulseless|limp|blue|brady|hr\b|cpr|resus|unresponsive|dose)",
    re.IGNORECASE,
)


def find_named_population(text: str) -> Population | None:
    """Returns `None` when `text` names both populations or neither."""
    is_pediatric = bool(_PEDIATRIC_PATTERN.search(text))
    if is_pediatric == bool(_ADULT_PATTERN.search(text)):
        return None
    return Population.PEDIATRIC if is_pediatric else Population.ADULT


def find_last_named_population(text: str) -> Population | None:
    text = _EXCLUSION_PATTERN.sub("", text)
    mentions = [
        *((match.start(), Population.PEDIATRIC) for match in _PEDIATRIC_PATTERN.finditer(text)),
        *((match.start(), Population.ADULT) for match in _ADULT_PATTERN.finditer(text)),
    ]
    return max(mentions)[1] if mentions else None


def infer_population(question: str) -> Population | None:
    """With both an adult and a child in `question`, the child is the patient by default.

    That error is the safer one, since adult text then carries a warning.
    """
    ages = extract_ages(question)
    child_ages = [age for age in ages if age.years < _MAX_PEDIATRIC_AGE_YEARS + 1]
    adult_ages = [age for age in ages if age.years >= _MIN_ADULT_AGE_YEARS]
    adult_offsets = [
        *(age.offset for age in adult_ages if age.is_certain),
        *(match.start() for match in _ADULT_PATTERN.finditer(question)),
    ]
    # An uncertain age that follows an adult describes that adult: `man with 2 week old wound`.
    first_adult_offset = min(adult_offsets, default=len(question))
    if any(age.is_certain or age.offset < first_adult_offset for age in child_ages):
        return Population.PEDIATRIC
    if _BOTH_POPULATIONS_PATTERN.search(question) and not ages:
        return None
    if adult_offsets:
        is_child = _names_child_patient(question, adult_ages)
        return Population.PEDIATRIC if is_child else Population.ADULT
    if _PEDIATRIC_PATTERN.search(question):
        return Population.PEDIATRIC
    return _infer_from_weight(question) or (Population.ADULT if adult_ages else None)


def refers_to_children(text: str) -> bool:
    """True when protocol `text` names children, other than to exclude them, or a child's weight."""
    if _PEDIATRIC_PATTERN.search(text):
        return bool(_PEDIATRIC_PATTERN.search(_EXCLUSION_PATTERN.sub("", text)))
    return _infer_from_weight(text) is not None


def mentions_infant_age(question: str) -> bool:
    return any(
        age.is_certain and age.years < _MAX_INFANT_AGE_YEARS for age in extract_ages(question)
    )


def _names_child_patient(question: str, adult_ages: list[Age]) -> bool:
    """For a `question` that also names an adult. A `19 yo girl` is that adult."""
    mention_count = len(_PEDIATRIC_PATTERN.findall(_BYSTANDER_PATTERN.sub("", question)))
    if mention_count <= sum(age.next_word in ("boy", "girl", "kid") for age in adult_ages):
        return False
    return bool(
        _CHILD_IN_DISTRESS_PATTERN.search(question)
        or not _MATERNAL_PROBLEM_PATTERN.search(question)
    )


def _infer_from_weight(question: str) -> Population | None:
    match = _WEIGHT_PATTERN.search(question)
    if match is None:
        return None
    weight_kg = float(match[1]) / (1 if match[2].lower().startswith("k") else _POUNDS_PER_KG)
    return Population.PEDIATRIC if weight_kg <= _MAX_PEDIATRIC_WEIGHT_KG else None
