from uuid import uuid4

from app.protocols.schemas import MAX_BODY_LENGTH, ProtocolContent
from app.protocols.service import create_draft

EDIT = {"category": "Cardiac", "title": "Chest Pain", "bodyMd": "Aspirin 162 mg"}


async def edit_protocol(admin, protocol, **changes):
    body = EDIT | {"revision": protocol["revision"]} | changes
    return await admin.request_json("PUT", f"/protocols/{protocol['id']}", body)


async def test_provider_does_not_receive_a_draft(admin, provider):
    await admin.create_draft()
    assert await provider.pull_records("protocol") == []


async def test_provider_receives_a_verified_protocol_with_its_verifier(admin, provider):
    await admin.publish_protocol()
    [record] = await provider.pull_records("protocol")
    assert (record["status"], record["version"]) == ("verified", 1)
    assert record["verifiedBy"] == admin.email


async def test_section_offsets_count_utf16_code_units(admin, provider):
    await admin.publish_protocol(body_md="# Adult\n🚑 5 mg\n# Child\n1 mg")
    [record] = await provider.pull_records("protocol")
    assert [(item["start"], item["end"]) for item in record["sections"]] == [(0, 16), (16, 28)]


async def test_provider_keeps_the_verified_text_during_an_edit(admin, provider):
    edited = await edit_protocol(admin, await admin.publish_protocol())
    [record] = await provider.pull_records("protocol")
    assert edited["pendingEdit"]["bodyMd"] == "Aspirin 162 mg"
    assert record["bodyMd"] == edited["bodyMd"] == "Aspirin 324 mg"


async def test_verifying_an_edit_publishes_the_next_version(admin, provider):
    first = await admin.publish_protocol()
    await edit_protocol(admin, first)
    await admin.request_json("POST", f"/protocols/{first['id']}/verify")
    [record] = await provider.pull_records("protocol")
    assert (record["version"], record["bodyMd"]) == (2, "Aspirin 162 mg")
    assert record["verifiedAt"] > first["verifiedAt"]


async def test_repeated_verification_changes_nothing(admin):
    protocol = await admin.publish_protocol()
    assert await admin.request_json("POST", f"/protocols/{protocol['id']}/verify") == protocol


async def test_editing_a_draft_replaces_its_text(admin):
    edited = await edit_protocol(admin, await admin.create_draft())
    assert (edited["bodyMd"], edited["pendingEdit"]) == ("Aspirin 162 mg", None)


async def test_editing_back_to_the_verified_text_leaves_no_pending_edit(admin):
    edited = await edit_protocol(admin, await admin.publish_protocol())
    assert (await edit_protocol(admin, edited, bodyMd="Aspirin 324 mg"))["pendingEdit"] is None


async def test_stale_edit_is_a_conflict(admin):
    draft = await admin.create_draft()
    await edit_protocol(admin, draft)
    response = await admin.put(f"/protocols/{draft['id']}", json=EDIT | {"revision": 1})
    assert (response.status_code, response.json()["code"]) == (409, "stale_write")


async def test_text_that_changed_after_the_review_is_not_verified(admin, provider):
    draft = await admin.create_draft()
    await edit_protocol(admin, draft)
    response = await admin.post(f"/protocols/{draft['id']}/verify", json={"revision": 1})
    assert response.status_code == 409
    assert await provider.pull_records("protocol") == []


async def test_discarding_a_draft_deletes_it(admin):
    draft = await admin.create_draft()
    await admin.request_json("DELETE", f"/protocols/{draft['id']}/draft")
    assert await admin.request_json("GET", "/protocols") == []


async def test_discarding_an_edit_keeps_the_verified_version(admin):
    edited = await edit_protocol(admin, await admin.publish_protocol())
    await admin.request_json("DELETE", f"/protocols/{edited['id']}/draft")
    [summary] = await admin.request_json("GET", "/protocols")
    assert (summary["status"], summary["hasPendingEdit"]) == ("verified", False)


async def test_retired_protocol_is_sent_as_a_deletion(admin, provider):
    protocol = await admin.publish_protocol()
    _, cursor = await provider.pull_changes()
    await admin.request_json("POST", f"/protocols/{protocol['id']}/retire")
    changes, _ = await provider.pull_changes(cursor)
    assert changes == [{"type": "protocol", "id": protocol["id"], "record": None}]


async def test_verifying_a_retired_protocol_restores_it(admin, provider):
    protocol = await admin.publish_protocol()
    await admin.request_json("POST", f"/protocols/{protocol['id']}/retire")
    await admin.request_json("POST", f"/protocols/{protocol['id']}/verify")
    assert [record["version"] for record in await provider.pull_records("protocol")] == [2]


async def test_history_lists_verified_versions_newest_first(admin):
    edited = await edit_protocol(admin, await admin.publish_protocol())
    await admin.request_json("POST", f"/protocols/{edited['id']}/verify")
    history = await admin.request_json("GET", f"/protocols/{edited['id']}/history")
    assert [(entry["version"], entry["bodyMd"]) for entry in history] == [
        (2, "Aspirin 162 mg"),
        (1, "Aspirin 324 mg"),
    ]


async def test_original_pages_survive_an_edit_and_a_verification(context, admin, provider):
    page = {"fileId": str(uuid4()), "pageNumber": 3, "width": 850, "height": 1100}
    content = ProtocolContent.model_validate(EDIT | {"originalPages": [page]})
    async with context.open_session() as session:
        draft = await create_draft(session, admin.agency_id, content)
    await edit_protocol(admin, {"id": draft.id, "revision": 1}, title="Cardiac Chest Pain")
    await admin.request_json("POST", f"/protocols/{draft.id}/verify")
    [record] = await provider.pull_records("protocol")
    assert record["originalPages"] == [page]


async def test_body_of_the_maximum_length_is_accepted(admin):
    draft = await admin.create_draft(body_md="≥" * MAX_BODY_LENGTH)
    assert len(draft["bodyMd"]) == MAX_BODY_LENGTH
