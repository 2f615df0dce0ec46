import asyncio
from collections import Counter

import pytest
from starlette.responses import Response

from app.assistant.service import QUESTION_QUOTA
from app.core.quotas import consume_quota
from tests.assistant.support import DOSE_QUESTION, ask_question

pytestmark = pytest.mark.usefixtures("seizures")


async def count_remaining_questions(context, caller):
    async with context.open_session() as session:
        return await consume_quota(session, QUESTION_QUOTA, caller.user_id) + 1


async def test_answers_exactly_100_of_110_concurrent_questions(provider):
    responses = await asyncio.gather(
        *(provider.post("/assistant", json={"question": DOSE_QUESTION}) for _ in range(110))
    )

    assert Counter(response.status_code for response in responses) == {200: 100, 429: 10}


async def test_counts_each_user_separately(context, admin, provider):
    await ask_question(provider)

    assert await count_remaining_questions(context, provider) == 99
    assert await count_remaining_questions(context, admin) == 100


async def test_refunds_a_question_when_the_model_call_fails(context, provider, model_server):
    model_server.response = Response(status_code=500)

    await ask_question(provider)

    assert await count_remaining_questions(context, provider) == 100


async def test_refunds_a_question_when_the_request_fails(app, context, provider, monkeypatch):
    async def fail_indexing(agency_id, revision):
        raise MemoryError

    monkeypatch.setattr(app.state.index_cache, "get_index", fail_indexing)

    with pytest.raises(MemoryError):
        await ask_question(provider)

    assert await count_remaining_questions(context, provider) == 100
