from datetime import datetime
from uuid import UUID

from app.certifications.schemas import CeEntryFields, CertificationFields
from app.core.schemas import ApiModel
from app.shifts.schemas import JobFields, PaySettingsFields, ShiftFields
from app.sync.publishing import UserRecordType


class RecordEdit(ApiModel):
    updated_at: datetime


class ShiftEdit(RecordEdit, ShiftFields):
    pass


class JobEdit(RecordEdit, JobFields):
    pass


class PaySettingsEdit(RecordEdit, PaySettingsFields):
    pass


class CertificationEdit(RecordEdit, CertificationFields):
    pass


class CeEntryEdit(RecordEdit, CeEntryFields):
    pass


class ShiftRecord(ShiftEdit):
    id: UUID


class JobRecord(JobEdit):
    id: UUID


class PaySettingsRecord(PaySettingsEdit):
    id: UUID


class CertificationRecord(CertificationEdit):
    id: UUID


class CeEntryRecord(CeEntryEdit):
    id: UUID


UserRecordEdit = ShiftEdit | JobEdit | PaySettingsEdit | CertificationEdit | CeEntryEdit
UserRecord = ShiftRecord | JobRecord | PaySettingsRecord | CertificationRecord | CeEntryRecord

RECORD_MODELS: dict[UserRecordType, type[UserRecord]] = {
    "shift": ShiftRecord,
    "job": JobRecord,
    "paySettings": PaySettingsRecord,
    "certification": CertificationRecord,
    "ceEntry": CeEntryRecord,
}


class DeletionResult(ApiModel):
    record: UserRecord | None
