"""Groups fragments into lines, and lines into blocks."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from app.manuals.layout.cells import find_enclosing_cell
from app.manuals.pdf.fragments import Fragment
from app.manuals.pdf.geometry import Box, get_bounding_box

# Stands for a tab stop. A dash or a dot between two values would read as a range or a decimal.
WIDE_SPACE = "\u2003"


@dataclass(frozen=True)
class Line:
    fragments: list[Fragment]

    @cached_property
    def box(self) -> Box:
        return get_bounding_box(fragment.box for fragment in self.fragments)

    @cached_property
    def text(self) -> str:
        return WIDE_SPACE.join(fragment.text for fragment in self.fragments)

    @property
    def size(self) -> float:
        return max(self.fragments, key=lambda fragment: len(fragment.text)).size

    @property
    def is_bold(self) -> bool:
        return all(fragment.is_bold for fragment in self.fragments)


@dataclass(frozen=True)
class TextBlock:
    """Consecutive lines of one column, text box or cell."""

    lines: list[Line]
    cell: Box | None

    @cached_property
    def box(self) -> Box:
        return get_bounding_box(line.box for line in self.lines)


def _continues_line(previous: Fragment, fragment: Fragment) -> bool:
    return (
        not (previous.is_rotated or fragment.is_rotated)
        and fragment.box.left > previous.box.right - fragment.size
        and previous.box.measure_overlap_y(fragment.box) > 0.5 * min(previous.size, fragment.size)
    )


def build_lines(fragments: Iterable[Fragment]) -> list[Line]:
    """Join neighbors in content order only, so that side-by-side columns never interleave."""
    runs: list[list[Fragment]] = []
    for fragment in fragments:
        if runs and _continues_line(runs[-1][-1], fragment):
            runs[-1].append(fragment)
        else:
            runs.append([fragment])
    return [Line(run) for run in runs]


def _continues_block(lines: list[Line], line: Line) -> bool:
    gap = line.box.top - lines[-1].box.bottom
    extent = get_bounding_box(previous.box for previous in lines[-3:])
    return -0.5 * line.size < gap < 2 * line.size and extent.measure_overlap_x(line.box) > -40


def build_blocks(fragments: Iterable[Fragment], cells: list[Box]) -> list[TextBlock]:
    fragments_by_cell: dict[Box | None, list[Fragment]] = {}
    for fragment in fragments:
        fragments_by_cell.setdefault(find_enclosing_cell(fragment.box, cells), []).append(fragment)
    blocks: list[TextBlock] = []
    for cell, cell_fragments in fragments_by_cell.items():
        runs: list[list[Line]] = []
        for line in build_lines(cell_fragments):
            if runs and _continues_block(runs[-1], line):
                runs[-1].append(line)
            else:
                runs.append([line])
        blocks.extend(TextBlock(run, cell) for run in runs)
    return blocks
