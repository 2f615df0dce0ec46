"""Combines bookmarks, contents and page headings into the starts of drafts."""

from collections.abc import Sequence

from app.manuals.outline.bookmarks import read_bookmark_entries
from app.manuals.outline.contents import read_contents
from app.manuals.outline.entries import Boundary, Position, select_boundaries
from app.manuals.outline.headings import Heading, find_headings
from app.manuals.outline.titles import TitleFinder, normalize_title
from app.manuals.pdf.document import Page
from app.manuals.pdf.links import Bookmark

FRONT_MATTER_TITLE = "Front matter"
CONTENTS_TITLE = "Contents"
# An entry with this many other headings inside is a chapter whose protocols are not listed.
_MIN_CHAPTER_HEADING_COUNT = 4
# Bookmarks often include every styled paragraph, so the contents win unless they are far fewer.
_CONTENTS_WEIGHT = 1.5


def _list_heading_boundaries(
    headings: dict[int, Heading], page_indexes: range, category: str | None
) -> list[Boundary]:
    """Start a draft at each heading that differs from the one before it."""
    boundaries: list[Boundary] = []
    last_identity = None
    for page_index in page_indexes:
        if heading := headings.get(page_index):
            identity = normalize_title(heading.text)
            if identity and (identity != last_identity or heading.starts_part):
                position = Position(page_index)
                boundaries.append(Boundary(position, heading.text, category or heading.chapter))
                last_identity = identity
    return boundaries


def _subdivide(listed: Boundary, end: Position, headings: dict[int, Heading]) -> list[Boundary]:
    """Add the protocols that the outline omits between `listed` and `end`."""
    is_generated = listed.title in (FRONT_MATTER_TITLE, CONTENTS_TITLE)
    is_chapter_title = not (is_generated or listed.precedes_missing_entry)
    category = listed.category or (listed.title if is_chapter_title else None)
    page_indexes = range(listed.position.page_index, end.page_index)
    parts = _list_heading_boundaries(headings, page_indexes, category)
    later_parts = [part for part in parts if part.position > listed.position]
    if listed.precedes_missing_entry:
        return [listed, *later_parts]
    if len(later_parts) < _MIN_CHAPTER_HEADING_COUNT:
        return [listed]
    return parts if parts[0].position == listed.position else [listed, *later_parts]


def _list_outline_boundaries(
    pages: Sequence[Page], bookmarks: Sequence[Bookmark], headings: dict[int, Heading]
) -> list[Boundary]:
    finders = [TitleFinder(page) for page in pages]
    contents_entries, contents_indexes = read_contents(pages, finders, headings)
    from_contents = select_boundaries(contents_entries)
    from_bookmarks = select_boundaries(read_bookmark_entries(bookmarks, finders, headings))
    prefers_contents = _CONTENTS_WEIGHT * len(from_contents) >= len(from_bookmarks)
    listed = from_contents if prefers_contents else from_bookmarks
    # A chapter's own contents page is not the tail of the protocol before it.
    boundaries = {
        Position(index): Boundary(Position(index), CONTENTS_TITLE)
        for index in contents_indexes
        if listed and index > listed[0].position.page_index and index - 1 not in contents_indexes
    } | {boundary.position: boundary for boundary in listed}
    return [boundaries[position] for position in sorted(boundaries)]


def _include_first_page(boundaries: list[Boundary], title: str) -> list[Boundary]:
    if boundaries and boundaries[0].position == Position(0):
        return boundaries
    return [Boundary(Position(0), title), *boundaries]


def find_boundaries(
    pages: Sequence[Page],
    bookmarks: Sequence[Bookmark],
    part_page_numbers: dict[int, int],
    name: str,
) -> list[Boundary]:
    """Return boundaries in page order from the start of the first page.

    Without an outline, `name` titles the pages before the first heading.
    """
    headings = find_headings(pages, part_page_numbers)
    listed = _list_outline_boundaries(pages, bookmarks, headings)
    if not listed:
        return _include_first_page(
            _list_heading_boundaries(headings, range(len(pages)), None), name
        )
    listed = _include_first_page(listed, FRONT_MATTER_TITLE)
    ends = [*(boundary.position for boundary in listed[1:]), Position(len(pages))]
    return [
        part
        for boundary, end in zip(listed, ends, strict=True)
        for part in _subdivide(boundary, end, headings)
    ]
