"""Decides whether a protocol answers a question, or merely shares a word with it."""

import math

import numpy as np

from app.assistant.retrieval.documents import DOSE_PREFIX, HEADING_PREFIX
from app.assistant.retrieval.index import ProtocolIndex
from app.assistant.retrieval.question import Question
from app.assistant.retrieval.related_conditions import (
    InferredCondition,
    get_diagnosis_terms,
)
from app.assistant.retrieval.section_roles import CARE_ROLES
from app.assistant.retrieval.terms import is_medication

_MIN_SUBJECT_WEIGHT = 0.5
_MIN_INFERRED_RARITY = 0.4
# More than one ordinary mention.
_MIN_DISCUSSED_MENTIONS = 1.5
_MIN_DISCUSSED_COVERAGE = 0.15
_MIN_MENTIONED_COVERAGE = 0.5
_MIN_ORDINARY_COVERAGE = 0.75


def is_relevant(index: ProtocolIndex, question: Question, document_index: int) -> bool:
    """True when the title names a clinical subject of the question, or one passage covers it."""
    subject_terms = [
        term
        for term, weight in question.weight_by_term.items()
        if weight >= _MIN_SUBJECT_WEIGHT and term in question.clinical_terms
    ]
    if _is_named_by_title(index, question, document_index, subject_terms):
        return True
    medications = list(filter(is_medication, question.weight_by_term))
    if question.medication_terms and not any(
        index.get_passage_counts(term, document_index).any() for term in medications
    ):
        return False
    required_coverage = _get_required_coverage(index, question, document_index, subject_terms)
    return measure_coverage(index, question, document_index) >= required_coverage


def measure_coverage(index: ProtocolIndex, question: Question, document_index: int) -> float:
    """Returns the share of the topic terms, weighted by rarity, that the best passage has."""
    document = index.documents[document_index]
    covered_weights = np.zeros(len(document.passages))
    total_weight = 0.0
    for term in question.topic_terms:
        conditions = [
            condition
            for condition, inferred in question.inferred_conditions.items()
            if term in inferred.source_terms and _is_specific(index, question, condition)
        ]
        counts = np.zeros(len(document.passages))
        for alternative in (term, *conditions):
            counts += index.get_passage_counts(alternative, document_index)
            counts += document.title_weights.get(alternative, 0.0)
        weight = index.compute_rarity(term) * question.weight_by_term[term]
        covered_weights += weight * (counts > 0)
        total_weight += weight
    return float(covered_weights.max() / total_weight) if total_weight else 0.0


def _is_named_by_title(
    index: ProtocolIndex, question: Question, document_index: int, subject_terms: list[str]
) -> bool:
    title_weights = index.documents[document_index].title_weights
    title_terms = {term for term, weight in title_weights.items() if weight == 1}
    return (
        not title_terms.isdisjoint(subject_terms)
        or (bool(question.topic_terms) and title_terms.issuperset(question.topic_terms))
        or any(
            condition in title_terms and _mentions_source(index, inferred, document_index)
            for condition, inferred in question.inferred_conditions.items()
        )
    )


def _get_required_coverage(
    index: ProtocolIndex, question: Question, document_index: int, subject_terms: list[str]
) -> float:
    """The more a protocol says about a subject, the less of the other words it needs."""
    subject_terms = [
        term
        for term in subject_terms
        if term in question.topic_terms or _is_specific(index, question, term)
    ]
    diagnoses = get_diagnosis_terms().intersection(subject_terms)
    if any(_is_treated(index, question, term, document_index) for term in diagnoses):
        return _MIN_DISCUSSED_COVERAGE
    if index.documents[document_index].title_weights.keys() & question.topic_terms:
        return _MIN_MENTIONED_COVERAGE if len(question.topic_terms) > 1 else math.inf
    # Otherwise `epi for anaphylaxis` would be answered with the dose for cardiac arrest.
    if not diagnoses.isdisjoint(question.topic_terms):
        return math.inf
    other_subjects = set(subject_terms) - diagnoses
    if any(_is_discussed(index, term, document_index) for term in other_subjects):
        return _MIN_ORDINARY_COVERAGE if diagnoses else _MIN_DISCUSSED_COVERAGE
    if any(index.count_mentions(term)[document_index] >= 1 for term in other_subjects):
        return _MIN_ORDINARY_COVERAGE if diagnoses else _MIN_MENTIONED_COVERAGE
    # One ordinary word is a subject only as a heading.
    is_subject = _is_discussed if len(question.topic_terms) > 1 else _is_heading
    if any(is_subject(index, term, document_index) for term in question.topic_terms):
        return _MIN_ORDINARY_COVERAGE
    return math.inf


def _mentions_source(
    index: ProtocolIndex, inferred: InferredCondition, document_index: int
) -> bool:
    """Confirms a weak inference. A medication confirms none, since many protocols share it."""
    return all(
        not is_medication(term) and index.get_passage_counts(term, document_index).any()
        for term in inferred.source_terms
    )


def _is_treated(
    index: ProtocolIndex, question: Question, diagnosis: str, document_index: int
) -> bool:
    """A diagnosis in a list of causes or criteria, or in one cross-reference, is not treated."""
    if _is_heading(index, diagnosis, document_index):
        return True
    is_care = [passage.role in CARE_ROLES for passage in index.documents[document_index].passages]
    counts = index.get_passage_counts(diagnosis, document_index) * is_care
    if not question.medication_terms:
        return bool(counts.sum() >= _MIN_DISCUSSED_MENTIONS)
    return any(
        (counts * index.get_passage_counts(term, document_index)).any()
        for term in filter(is_medication, question.weight_by_term)
    )


def _is_specific(index: ProtocolIndex, question: Question, inferred_term: str) -> bool:
    """An inferred term that many protocols mention, such as `airway`, identifies none of them."""
    return (
        question.weight_by_term[inferred_term] >= _MIN_SUBJECT_WEIGHT
        and index.compute_rarity(inferred_term) >= _MIN_INFERRED_RARITY
    )


def _is_heading(index: ProtocolIndex, term: str, document_index: int) -> bool:
    return bool(index.get_passage_counts(HEADING_PREFIX + term, document_index).any())


def _is_discussed(index: ProtocolIndex, term: str, document_index: int) -> bool:
    return bool(
        index.documents[document_index].title_weights.get(term) == 1
        or index.count_mentions(term)[document_index] >= _MIN_DISCUSSED_MENTIONS
        or _is_heading(index, term, document_index)
        or index.get_passage_counts(DOSE_PREFIX + term, document_index).any()
    )
