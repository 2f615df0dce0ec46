import asyncio
from uuid import uuid4

import pytest

from app.sync import service
from app.sync.commands import advance_all_revisions
from app.sync.publishing import publish_change
from app.sync.schemas import SyncPage
from tests.support.database import count_blocked_queries
from tests.support.records import put_shift
from tests.support.waiting import wait_until


@pytest.fixture
def single_change_pages(monkeypatch):
    monkeypatch.setattr(service, "MAX_PAGE_SIZE", 1)


def list_types(changes):
    return [change["type"] for change in changes]


async def test_page_matches_the_documented_schema(admin):
    await admin.publish_protocol(body_md='Give "O₂" \\ 🚑')
    await put_shift(admin)
    page = await admin.pull_page()
    assert SyncPage.model_validate(page).model_dump(mode="json") == page


async def test_pull_without_new_changes_is_empty_and_keeps_the_cursor(admin):
    await admin.publish_protocol()
    _, cursor = await admin.pull_changes()
    assert await admin.pull_changes(cursor) == ([], cursor)


@pytest.mark.usefixtures("single_change_pages")
async def test_protocols_are_sent_last(admin):
    await admin.publish_protocol()
    await admin.request_json("PATCH", "/agency", {"name": "Lane Fire"})
    await put_shift(admin)
    changes, _ = await admin.pull_changes()
    assert list_types(changes) == ["account", "shift", "agency", "protocol"]


async def test_page_size_is_bounded_and_the_remainder_is_counted(admin):
    for index in range(6):
        await admin.publish_protocol(f"Protocol {index}", "word " * 14_000)
    page = await admin.pull_page()
    assert list_types(page["changes"]).count("protocol") == 4
    assert (page["hasMore"], page["remainingCount"]) == (True, 2)


async def test_page_is_compressed(admin):
    await admin.publish_protocol(body_md="word " * 1000)
    assert (await admin.get("/sync")).headers["content-encoding"] == "gzip"


async def test_agency_change_restarts_only_the_agency_data(provider, admin, other_admin):
    protocol = await other_admin.publish_protocol()
    for title in ("Burns", "Stroke", "Seizure"):
        await admin.publish_protocol(title)
    await put_shift(provider)
    _, cursor = await provider.pull_changes()

    await provider.join_agency(other_admin)
    page = await provider.pull_page(cursor)
    assert page["agencyId"] == protocol["agencyId"]
    assert list_types(page["changes"]) == ["account", "agency", "protocol"]


async def test_cursor_of_another_user_reveals_nothing_of_theirs(user, admin):
    _, cursor = await admin.pull_changes()
    await admin.publish_protocol()
    await put_shift(admin)
    assert (await user.pull_page(cursor))["changes"] == []


@pytest.mark.parametrize("cursor", ["abc", "2026-01-01T00:00:00Z", "é"])
async def test_malformed_cursor_is_rejected(user, cursor):
    response = await user.get("/sync", params={"since": cursor})
    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


async def test_resending_delivers_every_record_to_an_up_to_date_device(context, admin):
    await admin.publish_protocol()
    expected_changes, cursor = await admin.pull_changes()
    await advance_all_revisions(context)
    assert (await admin.pull_changes(cursor))[0] == expected_changes


@pytest.mark.usefixtures("single_change_pages")
async def test_paging_client_misses_no_row_of_concurrent_writers(admin):
    written_ids = set()

    async def write_records():
        for _ in range(15):
            written_ids.add((await put_shift(admin)).json()["id"])
            written_ids.add((await admin.publish_protocol())["id"])
            await admin.request_json("PATCH", "/agency", {"region": "Oregon"})

    writers = asyncio.gather(*(write_records() for _ in range(4)))
    received_ids, cursor, is_last_pull = set(), "", False
    while not is_last_pull:
        is_last_pull = writers.done()
        changes, cursor = await admin.pull_changes(cursor)
        received_ids.update(change["id"] for change in changes)
    await writers
    assert len(written_ids) == 120
    assert written_ids <= received_ids


async def test_write_that_commits_late_is_not_skipped(context, database_url, admin):
    _, cursor = await admin.pull_changes()
    async with context.open_session() as slow_session:
        await publish_change(slow_session, admin.user_id, "job", uuid4(), None)
        later_write = asyncio.create_task(put_shift(admin))
        await wait_until(lambda: later_write.done() or count_blocked_queries(database_url))
        early_changes, cursor = await admin.pull_changes(cursor)
    await later_write
    late_changes, _ = await admin.pull_changes(cursor)
    assert list_types(early_changes + late_changes) == ["job", "shift"]
