"""Groups the rows of a formulary file into medications and reports problems by row."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from app.core.csv_row import CsvRowError
from app.core.csv_table import RowProblem, read_csv_table
from app.formulary.csv_columns import COLUMNS
from app.formulary.csv_rows import parse_row
from app.formulary.identity import get_vial_key
from app.formulary.schemas import MAX_RULE_COUNT, MedicationInput
from app.formulary.validation import find_problems


@dataclass(frozen=True)
class ParsedMedication:
    medication: MedicationInput
    row_numbers: list[int]
    """The row of each rule."""


@dataclass(frozen=True)
class ParsedFormulary:
    medications: list[ParsedMedication]
    errors: list[RowProblem]
    ignored_headers: list[str]


def parse_formulary(content: bytes, protocol_ids_by_title: Mapping[str, UUID]) -> ParsedFormulary:
    """Raises CsvFileError when the file as a whole cannot be read."""
    table = read_csv_table(content, COLUMNS)
    errors = []
    rows_by_vial: dict[str, dict[int, MedicationInput]] = defaultdict(dict)
    for row in table.rows:
        try:
            medication = parse_row(row, protocol_ids_by_title)
        except CsvRowError as error:
            errors.append(RowProblem(row_number=row.number, message=str(error)))
        else:
            rows_by_vial[get_vial_key(medication)][row.number] = medication
    medications = [_merge_rows(rows) for rows in rows_by_vial.values()]
    for parsed in medications:
        errors += _find_errors(parsed)
    errors.sort(key=lambda error: error.row_number)
    return ParsedFormulary(medications, errors, table.ignored_headers)


def _merge_rows(rows: Mapping[int, MedicationInput]) -> ParsedMedication:
    """The first row names the medication and its unit; any row can give its packaging."""
    medications = list(rows.values())
    merged_fields = {
        "rules": [rule for medication in medications for rule in medication.rules],
        "presentation": next((item.presentation for item in medications if item.presentation), ""),
    }
    return ParsedMedication(medications[0].model_copy(update=merged_fields), list(rows))


def _find_errors(parsed: ParsedMedication) -> list[RowProblem]:
    if len(parsed.row_numbers) > MAX_RULE_COUNT:
        message = f"{parsed.medication.name} has more than {MAX_RULE_COUNT} doses."
        return [RowProblem(row_number=parsed.row_numbers[MAX_RULE_COUNT], message=message)]
    return [
        RowProblem(row_number=parsed.row_numbers[problem.rule_index or 0], message=problem.message)
        for problem in find_problems(parsed.medication)
    ]
