from datetime import datetime, timedelta
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.calendar_types import CalendarDate
from app.core.schemas import ApiModel

MAX_SHIFT_DURATION = timedelta(days=14)

HourlyRate = Annotated[float, Field(ge=0, le=10_000)]
JobColor = Literal["teal", "amber", "violet", "rose", "green", "blue"]


class ShiftFields(ApiModel):
    start: datetime
    end: datetime
    break_minutes: int = Field(default=0, ge=0, le=MAX_SHIFT_DURATION // timedelta(minutes=1))
    rate: HourlyRate
    note: str = Field(default="", max_length=2_000)
    job_id: UUID | None = Field(default=None, description="Null for the main job.")
    rotation_id: UUID | None = Field(
        default=None, description="Shared by the shifts that one rotation generated."
    )

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        duration = self.end - self.start
        if duration <= timedelta(0):
            raise ValueError("end must be after start")
        if duration > MAX_SHIFT_DURATION:
            raise ValueError(f"end must be at most {MAX_SHIFT_DURATION.days} days after start")
        if timedelta(minutes=self.break_minutes) >= duration:
            raise ValueError("breakMinutes must be shorter than the shift")
        return self


class PaySettingsFields(ApiModel):
    """The main job, to which every shift without a `jobId` belongs. Its id is the user's id."""

    name: str = Field(default="", max_length=80)
    color: JobColor = "teal"
    rate: HourlyRate | None = Field(default=None, description="Prefills new shifts.")
    ot_threshold_hours: float = Field(default=40, gt=0, le=28 * 24)
    ot_multiplier: float = Field(default=1.5, ge=1, le=10)
    period_start_day: int = Field(default=0, ge=0, le=6, description="0 is Sunday.")
    pay_period_weeks: int = Field(default=1, ge=1, le=2)
    pay_period_anchor: CalendarDate | None = Field(
        default=None, description="A date in the first week of any two-week pay period."
    )
    ot_period_days: int = Field(default=7, ge=7, le=28)
    ot_period_anchor: CalendarDate | None = Field(
        default=None, description="The first day of any overtime period longer than 7 days."
    )


class JobFields(PaySettingsFields):
    """A job besides the main job."""

    name: str = Field(min_length=1, max_length=80)
