import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from app.core import task_runner
from app.core.task_runner import MAX_ATTEMPT_COUNT, enqueue_task, run_pending_task
from app.core.tasks import dispatch_due_tasks
from tests.support.database import execute_sql


@pytest.fixture
def task(monkeypatch):
    task = AsyncMock(__name__="sample_task")
    monkeypatch.setitem(task_runner.tasks_by_name, task.__name__, task)
    return task


@pytest.fixture
async def task_id(context, integrations, task):
    async with context.open_session() as session:
        enqueue_task(session, task, "argument")
    return integrations.task_queue.task_ids.pop()


async def test_task_runs_once_when_it_is_dispatched_twice(context, task, task_id):
    await asyncio.gather(run_pending_task(context, task_id), run_pending_task(context, task_id))
    task.assert_awaited_once_with(context, "argument")


async def test_task_of_a_rolled_back_transaction_does_not_run(context, task, run_tasks):
    async with context.open_session() as session:
        enqueue_task(session, task)
        await session.flush()
        await session.rollback()
    await run_tasks()
    task.assert_not_awaited()


async def test_sweep_runs_a_task_whose_message_was_lost(context, task, task_id, run_tasks):
    await dispatch_due_tasks(context)
    await run_tasks()
    task.assert_awaited_once()


async def test_failed_task_is_retried_only_after_a_delay(context, database_url, task, task_id):
    task.side_effect = [ConnectionError, None]
    with pytest.raises(ConnectionError):
        await run_pending_task(context, task_id)
    await run_pending_task(context, task_id)
    assert task.await_count == 1

    execute_sql(database_url, "UPDATE pending_tasks SET due_at = now()")
    await run_pending_task(context, task_id)
    assert task.await_count == 2


async def test_sweep_skips_a_running_task(context, integrations, monkeypatch, task, task_id):
    monkeypatch.setattr(task_runner, "FIRST_RETRY_DELAY", timedelta(0))

    async def run_sweep(*_arguments):
        await dispatch_due_tasks(context)

    task.side_effect = run_sweep
    await run_pending_task(context, task_id)
    assert (task.await_count, integrations.task_queue.task_ids) == (1, [])


async def test_task_is_dropped_after_the_last_attempt(context, database_url, task, task_id):
    execute_sql(database_url, f"UPDATE pending_tasks SET attempt_count = {MAX_ATTEMPT_COUNT}")
    await run_pending_task(context, task_id)
    task.assert_not_awaited()
    assert execute_sql(database_url, "SELECT id FROM pending_tasks") == []
