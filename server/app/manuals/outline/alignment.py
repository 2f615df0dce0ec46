"""Chooses one position for each row of a table of contents."""

from bisect import bisect_left
from collections.abc import Mapping, Sequence
from typing import NamedTuple

from app.manuals.outline.entries import Position


class _Chain(NamedTuple):
    position: Position
    level: int
    total_score: float
    row_index: int
    previous: "_Chain | None"


def align_rows(
    scores_by_row: Sequence[Mapping[Position, float]], levels: Sequence[int]
) -> dict[int, Position]:
    """Return, by row index, the ascending positions with the highest total score.

    The order is what tells an adult protocol from the pediatric one of the same title.
    Two rows share a position only when the second is at a deeper level.
    """
    # Ascending in both position and total score; any other chain cannot be part of the best.
    frontier: list[_Chain] = []
    for row_index, (scores, level) in enumerate(zip(scores_by_row, levels, strict=True)):
        extensions = []
        for position, score in scores.items():
            index = bisect_left(frontier, (position, level), key=lambda c: (c.position, c.level))
            previous = frontier[index - 1] if index else None
            total_score = score + (previous.total_score if previous else 0)
            extensions.append(_Chain(position, level, total_score, row_index, previous))
        chains = sorted(frontier + extensions, key=lambda c: (c.position, c.level, -c.total_score))
        frontier = []
        for chain in chains:
            if not frontier or chain.total_score > frontier[-1].total_score:
                frontier.append(chain)

    positions = {}
    best = frontier[-1] if frontier else None
    while best:
        positions[best.row_index] = best.position
        best = best.previous
    return positions
