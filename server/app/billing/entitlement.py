from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.billing.models import Subscription
from app.billing.schemas import Entitlement
from app.core.database import get_current_time

# A recheck clears `paid_through_at` on a lapse, so this applies only until the store answers.
RENEWAL_GRACE_PERIOD = timedelta(days=7)


async def compute_entitlement(session: AsyncSession, user: User) -> Entitlement:
    now = get_current_time()
    subscription = await session.scalar(
        select(Subscription)
        .where(Subscription.user_id == user.id)
        .where(Subscription.paid_through_at > now - RENEWAL_GRACE_PERIOD)
        .order_by(Subscription.paid_through_at.desc())
        .limit(1)
    )
    return Entitlement(
        state="active" if subscription else "trial" if now < user.trial_ends_at else "expired",
        trial_ends_at=user.trial_ends_at,
        product_id=subscription.product_id if subscription else None,
        paid_through_at=subscription.paid_through_at if subscription else None,
        server_time=now,
    )
