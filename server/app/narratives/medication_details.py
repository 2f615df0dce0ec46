"""Attributes each dose and route to its medication, so that `morphine 4 mg` is one fact."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field, replace

from app.narratives.facts import Fact, FactKind, find_medications
from app.narratives.medication_routes import find_routes
from app.narratives.numbers import find_numbers, is_dose

_CLAUSE_BOUNDARY = re.compile(
    r"[,.](?!\d)|(?<=[a-z]),|(?<=[a-z]{2})\.|[;\n+&]|\bin(?= \d)"
    r"|\b(?:(?<!hundred )and|then|with|but|plus|before|after|followed by)\b",
    re.IGNORECASE,
)
_FILLER_TEXT = re.compile(
    r"(?:[\W\d]|\b(?:a|at|by|via|the|of|was|were|is|dose|total|gave|given|administered|received"
    r"|slow|push|route)\b)*",
    re.IGNORECASE,
)
_REPETITION = re.compile(
    r"\b(?:repeat\w*|another|additional|more|again|second|2nd|third)\b", re.IGNORECASE
)


@dataclass
class _Mention:
    """One medication name in the text, with the doses and routes attributed to it."""

    # A combination product has several.
    ingredients: list[Fact]
    details: list[Fact] = field(default_factory=list)

    @property
    def start(self) -> int:
        return self.ingredients[0].start

    @property
    def end(self) -> int:
        return self.ingredients[0].end

    def has_detail(self, kind: FactKind) -> bool:
        return any(detail.kind == kind for detail in self.details)


def _split_clauses(text: str) -> Iterator[tuple[int, int]]:
    start = 0
    for boundary in _CLAUSE_BOUNDARY.finditer(text):
        yield start, boundary.start()
        start = boundary.end()
    yield start, len(text)


def _parse_clause(text: str, start: int, end: int) -> tuple[list[_Mention], list[Fact]]:
    """Returns the mentions and the details in `text[start:end]`, with offsets into `text`."""
    clause = text[start:end]
    facts = [*find_medications(clause), *filter(is_dose, find_numbers(clause))]
    facts += find_routes(clause)
    mentions: dict[int, _Mention] = {}
    details = []
    for clause_fact in sorted(facts, key=lambda fact: fact.start):
        fact = replace(clause_fact, start=clause_fact.start + start, end=clause_fact.end + start)
        if fact.kind == "medication":
            mentions.setdefault(fact.start, _Mention([])).ingredients.append(fact)
        else:
            details.append(fact)
    return list(mentions.values()), details


def _choose_mention(text: str, detail: Fact, previous: _Mention, following: _Mention) -> _Mention:
    """Resolves a `detail` between two names, as in `morphine 4 mg zofran 8 mg`."""
    is_taken = previous.has_detail(detail.kind)
    is_prefix = text[detail.end : following.start].strip().lower() == "of"
    # In `2 mg versed 4 mg IV morphine`, the route belongs with the dose before it.
    return following if is_taken or is_prefix or following.details else previous


def _attribute_details(text: str, mentions: list[_Mention], details: list[Fact]) -> None:
    index = 0
    for detail in details:
        while index + 1 < len(mentions) and mentions[index + 1].start <= detail.start:
            index += 1
        mention = mentions[index]
        if mention.end <= detail.start and index + 1 < len(mentions):
            mention = _choose_mention(text, detail, mention, mentions[index + 1])
        mention.details.append(detail)


def _continues_mention(
    text: str, start: int, end: int, details: list[Fact], mention: _Mention
) -> bool:
    """Returns whether a clause that names no medication is about `mention`: `repeated 2 mg`."""
    has_filler_prefix = _FILLER_TEXT.fullmatch(text, start, details[0].start) is not None
    if any(detail.kind == "number" for detail in details):
        return has_filler_prefix or _REPETITION.search(text, start, end) is not None
    has_filler_suffix = _FILLER_TEXT.fullmatch(text, details[-1].end, end) is not None
    return has_filler_prefix and has_filler_suffix and not mention.has_detail("route")


def find_medication_details(text: str) -> Iterator[Fact]:
    """Each fact spans a medication and one of its doses or routes."""
    mentions: list[_Mention] = []
    for start, end in _split_clauses(text):
        clause_mentions, details = _parse_clause(text, start, end)
        if clause_mentions:
            _attribute_details(text, clause_mentions, details)
            mentions += clause_mentions
        elif mentions and details and _continues_mention(text, start, end, details, mentions[-1]):
            mentions[-1].details += details
    for mention in mentions:
        for detail in mention.details:
            span = min(mention.start, detail.start), max(mention.end, detail.end)
            for ingredient in mention.ingredients:
                yield Fact("administration", f"{ingredient.key}: {detail.key}", *span)
