from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base
from app.hospitals.schemas import FacilityKind, OpeningStatus, StrokeLevel


class Hospital(Base):
    __tablename__ = "hospitals"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    phone: Mapped[str]
    # The ID column of an imported file, by which the next import finds the hospital.
    place_id: Mapped[str | None]
    address: Mapped[str]
    facility_kind: Mapped[FacilityKind] = mapped_column(Text)
    opening_status: Mapped[OpeningStatus] = mapped_column(Text)
    trauma_level: Mapped[int | None]
    pediatric_trauma_level: Mapped[int | None]
    stroke_level: Mapped[StrokeLevel] = mapped_column(Text)
    stemi: Mapped[bool]
    pediatric: Mapped[bool]
    burn: Mapped[bool]
    ob: Mapped[bool]
    helipad: Mapped[bool]
    diversion_note: Mapped[str]
    diversion_expires_at: Mapped[datetime | None]
    # The fields whose values an admin supplied. An import of HIFLD never overwrites them.
    admin_fields: Mapped[list[str]] = mapped_column(ARRAY(Text))
    revision: Mapped[int]
    updated_at: Mapped[datetime]
