"""Add subscriptions, Apple tokens, rate limits, and the schedules of reminders and weekly emails"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

SCHEDULE_COLUMN_NAMES = ["next_reminder_at", "next_weekly_email_at"]

SCHEDULE_ENABLED_REMINDERS = """
UPDATE users SET next_reminder_at = (
    ((now() AT TIME ZONE time_zone) - reminder_time::interval)::date + 1 + reminder_time::time
) AT TIME ZONE time_zone
WHERE reminder_enabled
"""
SCHEDULE_ENABLED_EMAILS = """
UPDATE users SET next_weekly_email_at = (
    date_trunc('week', now() AT TIME ZONE time_zone) + interval '6 days 20 hours'
) AT TIME ZONE time_zone
WHERE weekly_email_enabled
"""


def build_user_key() -> sa.Column[UUID]:
    return sa.Column(
        "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )


def upgrade() -> None:
    # The restricted role is granted nothing on these tables.
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column(
            "family_id",
            sa.Uuid(),
            sa.ForeignKey("families.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "buyer_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("entitlement", sa.Text()),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_verification_at", sa.DateTime(timezone=True), index=True),
    )
    op.execute("ALTER TABLE subscriptions ENABLE ROW LEVEL SECURITY")
    op.create_table(
        "apple_refresh_tokens",
        build_user_key(),
        sa.Column("client_id", sa.Text(), primary_key=True),
        sa.Column("token", sa.Text(), nullable=False),
    )
    op.create_table(
        "weekly_email_deliveries",
        build_user_key(),
        sa.Column("week_start", sa.Date(), nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        build_user_key(),
        sa.Column("limit_name", sa.Text(), primary_key=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        prefixes=["UNLOGGED"],
    )

    for column_name in SCHEDULE_COLUMN_NAMES:
        op.add_column("users", sa.Column(column_name, sa.DateTime(timezone=True), index=True))
    op.execute(SCHEDULE_ENABLED_REMINDERS)
    op.execute(SCHEDULE_ENABLED_EMAILS)


def downgrade() -> None:
    for column_name in SCHEDULE_COLUMN_NAMES:
        op.drop_column("users", column_name)
    op.drop_table("rate_limit_counters")
    op.drop_table("weekly_email_deliveries")
    op.drop_table("apple_refresh_tokens")
    op.drop_table("subscriptions")
