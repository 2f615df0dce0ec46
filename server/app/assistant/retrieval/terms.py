"""Turns text into terms: word stems, with each vocabulary phrase replaced by its standard term.

`versed` and `midazolam` give the same term. The term of a phrase joins its stems with spaces.
"""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache, lru_cache

import Stemmer

from app.vocabulary.vocabulary import load_vocabulary

_WORD_PATTERN = re.compile(r"\d*\.\d+|[^\W_]+")
# Uppercase `IN` is the intranasal route, except among other uppercase words.
_INTRANASAL_PATTERN = re.compile(r"IN\b(?<!\wIN)(?<![A-Z]{3} IN)(?! [A-Z]{3})")
# The stems of these words are other clinical terms: `burning` pain is not a `burn`.
_UNSTEMMED_WORDS = frozenset(
    re.findall(
        r"\w+",
        """bends burning coded crushing fitting hives labored radiate radiates radiating sats
        severed shocked shocks singed stimulate stimulating stimulation stinging swallowed""",
    )
)
_MAX_ABBREVIATION_LENGTH = 3


@dataclass(frozen=True)
class Lexicon:
    term_by_phrase: dict[tuple[str, ...], str]
    # The word counts of the phrases that start with a stem, longest first.
    lengths_by_first_stem: dict[str, list[int]]
    medication_name_by_term: dict[str, str]


def normalize_text(text: str) -> str:
    """Returns lowercase text, with the route `IN` spelled out."""
    return _INTRANASAL_PATTERN.sub("intranasal", unicodedata.normalize("NFKC", text)).lower()


def split_words(text: str) -> list[str]:
    return _WORD_PATTERN.findall(re.sub("['’]", "", normalize_text(text)))


@lru_cache(maxsize=100_000)
def stem_word(word: str) -> str:
    if len(word) <= _MAX_ABBREVIATION_LENGTH or word in _UNSTEMMED_WORDS:
        return word
    # A stemmer instance is not thread-safe, and indexes are built in worker threads.
    return str(Stemmer.Stemmer("english", 0).stemWord(word))


def extract_terms(text: str) -> list[str]:
    return convert_words(split_words(text))


def convert_words(words: list[str]) -> list[str]:
    """Replaces the longest vocabulary phrase at each position, so `heat stroke` is one term."""
    lexicon = load_lexicon()
    stems = [stem_word(word) for word in words]
    terms = []
    index = 0
    while index < len(stems):
        term, word_count = stems[index], 1
        for length in lexicon.lengths_by_first_stem.get(term, ()):
            if phrase_term := lexicon.term_by_phrase.get(tuple(stems[index : index + length])):
                term, word_count = phrase_term, length
                break
        terms.append(term)
        index += word_count
    return terms


def extract_term_set(phrases: str) -> frozenset[str]:
    """Returns the terms of comma-separated `phrases`."""
    return frozenset(term for phrase in phrases.split(",") for term in extract_terms(phrase))


def is_medication(term: str) -> bool:
    return term in load_lexicon().medication_name_by_term


@cache
def load_lexicon() -> Lexicon:
    vocabulary = load_vocabulary()
    groups = [
        *([condition] for condition in vocabulary.related_phrases),
        *vocabulary.synonyms,
        *([names.name, *names.brands, *names.abbreviations] for names in vocabulary.medications),
    ]
    term_by_phrase = {
        _stem_phrase(phrase): " ".join(_stem_phrase(group[0]))
        for group in groups
        for phrase in group
    }
    lengths_by_first_stem: dict[str, list[int]] = {}
    for stems in sorted(term_by_phrase, key=len, reverse=True):
        lengths = lengths_by_first_stem.setdefault(stems[0], [])
        if len(stems) not in lengths:
            lengths.append(len(stems))
    medication_name_by_term = {
        " ".join(_stem_phrase(names.name)): names.name for names in vocabulary.medications
    }
    return Lexicon(term_by_phrase, lengths_by_first_stem, medication_name_by_term)


def _stem_phrase(phrase: str) -> tuple[str, ...]:
    return tuple(stem_word(word) for word in split_words(phrase))
