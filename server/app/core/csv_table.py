"""Reads a CSV file as spreadsheets save it. Error messages are shown to the admin."""

import csv
import io
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from statistics import mode

from app.core.csv_row import Column, CsvRow, normalize_label
from app.core.errors import InvalidInputError
from app.core.schemas import ApiModel

MAX_CSV_BYTES = 10 * 1024 * 1024
MAX_CSV_ROW_COUNT = 25_000

_TOTAL_LABELS = ("Total", "Totals", "Subtotal", "Grand total")
_SEPARATORS = ",;\t|"
_HEADER_SEARCH_ROW_COUNT = 30
_MAX_COLUMN_COUNT = 500
_DECIMAL_COMMA = re.compile(r"-?\d*,\d+")


class CsvFileError(InvalidInputError):
    """The file as a whole cannot be read."""

    code = "invalid_csv"


class RowProblem(ApiModel):
    """An error or a warning in an import preview."""

    row_number: int
    message: str


@dataclass(frozen=True)
class CsvTable:
    rows: list[CsvRow]
    ignored_headers: list[str]
    """Headers that match no column. Show them, so that a misspelled one is noticed."""


@dataclass(frozen=True)
class _Header:
    separator: str
    row_number: int
    cells: list[str]
    column_names: dict[int, str]
    """`Column.name` by cell index."""


def read_csv_table(content: bytes, columns: Sequence[Column]) -> CsvTable:
    """Skips title rows, empty rows and repeated headers. Raises CsvFileError."""
    text = _decode_text(content)
    header = _find_header(text, columns)
    _validate_header(header, columns)
    records = _read_records(text, header)
    # An unquoted separator shifts the cells after it, even if the last cell is empty.
    cell_count = max(len(header.cells), mode(len(cells) for cells in records.values()))
    may_use_decimal_comma = header.separator == ";" or any(
        _DECIMAL_COMMA.fullmatch(cell) for cells in records.values() for cell in cells
    )
    rows = [
        CsvRow(
            number=number,
            cells={
                name: " ".join(cells[index].split())
                for index, name in header.column_names.items()
                if index < len(cells)
            },
            has_extra_cells=len(cells) > cell_count or _has_text(cells[len(header.cells) :]),
            may_use_decimal_comma=may_use_decimal_comma,
        )
        for number, cells in records.items()
    ]
    ignored_headers = [
        cell.strip()
        for index, cell in enumerate(header.cells)
        if cell.strip() and index not in header.column_names
    ]
    return CsvTable(rows, ignored_headers)


def format_csv_template(columns: Sequence[Column], example_rows: Sequence[Sequence[str]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows([[column.name for column in columns], *example_rows])
    return output.getvalue()


def _decode_text(content: bytes) -> str:
    if len(content) > MAX_CSV_BYTES:
        raise CsvFileError(f"The file is larger than {MAX_CSV_BYTES // 1024**2} MB.")
    message = 'This is not a UTF-8 CSV file. In your spreadsheet, save it as "CSV UTF-8".'
    if b"\0" in content:
        raise CsvFileError(message)
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise CsvFileError(message) from None


def _has_text(cells: list[str]) -> bool:
    return bool("".join(cells).strip())


def _iterate_records(text: str, separator: str, *, strict: bool) -> Iterator[tuple[int, list[str]]]:
    """Yields the row number and the cells of each non-empty row."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=separator, skipinitialspace=True, strict=strict
    )
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            if _has_text(cells):
                yield number, cells
    except csv.Error:
        raise CsvFileError(
            f"Row {number + 1} has a misplaced or unclosed quotation mark, or a very long cell."
        ) from None


def _find_header(text: str, columns: Sequence[Column]) -> _Header:
    """Returns the leading row and the separator that match the most columns."""
    names_by_label = {
        normalize_label(label): column.name
        for column in columns
        for label in (column.name, *column.aliases)
    }
    candidates = []
    for separator in _SEPARATORS:
        records = _iterate_records(text[: csv.field_size_limit()], separator, strict=False)
        for number, cells in islice(records, _HEADER_SEARCH_ROW_COUNT):
            labels = map(normalize_label, cells[:_MAX_COLUMN_COUNT])
            column_names = {
                index: names_by_label[label]
                for index, label in enumerate(labels)
                if label in names_by_label
            }
            candidates.append(_Header(separator, number, cells, column_names))
    if not candidates:
        raise CsvFileError("The file is empty.")
    return max(candidates, key=lambda header: len(header.column_names))


def _validate_header(header: _Header, columns: Sequence[Column]) -> None:
    names = list(header.column_names.values())
    missing = [column.name for column in columns if column.is_required and column.name not in names]
    if missing:
        raise CsvFileError(
            f"The file has no column for: {', '.join(missing)}. "
            "Compare its header row with the template."
        )
    for name in names:
        if names.count(name) > 1:
            raise CsvFileError(f"Row {header.row_number} has two columns for {name}. Remove one.")


def _is_total_row(cells: list[str]) -> bool:
    first_text = next(cell for cell in cells if cell.strip())
    return normalize_label(first_text) in map(normalize_label, _TOTAL_LABELS)


def _read_records(text: str, header: _Header) -> dict[int, list[str]]:
    """Returns the cells of the data rows by row number."""
    records = {}
    for number, cells in _iterate_records(text, header.separator, strict=True):
        if number > header.row_number and cells != header.cells and not _is_total_row(cells):
            records[number] = cells
        if len(records) > MAX_CSV_ROW_COUNT:
            raise CsvFileError(f"The file has more than {MAX_CSV_ROW_COUNT:,} rows.")
    if not records:
        raise CsvFileError("The file has a header but no rows.")
    return records
