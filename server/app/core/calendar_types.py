from datetime import date
from typing import Annotated

from pydantic import AfterValidator

from app.core.schemas import SUPPORTED_YEARS


def check_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"year must be from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}")
    return value


CalendarDate = Annotated[date, AfterValidator(check_year)]
