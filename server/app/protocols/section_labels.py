"""Finds the lines that act as headings in plain text, such as `PEDIATRIC` or `**Asthma**`."""

import re
from typing import NamedTuple

_MAX_TOPIC_COUNT = 3
_LABEL_PATTERN = re.compile(r"[A-Z][^\d|.]{3,59}")
_FIRST_STEP_PATTERN = re.compile(r"1[.)]\s")
_POPULATION_PATTERN = re.compile(
    r"[-*_• ]*(adult|pa?ediatric|peds?|child|children|infant|neonat(e|al)|newborn)s?\b",
    re.IGNORECASE,
)


class LineLabels(NamedTuple):
    population: str
    topic: str


def find_labels(lines: list[str]) -> dict[int, str]:
    """Maps the index of each label line to its text without markup."""
    labels = {}
    for index, (line, next_line) in enumerate(zip(lines, [*lines[1:], ""], strict=True)):
        text = line.rstrip().strip("-*_•: ")
        if _LABEL_PATTERN.fullmatch(text) and _is_label(line.rstrip(), text, next_line):
            labels[index] = text
    return labels


def track_labels(lines: list[str], labels: dict[int, str]) -> list[LineLabels]:
    """Returns the labels in force at each line.

    A population label ends at the next unindented line that starts with a population.
    """
    current = LineLabels("", "")
    labels_by_line = []
    for index, line in enumerate(lines):
        if not line[0].isspace() and _POPULATION_PATTERN.match(line):
            current = current._replace(population=labels.get(index, ""))
        elif index in labels:
            current = current._replace(topic=labels[index])
        labels_by_line.append(current)
    return labels_by_line


def merge_labels(labels_by_line: list[LineLabels]) -> list[str]:
    """Names every population of the lines, so that mixed text is never labelled with only one."""
    populations = list(dict.fromkeys(line.population for line in labels_by_line if line.population))
    topics = list(dict.fromkeys(line.topic for line in labels_by_line if line.topic))
    return [" / ".join(names) for names in (populations, topics[:_MAX_TOPIC_COUNT]) if names]


def _is_label(line: str, text: str, next_line: str) -> bool:
    if line[0].isspace():
        return False
    if _POPULATION_PATTERN.match(text):
        return len(text.split()) <= 3
    if line.startswith(("- ", "* ", "•")) or text in ("AND/OR", "THEN"):
        return False
    is_bold = line.startswith("**") and line.rstrip(":").endswith("**")
    return is_bold or text.isupper() or bool(_FIRST_STEP_PATTERN.match(next_line))
