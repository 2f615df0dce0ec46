"""Dates and instants, bounded to years that every client parses and displays."""

from datetime import date, datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime

MIN_YEAR = 1900
MAX_YEAR = 2199

DateT = TypeVar("DateT", date, datetime)


def _check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


CalendarDate = Annotated[date, AfterValidator(_check_year)]
Instant = Annotated[AwareDatetime, AfterValidator(_check_year)]
