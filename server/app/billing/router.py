from fastapi import APIRouter

from app.accounts.dependencies import CurrentUser
from app.billing import purchases
from app.billing.entitlement import compute_entitlement
from app.billing.rechecks import recheck_due_subscriptions
from app.billing.schemas import Entitlement, Purchase
from app.core.database import release_connection
from app.core.dependencies import Context, DatabaseSession

router = APIRouter(tags=["billing"])


@router.get("/entitlement")
async def get_entitlement(
    session: DatabaseSession, context: Context, user: CurrentUser
) -> Entitlement:
    await release_connection(session)
    await recheck_due_subscriptions(context, user.id)
    return await compute_entitlement(session, user)


@router.post("/purchases")
async def confirm_purchase(
    body: Purchase, session: DatabaseSession, context: Context, user: CurrentUser
) -> Entitlement:
    """409 `purchase_conflict` when the purchase belongs to another account."""
    await purchases.confirm_purchase(context, session, user, body)
    return await compute_entitlement(session, user)
