"""Ranks the passages of one protocol."""

from dataclasses import dataclass

import numpy as np

from app.assistant.retrieval.documents import ANY_DOSE_TERM, DOSE_PREFIX, HEADING_PREFIX, Passage
from app.assistant.retrieval.index import ProtocolIndex
from app.assistant.retrieval.population import Population
from app.assistant.retrieval.postings import Vector
from app.assistant.retrieval.question import Question
from app.assistant.retrieval.section_roles import SectionRole

# A question that only names the protocol is answered by its treatment.
_FACTOR_BY_ROLE = {
    SectionRole.PERIPHERAL: 0.3,
    SectionRole.CONTRAINDICATIONS: 0.7,
    SectionRole.SCOPE: 0.55,
    SectionRole.TREATMENT: 1.0,
    SectionRole.BACKGROUND: 0.6,
    SectionRole.OTHER: 0.8,
}
_BASE_SCORE = 0.5
_SATURATION = 0.5
# Every passage of a protocol is about the terms of its title.
_TITLE_TERM_WEIGHT = 0.2
_GENERIC_TERM_WEIGHT = 0.15
_GENERIC_HEADING_WEIGHT = 0.6
_MEDICATION_DOSE_WEIGHT = 1.5
_ANY_DOSE_WEIGHT = 0.5
_UNASKED_DOSE_WEIGHT = 0.1
_POPULATION_MENTION_WEIGHT = 0.3
_POPULATION_TERMS = {
    Population.ADULT: ["adult"],
    Population.PEDIATRIC: ["pediatr", "infant", "newborn"],
}


@dataclass(frozen=True)
class RankedPassage:
    passage: Passage
    score: float


def rank_passages(
    index: ProtocolIndex, question: Question, document_index: int
) -> list[RankedPassage]:
    """Returns the best passage of each section, best first. Ties keep the protocol's order."""
    passages = index.documents[document_index].passages
    scores = _score_terms(index, question, document_index)
    scores *= [_get_factor(passage, question) for passage in passages]
    best_by_anchor: dict[str, RankedPassage] = {}
    for position in np.argsort(-scores, kind="stable"):
        passage = passages[position]
        best_by_anchor.setdefault(passage.section.anchor, RankedPassage(passage, scores[position]))
    return list(best_by_anchor.values())


def _score_terms(index: ProtocolIndex, question: Question, document_index: int) -> Vector:
    passage_range = index.get_passage_range(document_index)

    def score_term(term: str) -> Vector:
        counts = index.passage_postings.get_counts(term)[passage_range]
        return counts * (1 + _SATURATION) / (counts + _SATURATION)

    scores = np.full(len(index.documents[document_index].passages), _BASE_SCORE)
    for term, weight in question.weight_by_term.items():
        if index.title_postings.get_counts(term)[document_index]:
            weight *= _TITLE_TERM_WEIGHT
        scores += weight * (score_term(term) + score_term(HEADING_PREFIX + term))
    for term in question.generic_terms:
        scores += _GENERIC_TERM_WEIGHT * score_term(term)
        scores += _GENERIC_HEADING_WEIGHT * score_term(HEADING_PREFIX + term)
    if question.population:
        mentions = [score_term(term) for term in _POPULATION_TERMS[question.population]]
        scores += _POPULATION_MENTION_WEIGHT * np.max(mentions, axis=0)
    if not question.asks_for_dose:
        return scores + _UNASKED_DOSE_WEIGHT * score_term(ANY_DOSE_TERM)
    for term in question.medication_terms:
        scores += _MEDICATION_DOSE_WEIGHT * score_term(DOSE_PREFIX + term)
    return scores + _ANY_DOSE_WEIGHT * score_term(ANY_DOSE_TERM)


def _get_factor(passage: Passage, question: Question) -> float:
    if not passage.body_md.strip():
        return 0.0
    is_asked_role = (
        question.asks_for_contraindications and passage.role is SectionRole.CONTRAINDICATIONS
    )
    role_factor = 1.5 if is_asked_role else _FACTOR_BY_ROLE[passage.role]
    if passage.population is None or passage.population is question.population:
        return role_factor
    if question.population is None:
        return role_factor * (0.7 if passage.population is Population.PEDIATRIC else 1.0)
    return role_factor * 0.1
