"""Reduces the hierarchy of a table of contents or of bookmarks to protocol boundaries."""

from collections import Counter, defaultdict
from dataclasses import dataclass, replace
from itertools import takewhile
from typing import NamedTuple

from app.manuals.outline.titles import normalize_title

_MIN_CHAPTER_SIZE = 3
# An adult and a pediatric protocol can share a title; "Treatment" recurs in every protocol.
_MAX_TITLE_REPEAT_COUNT = 2


class Position(NamedTuple):
    page_index: int
    # 0 is the start of the page.
    top: float = 0


@dataclass(frozen=True)
class OutlineEntry:
    title: str
    level: int
    # None when the entry has no page, or its page was not found.
    position: Position | None


@dataclass(frozen=True)
class Boundary:
    """The start of a draft."""

    position: Position
    title: str
    category: str | None = None
    # A protocol whose page was not found is listed between this boundary and the next.
    precedes_missing_entry: bool = False


def _find_protocol_level(entries: list[OutlineEntry]) -> int:
    """Return the level with the most distinct titles that start a page.

    Chapters above it are fewer, and subheadings below it start mid-page or repeat.
    """
    titles_by_level: dict[int, dict[Position, str]] = defaultdict(dict)
    for entry in entries:
        if entry.position and entry.position.top == 0:
            titles_by_level[entry.level].setdefault(entry.position, normalize_title(entry.title))
    counts = {level: len(set(titles.values())) for level, titles in titles_by_level.items()}
    best_count = max(counts.values(), default=0)
    return min((level for level, count in counts.items() if count >= 0.8 * best_count), default=0)


def _list_descendants(entry: OutlineEntry, following: list[OutlineEntry]) -> list[OutlineEntry]:
    return list(takewhile(lambda other: other.level > entry.level, following))


def _remove_subheadings(entries: list[OutlineEntry]) -> list[OutlineEntry]:
    """Drop the descendants of each protocol, unless they are protocols of a nested chapter."""
    protocol_level = _find_protocol_level(entries)
    title_counts = Counter(normalize_title(entry.title) for entry in entries)
    kept_entries = []
    index = 0
    while index < len(entries):
        entry = entries[index]
        kept_entries.append(entry)
        index += 1
        if entry.level < protocol_level:
            continue
        descendants = _list_descendants(entry, entries[index:])
        page_starts = {
            other.position
            for other in descendants
            if other.position
            and other.position.top == 0
            and title_counts[normalize_title(other.title)] <= _MAX_TITLE_REPEAT_COUNT
        }
        if len(page_starts) < max(_MIN_CHAPTER_SIZE, 0.7 * len(descendants)):
            index += len(descendants)
    return kept_entries


def select_boundaries(entries: list[OutlineEntry]) -> list[Boundary]:
    entries = _remove_subheadings(entries)
    chapters: list[OutlineEntry] = []
    boundaries: dict[Position, Boundary] = {}
    last_position = None
    for entry, next_entry in zip(entries, [*entries[1:], None], strict=False):
        chapters = [chapter for chapter in chapters if chapter.level < entry.level]
        # A chapter yields its position to its first protocol.
        is_available = entry.position not in boundaries or any(
            chapter.position == entry.position for chapter in chapters
        )
        if is_chapter := next_entry is not None and next_entry.level > entry.level:
            chapters.append(entry)
        if entry.position and is_available:
            category = chapters[-1].title if chapters else None
            boundaries[entry.position] = Boundary(entry.position, entry.title, category)
            last_position = entry.position
        elif last_position and not entry.position and not is_chapter:
            boundaries[last_position] = replace(
                boundaries[last_position], precedes_missing_entry=True
            )
    return [boundaries[position] for position in sorted(boundaries)]
