"""The wording of hospital fields in an import preview."""

from collections.abc import Mapping

from app.hospitals.schemas import HospitalFields

FIELD_LABELS = {
    "name": "Name",
    "lat": "Latitude",
    "lng": "Longitude",
    "phone": "Phone",
    "place_id": "ID",
    "address": "Address",
    "facility_kind": "Type",
    "opening_status": "Status",
    "trauma_level": "Trauma level",
    "pediatric_trauma_level": "Pediatric trauma level",
    "stroke_level": "Stroke level",
    "stemi": "STEMI",
    "pediatric": "Pediatric",
    "burn": "Burn",
    "ob": "OB",
    "helipad": "Helipad",
}

_VALUE_LABELS = {
    "acuteCare": "acute care",
    "longTermCare": "long-term care",
    "limitedHours": "limited hours",
}
_ROMAN_NUMERALS = ["I", "II", "III", "IV", "V"]


def describe_value(value: object) -> str:
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, int):
        return _ROMAN_NUMERALS[value - 1]
    if value is None or value == "":
        return "none"
    return _VALUE_LABELS.get(str(value), str(value))


def describe_fields(fields: HospitalFields) -> str:
    values = fields.model_dump(
        by_alias=False, exclude_defaults=True, exclude={"name", "lat", "lng", "place_id"}
    )
    parts = [values.pop("address", f"{fields.lat}, {fields.lng}"), values.pop("phone", "No phone")]
    for name, value in values.items():
        label = FIELD_LABELS[name]
        parts.append(label if value is True else f"{label} {describe_value(value)}")
    return " · ".join(parts)


def describe_changes(current: object, changes: Mapping[str, object]) -> str:
    return " · ".join(
        f"{FIELD_LABELS[name]}: {describe_value(getattr(current, name))} → {describe_value(value)}"
        for name, value in changes.items()
    )
