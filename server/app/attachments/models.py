from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base
from app.integrations.file_storage import get_user_key_prefix


class Attachment(Base):
    """A file of a CE entry. The device chooses `id`, which is unique only within its owner."""

    __tablename__ = "attachments"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    size: Mapped[int]
    # When the cleanup task first found no CE entry that refers to the file.
    unreferenced_since: Mapped[datetime | None]

    @property
    def storage_key(self) -> str:
        return f"{get_user_key_prefix(self.user_id)}attachments/{self.id}"
