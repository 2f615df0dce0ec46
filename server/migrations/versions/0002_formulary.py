"""Create the table of medications."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "medications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("agency_id", sa.Uuid, sa.ForeignKey("agencies.id"), nullable=False, index=True),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("verified_json", JSONB),
        sa.Column("draft_json", JSONB),
        sa.CheckConstraint(
            "verified_json IS NOT NULL OR draft_json IS NOT NULL", name="ck_medications_has_record"
        ),
    )


def downgrade() -> None:
    op.drop_table("medications")
