"""Selects the sections that answer a question."""

from dataclasses import dataclass
from uuid import UUID

from app.assistant.quantities import extract_quantities
from app.assistant.retrieval.documents import Passage
from app.assistant.retrieval.index import ProtocolIndex
from app.assistant.retrieval.passage_ranking import RankedPassage, rank_passages
from app.assistant.retrieval.population import Population
from app.assistant.retrieval.protocol_ranking import RankedProtocol, rank_protocols
from app.assistant.retrieval.question import Question, parse_question
from app.assistant.retrieval.relevance import is_relevant, measure_coverage
from app.assistant.retrieval.terms import extract_terms, load_lexicon

MAX_SECTION_COUNT = 5
_MAX_CANDIDATE_COUNT = 8
# Each further section of a protocol counts less, which leaves room for other protocols.
_REPEAT_FACTOR = 0.7
_MIN_RELATIVE_SCORE = 0.3
_MIN_PINNED_COVERAGE = 0.3


@dataclass(frozen=True)
class SearchResult:
    # One passage for each section, in citation order.
    passages: list[Passage]
    # The first passage, unless the pinned protocol has nothing on the question.
    best_passage: Passage
    # Generic names of the medications that the question names and `best_passage` does not.
    missing_medications: list[str]
    # The question is about a child, and `best_passage` is for adults or has no child's dose.
    lacks_pediatric_guidance: bool


def search_protocols(
    index: ProtocolIndex, question_text: str, pinned_protocol_id: UUID | None = None
) -> SearchResult | None:
    """Returns `None` when no protocol matches."""
    question = parse_question(question_text, index.has_term)
    protocols = [
        candidate
        for candidate in rank_protocols(index, question)[:_MAX_CANDIDATE_COUNT]
        if is_relevant(index, question, candidate.document_index)
    ]
    passages = _select_passages(index, question, protocols)
    pinned_index = (
        index.document_index_by_id.get(pinned_protocol_id) if pinned_protocol_id else None
    )
    pinned_passages = []
    if pinned_index is not None:
        pinned_passages = _select_passages(index, question, [RankedProtocol(pinned_index, 1.0)])
        if _is_answered_by_pinned(index, question, pinned_index):
            passages = [*pinned_passages[:3], *passages]
    if not passages:
        return None
    passage_by_section: dict[tuple[UUID, str], Passage] = {}
    for passage in (*pinned_passages[:1], *passages):
        passage_by_section.setdefault((passage.protocol.id, passage.section.anchor), passage)
    return SearchResult(
        passages=list(passage_by_section.values())[:MAX_SECTION_COUNT],
        best_passage=passages[0],
        missing_medications=_find_missing_medications(question, passages[0]),
        lacks_pediatric_guidance=question.population is Population.PEDIATRIC
        and (
            is_adult_guidance(passages[0])
            or (question.asks_for_dose and not passages[0].covers_children)
        ),
    )


def is_adult_guidance(passage: Passage) -> bool:
    """True when `passage` is labelled for adults, or has a dose and does not cover children."""
    return passage.population is Population.ADULT or (
        not passage.covers_children
        and any(quantity.is_dose for quantity in extract_quantities(passage.body_md))
    )


def _is_answered_by_pinned(index: ProtocolIndex, question: Question, pinned_index: int) -> bool:
    """A question without a topic, such as `what is the dose?`, is about the pinned protocol."""
    return (
        not question.topic_terms
        or is_relevant(index, question, pinned_index)
        or measure_coverage(index, question, pinned_index) >= _MIN_PINNED_COVERAGE
    )


def _select_passages(
    index: ProtocolIndex, question: Question, protocols: list[RankedProtocol]
) -> list[Passage]:
    candidates = []
    for protocol in protocols[:MAX_SECTION_COUNT]:
        ranked_passages = rank_passages(index, question, protocol.document_index)
        for position, ranked in enumerate(ranked_passages[:MAX_SECTION_COUNT]):
            relative_score = ranked.score / ranked_passages[0].score * _REPEAT_FACTOR**position
            candidates.append(RankedPassage(ranked.passage, protocol.score * relative_score))
    candidates.sort(key=lambda candidate: -candidate.score)
    return [
        candidate.passage
        for candidate in candidates
        if candidate.score >= candidates[0].score * _MIN_RELATIVE_SCORE
    ]


def _find_missing_medications(question: Question, passage: Passage) -> list[str]:
    if not question.medication_terms:
        return []
    terms = set(extract_terms(f"{passage.protocol.title}\n{passage.heading}\n{passage.body_md}"))
    name_by_term = load_lexicon().medication_name_by_term
    words = {word for term in terms for word in term.split()}
    return [
        name_by_term[term]
        for term in question.medication_terms
        if not words.issuperset(term.split())
    ]
