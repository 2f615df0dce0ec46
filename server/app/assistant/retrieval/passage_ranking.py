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
    SectionRole.ASSESSMENT: 0.55,
    SectionRole.BACKGROUND: 0.6,
    SectionRole.OTHER: 0.8,
}
_BASE_SCORE = 1.0
_SATURATION = 0.5
# Every passage of a protocol is about the terms of its title.
_TITLE_TERM_WEIGHT = 0.2
# A question that reports vital signs asks for the treatment, not for a list of the same signs.
_PRESENTATION_TERM_WEIGHT = 0.25
_INFERRED_TERM_FACTOR = 0.4
_GENERIC_TERM_WEIGHT = 0.15
_GENERIC_HEADING_WEIGHT = 0.6
_MEDICATION_DOSE_FACTOR = 3.0
_ANY_DOSE_FACTOR = 2.0
_UNASKED_DOSE_WEIGHT = 0.4
_CONTRAINDICATIONS_FACTOR = 1.5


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
    scores *= [_get_role_factor(passage, question) for passage in passages]
    scores *= [_get_population_factor(passage, question) for passage in passages]
    best_by_anchor: dict[str, RankedPassage] = {}
    for position in np.argsort(-scores, kind="stable"):
        passage = passages[position]
        if scores[position] > 0 and passage.body_md.strip():
            ranked = RankedPassage(passage, scores[position])
            best_by_anchor.setdefault(passage.section.anchor, ranked)
    return list(best_by_anchor.values())


def _score_terms(index: ProtocolIndex, question: Question, document_index: int) -> Vector:
    document = index.documents[document_index]

    def score_term(term: str) -> Vector:
        counts = index.get_passage_counts(term, document_index)
        saturated_counts: Vector = counts * (1 + _SATURATION) / (counts + _SATURATION)
        return saturated_counts

    scores: Vector = np.full(len(document.passages), _BASE_SCORE)
    for term, weight in question.weight_by_term.items():
        if term in document.title_weights:
            weight *= _TITLE_TERM_WEIGHT
        elif question.has_abnormal_vital_signs and term not in question.medication_terms:
            weight *= _PRESENTATION_TERM_WEIGHT
        scores += weight * score_term(HEADING_PREFIX + term)
        is_inferred = term in question.inferred_conditions and term not in question.topic_terms
        scores += weight * score_term(term) * (_INFERRED_TERM_FACTOR if is_inferred else 1.0)
    for term in question.generic_terms:
        scores += _GENERIC_TERM_WEIGHT * score_term(term)
        scores += _GENERIC_HEADING_WEIGHT * score_term(HEADING_PREFIX + term)
    if not question.asks_for_dose:
        return scores + _UNASKED_DOSE_WEIGHT * score_term(ANY_DOSE_TERM)
    for term in question.medication_terms:
        if (has_dose := score_term(DOSE_PREFIX + term) > 0).any():
            return np.where(has_dose, scores * _MEDICATION_DOSE_FACTOR, scores)
    return np.where(score_term(ANY_DOSE_TERM) > 0, scores * _ANY_DOSE_FACTOR, scores)


def _get_role_factor(passage: Passage, question: Question) -> float:
    if question.asks_for_contraindications and passage.role is SectionRole.CONTRAINDICATIONS:
        return _CONTRAINDICATIONS_FACTOR
    return _FACTOR_BY_ROLE[passage.role]


def _get_population_factor(passage: Passage, question: Question) -> float:
    """A dose for the other population scores 0, so it is neither quoted nor sent to the model."""
    other_population_factor = 0.0 if question.asks_for_dose else 0.2
    if question.population is Population.PEDIATRIC and not passage.covers_children:
        return other_population_factor if passage.population is Population.ADULT else 0.6
    if (
        question.population is not Population.PEDIATRIC
        and passage.population is Population.PEDIATRIC
    ):
        return 0.4 if question.population is None else other_population_factor
    return 1.0
