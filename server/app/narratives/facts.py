"""The facts that can be compared between notes and a narrative."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from typing import Literal

from app.vocabulary.vocabulary import load_vocabulary

FactKind = Literal["number", "medication", "placeholder", "finding", "route", "administration"]

PLACEHOLDER = re.compile(r"\[[A-Z]{2,10}_\d{1,4}\]")
# Also matches a placeholder that the model altered or made up, such as `[insert time]`.
_BRACKETED_TEXT = re.compile(r"\[[^\[\]\n]{1,40}\]|\b[A-Z]{2,10}_\d{1,4}\b")

# Stems of generic names, for medications that the vocabulary lacks.
_GENERIC_NAME = (
    r"[a-z]{2,20}(?:olol|opril|april|ipril|sartan|statin|dipine|azepam|azolam|cillin|mycin"
    r"|cycline|floxacin|prazole|conazole|oxetine|triptyline|triptan|gliflozin|gliptin|glutide"
    r"|thiazide|semide|xaban|parin|caine|curonium|setron|codone|morphone|barbital|[aio]sone)"
)
# Notes often name the device alone, as in `4L NC`.
_OXYGEN_DEVICES = ("nc", "nasal cannula", "nrb", "non-rebreather", "nonrebreather")
# `O2` is oxygen in `O2 via NC`, but a reading in `O2 sat`.
_NOT_A_READING = r"(?! (?:sat|saturation|level)s?\b)"


@dataclass(frozen=True)
class Fact:
    kind: FactKind
    # Independent of spelling: `14:32` and `1432` have one key, as do `Narcan` and `naloxone`.
    key: str
    start: int
    end: int


def find_placeholders(text: str) -> Iterator[Fact]:
    for match in _BRACKETED_TEXT.finditer(text):
        yield Fact("placeholder", match[0], *match.span())


@cache
def _load_generic_names() -> dict[str, str]:
    return {
        spelling: medication.name
        for medication in load_vocabulary().medications
        for spelling in (medication.name, *medication.brands, *medication.abbreviations)
    } | dict.fromkeys(_OXYGEN_DEVICES, "oxygen")


@cache
def _compile_medication_pattern() -> re.Pattern[str]:
    spellings = "|".join(map(re.escape, sorted(_load_generic_names(), key=len, reverse=True)))
    return re.compile(
        rf"(?<![a-z])(?=\w)(?:{spellings}|{_GENERIC_NAME})(?![a-z]){_NOT_A_READING}", re.IGNORECASE
    )


def find_medications(text: str) -> Iterator[Fact]:
    for match in _compile_medication_pattern().finditer(text):
        spelling = match[0].lower()
        generic_name = _load_generic_names().get(spelling, spelling)
        # A combination such as `ipratropium-albuterol` counts as each of its ingredients.
        for ingredient in generic_name.split("-"):
            yield Fact("medication", ingredient, *match.span())
