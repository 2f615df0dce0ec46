from app.accounts.dependencies import CurrentUser
from app.billing.entitlement import compute_entitlement
from app.core.dependencies import DatabaseSession
from app.core.errors import PaymentRequiredError


async def require_entitlement(session: DatabaseSession, user: CurrentUser) -> None:
    if (await compute_entitlement(session, user)).state == "expired":
        raise PaymentRequiredError("The trial has ended and no subscription is active.")
