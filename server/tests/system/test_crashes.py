"""Each process gets SIGKILL during writes. Nothing acknowledged may be lost."""

import asyncio
from contextlib import suppress

import httpx
import psycopg
import pytest

from app.core.migrations import upgrade_database
from tests.support.database import count_blocked_queries
from tests.support.records import put_shift
from tests.support.waiting import wait_until
from tests.system.postgres import run_private_postgres

WRITER_COUNT = 4
WRITE_COUNT_PER_PHASE = 20


@pytest.fixture
def postgres(release_environment):
    with run_private_postgres() as process:
        upgrade_database(process.database_url)
        release_environment["DATABASE_URL"] = process.database_url
        yield process


async def write_through_crash(user, process):
    """Write before, during and after a crash of `process`. Return the responses."""
    responses = []
    is_finished = False

    async def write_shifts():
        while not is_finished:
            with suppress(httpx.TransportError):
                responses.append(await put_shift(user))
            await asyncio.sleep(0.01)

    async def wait_for_writes():
        expected_count = len(list_acknowledged_ids(responses)) + WRITE_COUNT_PER_PHASE
        await wait_until(lambda: len(list_acknowledged_ids(responses)) >= expected_count)

    writers = asyncio.gather(*(write_shifts() for _ in range(WRITER_COUNT)))
    await wait_for_writes()
    await asyncio.to_thread(process.kill)
    await asyncio.to_thread(process.start)
    await wait_for_writes()
    is_finished = True
    await writers
    return responses


def list_acknowledged_ids(responses):
    return [response.json()["id"] for response in responses if response.is_success]


async def pull_shift_ids(user):
    return {shift["id"] for shift in await user.pull_records("shift")}


async def test_api_crash_loses_no_acknowledged_write(start_api, connect_caller):
    api = start_api()
    user = await connect_caller(api, "user@jumpbag.example")
    responses = await write_through_crash(user, api)
    assert await pull_shift_ids(user) >= set(list_acknowledged_ids(responses))


async def test_database_crash_loses_no_acknowledged_write(postgres, start_api, connect_caller):
    user = await connect_caller(start_api(), "user@jumpbag.example")
    responses = await write_through_crash(user, postgres)
    assert await pull_shift_ids(user) >= set(list_acknowledged_ids(responses))
    assert {response.status_code for response in responses} == {200, 503}


async def test_task_of_a_killed_worker_runs_again(
    database_url, start_api, start_worker, connect_caller, smtp_inbox
):
    user = await connect_caller(start_api(), "user@jumpbag.example")
    # The table lock holds the task in the middle of its write.
    with psycopg.connect(database_url) as connection:
        connection.execute("LOCK TABLE password_reset_codes")
        worker = start_worker()
        await user.request_json("POST", "/auth/password-reset", {"email": user.email})
        await wait_until(lambda: count_blocked_queries(database_url))
        worker.kill()
    worker.start()
    [message] = await wait_until(lambda: smtp_inbox.messages)
    assert message["To"] == user.email


async def test_task_enqueued_during_a_broker_outage_runs_later(
    redis_process, start_api, start_worker, connect_caller, smtp_inbox
):
    user = await connect_caller(start_api(), "user@jumpbag.example")
    redis_process.kill()
    await user.request_json("POST", "/auth/password-reset", {"email": user.email})
    redis_process.start()
    start_worker()
    [message] = await wait_until(lambda: smtp_inbox.messages)
    assert message["To"] == user.email
