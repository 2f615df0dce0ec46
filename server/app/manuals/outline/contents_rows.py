"""Reads the rows of a manual's printed table of contents."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from app.manuals.layout.lines import Line, build_lines
from app.manuals.pdf.document import Page

INDENT_TOLERANCE = 6

_LEADER_PATTERN = re.compile(r"\s*-{3,}\s*|\s*[.…_·][.…_·\s]+|\s*[…\u2003]\s*")
_PAGE_NUMBER_PATTERN = re.compile(
    r"(?:(?<=[\s.…_])|(?<=--))(?:p(?:age|g)?s?\.? ?)?(\d{1,4})(?: ?[-–,] ?\d{1,4})*$", re.IGNORECASE
)
# A page number that another column follows.
_LABELLED_PAGE_PATTERN = re.compile(r"\b(?:page|pg)\.? ?(\d{1,4})\u2003", re.IGNORECASE)
# A protocol's own number, such as "700-M9" or "C 12", in the page number's column.
_PROTOCOL_CODE_PATTERN = re.compile(r"(?:\u2003|[.…]{3} ?)([A-Z]{0,4} ?[\w.|–-]*\d[\w.|–-]*)$")
_CONTENTS_TITLE_PATTERN = re.compile(r"(?:tableof)?contents?\w{0,9}|index|page", re.IGNORECASE)
_MIN_ROW_COUNT = 3
_MIN_ROW_FRACTION = 0.5


@dataclass(frozen=True, eq=False)
class ContentsRow:
    title: str
    line: Line
    # False for a heading that groups the rows below it.
    has_reference: bool
    printed_page_number: int | None
    linked_page_index: int | None
    is_in_second_column: bool
    # 0 in a second column, where the left edge says nothing of the row's level.
    indent: float


def _parse_row(line: Line, page: Page) -> ContentsRow:
    number_match = _LABELLED_PAGE_PATTERN.search(line.text) or _PAGE_NUMBER_PATTERN.search(
        line.text
    )
    reference_match = number_match or _PROTOCOL_CODE_PATTERN.search(line.text)
    title = line.text[: reference_match.start()] if reference_match else line.text
    links = (link for link in page.links if link.box.measure_overlap_x(line.box) > 0)
    link = next(
        (link for link in links if link.box.top < line.box.center_y < link.box.bottom), None
    )
    is_in_second_column = line.box.left > 0.48 * page.box.width
    return ContentsRow(
        title=_LEADER_PATTERN.sub(" ", title).strip(" .:"),
        line=line,
        has_reference=reference_match is not None,
        printed_page_number=int(number_match[1]) if number_match else None,
        linked_page_index=link.target_page_index if link else None,
        is_in_second_column=is_in_second_column,
        indent=0 if is_in_second_column else line.box.left,
    )


def _is_wrapped_row(previous: ContentsRow, row: ContentsRow) -> bool:
    above, below = previous.line.box, row.line.box
    return (
        row.has_reference
        and not previous.has_reference
        and 0 < below.center_y - above.center_y < 1.6 * row.line.size
        and above.right > below.left + 0.6 * below.width
        and above.left < below.left + INDENT_TOLERANCE
        and previous.line.fragments[0].is_bold == row.line.fragments[0].is_bold
    )


def _join_wrapped_rows(rows: list[ContentsRow]) -> list[ContentsRow]:
    joined: list[ContentsRow] = []
    for row in rows:
        if joined and _is_wrapped_row(joined[-1], row):
            first = joined.pop()
            row = replace(row, title=f"{first.title} {row.title}", indent=first.indent)
        joined.append(row)
    return joined


def _is_list_of_references(rows: list[ContentsRow]) -> bool:
    referring_rows = [row for row in rows if row.has_reference]
    if len(referring_rows) < max(_MIN_ROW_COUNT, _MIN_ROW_FRACTION * len(rows)):
        return False
    # An index points anywhere; a table of contents mostly ascends.
    targets = [row.printed_page_number or row.linked_page_index or 0 for row in referring_rows]
    return sum(left <= right for left, right in pairwise(targets)) >= 0.7 * (len(targets) - 1)


def _is_footer(row: ContentsRow, page: Page) -> bool:
    is_at_bottom = row.line.box.top > 0.85 * page.box.height
    return is_at_bottom and row.printed_page_number == page.index + 1


def _is_contents_title(row: ContentsRow) -> bool:
    return _CONTENTS_TITLE_PATTERN.fullmatch(re.sub(r"\W", "", row.title)) is not None


def _read_page_rows(page: Page, follows_linked_contents: bool) -> list[ContentsRow]:
    all_rows = [_parse_row(line, page) for line in build_lines(page.fragments)]
    rows = [
        row
        for row in sorted(all_rows, key=lambda row: (row.is_in_second_column, row.line.box.top))
        if re.search(r"[^\W\d]{2}", row.title)
        and not (_is_contents_title(row) or _is_footer(row, page))
    ]
    if _is_list_of_references(rows):
        return _join_wrapped_rows(rows)
    # The boxes of a flowchart are often links too, so links alone need the page's title.
    if not (follows_linked_contents or any(map(_is_contents_title, all_rows))):
        return []
    linked_rows = [replace(row, has_reference=row.linked_page_index is not None) for row in rows]
    return linked_rows if _is_list_of_references(linked_rows) else []


def read_contents_rows(pages: Sequence[Page]) -> dict[int, list[ContentsRow]]:
    """Return the rows of each page that looks like a table of contents, by page index."""
    rows_by_page: dict[int, list[ContentsRow]] = {}
    for page in pages:
        previous_rows = rows_by_page.get(page.index - 1, [])
        has_numbers = any(row.printed_page_number is not None for row in previous_rows)
        if rows := _read_page_rows(page, bool(previous_rows) and not has_numbers):
            rows_by_page[page.index] = rows
    return rows_by_page
