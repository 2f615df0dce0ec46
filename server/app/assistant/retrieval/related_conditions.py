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

_WORD_WEIGHT = 0.8
_PHRASE_WEIGHT = 1.0
# For a word that is part of a longer matched phrase, as `CPR` is in `stop CPR`.
_ABSORBED_WORD_WEIGHT = 0.5
_EXTRA_PHRASE_WEIGHT = 0.15
_SECOND_STEP_FACTOR = 0.35
_INDICATION_WEIGHT = 0.3
# Subjects of related phrases that come up in the care of many conditions.
_NON_DIAGNOSIS_TERMS = extract_term_set(
    """airway, airway management, benzodiazepine, bipap, destination, gcs, helicopter, intranasal,
    oxygen, pain management, patient care report, push dose, restraint, vascular access,
    vital signs"""
)
_POISONING_TERMS = extract_term_set("overdose, poisoning")

_Phrase = tuple[str, ...]


@dataclass(frozen=True)
class InferredCondition:
    weight: float
    source_terms: frozenset[str]


def infer_related_conditions(terms: list[str]) -> dict[str, InferredCondition]:
    """A medication suggests its class in a poisoning, and what it treats otherwise."""
    phrases_by_condition = _match_phrases(terms)
    is_poisoning = not _POISONING_TERMS.isdisjoint([*terms, *phrases_by_condition])
    if not is_poisoning:
        phrases_by_condition = _match_phrases([term for term in terms if not is_medication(term)])
    conditions = _weigh_conditions(phrases_by_condition)
    for source_condition, source in list(conditions.items()):
        for condition in _match_phrases([source_condition]):
            inferred = InferredCondition(source.weight * _SECOND_STEP_FACTOR, source.source_terms)
            conditions.setdefault(condition, inferred)
    for condition, medications in _load_indications().items():
        if not is_poisoning and (source_terms := medications.intersection(terms)):
            conditions.setdefault(condition, InferredCondition(_INDICATION_WEIGHT, source_terms))
    return conditions


def _weigh_conditions(
    phrases_by_condition: dict[str, list[_Phrase]],
) -> dict[str, InferredCondition]:
    absorbed_terms = {
        term
        for phrases in phrases_by_condition.values()
        for phrase in phrases
        if len(phrase) > 1
        for term in phrase
    }
    conditions = {}
    for condition, phrases in phrases_by_condition.items():
        source_terms = frozenset(term for phrase in phrases for term in phrase)
        if any(len(phrase) > 1 for phrase in phrases):
            weight = _PHRASE_WEIGHT
        else:
            weight = _ABSORBED_WORD_WEIGHT if source_terms <= absorbed_terms else _WORD_WEIGHT
        weight += _EXTRA_PHRASE_WEIGHT * min(len(phrases) - 1, 2)
        conditions[condition] = InferredCondition(weight, source_terms)
    return conditions


@cache
def get_clinical_terms() -> frozenset[str]:
    """Returns the vocabulary's standard terms and its one-word symptom phrases."""
    symptom_terms = [phrase[0] for _, phrase in _load_phrases() if len(phrase) == 1]
    return frozenset(
        filter(is_topic_term, [*load_lexicon().term_by_phrase.values(), *symptom_terms])
    )


@cache
def get_diagnosis_terms() -> frozenset[str]:
    subjects = frozenset(subject for subject, _ in _load_phrases() if not is_medication(subject))
    return subjects - _NON_DIAGNOSIS_TERMS


def _match_phrases(terms: list[str]) -> dict[str, list[_Phrase]]:
    """A phrase matches in any word order, unless it has a stop word: `on fire`, `call it`."""
    term_set = set(terms)
    joined_terms = f"|{'|'.join(terms)}|"
    phrases_by_condition: dict[str, list[_Phrase]] = {}
    phrases = _load_phrases()
    indexes_by_term = _index_phrases_by_first_term()
    for index in sorted(index for term in term_set for index in indexes_by_term.get(term, ())):
        condition, phrase = phrases[index]
        if term_set.issuperset(phrase) and (
            STOP_TERMS.isdisjoint(phrase) or f"|{'|'.join(phrase)}|" in joined_terms
        ):
            phrases_by_condition.setdefault(condition, []).append(phrase)
    for condition, slots in _load_patterns():
        if all(not slot.isdisjoint(term_set) for slot in slots):
            phrase = tuple(min(slot & term_set) for slot in slots)
            phrases_by_condition.setdefault(condition, []).append(phrase)
    return phrases_by_condition


@cache
def _load_patterns() -> list[tuple[str, list[frozenset[str]]]]:
    return [
        (
            extract_terms(condition)[0],
            [extract_term_set(slot.replace("|", ",")) for slot in pattern.split("+")],
        )
        for condition, patterns in load_vocabulary().related_patterns.items()
        for pattern in patterns
    ]


@cache
def _load_phrases() -> list[tuple[str, _Phrase]]:
    phrase_by_key = {
        (extract_terms(condition)[0], frozenset(terms)): tuple(terms)
        for condition, phrases in load_vocabulary().related_phrases.items()
        for terms in map(extract_terms, phrases)
    }
    return [(condition, phrase) for (condition, _), phrase in phrase_by_key.items()]


@cache
def _index_phrases_by_first_term() -> dict[str, list[int]]:
    indexes_by_term: dict[str, list[int]] = {}
    for index, (_, phrase) in enumerate(_load_phrases()):
        indexes_by_term.setdefault(phrase[0], []).append(index)
    return indexes_by_term


@cache
def _load_indications() -> dict[str, frozenset[str]]:
    return {
        extract_terms(condition)[0]: extract_term_set(",".join(medications))
        for condition, medications in load_vocabulary().medications_by_condition.items()
    }
