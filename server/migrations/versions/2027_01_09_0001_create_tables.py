"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "outbox_jobs",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column(
            "family_id",
            sa.Uuid(),
            server_default=sa.text("NULLIF(current_setting('app.family_id', true), '')::uuid"),
            nullable=True,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "run_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("outbox_jobs_pkey")),
    )
    op.create_index(op.f("outbox_jobs_run_at_idx"), "outbox_jobs", ["run_at"], unique=False)
    op.create_table(
        "sync_epoch",
        sa.Column("value", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("sync_epoch_pkey")),
    )
    op.create_table(
        "used_nonces",
        sa.Column("nonce_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce_hash", name=op.f("used_nonces_pkey")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_provider", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("reminder_time", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("weekly_email_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint(
            "auth_provider", "subject", name=op.f("users_auth_provider_subject_key")
        ),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("auth_sessions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_sessions_pkey")),
    )
    op.create_index(
        op.f("auth_sessions_expires_at_idx"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("auth_sessions_push_token_idx"), "auth_sessions", ["push_token"], unique=False
    )
    op.create_index(op.f("auth_sessions_user_id_idx"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "families",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("invite_code_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("plus_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("families_owner_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("families_pkey")),
        sa.UniqueConstraint("invite_code", name=op.f("families_invite_code_key")),
    )
    op.create_index(op.f("families_owner_id_idx"), "families", ["owner_id"], unique=False)
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("idempotency_keys_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("idempotency_keys_pkey")),
    )
    op.create_index(
        op.f("idempotency_keys_created_at_idx"), "idempotency_keys", ["created_at"], unique=False
    )
    op.create_table(
        "change_log",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("change_log_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "family_id", "table_name", "entity_id", name=op.f("change_log_pkey")
        ),
        sa.UniqueConstraint(
            "family_id", "revision", name=op.f("change_log_family_id_revision_key")
        ),
    )
    op.create_table(
        "children",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("environment", sa.Text(), nullable=False),
        sa.Column("school_start", sa.Text(), nullable=True),
        sa.Column("school_end", sa.Text(), nullable=True),
        sa.Column("school_weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("free_slot", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("children_family_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("children_pkey")),
    )
    op.create_index(
        "children_free_slot_idx",
        "children",
        ["family_id"],
        unique=True,
        postgresql_where=sa.text("free_slot"),
    )
    op.create_table(
        "exports",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("exports_family_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("exports_pkey")),
    )
    op.create_index(op.f("exports_created_at_idx"), "exports", ["created_at"], unique=False)
    op.create_table(
        "members",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("members_family_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("members_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("family_id", "user_id", name=op.f("members_pkey")),
        sa.UniqueConstraint("user_id", name=op.f("members_user_id_key")),
    )
    op.create_table(
        "growth_records",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("height_cm", sa.Double(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["family_id", "child_id"],
            ["children.family_id", "children.id"],
            name=op.f("growth_records_family_id_child_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("growth_records_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("growth_records_pkey")),
    )
    op.create_index(
        op.f("growth_records_family_id_child_id_idx"),
        "growth_records",
        ["family_id", "child_id"],
        unique=False,
    )
    op.create_table(
        "inbox_items",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("target_ref", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("inbox_items_actor_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["family_id", "child_id"],
            ["children.family_id", "children.id"],
            name=op.f("inbox_items_family_id_child_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id", "recipient_id"],
            ["members.family_id", "members.user_id"],
            name=op.f("inbox_items_family_id_recipient_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("inbox_items_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("inbox_items_pkey")),
    )
    op.create_index(op.f("inbox_items_actor_id_idx"), "inbox_items", ["actor_id"], unique=False)
    op.create_index(
        op.f("inbox_items_family_id_recipient_id_read_idx"),
        "inbox_items",
        ["family_id", "recipient_id", "read"],
        unique=False,
    )
    op.create_table(
        "observations",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("activity_id", sa.Text(), nullable=True),
        sa.Column("photo_ref", sa.Uuid(), nullable=True),
        sa.Column("photo_state", sa.Text(), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("observations_author_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["family_id", "child_id"],
            ["children.family_id", "children.id"],
            name=op.f("observations_family_id_child_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("observations_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("observations_pkey")),
    )
    op.create_index(op.f("observations_author_id_idx"), "observations", ["author_id"], unique=False)
    op.create_index(
        op.f("observations_family_id_child_id_observed_at_idx"),
        "observations",
        ["family_id", "child_id", "observed_at"],
        unique=False,
    )
    op.create_table(
        "readiness_marks",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id", "child_id"],
            ["children.family_id", "children.id"],
            name=op.f("readiness_marks_family_id_child_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("readiness_marks_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("readiness_marks_pkey")),
        sa.UniqueConstraint(
            "family_id",
            "child_id",
            "activity_id",
            name=op.f("readiness_marks_family_id_child_id_activity_id_key"),
        ),
    )
    op.create_table(
        "schedule_entries",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start", sa.Text(), nullable=False),
        sa.Column("end", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id", "child_id"],
            ["children.family_id", "children.id"],
            name=op.f("schedule_entries_family_id_child_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("schedule_entries_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("schedule_entries_pkey")),
    )
    op.create_index(
        op.f("schedule_entries_family_id_child_id_idx"),
        "schedule_entries",
        ["family_id", "child_id"],
        unique=False,
    )
    op.create_table(
        "shelf_events",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("shelf_events_actor_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["family_id", "child_id"],
            ["children.family_id", "children.id"],
            name=op.f("shelf_events_family_id_child_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("shelf_events_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("shelf_events_pkey")),
    )
    op.create_index(op.f("shelf_events_actor_id_idx"), "shelf_events", ["actor_id"], unique=False)
    op.create_index(
        op.f("shelf_events_family_id_child_id_activity_id_idx"),
        "shelf_events",
        ["family_id", "child_id", "activity_id"],
        unique=False,
    )
    op.create_table(
        "shelf_items",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("added_by", sa.Uuid(), nullable=True),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["added_by"], ["users.id"], name=op.f("shelf_items_added_by_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["family_id", "child_id"],
            ["children.family_id", "children.id"],
            name=op.f("shelf_items_family_id_child_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("shelf_items_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("shelf_items_pkey")),
        sa.UniqueConstraint(
            "family_id",
            "child_id",
            "activity_id",
            name=op.f("shelf_items_family_id_child_id_activity_id_key"),
        ),
    )
    op.create_index(op.f("shelf_items_added_by_idx"), "shelf_items", ["added_by"], unique=False)
    op.create_table(
        "weekly_reflections",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id", "child_id"],
            ["children.family_id", "children.id"],
            name=op.f("weekly_reflections_family_id_child_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("weekly_reflections_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "id", name=op.f("weekly_reflections_pkey")),
        sa.UniqueConstraint(
            "family_id",
            "child_id",
            "week_start",
            name=op.f("weekly_reflections_family_id_child_id_week_start_key"),
        ),
    )


def downgrade() -> None:
    op.drop_table("weekly_reflections")
    op.drop_index(op.f("shelf_items_added_by_idx"), table_name="shelf_items")
    op.drop_table("shelf_items")
    op.drop_index(
        op.f("shelf_events_family_id_child_id_activity_id_idx"), table_name="shelf_events"
    )
    op.drop_index(op.f("shelf_events_actor_id_idx"), table_name="shelf_events")
    op.drop_table("shelf_events")
    op.drop_index(op.f("schedule_entries_family_id_child_id_idx"), table_name="schedule_entries")
    op.drop_table("schedule_entries")
    op.drop_table("readiness_marks")
    op.drop_index(
        op.f("observations_family_id_child_id_observed_at_idx"), table_name="observations"
    )
    op.drop_index(op.f("observations_author_id_idx"), table_name="observations")
    op.drop_table("observations")
    op.drop_index(op.f("inbox_items_family_id_recipient_id_read_idx"), table_name="inbox_items")
    op.drop_index(op.f("inbox_items_actor_id_idx"), table_name="inbox_items")
    op.drop_table("inbox_items")
    op.drop_index(op.f("growth_records_family_id_child_id_idx"), table_name="growth_records")
    op.drop_table("growth_records")
    op.drop_table("members")
    op.drop_index(op.f("exports_created_at_idx"), table_name="exports")
    op.drop_table("exports")
    op.drop_index(
        "children_free_slot_idx", table_name="children", postgresql_where=sa.text("free_slot")
    )
    op.drop_table("children")
    op.drop_table("change_log")
    op.drop_index(op.f("idempotency_keys_created_at_idx"), table_name="idempotency_keys")
    op.drop_table("idempotency_keys")
    op.drop_index(op.f("families_owner_id_idx"), table_name="families")
    op.drop_table("families")
    op.drop_index(op.f("auth_sessions_user_id_idx"), table_name="auth_sessions")
    op.drop_index(op.f("auth_sessions_push_token_idx"), table_name="auth_sessions")
    op.drop_index(op.f("auth_sessions_expires_at_idx"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("used_nonces")
    op.drop_table("sync_epoch")
    op.drop_index(op.f("outbox_jobs_run_at_idx"), table_name="outbox_jobs")
    op.drop_table("outbox_jobs")
