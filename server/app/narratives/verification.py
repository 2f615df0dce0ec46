"""Compares a model's narrative with the notes, in both directions."""

import re

from app.narratives.facts import Fact, find_medications, find_placeholders
from app.narratives.findings import find_findings
from app.narratives.formats import EMPTY_SECTION_TEXT, NarrativeFormat
from app.narratives.medication_details import find_medication_details
from app.narratives.medication_status import find_medication_statuses
from app.narratives.numbers import find_numbers, is_gauge
from app.narratives.schemas import VerifiedNarrative, WithheldSentence
from app.narratives.sections import split_reply

_CLAUSE_BOUNDARY = re.compile(r"[,;.]\s|\n")
_MAX_QUOTED_WORD_COUNT = 8
_CONTEXT_LENGTH = 120


def _find_values(text: str) -> list[Fact]:
    facts = [*find_placeholders(text), *find_medications(text), *find_numbers(text)]
    return sorted(facts, key=lambda fact: fact.start)


def _collect_keys(facts: list[Fact]) -> set[str]:
    """A dose or a blood pressure also supports each of its numbers alone."""
    keys = {fact.key for fact in facts}
    for fact in facts:
        if fact.kind == "number":
            keys.update(re.split("[ /]", fact.key))
    return keys


def _is_stated(fact: Fact, keys: set[str]) -> bool:
    return fact.key in keys or (is_gauge(fact) and fact.key.removesuffix(" g") in keys)


def _find_unsupported_terms(sentence: str, note_keys: set[str]) -> list[str]:
    facts = [*_find_values(sentence), *find_findings(sentence)]
    unsupported = [fact for fact in facts if not _is_stated(fact, note_keys)]
    if not unsupported:
        # Every term is in the notes, but the sentence can still combine them differently.
        facts = [*find_medication_details(sentence), *find_medication_statuses(sentence)]
        unsupported = [fact for fact in facts if fact.key not in note_keys]
    return list(dict.fromkeys(sentence[fact.start : fact.end] for fact in unsupported))


def _quote_clause(notes: str, fact: Fact) -> str:
    """Returns the fact with the words around it, since `88` alone tells the user little."""
    text_before = notes[max(0, fact.start - _CONTEXT_LENGTH) : fact.start]
    text_after = notes[fact.end : fact.end + _CONTEXT_LENGTH]
    before = _CLAUSE_BOUNDARY.split(text_before)[-1].split(" ")
    after = _CLAUSE_BOUNDARY.split(text_after)[0].split(" ")
    if len(before) + len(after) > _MAX_QUOTED_WORD_COUNT:
        before, after = before[-2:], after[:2]
    return (" ".join(before) + notes[fact.start : fact.end] + " ".join(after)).strip().rstrip(".")


def verify_narrative(
    notes: str, reply: str, narrative_format: NarrativeFormat
) -> VerifiedNarrative:
    note_values = _find_values(notes)
    # Notes record a treatment without a verb, as in `epi 1 mg x3`.
    statuses = find_medication_statuses(notes, default_status="given")
    note_keys = _collect_keys(
        [*note_values, *find_findings(notes), *find_medication_details(notes), *statuses]
    )
    withheld_sentences: list[WithheldSentence] = []

    def filter_line(sentences: list[str], heading: str | None) -> str:
        kept_sentences = []
        for sentence in sentences:
            if terms := _find_unsupported_terms(sentence, note_keys):
                withheld_sentences.append(
                    WithheldSentence(text=sentence, heading=heading, unsupported_terms=terms)
                )
            else:
                kept_sentences.append(sentence)
        return " ".join(kept_sentences)

    blocks = []
    for section in split_reply(reply, narrative_format):
        lines = [filter_line(sentences, section.heading) for sentences in section.lines]
        body = "\n".join(filter(None, lines))
        if section.heading:
            blocks.append(f"{section.heading}:\n{body or EMPTY_SECTION_TEXT}")
        elif body:
            blocks.append(body)
    narrative = "\n\n".join(blocks)

    narrative_keys = _collect_keys(_find_values(narrative))
    omitted_values = [
        _quote_clause(notes, fact) for fact in note_values if not _is_stated(fact, narrative_keys)
    ]
    return VerifiedNarrative(
        narrative=narrative,
        withheld_sentences=withheld_sentences,
        omitted_values=list(dict.fromkeys(omitted_values)),
    )
