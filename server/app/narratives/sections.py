"""Splits a model's reply into sections, lines and sentences."""

import re
from dataclasses import dataclass, field

from app.narratives.formats import SECTIONS, NarrativeFormat

_LINE_MARKUP = re.compile(r"^\s*(?:#{1,6} |[-*•] |\d{1,2}[.)] |```\w*)|\*\*")
_SENTENCE_BOUNDARY = re.compile(
    r"(?:(?<=[.!?])|(?<=[.!?][\"”)]))"
    r"(?<!\b[DM][rs]\.)(?<!\bSt\.)(?<!\bMrs\.)(?<!\b[aA]pprox\.)(?<!\.[a-z]\.)\s+"
)


@dataclass
class Section:
    # None for text that precedes the first heading.
    heading: str | None
    lines: list[list[str]] = field(default_factory=list)


def split_reply(reply: str, narrative_format: NarrativeFormat) -> list[Section]:
    """Removes Markdown markers, since the narrative is pasted into a plain text field."""
    headings = {heading.lower(): heading for heading in SECTIONS[narrative_format]}
    sections = [Section(heading=None)]
    for marked_line in reply.splitlines():
        line = _LINE_MARKUP.sub("", marked_line).strip()
        label, _, remainder = line.partition(":")
        if heading := headings.get(label.strip().lower()):
            sections.append(Section(heading))
            line = remainder.strip()
        if line:
            sections[-1].lines.append(_SENTENCE_BOUNDARY.split(line))
    return sections
