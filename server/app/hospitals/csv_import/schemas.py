from enum import StrEnum

from pydantic import Field

from app.core.csv_report import CsvImportReport
from app.core.schemas import ApiModel


class ExcludedGroup(StrEnum):
    """Facilities that an import leaves out unless the admin selects them."""

    CLOSED = "closed"
    PSYCHIATRIC = "psychiatric"
    REHABILITATION = "rehabilitation"
    LONG_TERM_CARE = "longTermCare"


class HospitalImportOptions(ApiModel):
    state: str | None = Field(default=None, max_length=100)
    county: list[str] = Field(default=[], max_length=300)
    include: list[ExcludedGroup] = Field(default=[], max_length=len(ExcludedGroup))
    confirm: bool = False


class AreaCount(ApiModel):
    name: str
    row_count: int


class GroupCount(ApiModel):
    group: ExcludedGroup
    row_count: int
    is_included: bool


class HospitalImportReport(CsvImportReport):
    states: list[AreaCount]
    counties: list[AreaCount] = Field(description="Empty while rows of several states remain.")
    groups: list[GroupCount]
