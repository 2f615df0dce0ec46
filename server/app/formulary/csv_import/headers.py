"""Refuses a file in which ignoring a column would drop a limit, a weight band or an amount."""

import re
from collections.abc import Iterable

from app.core.csv_row import Column
from app.core.csv_table import CsvFileError
from app.formulary.csv_import import columns

_WORD = re.compile(r"[A-Z]?[a-z]+|[A-Z]+(?![a-z])")
_WEIGHT = r"weight|\b(?:wt|(?<!mg )(?<!mcg )(?<!per )kgs?|lbs?|pounds)\b"
_MINIMUM = r"\b(?:min|minimum|lower|low|from|mindose|minweight)\b"
_MAXIMUM = r"\b(?:max\w*|upper|high|limits?|cap|ceiling|exceed)\b"
# The first entry whose patterns all match names the accepted columns.
_SUGGESTIONS: tuple[tuple[tuple[str, ...], tuple[Column, ...]], ...] = (
    ((r"\b(?:conc|concentration\w*|strength)\b",), (columns.CONCENTRATION,)),
    ((r"\bage\b", f"{_MINIMUM}|{_MAXIMUM}"), (columns.POPULATION,)),
    ((_WEIGHT, _MINIMUM), (columns.MIN_WEIGHT,)),
    ((_WEIGHT, _MAXIMUM), (columns.MAX_WEIGHT,)),
    ((_WEIGHT,), (columns.MIN_WEIGHT, columns.MAX_WEIGHT)),
    ((_MAXIMUM,), (columns.MAX_DOSE,)),
    ((r"\bmin(?:imum|dose)?\b",), (columns.MIN_DOSE,)),
    ((r"\bdos(?:es?|age|ing)\b",), (columns.DOSE, columns.UPPER_DOSE)),
)


def validate_ignored_headers(headers: Iterable[str]) -> None:
    """Raises CsvFileError for the first of `headers` that resembles a dosing column."""
    for header in headers:
        words = " ".join(_WORD.findall(header)).lower()
        for patterns, accepted_columns in _SUGGESTIONS:
            if all(re.search(pattern, words) for pattern in patterns):
                names = " or ".join(f'"{column.name}"' for column in accepted_columns)
                raise CsvFileError(
                    f'The column "{header}" is not recognized, and doses could be wrong without '
                    f"it. Rename it to {names}, or remove it. Weights must be in kg, and dose "
                    "limits in the row's dose unit (mg for mg/kg)."
                )
