"""A local HTTP server that answers as the App Store and Google Play APIs are documented to."""

import json
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from app.integrations.app_stores.settings import AppStoreSettings

APPLE_KEY = ec.generate_private_key(ec.SECP256R1())
GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
GOOGLE_ACCESS_TOKEN = "access-token"
GOOGLE_PATH = "/androidpublisher/v3/applications/app.jumpbag/purchases"
PRODUCT_ID = "jumpbag.monthly"


def encode_pem(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def to_milliseconds(time):
    return int(time.timestamp() * 1000)


class StoreServer:
    def __init__(self):
        self.apple_responses = {}
        self.google_purchases = {}
        self.is_available = True
        self.is_app_released = True
        self.app = Starlette(
            routes=[
                Route("/{environment}/inApps/v1/subscriptions/{id}", self.get_apple_statuses),
                Route("/token", self.create_google_token, methods=["POST"]),
                Route(GOOGLE_PATH + "/subscriptionsv2/tokens/{token}", self.get_google_purchase),
                Route(
                    GOOGLE_PATH + "/subscriptions/jumpbag.monthly/tokens/{token}:acknowledge",
                    self.acknowledge_google_purchase,
                    methods=["POST"],
                ),
            ]
        )

    def create_settings(self, base_url, key_directory):
        (key_directory / "apple.p8").write_text(encode_pem(APPLE_KEY))
        service_account = {
            "client_email": "billing@jumpbag.example",
            "private_key": encode_pem(GOOGLE_KEY),
            "token_uri": f"{base_url}/token",
        }
        (key_directory / "google.json").write_text(json.dumps(service_account))
        return AppStoreSettings(
            app_store_key_file=key_directory / "apple.p8",
            app_store_key_id="KEY123",
            app_store_issuer_id="issuer",
            app_store_url=f"{base_url}/production",
            app_store_sandbox_url=f"{base_url}/sandbox",
            play_store_key_file=key_directory / "google.json",
            play_store_url=base_url,
        )

    def set_apple_subscription(
        self,
        reference,
        account_id,
        expires_at,
        status=1,
        grace_ends_at=None,
        environment="production",
    ):
        transaction = {
            "productId": PRODUCT_ID,
            "expiresDate": to_milliseconds(expires_at),
            "appAccountToken": account_id and str(account_id),
        }
        renewal = {"gracePeriodExpiresDate": grace_ends_at and to_milliseconds(grace_ends_at)}
        last_transaction = {
            "originalTransactionId": reference,
            "status": status,
            "signedTransactionInfo": jwt.encode(
                transaction, jwt.Key.load(APPLE_KEY, "ES256"), "ES256"
            ),
            "signedRenewalInfo": jwt.encode(renewal, jwt.Key.load(APPLE_KEY, "ES256"), "ES256"),
        }
        group = {"subscriptionGroupIdentifier": "1", "lastTransactions": [last_transaction]}
        self.apple_responses[environment, reference] = {"bundleId": "app.jumpbag", "data": [group]}

    def set_google_subscription(self, reference, account_id, expires_at, state="ACTIVE"):
        self.google_purchases[reference] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(account_id)},
            "lineItems": [{"productId": PRODUCT_ID, "expiryTime": expires_at.isoformat()}],
        }

    async def get_apple_statuses(self, request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        claims = jwt.decode(
            token,
            jwt.Key.load(APPLE_KEY.public_key(), "ES256"),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer="issuer",
        )
        assert (claims["bid"], jwt.get_unverified_header(token)["kid"]) == ("app.jumpbag", "KEY123")
        if not self.is_available:
            return JSONResponse({"errorCode": 5000001}, 500)
        if request.path_params["environment"] == "production" and not self.is_app_released:
            return Response(status_code=401)
        body = self.apple_responses.get(tuple(request.path_params.values()))
        return JSONResponse(body) if body else JSONResponse({"errorCode": 4040010}, 404)

    async def create_google_token(self, request):
        form = parse_qs((await request.body()).decode())
        assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
        jwt.decode(
            form["assertion"][0],
            jwt.Key.load(GOOGLE_KEY.public_key(), "RS256"),
            ["RS256"],
            audience=str(request.url),
        )
        return JSONResponse({"access_token": GOOGLE_ACCESS_TOKEN, "expires_in": 3600})

    async def get_google_purchase(self, request):
        assert request.headers["Authorization"] == f"Bearer {GOOGLE_ACCESS_TOKEN}"
        if not self.is_available:
            return JSONResponse({"error": {"code": 503}}, 503)
        body = self.google_purchases.get(request.path_params["token"])
        return JSONResponse(body) if body else JSONResponse({"error": {"code": 400}}, 400)

    async def acknowledge_google_purchase(self, request):
        purchase = self.google_purchases[request.path_params["token"]]
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return Response(status_code=204)
