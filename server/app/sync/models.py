from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base


class SyncScope(Base):
    """The revision counter of one user or one agency, whose id it shares."""

    __tablename__ = "sync_scopes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class SyncChange(Base):
    """The latest state of one record, as devices receive it. User records have no other table."""

    __tablename__ = "sync_changes"
    __table_args__ = (Index(None, "scope_id", "revision", unique=True),)

    scope_id: Mapped[UUID] = mapped_column(
        ForeignKey("sync_scopes.id", ondelete="CASCADE"), primary_key=True
    )
    record_type: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    # NULL is a deletion.
    record: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    record_size: Mapped[int]
    updated_at: Mapped[datetime]
