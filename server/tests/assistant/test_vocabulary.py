import re

from app.assistant.retrieval.terms import extract_terms
from app.vocabulary.vocabulary import load_vocabulary


def test_every_phrase_belongs_to_exactly_one_group():
    vocabulary = load_vocabulary()
    medication_groups = [
        [names.name, *names.brands, *names.abbreviations] for names in vocabulary.medications
    ]

    split_groups = [
        group
        for group in vocabulary.synonyms + medication_groups
        if len({tuple(extract_terms(phrase)) for phrase in group}) > 1
    ]

    assert split_groups == []


def test_every_pattern_alternative_is_one_term():
    alternatives = [
        alternative
        for patterns in load_vocabulary().related_patterns.values()
        for pattern in patterns
        for alternative in re.split(r"[|+]", pattern)
    ]

    assert [text for text in alternatives if len(extract_terms(text)) != 1] == []


def test_conditions_list_medications_by_generic_name():
    vocabulary = load_vocabulary()

    listed_names = {
        name for names in vocabulary.medications_by_condition.values() for name in names
    }

    assert listed_names <= {names.name for names in vocabulary.medications}
