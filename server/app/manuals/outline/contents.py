"""Resolves the rows of a printed table of contents to positions in the PDF."""

from collections import Counter
from collections.abc import Sequence

from app.manuals.outline.alignment import align_rows
from app.manuals.outline.candidates import HINTED_EXACT_SCORE, CandidateScorer
from app.manuals.outline.contents_rows import INDENT_TOLERANCE, ContentsRow, read_contents_rows
from app.manuals.outline.entries import OutlineEntry, Position
from app.manuals.outline.headings import Heading
from app.manuals.outline.titles import TitleFinder, normalize_title
from app.manuals.pdf.document import Page
from app.manuals.pdf.geometry import cluster_positions

_MIN_MATCHED_FRACTION = 0.4


def _assign_unmatched_row_positions(
    rows: list[ContentsRow], positions: dict[int, Position], page_count: int
) -> None:
    """Place rows whose title is not printed as text, such as scanned forms, by link or number."""
    offset = None
    previous = Position(-1)
    for row_index, row in enumerate(rows):
        if row_index not in positions and row.has_reference:
            following_positions = (
                positions[i] for i in range(row_index, len(rows)) if i in positions
            )
            following = next(following_positions, Position(page_count))
            hints = [row.linked_page_index]
            if offset is not None and row.printed_page_number is not None:
                hints.append(row.printed_page_number + offset)
            for page_index in hints:
                if page_index is not None and previous < Position(page_index) < following:
                    positions.setdefault(row_index, Position(page_index))
        if row_index in positions:
            previous = positions[row_index]
            if row.printed_page_number is not None:
                offset = previous.page_index - row.printed_page_number


def _remove_page_headers(rows: list[ContentsRow]) -> list[ContentsRow]:
    """A heading that repeats, or is the only one, does not name a group of protocols."""
    counts = Counter(row.title for row in rows if not row.has_reference)
    return [row for row in rows if row.has_reference or counts[row.title] == 1 < len(counts)]


def _list_levels(rows: list[ContentsRow]) -> list[int]:
    indents = cluster_positions((row.indent for row in rows if row.has_reference), INDENT_TOLERANCE)
    return [sum(i <= row.indent for i in indents) if row.has_reference else -1 for row in rows]


def _resolve_table(
    rows: list[ContentsRow], scores: dict[ContentsRow, dict[Position, float]], page_count: int
) -> list[OutlineEntry]:
    levels = _list_levels(rows)
    positions = align_rows([scores[row] for row in rows], levels)
    _assign_unmatched_row_positions(rows, positions, page_count)
    # A row that is listed out of order still has its exact match.
    for row_index, row in enumerate(rows):
        exact_positions = [p for p, score in scores[row].items() if score >= HINTED_EXACT_SCORE]
        if len(exact_positions) == 1:
            positions.setdefault(row_index, exact_positions[0])
    return [OutlineEntry(row.title, levels[i], positions.get(i)) for i, row in enumerate(rows)]


def read_contents(
    pages: Sequence[Page], finders: Sequence[TitleFinder], headings: dict[int, Heading]
) -> tuple[list[OutlineEntry], list[int]]:
    """Return the entries of the contents, and the indexes of the pages that print them."""
    rows_by_page = read_contents_rows(pages)
    scorer = CandidateScorer(
        {index: finder for index, finder in enumerate(finders) if index not in rows_by_page},
        {i: normalize_title(h.text) for i, h in headings.items() if i not in rows_by_page},
        [row for rows in rows_by_page.values() for row in rows],
    )
    scores = {row: scorer.score_positions(row) for rows in rows_by_page.values() for row in rows}
    # A dose chart also has rows that end in ascending numbers, but they name no page's title.
    page_indexes = [
        page_index
        for page_index, rows in rows_by_page.items()
        if sum(bool(scores[row]) for row in rows)
        >= max(2, _MIN_MATCHED_FRACTION * sum(row.has_reference for row in rows))
    ]
    tables: list[list[ContentsRow]] = []
    for page_index in page_indexes:
        if page_index - 1 not in page_indexes:
            tables.append([])
        tables[-1] += rows_by_page[page_index]

    entries: list[OutlineEntry] = []
    for rows in tables:
        table_entries = _resolve_table(_remove_page_headers(rows), scores, len(pages))
        positions = {entry.position for entry in table_entries} - {None}
        # A chapter's own contents page usually repeats the main one.
        if len(positions - {entry.position for entry in entries}) > len(positions) / 2:
            entries += table_entries
    return entries, page_indexes
