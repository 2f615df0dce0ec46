"""Reads labels such as "Page 2 of 3", which restart in each part of a compiled manual."""

import re
from collections.abc import Sequence

from app.manuals.pdf.document import Page

_LABEL_PATTERN = re.compile(r"\bpage:? ?(\d+) ?of ?(\d+)\b", re.IGNORECASE)
# A longer part is a chapter, not one protocol.
_MAX_PART_PAGE_COUNT = 8


def read_part_page_numbers(pages: Sequence[Page]) -> dict[int, int]:
    """Return, by page index, the number of a page within its short part."""
    page_numbers = {}
    for page in pages:
        labels = set(_LABEL_PATTERN.findall(" ".join(f.text for f in page.fragments)))
        if len(labels) != 1:
            continue
        page_number, part_page_count = map(int, labels.pop())
        # A total that equals the length of the file numbers the whole manual.
        if page_number <= part_page_count <= min(_MAX_PART_PAGE_COUNT, len(pages) - 1):
            page_numbers[page.index] = page_number
    return page_numbers
