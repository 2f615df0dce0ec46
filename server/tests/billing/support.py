from datetime import timedelta

from app.core.database import get_current_time
from tests.support.database import execute_sql

APPLE_REFERENCE = "2000000123"
GOOGLE_REFERENCE = "abcdef.AO-J1_token"
APPLE_PURCHASE = {"store": "appStore", "reference": APPLE_REFERENCE}
GOOGLE_PURCHASE = {"store": "playStore", "reference": GOOGLE_REFERENCE}


def get_time_in_days(day_count):
    return get_current_time() + timedelta(days=day_count)


def advance_days(database_url, day_count):
    """Move every stored billing time into the past."""
    interval = f"interval '{day_count} days'"
    execute_sql(database_url, f"UPDATE users SET trial_ends_at = trial_ends_at - {interval}")
    columns = ("paid_through_at", "last_paid_at", "checked_at")
    assignments = ", ".join(f"{column} = {column} - {interval}" for column in columns)
    execute_sql(database_url, f"UPDATE subscriptions SET {assignments}")


async def fetch_state(caller):
    return (await caller.request_json("GET", "/entitlement"))["state"]


async def purchase_from_apple(stores, caller):
    stores.set_apple_subscription(APPLE_REFERENCE, caller.user_id, get_time_in_days(30))
    return await caller.request_json("POST", "/purchases", APPLE_PURCHASE)
