import re
from datetime import datetime

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
# Conversion between time zones overflows near the limits of datetime.
SUPPORTED_YEARS = range(1900, 3000)


def check_storable(value: object) -> None:
    if isinstance(value, str):
        if UNSTORABLE_CHARACTER.search(value):
            raise ValueError("text must not contain NUL or a lone surrogate")
    elif isinstance(value, datetime):
        if value.tzinfo is None:
            raise ValueError("datetime must have a UTC offset")
        if value.year not in SUPPORTED_YEARS:
            raise ValueError(f"year must be from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}")
    elif isinstance(value, dict):
        check_storable(list(value.items()))
    elif isinstance(value, list | tuple | set):
        for item in value:
            check_storable(item)


class ApiModel(BaseModel):
    """Base of every request and response body: camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_value(cls, value: object) -> object:
        check_storable(value)
        return value


class ErrorResponse(ApiModel):
    code: str
    message: str
