"""A dump of a released database must keep migrating and opening. Never regenerate the dump."""

from pathlib import Path

import pytest

from app.core.migrations import upgrade_database
from app.sync.schemas import SyncPage
from dev.server.database import create_temporary_database
from tests.support.callers import PASSWORD
from tests.support.database import execute_sql
from tests.support.records import put_shift

DUMP_PATH = Path(__file__).with_name("database_1_0_0.sql")
# The cursor that the admin's device held when the dump was taken.
RELEASED_CURSOR = "c6m24nG0SLuVVc_gsdqR3QAAAAAAAAAIAAAAAAAAAAQAAAAAAAAABA"


@pytest.fixture
def database_url():
    with create_temporary_database() as database_url:
        execute_sql(database_url, DUMP_PATH.read_text(encoding="utf-8"))
        upgrade_database(database_url)
        yield database_url


@pytest.fixture
async def admin(client):
    credentials = {"email": "admin@jumpbag.example", "password": PASSWORD}
    client.use_session(await client.request_json("POST", "/auth/login", credentials))
    return client


async def test_stored_records_match_the_current_schema(admin):
    page = await admin.pull_page()
    assert len({change["type"] for change in page["changes"]}) == 10
    assert SyncPage.model_validate(page).model_dump(mode="json") == page


async def test_released_cursor_receives_only_later_changes(admin):
    shift = (await put_shift(admin)).json()
    changes, _ = await admin.pull_changes(RELEASED_CURSOR)
    assert [change["record"] for change in changes] == [shift]


async def test_pending_protocol_edit_can_be_verified(admin):
    [summary] = await admin.request_json("GET", "/protocols")
    protocol = await admin.request_json("POST", f"/protocols/{summary['id']}/verify")
    assert (protocol["version"], protocol["bodyMd"]) == (2, "Aspirin 162 mg")


async def test_medication_opens_in_the_editor(admin):
    [summary] = await admin.request_json("GET", "/medications")
    medication = await admin.request_json("GET", f"/medications/{summary['id']}")
    assert medication["status"] == "verified"
