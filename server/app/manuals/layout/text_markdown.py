"""Writes paragraphs as Markdown headings, lists and text."""

import re
from typing import NamedTuple

from app.manuals.layout.escaping import escape_inline, escape_lines
from app.manuals.layout.lines import WIDE_SPACE
from app.manuals.layout.paragraphs import BULLET, Paragraph

_LINE_BREAK = "  \n"
_INDENT_TOLERANCE = 5.0
# No digit: a dose in bold is an instruction, not a heading.
_HEADING_PATTERN = re.compile(r"(?!(?i:yes)$)[A-Z][^\d\n.!]{2,48}")


class _ListLevel(NamedTuple):
    left: float
    # The column at which the text of the level's last item starts.
    content_indent: str


def _format_text(text: str, indent: str) -> str:
    return escape_lines(text).replace("\n", _LINE_BREAK + indent)


def _format_list_item(paragraph: Paragraph, levels: list[_ListLevel]) -> str:
    """Write one item, and update the stack of open `levels`."""
    separator = "\n" if levels else "\n\n"
    while levels and levels[-1].left > paragraph.left - _INDENT_TOLERANCE:
        levels.pop()
    indent = levels[-1].content_indent if levels else ""
    # The app displays every marker as written, and never renumbers steps.
    marker = "*" if paragraph.marker == BULLET else paragraph.marker
    content_indent = indent + " " * (len(marker) + 1)
    levels.append(_ListLevel(paragraph.left, content_indent))
    return f"{separator}{indent}{marker} {_format_text(paragraph.text, content_indent)}"


def _format_paragraph(paragraph: Paragraph) -> str:
    first_fragment = paragraph.lines[0].fragments[0]
    label, _, value = paragraph.text.partition(WIDE_SPACE)
    if (
        value
        and first_fragment.is_bold
        and label.endswith(":")
        and _HEADING_PATTERN.fullmatch(label)
    ):
        return f"## {escape_inline(label.rstrip(':'))}\n\n{_format_text(value, '')}"
    if not paragraph.is_bold:
        return _format_text(paragraph.text, "")
    if _HEADING_PATTERN.fullmatch(paragraph.text):
        return f"## {escape_inline(paragraph.text.rstrip(':'))}"
    return f"**{_format_text(paragraph.text, '')}**"


def format_paragraphs(paragraphs: list[Paragraph]) -> str:
    levels: list[_ListLevel] = []
    parts = []
    for paragraph in paragraphs:
        if paragraph.marker:
            parts.append(_format_list_item(paragraph, levels))
        else:
            levels.clear()
            parts.append(f"\n\n{_format_paragraph(paragraph)}")
    return "".join(parts).strip()
