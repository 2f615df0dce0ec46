"""Parses a question into weighted search terms."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from itertools import pairwise

from app.assistant.retrieval.population import Population, infer_population, mentions_infant_age
from app.assistant.retrieval.related_conditions import (
    InferredCondition,
    get_clinical_terms,
    infer_related_conditions,
)
from app.assistant.retrieval.spelling import correct_word
from app.assistant.retrieval.terms import (
    convert_words,
    extract_term_set,
    extract_terms,
    is_medication,
    split_words,
    stem_word,
)
from app.assistant.retrieval.vital_signs import infer_conditions
from app.assistant.retrieval.word_classes import (
    DOSE_TERMS,
    GENERIC_TERMS,
    NEGATION_TERMS,
    is_topic_term,
)

_MASK_PLACEHOLDER_PATTERN = re.compile(r"\[[A-Z]+_\d+\]")
_ACRONYM_PATTERN = re.compile(r"\b[A-Z]{3,8}\b")
_PROHIBITION_PATTERN = re.compile(
    r"\b(contraindicat|(can.?t|cannot|shouldn.?t|not|never)( \w+)? (give|get|use|have|receive)\b"
    r"|(can|ok|okay|safe)( \w+){1,4} (if|with)\b|withhold|avoid)",
    re.IGNORECASE,
)
_CONTRAINDICATION_TERM = extract_terms("contraindication")[0]
_DOSE_TERM = extract_terms("dose")[0]
_ALLERGY_TERM = extract_terms("allergy")[0]
_NON_DOSE_TERMS = extract_term_set("indication, effect, precaution, onset, mechanism, why")
_ORDINARY_WORD_WEIGHT = 0.6
_NEGATED_WEIGHT = 0.15
_PHRASE_WORD_WEIGHT = 0.25
# For `albuterol` in a question about `ipratropium-albuterol`.
_INGREDIENT_WEIGHT = 0.6


@dataclass(frozen=True)
class Question:
    # What the question is about, in its own words.
    topic_terms: list[str]
    # The inferred conditions, and the terms that are in the vocabulary or typed as acronyms.
    clinical_terms: set[str]
    inferred_conditions: dict[str, InferredCondition]
    # The topic terms, the words of their phrases and the inferred conditions.
    weight_by_term: dict[str, float]
    # Terms such as `contraindication`, which select a section within a protocol.
    generic_terms: list[str]
    medication_terms: list[str]
    population: Population | None
    has_abnormal_vital_signs: bool
    asks_for_dose: bool
    asks_for_contraindications: bool


def parse_question(text: str, is_indexed: Callable[[str], bool]) -> Question:
    """A word for which `is_indexed` is true occurs in a protocol, so it is not a misspelling."""
    text = _MASK_PLACEHOLDER_PATTERN.sub(" ", text)
    terms = convert_words(
        [word if is_indexed(stem_word(word)) else correct_word(word) for word in split_words(text)]
    )
    negated_terms = _find_negated_terms(terms)
    measured_terms = [term for name in infer_conditions(text) for term in extract_terms(name)]
    affirmed_terms = [term for term in terms if term not in negated_terms] + measured_terms
    topic_terms = list(dict.fromkeys(filter(is_topic_term, affirmed_terms)))
    age_terms = ["infant"] if mentions_infant_age(text) else []
    inferred_conditions = infer_related_conditions(affirmed_terms + age_terms)
    acronyms = [] if text.isupper() else extract_terms(" ".join(_ACRONYM_PATTERN.findall(text)))
    clinical_terms = {
        *inferred_conditions,
        *get_clinical_terms().intersection(topic_terms),
        *acronyms,
    }
    medication_terms = list(filter(is_medication, topic_terms))
    asks_for_contraindications = bool(_PROHIBITION_PATTERN.search(text))
    asks_for_dose = not asks_for_contraindications and _asks_for_dose(terms)
    generic_terms = GENERIC_TERMS.intersection(terms)
    if asks_for_contraindications:
        generic_terms |= {_CONTRAINDICATION_TERM}
    elif asks_for_dose:
        generic_terms |= {_DOSE_TERM}
    return Question(
        topic_terms=topic_terms,
        inferred_conditions=inferred_conditions,
        clinical_terms=clinical_terms,
        weight_by_term=_weigh_terms(
            topic_terms, clinical_terms, negated_terms, inferred_conditions
        ),
        generic_terms=sorted(generic_terms),
        medication_terms=medication_terms,
        population=infer_population(text),
        has_abnormal_vital_signs=bool(measured_terms),
        asks_for_dose=asks_for_dose,
        asks_for_contraindications=asks_for_contraindications,
    )


def _asks_for_dose(terms: list[str]) -> bool:
    """Naming a medication asks for its dose, unless the question asks something else about it."""
    if not DOSE_TERMS.isdisjoint(terms):
        return True
    return any(map(is_medication, terms)) and _NON_DOSE_TERMS.isdisjoint(terms)


def _find_negated_terms(terms: list[str]) -> set[str]:
    """An `aspirin allergy` is history, so it counts as `no allergic reaction` does."""
    return {
        term
        for previous_term, term in pairwise(terms)
        if (previous_term in NEGATION_TERMS and is_topic_term(term))
        or (is_medication(previous_term) and term == _ALLERGY_TERM)
    }


def _weigh_terms(
    topic_terms: list[str],
    clinical_terms: set[str],
    negated_terms: set[str],
    inferred_conditions: dict[str, InferredCondition],
) -> dict[str, float]:
    weight_by_term = dict.fromkeys(sorted(negated_terms), _NEGATED_WEIGHT)
    for term in topic_terms:
        weight_by_term[term] = 1.0 if term in clinical_terms else _ORDINARY_WORD_WEIGHT
    for term, condition in inferred_conditions.items():
        weight_by_term[term] = max(weight_by_term.get(term, 0.0), condition.weight)
    for term, weight in list(weight_by_term.items()):
        for word in filter(is_topic_term, term.split()):
            factor = _INGREDIENT_WEIGHT if is_medication(word) else _PHRASE_WORD_WEIGHT
            weight_by_term.setdefault(word, weight * factor)
    return weight_by_term
