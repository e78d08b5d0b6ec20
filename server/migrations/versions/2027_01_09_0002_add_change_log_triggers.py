"""Add the triggers that feed the change log and notify API processes"""

from alembic import op

revision = "0002"
down_revision = "0001"

# Table name: (column with the family id, column with the entity id)
SYNCHRONIZED_TABLES = {
    "families": ("id", "id"),
    "members": ("family_id", "user_id"),
    "children": ("family_id", "id"),
    "growth_records": ("family_id", "id"),
    "inbox_items": ("family_id", "id"),
    "observations": ("family_id", "id"),
    "readiness_marks": ("family_id", "id"),
    "schedule_entries": ("family_id", "id"),
    "shelf_events": ("family_id", "id"),
    "shelf_items": ("family_id", "id"),
    "weekly_reflections": ("family_id", "id"),
}

CREATE_LOG_CHANGE = """
CREATE FUNCTION log_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    changed_row jsonb := CASE WHEN TG_OP = 'DELETE' THEN to_jsonb(OLD) ELSE to_jsonb(NEW) END;
    changed_family_id uuid := changed_row ->> TG_ARGV[0];
BEGIN
    -- Requests already hold this lock. Cascades from a deleted account do not.
    PERFORM FROM families WHERE id = changed_family_id FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        -- The family is being deleted, and its change log with it.
        RETURN NULL;
    END IF;

    INSERT INTO change_log (family_id, table_name, entity_id, revision, is_deleted, recipient_id)
    VALUES (
        changed_family_id,
        TG_TABLE_NAME,
        (changed_row ->> TG_ARGV[1])::uuid,
        (SELECT coalesce(max(revision), 0) + 1 FROM change_log WHERE family_id = changed_family_id),
        TG_OP = 'DELETE',
        (changed_row ->> 'recipient_id')::uuid
    )
    ON CONFLICT (family_id, table_name, entity_id)
    DO UPDATE SET revision = excluded.revision, is_deleted = excluded.is_deleted;

    PERFORM pg_notify('family_changed', changed_family_id::text);
    RETURN NULL;
END
$$
"""

CREATE_NOTIFY_ACCESS_REVOKED = """
CREATE FUNCTION notify_access_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access_revoked', OLD.user_id::text);
    RETURN NULL;
END
$$
"""


def upgrade() -> None:
    op.execute("INSERT INTO sync_epoch (value) VALUES (gen_random_uuid())")

    op.execute(CREATE_LOG_CHANGE)
    for table_name, (family_column, entity_column) in SYNCHRONIZED_TABLES.items():
        op.execute(
            f"CREATE TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON {table_name}"
            f" FOR EACH ROW EXECUTE FUNCTION log_change('{family_column}', '{entity_column}')"
        )

    op.execute(CREATE_NOTIFY_ACCESS_REVOKED)
    for table_name in ("auth_sessions", "members"):
        op.execute(
            f"CREATE TRIGGER notify_access_revoked AFTER DELETE ON {table_name}"
            " FOR EACH ROW EXECUTE FUNCTION notify_access_revoked()"
        )


def downgrade() -> None:
    op.execute("DROP FUNCTION notify_access_revoked, log_change CASCADE")
    op.execute("DELETE FROM sync_epoch")
