from datetime import timedelta
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import delete

from app.accounts.dependencies import CurrentUser
from app.accounts.service import publish_account
from app.billing.models import Subscription
from app.billing.purchases import bind_subscription
from app.core.database import get_current_time
from app.core.dependencies import DatabaseSession
from dev.server.app_store import StandInAppStore

router = APIRouter()


@router.put("/dev/entitlement/{state}", status_code=204)
async def set_entitlement(
    state: Literal["trial", "active", "expired"], session: DatabaseSession, user: CurrentUser
) -> None:
    await session.execute(delete(Subscription).where(Subscription.user_id == user.id))
    user.trial_ends_at = get_current_time() + timedelta(days=14 if state == "trial" else -1)
    if state == "active":
        subscription = await StandInAppStore().fetch_subscription(f"jumpbag.yearly:{user.id}")
        await bind_subscription(session, user, "appStore", subscription)
    await publish_account(session, user)
