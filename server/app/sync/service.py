"""The read side of sync."""

from uuid import UUID

from sqlalchemy import Text, and_, bindparam, cast, func, literal, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncConnection

from app.accounts.models import User
from app.accounts.sessions import SELECT_SESSION_EXPIRY, TokenClaims, check_and_renew_session
from app.core.database import get_current_time
from app.core.errors import AccountDeletedError
from app.sync.cursor import Cursor, decode_cursor, encode_cursor
from app.sync.models import SyncChange, SyncScope
from app.sync.schemas import SyncProgress

MAX_PAGE_CHANGE_COUNT = 500
# Small enough to arrive within the app's timeout on a weak signal.
MAX_PAGE_SIZE = 250_000

STREAM_FIELDS = ("user_revision", "reference_revision", "protocol_revision")

is_user_change = SyncChange.scope_id == bindparam("user_id")
is_agency_change = SyncChange.scope_id == bindparam("agency_id")
is_protocol = SyncChange.record_type == "protocol"
stream_conditions = [
    and_(is_in_stream, SyncChange.revision > bindparam(field_name))
    for field_name, is_in_stream in zip(
        STREAM_FIELDS,
        (is_user_change, is_agency_change & ~is_protocol, is_agency_change & is_protocol),
        strict=True,
    )
]

# Each stream is limited first, so a page sorts a bounded number of rows however many remain.
candidates = union_all(
    *(
        select(SyncChange, literal(index).label("stream_index"))
        .where(condition)
        .order_by(SyncChange.revision)
        .limit(MAX_PAGE_CHANGE_COUNT)
        for index, condition in enumerate(stream_conditions)
    )
).subquery()
cumulative_size = func.sum(candidates.c.record_size).over(
    order_by=(candidates.c.stream_index, candidates.c.revision)
)
page = select(candidates, cumulative_size.label("cumulative_size")).subquery().c
unseen_count = select(func.count()).select_from(SyncChange).where(or_(*stream_conditions))
SELECT_PAGE = (
    select(
        page.record_type,
        page.record_id,
        cast(page.record, Text).label("record_json"),
        page.stream_index,
        page.revision,
        unseen_count.scalar_subquery().label("unseen_count"),
    )
    .where(page.cumulative_size - page.record_size < bindparam("max_size"))
    .order_by(page.stream_index, page.revision)
    .limit(MAX_PAGE_CHANGE_COUNT)
)

# Most pulls find nothing new, and this one statement both authenticates and answers them.
SELECT_SYNC_STATE = SELECT_SESSION_EXPIRY.add_columns(
    User.agency_id,
    select(SyncScope.revision).where(SyncScope.id == User.id).scalar_subquery(),
    func.coalesce(
        select(SyncScope.revision).where(SyncScope.id == User.agency_id).scalar_subquery(), 0
    ),
)


async def fetch_latest_cursor(connection: AsyncConnection, claims: TokenClaims) -> Cursor:
    """Authenticate the caller and return the cursor of a device that is up to date."""
    row = (await connection.execute(SELECT_SYNC_STATE, vars(claims))).one_or_none()
    if row is None:
        raise AccountDeletedError
    expires_at, agency_id, user_revision, agency_revision = row
    await check_and_renew_session(connection, claims, expires_at)
    return Cursor(agency_id, user_revision, agency_revision, agency_revision)


def get_start_cursor(since: str | None, agency_id: UUID | None) -> Cursor:
    cursor = decode_cursor(since) if since else Cursor()
    return cursor if cursor.agency_id == agency_id else Cursor(agency_id, cursor.user_revision)


async def pull_page(connection: AsyncConnection, claims: TokenClaims, since: str | None) -> str:
    latest_cursor = await fetch_latest_cursor(connection, claims)
    cursor = get_start_cursor(since, latest_cursor.agency_id)
    if cursor == latest_cursor:
        return format_page([], cursor, remaining_count=0)

    parameters = {"user_id": claims.user_id, "max_size": MAX_PAGE_SIZE, **cursor._asdict()}
    rows = (await connection.execute(SELECT_PAGE, parameters)).all()
    cursor = cursor._replace(**{STREAM_FIELDS[row.stream_index]: row.revision for row in rows})
    if rows and rows[-1].record_type == "protocol":
        # The reference stream is complete, so later pages need not scan past every protocol.
        revision = max(cursor.reference_revision, latest_cursor.reference_revision)
        cursor = cursor._replace(reference_revision=revision)
    remaining_count = rows[0].unseen_count - len(rows) if rows else 0
    if remaining_count == 0:
        # Both agency streams are complete, so both are at the agency's revision.
        revision = max(cursor.reference_revision, cursor.protocol_revision)
        cursor = cursor._replace(reference_revision=revision, protocol_revision=revision)
    changes = [
        f'{{"type":"{row.record_type}","id":"{row.record_id}",'
        f'"record":{row.record_json or "null"}}}'
        for row in rows
    ]
    return format_page(changes, cursor, remaining_count)


def format_page(changes_json: list[str], cursor: Cursor, remaining_count: int) -> str:
    """Return a SyncPage as JSON. Stored records are spliced in without being parsed."""
    progress = SyncProgress(
        cursor=encode_cursor(cursor),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        agency_id=cursor.agency_id,
        server_time=get_current_time(),
    )
    return f'{{"changes":[{",".join(changes_json)}],{progress.model_dump_json().removeprefix("{")}'
