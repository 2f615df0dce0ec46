"""Detects whether a question or a heading is about adults or children."""

import re
from enum import StrEnum


class Population(StrEnum):
    ADULT = "adult"
    PEDIATRIC = "pediatric"


# Agencies draw the line between 12 and 18 years, so an age in that range implies neither.
_MAX_PEDIATRIC_AGE_YEARS = 12
_MIN_ADULT_AGE_YEARS = 18
_MAX_PEDIATRIC_WEIGHT_KG = 36
_POUNDS_PER_KG = 2.2046

_PEDIATRIC_PATTERN = re.compile(
    r"\b(pa?ediatrics?|pedi|peds?|child(ren)?|kid(do)?s?|infants?|bab(y|ies)|toddlers?|newborns?"
    r"|neonat(es?|al))\b(?![ -]?(birth|aspirin|asa))",
    re.IGNORECASE,
)
_ADULT_PATTERN = re.compile(
    r"\b(adults?|elderly|geriatric|man|woman|lady|grand(ma|pa|mother|father)|pregnant)\b(?!['’]s)",
    re.IGNORECASE,
)
_AGE_YEARS_PATTERN = re.compile(
    r"\b(\d{1,3})[ -]?(y/?o[mf]?|y\.o|(years?|yrs?|y)[ -]?old)\b", re.IGNORECASE
)
_INFANT_AGE_PATTERN = re.compile(
    r"\b\d{1,2}[ -]?((months?|mos?|weeks?|wks?|days?)[ -]?old|m/o)\b", re.IGNORECASE
)
_WEIGHT_PATTERN = re.compile(r"\b(\d{1,3}(?:\.\d)?) ?(kg|kilo|lb|pound)s?\b", re.IGNORECASE)


def find_named_population(text: str) -> Population | None:
    """Returns `None` when `text` names both populations or neither."""
    is_pediatric = bool(_PEDIATRIC_PATTERN.search(text))
    if is_pediatric == bool(_ADULT_PATTERN.search(text)):
        return None
    return Population.PEDIATRIC if is_pediatric else Population.ADULT


def find_last_named_population(text: str) -> Population | None:
    mentions = [
        *((match.start(), Population.PEDIATRIC) for match in _PEDIATRIC_PATTERN.finditer(text)),
        *((match.start(), Population.ADULT) for match in _ADULT_PATTERN.finditer(text)),
    ]
    return max(mentions)[1] if mentions else None


def infer_population(question: str) -> Population | None:
    """A stated age takes precedence over words, and words over a weight."""
    if age_match := _AGE_YEARS_PATTERN.search(question):
        if int(age_match[1]) <= _MAX_PEDIATRIC_AGE_YEARS:
            return Population.PEDIATRIC
        if int(age_match[1]) >= _MIN_ADULT_AGE_YEARS:
            return Population.ADULT
    if _INFANT_AGE_PATTERN.search(question):
        return Population.PEDIATRIC
    return find_named_population(question) or _infer_from_weight(question)


def refers_to_children(text: str) -> bool:
    """True when protocol `text` names children or a child's weight."""
    return bool(_PEDIATRIC_PATTERN.search(text)) or _infer_from_weight(text) is not None


def mentions_infant_age(question: str) -> bool:
    return bool(_INFANT_AGE_PATTERN.search(question))


def _infer_from_weight(question: str) -> Population | None:
    match = _WEIGHT_PATTERN.search(question)
    if match is None:
        return None
    weight_kg = float(match[1]) / (1 if match[2].lower().startswith("k") else _POUNDS_PER_KG)
    return Population.PEDIATRIC if weight_kg <= _MAX_PEDIATRIC_WEIGHT_KG else None
