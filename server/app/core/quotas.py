import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import get_current_time
from app.core.errors import QuotaExceededError
from app.core.models import QuotaCounter


@dataclass(frozen=True)
class Quota:
    """At most `limit` uses per subject in a window that opens at the first use."""

    name: str
    limit: int
    window: timedelta


def match_counter(quota: Quota, subject: str | UUID) -> ColumnElement[bool]:
    return and_(QuotaCounter.name == quota.name, QuotaCounter.subject == str(subject))


async def consume_quota(session: AsyncSession, quota: Quota, subject: str | UUID) -> int:
    """Count one use and return the number of uses left, or raise QuotaExceededError."""
    now = get_current_time()
    expires_at = now + quota.window
    is_expired = QuotaCounter.expires_at <= now
    use_count = await session.scalar(
        insert(QuotaCounter)
        .values(subject=str(subject), name=quota.name, use_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[QuotaCounter.subject, QuotaCounter.name],
            set_={
                "use_count": case((is_expired, 1), else_=QuotaCounter.use_count + 1),
                "expires_at": case((is_expired, expires_at), else_=QuotaCounter.expires_at),
            },
            where=or_(is_expired, QuotaCounter.use_count < quota.limit),
        )
        .returning(QuotaCounter.use_count)
    )
    if use_count is not None:
        return quota.limit - use_count

    result = await session.scalars(
        select(QuotaCounter.expires_at).where(match_counter(quota, subject))
    )
    retry_seconds = math.ceil((result.one() - now).total_seconds())
    error = QuotaExceededError(
        f"The {quota.name} limit of {quota.limit} is reached; retry in {retry_seconds} s."
    )
    error.headers["Retry-After"] = str(retry_seconds)
    raise error


async def refund_quota(session: AsyncSession, quota: Quota, subject: str | UUID) -> None:
    await session.execute(
        update(QuotaCounter)
        .where(match_counter(quota, subject), QuotaCounter.use_count > 0)
        .values(use_count=QuotaCounter.use_count - 1)
    )


async def delete_counters(session: AsyncSession, subject_prefix: str | UUID) -> None:
    is_match = QuotaCounter.subject.startswith(str(subject_prefix), autoescape=True)
    await session.execute(delete(QuotaCounter).where(is_match))
