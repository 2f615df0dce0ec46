"""Splits the text under one heading into parts of a citable size."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from enum import IntEnum
from itertools import accumulate, pairwise

from app.protocols.section_labels import find_labels, merge_labels, track_labels

_OVERLONG_LINE_LENGTH = 1000

_STEP_PATTERN = re.compile(r"(\d{1,3}[.)]|[-*+•])\s")
_SUB_STEP_PATTERN = re.compile(r"\(?([a-z]|[ivx]{2,4})[.)]\s")
_CONJUNCTION_PATTERN = re.compile(r"\W*(or|and|and/or|then)\W*", re.IGNORECASE)
_DOSE_PATTERN = re.compile(r"\d ?(mg|mcg|g|ml)\b", re.IGNORECASE)
_SENTENCE_END_PATTERN = re.compile(r"(?<=[a-z)]{2}[.!?] )(?=[A-Z])")
_WORD_BOUNDARY_PATTERN = re.compile(r"(?<=[a-z,;]{2} )(?=[A-Za-z]{4})")


@dataclass(frozen=True)
class Part:
    """`labels` are the plain-text headings, such as `PEDIATRIC`, that govern the text."""

    text: str
    labels: list[str]


class _Boundary(IntEnum):
    """Kinds of split position, from the least to the most preferred."""

    WORD = 0
    LINE = 1
    SENTENCE = 2
    BLOCK = 3
    LABEL = 4


def split_parts(text: str, max_length: int) -> list[Part]:
    """A part exceeds `max_length` only when one table or one step with its sub-steps does."""
    if len(text) <= max_length:
        return [Part(text, [])]
    lines = text.splitlines(keepends=True)
    line_offsets = [0, *accumulate(map(len, lines))]
    labels = find_labels(lines)
    boundaries = list(_find_boundaries(lines, line_offsets, labels))
    labels_by_line = track_labels(lines, labels)
    parts = []
    for start, end in pairwise(_select_offsets(boundaries, len(text), max_length)):
        line_range = slice(bisect_right(line_offsets, start) - 1, bisect_left(line_offsets, end))
        parts.append(Part(text[start:end], merge_labels(labels_by_line[line_range])))
    return parts


def find_fenced_lines(lines: list[str]) -> set[int]:
    """Returns the indexes of the lines that follow an opening code fence, up to the closing one."""
    indexes: set[int] = set()
    is_fenced = False
    for index, line in enumerate(lines):
        if is_fenced:
            indexes.add(index)
        is_fenced ^= line.lstrip().startswith(("```", "~~~"))
    return indexes


def _find_boundaries(
    lines: list[str], line_offsets: list[int], labels: dict[int, str]
) -> Iterator[tuple[int, _Boundary]]:
    fenced_indexes = find_fenced_lines(lines)
    margin = min(
        (_measure_indent(line) for line in lines if line.strip() and not line.startswith("#")),
        default=0,
    )
    previous_line, follows_label = "", False
    for index, line in enumerate(lines):
        if not line.strip():
            continue
        is_overlong = len(line) > _OVERLONG_LINE_LENGTH
        is_table_row = line.lstrip().startswith("|") or ("|" in line and not is_overlong)
        follows_blank_line = not lines[index - 1].strip()
        continues_table = is_table_row and "|" in previous_line and not follows_blank_line
        if _measure_indent(line) <= margin and index not in fenced_indexes and not continues_table:
            if not follows_label and not _continues_step(line.strip(), previous_line):
                boundary = _classify_line(line.strip(), previous_line, follows_blank_line)
                yield line_offsets[index], _Boundary.LABEL if index in labels else boundary
            if is_overlong and not is_table_row:
                yield from _find_inline_boundaries(line, line_offsets[index])
        previous_line, follows_label = line.strip(), index in labels


def _find_inline_boundaries(line: str, line_offset: int) -> list[tuple[int, _Boundary]]:
    patterns = {
        _Boundary.SENTENCE: _SENTENCE_END_PATTERN,
        _Boundary.WORD: _WORD_BOUNDARY_PATTERN,
    }
    return sorted(
        (line_offset + match.start(), boundary)
        for boundary, pattern in patterns.items()
        for match in pattern.finditer(line)
    )


def _continues_step(line: str, previous_line: str) -> bool:
    return (
        previous_line.rstrip("*_").endswith(":")
        or previous_line.startswith("#")
        or bool(_SUB_STEP_PATTERN.match(line))
        or any(_CONJUNCTION_PATTERN.fullmatch(text) for text in (line, previous_line))
    )


def _classify_line(line: str, previous_line: str, follows_blank_line: bool) -> _Boundary:
    # Adjacent doses are often tiers by weight or age, which mislead when shown in part.
    if _DOSE_PATTERN.search(line) and _DOSE_PATTERN.search(previous_line):
        return _Boundary.LINE
    if follows_blank_line or _STEP_PATTERN.match(line):
        return _Boundary.BLOCK
    return _Boundary.SENTENCE if line[0].isupper() else _Boundary.LINE


def _select_offsets(
    boundaries: list[tuple[int, _Boundary]], text_length: int, max_length: int
) -> list[int]:
    """Takes the most preferred boundary within each size window, or the first one after it."""
    positions = [position for position, _ in boundaries]
    min_length = max_length // 5
    offsets = [0]
    while text_length - offsets[-1] > max_length:
        first_index = bisect_left(positions, offsets[-1] + min_length)
        window_end = min(offsets[-1] + max_length, text_length - min_length)
        end_index = max(bisect_right(positions, window_end), first_index + 1)
        candidates = boundaries[first_index:end_index]
        if not candidates:
            break
        offsets.append(max(reversed(candidates), key=lambda candidate: candidate[1])[0])
    return [*offsets, text_length]


def _measure_indent(line: str) -> int:
    return len(line) - len(line.lstrip())
