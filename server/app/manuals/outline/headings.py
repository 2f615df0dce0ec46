"""Finds the title printed at the top of each page."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import islice

from app.manuals.layout.paragraphs import BULLET, is_dash_item, split_marker
from app.manuals.outline.titles import normalize_title
from app.manuals.pdf.document import Page
from app.manuals.pdf.fragments import Fragment

_HEADING_AREA_FRACTION = 0.22
_MAX_HEADING_LENGTH = 100
_MAX_CANDIDATE_COUNT = 12
# Text at the top of more pages than this names a chapter or a column, not a protocol.
_MIN_BANNER_PAGE_COUNT = 12
_MIN_SUBHEADING_RUN_COUNT = 4
_CHAPTER_PATTERN = re.compile(r"(?:section|chapter) \w+", re.IGNORECASE)


@dataclass(frozen=True)
class Heading:
    text: str
    # The banner above the heading, such as "Pediatric Protocols".
    chapter: str | None
    size: float
    is_bold: bool
    # The page is labelled "Page 1 of", so it starts a protocol even under a repeated title.
    starts_part: bool = False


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
        # "+ LOC" and "- LOC" are findings.
        and not fragment.text.startswith("+")
        and not is_dash_item(fragment.text)
    )


def _get_style(item: Fragment | Heading) -> tuple[int, bool]:
    return round(item.size), item.is_bold


def _build_heading(first: Fragment, candidates: list[Fragment], banners: list[Fragment]) -> Heading:
    second_lines = (
        fragment
        for fragment in candidates
        if 0 <= fragment.box.center_y - first.box.bottom < 1.1 * first.size
        and abs(fragment.box.center_x - first.box.center_x) < first.size
        and _get_style(fragment) == _get_style(first)
    )
    text = " ".join(line.text for line in [first, *islice(second_lines, 1)])
    chapters = [banner.text for banner in banners if banner.box.center_y < first.box.top]
    return Heading(text, chapters[-1] if chapters else None, first.size, first.is_bold)


def _find_recurring_texts(candidates_by_page: list[list[Fragment]]) -> set[str]:
    """Return banners, which top many pages, and subheadings, which return in many protocols."""
    page_counts: Counter[str] = Counter()
    run_counts: Counter[str] = Counter()
    previous_texts: set[str] = set()
    for candidates in candidates_by_page:
        texts = {normalize_title(fragment.text) for fragment in candidates}
        page_counts.update(texts)
        run_counts.update(texts - previous_texts)
        previous_texts = texts
    return {
        text
        for text, page_count in page_counts.items()
        if page_count >= _MIN_BANNER_PAGE_COUNT or run_counts[text] >= _MIN_SUBHEADING_RUN_COUNT
    }


def _select_headings(
    candidates_by_page: list[list[Fragment]], preferred_style: tuple[int, bool] | None
) -> dict[int, Heading]:
    """Take each page's first candidate in `preferred_style`, or else its largest."""
    recurring_texts = _find_recurring_texts(candidates_by_page)
    headings = {}
    for page_index, candidates in enumerate(candidates_by_page):
        banners = [
            fragment
            for fragment in candidates
            if normalize_title(fragment.text) in recurring_texts
            or (_CHAPTER_PATTERN.match(fragment.text) and len(candidates) > 1)
        ]
        if titles := [fragment for fragment in candidates if fragment not in banners]:
            largest = max(titles, key=_get_style)
            preferred = (
                f for f in titles[: titles.index(largest)] if _get_style(f) == preferred_style
            )
            headings[page_index] = _build_heading(next(preferred, largest), candidates, banners)
    return headings


def _resembles_titles(heading: Heading, titles: list[Heading], body_size: float) -> bool:
    """A long title is often set smaller, but keeps the weight and letter case of the others."""
    title_size, is_title_bold = _get_style(titles[0])
    if _get_style(heading) == (title_size, is_title_bold):
        return True
    are_titles_uppercase = sum(title.text.isupper() for title in titles) > 0.8 * len(titles)
    is_larger = heading.size > title_size + 1
    return (
        heading.size >= 0.75 * title_size
        and (heading.size >= 1.1 * body_size or title_size < 1.1 * body_size)
        and (heading.is_bold or not is_title_bold or (is_larger and heading.text.isupper()))
        and (heading.text.isupper() or not are_titles_uppercase or is_larger)
    )


def find_headings(pages: Sequence[Page], part_page_numbers: dict[int, int]) -> dict[int, Heading]:
    """Return, by page index, the headings that are set in the manual's usual title style."""
    body_size = _find_body_size(pages)
    candidates_by_page = [
        [fragment for fragment in _list_top_fragments(page) if _is_title_like(fragment, body_size)]
        for page in pages
    ]
    distinct_headings = set(_select_headings(candidates_by_page, None).values())
    styles = Counter(map(_get_style, distinct_headings))
    title_style = max(styles, key=lambda style: (styles[style], style), default=None)
    titles = [heading for heading in distinct_headings if _get_style(heading) == title_style]
    return {
        page_index: replace(heading, starts_part=page_index in part_page_numbers)
        for page_index, heading in _select_headings(candidates_by_page, title_style).items()
        if _resembles_titles(heading, titles, body_size)
        and part_page_numbers.get(page_index, 1) == 1
    }
