"""Arranges the text inside a grid of cells as tables."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from app.manuals.layout.lines import TextBlock
from app.manuals.pdf.geometry import Box, cluster_positions, get_bounding_box
from app.manuals.pdf.graphics import RULE_TOLERANCE

Item = TypeVar("Item")
Cell = tuple[TextBlock, ...]


@dataclass(frozen=True)
class Table:
    box: Box
    # A merged cell appears at every position that it covers.
    rows: list[list[Cell]]
    column_lefts: list[float]


def split_at_gaps(
    items: Iterable[Item], get_span: Callable[[Item], tuple[float, float]]
) -> list[list[Item]]:
    """Partition `items`, in order, wherever no span crosses."""
    groups: list[list[Item]] = []
    group_end = 0.0
    for item in sorted(items, key=get_span):
        start, end = get_span(item)
        if groups and start < group_end - RULE_TOLERANCE:
            groups[-1].append(item)
            group_end = max(group_end, end)
        else:
            groups.append([item])
            group_end = end
    return groups


def _cluster_edges(edges: Iterable[float]) -> list[float]:
    return cluster_positions(edges, RULE_TOLERANCE)


def are_edges_included(edges: Sequence[float], others: Sequence[float]) -> bool:
    return all(any(abs(edge - other) <= RULE_TOLERANCE for other in others) for edge in edges)


def _shares_columns(first: list[Box], second: list[Box]) -> bool:
    first_lefts, second_lefts = (_cluster_edges(c.left for c in cells) for cells in (first, second))
    shorter, longer = sorted((first_lefts, second_lefts), key=len)
    return len(shorter) > 1 and are_edges_included(shorter, longer)


def _build_table(cells: list[Box], blocks_by_cell: dict[Box | None, list[TextBlock]]) -> Table:
    lefts = _cluster_edges(cell.left for cell in cells)
    rows = []
    for top in _cluster_edges(cell.top for cell in cells):
        row_cells = [cell for cell in cells if cell.top <= top + RULE_TOLERANCE < cell.bottom]
        row = [
            next(
                (cell for cell in row_cells if cell.left <= left + RULE_TOLERANCE < cell.right),
                None,
            )
            for left in lefts
        ]
        rows.append([tuple(blocks_by_cell.get(cell, ())) if cell else () for cell in row])
    return Table(get_bounding_box(cells), [row for row in rows if any(row)], lefts)


def build_tables(grids: list[list[Box]], blocks: list[TextBlock]) -> list[Table]:
    """Return the multi-column parts of `grids`. A row of one cell stays ordinary text."""
    blocks_by_cell: dict[Box | None, list[TextBlock]] = {}
    for block in sorted(blocks, key=lambda block: block.box.top):
        blocks_by_cell.setdefault(block.cell, []).append(block)
    tables: list[Table] = []
    for grid in grids:
        parts: list[list[Box]] = []
        for band in split_at_gaps(grid, lambda cell: (cell.top, cell.bottom)):
            if parts and _shares_columns(parts[-1], band):
                parts[-1].extend(band)
            else:
                parts.append(band)
        tables.extend(_build_table(part, blocks_by_cell) for part in parts)
    return [table for table in tables if table.rows and len(table.column_lefts) > 1]
