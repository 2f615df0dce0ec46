from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.accounts.models import User
from app.core.database import Base, get_current_time

ProtocolStatus = Literal["draft", "verified", "retired"]


class VersionColumns:
    category: Mapped[str]
    title: Mapped[str]
    body_md: Mapped[str]
    original_pages: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The email is not copied, so deleting the verifier's account removes it.
    verifier_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class Protocol(VersionColumns, Base):
    """The text columns hold the last verified version, or the draft while version is 0."""

    __tablename__ = "protocols"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    status: Mapped[ProtocolStatus] = mapped_column(Text, default="draft")
    version: Mapped[int] = mapped_column(default=0)
    # Incremented by every write; an admin's stale copy is detected by it.
    revision: Mapped[int] = mapped_column(default=1)
    # A ProtocolContent that replaces the text columns when it is verified.
    pending_edit: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    verified_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    verifier: Mapped[User | None] = relationship(lazy="joined")

    @property
    def verified_by(self) -> str | None:
        return self.verifier.email if self.verifier else None

    @property
    def has_pending_edit(self) -> bool:
        return self.pending_edit is not None


class ProtocolVersion(VersionColumns, Base):
    __tablename__ = "protocol_versions"

    protocol_id: Mapped[UUID] = mapped_column(
        ForeignKey("protocols.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    verified_at: Mapped[datetime]
    verifier: Mapped[User | None] = relationship(lazy="joined")

    @property
    def verified_by(self) -> str | None:
        return self.verifier.email if self.verifier else None
