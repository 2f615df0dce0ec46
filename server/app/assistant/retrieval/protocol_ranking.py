"""Ranks protocols: BM25 over the body, with weight for the title, doses and population."""

from dataclasses import dataclass

import numpy as np

from app.assistant.retrieval.documents import DOSE_PREFIX, HEADING_PREFIX, Document
from app.assistant.retrieval.index import ProtocolIndex
from app.assistant.retrieval.population import Population
from app.assistant.retrieval.postings import Vector
from app.assistant.retrieval.question import Question
from app.assistant.retrieval.terms import is_medication

_CANDIDATE_COUNT = 20
_BODY_SATURATION = 1.5
_TITLE_WEIGHT = 1.0
_HEADING_WEIGHT = 0.25
_PROXIMITY_WEIGHT = 0.5
_DOSE_WEIGHT = 0.5
_SUPERSEDED_FACTOR = 0.5
_TITLE_COVERAGE_WEIGHT = 0.6
# A title term that many bodies mention, such as `shock`, still identifies its protocol.
_MIN_TITLE_RARITY = 0.55


@dataclass(frozen=True)
class RankedProtocol:
    document_index: int
    score: float


def rank_protocols(index: ProtocolIndex, question: Question) -> list[RankedProtocol]:
    scores = _score_terms(index, question)
    candidates = [
        RankedProtocol(
            position, scores[position] * _get_factor(index.documents[position], question)
        )
        for position in np.argsort(-scores, kind="stable")[:_CANDIDATE_COUNT].tolist()
        if scores[position] > 0
    ]
    return sorted(candidates, key=lambda candidate: -candidate.score)


def _score_terms(index: ProtocolIndex, question: Question) -> Vector:
    scores = np.zeros(len(index.documents))
    passage_scores = np.zeros(index.passage_count)
    for term, weight in question.weight_by_term.items():
        if not index.has_term(term):
            continue
        if _is_superseded(index, question, term):
            weight *= _SUPERSEDED_FACTOR
        rarity = index.compute_rarity(term)
        mentions = index.count_mentions(term)
        body_scores = mentions / (mentions + _BODY_SATURATION * index.length_norms)
        title_scores = index.get_title_weights(term)
        in_heading = index.count_mentions(HEADING_PREFIX + term) > 0
        scores += weight * rarity * np.maximum(body_scores, title_scores)
        scores += weight * rarity * _HEADING_WEIGHT * in_heading
        scores += weight * max(rarity, _MIN_TITLE_RARITY) * _TITLE_WEIGHT * title_scores
        row_indexes, counts = index.passage_postings.get_entries(term)
        passage_scores[row_indexes] += weight * rarity * np.minimum(counts, 1)
    for term in question.medication_terms if question.asks_for_dose else []:
        scores += _DOSE_WEIGHT * (index.count_mentions(DOSE_PREFIX + term) > 0)
    return scores + _PROXIMITY_WEIGHT * index.find_maximums(passage_scores)


def _is_superseded(index: ProtocolIndex, question: Question, term: str) -> bool:
    """`sepsis` suggests `shock`, which matters less when a protocol is titled `Sepsis`."""
    inferred = question.inferred_conditions.get(term)
    return (
        inferred is not None
        and term not in question.topic_terms
        and all(
            not is_medication(source_term) and index.get_title_weights(source_term).max() == 1
            for source_term in inferred.source_terms
        )
    )


def _get_factor(document: Document, question: Question) -> float:
    title_factor = 1 + _TITLE_COVERAGE_WEIGHT * _measure_title_coverage(document, question)
    return title_factor * _get_population_factor(document.population, question.population)


def _measure_title_coverage(document: Document, question: Question) -> float:
    """Favors `Cardiac Arrest` over `Traumatic Cardiac Arrest` unless trauma is asked about."""
    coverages = [
        sum(min(question.weight_by_term.get(term, 0.0), 1.0) for term in segment) / len(segment)
        for segment in document.title_segments
    ]
    return (max(coverages) + coverages[0]) / 2 if coverages else 0.0


def _get_population_factor(population: Population | None, asked: Population | None) -> float:
    if population is None:
        return 1.0
    if asked is None:
        return 0.85 if population is Population.PEDIATRIC else 1.0
    return 1.15 if population is asked else 0.5
