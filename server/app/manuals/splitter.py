"""Splits the pages of a manual into protocol drafts."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.manuals.layout.flags import PageFlag, find_page_flags
from app.manuals.layout.margins import is_in_margin, remove_running_text
from app.manuals.layout.markdown import MarkdownWriter
from app.manuals.layout.reading_order import arrange_page
from app.manuals.outline.boundaries import find_boundaries
from app.manuals.outline.entries import Boundary, Position
from app.manuals.outline.page_labels import read_part_page_numbers
from app.manuals.outline.titles import TitleFinder, normalize_title
from app.manuals.pdf.document import Page
from app.manuals.pdf.links import Bookmark
from app.manuals.pdf.symbols import UNDECODABLE
from app.protocols.schemas import MAX_BODY_LENGTH, MAX_CATEGORY_LENGTH, MAX_TITLE_LENGTH

BLOCK_SEPARATOR = "\n\n"
DEFAULT_CATEGORY = "General"
# Providers read these in the protocol, where the text alone would mislead them.
_NOTES_BY_FLAG = {
    PageFlag.FLOWCHART: "Flowchart: this text omits the arrows. Follow Original pages.",
    PageFlag.NO_TEXT: "This page has no readable text. See Original pages.",
    PageFlag.UNDECODABLE: "Some characters of this page could not be read. See Original pages.",
    PageFlag.PICTURE: "This page has a picture or chart. See Original pages.",
}


@dataclass(frozen=True)
class DraftPage:
    """The part of one page that belongs to a draft."""

    page_number: int
    markdown: str
    flags: list[PageFlag]


@dataclass(frozen=True)
class Draft:
    title: str
    category: str
    pages: list[DraftPage]


def split_manual(pages: Sequence[Page], bookmarks: Sequence[Bookmark], name: str) -> list[Draft]:
    """Return drafts in page order, covering every page. `name` titles untitled first pages."""
    body_pages = remove_running_text(pages)
    boundaries = find_boundaries(body_pages, bookmarks, read_part_page_numbers(pages), name)
    ends = [*(boundary.position for boundary in boundaries[1:]), Position(len(pages))]
    return [
        draft
        for start, end in zip(boundaries, ends, strict=True)
        for draft in _build_drafts(
            start, _format_pages(start, _crop_pages(body_pages, start.position, end))
        )
    ]


def _crop_pages(pages: Sequence[Page], start: Position, end: Position) -> list[Page]:
    cropped_pages = []
    for page in pages[start.page_index : end.page_index + (end.top > 0)]:
        top = start.top if page.index == start.page_index else -math.inf
        bottom = end.top if page.index == end.page_index else math.inf
        fragments = [
            fragment for fragment in page.fragments if top <= fragment.box.center_y < bottom
        ]
        cropped_pages.append(replace(page, fragments=fragments))
    return cropped_pages


def _remove_title(page: Page, title: str, top: float) -> Page:
    """Remove a page heading that only repeats `title`."""
    match = next(iter(TitleFinder(page).find_matches(title)), None)
    if match is None or match.top > top:
        return page
    if not set(match.text.split()) <= set(normalize_title(title).split()):
        return page
    return replace(page, fragments=[f for f in page.fragments if f not in match.fragments])


def _remove_repeated_margins(pages: list[Page]) -> list[Page]:
    """Keep one copy of the header and footer that every page of this protocol repeats."""
    margin_keys = [
        {(f.text, round(f.box.top / 4)): f for f in page.fragments if is_in_margin(f, page)}
        for page in pages
    ]
    repeated_keys = set(margin_keys[0]).intersection(*margin_keys)
    remaining_pages = pages[:1]
    for page, fragments_by_key in zip(pages[1:], margin_keys[1:], strict=True):
        repeats = {fragments_by_key[key] for key in repeated_keys}
        remaining_pages.append(
            replace(page, fragments=[f for f in page.fragments if f not in repeats])
        )
    return remaining_pages


def _format_pages(start: Boundary, pages: list[Page]) -> list[DraftPage]:
    writer = MarkdownWriter()
    draft_pages = []
    for titled_page in _remove_repeated_margins(pages):
        page = _remove_title(titled_page, start.title, start.position.top)
        elements = arrange_page(page)
        flags = find_page_flags(page, elements)
        notes = [f"**{note}**" for flag, note in _NOTES_BY_FLAG.items() if flag in flags]
        text = writer.format_page(elements)
        is_legible = text.count(UNDECODABLE) < len(text) / 3
        markdown = BLOCK_SEPARATOR.join([*notes[:1], text if is_legible else ""]).strip()
        draft_pages.append(DraftPage(page.index + 1, markdown, flags))
    return draft_pages


def _build_drafts(start: Boundary, pages: list[DraftPage]) -> list[Draft]:
    """Return one draft, or several of the same title when the text exceeds MAX_BODY_LENGTH."""
    title = start.title[:MAX_TITLE_LENGTH]
    category = (start.category or DEFAULT_CATEGORY)[:MAX_CATEGORY_LENGTH]
    drafts: list[Draft] = []
    body_length = 0
    for page in pages:
        page_length = len(page.markdown) + len(BLOCK_SEPARATOR)
        if not drafts or body_length + page_length > MAX_BODY_LENGTH:
            drafts.append(Draft(title, category, []))
            body_length = 0
        drafts[-1].pages.append(page)
        body_length += page_length
    return drafts
