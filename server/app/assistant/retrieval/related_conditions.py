"""Infers conditions from lay and symptom phrases, such as `stroke` from `facial droop`."""

from dataclasses import dataclass
from functools import cache

from app.assistant.retrieval.terms import (
    extract_term_set,
    extract_terms,
    is_medication,
    load_lexicon,
)
from app.assistant.retrieval.word_classes import STOP_TERMS, is_topic_term
from app.vocabulary.vocabulary import load_vocabulary

_FIRST_STEP_WEIGHT = 0.8
_SECOND_STEP_WEIGHT = 0.35
_EXTRA_PHRASE_WEIGHT = 0.2
# A medication suggests its class only weakly unless the question is about a poisoning.
_MEDICATION_WEIGHT = 0.25
_POISONING_TERMS = extract_term_set("overdose, poisoning")


@dataclass(frozen=True)
class InferredCondition:
    weight: float
    source_terms: frozenset[str]


def infer_related_conditions(terms: list[str]) -> dict[str, InferredCondition]:
    """Follows the relation for two steps: `mobitz`, `heart block`, `bradycardia`."""
    first_step = _match_phrases(terms)
    is_poisoning = not _POISONING_TERMS.isdisjoint([*terms, *first_step])
    conditions = {}
    for condition, phrases in first_step.items():
        source_terms = frozenset(term for phrase in phrases for term in phrase)
        weight = _FIRST_STEP_WEIGHT + _EXTRA_PHRASE_WEIGHT * min(len(phrases) - 1, 2)
        if all(map(is_medication, source_terms)) and not is_poisoning:
            weight = _MEDICATION_WEIGHT
        conditions[condition] = InferredCondition(weight, source_terms)
    for source_condition, source in list(conditions.items()):
        for condition in _match_phrases([source_condition]):
            inferred = InferredCondition(source.weight * _SECOND_STEP_WEIGHT, source.source_terms)
            conditions.setdefault(condition, inferred)
    return conditions


@cache
def get_clinical_terms() -> frozenset[str]:
    """Returns the vocabulary's standard terms and its one-word symptom phrases."""
    symptom_terms = [phrase[0] for _, phrase in _load_phrases() if len(phrase) == 1]
    return frozenset(
        filter(is_topic_term, [*load_lexicon().term_by_phrase.values(), *symptom_terms])
    )


def _match_phrases(terms: list[str]) -> dict[str, list[tuple[str, ...]]]:
    """A phrase matches in any word order, unless it has a stop word: `on fire`, `call it`."""
    term_set = set(terms)
    joined_terms = f"|{'|'.join(terms)}|"
    phrases_by_condition: dict[str, list[tuple[str, ...]]] = {}
    for condition, phrase in _load_phrases():
        if term_set.issuperset(phrase) and (
            STOP_TERMS.isdisjoint(phrase) or f"|{'|'.join(phrase)}|" in joined_terms
        ):
            phrases_by_condition.setdefault(condition, []).append(phrase)
    return phrases_by_condition


@cache
def _load_phrases() -> list[tuple[str, tuple[str, ...]]]:
    phrase_by_key = {
        (extract_terms(condition)[0], frozenset(terms)): tuple(terms)
        for condition, phrases in load_vocabulary().related_phrases.items()
        for terms in map(extract_terms, phrases)
    }
    return [(condition, phrase) for (condition, _), phrase in phrase_by_key.items()]
