"""Analyzes one protocol: its passages, and the terms of each passage and of its title."""

import re
from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from app.assistant.retrieval.population import Population, find_named_population, refers_to_children
from app.assistant.retrieval.postings import PostingBlock, create_block
from app.assistant.retrieval.section_roles import CARE_ROLES, SectionRole, classify_heading
from app.assistant.retrieval.spelling import correct_word
from app.assistant.retrieval.terms import convert_words, extract_terms, is_medication, split_words
from app.assistant.retrieval.word_classes import STOP_TERMS, is_number, is_topic_term
from app.protocols.section_parts import Part, split_parts
from app.protocols.sections import DEFAULT_HEADING, HEADING_SEPARATOR, Section, split_sections

# Prefixes of the terms that record where a word occurs. No word contains a colon.
HEADING_PREFIX = "heading:"
DOSE_PREFIX = "dose:"
ANY_DOSE_TERM = "dose:"

_MAX_PASSAGE_LENGTH = 900
_PHRASE_WORD_COUNT = 0.5
_TITLE_PHRASE_WORD_WEIGHT = 0.6
# How many terms before and after an amount can name its medication.
_DOSE_WINDOW = (8, 4)
_DOSE_UNITS = frozenset(extract_terms("mg mcg μg g gm gram ml cc meq unit puff"))
_JOINED_DOSE_PATTERN = re.compile(rf"\d+({'|'.join(sorted(_DOSE_UNITS))})")
# The start of a line such as `- Carbon monoxide: give oxygen`, which acts as a heading.
_LEAD_IN_PATTERN = re.compile(r"^[ \t]{0,12}([^:\n]{3,60}):(?!\d)", re.MULTILINE)
_LEADING_HEADINGS_PATTERN = re.compile(r"\A(\s*#{1,6}[ \t].*)+")


@dataclass(frozen=True)
class ProtocolSource:
    id: UUID
    category: str
    title: str
    body_md: str
    version: int = 1


@dataclass(frozen=True)
class Passage:
    """A quotable run of whole steps within a section."""

    protocol: ProtocolSource
    section: Section
    heading: str
    body_md: str
    role: SectionRole
    # The only population that the passage is for, according to its headings or its protocol.
    population: Population | None
    covers_children: bool


@dataclass(frozen=True)
class Document:
    protocol: ProtocolSource
    population: Population | None
    passages: list[Passage]
    passage_block: PostingBlock
    title_block: PostingBlock
    # 1 for a whole term of the title, and less for a word within one of its phrases.
    title_weights: dict[str, float]
    # The topic terms of each alternative name in the title, as in `Nausea / Vomiting`.
    title_segments: list[frozenset[str]]


def analyze_protocol(protocol: ProtocolSource) -> Document:
    population = find_named_population(protocol.title) or find_named_population(
        f"{protocol.title} {protocol.category}"
    )
    passages = [
        _create_passage(protocol, population, section, part)
        for section in split_sections(protocol.body_md)
        for part in split_parts(section.body_md, _MAX_PASSAGE_LENGTH)
    ]
    segments = [
        convert_words([correct_word(word) for word in split_words(segment)])
        for segment in re.split(r"[/(),:&—]| or | and ", protocol.title)
    ]
    title_terms = [term for segment in segments for term in segment]
    title_weights = {
        term: 1.0 if term in title_terms else _TITLE_PHRASE_WORD_WEIGHT
        for term in _count_terms([*title_terms, *extract_terms(protocol.title)])
    }
    title_medications = list(filter(is_medication, title_terms))
    return Document(
        protocol=protocol,
        population=population,
        passages=passages,
        passage_block=create_block(
            [_count_passage_terms(passage, title_medications) for passage in passages]
        ),
        title_block=create_block([title_weights]),
        title_weights=title_weights,
        title_segments=[
            terms for segment in segments if (terms := frozenset(filter(is_topic_term, segment)))
        ],
    )


def _create_passage(
    protocol: ProtocolSource, protocol_population: Population | None, section: Section, part: Part
) -> Passage:
    is_unnamed = section.heading == DEFAULT_HEADING and bool(part.labels)
    heading_path = [] if is_unnamed else section.heading.split(HEADING_SEPARATOR)
    heading_path += [label for label in part.labels if label not in section.heading]
    populations = filter(None, map(find_named_population, reversed(heading_path + part.labels)))
    population = next(populations, protocol_population)
    return Passage(
        protocol=protocol,
        section=section,
        heading=HEADING_SEPARATOR.join(heading_path),
        body_md=_LEADING_HEADINGS_PATTERN.sub("", part.text).strip("\r\n"),
        role=classify_heading(heading_path),
        population=population,
        covers_children=population is Population.PEDIATRIC or refers_to_children(part.text),
    )


def _count_terms(terms: list[str]) -> dict[str, float]:
    """The words of a phrase count too, so `pain in the chest` finds `chest pain`."""
    counts: dict[str, float] = dict(Counter(terms))
    for term, count in list(counts.items()):
        if " " in term:
            for word in term.split():
                counts[word] = counts.get(word, 0.0) + count * _PHRASE_WORD_COUNT
    return {term: count for term, count in counts.items() if term not in STOP_TERMS}


def _count_passage_terms(passage: Passage, title_medications: list[str]) -> dict[str, float]:
    terms = extract_terms(passage.body_md)
    heading_terms = extract_terms(passage.heading)
    counts = _count_terms(terms + heading_terms)
    lead_ins = _LEAD_IN_PATTERN.findall(passage.body_md) if passage.role in CARE_ROLES else []
    label_terms = heading_terms + extract_terms("\n".join(lead_ins))
    counts.update({HEADING_PREFIX + term: 1.0 for term in _count_terms(label_terms)})
    subject_medications = [*title_medications, *filter(is_medication, heading_terms)]
    dose_indexes = _find_dose_indexes(terms)
    last_medication = ""
    for index, term in enumerate(terms):
        if is_medication(term):
            last_medication = term
        elif index in dose_indexes:
            nearby_terms = terms[max(0, index - _DOSE_WINDOW[0]) : index + _DOSE_WINDOW[1]]
            medications = [last_medication, *filter(is_medication, nearby_terms)]
            counts[ANY_DOSE_TERM] = 1.0
            counts.update({DOSE_PREFIX + name: 1.0 for name in medications + subject_medications})
    return counts


def _find_dose_indexes(terms: list[str]) -> set[int]:
    """A glucose level in mg/dL is not a dose."""
    return {
        index
        for index, term in enumerate(terms)
        if (
            (term in _DOSE_UNITS and is_number(terms[index - 1]))
            or (term[0].isdigit() and _JOINED_DOSE_PATTERN.fullmatch(term))
        )
        and terms[index + 1 : index + 2] != ["dl"]
    }
