from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base


class QuotaCounter(Base):
    __tablename__ = "quota_counters"

    subject: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    use_count: Mapped[int]
    expires_at: Mapped[datetime]


class PendingTask(Base):
    """Transactional outbox: the row exists from the enqueuing commit until the task succeeds."""

    __tablename__ = "pending_tasks"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    arguments: Mapped[list[str]] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime]
