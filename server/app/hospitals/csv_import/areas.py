"""Narrows a file to one state and to some of its counties."""

import re
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache

from app.core.csv_row import CsvRow
from app.core.csv_table import CsvFileError
from app.hospitals.csv_import import columns
from app.hospitals.csv_import.hifld import restore_case
from app.hospitals.csv_import.schemas import AreaCount
from app.places.normalization import build_name_key
from app.places.states import STATE_NAMES, find_state_code

_COUNTY_SUFFIX = re.compile(r" (county|parish|borough)$", re.IGNORECASE)


@dataclass(frozen=True)
class AreaSelection:
    rows: list[CsvRow]
    states: list[AreaCount]
    counties: list[AreaCount]


def select_area(rows: list[CsvRow], state: str | None, counties: list[str]) -> AreaSelection:
    state_counts = _count_rows(rows, _get_state)
    if state:
        state_name = _resolve_state_name(state).casefold()
        rows = [row for row in rows if _get_state(row).casefold() == state_name]
        if not rows:
            raise CsvFileError(f'The file has no rows for the state "{state}".')
    has_one_state = len({_get_state(row) for row in rows} - {""}) <= 1
    county_counts = _count_rows(rows, _get_county) if has_one_state else []
    if counties:
        if not has_one_state:
            raise CsvFileError("County names repeat across states. Choose a state as well.")
        rows = _select_counties(rows, counties)
    return AreaSelection(rows, state_counts, county_counts)


def _select_counties(rows: list[CsvRow], counties: list[str]) -> list[CsvRow]:
    row_keys = [_build_county_key(_get_county(row)) for row in rows]
    present_keys = set(row_keys)
    for county in counties:
        if _build_county_key(county) not in present_keys:
            raise CsvFileError(f'The file has no rows for the county "{county}".')
    selected_keys = set(map(_build_county_key, counties))
    return [row for row, key in zip(rows, row_keys, strict=True) if key in selected_keys]


@lru_cache(maxsize=256)
def _resolve_state_name(text: str) -> str:
    return STATE_NAMES.get(find_state_code(text) or "", text)


def _get_state(row: CsvRow) -> str:
    return _resolve_state_name(row.cells.get(columns.STATE.name, "")[:100])


def _get_county(row: CsvRow) -> str:
    return restore_case(row.cells.get(columns.COUNTY.name, "")[:100])


def _build_county_key(county: str) -> str:
    return build_name_key(_COUNTY_SUFFIX.sub("", county.strip()))


def _count_rows(rows: list[CsvRow], get_area: Callable[[CsvRow], str]) -> list[AreaCount]:
    counts = Counter(filter(None, map(get_area, rows)))
    return [AreaCount(name=name, row_count=count) for name, count in sorted(counts.items())]
