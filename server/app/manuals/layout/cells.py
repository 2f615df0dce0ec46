"""Finds the closed rectangles that a page's ruling lines form."""

from bisect import bisect_left
from collections.abc import Iterable

from app.manuals.pdf.geometry import Box, get_bounding_box
from app.manuals.pdf.graphics import RULE_TOLERANCE, Graphics, Rule

_MIN_CELL_EXTENT = 6.0
# More crossings than this are graph paper or a drawing, not a table.
_MAX_CORNER_COUNT = 2500
_MAX_RULE_PAIR_COUNT = 250_000
_MIN_GRID_COVERAGE = 0.9


def find_cells(graphics: Graphics) -> list[Box]:
    """Return the smallest rectangle at each top left corner, smallest first."""
    horizontals, verticals = graphics.horizontal_rules, graphics.vertical_rules
    if len(horizontals) * len(verticals) > _MAX_RULE_PAIR_COUNT:
        return []
    corners = [
        (top, left)
        for top in horizontals
        for left in verticals
        if top.spans(left.position, left.position + _MIN_CELL_EXTENT)
        and left.spans(top.position, top.position + _MIN_CELL_EXTENT)
    ]
    if len(corners) > _MAX_CORNER_COUNT:
        return []
    cells = {cell for top, left in corners if (cell := _close_cell(top, left, graphics))}
    return sorted(cells, key=lambda cell: (cell.area, cell))


def _select_following(rules: list[Rule], position: float, end: float) -> list[Rule]:
    start_index = bisect_left(rules, (position + _MIN_CELL_EXTENT,))
    return rules[start_index : bisect_left(rules, (end + RULE_TOLERANCE,))]


def _close_cell(top: Rule, left: Rule, graphics: Graphics) -> Box | None:
    bottoms = _select_following(graphics.horizontal_rules, top.position, left.end)
    for right in _select_following(graphics.vertical_rules, left.position, top.end):
        if not right.spans(top.position, top.position + _MIN_CELL_EXTENT):
            continue
        for bottom in bottoms:
            if bottom.spans(left.position, right.position):
                if right.spans(top.position, bottom.position):
                    return Box(left.position, top.position, right.position, bottom.position)
                break
    return None


def find_enclosing_cell(box: Box, cells: Iterable[Box]) -> Box | None:
    return next((cell for cell in cells if cell.contains_center(box)), None)


def _are_adjacent(first: Box, second: Box) -> bool:
    overlaps = first.measure_overlap_x(second), first.measure_overlap_y(second)
    return abs(min(overlaps)) <= RULE_TOLERANCE < max(overlaps)


def find_grids(cells: list[Box]) -> list[list[Box]]:
    """Return the groups of adjacent `cells` that tile a rectangle.

    Flowchart boxes that happen to touch leave gaps, and are not a grid.
    """
    remaining = set(cells)
    grids = []
    while remaining:
        group = [remaining.pop()]
        for cell in group:
            neighbors = {other for other in remaining if _are_adjacent(cell, other)}
            remaining -= neighbors
            group.extend(neighbors)
        coverage = sum(cell.area for cell in group) / get_bounding_box(group).area
        if len(group) > 1 and coverage >= _MIN_GRID_COVERAGE:
            grids.append(group)
    return grids
