from datetime import timedelta
from uuid import uuid4

import pytest

from app.attachments import tasks
from app.core.database import get_current_time

ATTACHMENT_URI = f"/attachments/{uuid4()}"
ENTRY_URL = f"/records/ceEntry/{uuid4()}"


async def save_entry(caller, attachment_uri):
    entry = {
        "certificationId": str(uuid4()),
        "course": "12-lead review",
        "hours": 2,
        "date": "2027-01-05",
        "attachmentUri": attachment_uri,
        "updatedAt": get_current_time().isoformat(),
    }
    await caller.request_json("PUT", ENTRY_URL, entry)


@pytest.fixture(autouse=True)
async def upload_attachment(user):
    await user.put(ATTACHMENT_URI, content=b"%PDF", headers={"Content-Type": "application/pdf"})
    await save_entry(user, ATTACHMENT_URI)


@pytest.fixture
def run_cleanup(context, run_tasks, monkeypatch):
    async def run(days_later=0):
        now = get_current_time() + timedelta(days=days_later)
        monkeypatch.setattr(tasks, "get_current_time", lambda: now)
        await tasks.delete_unreferenced_attachments(context)
        await run_tasks()

    return run


async def test_keeps_a_referenced_file(user, run_cleanup):
    await run_cleanup()
    await run_cleanup(days_later=31)

    assert (await user.get(ATTACHMENT_URI)).status_code == 200


async def test_deletes_a_file_after_30_days_without_a_reference(user, run_cleanup, integrations):
    await save_entry(user, None)

    await run_cleanup()
    await run_cleanup(days_later=31)

    assert integrations.file_storage.list_keys() == []


async def test_keeps_a_file_whose_reference_is_restored_in_time(user, run_cleanup):
    await save_entry(user, None)
    await run_cleanup()
    await run_cleanup(days_later=29)

    await save_entry(user, ATTACHMENT_URI)
    await run_cleanup(days_later=31)

    assert (await user.get(ATTACHMENT_URI)).status_code == 200
