"""The read side of sync."""

from uuid import UUID

from sqlalchemy import Text, and_, bindparam, case, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.core.database import get_current_time
from app.sync.cursor import Cursor, decode_cursor, encode_cursor
from app.sync.models import SyncChange
from app.sync.schemas import SyncProgress

MAX_PAGE_CHANGE_COUNT = 500
MAX_PAGE_SIZE = 1_000_000

STREAM_FIELDS = ("user_revision", "reference_revision", "protocol_revision")

is_user_change = SyncChange.scope_id == bindparam("user_id")
is_agency_change = SyncChange.scope_id == bindparam("agency_id")
is_protocol = SyncChange.record_type == "protocol"
stream_index = case((is_user_change, 0), (is_protocol, 2), else_=1)
sending_order = (stream_index, SyncChange.revision)

unseen_changes = (
    select(
        SyncChange,
        stream_index.label("stream_index"),
        func.count().over().label("unseen_count"),
        func.sum(SyncChange.record_size).over(order_by=sending_order).label("cumulative_size"),
    )
    .where(
        or_(
            and_(is_user_change, SyncChange.revision > bindparam("user_revision")),
            and_(
                is_agency_change,
                ~is_protocol,
                SyncChange.revision > bindparam("reference_revision"),
            ),
            and_(
                is_agency_change, is_protocol, SyncChange.revision > bindparam("protocol_revision")
            ),
        )
    )
    .subquery()
    .c
)
SELECT_PAGE = (
    select(
        unseen_changes.record_type,
        unseen_changes.record_id,
        cast(unseen_changes.record, Text).label("record_json"),
        unseen_changes.stream_index,
        unseen_changes.revision,
        unseen_changes.unseen_count,
    )
    .where(unseen_changes.cumulative_size - unseen_changes.record_size < MAX_PAGE_SIZE)
    .order_by(unseen_changes.stream_index, unseen_changes.revision)
    .limit(MAX_PAGE_CHANGE_COUNT)
)


def get_start_cursor(since: str | None, agency_id: UUID | None) -> Cursor:
    cursor = decode_cursor(since) if since else Cursor()
    return cursor if cursor.agency_id == agency_id else Cursor(agency_id, cursor.user_revision)


async def pull_page(session: AsyncSession, user: User, since: str | None) -> str:
    """Return a SyncPage as JSON. Stored records are spliced in without being parsed."""
    cursor = get_start_cursor(since, user.agency_id)
    rows = (await session.execute(SELECT_PAGE, {"user_id": user.id, **cursor._asdict()})).all()
    cursor = cursor._replace(**{STREAM_FIELDS[row.stream_index]: row.revision for row in rows})
    remaining_count = rows[0].unseen_count - len(rows) if rows else 0
    if remaining_count == 0:
        # Both agency streams are complete, so the next index scan can start after both.
        revision = max(cursor.reference_revision, cursor.protocol_revision)
        cursor = cursor._replace(reference_revision=revision, protocol_revision=revision)

    progress = SyncProgress(
        cursor=encode_cursor(cursor),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        agency_id=cursor.agency_id,
        server_time=get_current_time(),
    )
    changes = ",".join(
        f'{{"type":"{row.record_type}","id":"{row.record_id}",'
        f'"record":{row.record_json or "null"}}}'
        for row in rows
    )
    return f'{{"changes":[{changes}],{progress.model_dump_json().removeprefix("{")}'
