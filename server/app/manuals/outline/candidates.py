"""Lists where a row of a table of contents may point.

Printed page numbers are offset from page indexes and go stale, links miss by a page, and some
manuals list protocol numbers instead. Each is only a hint of where to look for the title.
"""

from collections import Counter

from rapidfuzz import fuzz, process

from app.manuals.outline.contents_rows import ContentsRow
from app.manuals.outline.entries import Position
from app.manuals.outline.titles import (
    MIN_TITLE_SIMILARITY,
    TitleFinder,
    TitleMatch,
    measure_similarity,
    normalize_title,
)

_MAX_PAGE_DRIFT = 3
_MAX_SIMILAR_HEADING_COUNT = 8
_MIN_HEADING_SIMILARITY = 55
# Subtracted from a match's score, so that one exact match outweighs two weak ones.
_BASE_SCORE = 65
_HINT_BONUS = 8
# Enough to place a second protocol of the same title, and less than any other match.
_CONTINUATION_SCORE = 1
# The score of an exact title within one page of a hint.
HINTED_EXACT_SCORE = 100 - _BASE_SCORE + _HINT_BONUS // 2


class CandidateScorer:
    def __init__(
        self, finders: dict[int, TitleFinder], headings: dict[int, str], rows: list[ContentsRow]
    ) -> None:
        """`finders` and the normalized `headings` are by page index, without the contents pages."""
        self._finders = finders
        self._headings = headings
        offsets = Counter(
            page_index - row.printed_page_number
            for row in rows
            if row.printed_page_number is not None
            for page_index in self._list_heading_pages(row)[:1]
        )
        self._offset = offsets.most_common(1)[0][0] if offsets else -1

    def score_positions(self, row: ContentsRow) -> dict[Position, float]:
        if not row.has_reference:
            return {}
        if scores := self._score_pages(row, self._list_hinted_pages(row)):
            return scores
        title = normalize_title(row.title)
        page_indexes = [
            page_index
            for page_index in self._list_heading_pages(row)
            if measure_similarity(title, self._headings[page_index]) >= MIN_TITLE_SIMILARITY
        ]
        return self._score_pages(row, dict.fromkeys(page_indexes, 0))

    def _list_heading_pages(self, row: ContentsRow) -> list[int]:
        results = process.extract(
            normalize_title(row.title),
            self._headings,
            scorer=fuzz.token_sort_ratio,
            score_cutoff=_MIN_HEADING_SIMILARITY,
            limit=_MAX_SIMILAR_HEADING_COUNT,
        )
        return [page_index for _, _, page_index in results]

    def _list_hinted_pages(self, row: ContentsRow) -> dict[int, int]:
        """Return a bonus by page index, which halves with each page of distance from a hint."""
        hints = [row.linked_page_index]
        if row.printed_page_number is not None:
            hints.append(row.printed_page_number + self._offset)
        bonuses: Counter[int] = Counter()
        for hint in (hint for hint in hints if hint is not None):
            for drift in range(-_MAX_PAGE_DRIFT, _MAX_PAGE_DRIFT + 1):
                bonuses[hint + drift] += _HINT_BONUS >> abs(drift)
        return bonuses

    def _find_matches(self, title: str, page_index: int) -> list[TitleMatch]:
        return self._finders[page_index].find_matches(title) if page_index in self._finders else []

    def _find_first_page(self, title: str, page_index: int, match: TitleMatch) -> int:
        """Step back over the pages that carry the same title as their header."""
        while any(
            previous.top == 0 and previous.text == match.text
            for previous in self._find_matches(title, page_index - 1)
        ):
            page_index -= 1
        return page_index

    def _score_pages(self, row: ContentsRow, bonuses: dict[int, int]) -> dict[Position, float]:
        scores: dict[Position, float] = {}
        for page_index, bonus in bonuses.items():
            for match in self._find_matches(row.title, page_index):
                position = Position(page_index, match.top)
                if match.top == 0:
                    scores.setdefault(position, _CONTINUATION_SCORE)
                    position = Position(self._find_first_page(row.title, page_index, match))
                elif bonus < _HINT_BONUS / 2:
                    continue
                scores[position] = max(scores.get(position, 0), match.score - _BASE_SCORE + bonus)
        return scores
