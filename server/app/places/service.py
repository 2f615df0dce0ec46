import heapq
import re
from bisect import bisect_left
from collections.abc import Iterator

from rapidfuzz.distance import OSA

from app.places.gazetteer import Entry, load_gazetteer
from app.places.normalization import build_name_key, split_words
from app.places.schemas import Place
from app.places.states import STATE_NAMES, complete_state_codes

_MAX_RESULT_COUNT = 8
_MAX_STATE_WORD_COUNT = 3
_MIN_FUZZY_KEY_LENGTH = 5
_COUNTRY = re.compile(r"[\s,]+(usa|us|united states)\W*$", re.IGNORECASE)
_ZIP_CODE = re.compile(r"(?:^|[\s,])(\d{3,5})(?:[- ]?\d{4})?\s*$", re.ASCII)

Reading = tuple[str, frozenset[str]]
"""A town's name key and the states in which it may lie."""


def search_places(query: str) -> list[Place]:
    """Finds a ZIP code, or a town with an optional state, best match first."""
    query = _COUNTRY.sub("", query)
    if zip_match := _ZIP_CODE.search(query):
        entries = _find_by_prefix(load_gazetteer().zip_codes, zip_match[1])[:_MAX_RESULT_COUNT]
        return [_to_place(entry, f"{entry.town}, {entry.state} {entry.key}") for entry in entries]

    readings = list(_iterate_readings(split_words(query)))
    scores = _score_prefix_matches(readings) or _score_misspellings(readings)
    towns = heapq.nlargest(_MAX_RESULT_COUNT, scores, key=scores.__getitem__)
    return [_to_place(town, f"{town.town}, {town.state}") for town in towns]


def _iterate_readings(words: list[str]) -> Iterator[Reading]:
    """Yields each reading of `words`: "Port Washington" has two."""
    for state_word_count in range(min(_MAX_STATE_WORD_COUNT + 1, len(words))):
        split_index = len(words) - state_word_count
        states = complete_state_codes(" ".join(words[split_index:]))
        if states:
            yield build_name_key(" ".join(words[:split_index])), states
    if words:
        # An unfinished last word is not an abbreviation: "Palm S" precedes "Palm Springs".
        yield build_name_key(" ".join(words[:-1])) + words[-1], frozenset(STATE_NAMES)


def _find_by_prefix(entries: list[Entry], prefix: str) -> list[Entry]:
    return entries[bisect_left(entries, (prefix,)) : bisect_left(entries, (prefix + "~",))]


def _score_prefix_matches(readings: list[Reading]) -> dict[Entry, tuple[int, float]]:
    scores: dict[Entry, tuple[int, float]] = {}
    for key, states in readings:
        for town in _find_by_prefix(load_gazetteer().towns, key):
            if town.state in states:
                score = (int(town.key == key), town.weight)
                scores[town] = max(score, scores.get(town, score))
    return scores


def _score_misspellings(readings: list[Reading]) -> dict[Entry, tuple[int, float]]:
    """Matches towns within one edit of a reading, provided that its first letter is right."""
    return {
        town: (0, town.weight)
        for key, states in dict.fromkeys(readings)
        if len(key) >= _MIN_FUZZY_KEY_LENGTH
        for town in _find_by_prefix(load_gazetteer().towns, key[0])
        if town.state in states and OSA.distance(key, town.key, score_cutoff=1) <= 1
    }


def _to_place(entry: Entry, name: str) -> Place:
    return Place(name=name, county=entry.county, lat=entry.lat, lng=entry.lng)
