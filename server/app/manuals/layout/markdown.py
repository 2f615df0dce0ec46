"""Writes the elements of consecutive pages as Markdown."""

import re
from itertools import groupby

from app.manuals.layout.escaping import escape_inline
from app.manuals.layout.lines import Line, TextBlock
from app.manuals.layout.paragraphs import Paragraph, build_paragraphs, is_dash_item, split_marker
from app.manuals.layout.reading_order import Element
from app.manuals.layout.tables import Cell, Table, are_edges_included
from app.manuals.layout.text_markdown import format_paragraphs

_MIN_UNRULED_ROW_COUNT = 3
_MIN_LIST_LINE_COUNT = 4
_MAX_COLUMN_TITLE_LENGTH = 60


def _format_rows(rows: list[list[str]]) -> str:
    header, *body = rows
    return "\n".join(f"| {' | '.join(row)} |" for row in [header, ["---"] * len(header), *body])


def _remove_redundant_columns(rows: list[list[Cell]]) -> list[list[Cell]]:
    """Drop empty columns, and those that only repeat their neighbor's merged cells."""
    columns = [column for column, _ in groupby(zip(*rows, strict=True)) if any(column)]
    return [list(row) for row in zip(*columns, strict=True)]


def _list_paragraphs(cell: Cell) -> list[Paragraph]:
    return [paragraph for block in cell for paragraph in build_paragraphs(block.lines, block)]


def _format_cell(cell: Cell) -> str:
    text = "\n".join(f"{item.marker} {item.text}".strip() for item in _list_paragraphs(cell))
    return escape_inline(text).replace("\n", "<br>")


def _is_bold(row: list[Cell]) -> bool:
    return all(line.is_bold for cell in row for block in cell for line in block.lines)


def _count_unruled_columns(line: Line) -> int:
    is_list_item = split_marker(line.text)[0] or is_dash_item(line.text)
    is_row = not is_list_item and not line.fragments[0].text.endswith(":")
    return len(line.fragments) if is_row else 1


def _split_block(block: TextBlock) -> list[Paragraph | str]:
    """Return the paragraphs of `block`, with its tab-aligned tables as Markdown."""
    items: list[Paragraph | str] = []
    text_lines: list[Line] = []
    for column_count, group in groupby(block.lines, key=_count_unruled_columns):
        lines = list(group)
        if column_count > 1 and len(lines) >= _MIN_UNRULED_ROW_COUNT:
            rows = [[escape_inline(part.text) for part in line.fragments] for line in lines]
            items += [*build_paragraphs(text_lines, block), _format_rows(rows)]
            text_lines = []
        else:
            text_lines += lines
    return [*items, *build_paragraphs(text_lines, block)]


def _split_cell(cell: Cell) -> list[Paragraph | str]:
    return [item for block in cell for item in _split_block(block)]


def _format_items(items: list[Paragraph | str]) -> str:
    parts: list[str] = []
    paragraphs: list[Paragraph] = []
    for item in items:
        if isinstance(item, Paragraph):
            paragraphs.append(item)
        else:
            parts += [format_paragraphs(paragraphs), item]
            paragraphs = []
    return "\n\n".join(filter(None, [*parts, format_paragraphs(paragraphs)]))


def _has_titles(row: list[Cell]) -> bool:
    return all(0 < len(_format_cell(cell)) <= _MAX_COLUMN_TITLE_LENGTH for cell in row)


def _format_column(title: Cell, cell: Cell) -> str:
    """The column's own headings go one level down, so that they stay under `title`."""
    body = re.sub(r"^## ", "### ", _format_items(_split_cell(cell)), flags=re.MULTILINE)
    return f"## {_format_cell(title)}\n\n{body}"


class MarkdownWriter:
    """Writes the pages of one protocol, in order, so that a table can continue across them."""

    def __init__(self) -> None:
        self._last_table: Table | None = None
        self._has_last_header = False

    def format_page(self, elements: list[Element]) -> str:
        items: list[Paragraph | str] = []
        for index, element in enumerate(elements):
            if isinstance(element, Table):
                items += self._split_table(element, is_page_start=index == 0)
            else:
                items += _split_block(element)
        return _format_items(items)

    def _find_inherited_header(self, table: Table, is_page_start: bool) -> list[list[Cell]]:
        """Return the header of the table that a page break or a full-width row interrupted."""
        last = self._last_table
        if last is None or len(last.column_lefts) != len(table.column_lefts):
            return []
        is_continuation = is_page_start or 0 <= table.box.top - last.box.bottom < 40
        is_aligned = are_edges_included(table.column_lefts, last.column_lefts)
        needs_header = self._has_last_header and not _is_bold(table.rows[0])
        return last.rows[:1] if is_continuation and is_aligned and needs_header else []

    def _split_table(self, table: Table, is_page_start: bool) -> list[Paragraph | str]:
        header = self._find_inherited_header(table, is_page_start)
        rows = header + table.rows
        is_lone_row = len(rows) == 1 and _has_titles(rows[0][1:])
        self._has_last_header = bool(header) or is_lone_row or _is_bold(rows[0])
        self._last_table = Table(table.box, rows, table.column_lefts)
        rows = _remove_redundant_columns(rows)
        line_counts = [sum(len(block.lines) for block in cell) for cell in rows[-1]]
        if len(rows) == 1:
            return [item for cell in rows[0] for item in _split_cell(cell)]
        # Side-by-side lists under one row of titles read better one after another.
        if len(rows) == 2 and min(line_counts) >= _MIN_LIST_LINE_COUNT and _has_titles(rows[0]):
            return [_format_column(title, cell) for title, cell in zip(*rows, strict=True)]
        return [_format_rows([[_format_cell(cell) for cell in row] for row in rows])]
