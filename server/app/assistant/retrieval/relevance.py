"""Decides whether a protocol answers a question, or merely shares a word with it."""

from app.assistant.retrieval.documents import DOSE_PREFIX, HEADING_PREFIX
from app.assistant.retrieval.index import ProtocolIndex
from app.assistant.retrieval.question import Question
from app.assistant.retrieval.related_conditions import get_clinical_terms, get_condition_terms
from app.assistant.retrieval.terms import is_medication

_MIN_SUBJECT_WEIGHT = 0.5
_MIN_INFERRED_RARITY = 0.4
# More than one ordinary mention.
_MIN_DISCUSSED_MENTIONS = 1.5
_MIN_DISCUSSED_COVERAGE = 0.3
_MIN_MENTIONED_COVERAGE = 0.5
_MIN_ORDINARY_COVERAGE = 0.75


def is_relevant(index: ProtocolIndex, question: Question, document_index: int) -> bool:
    """True when the title names a clinical subject of the question, or one passage covers it."""
    subject_terms = [
        term
        for term, weight in question.weight_by_term.items()
        if weight >= _MIN_SUBJECT_WEIGHT and term in get_clinical_terms()
    ]
    if any(index.title_postings.get_counts(term)[document_index] == 1 for term in subject_terms):
        return True
    if _asks_only_for_absent_medications(index, question, document_index):
        return False
    subject_terms = [
        term
        for term in subject_terms
        if term in question.topic_terms or _is_specific(index, question, term)
    ]
    coverage = measure_coverage(index, question, document_index)
    if any(_is_discussed(index, term, document_index) for term in subject_terms):
        return coverage >= _MIN_DISCUSSED_COVERAGE
    # One mention of a device or a technique can be an answer. One of a condition is not.
    if any(
        index.count_mentions(term)[document_index] >= 1 and term not in get_condition_terms()
        for term in subject_terms
    ):
        return coverage >= _MIN_MENTIONED_COVERAGE
    has_title_word = any(
        index.title_postings.get_counts(term)[document_index] for term in question.topic_terms
    )
    if has_title_word and len(question.topic_terms) > 1:
        return coverage >= _MIN_MENTIONED_COVERAGE
    has_enough_terms = len(question.topic_terms) > 1 or any(
        _is_discussed(index, term, document_index) for term in question.topic_terms
    )
    return has_enough_terms and coverage >= _MIN_ORDINARY_COVERAGE


def measure_coverage(index: ProtocolIndex, question: Question, document_index: int) -> float:
    """Returns the share of the topic terms, weighted by rarity, that the best passage has."""
    if not question.topic_terms:
        return 0.0
    passage_range = index.get_passage_range(document_index)
    covered_weights = []
    total_weight = 0.0
    for term in question.topic_terms:
        conditions = [
            condition
            for condition, inferred in question.inferred_conditions.items()
            if term in inferred.source_terms and _is_specific(index, question, condition)
        ]
        counts = sum(
            index.passage_postings.get_counts(alternative)[passage_range]
            + index.title_postings.get_counts(alternative)[document_index]
            for alternative in (term, *conditions)
        )
        weight = index.compute_rarity(term) * question.weight_by_term[term]
        covered_weights.append(weight * (counts > 0))
        total_weight += weight
    return float(sum(covered_weights).max() / total_weight)


def _is_specific(index: ProtocolIndex, question: Question, inferred_term: str) -> bool:
    """An inferred term that many protocols mention, such as `airway`, identifies none of them."""
    return (
        question.weight_by_term[inferred_term] >= _MIN_SUBJECT_WEIGHT
        and index.compute_rarity(inferred_term) >= _MIN_INFERRED_RARITY
    )


def _asks_only_for_absent_medications(
    index: ProtocolIndex, question: Question, document_index: int
) -> bool:
    return bool(question.medication_terms) and not any(
        index.count_mentions(term)[document_index]
        for term in filter(is_medication, question.weight_by_term)
    )


def _is_discussed(index: ProtocolIndex, term: str, document_index: int) -> bool:
    passage_range = index.get_passage_range(document_index)
    return bool(
        index.count_mentions(term)[document_index] >= _MIN_DISCUSSED_MENTIONS
        or index.title_postings.get_counts(term)[document_index] == 1
        or index.passage_postings.get_counts(HEADING_PREFIX + term)[passage_range].any()
        or index.passage_postings.get_counts(DOSE_PREFIX + term)[passage_range].any()
    )
