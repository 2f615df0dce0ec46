from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from app.agencies.schemas import PhoneNumber
from app.core.schemas import ApiModel

MAX_NAME_LENGTH = 200
MAX_ADDRESS_LENGTH = 300
MAX_PLACE_ID_LENGTH = 100
MAX_DIVERSION_MINUTES = 7 * 24 * 60

StrokeLevel = Literal["none", "ready", "primary", "thrombectomy", "comprehensive"]
FacilityKind = Literal["acuteCare", "psychiatric", "rehabilitation", "longTermCare"]
OpeningStatus = Literal["open", "limitedHours", "closed"]
TraumaLevel = Annotated[int, Field(ge=1, le=5)]
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]


class HospitalFields(ApiModel):
    """The fields that the editor and the CSV import write."""

    name: TrimmedText = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    phone: PhoneNumber | Literal[""] = ""
    place_id: str | None = Field(default=None, min_length=1, max_length=MAX_PLACE_ID_LENGTH)
    address: TrimmedText = Field(default="", max_length=MAX_ADDRESS_LENGTH)
    facility_kind: FacilityKind = "acuteCare"
    opening_status: OpeningStatus = "open"
    trauma_level: TraumaLevel | None = None
    pediatric_trauma_level: TraumaLevel | None = None
    stroke_level: StrokeLevel = "none"
    stemi: bool = False
    pediatric: bool = False
    burn: bool = False
    ob: bool = False
    helipad: bool = False


class HospitalRevision(ApiModel):
    revision: int = Field(description="The revision that the admin saw; 409 if it is stale.")


class HospitalEdit(HospitalFields, HospitalRevision):
    """An omitted optional field keeps its value."""


class Diversion(HospitalRevision):
    note: TrimmedText = Field(default="", max_length=200)
    duration_minutes: int = Field(ge=1, le=MAX_DIVERSION_MINUTES)


class HospitalRecord(HospitalFields):
    id: UUID
    agency_id: UUID
    revision: int
    diversion_note: str
    diversion_expires_at: AwareDatetime | None
    updated_at: AwareDatetime
