"""Create the tables of manual imports."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def create_reference(name: str, target: str, on_delete: str | None) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(target, ondelete=on_delete)
    return sa.Column(name, sa.Uuid, foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "manual_imports",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_reference("agency_id", "agencies.id", None),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("file_sha256", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("failure_code", sa.Text),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("page_count", sa.Integer, nullable=False),
        sa.Column("processed_page_count", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "manual_pages",
        sa.Column("file_id", sa.Uuid, primary_key=True),
        create_reference("import_id", "manual_imports.id", "CASCADE"),
        sa.Column("page_number", sa.Integer, nullable=False),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
    )
    op.create_table(
        "manual_excerpts",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_reference("protocol_id", "protocols.id", "CASCADE"),
        create_reference("page_id", "manual_pages.file_id", "CASCADE"),
        sa.Column("index_on_page", sa.Integer, nullable=False),
        sa.Column("markdown", sa.Text, nullable=False),
        sa.Column("flags", sa.ARRAY(sa.Text), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("manual_excerpts")
    op.drop_table("manual_pages")
    op.drop_table("manual_imports")
