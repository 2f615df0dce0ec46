"""Separates running headers, footers, side tabs and watermarks from a page's own text."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import replace

from app.manuals.pdf.document import Page
from app.manuals.pdf.fragments import Fragment

_MARGIN_FRACTION = 0.13
_SIDE_MARGIN_FRACTION = 0.07
_POSITION_STEP = 8
_MIN_REPEAT_COUNT = 3
# Below one half, so that headers that alternate between odd and even pages qualify.
_MIN_REPEAT_FRACTION = 0.4
# Running text of this length is recognized even on pages that place it differently.
_MIN_DISTINCTIVE_LENGTH = 12

_DATE_PATTERN = re.compile(r"\b\d{1,2} ?/ ?\d{1,2} ?/ ?(?:\d{4}|\d\d)\b")
_PAGE_LABEL_PATTERN = re.compile(r"\bpage\W{0,3}\d+(?: of \d+|$)|\d ?\| ?p ?a ?g ?e", re.IGNORECASE)
_QUANTITY_PATTERN = re.compile(
    r"\d\s*(?:%|(?:m?c?g|µg|kg|lbs?|m?l|cc|meq|mmhg|j|joules|units?|min\w*|sec\w*|bpm)\b)|[<>≤≥]",
    re.IGNORECASE,
)


def is_in_margin(fragment: Fragment, page: Page) -> bool:
    y_fraction = fragment.box.center_y / page.box.height
    return min(y_fraction, 1 - y_fraction) < _MARGIN_FRACTION


def _is_in_side_margin(fragment: Fragment, page: Page) -> bool:
    x_fraction = fragment.box.center_x / page.box.width
    return fragment.is_rotated and min(x_fraction, 1 - x_fraction) < _SIDE_MARGIN_FRACTION


def _get_repeat_key(fragment: Fragment, page: Page) -> tuple[str, int] | None:
    """Return what `fragment` shares with its repeats, or None when it cannot be running text."""
    if not (is_in_margin(fragment, page) or fragment.is_rotated):
        return None
    if _QUANTITY_PATTERN.search(fragment.text):
        return None
    # A footer is anchored to the bottom edge, which keeps it comparable on landscape pages.
    is_footer = fragment.box.center_y > page.box.center_y
    offset = fragment.box.center_y - (page.box.height if is_footer else 0)
    return re.sub(r"\d+", "#", fragment.text.replace(" ", "")), round(offset / _POSITION_STEP)


def _find_running_fragments(pages: Sequence[Page]) -> set[Fragment]:
    page_indexes_by_key: dict[tuple[str, int], set[int]] = defaultdict(set)
    keyed_fragments = [
        (key, fragment, page)
        for page in pages
        for fragment in page.fragments
        if (key := _get_repeat_key(fragment, page))
    ]
    for (text, step), _, page in keyed_fragments:
        for nearby_step in (step - 1, step, step + 1):
            page_indexes_by_key[text, nearby_step].add(page.index)

    text_page_count = sum(bool(page.fragments) for page in pages)
    document_threshold = max(_MIN_REPEAT_COUNT, _MIN_REPEAT_FRACTION * text_page_count)
    running_texts = {
        text
        for (text, _), page_indexes in page_indexes_by_key.items()
        if len(page_indexes) >= document_threshold and len(text) >= _MIN_DISTINCTIVE_LENGTH
    }
    running_fragments = set()
    for key, fragment, page in keyed_fragments:
        # A compiled manual changes these from part to part, so a few repeats suffice.
        is_recognized = (
            _is_in_side_margin(fragment, page)
            or _PAGE_LABEL_PATTERN.search(fragment.text)
            or _DATE_PATTERN.fullmatch(fragment.text)
        )
        threshold = _MIN_REPEAT_COUNT if is_recognized else document_threshold
        if key[0] in running_texts or len(page_indexes_by_key[key]) >= threshold:
            running_fragments.add(fragment)
    return running_fragments


def _is_outside_body(fragment: Fragment, body: Iterable[Fragment], page: Page) -> bool:
    """Running text has no body text between itself and the edge of the page."""
    if fragment.is_rotated:
        return True
    if fragment.box.center_y < page.box.center_y:
        return not any(other.box.bottom < fragment.box.top for other in body)
    return not any(other.box.top > fragment.box.bottom for other in body)


def remove_running_text(pages: Sequence[Page]) -> list[Page]:
    running_fragments = _find_running_fragments(pages)
    body_pages = []
    for page in pages:
        body = [fragment for fragment in page.fragments if fragment not in running_fragments]
        inner_body = [fragment for fragment in body if not is_in_margin(fragment, page)]
        fragments = [
            fragment
            for fragment in page.fragments
            if fragment not in running_fragments or not _is_outside_body(fragment, inner_body, page)
        ]
        body_pages.append(replace(page, fragments=fragments))
    return body_pages
