import asyncio

import pytest
from sqlalchemy import event

from app.assistant.admission import MAX_ADMITTED_COUNT
from tests.assistant.support import ask_question

pytestmark = pytest.mark.usefixtures("seizures")

QUESTION_COUNT = 20


async def test_a_burst_of_questions_leaves_connections_for_other_routes(context, provider):
    await ask_question(provider)
    pool = context.engine.pool
    connection_counts = []
    event.listen(pool, "checkout", lambda *_: connection_counts.append(pool.checkedout()))

    await asyncio.gather(*(ask_question(provider) for _ in range(QUESTION_COUNT)))

    assert max(connection_counts) <= MAX_ADMITTED_COUNT


async def test_a_slow_model_does_not_block_later_questions(provider, model_server):
    model_server.can_respond.clear()
    answers = asyncio.gather(*(ask_question(provider) for _ in range(QUESTION_COUNT)))

    await model_server.wait_for_requests(QUESTION_COUNT)

    model_server.can_respond.set()
    assert len(await answers) == QUESTION_COUNT
