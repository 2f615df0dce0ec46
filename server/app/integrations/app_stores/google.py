"""The Google Play Developer API: purchases.subscriptionsv2.get."""

import time
from datetime import datetime
from urllib.parse import quote

import httpx
import jwt
from pydantic import BaseModel, Field, SecretStr

from app.core.schemas import ApiModel
from app.integrations.app_stores.base import (
    StoreSubscription,
    StoreUnavailableError,
    UnknownPurchaseError,
    create_http_client,
)
from app.integrations.app_stores.settings import AppStoreSettings

ASSERTION_LIFETIME_SECONDS = 300
# A canceled subscription is paid through its expiry time. A revoked one is reported as expired.
PAID_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_CANCELED",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
)
UNKNOWN_TOKEN_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE)


class ServiceAccountKey(BaseModel):
    client_email: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str


class LineItem(ApiModel):
    product_id: str
    expiry_time: datetime | None = None


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class GooglePlayStore:
    def __init__(self, settings: AppStoreSettings, key: ServiceAccountKey) -> None:
        self._key = key
        self._private_key = jwt.Key.load(key.private_key.get_secret_value(), "RS256")
        self._purchases_url = (
            f"{settings.play_store_url}/androidpublisher/v3"
            f"/applications/{settings.app_bundle_id}/purchases"
        )

    async def fetch_subscription(self, reference: str) -> StoreSubscription:
        """`reference` is the purchase token."""
        try:
            async with create_http_client() as client:
                client.headers["Authorization"] = f"Bearer {await self._fetch_token(client)}"
                return await self._confirm_purchase(client, reference)
        except (httpx.HTTPError, ValueError) as error:
            raise StoreUnavailableError(f"Play Store request: {type(error).__name__}") from None

    async def _confirm_purchase(
        self, client: httpx.AsyncClient, reference: str
    ) -> StoreSubscription:
        token_path = f"tokens/{quote(reference, safe='')}"
        response = await client.get(f"{self._purchases_url}/subscriptionsv2/{token_path}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise UnknownPurchaseError
        purchase = SubscriptionPurchase.model_validate_json(response.raise_for_status().content)
        item = purchase.line_items[0]
        is_paid = purchase.subscription_state in PAID_STATES
        # Google refunds a purchase that is not acknowledged within three days.
        if is_paid and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            url = f"{self._purchases_url}/subscriptions/{item.product_id}/{token_path}:acknowledge"
            (await client.post(url, json={})).raise_for_status()
        return StoreSubscription(
            reference=reference,
            product_id=item.product_id,
            paid_through_at=item.expiry_time if is_paid else None,
            account_id=purchase.external_account_identifiers.obfuscated_external_account_id,
        )

    async def _fetch_token(self, client: httpx.AsyncClient) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._key.client_email,
            "scope": "https://www.googleapis.com/auth/androidpublisher",
            "aud": self._key.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._private_key, "RS256"),
        }
        response = await client.post(self._key.token_uri, data=form)
        return TokenResponse.model_validate_json(response.raise_for_status().content).access_token
