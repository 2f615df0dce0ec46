import re
from collections.abc import Sequence
from itertools import zip_longest

from app.manuals.outline.entries import OutlineEntry, Position
from app.manuals.outline.headings import Heading
from app.manuals.outline.titles import (
    MAX_TITLE_LENGTH,
    MIN_TITLE_SIMILARITY,
    TitleFinder,
    measure_similarity,
    normalize_title,
)
from app.manuals.pdf.links import Bookmark

# Names that word processors and PDF editors generate.
_GENERATED_TITLE_PATTERN = re.compile(
    r"untitled|blank page|(?:page|slide|sheet)[ -]?\d+|_\w+|ole_link\d+|bookmark\d*", re.IGNORECASE
)
_FILE_NAME_PATTERN = re.compile(r"[\d_]|\.\w{3,4}$")
_FILE_EXTENSION_PATTERN = re.compile(r"\.(?:pdf|docx?|vsdx?)$", re.IGNORECASE)


def _is_title_of(bookmark: Bookmark, heading: Heading) -> bool:
    titles = normalize_title(bookmark.title), normalize_title(heading.text)
    return measure_similarity(*titles) >= MIN_TITLE_SIMILARITY


def read_bookmark_entries(
    bookmarks: Sequence[Bookmark], finders: Sequence[TitleFinder], headings: dict[int, Heading]
) -> list[OutlineEntry]:
    entries = []
    for bookmark, following in zip_longest(bookmarks, bookmarks[1:]):
        title = _FILE_EXTENSION_PATTERN.sub("", bookmark.title)
        if not 0 < len(title) <= MAX_TITLE_LENGTH or _GENERATED_TITLE_PATTERN.fullmatch(title):
            continue
        matches = finders[bookmark.page_index].find_matches(title)
        heading = headings.get(bookmark.page_index)
        # Merging files into a manual leaves bookmarks that are file names.
        is_file_name = not matches and _FILE_NAME_PATTERN.search(bookmark.title)
        if is_file_name and heading and not (following and _is_title_of(following, heading)):
            title = heading.text
        position = Position(bookmark.page_index, matches[0].top if matches else 0)
        entries.append(OutlineEntry(title, bookmark.level, position))
    return entries
