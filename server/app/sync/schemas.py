from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from app.accounts.schemas import AccountRecord
from app.agencies.schemas import AgencyRecord
from app.core.schemas import ApiModel
from app.formulary.schemas import MedicationRecord
from app.hospitals.schemas import HospitalRecord
from app.protocols.schemas import ProtocolRecord
from app.records.schemas import (
    CeEntryRecord,
    CertificationRecord,
    JobRecord,
    PaySettingsRecord,
    ShiftRecord,
)


class BaseChange(BaseModel):
    id: UUID


class AccountChange(BaseChange):
    type: Literal["account"]
    record: AccountRecord | None


class AgencyChange(BaseChange):
    type: Literal["agency"]
    record: AgencyRecord | None


class ProtocolChange(BaseChange):
    type: Literal["protocol"]
    record: ProtocolRecord | None


class MedicationChange(BaseChange):
    type: Literal["medication"]
    record: MedicationRecord | None


class HospitalChange(BaseChange):
    type: Literal["hospital"]
    record: HospitalRecord | None


class ShiftChange(BaseChange):
    type: Literal["shift"]
    record: ShiftRecord | None


class JobChange(BaseChange):
    type: Literal["job"]
    record: JobRecord | None


class PaySettingsChange(BaseChange):
    type: Literal["paySettings"]
    record: PaySettingsRecord | None


class CertificationChange(BaseChange):
    type: Literal["certification"]
    record: CertificationRecord | None


class CeEntryChange(BaseChange):
    type: Literal["ceEntry"]
    record: CeEntryRecord | None


Change = Annotated[
    AccountChange
    | AgencyChange
    | ProtocolChange
    | MedicationChange
    | HospitalChange
    | ShiftChange
    | JobChange
    | PaySettingsChange
    | CertificationChange
    | CeEntryChange,
    Field(discriminator="type"),
]


class SyncProgress(ApiModel):
    cursor: str
    has_more: bool
    remaining_count: int = Field(description="The number of changes after this page.")
    agency_id: UUID | None = Field(description="The agency whose data the cursor follows.")
    server_time: datetime


class SyncPage(SyncProgress):
    changes: list[Change]
