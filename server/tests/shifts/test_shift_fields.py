import pytest
from pydantic import ValidationError

from app.shifts.schemas import PaySettingsFields, ShiftFields

SHIFT = {
    "start": "2027-01-11T19:00:00-05:00",
    "end": "2027-01-12T07:00:00-05:00",
    "breakMinutes": 30,
    "rate": 30,
    "note": "",
}


def test_shift_without_a_job_belongs_to_the_main_job():
    assert ShiftFields.model_validate(SHIFT).job_id is None


@pytest.mark.parametrize(
    ("change", "message"),
    [
        ({"end": "2027-01-12T00:00:00Z"}, "end must be after start"),
        ({"end": "2027-02-12T00:00:00Z"}, "at most 14 days"),
        ({"breakMinutes": 720}, "shorter than the shift"),
        ({"rate": -1}, "rate"),
        ({"start": "2027-01-11T19:00:00"}, "start"),
    ],
)
def test_rejects_an_invalid_shift(change, message):
    with pytest.raises(ValidationError, match=message):
        ShiftFields.model_validate(SHIFT | change)


def test_pay_settings_default_to_time_and_a_half_over_40_hours_from_sunday():
    settings = PaySettingsFields()

    assert (settings.ot_threshold_hours, settings.ot_multiplier) == (40, 1.5)
    assert settings.period_start_day == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [("otPeriodDays", 6), ("otPeriodDays", 29), ("periodStartDay", 7), ("otMultiplier", 0.5)],
)
def test_rejects_invalid_pay_settings(field, value):
    with pytest.raises(ValidationError, match=field):
        PaySettingsFields.model_validate({field: value})
