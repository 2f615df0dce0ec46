import asyncio
from datetime import timedelta

import pytest

from app.core.errors import QuotaExceededError
from app.core.quotas import Quota, consume_quota, refund_quota
from app.core.tasks import delete_expired_counters
from tests.support.database import execute_sql

QUOTA = Quota("question", 3, timedelta(days=1))


@pytest.fixture
def consume_test_quota(context):
    async def consume_once(subject="medic"):
        async with context.open_session() as session:
            return await consume_quota(session, QUOTA, subject)

    return consume_once


async def test_limit_is_exact_under_concurrency(consume_test_quota):
    results = await asyncio.gather(
        *(consume_test_quota() for _ in range(20)), return_exceptions=True
    )
    remaining_counts = [item for item in results if not isinstance(item, QuotaExceededError)]
    assert sorted(remaining_counts) == [0, 1, 2]


async def test_refusal_gives_the_time_until_the_window_ends(consume_test_quota):
    for _ in range(QUOTA.limit):
        await consume_test_quota()
    with pytest.raises(QuotaExceededError) as refusal:
        await consume_test_quota()
    assert int(refusal.value.headers["Retry-After"]) == pytest.approx(86_400, abs=600)


async def test_subjects_are_counted_separately(consume_test_quota):
    assert [await consume_test_quota("first"), await consume_test_quota("second")] == [2, 2]


async def test_refund_restores_one_use(context, consume_test_quota):
    await consume_test_quota()
    async with context.open_session() as session:
        await refund_quota(session, QUOTA, "medic")
    assert await consume_test_quota() == 2


async def test_count_restarts_after_the_window(database_url, consume_test_quota):
    for _ in range(QUOTA.limit):
        await consume_test_quota()
    execute_sql(database_url, "UPDATE quota_counters SET expires_at = now()")
    assert await consume_test_quota() == 2


async def test_cleanup_deletes_only_expired_counters(context, database_url, consume_test_quota):
    await consume_test_quota("expired")
    execute_sql(database_url, "UPDATE quota_counters SET expires_at = now()")
    await consume_test_quota("current")
    await delete_expired_counters(context)
    assert execute_sql(database_url, "SELECT subject FROM quota_counters") == [("current",)]
