"""Last-write-wins storage of the records that a user edits offline."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import get_current_time
from app.core.errors import InvalidInputError, describe_validation_errors
from app.core.quotas import Quota, consume_quota
from app.records.schemas import RECORD_MODELS, UserRecord
from app.sync.models import SyncChange
from app.sync.publishing import UserRecordType, lock_scope, publish_changes

RECORD_WRITES = Quota("record write", 20_000, timedelta(hours=1))
# Devices keep timestamps in whole milliseconds.
TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)


def parse_record(record_type: UserRecordType, record_id: UUID, body: object) -> UserRecord:
    if not isinstance(body, dict):
        raise InvalidInputError("The request body must be a JSON object.")
    try:
        return RECORD_MODELS[record_type].model_validate({**body, "id": record_id})
    except ValidationError as error:
        raise InvalidInputError(describe_validation_errors(error.errors())) from error


def clamp_timestamp(updated_at: datetime, stored: SyncChange | None) -> datetime:
    """Limit a future timestamp to the present, keeping it after the edit that it replaces."""
    now = get_current_time()
    limit = now.replace(microsecond=now.microsecond // 1000 * 1000)
    if stored is not None:
        limit = max(limit, stored.updated_at + TIMESTAMP_RESOLUTION)
    return min(updated_at, limit).astimezone(UTC)


async def write_record(
    session: AsyncSession,
    user_id: UUID,
    record_type: UserRecordType,
    record_id: UUID,
    record: UserRecord | None,
    updated_at: datetime,
) -> UserRecord | None:
    """Store an edit, or a deletion (None), unless the stored one is as new. Return the winner."""
    await lock_scope(session, user_id)
    await consume_quota(session, RECORD_WRITES, user_id)
    key = (user_id, record_type, record_id)
    stored = await session.get(SyncChange, key, populate_existing=True)
    if stored is not None and stored.updated_at >= updated_at:
        return RECORD_MODELS[record_type].model_validate(stored.record) if stored.record else None

    updated_at = clamp_timestamp(updated_at, stored)
    if record is not None:
        record = record.model_copy(update={"updated_at": updated_at})
    await publish_changes(session, user_id, record_type, {record_id: record}, updated_at=updated_at)
    return record


async def put_record(
    session: AsyncSession, user_id: UUID, record_type: UserRecordType, record_id: UUID, body: object
) -> UserRecord | None:
    record = parse_record(record_type, record_id, body)
    return await write_record(session, user_id, record_type, record_id, record, record.updated_at)
