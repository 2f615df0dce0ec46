from datetime import timedelta

from app.core.database import get_current_time
from app.integrations.app_stores.base import StoreSubscription, UnknownPurchaseError

PAID_PERIODS = {"jumpbag.monthly": timedelta(days=30), "jumpbag.yearly": timedelta(days=365)}


class StandInAppStore:
    """Honors the fake Billing's purchases, whose reference is `<product id>:<user id>`."""

    async def fetch_subscription(self, reference: str) -> StoreSubscription:
        product_id, _, account_id = reference.partition(":")
        if product_id not in PAID_PERIODS:
            raise UnknownPurchaseError
        paid_through_at = get_current_time() + PAID_PERIODS[product_id]
        return StoreSubscription(reference, product_id, paid_through_at, account_id)
