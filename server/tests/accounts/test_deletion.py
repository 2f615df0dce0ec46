from io import BytesIO

import pytest

from app.integrations.file_storage import get_user_key_prefix
from tests.support.callers import PASSWORD
from tests.support.database import list_tables_containing
from tests.support.records import put_shift


async def test_deletion_leaves_no_row_with_the_id_or_email(database_url, admin, run_tasks):
    await admin.publish_protocol()
    await put_shift(admin)
    await admin.request_json("POST", "/auth/login", {"email": admin.email, "password": PASSWORD})
    await admin.request_json("POST", "/auth/password-reset", {"email": admin.email})
    await run_tasks()
    assert "sync_changes" in list_tables_containing(database_url, admin.email)

    await admin.request_json("DELETE", "/account")
    await run_tasks()
    assert list_tables_containing(database_url, str(admin.user_id)) == []
    assert list_tables_containing(database_url, admin.email) == []


async def test_deletion_removes_only_the_files_of_the_user(user, admin, integrations, run_tasks):
    keys = [f"{get_user_key_prefix(caller.user_id)}card" for caller in (user, admin)]
    for key in keys:
        await integrations.file_storage.save_file(key, BytesIO(b"content"))
    await user.request_json("DELETE", "/account")
    await run_tasks()
    assert integrations.file_storage.list_keys() == keys[1:]


@pytest.mark.parametrize("path", ["/account", "/sync"])
async def test_token_of_a_deleted_user_gets_account_deleted(user, create_caller, path):
    await user.request_json("DELETE", "/account")
    await create_caller(user.email)
    response = await user.get(path)
    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_protocols_stay_when_their_verifier_is_deleted(admin, provider):
    await admin.publish_protocol()
    [expected] = await provider.pull_records("protocol")
    await admin.request_json("DELETE", "/account")
    assert await provider.pull_records("protocol") == [expected | {"verifiedBy": None}]
