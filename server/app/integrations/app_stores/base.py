from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

import httpx

StoreName = Literal["appStore", "playStore"]

# Three requests in a row fit inside the app's 15 s timeout.
REQUEST_TIMEOUT_SECONDS = 4.0


class UnknownPurchaseError(Exception):
    """The store has no subscription of this app for the reference."""


class StoreUnavailableError(Exception):
    """The store gave no usable reply. The message contains no purchase reference."""


@dataclass(frozen=True)
class StoreSubscription:
    # The same for every renewal of one subscription.
    reference: str
    product_id: str
    # None when the store grants no access: expired, refunded, on hold or pending.
    paid_through_at: datetime | None
    # The user id that the app attached to the purchase.
    account_id: str | None


class AppStore(Protocol):
    async def fetch_subscription(self, reference: str) -> StoreSubscription:
        """Raises `UnknownPurchaseError` or `StoreUnavailableError`."""


def create_http_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS)
