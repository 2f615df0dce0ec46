"""Compares titles and locates them on a page."""

import re
from dataclasses import dataclass
from functools import cached_property

from rapidfuzz import fuzz

from app.manuals.layout.lines import build_lines
from app.manuals.pdf.document import Page
from app.manuals.pdf.fragments import Fragment

MIN_TITLE_SIMILARITY = 80
MAX_TITLE_LENGTH = 150

_CONTINUATION_PATTERN = re.compile(
    r"\b(?:continued|cont[’']?d?|con[’']t|(?:page|part|pg)\W*\d+(?: of \d+)?|\d+ of \d+)\W*$"
)
_MAX_TITLE_LINE_COUNT = 3
# A title starts its page when it is in the top band or follows only this many characters.
_MAX_PREAMBLE_LENGTH = 130
_TOP_FRACTION = 0.14
# Body text often mentions a title, so a match lower on the page must be closer.
_PAGE_START_BONUS = 10


@dataclass(frozen=True)
class TitleMatch:
    # Normalized.
    text: str
    fragments: list[Fragment]
    # 0 when the title starts the page.
    top: float
    score: float


def normalize_title(title: str) -> str:
    """Reduce `title` to its words, without a suffix such as "(continued)"."""
    return " ".join(re.findall(r"[^\W_]+", _CONTINUATION_PATTERN.sub("", title.lower())))


def _remove_numbers(title: str) -> str:
    return "".join(filter(str.isalpha, title))


def measure_similarity(first: str, second: str) -> float:
    """Score two normalized titles from 0 to 100. Either may add a number or a few words."""
    shorter, longer = sorted((first, second), key=len)
    if len(shorter) < 0.3 * len(longer) or not shorter:
        return 0
    return max(
        fuzz.token_sort_ratio(first, second),
        fuzz.ratio(_remove_numbers(first), _remove_numbers(second)) - 5,
        fuzz.token_set_ratio(first, second) - 20 + 10 * len(shorter) / len(longer),
    )


class TitleFinder:
    """Searches one page for titles."""

    def __init__(self, page: Page) -> None:
        self._page = page

    @cached_property
    def _candidates(self) -> list[tuple[str, list[Fragment], float]]:
        """Each fragment and each run of a few lines, as (normalized text, fragments, top)."""
        upright_fragments = (f for f in self._page.fragments if not f.is_rotated)
        lines = sorted(build_lines(upright_fragments), key=lambda line: line.box.top)
        candidates = []
        preamble_length = 0
        for index, line in enumerate(lines):
            top_fraction = line.box.top / self._page.box.height
            is_page_start = top_fraction < (
                0.5 if preamble_length <= _MAX_PREAMBLE_LENGTH else _TOP_FRACTION
            )
            runs = [[fragment] for fragment in line.fragments if len(line.fragments) > 1]
            for end_index in range(index + 1, min(index + _MAX_TITLE_LINE_COUNT, len(lines)) + 1):
                runs.append([f for run_line in lines[index:end_index] for f in run_line.fragments])
            for run in runs:
                text = " ".join(fragment.text for fragment in run)
                if len(text) <= MAX_TITLE_LENGTH:
                    top = 0 if is_page_start else line.box.top
                    candidates.append((normalize_title(text), run, top))
            preamble_length += len(line.text)
        return candidates

    def find_matches(self, title: str) -> list[TitleMatch]:
        """Return the texts that resemble `title`, best first."""
        normalized_title = normalize_title(title)
        matches = []
        for text, fragments, top in self._candidates:
            score = measure_similarity(normalized_title, text) - (_PAGE_START_BONUS if top else 0)
            if score >= MIN_TITLE_SIMILARITY:
                matches.append(TitleMatch(text, fragments, top, score))
        return sorted(matches, key=lambda match: -match.score)
