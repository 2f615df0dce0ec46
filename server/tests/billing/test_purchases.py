import pytest

from tests.billing.support import (
    APPLE_PURCHASE,
    APPLE_REFERENCE,
    GOOGLE_PURCHASE,
    GOOGLE_REFERENCE,
    fetch_state,
    get_time_in_days,
    purchase_from_apple,
)


async def test_app_store_purchase_activates_its_product(stores, user):
    entitlement = await purchase_from_apple(stores, user)
    assert (entitlement["state"], entitlement["productId"]) == ("active", "jumpbag.monthly")


@pytest.mark.parametrize("is_app_released", [True, False])
async def test_sandbox_purchase_is_honored(stores, user, is_app_released):
    stores.is_app_released = is_app_released
    stores.set_apple_subscription(
        APPLE_REFERENCE, user.user_id, get_time_in_days(1), environment="sandbox"
    )
    assert (await user.request_json("POST", "/purchases", APPLE_PURCHASE))["state"] == "active"


@pytest.mark.parametrize(
    ("status", "expected"), [(2, "trial"), (3, "trial"), (4, "active"), (5, "trial")]
)
async def test_app_store_status_decides_access(stores, user, status, expected):
    stores.set_apple_subscription(
        APPLE_REFERENCE, user.user_id, get_time_in_days(-1), status, get_time_in_days(5)
    )
    assert (await user.request_json("POST", "/purchases", APPLE_PURCHASE))["state"] == expected


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", "active"),
        ("CANCELED", "active"),
        ("IN_GRACE_PERIOD", "active"),
        ("PENDING", "trial"),
        ("ON_HOLD", "trial"),
        ("PAUSED", "trial"),
        ("EXPIRED", "trial"),
    ],
)
async def test_play_store_state_decides_access(stores, user, state, expected):
    stores.set_google_subscription(GOOGLE_REFERENCE, user.user_id, get_time_in_days(5), state)
    assert (await user.request_json("POST", "/purchases", GOOGLE_PURCHASE))["state"] == expected


async def test_play_store_purchase_is_acknowledged(stores, user):
    stores.set_google_subscription(GOOGLE_REFERENCE, user.user_id, get_time_in_days(30))
    await user.request_json("POST", "/purchases", GOOGLE_PURCHASE)
    state = stores.google_purchases[GOOGLE_REFERENCE]["acknowledgementState"]
    assert state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


@pytest.mark.parametrize("purchase", [APPLE_PURCHASE, GOOGLE_PURCHASE])
async def test_reference_unknown_to_the_store_is_rejected(stores, user, purchase):
    response = await user.post("/purchases", json=purchase)
    assert (response.status_code, response.json()["code"]) == (422, "unknown_purchase")


@pytest.mark.parametrize("purchase", [APPLE_PURCHASE, GOOGLE_PURCHASE])
async def test_store_outage_is_503(stores, user, purchase):
    stores.is_available = False
    assert (await user.post("/purchases", json=purchase)).status_code == 503


async def test_unconfigured_store_is_503(user):
    assert (await user.post("/purchases", json=APPLE_PURCHASE)).status_code == 503


async def test_purchase_made_by_another_account_is_refused(stores, user, admin):
    stores.set_apple_subscription(APPLE_REFERENCE, user.user_id, get_time_in_days(30))
    response = await admin.post("/purchases", json=APPLE_PURCHASE)
    assert (response.status_code, response.json()["code"]) == (409, "purchase_conflict")


async def test_purchase_without_an_account_id_binds_to_one_account(stores, user, admin):
    stores.set_apple_subscription(APPLE_REFERENCE, None, get_time_in_days(30))
    await user.request_json("POST", "/purchases", APPLE_PURCHASE)
    assert (await admin.post("/purchases", json=APPLE_PURCHASE)).status_code == 409


async def test_purchase_of_a_deleted_account_can_be_restored(stores, user, admin):
    await purchase_from_apple(stores, user)
    await user.request_json("DELETE", "/account")
    await admin.request_json("POST", "/purchases", APPLE_PURCHASE)
    assert await fetch_state(admin) == "active"


async def test_repurchase_from_a_new_account_moves_the_subscription(stores, user, admin):
    await purchase_from_apple(stores, user)
    await purchase_from_apple(stores, admin)
    assert (await fetch_state(user), await fetch_state(admin)) == ("trial", "active")
