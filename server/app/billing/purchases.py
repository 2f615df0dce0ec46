"""Confirmation of a purchase with its store, and its binding to one account."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import Text, cast, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.billing.models import Subscription
from app.billing.schemas import Purchase
from app.core.context import AppContext
from app.core.database import get_current_time, release_connection
from app.core.errors import ConflictError, InvalidInputError, UnavailableError
from app.core.quotas import Quota, consume_quota
from app.integrations.app_stores.base import (
    StoreName,
    StoreSubscription,
    StoreUnavailableError,
    UnknownPurchaseError,
)

PURCHASE_CONFIRMATIONS = Quota("purchase_confirmation", 60, timedelta(hours=1))

logger = logging.getLogger(__name__)


class PurchaseConflictError(ConflictError):
    code = "purchase_conflict"

    def __init__(self) -> None:
        super().__init__("The purchase belongs to another account.")


async def fetch_subscription(
    context: AppContext, store_name: StoreName, reference: str
) -> StoreSubscription:
    store = context.integrations.app_stores.get(store_name)
    if store is None:
        raise StoreUnavailableError(f"store {store_name} is not configured")
    return await store.fetch_subscription(reference)


def get_remaining_period_end(subscription: StoreSubscription, now: datetime) -> datetime | None:
    paid_through_at = subscription.paid_through_at
    return paid_through_at if paid_through_at and paid_through_at > now else None


async def confirm_purchase(
    context: AppContext, session: AsyncSession, user: User, purchase: Purchase
) -> None:
    await consume_quota(session, PURCHASE_CONFIRMATIONS, user.id)
    await release_connection(session)
    try:
        subscription = await fetch_subscription(context, purchase.store, purchase.reference)
    except UnknownPurchaseError:
        raise InvalidInputError(
            f"reference is not a subscription in store {purchase.store}.", code="unknown_purchase"
        ) from None
    except StoreUnavailableError as error:
        logger.warning("Purchase confirmation failed: %s", error)
        raise UnavailableError(f"Store {purchase.store} is unavailable.") from None
    await reject_other_purchaser(session, user, subscription)
    await bind_subscription(session, user, purchase.store, subscription)


async def reject_other_purchaser(
    session: AsyncSession, user: User, subscription: StoreSubscription
) -> None:
    """A purchase passes to another account only after the purchaser's account is deleted."""
    purchaser_id = (subscription.account_id or "").lower()
    if purchaser_id in ("", str(user.id)):
        return
    if await session.scalar(select(exists().where(cast(User.id, Text) == purchaser_id))):
        raise PurchaseConflictError


async def bind_subscription(
    session: AsyncSession, user: User, store_name: StoreName, subscription: StoreSubscription
) -> None:
    now = get_current_time()
    values = {
        "user_id": user.id,
        "product_id": subscription.product_id,
        "paid_through_at": get_remaining_period_end(subscription, now),
        "last_paid_at": now,
        "checked_at": now,
    }
    # The App Store keeps the reference when a lapsed subscriber pays again from a new account.
    is_purchaser = (subscription.account_id or "").lower() == str(user.id)
    bound_user_id = await session.scalar(
        insert(Subscription)
        .values(store=store_name, reference=subscription.reference, **values)
        .on_conflict_do_update(
            index_elements=[Subscription.store, Subscription.reference],
            set_=values,
            where=None if is_purchaser else Subscription.user_id == user.id,
        )
        .returning(Subscription.user_id)
    )
    if bound_user_id is None:
        raise PurchaseConflictError
