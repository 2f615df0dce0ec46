"""Create the table of hospitals."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "hospitals",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("agency_id", sa.Uuid, sa.ForeignKey("agencies.id"), nullable=False, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("phone", sa.Text, nullable=False),
        sa.Column("place_id", sa.Text),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("facility_kind", sa.Text, nullable=False),
        sa.Column("opening_status", sa.Text, nullable=False),
        sa.Column("trauma_level", sa.Integer),
        sa.Column("pediatric_trauma_level", sa.Integer),
        sa.Column("stroke_level", sa.Text, nullable=False),
        sa.Column("stemi", sa.Boolean, nullable=False),
        sa.Column("pediatric", sa.Boolean, nullable=False),
        sa.Column("burn", sa.Boolean, nullable=False),
        sa.Column("ob", sa.Boolean, nullable=False),
        sa.Column("helipad", sa.Boolean, nullable=False),
        sa.Column("diversion_note", sa.Text, nullable=False),
        sa.Column("diversion_expires_at", sa.DateTime(timezone=True)),
        sa.Column("admin_fields", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("hospitals")
