"""Finds whether a text says that a medication was given or withheld."""

import re
from collections.abc import Iterator

from app.narratives.facts import Fact, find_medications

_CONTEXT_LENGTH = 80
_LIST_SEPARATOR = re.compile(r" ?(?:/|&|and|n?or)? ?", re.IGNORECASE)
# The words that can stand between a medication and its verb, as in `aspirin 324 mg PO was held`.
_GAP = (
    r"(?:[ :()/-]|\d|\.(?=\d)|(?<![a-z])(?:mc?g|g|ml|kg|iv|io|im|in|po|sl|a|the|any|of|doses?"
    r"|was|were|is|has|had|been|be|also|then)\b)*"
)
_GIVEN = r"(?:give|gave|given|administer(?:ed)?|received?|pushed|infused|(?:treat|medicat)ed with)"
_WITHHELD = r"(?:withheld|held|refused|declined|deferred)"


def _compile_prefix(pattern: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{pattern})\b{_GAP}\Z", re.IGNORECASE)


def _compile_suffix(pattern: str) -> re.Pattern[str]:
    return re.compile(rf"{_GAP}(?:{pattern})\b", re.IGNORECASE)


# The first status with a matching prefix or suffix applies.
_STATUS_PATTERNS = {
    "withheld": (
        _compile_prefix(rf"no|neither|without|{_WITHHELD}|(?:not|never|\w+n't|unable to) {_GIVEN}"),
        _compile_suffix(
            rf"(?:(?:offered|considered),? (?:but |and )?(?:was |pt |patient )?)?"
            rf"(?:{_WITHHELD}(?! transport)|contraindicated|not (?:indicated|available)"
            rf"|(?:not|never|wasn't|could not be) {_GIVEN})"
            r"|, (?:withheld|contraindicated|not given)(?! (?!due|because|per)\w)"
        ),
    ),
    "given": (_compile_prefix(_GIVEN), _compile_suffix(_GIVEN)),
    "history": (
        _compile_prefix(r"allerg(?:y|ies|ic)(?: to)?|takes|prescribed|denies|home meds"),
        _compile_suffix("allergy"),
    ),
}


def _group_medications(text: str) -> list[list[Fact]]:
    """Medications in a list share a status, as in `aspirin and nitro withheld`."""
    groups: list[list[Fact]] = []
    for fact in find_medications(text):
        if groups and _LIST_SEPARATOR.fullmatch(text[groups[-1][-1].end : fact.start]):
            groups[-1].append(fact)
        else:
            groups.append([fact])
    return groups


def _find_status(text: str, start: int, end: int) -> tuple[str | None, int, int]:
    """Returns the status of the medications in `text[start:end]` and the span that states it."""
    for status, (prefix, suffix) in _STATUS_PATTERNS.items():
        if match := prefix.search(text, max(0, start - _CONTEXT_LENGTH), start):
            return status, match.start(), end
        if match := suffix.match(text, end, end + _CONTEXT_LENGTH):
            return status, start, match.end()
    return None, start, end


def find_medication_statuses(text: str, *, default_status: str | None = None) -> Iterator[Fact]:
    """`default_status` applies to a medication for which `text` states none."""
    for group in _group_medications(text):
        stated_status, start, end = _find_status(text, group[0].start, group[-1].end)
        status = stated_status or default_status
        if status in ("given", "withheld"):
            for medication in group:
                yield Fact("administration", f"{medication.key}: {status}", start, end)
