"""Create the tables of accounts, agencies, protocols, sync, quotas and tasks."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_account_tables()
    create_protocol_tables()
    create_sync_tables()
    create_infrastructure_tables()


def downgrade() -> None:
    for table_name in (
        "pending_tasks",
        "quota_counters",
        "sync_changes",
        "sync_scopes",
        "protocol_versions",
        "protocols",
        "password_reset_codes",
        "login_sessions",
        "users",
        "agencies",
    ):
        op.drop_table(table_name)


def create_account_tables() -> None:
    op.create_table(
        "agencies",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("region", sa.Text, nullable=False),
        sa.Column("medical_control_phone", sa.Text),
        sa.Column("join_code", sa.Text, nullable=False, unique=True),
        sa.Column("is_listed", sa.Boolean, nullable=False),
        sa.Column("requires_join_code", sa.Boolean, nullable=False),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("password_hash", sa.Text, nullable=False),
        sa.Column("agency_id", sa.Uuid, sa.ForeignKey("agencies.id"), index=True),
        sa.Column("role", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("trial_ends_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "password_reset_codes",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("code_digest", sa.Text, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )


def create_version_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body_md", sa.Text, nullable=False),
        sa.Column("original_pages", JSONB, nullable=False),
        sa.Column(
            "verifier_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
    ]


def create_protocol_tables() -> None:
    op.create_table(
        "protocols",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("agency_id", sa.Uuid, sa.ForeignKey("agencies.id"), nullable=False, index=True),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("pending_edit", JSONB),
        sa.Column("verified_at", TIMESTAMP),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        *create_version_columns(),
    )
    op.create_table(
        "protocol_versions",
        sa.Column(
            "protocol_id",
            sa.Uuid,
            sa.ForeignKey("protocols.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("version", sa.Integer, primary_key=True),
        sa.Column("verified_at", TIMESTAMP, nullable=False),
        *create_version_columns(),
    )


def create_sync_tables() -> None:
    op.create_table(
        "sync_scopes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "sync_changes",
        sa.Column(
            "scope_id",
            sa.Uuid,
            sa.ForeignKey("sync_scopes.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("record_type", sa.Text, primary_key=True),
        sa.Column("record_id", sa.Uuid, primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("record", sa.JSON),
        sa.Column("record_size", sa.Integer, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Index("ix_sync_changes_scope_id_revision", "scope_id", "revision", unique=True),
    )


def create_infrastructure_tables() -> None:
    op.create_table(
        "quota_counters",
        sa.Column("subject", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("use_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "pending_tasks",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("arguments", JSONB, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("due_at", TIMESTAMP, nullable=False),
    )
