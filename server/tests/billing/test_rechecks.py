import pytest

from app.billing.tasks import recheck_subscriptions
from tests.billing.support import (
    APPLE_REFERENCE,
    advance_days,
    fetch_state,
    get_time_in_days,
    purchase_from_apple,
)

STATUS_EXPIRED = 2
STATUS_REVOKED = 5


@pytest.fixture
async def subscriber(stores, user):
    await purchase_from_apple(stores, user)
    return user


async def test_renewal_extends_access(subscriber, database_url):
    advance_days(database_url, 40)
    assert await fetch_state(subscriber) == "active"


async def test_lapse_ends_access_without_a_grace_period(stores, subscriber, database_url):
    advance_days(database_url, 31)
    stores.set_apple_subscription(
        APPLE_REFERENCE, subscriber.user_id, get_time_in_days(-1), STATUS_EXPIRED
    )
    assert await fetch_state(subscriber) == "expired"


async def test_periodic_recheck_ends_access_after_a_refund(
    stores, subscriber, context, database_url
):
    advance_days(database_url, 15)
    stores.set_apple_subscription(
        APPLE_REFERENCE, subscriber.user_id, get_time_in_days(15), STATUS_REVOKED
    )
    await recheck_subscriptions(context)
    assert (await subscriber.post("/assistant", json={"question": "aspirin"})).status_code == 402


@pytest.mark.parametrize(("day_count", "expected"), [(36, "active"), (38, "expired")])
async def test_store_outage_keeps_access_for_7_days(
    stores, subscriber, database_url, day_count, expected
):
    stores.is_available = False
    advance_days(database_url, day_count)
    assert await fetch_state(subscriber) == expected


async def test_401_from_production_does_not_end_access(stores, subscriber, database_url):
    stores.is_app_released = False
    advance_days(database_url, 31)
    assert await fetch_state(subscriber) == "active"
