"""Splits a protocol body into the sections that the app renders and the assistant cites."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from app.protocols.section_parts import find_fenced_lines, split_parts

HEADING_SEPARATOR = " › "
MAX_SECTION_LENGTH = 2400
DEFAULT_HEADING = "Overview"
_MAX_HEADING_LENGTH = 120
_MAX_SLUG_LENGTH = 80
_HEADING_PATTERN = re.compile(r" {0,3}(#{1,6})[ \t]+(\S.*)")


@dataclass(frozen=True)
class Section:
    """`body_md` is an exact slice of the protocol body, Markdown heading line included.

    `heading` is plain text: the section's own heading after those of its ancestors.
    """

    anchor: str
    heading: str
    body_md: str


def split_sections(body_md: str) -> list[Section]:
    """Returns sections whose `body_md` values concatenate to `body_md`.

    Anchors derive from headings, so an edit under one heading keeps the other anchors.
    """
    sections: list[Section] = []
    suffix_by_anchor: dict[str, int] = {}
    for headings, text in _split_at_headings(body_md):
        for part_number, part in enumerate(split_parts(text, MAX_SECTION_LENGTH), start=1):
            heading = HEADING_SEPARATOR.join([*headings, *part.labels]) or DEFAULT_HEADING
            slug = re.sub(r"[\W_]+", "-", heading.lower())[:_MAX_SLUG_LENGTH].strip("-")
            if part_number > 1:
                heading = f"{heading} (part {part_number})"
            anchor = _allocate_anchor(slug or "section", suffix_by_anchor)
            sections.append(Section(anchor, heading, part.text))
    return sections


def _split_at_headings(body_md: str) -> Iterator[tuple[list[str], str]]:
    """Yields heading paths with their text. A heading without content joins the next one."""
    lines = body_md.splitlines(keepends=True)
    fenced_indexes = find_fenced_lines(lines)
    heading_by_level: dict[int, str] = {}
    start_index = 0
    has_content = False
    for index, line in enumerate(lines):
        match = None if index in fenced_indexes else _HEADING_PATTERN.match(line)
        if match is None:
            has_content = has_content or bool(line.strip())
            continue
        if has_content:
            yield list(heading_by_level.values()), "".join(lines[start_index:index])
            start_index, has_content = index, False
        level = len(match[1])
        heading_by_level = {key: text for key, text in heading_by_level.items() if key < level}
        heading_by_level[level] = _strip_heading_markup(match[2])
    if lines:
        yield list(heading_by_level.values()), "".join(lines[start_index:])


def _strip_heading_markup(heading_md: str) -> str:
    heading = re.sub(r"\*\*|__|`|\s#+$", "", heading_md.strip()[:_MAX_HEADING_LENGTH])
    return re.sub(r"\\([^\w\s])", r"\1", heading).strip()


def _allocate_anchor(slug: str, suffix_by_anchor: dict[str, int]) -> str:
    anchor = slug
    while anchor in suffix_by_anchor:
        suffix_by_anchor[slug] += 1
        anchor = f"{slug}-{suffix_by_anchor[slug]}"
    suffix_by_anchor[anchor] = 1
    return anchor
