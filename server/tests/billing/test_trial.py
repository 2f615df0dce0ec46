import pytest

from tests.billing.support import advance_days, fetch_state
from tests.support.callers import PASSWORD


@pytest.mark.parametrize(("day_count", "expected"), [(0, "trial"), (13, "trial"), (14, "expired")])
async def test_trial_lasts_14_days(user, database_url, day_count, expected):
    advance_days(database_url, day_count)
    assert await fetch_state(user) == expected


async def test_signing_in_again_does_not_extend_the_trial(user, database_url):
    advance_days(database_url, 15)
    credentials = {"email": user.email, "password": PASSWORD}
    user.use_session(await user.request_json("POST", "/auth/login", credentials))
    assert await fetch_state(user) == "expired"


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/assistant", {"question": "aspirin dose"}),
        ("/narrative", {"notes": "68M chest pain, aspirin 324 mg"}),
    ],
)
async def test_expired_user_is_refused(provider, database_url, path, body):
    advance_days(database_url, 15)
    response = await provider.post(path, json=body)
    assert (response.status_code, response.json()["code"]) == (402, "subscription_required")


@pytest.mark.parametrize(("method", "path"), [("GET", "/sync"), ("DELETE", "/account")])
async def test_expired_user_keeps_sync_and_deletion(provider, database_url, method, path):
    advance_days(database_url, 15)
    assert (await provider.request(method, path)).is_success
