"""Joins the lines of a block into paragraphs and list items."""

import re
from dataclasses import dataclass

from app.manuals.layout.lines import Line, TextBlock

BULLET = "•"
_BULLET_PATTERN = re.compile(r"(?:[•◦▪▫■□●○◆◇♦❖➢➤►▶‣⁃∙·]\s*|o\u2003|o (?=[A-Z]))(?=\S)")
# A dash is never a marker: it can mean a negative finding ("- LOC"), so it stays in the text.
_DASH_ITEM_PATTERN = re.compile(r"[-–]\s*[^\W\d]")
_ORDINAL_PATTERN = re.compile(
    r"(\(?(?:[1-9]\d?|[a-zA-Z]|[ivx]{2,4}|[IVX]{2,4})[.)])(?:\s+(?=\S)|(?=[A-Z][a-z]))"
)
_OPEN_ENDING_PATTERN = re.compile(r"(?:[,/(<>≤≥=]|\s(?:and|or|of|to|the|a|with|for|than|every))$")
# An ending that needs a number to complete it. "See below" is complete.
_NUMBER_EXPECTED_PATTERN = re.compile(
    r"(?:[<>≤≥=]|(?<!\bsee)(?<!\bas)(?<!listed)(?<!described)(?<!shown)(?<!noted)"
    r"\s(?:below|above|under|over|than|exceeds?|reaches|least|of|to|at|is|every))$",
    re.IGNORECASE,
)
_NUMBER_MARKER_PATTERN = re.compile(r"(\d+)[.)]")


@dataclass
class Paragraph:
    # BULLET, an ordinal as printed ("3.", "b)"), or "" for plain text.
    marker: str
    # A newline is a line break that the page has and that is not a wrap.
    text: str
    lines: list[Line]

    @property
    def left(self) -> float:
        return self.lines[0].box.left

    @property
    def is_bold(self) -> bool:
        return all(line.is_bold for line in self.lines)


def split_marker(text: str) -> tuple[str, str]:
    if match := _BULLET_PATTERN.match(text):
        return BULLET, text[match.end() :]
    if match := _ORDINAL_PATTERN.match(text):
        return match[1], text[match.end() :]
    return "", text


def is_dash_item(text: str) -> bool:
    return _DASH_ITEM_PATTERN.match(text) is not None


def _is_wrapped(previous: Line, line: Line, block: TextBlock) -> bool:
    """Return whether `line` continues a sentence whose next word did not fit on `previous`."""
    if len(line.fragments) > 1:
        return False
    first_word_width = (len(line.text.split()[0]) + 1) * 0.6 * line.size
    is_previous_full = previous.box.right + first_word_width > block.box.right
    if _OPEN_ENDING_PATTERN.search(previous.text):
        return True
    if line.text[0].isdigit() and _NUMBER_EXPECTED_PATTERN.search(previous.text):
        return True
    if line.text[0].islower():
        return is_previous_full or previous.box.width > 0.6 * block.box.width
    return is_previous_full and len(previous.text) > 55 and previous.is_bold == line.is_bold


def _get_separator(previous: Line, line: Line, block: TextBlock) -> str:
    if is_dash_item(line.text):
        return "\n"
    # The hyphen is always kept: "5-" and "10" make "5-10".
    if re.search(r"\w[-–]$", previous.text):
        return ""
    # Two numbers joined by a space would read as one.
    if previous.text[-1].isdigit() and line.text[0].isdigit():
        return "\n"
    return " " if _is_wrapped(previous, line, block) else "\n"


def _continues_paragraph(paragraph: Paragraph, line: Line, block: TextBlock) -> bool:
    previous = paragraph.lines[-1]
    if line.box.top - previous.box.bottom > 0.75 * line.size:
        return False
    if _get_separator(previous, line, block) != "\n":
        return True
    if paragraph.marker:
        return line.box.left > paragraph.left + 2
    has_same_style = line.is_bold == previous.is_bold and abs(line.size - previous.size) < 1
    return has_same_style and len(line.fragments) == 1


def _is_wrapped_number(paragraph: Paragraph, line: Line, marker: str) -> bool:
    """Return whether `marker` is a value that ends the sentence of `paragraph`, not a step."""
    # "5-" followed by "10. Then" is a range, not step 10.
    if re.search(r"\d[-–]$", paragraph.text) and line.text[0].isdigit():
        return True
    number = _NUMBER_MARKER_PATTERN.fullmatch(marker)
    if not number or not _NUMBER_EXPECTED_PATTERN.search(paragraph.text):
        return False
    step = _NUMBER_MARKER_PATTERN.fullmatch(paragraph.marker)
    indent = line.box.left - paragraph.left
    is_next_step = step and int(number[1]) == int(step[1]) + 1 and indent <= 2
    is_outer_step = paragraph.marker and indent < -2
    is_first_step = number[1] == "1" and paragraph.text.endswith("below")
    return not (is_next_step or is_outer_step or is_first_step)


def build_paragraphs(lines: list[Line], block: TextBlock) -> list[Paragraph]:
    """Group `lines`, which are consecutive lines of `block`."""
    paragraphs: list[Paragraph] = []
    for line in lines:
        marker, text = split_marker(line.text)
        current = paragraphs[-1] if paragraphs else None
        is_text = not marker or (current and _is_wrapped_number(current, line, marker))
        if current and is_text and _continues_paragraph(current, line, block):
            current.text += _get_separator(current.lines[-1], line, block) + line.text
            current.lines.append(line)
        else:
            paragraphs.append(Paragraph(marker, text, [line]))
    return paragraphs
