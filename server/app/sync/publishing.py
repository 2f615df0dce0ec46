"""The write side of sync.

A scope's counter row stays locked from its increment until the commit, so revisions become
visible in order and a cursor never skips one.
"""

from collections.abc import Mapping
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import JSON, Text, bindparam, cast, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import get_current_time
from app.core.errors import AccountDeletedError
from app.core.schemas import ApiModel
from app.sync.models import SyncChange, SyncScope

NOTIFICATION_CHANNEL = "scope_changed"

UserRecordType = Literal["shift", "job", "paySettings", "certification", "ceEntry"]
RecordType = Literal["account", "agency", "protocol", "medication", "hospital"] | UserRecordType

INSERT_CHANGE = insert(SyncChange).values(record=cast(bindparam("record_json", type_=Text), JSON))
UPSERT_CHANGE = INSERT_CHANGE.on_conflict_do_update(
    index_elements=[SyncChange.scope_id, SyncChange.record_type, SyncChange.record_id],
    set_={
        name: INSERT_CHANGE.excluded[name]
        for name in ("revision", "record", "record_size", "updated_at")
    },
)


async def create_scope(session: AsyncSession, scope_id: UUID) -> None:
    await session.execute(insert(SyncScope).values(id=scope_id))


async def delete_scope(session: AsyncSession, scope_id: UUID) -> None:
    await advance_revision(session, scope_id, 1)
    await session.execute(delete(SyncScope).where(SyncScope.id == scope_id))


async def lock_scope(session: AsyncSession, scope_id: UUID) -> None:
    """Serialize the scope's writers until the commit. Call it before a read-modify-write."""
    statement = select(SyncScope.id).where(SyncScope.id == scope_id).with_for_update(key_share=True)
    if await session.scalar(statement) is None:
        raise AccountDeletedError


async def advance_revision(session: AsyncSession, scope_id: UUID, step: int) -> int:
    """Also notify the scope's listeners, which PostgreSQL does at the commit."""
    revision: int | None = await session.scalar(
        update(SyncScope)
        .where(SyncScope.id == scope_id)
        .values(revision=SyncScope.revision + step)
        .returning(SyncScope.revision, func.pg_notify(NOTIFICATION_CHANNEL, str(scope_id)))
        .execution_options(synchronize_session=False)
    )
    # Only a user's scope is ever deleted.
    if revision is None:
        raise AccountDeletedError
    return revision


async def publish_changes(
    session: AsyncSession,
    scope_id: UUID,
    record_type: RecordType,
    records_by_id: Mapping[UUID, ApiModel | None],
    *,
    updated_at: datetime | None = None,
) -> None:
    """Send records to the scope's devices when `session` commits. None is a deletion."""
    if not records_by_id:
        return
    last_revision = await advance_revision(session, scope_id, len(records_by_id))
    first_revision = last_revision - len(records_by_id) + 1
    rows = []
    for revision, (record_id, record) in enumerate(records_by_id.items(), first_revision):
        record_json = record.model_dump_json() if record else None
        rows.append(
            {
                "scope_id": scope_id,
                "record_type": record_type,
                "record_id": record_id,
                "revision": revision,
                "record_json": record_json,
                "record_size": len(record_json or ""),
                "updated_at": updated_at or get_current_time(),
            }
        )
    connection = await session.connection()
    await connection.execute(UPSERT_CHANGE, rows)


async def publish_change(
    session: AsyncSession,
    scope_id: UUID,
    record_type: RecordType,
    record_id: UUID,
    record: ApiModel | None,
) -> None:
    await publish_changes(session, scope_id, record_type, {record_id: record})


async def get_scope_revision(session: AsyncSession, scope_id: UUID) -> int:
    """The revision changes with every publication, so it can key a cache."""
    result = await session.scalars(select(SyncScope.revision).where(SyncScope.id == scope_id))
    return result.one()
