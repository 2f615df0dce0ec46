"""Corrects misspelled clinical words."""

from collections.abc import Iterable
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from app.assistant.retrieval.terms import split_words
from app.vocabulary.vocabulary import load_vocabulary

# Shorter words are one edit away from too many ordinary words.
_MIN_WORD_LENGTH = 6
_MIN_LENGTH_FOR_TWO_EDITS = 9


def correct_word(word: str) -> str:
    """Returns the nearest vocabulary word, or `word` when none is near enough."""
    if len(word) < _MIN_WORD_LENGTH or not word.isalpha() or word in _load_lay_words():
        return word
    match = process.extractOne(
        word,
        _group_vocabulary_words().get(_get_prefix(word), []),
        scorer=OSA.distance,
        score_cutoff=2 if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS else 1,
    )
    # Two inserted letters usually make another word: `indigestion` is not `ingestion`.
    return match[0] if match and abs(len(match[0]) - len(word)) <= 1 else word


def _get_prefix(word: str) -> str:
    """A correction keeps this prefix, so `hypo` never becomes `hyper`."""
    return word[:4] if word.startswith("hyp") else word[0]


@cache
def _load_lay_words() -> frozenset[str]:
    vocabulary = load_vocabulary()
    groups = [*vocabulary.related_phrases.values(), *vocabulary.related_patterns.values()]
    return frozenset(word for group in groups for text in group for word in split_words(text))


@cache
def _group_vocabulary_words() -> dict[str, list[str]]:
    vocabulary = load_vocabulary()
    phrases: Iterable[str] = [
        *vocabulary.related_phrases,
        *(phrase for group in vocabulary.synonyms for phrase in group),
        *(phrase for names in vocabulary.medications for phrase in (names.name, *names.brands)),
    ]
    words_by_prefix: dict[str, list[str]] = {}
    for word in sorted({word for phrase in phrases for word in split_words(phrase)}):
        if len(word) >= _MIN_WORD_LENGTH:
            words_by_prefix.setdefault(_get_prefix(word), []).append(word)
    return words_by_prefix
