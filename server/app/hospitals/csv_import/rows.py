"""Turns one CSV row into hospital fields. Messages are shown to the admin."""

import re
from dataclasses import dataclass, replace

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from app.core.csv_row import CsvRow, CsvRowError
from app.hospitals.coordinates import describe_coordinate_error
from app.hospitals.csv_import import columns, hifld, vocabulary
from app.hospitals.csv_import.descriptions import FIELD_LABELS
from app.hospitals.schemas import HospitalFields

_UNKNOWN_VALUES = {"not available", "n/a", "unknown", "-"}
_US_PHONE = re.compile(r"(?:\+?1)?\W*(\d{3})\W*(\d{3})\W*(\d{4})", re.ASCII)
_BOOLEAN_COLUMNS = {
    "stemi": columns.STEMI,
    "pediatric": columns.PEDIATRIC,
    "burn": columns.BURN,
    "ob": columns.OB,
    "helipad": columns.HELIPAD,
}
_TRAUMA_COLUMNS = {
    "trauma_level": columns.TRAUMA,
    "pediatric_trauma_level": columns.PEDIATRIC_TRAUMA,
}
# Five decimals are about a meter. More would differ each time a spreadsheet saves the file.
_COORDINATE_DECIMALS = 5


@dataclass(frozen=True)
class HospitalRow:
    number: int
    fields: HospitalFields
    """`model_fields_set` holds only the fields for which the row has a value."""
    is_from_hifld: bool
    warnings: list[str]


def parse_hospital_row(row: CsvRow) -> HospitalRow:
    """Raises CsvRowError."""
    is_from_hifld = columns.NAICS.name in row.cells
    known_cells = {
        name: text for name, text in row.cells.items() if text.lower() not in _UNKNOWN_VALUES
    }
    row = replace(row, cells=known_cells)
    trauma_levels, warnings = _parse_trauma_levels(row, is_from_hifld)
    values = _parse_values(row)
    if is_from_hifld:
        warnings += hifld.correct_values(row, values)
    supplied_values = {name: value for name, value in values.items() if value not in (None, "")}
    try:
        fields = HospitalFields.model_validate(supplied_values | trauma_levels)
    except ValidationError as error:
        field_name = to_snake(str(error.errors()[0]["loc"][0]))
        if field_name == "phone":
            raise row.create_error(columns.PHONE, "is not a single phone number.") from None
        raise CsvRowError(f"{FIELD_LABELS[field_name]} is too long.") from None
    return HospitalRow(row.number, fields, is_from_hifld, warnings)


def _parse_values(row: CsvRow) -> dict[str, object]:
    """None and the empty string stand for a value that the row does not supply."""
    phone = row.get_text(columns.PHONE)
    us_phone = _US_PHONE.fullmatch(phone[:40])
    return {
        "name": row.get_text(columns.NAME),
        **_parse_coordinates(row),
        "phone": "({}) {}-{}".format(*us_phone.groups()) if us_phone else phone,
        # A spreadsheet saves the ID "0012" as "12" or "12.0".
        "place_id": row.get_text(columns.ID).removesuffix(".0").lstrip("0"),
        "address": _format_address(row),
        "facility_kind": row.parse_choice(
            columns.TYPE,
            vocabulary.FACILITY_KINDS,
            "acute care, psychiatric, rehabilitation or long-term care",
        ),
        "opening_status": row.parse_choice(
            columns.STATUS, vocabulary.OPENING_STATUSES, "open, limited hours or closed"
        ),
        "stroke_level": row.parse_choice(
            columns.STROKE,
            vocabulary.STROKE_LEVELS,
            "none, ready, primary, thrombectomy or comprehensive",
        ),
        **{name: row.parse_boolean(column) for name, column in _BOOLEAN_COLUMNS.items()},
    }


def _parse_coordinates(row: CsvRow) -> dict[str, float]:
    lat, lng = (
        round(float(row.parse_decimal(column, is_below_thousand=True) or 0), _COORDINATE_DECIMALS)
        for column in (columns.LATITUDE, columns.LONGITUDE)
    )
    if message := describe_coordinate_error(lat, lng):
        raise CsvRowError(message)
    return {"lat": lat, "lng": lng}


def _format_address(row: CsvRow) -> str:
    street = hifld.restore_case(row.get_text(columns.ADDRESS))
    if not street:
        return ""
    zip_code = row.get_text(columns.ZIP).removesuffix(".0")
    state_and_zip = f"{row.get_text(columns.STATE)} {zip_code and zip_code.zfill(5)}".strip()
    city = hifld.restore_case(row.get_text(columns.CITY))
    return ", ".join(filter(None, [street, city, state_and_zip]))


def _parse_trauma_levels(
    row: CsvRow, is_from_hifld: bool
) -> tuple[dict[str, int | None], list[str]]:
    """Returns the levels by field name, and warnings."""
    levels: dict[str, int | None] = {}
    warnings = []
    for field_name, column in _TRAUMA_COLUMNS.items():
        designations = vocabulary.parse_trauma_designations(row.get_text(column), field_name)
        levels |= designations.levels_by_field
        for text in designations.unrecognized:
            if not is_from_hifld:
                raise row.create_error(column, "is not recognized. Use I, II, III, IV, V or none.")
            warnings.append(f'Trauma designation "{text}" is not a level. Set it in the editor.')
    return levels, warnings
