from datetime import date
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import get_current_time
from app.core.schemas import ApiModel
from app.records.service import put_record
from app.sync.publishing import UserRecordType
from dev.server.seeding import SampleAgency


def get_local_today() -> date:
    return get_current_time().astimezone().date()


async def save_provider_record(
    session: AsyncSession,
    sample: SampleAgency,
    record_type: UserRecordType,
    fields: ApiModel,
    record_id: UUID | None = None,
) -> UUID:
    record_id = record_id or uuid4()
    body = {**fields.model_dump(), "updatedAt": get_current_time()}
    await put_record(session, sample.provider.id, record_type, record_id, body)
    return record_id
