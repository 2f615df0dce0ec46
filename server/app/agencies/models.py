from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base


class Agency(Base):
    __tablename__ = "agencies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    region: Mapped[str]
    medical_control_phone: Mapped[str | None]
    join_code: Mapped[str] = mapped_column(unique=True)
    # Set only by the operator's CLI, so that nobody can pose as a county.
    is_listed: Mapped[bool] = mapped_column(default=False)
    requires_join_code: Mapped[bool] = mapped_column(default=False)
