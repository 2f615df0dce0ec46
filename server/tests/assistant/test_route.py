import pytest

from app.accounts.models import User
from app.protocols.jsonl_import import import_protocols
from app.protocols.schemas import ProtocolText
from tests.assistant.protocol_texts import CHEST_PAIN, SEIZURES
from tests.assistant.support import NO_MATCH_TEXT, ask_question


async def test_quotes_the_passage_under_its_title_and_heading(provider, seizures):
    answer = await ask_question(provider)

    assert answer["quote"]["bodyMd"] in SEIZURES
    assert answer["text"] == f"Protocol text: Seizures, Treatment\n\n{answer['quote']['bodyMd']}"


async def test_cites_a_section_that_the_device_has(provider, seizures):
    citation = (await ask_question(provider))["citations"][0]

    [protocol] = await provider.pull_records("protocol")
    assert citation["protocolId"] == protocol["id"]
    assert citation["sectionAnchor"] == protocol["sections"][1]["anchor"]


async def test_gives_the_no_match_reply_for_burns_with_only_cardiac_protocols(admin, provider):
    await admin.publish_protocol("Chest Pain", CHEST_PAIN)

    answer = await ask_question(provider, "How do I treat burns?")

    assert answer == {"kind": "noMatch", "text": NO_MATCH_TEXT, "citations": [], "quote": None}


async def test_gives_the_no_match_reply_without_an_agency(user, seizures):
    assert (await ask_question(user))["text"] == NO_MATCH_TEXT


async def test_ignores_a_protocol_of_another_agency_even_when_pinned(other_admin, seizures):
    await other_admin.publish_protocol("Chest Pain", CHEST_PAIN)

    answer = await ask_question(other_admin, pinnedProtocolId=seizures["id"])

    assert answer["text"] == NO_MATCH_TEXT


async def test_cites_the_pinned_protocol_first(admin, provider, seizures):
    agitation = await admin.publish_protocol("Agitation", "Give midazolam 5 mg IM.")

    answer = await ask_question(provider, "midazolam dose", pinnedProtocolId=agitation["id"])

    assert answer["citations"][0]["protocolId"] == agitation["id"]


async def test_ignores_a_draft(admin):
    await admin.create_draft("Seizures", SEIZURES)

    assert (await ask_question(admin))["text"] == NO_MATCH_TEXT


async def test_stops_quoting_a_retired_protocol(admin, provider, seizures):
    await ask_question(provider)

    await admin.request_json("POST", f"/protocols/{seizures['id']}/retire")

    assert (await ask_question(provider))["text"] == NO_MATCH_TEXT


async def test_quotes_an_edit_only_once_it_is_verified(admin, provider, seizures):
    edit = {**seizures, "bodyMd": SEIZURES.replace("maximum 10 mg", "maximum 5 mg")}
    await admin.request_json("PUT", f"/protocols/{seizures['id']}", edit)
    assert "maximum 10 mg" in (await ask_question(provider))["text"]

    await admin.request_json("POST", f"/protocols/{seizures['id']}/verify")

    assert "maximum 5 mg" in (await ask_question(provider))["text"]


async def test_sees_a_protocol_published_outside_the_api(context, admin, seizures):
    await ask_question(admin)
    text = ProtocolText(category="Cardiac", title="Chest Pain", body_md=CHEST_PAIN)

    async with context.open_session() as session:
        verifier = await session.get(User, admin.user_id)
        await import_protocols(session, admin.agency_id, [text], verifier)

    assert "aspirin 324 mg" in (await ask_question(admin, "aspirin dose"))["text"]


@pytest.mark.parametrize(
    ("question", "expected_status"),
    [("x" * 500, 200), ("x" * 501, 422), ("   ", 422)],
    ids=["500 characters", "501 characters", "blank"],
)
async def test_limits_the_question_length(provider, seizures, question, expected_status):
    response = await provider.post("/assistant", json={"question": question})

    assert response.status_code == expected_status
