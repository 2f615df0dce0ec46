"""The App Store Server API: Get All Subscription Statuses."""

import time
from datetime import datetime
from typing import Annotated, Any

import httpx
import jwt
from pydantic import BeforeValidator, Field

from app.core.schemas import ApiModel
from app.integrations.app_stores.base import (
    StoreSubscription,
    StoreUnavailableError,
    UnknownPurchaseError,
    create_http_client,
)
from app.integrations.app_stores.settings import AppStoreSettings

TOKEN_LIFETIME_SECONDS = 300
STATUS_ACTIVE = 1
STATUS_BILLING_GRACE_PERIOD = 4
UNKNOWN_ID_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND)


def decode_payload(signed_value: str) -> dict[str, Any]:
    # The value comes from Apple over TLS, never from a client, so its signature adds nothing.
    return jwt.decode(signed_value, options={"verify_signature": False})


class Transaction(ApiModel):
    product_id: str
    expires_date: datetime
    app_account_token: str | None = None


class RenewalInfo(ApiModel):
    grace_period_expires_date: datetime | None = None


class LastTransaction(ApiModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: Annotated[Transaction, BeforeValidator(decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(decode_payload)]

    def to_subscription(self) -> StoreSubscription:
        paid_through_by_status = {
            STATUS_ACTIVE: self.signed_transaction_info.expires_date,
            STATUS_BILLING_GRACE_PERIOD: self.signed_renewal_info.grace_period_expires_date,
        }
        return StoreSubscription(
            reference=self.original_transaction_id,
            product_id=self.signed_transaction_info.product_id,
            paid_through_at=paid_through_by_status.get(self.status),
            account_id=self.signed_transaction_info.app_account_token,
        )


class SubscriptionGroup(ApiModel):
    last_transactions: list[LastTransaction] = Field(min_length=1)


class StatusResponse(ApiModel):
    data: list[SubscriptionGroup]


class AppleAppStore:
    def __init__(self, settings: AppStoreSettings, private_key: str) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(private_key, "ES256")

    async def fetch_subscription(self, reference: str) -> StoreSubscription:
        """`reference` is the original transaction id."""
        if not (reference.isascii() and reference.isdigit()):
            raise UnknownPurchaseError
        try:
            statuses = await self._fetch_statuses(reference)
        except (httpx.HTTPError, jwt.PyJWTError, ValueError) as error:
            raise StoreUnavailableError(f"App Store request: {type(error).__name__}") from None
        for group in statuses.data:
            for transaction in group.last_transactions:
                if transaction.original_transaction_id == reference:
                    return transaction.to_subscription()
        raise UnknownPurchaseError

    async def _fetch_statuses(self, reference: str) -> StatusResponse:
        path = f"/inApps/v1/subscriptions/{reference}"
        async with create_http_client() as client:
            client.headers["Authorization"] = f"Bearer {self._create_token()}"
            response = await client.get(self._settings.app_store_url + path)
            # App Review and TestFlight purchase in the sandbox. Until the app's first release,
            # production answers 401.
            if response.status_code in (*UNKNOWN_ID_STATUSES, httpx.codes.UNAUTHORIZED):
                sandbox_response = await client.get(self._settings.app_store_sandbox_url + path)
                if sandbox_response.status_code not in UNKNOWN_ID_STATUSES:
                    response = sandbox_response
        if response.status_code in UNKNOWN_ID_STATUSES:
            raise UnknownPurchaseError
        return StatusResponse.model_validate_json(response.raise_for_status().content)

    def _create_token(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._settings.app_store_issuer_id,
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.app_bundle_id,
        }
        headers = {"kid": self._settings.app_store_key_id}
        return jwt.encode(claims, self._private_key, algorithm="ES256", headers=headers)
