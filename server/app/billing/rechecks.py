"""Renewals, lapses and refunds, learned by asking the store again."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, or_, select, update

from app.billing.models import Subscription
from app.billing.purchases import fetch_subscription, get_remaining_period_end
from app.core.context import AppContext
from app.core.database import get_current_time
from app.integrations.app_stores.base import StoreUnavailableError, UnknownPurchaseError

RECHECK_INTERVAL = timedelta(days=1)
# Both stores retry a failed payment for up to 60 days.
BILLING_RETRY_PERIOD = timedelta(days=60)

logger = logging.getLogger(__name__)


async def recheck_due_subscriptions(context: AppContext, user_id: UUID | None = None) -> None:
    """Recheck each subscription at the end of its paid period, and daily for refunds."""
    now = get_current_time()
    query = select(Subscription).where(
        or_(
            Subscription.paid_through_at <= now,
            and_(
                Subscription.checked_at < now - RECHECK_INTERVAL,
                or_(
                    Subscription.paid_through_at.is_not(None),
                    Subscription.last_paid_at > now - BILLING_RETRY_PERIOD,
                ),
            ),
        )
    )
    if user_id is not None:
        query = query.where(Subscription.user_id == user_id)
    async with context.open_session() as session:
        subscriptions = (await session.scalars(query)).all()
    for subscription in subscriptions:
        try:
            await recheck_subscription(context, subscription)
        except StoreUnavailableError as error:
            logger.warning("Subscription recheck failed: %s", error)


async def recheck_subscription(context: AppContext, stored: Subscription) -> None:
    now = get_current_time()
    try:
        current = await fetch_subscription(context, stored.store, stored.reference)
        product_id, paid_through_at = current.product_id, get_remaining_period_end(current, now)
    except UnknownPurchaseError:
        product_id, paid_through_at = stored.product_id, None
    async with context.open_session() as session:
        await session.execute(
            update(Subscription)
            .where(Subscription.store == stored.store, Subscription.reference == stored.reference)
            # A confirmation that finished in the meantime is newer than this reply.
            .where(Subscription.checked_at == stored.checked_at)
            .values(
                product_id=product_id,
                paid_through_at=paid_through_at,
                last_paid_at=now if paid_through_at else stored.last_paid_at,
                checked_at=now,
            )
        )
