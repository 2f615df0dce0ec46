import asyncio

import pytest
from sqlalchemy import event

from app.assistant import admission
from tests.assistant.support import ask_question

pytestmark = pytest.mark.usefixtures("seizures")

QUESTION_COUNT = 20


async def test_a_burst_of_questions_leaves_connections_for_other_routes(
    context, provider, monkeypatch
):
    monkeypatch.setattr(admission, "MAX_WAIT_SECONDS", None)
    await ask_question(provider)
    pool = context.engine.pool
    connection_counts = []
    event.listen(pool, "checkout", lambda *_: connection_counts.append(pool.checkedout()))

    await asyncio.gather(*(ask_question(provider) for _ in range(QUESTION_COUNT)))

    assert max(connection_counts) <= admission.MAX_ADMITTED_COUNT


async def test_a_slow_model_does_not_block_later_questions(provider, model_server, monkeypatch):
    monkeypatch.setattr(admission, "MAX_WAIT_SECONDS", None)
    model_server.can_respond.clear()
    answers = asyncio.gather(*(ask_question(provider) for _ in range(QUESTION_COUNT)))

    await model_server.wait_for_requests(QUESTION_COUNT)

    model_server.can_respond.set()
    assert len(await answers) == QUESTION_COUNT


async def test_answers_a_question_that_gets_no_permit_in_time(app, provider, monkeypatch):
    monkeypatch.setattr(admission, "MAX_WAIT_SECONDS", 0)
    monkeypatch.setattr(app.state, "admission_semaphore", asyncio.Semaphore(0))

    assert (await ask_question(provider))["kind"] == "quote"
