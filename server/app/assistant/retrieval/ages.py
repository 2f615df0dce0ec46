"""Extracts the ages that a question states."""

import re
from dataclasses import dataclass

from app.assistant.number_words import VALUE_BY_WORD

_YEARS_BY_UNIT_INITIAL = {"y": 1, "m": 1 / 12, "w": 1 / 52, "d": 1 / 365}
_NUMBER_WORD = "|".join(VALUE_BY_WORD)
_AGE_PATTERN = re.compile(
    r"(?:\b(?P<prefix>aged?(?: of| is)?|for|x|in|past|last|every)[ :]*)?"
    rf"(?<!\d)(?P<number>\d*\.\d+|\d{{1,3}}|\b(?:[a-z]+ty[ -])?(?:{_NUMBER_WORD}))"
    r"(?: and a half)?[ -]?"
    r"(?:(?P<abbreviation>y[/.]?o[amf]?|m/o)"
    r"|(?P<unit>years?|yrs?|y|months?|mths?|mos?|weeks?|wks?|days?)"
    r"(?P<suffix>\.?[ -]?(?:olds?|of age|(?:fe)?male|[mf]))?)?\b"
    r"(?:\W+(?=(?P<next_word>[a-z]+)))?"
)
_NON_PATIENT_AGE_PATTERN = re.compile(r"\b(gestational|since( the)?) age")
_DURATION_WORD_PATTERN = re.compile(
    r"ago|after|later|prior|post\w*|of|history|hx|preg\w*|gestation|along|sober|clean"
)
# `2 week old wound` can be the age of the wound.
_OBJECT_PATTERN = re.compile(
    r"wound|injury|burn|fracture|fx|cut|laceration|bite|rash|bruise|ulcer|incision|infection"
    r"|surg\w+|stent|pacemaker|fistula|graft|cast|trach\w*|catheter|stroke|mi|prescription"
)


@dataclass(frozen=True)
class Age:
    years: float
    # False when the text can also be a duration, or the age of a wound or a device.
    is_certain: bool
    next_word: str
    offset: int


def extract_ages(question: str) -> list[Age]:
    text = _NON_PATIENT_AGE_PATTERN.sub("for", question.lower())
    return [age for match in _AGE_PATTERN.finditer(text) if (age := _parse_age(match))]


def _parse_age(match: re.Match[str]) -> Age | None:
    unit = match["abbreviation"] or match["unit"] or "year"
    next_word = match["next_word"] or ""
    prefix = match["prefix"] or ""
    is_marked = bool(match["abbreviation"] or match["suffix"]) or prefix.startswith("age")
    is_marked |= bool(match["unit"]) and next_word in ("boy", "girl")
    is_duration = bool(prefix or _DURATION_WORD_PATTERN.fullmatch(next_word))
    if not is_marked and (is_duration or not match["unit"] or unit[0] in "wd"):
        return None
    years = _parse_number(match["number"]) * _YEARS_BY_UNIT_INITIAL[unit[0]]
    is_object_age = bool(match["unit"] and _OBJECT_PATTERN.fullmatch(next_word))
    return Age(years, is_marked and not is_object_age, next_word, match.start())


def _parse_number(number: str) -> float:
    if number[-1].isdigit():
        return float(number)
    return sum(VALUE_BY_WORD.get(word, 0) for word in re.split("[ -]", number))
