"""Finds the title printed at the top of each page."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from app.manuals.layout.paragraphs import BULLET, split_marker
from app.manuals.outline.titles import normalize_title
from app.manuals.pdf.document import Page
from app.manuals.pdf.fragments import Fragment

_HEADING_AREA_FRACTION = 0.22
_MAX_HEADING_LENGTH = 100
_MAX_CANDIDATE_COUNT = 12
# Text at the top of more pages than this names a chapter or a column, not a protocol.
_MIN_BANNER_PAGE_COUNT = 12
_CHAPTER_PATTERN = re.compile(r"(?:section|chapter) \w+", re.IGNORECASE)


@dataclass(frozen=True)
class Heading:
    text: str
    # The banner above the heading, such as "Pediatric Protocols".
    chapter: str | None
    size: float
    is_bold: bool


def _find_body_size(pages: Sequence[Page]) -> float:
    lengths: Counter[float] = Counter()
    for page in pages:
        for fragment in page.fragments:
            lengths[fragment.size] += len(fragment.text)
    return lengths.most_common(1)[0][0] if lengths else 0


def _list_top_fragments(page: Page) -> list[Fragment]:
    fragments = sorted(
        (fragment for fragment in page.fragments if not fragment.is_rotated),
        key=lambda fragment: fragment.box.top,
    )
    return [
        fragment
        for fragment in fragments[:_MAX_CANDIDATE_COUNT]
        if fragment.box.top < _HEADING_AREA_FRACTION * page.box.height
    ]


def _is_title_like(fragment: Fragment, body_size: float) -> bool:
    is_prominent = fragment.size >= 1.1 * body_size or (
        fragment.size >= 0.95 * body_size and (fragment.is_bold or fragment.text.isupper())
    )
    return (
        is_prominent
        and len(fragment.text) <= _MAX_HEADING_LENGTH
        and re.search(r"[^\W\d]{3}", fragment.text) is not None
        and fragment.text.lower() != "yes"
        and not fragment.text.endswith((":", ","))
        and split_marker(fragment.text)[0] != BULLET
    )


def _select_heading(candidates: list[Fragment], banners: list[Fragment]) -> Heading:
    first = max(candidates, key=lambda fragment: (round(fragment.size), fragment.is_bold))
    second_lines = (
        fragment
        for fragment in candidates
        if 0 <= fragment.box.center_y - first.box.bottom < 1.1 * first.size
        and abs(fragment.box.center_x - first.box.center_x) < first.size
        and (fragment.size, fragment.is_bold) == (first.size, first.is_bold)
    )
    text = " ".join(line.text for line in [first, *islice(second_lines, 1)])
    chapters = [banner.text for banner in banners if banner.box.center_y < first.box.top]
    return Heading(text, chapters[-1] if chapters else None, first.size, first.is_bold)


def _find_prominent_headings(pages: Sequence[Page], body_size: float) -> dict[int, Heading]:
    candidates_by_page = {
        page.index: [f for f in _list_top_fragments(page) if _is_title_like(f, body_size)]
        for page in pages
    }
    page_counts = Counter(
        text
        for candidates in candidates_by_page.values()
        for text in {normalize_title(fragment.text) for fragment in candidates}
    )
    headings = {}
    for page_index, candidates in candidates_by_page.items():
        banners = [
            fragment
            for fragment in candidates
            if page_counts[normalize_title(fragment.text)] >= _MIN_BANNER_PAGE_COUNT
            or (_CHAPTER_PATTERN.match(fragment.text) and len(candidates) > 1)
        ]
        if titles := [fragment for fragment in candidates if fragment not in banners]:
            headings[page_index] = _select_heading(titles, banners)
    return headings


def find_headings(pages: Sequence[Page]) -> dict[int, Heading]:
    """Return, by page index, the headings that are set in the manual's usual title style."""
    body_size = _find_body_size(pages)
    headings = _find_prominent_headings(pages, body_size)
    styles = Counter((round(heading.size), heading.is_bold) for heading in set(headings.values()))
    title_size, is_title_bold = max(
        styles, key=lambda style: (styles[style], style), default=(0, False)
    )
    return {
        page_index: heading
        for page_index, heading in headings.items()
        if heading.size >= 0.85 * title_size
        and (heading.size >= 1.1 * body_size or title_size < 1.1 * body_size)
        and (heading.is_bold or not is_title_bold or heading.size > title_size + 1)
    }
