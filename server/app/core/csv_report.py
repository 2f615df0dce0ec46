"""The response that every CSV import gives, as a preview and after it is confirmed."""

from typing import Literal

from pydantic import field_serializer

from app.core.csv_table import RowProblem
from app.core.schemas import ApiModel

MAX_LISTED_ROW_COUNT = 200


class RowChange(ApiModel):
    row_number: int
    action: Literal["create", "update"]
    title: str
    detail: str


class CsvImportReport(ApiModel):
    """The counts cover the whole file; each serialized list holds its first 200 entries."""

    created_count: int
    updated_count: int
    unchanged_count: int
    error_count: int
    warning_count: int
    changes: list[RowChange]
    errors: list[RowProblem]
    warnings: list[RowProblem]
    ignored_headers: list[str]

    @field_serializer("changes")
    def truncate_changes(self, changes: list[RowChange]) -> list[RowChange]:
        return changes[:MAX_LISTED_ROW_COUNT]

    @field_serializer("errors", "warnings")
    def truncate_problems(self, problems: list[RowProblem]) -> list[RowProblem]:
        return problems[:MAX_LISTED_ROW_COUNT]


class CsvTemplate(ApiModel):
    file_name: str
    text: str
