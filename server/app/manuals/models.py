from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.database import Base, get_current_time
from app.integrations.file_storage import get_agency_key_prefix

ImportStatus = Literal["processing", "finished", "failed"]


class ManualImport(Base):
    __tablename__ = "manual_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    file_name: Mapped[str]
    file_sha256: Mapped[str]
    status: Mapped[ImportStatus] = mapped_column(Text, default="processing")
    failure_code: Mapped[str | None] = mapped_column(default=None)
    attempt_count: Mapped[int] = mapped_column(default=0)
    page_count: Mapped[int]
    processed_page_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def key_prefix(self) -> str:
        return f"{get_agency_key_prefix(self.agency_id)}manuals/{self.id}/"

    @property
    def source_key(self) -> str:
        return f"{self.key_prefix}source.pdf"

    def get_image_key(self, page_number: int) -> str:
        return f"{self.key_prefix}pages/{page_number}.webp"


class ManualPage(Base):
    """The image of one page."""

    __tablename__ = "manual_pages"

    file_id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("manual_imports.id", ondelete="CASCADE"), index=True
    )
    page_number: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]


class ManualExcerpt(Base):
    """The text that was extracted from one page for one protocol. Later edits leave it as it is."""

    __tablename__ = "manual_excerpts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    protocol_id: Mapped[UUID] = mapped_column(
        ForeignKey("protocols.id", ondelete="CASCADE"), index=True
    )
    page_id: Mapped[UUID] = mapped_column(
        ForeignKey("manual_pages.file_id", ondelete="CASCADE"), index=True
    )
    # Orders the excerpts of the protocols that share a page.
    index_on_page: Mapped[int]
    markdown: Mapped[str]
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    page: Mapped[ManualPage] = relationship(lazy="joined", innerjoin=True)
