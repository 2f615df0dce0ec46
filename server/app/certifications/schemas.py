from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.calendar_types import CalendarDate
from app.core.schemas import ApiModel

MAX_CYCLE_COUNT = 100

CeHours = Annotated[float, Field(ge=0, le=1_000)]


class CeRequirement(ApiModel):
    category: str = Field(min_length=1, max_length=80)
    hours: CeHours
    is_flexible: bool = Field(
        default=False, description="Whether surplus hours of other categories count toward it."
    )


class CertificationCycle(ApiModel):
    issued_on: CalendarDate | None = None
    expires_on: CalendarDate

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.issued_on is not None and self.expires_on < self.issued_on:
            raise ValueError("expiresOn must not be before issuedOn")
        return self


class CertificationFields(CertificationCycle):
    name: str = Field(min_length=1, max_length=120)
    issuer: str = Field(default="", max_length=120)
    number: str = Field(default="", max_length=80)
    required_ce_hours: CeHours = 0
    reminder_days: int = Field(default=60, ge=0, le=730)
    template: Literal["emr", "emt", "aemt", "paramedic"] | None = Field(
        default=None, description="The NREMT level from which `requirements` were copied."
    )
    requirements: list[CeRequirement] = Field(default=[], max_length=30)
    previous_cycles: list[CertificationCycle] = Field(
        default=[], max_length=MAX_CYCLE_COUNT, description="Oldest first."
    )


class CeEntryFields(ApiModel):
    certification_id: UUID
    course: str = Field(min_length=1, max_length=200)
    hours: float = Field(gt=0, le=1_000)
    category: str = Field(default="", max_length=80)
    date: CalendarDate
    cycle_index: int = Field(
        default=0,
        ge=0,
        le=MAX_CYCLE_COUNT,
        description="The length of the certification's `previousCycles` when it was logged.",
    )
    attachment_uri: str | None = Field(
        default=None, max_length=500, description="`/attachments/<id>`, relative to the API."
    )
    attachment_name: str = Field(default="", max_length=255)
    attachment_type: str = Field(default="", max_length=100, description="The media type.")
