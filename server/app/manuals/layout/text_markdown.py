"""Writes paragraphs as Markdown headings, lists and text."""

import re
from dataclasses import dataclass

from app.manuals.layout.escaping import escape_inline, escape_lines
from app.manuals.layout.lines import WIDE_SPACE
from app.manuals.layout.paragraphs import BULLET, Paragraph

_LINE_BREAK = "  \n"
_INDENT_TOLERANCE = 5.0
_NUMBER_MARKER_PATTERN = re.compile(r"(\d+)[.)]")
# No digit: a dose in bold is an instruction, not a heading.
_HEADING_PATTERN = re.compile(r"(?!(?i:yes)$)[A-Z][^\d\n.!]{2,48}")


@dataclass
class _ListLevel:
    left: float
    # The column at which the content of the level's last item starts.
    content_indent: str
    last_number: int | None


def _format_text(text: str, indent: str) -> str:
    return escape_lines(text).replace("\n", _LINE_BREAK + indent)


def _format_list_item(paragraph: Paragraph, levels: list[_ListLevel]) -> str:
    """Write one item, and update the stack of open `levels`."""
    sibling = None
    while levels and levels[-1].left > paragraph.left - _INDENT_TOLERANCE:
        sibling = levels.pop()
    indent = levels[-1].content_indent if levels else ""
    match = _NUMBER_MARKER_PATTERN.fullmatch(paragraph.marker)
    number = int(match[1]) if match else None
    # Markdown numbers a list consecutively, so any other number is written as text.
    if number is not None and sibling and sibling.last_number not in (None, number - 1):
        number = None
    marker, text = paragraph.marker, paragraph.text
    if number is None:
        marker, text = "-", text if marker == BULLET else f"{marker} {text}"
    content_indent = indent + " " * (len(marker) + 1)
    # A list needs a blank line before it, unless it is nested and starts with a bullet or 1.
    is_tight = sibling is not None or (bool(levels) and number in (None, 1))
    if sibling and number not in (None, 1) and sibling.last_number is None:
        is_tight = False
    levels.append(_ListLevel(paragraph.left, content_indent, number))
    separator = "\n" if is_tight else "\n\n"
    return f"{separator}{indent}{marker} {_format_text(text, content_indent)}"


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
