"""Groups the rows of a formulary file into medications and reports problems by row."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from app.core.csv_row import CsvRow, CsvRowError
from app.core.csv_table import RowProblem, read_csv_table
from app.formulary.csv_import.columns import COLUMNS, MEDICATION
from app.formulary.csv_import.headers import validate_ignored_headers
from app.formulary.csv_import.rows import parse_row
from app.formulary.identity import get_vial_key, normalize_name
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
    excluded_medications: list[ParsedMedication]
    """Vials of a drug with an error in any row: importing the rest would drop a dose."""
    errors: list[RowProblem]
    ignored_headers: list[str]


def parse_formulary(content: bytes, protocol_ids_by_title: Mapping[str, UUID]) -> ParsedFormulary:
    """Raises CsvFileError when the file as a whole cannot be read."""
    table = read_csv_table(content, COLUMNS)
    validate_ignored_headers(table.ignored_headers)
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
    invalid_names = _get_drug_names(table.rows, {error.row_number for error in errors})
    formulary = ParsedFormulary([], [], errors, table.ignored_headers)
    for parsed in medications:
        is_invalid = normalize_name(parsed.medication.name) in invalid_names
        (formulary.excluded_medications if is_invalid else formulary.medications).append(parsed)
    return formulary


def _get_drug_names(rows: list[CsvRow], row_numbers: set[int]) -> set[str]:
    """A row with no name belongs to the drug above it, as under a merged cell."""
    names = set()
    name = ""
    for row in rows:
        name = normalize_name(row.cells.get(MEDICATION.name, "")) or name
        if row.number in row_numbers:
            names.add(name)
    return names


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
