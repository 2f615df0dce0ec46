import asyncio
import json

import pytest
from starlette.responses import Response

from app.assistant import service
from tests.assistant.protocol_texts import CHEST_PAIN
from tests.assistant.support import NO_MATCH_TEXT, ask_question, create_reply
from tests.support.model_server import create_completion

pytestmark = pytest.mark.usefixtures("seizures")

GROUNDED_TEXT = "Give midazolam 0.2 mg/kg IM, maximum 10 mg."


async def test_returns_a_grounded_answer_with_the_sections_that_it_used(provider, model_server):
    model_server.response = create_reply(GROUNDED_TEXT)

    answer = await ask_question(provider)

    assert (answer["kind"], answer["text"]) == ("generated", GROUNDED_TEXT)
    assert [citation["sectionAnchor"] for citation in answer["citations"]] == ["treatment"]


async def test_accepts_a_reply_inside_a_code_fence(provider, model_server):
    reply = json.dumps({"answer": GROUNDED_TEXT, "sections": [1]})
    model_server.response = create_completion(f"```json\n{reply}\n```")

    assert (await ask_question(provider))["text"] == GROUNDED_TEXT


async def test_sends_only_the_retrieved_sections(admin, provider, model_server):
    await admin.publish_protocol("Chest Pain", CHEST_PAIN)

    await ask_question(provider)

    user_text = model_server.request_bodies[0]["messages"][1]["content"]
    assert "midazolam 0.2 mg/kg" in user_text
    assert "aspirin" not in user_text


async def test_gives_the_no_match_reply_when_the_model_abstains(provider, model_server):
    model_server.response = create_reply(None, sections=[])

    assert (await ask_question(provider))["text"] == NO_MATCH_TEXT


async def test_does_not_call_the_model_without_a_match(provider, model_server):
    await ask_question(provider, "burns")

    assert model_server.request_bodies == []


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(create_reply("Give midazolam 0.5 mg/kg IM."), id="invented dose"),
        pytest.param(create_reply(GROUNDED_TEXT, sections=[9]), id="invented citation"),
        pytest.param(create_reply(GROUNDED_TEXT, finish_reason="length"), id="truncated"),
        pytest.param(create_completion("Sure! Here you go"), id="malformed"),
        pytest.param(Response(status_code=429), id="429"),
    ],
)
async def test_quotes_the_protocol_when_the_reply_is_unusable(provider, model_server, response):
    model_server.response = response

    answer = await ask_question(provider)

    assert answer["kind"] == "quote"
    assert "midazolam 0.2 mg/kg IM" in answer["text"]


async def test_quotes_the_protocol_when_the_model_is_slow(provider, model_server, monkeypatch):
    monkeypatch.setattr(service, "DEADLINE_SECONDS", 0.2)
    model_server.can_respond.clear()

    assert (await ask_question(provider))["kind"] == "quote"


async def test_holds_no_database_connection_while_the_model_runs(context, provider, model_server):
    model_server.can_respond.clear()
    answer_task = asyncio.create_task(ask_question(provider))
    await model_server.wait_for_requests(1)

    connection_count = context.engine.pool.checkedout()

    model_server.can_respond.set()
    await answer_task
    assert connection_count == 0


async def test_quotes_when_an_answer_about_a_child_cites_adult_text(admin, provider, model_server):
    await admin.publish_protocol(
        "Anaphylaxis", "## Pediatric\nGive epinephrine 0.15 mg IM.\n## Fluids\nGive saline 500 mL."
    )
    model_server.response = create_reply("Give saline 500 mL.", sections=[1, 2])

    answer = await ask_question(provider, "anaphylaxis in a 4 yo")

    assert len(model_server.request_bodies) == 1
    assert [citation["sectionAnchor"] for citation in answer["citations"]] == [
        "pediatric",
        "fluids",
    ]
    assert answer["kind"] == "quote"
