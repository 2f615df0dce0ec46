"""Orders the blocks and tables of a page as a reader follows them."""

from app.manuals.layout.cells import find_cells, find_grids
from app.manuals.layout.lines import TextBlock, build_blocks
from app.manuals.layout.tables import Table, build_tables, split_at_gaps
from app.manuals.pdf.document import Page
from app.manuals.pdf.fragments import Fragment
from app.manuals.pdf.geometry import Box

_HEADER_HEIGHT = 26
_MAX_BOX_PADDING = 60

Element = TextBlock | Table


def arrange_page(page: Page) -> list[Element]:
    """Return elements that together hold every fragment of `page`."""
    cells = find_cells(page.graphics)
    grids = find_grids(cells)
    for grid in grids:
        header_cells = _find_unruled_header(grid, page.fragments)
        grid += header_cells
        cells[:0] = header_cells
    blocks = build_blocks(page.fragments, cells)
    tables = build_tables(grids, blocks)
    tabled_ids = {
        id(block) for table in tables for row in table.rows for cell in row for block in cell
    }
    return _sort_elements([*tables, *(block for block in blocks if id(block) not in tabled_ids)])


def _find_unruled_header(grid: list[Box], fragments: list[Fragment]) -> list[Box]:
    """Return cells for column titles, such as "BLS" and "ALS", that sit just above `grid`."""
    top = min(cell.top for cell in grid)
    header_cells = [Box(c.left, top - _HEADER_HEIGHT, c.right, top) for c in grid if c.top == top]
    for cell in header_cells:
        titles = [
            f
            for f in fragments
            if cell.measure_overlap_x(f.box) > 0 and cell.top < f.box.center_y < top
        ]
        if len(titles) != 1 or not (
            titles[0].is_bold
            and cell.left <= titles[0].box.left < titles[0].box.right <= cell.right
        ):
            return []
    return header_cells if len(header_cells) > 1 else []


def _get_column_span(element: Element) -> tuple[float, float]:
    """A wide box with a short text still spans, and so ends, the branches above it."""
    cell = element.cell if isinstance(element, TextBlock) else None
    box = cell if cell and cell.height < element.box.height + _MAX_BOX_PADDING else element.box
    return box.left, box.right


def _split_columns(elements: list[Element]) -> list[list[Element]]:
    return split_at_gaps(elements, _get_column_span)


def _split_bands(elements: list[Element]) -> list[list[Element]]:
    """Cut at horizontal gaps, except across columns: each branch of a flowchart stays whole."""
    bands: list[list[Element]] = []
    for band in split_at_gaps(elements, lambda element: (element.box.top, element.box.bottom)):
        if bands and 1 < len(_split_columns(bands[-1])) == len(_split_columns(bands[-1] + band)):
            bands[-1].extend(band)
        else:
            bands.append(band)
    return bands


def _sort_elements(elements: list[Element]) -> list[Element]:
    for split_elements in (_split_bands, _split_columns):
        groups = split_elements(elements)
        if len(groups) > 1:
            return [element for group in groups for element in _sort_elements(group)]
    return sorted(elements, key=lambda element: (element.box.top, element.box.left))
