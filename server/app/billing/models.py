from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base
from app.integrations.app_stores.base import StoreName


class Subscription(Base):
    """A store's subscription, bound to one account, as of `checked_at`."""

    __tablename__ = "subscriptions"

    store: Mapped[StoreName] = mapped_column(Text, primary_key=True)
    reference: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    product_id: Mapped[str]
    # None when the store grants no access.
    paid_through_at: Mapped[datetime | None]
    last_paid_at: Mapped[datetime]
    checked_at: Mapped[datetime]
