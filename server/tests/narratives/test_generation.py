import logging

import pytest
from sqlalchemy import select

from app.core.database import Base
from app.core.quotas import consume_quota
from app.integrations.language_model import LanguageModelError
from app.narratives.formats import SECTIONS
from app.narratives.service import MAX_REPLY_LENGTH, NARRATIVES
from dev.server.narrative_model import StandInNarrativeModel

NOTES = "68M asystole, CPR, epi 1 mg x3, no ROSC"


class FakeModel:
    name = "fake-model"

    def __init__(self, engine):
        self.engine = engine
        self.reply = "Plan:\nA 68-year-old male in asystole received epinephrine 1 mg x3."
        self.user_texts = []
        self.open_connection_count = None

    async def generate_text(self, system_text, user_text):
        self.user_texts.append(user_text)
        self.open_connection_count = self.engine.pool.checkedout()
        if self.reply is None:
            raise LanguageModelError("endpoint returned status 500")
        return self.reply


@pytest.fixture
def model(integrations, context):
    integrations.narrative_model = FakeModel(context.engine)
    return integrations.narrative_model


async def post_notes(caller, notes=NOTES, **fields):
    return await caller.post("/narrative", json={"notes": notes, **fields})


async def consume_quota_except_one(context, caller):
    async with context.open_session() as session:
        for _ in range(NARRATIVES.limit - 1):
            await consume_quota(session, NARRATIVES, caller.user_id)


async def test_returns_the_verified_narrative(user, model):
    model.reply = "Objective: Pupils were fixed. Asystole was seen.\nPlan: Epi 1 mg x3 was given."

    response = await post_notes(user)

    assert response.json() == {
        "narrative": "Objective:\nAsystole was seen.\n\nPlan:\nEpi 1 mg x3 was given.",
        "withheldSentences": [
            {"text": "Pupils were fixed.", "heading": "Objective", "unsupportedTerms": ["Pupils"]}
        ],
        "omittedValues": ["68M asystole"],
        "modelName": "fake-model",
    }


async def test_passes_the_notes_to_the_model_unchanged(user, model):
    await post_notes(user)

    assert model.user_texts == [NOTES]


@pytest.mark.parametrize("narrative_format", SECTIONS)
async def test_stand_in_arranges_every_value_under_the_format_headings(
    user, integrations, narrative_format
):
    integrations.narrative_model = StandInNarrativeModel()

    body = (await post_notes(user, format=narrative_format)).json()

    headings = [line[:-1] for line in body["narrative"].splitlines() if line.endswith(":")]
    assert headings == list(SECTIONS[narrative_format])
    assert (body["withheldSentences"], body["omittedValues"]) == ([], [])


@pytest.mark.parametrize(
    ("notes", "expected_status"),
    [
        ("a" * 19, 422),
        ("a" * 20, 200),
        ("a" + " " * 30, 422),
        ("a" * 8_000, 200),
        ("a" * 8_001, 422),
        ("a" * 7_999 + "[NAME_1]", 200),
    ],
    ids=["19", "20", "blank", "8000", "8001", "placeholder"],
)
async def test_limits_the_notes_length(user, model, notes, expected_status):
    assert (await post_notes(user, notes)).status_code == expected_status


async def test_reports_that_no_model_is_configured(user):
    response = await post_notes(user)

    assert (response.status_code, response.json()["code"]) == (503, "model_not_configured")


@pytest.mark.parametrize("reply", [None, "a" * (MAX_REPLY_LENGTH + 1)], ids=["error", "too long"])
async def test_reports_a_model_failure(user, model, reply):
    model.reply = reply

    response = await post_notes(user)

    assert (response.status_code, response.json()["code"]) == (503, "model_failed")


async def test_refuses_a_request_past_the_daily_limit(user, model, context):
    await consume_quota_except_one(context, user)

    statuses = [(await post_notes(user)).status_code for _ in range(2)]

    assert statuses == [200, 429]


async def test_refunds_the_quota_when_the_model_fails(user, model, context):
    await consume_quota_except_one(context, user)
    model.reply = None
    await post_notes(user)
    model.reply = "CPR was started."

    assert (await post_notes(user)).status_code == 200


async def test_holds_no_database_connection_while_the_model_runs(user, model):
    await post_notes(user)

    assert model.open_connection_count == 0


async def test_stores_neither_notes_nor_narrative(user, model, context):
    await post_notes(user)

    async with context.open_session() as session:
        rows = [(await session.execute(select(t))).all() for t in Base.metadata.sorted_tables]
    assert "asystole" not in repr(rows)


async def test_logs_neither_notes_nor_narrative(user, model, caplog):
    with caplog.at_level(logging.DEBUG):
        await post_notes(user)
        await post_notes(user, format="unknown")
        model.reply = None
        await post_notes(user)

    assert "Narrative generation failed" in caplog.text
    assert "asystole" not in caplog.text
