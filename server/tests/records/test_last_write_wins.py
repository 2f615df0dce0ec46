import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.records import SHIFT, put_shift

SHIFT_ID = str(uuid4())
EARLIER = "2026-03-01T10:00:00Z"
LATER = "2026-03-01T11:00:00Z"


async def delete_shift(caller, updated_at):
    return await caller.request_json("DELETE", f"/records/shift/{SHIFT_ID}?updatedAt={updated_at}")


async def pull_notes(caller):
    return [shift["note"] for shift in await caller.pull_records("shift")]


async def test_stored_record_is_returned_and_synced(user):
    record = (await put_shift(user, SHIFT_ID)).json()
    assert record.items() >= (SHIFT | {"id": SHIFT_ID}).items()
    assert await user.pull_records("shift") == [record]


async def test_newer_edit_wins(user):
    await put_shift(user, SHIFT_ID, note="old", updatedAt=EARLIER)
    await put_shift(user, SHIFT_ID, note="new", updatedAt=LATER)
    assert await pull_notes(user) == ["new"]


async def test_older_edit_gets_the_winner(user):
    await put_shift(user, SHIFT_ID, note="new", updatedAt=LATER)
    response = await put_shift(user, SHIFT_ID, note="old", updatedAt="2026-03-01T12:00:00+02:00")
    assert response.json()["note"] == "new"


async def test_repeated_edit_publishes_nothing(user):
    await put_shift(user, SHIFT_ID)
    _, cursor = await user.pull_changes()
    assert (await put_shift(user, SHIFT_ID)).status_code == 200
    assert (await user.pull_page(cursor))["changes"] == []


async def test_newest_of_concurrent_edits_wins(user):
    await asyncio.gather(
        *(
            put_shift(user, SHIFT_ID, note=str(second), updatedAt=f"2026-03-01T10:00:0{second}Z")
            for second in reversed(range(10))
        )
    )
    assert await pull_notes(user) == ["9"]


async def test_newer_deletion_wins(user):
    await put_shift(user, SHIFT_ID, updatedAt=EARLIER)
    assert await delete_shift(user, LATER) == {"record": None}
    assert await pull_notes(user) == []


async def test_older_deletion_gets_the_winner(user):
    record = (await put_shift(user, SHIFT_ID, updatedAt=LATER)).json()
    assert await delete_shift(user, EARLIER) == {"record": record}


async def test_older_edit_does_not_restore_a_deleted_record(user):
    await delete_shift(user, LATER)
    response = await put_shift(user, SHIFT_ID, updatedAt=EARLIER)
    assert (response.status_code, response.json()["code"]) == (410, "record_deleted")


async def test_newer_edit_restores_a_deleted_record(user):
    await delete_shift(user, EARLIER)
    await put_shift(user, SHIFT_ID, note="restored", updatedAt=LATER)
    assert await pull_notes(user) == ["restored"]


async def test_future_timestamp_is_clamped(user):
    record = (await put_shift(user, updatedAt="2999-01-01T00:00:00Z")).json()
    assert datetime.fromisoformat(record["updatedAt"]) <= datetime.now(UTC)


async def test_same_id_of_another_user_is_another_record(user, admin):
    await put_shift(user, SHIFT_ID, note="mine", updatedAt=LATER)
    response = await put_shift(admin, SHIFT_ID, note="theirs", updatedAt=EARLIER)
    await delete_shift(admin, "2026-04-01T00:00:00Z")
    assert response.json()["note"] == "theirs"
    assert await pull_notes(user) == ["mine"]


async def test_id_in_the_body_is_ignored(user):
    assert (await put_shift(user, SHIFT_ID, id=str(uuid4()))).json()["id"] == SHIFT_ID


@pytest.mark.parametrize("record_type", ["account", "protocol", "certification"])
async def test_body_is_rejected_under_another_type(user, record_type):
    assert (await user.put(f"/records/{record_type}/{SHIFT_ID}", json=SHIFT)).status_code == 422


async def test_deletion_with_a_naive_timestamp_is_rejected(user):
    response = await user.delete(f"/records/shift/{SHIFT_ID}?updatedAt=2026-03-01T10:00:00")
    assert response.status_code == 422
