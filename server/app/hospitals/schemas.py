from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field, StringConstraints

from app.core.schemas import ApiModel

StrokeLevel = Literal["none", "ready", "primary", "thrombectomy", "comprehensive"]
FacilityKind = Literal["acuteCare", "psychiatric", "rehabilitation", "longTermCare"]
OpeningStatus = Literal["open", "limitedHours", "closed"]
TraumaLevel = Annotated[int, Field(ge=1, le=5)]


class HospitalFields(ApiModel):
    """The fields that the editor and the CSV import write."""

    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    phone: str = Field("", max_length=40)
    place_id: str | None = Field(None, min_length=1, max_length=100)
    address: str = Field("", max_length=300)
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


class HospitalRecord(HospitalFields):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    id: UUID
    agency_id: UUID
    diversion_note: str = ""
    diversion_expires_at: AwareDatetime | None = None
    updated_at: AwareDatetime
