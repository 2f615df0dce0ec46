import asyncio

import pytest
from starlette.responses import JSONResponse, Response

from app.integrations.language_model import LanguageModelError, create_language_model
from tests.support.model_server import create_completion, run_model_server


@pytest.fixture
async def server():
    async with run_model_server() as server:
        yield server


@pytest.fixture
async def model(server):
    model = create_language_model(server.base_url, "test-key", "test-model", deadline_seconds=60)
    yield model
    await model.close()


async def test_returns_the_reply_text(model):
    assert await model.generate_text("System", "User") == "Reply"


async def test_sends_the_key_the_model_name_and_both_texts(server, model):
    await model.generate_text("System", "User")

    messages = [{"role": "system", "content": "System"}, {"role": "user", "content": "User"}]
    assert server.request_bodies == [{"model": "test-model", "messages": messages}]
    assert server.authorization == "Bearer test-key"


@pytest.mark.parametrize(
    "response",
    [
        Response("<html>"),
        JSONResponse({"choices": []}),
        create_completion(None),
        create_completion(" "),
        create_completion("Give 1", finish_reason="length"),
        Response(status_code=429),
        Response(status_code=500),
    ],
    ids=["malformed", "no choice", "null", "blank", "truncated", "429", "500"],
)
async def test_raises_on_an_unusable_response_without_a_retry(server, model, response):
    server.response = response

    with pytest.raises(LanguageModelError):
        await model.generate_text("System", "User")

    assert len(server.request_bodies) == 1


async def test_raises_at_the_deadline(server):
    server.can_respond.clear()
    model = create_language_model(server.base_url, None, "test-model", deadline_seconds=0.05)

    with pytest.raises(LanguageModelError, match="no reply within"):
        await model.generate_text("System", "User")

    await model.close()


async def test_keeps_200_calls_in_flight(server, model):
    server.can_respond.clear()
    calls = asyncio.gather(*(model.generate_text("System", "User") for _ in range(200)))

    await server.wait_for_requests(200)
    server.can_respond.set()

    assert await calls == ["Reply"] * 200
