import re

import pytest

from app.accounts.passwords import RESET_ATTEMPTS, RESET_REQUESTS_PER_ACCOUNT
from tests.support.callers import PASSWORD
from tests.support.database import execute_sql

NEW_PASSWORD = "a new long password"


@pytest.fixture
def request_code(client, user, integrations, run_tasks):
    async def request():
        await client.request_json("POST", "/auth/password-reset", {"email": user.email})
        await run_tasks()
        return re.search(r"\d{6}", integrations.mailer.sent_mails[-1].body)[0]

    return request


@pytest.fixture
def confirm_reset(client, user):
    def confirm(code, email=user.email):
        body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
        return client.post("/auth/password-reset/confirm", json=body)

    return confirm


async def get_login_status(caller, password):
    body = {"email": caller.email, "password": password}
    return (await caller.post("/auth/login", json=body)).status_code


def change_password(caller, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return caller.put("/account/password", json=body)


async def test_reset_replaces_the_password(user, request_code, confirm_reset):
    await confirm_reset(await request_code())
    assert await get_login_status(user, PASSWORD) == 401
    assert await get_login_status(user, NEW_PASSWORD) == 200


async def test_reset_ends_other_sessions_and_starts_one(client, user, request_code, confirm_reset):
    client.use_session((await confirm_reset(await request_code())).json())
    assert (await user.get("/account")).status_code == 401
    assert (await client.get("/account")).status_code == 200


async def test_code_may_be_typed_with_spaces(request_code, confirm_reset):
    code = await request_code()
    assert (await confirm_reset(f" {code[:3]} {code[3:]}")).status_code == 200


async def test_code_works_once(request_code, confirm_reset):
    code = await request_code()
    await confirm_reset(code)
    assert (await confirm_reset(code)).json()["code"] == "invalid_code"


async def test_code_expires(database_url, request_code, confirm_reset):
    code = await request_code()
    execute_sql(database_url, "UPDATE password_reset_codes SET expires_at = now()")
    assert (await confirm_reset(code)).json()["code"] == "invalid_code"


async def test_code_does_not_reset_another_account(admin, request_code, confirm_reset):
    assert (await confirm_reset(await request_code(), admin.email)).status_code == 422


async def test_correct_code_is_refused_after_too_many_attempts(request_code, confirm_reset):
    code = await request_code()
    for _ in range(RESET_ATTEMPTS.limit):
        await confirm_reset("incorrect")
    assert (await confirm_reset(code)).status_code == 429


async def test_reset_mails_are_limited(client, user, request_code):
    for _ in range(RESET_REQUESTS_PER_ACCOUNT.limit):
        await request_code()
    response = await client.post("/auth/password-reset", json={"email": user.email})
    assert response.status_code == 429


async def test_unknown_address_gets_the_same_reply_and_no_mail(client, integrations, run_tasks):
    response = await client.post("/auth/password-reset", json={"email": "nobody@jumpbag.example"})
    await run_tasks()
    assert (response.status_code, integrations.mailer.sent_mails) == (204, [])


async def test_change_replaces_the_password(user):
    await change_password(user)
    assert await get_login_status(user, PASSWORD) == 401
    assert await get_login_status(user, NEW_PASSWORD) == 200


async def test_change_ends_only_the_other_sessions(client, user):
    credentials = {"email": user.email, "password": PASSWORD}
    client.use_session(await client.request_json("POST", "/auth/login", credentials))
    await change_password(user)
    assert (await client.get("/account")).status_code == 401
    assert (await user.get("/account")).status_code == 200


async def test_change_requires_the_current_password(user):
    response = await change_password(user, "incorrect")
    assert (response.status_code, response.json()["code"]) == (422, "incorrect_password")
