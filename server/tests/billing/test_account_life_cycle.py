from uuid import uuid4

from tests.billing.support import APPLE_PURCHASE, advance_days, fetch_state, purchase_from_apple
from tests.support.callers import PASSWORD
from tests.support.database import list_tables_containing
from tests.support.records import put_shift

QUESTION = {"question": "aspirin dose"}


async def test_account_life_cycle_leaves_no_row_or_file(
    stores, provider, create_caller, database_url, integrations, run_tasks
):
    assert await fetch_state(provider) == "trial"
    await put_shift(provider)
    headers = {"Content-Type": "application/pdf"}
    await provider.put(f"/attachments/{uuid4()}", content=b"%PDF-1.7", headers=headers)
    assert len(integrations.file_storage.list_keys()) == 1

    advance_days(database_url, 15)
    assert (await provider.post("/assistant", json=QUESTION)).status_code == 402

    await purchase_from_apple(stores, provider)
    assert (await provider.post("/assistant", json=QUESTION)).status_code == 200

    second_device = await create_caller()
    credentials = {"email": provider.email, "password": PASSWORD}
    second_device.use_session(await second_device.request_json("POST", "/auth/login", credentials))
    restored = await second_device.request_json("POST", "/purchases", APPLE_PURCHASE)
    assert restored["state"] == "active"

    await provider.request_json("DELETE", "/account")
    await run_tasks()
    assert (await second_device.get("/sync")).json()["code"] == "account_deleted"
    assert list_tables_containing(database_url, str(provider.user_id)) == []
    assert list_tables_containing(database_url, provider.email) == []
    assert integrations.file_storage.list_keys() == []
