import asyncio
import secrets
from datetime import datetime, timedelta

import httpx
import jwt
import pytest

from app.accounts.service import FAILED_LOGINS_PER_CLIENT
from tests.support.callers import PASSWORD
from tests.support.database import execute_sql, list_tables_containing


async def log_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def exhaust_login_attempts(client, email):
    for _ in range(FAILED_LOGINS_PER_CLIENT.limit):
        await log_in(client, email, "incorrect")


async def test_sign_up_starts_a_trial_of_14_days(user):
    account = await user.request_json("GET", "/account")
    start, end = (datetime.fromisoformat(account[key]) for key in ("createdAt", "trialEndsAt"))
    assert end - start == pytest.approx(timedelta(days=14), abs=timedelta(minutes=1))


async def test_login_does_not_extend_the_trial(client, user):
    account = await user.request_json("GET", "/account")
    assert (await log_in(client, user.email)).json()["user"] == account


async def test_sign_up_ignores_a_role_sent_by_the_client(client):
    body = {"email": "a@jumpbag.example", "password": PASSWORD, "role": "admin"}
    assert (await client.request_json("POST", "/auth/signup", body))["user"]["role"] == "provider"


async def test_email_case_and_outer_spaces_do_not_matter(client, user):
    assert (await log_in(client, f" {user.email.upper()} ")).status_code == 200


async def test_concurrent_sign_ups_create_one_account(client):
    body = {"email": "a@jumpbag.example", "password": PASSWORD}
    responses = await asyncio.gather(*(client.post("/auth/signup", json=body) for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_short_password_is_rejected_without_being_echoed(client):
    body = {"email": "a@jumpbag.example", "password": "hunter2"}
    response = await client.post("/auth/signup", json=body)
    assert response.status_code == 422
    assert "hunter2" not in response.text


async def test_password_is_not_stored(database_url, user):
    assert list_tables_containing(database_url, PASSWORD) == []


async def test_unknown_email_and_incorrect_password_get_the_same_reply(client, user):
    unknown = await log_in(client, "nobody@jumpbag.example")
    incorrect = await log_in(client, user.email, "incorrect")
    assert (unknown.status_code, unknown.json()) == (401, incorrect.json())


async def test_concurrent_failed_logins_do_not_pass_the_limit(client, user):
    responses = await asyncio.gather(*(log_in(client, user.email, "wrong") for _ in range(15)))
    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 5


async def test_correct_password_is_refused_after_the_limit(client, user):
    await exhaust_login_attempts(client, user.email)
    assert (await log_in(client, user.email)).status_code == 429


async def test_failed_logins_do_not_lock_out_another_address(app, client, user):
    await exhaust_login_attempts(client, user.email)
    transport = httpx.ASGITransport(app, client=("192.0.2.7", 1234))
    async with httpx.AsyncClient(transport=transport, base_url=client.base_url) as other_client:
        assert (await log_in(other_client, user.email)).status_code == 200


async def test_successful_logins_are_not_limited(client, user):
    for _ in range(FAILED_LOGINS_PER_CLIENT.limit + 1):
        assert (await log_in(client, user.email)).status_code == 200


async def test_logout_ends_only_its_own_session(client, user):
    client.use_session((await log_in(client, user.email)).json())
    await user.request_json("POST", "/auth/logout")
    assert (await user.get("/sync")).status_code == 401
    assert (await client.get("/sync")).status_code == 200


@pytest.mark.parametrize("path", ["/account", "/sync"])
async def test_use_renews_the_session(database_url, user, path):
    execute_sql(database_url, "UPDATE login_sessions SET expires_at = now() + '1 hour'")
    await user.request_json("GET", path)
    statement = "SELECT expires_at > now() + '89 days' FROM login_sessions"
    assert execute_sql(database_url, statement) == [(True,)]


@pytest.mark.parametrize("path", ["/account", "/sync"])
async def test_expired_session_is_not_reported_as_a_deleted_account(database_url, user, path):
    execute_sql(database_url, "UPDATE login_sessions SET expires_at = now()")
    response = await user.get(path)
    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_refused(client, user):
    payload = jwt.decode(user.token, options={"verify_signature": False})
    token = jwt.encode(payload, jwt.Key.load(secrets.token_hex(32), "HS256"), "HS256")
    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})
    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
